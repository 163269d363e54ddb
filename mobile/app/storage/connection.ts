import type { Database } from 'app/adapters/database';
import { createSerialQueue } from 'app/domain/serialQueue';

type RunTask = <Result>(task: (database: Database) => Promise<Result>) => Promise<Result>;

export interface Connection {
  /** For reads, and for a single write, which is atomic by itself. */
  readonly runQuery: RunTask;
  /** Commits when the task resolves, and rolls back when the task or the commit rejects. */
  readonly runTransaction: RunTask;
}

/**
 * Serializes access to `database`. expo-sqlite runs a statement inside whichever transaction is open, so
 * without the queue a query could read uncommitted rows, and a rollback could discard an unrelated write.
 */
export function createConnection(database: Database): Connection {
  const enqueueTask = createSerialQueue();

  return {
    runQuery: (task) => enqueueTask(() => task(database)),
    runTransaction: (task) =>
      enqueueTask(async () => {
        try {
          await database.executeScript('BEGIN IMMEDIATE');
          const result = await task(database);
          await database.executeScript('COMMIT');
          return result;
        } catch (error) {
          // SQLite may have rolled back already (SQLITE_FULL, SQLITE_IOERR), and ROLLBACK then fails.
          await database.executeScript('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
