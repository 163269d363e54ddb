import { Migrator, type Migration } from 'kysely';
import { connectDatabase } from './connection';
import { initialSchema } from './migrations/0001-initial-schema';

/** Applied in the order of their names. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-initial-schema': initialSchema,
};

/** Applies pending migrations in one transaction. Kysely's advisory lock serializes concurrent callers. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const database = connectDatabase(databaseUrl);
  try {
    const migrator = new Migrator({
      db: database.withoutPlugins(),
      provider: { getMigrations: async () => MIGRATIONS },
    });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  } finally {
    await database.destroy();
  }
}
