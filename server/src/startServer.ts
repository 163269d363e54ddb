import { indexBirdNames, type BirdName } from '@songbough/contract';
import type { FastifyBaseLogger } from 'fastify';
import { createApp } from './app';
import type { ServerConfig } from './config';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import type { Database } from './database/schema';
import { deleteExpiredRows } from './expiry';
import type { LogStream } from './logging';

const EXPIRY_INTERVAL_MS = 60_000;
/** Below the app's 10 s request timeout, so that a stalled statement reaches the app as a 503. */
const STATEMENT_TIMEOUT_MS = 8000;

interface ServerOptions {
  readonly config: ServerConfig;
  readonly birdNames: readonly BirdName[];
  /** Defaults to standard output. */
  readonly logStream?: LogStream;
}

export interface RunningServer {
  readonly url: string;
  readonly database: Database;
  readonly log: FastifyBaseLogger;
  /** Finishes the requests in progress, then closes the database pool. */
  close(): Promise<void>;
}

/** Applies pending migrations and starts listening. */
export async function startServer({ config, birdNames, logStream }: ServerOptions): Promise<RunningServer> {
  await migrateDatabase(config.databaseUrl);
  const database = connectDatabase(config.databaseUrl, {
    poolSize: config.databasePoolSize,
    statementTimeoutMs: STATEMENT_TIMEOUT_MS,
  });
  const app = createApp({ database, birdNames: indexBirdNames(birdNames) }, config, logStream);

  const expiryTimer = setInterval(() => {
    deleteExpiredRows(database).catch((error) =>
      app.log.warn({ err: error }, 'Could not delete expired rows'),
    );
  }, EXPIRY_INTERVAL_MS);
  app.addHook('onClose', async () => {
    clearInterval(expiryTimer);
    await database.destroy();
  });

  try {
    const url = await app.listen({ host: config.host, port: config.port });
    return { url, database, log: app.log, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
