import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { describeError } from '../../server/src/describeError';

/** Debian's socket directory, then that of Homebrew and Postgres.app. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const SOCKET_FILE_NAME = '.s.PGSQL.5432';
const CREATE_ROLE_COMMAND = 'sudo -u postgres createuser --createdb "$USER"';

const SQLSTATE = {
  invalidAuthorization: '28000',
  invalidPassword: '28P01',
  unknownDatabase: '3D000',
  insufficientPrivilege: '42501',
};

/** Returns `DATABASE_URL`, or else the URL of the local database `songbough` for the operating-system user. */
export function getDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const localUrl = `postgresql://${encodeURIComponent(userInfo().username)}@localhost/songbough`;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/${SOCKET_FILE_NAME}`),
  );
  return socketDirectory ? `${localUrl}?host=${socketDirectory}` : localUrl;
}

/** Does not use `URL`, which refuses libpq's socket form `postgresql://user@/name?host=/directory`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return databaseUrl.replace(/^([a-z]+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(new pg.Client(databaseUrl).database ?? '');
}

function getSqlState(error: unknown): string | undefined {
  return error instanceof pg.DatabaseError ? error.code : undefined;
}

function explainFailure(error: unknown): Error {
  const reason = describeError(error);
  const diagnoses: Record<string, string> = {
    [SQLSTATE.invalidAuthorization]: `PostgreSQL is running but has no role for you (${reason}).\nCreate one with: ${CREATE_ROLE_COMMAND}`,
    [SQLSTATE.invalidPassword]: `PostgreSQL refused the user name or password (${reason}).`,
    [SQLSTATE.insufficientPrivilege]: `Your PostgreSQL role needs the CREATEDB privilege (${reason}).`,
  };
  const diagnosis =
    diagnoses[getSqlState(error) ?? ''] ??
    `PostgreSQL cannot be reached (${reason}).\nInstall and start it. On Linux, also create your role with: ${CREATE_ROLE_COMMAND}`;
  return new Error(
    `${diagnosis}\nTo use another server or role, set DATABASE_URL=postgresql://USER:PASSWORD@HOST:5432/songbough`,
  );
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates the database that `databaseUrl` names. A failure's message says what is missing and how to supply it. */
export async function createDatabase(databaseUrl: string): Promise<void> {
  const statement = `create database ${quoteDatabaseName(databaseUrl)} template template0 encoding 'UTF8'`;
  try {
    await executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
  } catch (error) {
    throw explainFailure(error);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database ${quoteDatabaseName(databaseUrl)}`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (getSqlState(error) !== SQLSTATE.unknownDatabase) throw explainFailure(error);
    await createDatabase(databaseUrl);
  }
}
