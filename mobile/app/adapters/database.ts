export type SqlValue = string | number | null;

/** One SQLite connection. Each call is a native round trip on a phone, so bulk work is batched. */
export interface Database {
  /** Runs one or more statements that take no parameters. */
  readonly executeScript: (sql: string) => Promise<void>;
  /** Runs one statement that returns no rows. `parameters` are bound to its `?` placeholders. */
  readonly executeStatement: (sql: string, parameters?: readonly SqlValue[]) => Promise<void>;
  readonly selectRows: <Row>(sql: string, parameters?: readonly SqlValue[]) => Promise<Row[]>;
}
