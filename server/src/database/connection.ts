import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database, Tables } from './schema';

const CONNECTION_TIMEOUT_MS = 5000;
/** SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;
/** node-postgres gives its own connection errors no code. */
const CONNECTION_MESSAGE_PATTERN =
  /^Connection terminated|timeout exceeded when trying to connect|is not queryable/;

interface ConnectionOptions {
  readonly poolSize?: number;
  readonly statementTimeoutMs?: number;
}

/** Creates a lazy connection pool, which replaces the connections that a PostgreSQL restart breaks. */
export function connectDatabase(databaseUrl: string, options: ConnectionOptions = {}): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: options.poolSize,
    statement_timeout: options.statementTimeoutMs,
    idle_in_transaction_session_timeout: options.statementTimeoutMs,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // A broken connection emits `error`, which ends the process unless it has a listener. The pool discards the
  // connection, and any query on it rejects, so the listeners have nothing left to do.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Returns whether `error` means that PostgreSQL is unreachable or overloaded, so that a retry may succeed. */
export function isTransientDatabaseError(error: Error): boolean {
  if (error instanceof AggregateError) return error.errors.some(isTransientDatabaseError);
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
  return 'syscall' in error || CONNECTION_MESSAGE_PATTERN.test(error.message);
}
