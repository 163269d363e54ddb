import type { Database } from 'app/adapters/database';

export const DISK_FULL_MESSAGE = 'database or disk is full';

/** Wraps `database` so that a test can make its calls fail. BEGIN and COMMIT count as writes. */
export function createFaultyDatabase(database: Database) {
  let writeCount = 0;
  let shouldFailWrite = (_writeIndex: number) => false;
  let shouldFailReads = false;

  function checkWrite(sql: string) {
    if (sql === 'ROLLBACK') return;
    writeCount += 1;
    if (shouldFailWrite(writeCount - 1)) throw new Error(DISK_FULL_MESSAGE);
  }

  const faultyDatabase: Database = {
    executeScript: async (sql) => {
      checkWrite(sql);
      await database.executeScript(sql);
    },
    executeStatement: async (sql, parameters) => {
      checkWrite(sql);
      await database.executeStatement(sql, parameters);
    },
    selectRows: async (sql, parameters) => {
      if (shouldFailReads) throw new Error('disk I/O error');
      return database.selectRows(sql, parameters);
    },
  };

  return {
    ...faultyDatabase,
    getWriteCount: () => writeCount,
    failWrites: () => {
      shouldFailWrite = () => true;
    },
    /** Fails one write, after `successCount` more have succeeded. */
    failWriteAfter: (successCount: number) => {
      const failingIndex = writeCount + successCount;
      shouldFailWrite = (writeIndex) => writeIndex === failingIndex;
    },
    failReads: () => {
      shouldFailReads = true;
    },
    clearFaults: () => {
      shouldFailWrite = () => false;
      shouldFailReads = false;
    },
  };
}
