import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Database } from 'app/adapters/database';

const DATABASE_NAME = 'garden.db';

// On Android, expo-sqlite's handles to one file share a connection, which closes when any of them is garbage
// collected. The app remounts in the same runtime whenever its activity is recreated, so it keeps one handle.
let sharedHandle: Promise<SQLiteDatabase> | null = null;

function getSharedHandle(): Promise<SQLiteDatabase> {
  sharedHandle ??= openDatabaseAsync(DATABASE_NAME).catch((error: unknown) => {
    sharedHandle = null;
    throw error;
  });
  return sharedHandle;
}

export async function openDatabase(): Promise<Database> {
  const database = await getSharedHandle();

  return {
    executeScript: (sql) => database.execAsync(sql),
    executeStatement: async (sql, parameters = []) => {
      await database.runAsync(sql, [...parameters]);
    },
    selectRows: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
  };
}
