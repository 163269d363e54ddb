import { openDatabaseAsync } from 'expo-sqlite';
import type { Database } from 'app/adapters/database';

const DATABASE_NAME = 'garden.db';

export async function openDatabase(): Promise<Database> {
  const database = await openDatabaseAsync(DATABASE_NAME);

  return {
    executeScript: (sql) => database.execAsync(sql),
    executeStatement: async (sql, parameters = []) => {
      await database.runAsync(sql, [...parameters]);
    },
    selectRows: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
  };
}
