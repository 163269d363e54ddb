import closeWithGrace from 'close-with-grace';
import { loadBirdNames } from './birdNames';
import { parseConfig } from './config';
import { describeError } from './describeError';
import { startServer } from './startServer';

const SHUTDOWN_TIMEOUT_MS = 15_000;

try {
  const server = await startServer({ config: parseConfig(process.env), birdNames: await loadBirdNames() });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ signal, err }) => {
    if (err) server.log.error({ err }, 'Shutting down after an uncaught error');
    else server.log.info({ signal }, 'Shutting down');
    await server.close();
  });
} catch (error) {
  console.error(`The server could not start.\n${describeError(error)}`);
  process.exitCode = 1;
}
