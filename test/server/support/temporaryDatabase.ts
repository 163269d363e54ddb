import { randomBytes } from 'node:crypto';
import { createDatabase, getDatabaseUrl, replaceDatabaseName } from '../../../dev/scripts/database';

export { dropDatabase } from '../../../dev/scripts/database';

/** Returns the URL of a database that does not exist yet, on the development PostgreSQL server. */
export function createTemporaryDatabaseUrl(): string {
  return replaceDatabaseName(getDatabaseUrl(), `songbough_test_${randomBytes(6).toString('hex')}`);
}

/** Creates an empty database and returns its URL. The caller removes it with `dropDatabase`. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = createTemporaryDatabaseUrl();
  await createDatabase(databaseUrl);
  return databaseUrl;
}
