import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

/** Starts a script of server/src as its npm script does. */
export function spawnServerScript(fileName: string, args: string[], environment: Record<string, string>) {
  return spawn(process.execPath, ['--import', 'tsx', `server/src/${fileName}`, ...args], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, ...environment },
  });
}

/** Runs the server's real entry point on a free loopback port. Rejects with its error output if it cannot start. */
export async function startServerProcess(environment: Record<string, string>) {
  const child = spawnServerScript('main.ts', [], {
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    ...environment,
  });
  const exitCode = once(child, 'exit').then(([code]) => code as number | null);
  const errorOutput = text(child.stderr);

  let url: string | undefined;
  for await (const line of createInterface({ input: child.stdout })) {
    url = line.match(/Server listening at ([^"]+)/)?.[1];
    if (url) break;
  }
  if (!url) throw new Error(`The server exited with code ${await exitCode}: ${await errorOutput}`);
  // An unread pipe would block the server once its log filled the buffer.
  child.stdout.removeAllListeners('data').resume();

  return {
    url,
    processId: child.pid!,
    /** Sends SIGTERM and resolves with the exit code. */
    stop(): Promise<number | null> {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
