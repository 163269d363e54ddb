import { BUNDLED_MODEL_PATH } from './paths';
import { obtainPinnedFile, STOCK_MODEL_FILE } from './pinnedFiles';
import type { OutputFiles } from './runStep';
import { createWorkerPool } from './workerPool';

/** Rewrites the model in a worker, because the rewrite would block the other steps' event loop. */
export async function buildModel(): Promise<OutputFiles> {
  const stockModelPath = await obtainPinnedFile(STOCK_MODEL_FILE);
  const pool = createWorkerPool<string, Uint8Array>(new URL('./modelWorker.ts', import.meta.url));
  try {
    return new Map([[BUNDLED_MODEL_PATH, await pool.run(stockModelPath)]]);
  } finally {
    await pool.destroy();
  }
}
