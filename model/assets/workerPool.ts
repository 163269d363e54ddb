import { availableParallelism } from 'node:os';
import { Tinypool } from 'tinypool';

/** Bounds memory on a machine with many cores. */
export const MAX_WORKER_COUNT = 8;
/** Keeps a worker alive while its next input is downloaded. */
const IDLE_TIMEOUT_MS = 60_000;

export interface WorkerPool<Task, Result> {
  readonly run: (task: Task) => Promise<Result>;
  readonly destroy: () => Promise<void>;
}

/** Runs the default export of the module at `workerUrl`, on demand, in up to one process per core. */
export function createWorkerPool<Task, Result>(workerUrl: URL): WorkerPool<Task, Result> {
  return new Tinypool({
    filename: workerUrl.href,
    // On Node 20, tsx's loader does not apply in worker threads.
    runtime: 'child_process',
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
    minThreads: 1,
    maxThreads: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    idleTimeout: IDLE_TIMEOUT_MS,
  });
}
