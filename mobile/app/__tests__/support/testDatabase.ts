import Sqlite from 'better-sqlite3';
import type { Database, SqlValue } from 'app/adapters/database';

/** Opens real SQLite in memory: empty, or holding a copy of the database file `source`. A path opens that file. */
export async function openTestDatabase(source: string | Buffer = ':memory:'): Promise<Database> {
  const sqlite = new Sqlite(source);

  return {
    executeScript: async (sql) => {
      sqlite.exec(sql);
    },
    executeStatement: async (sql, parameters = []) => {
      sqlite.prepare(sql).run(...parameters);
    },
    selectRows: async <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      // The addon creates rows outside jest's sandbox; copies have the prototypes that matchers expect.
      Array.from(sqlite.prepare<SqlValue[], Row>(sql).all(...parameters), (row) => ({ ...row })),
  };
}
