import type { Database } from 'app/adapters/database';
import { openDatabase as openSqliteDatabase } from 'app/native/database';

declare global {
  interface Window {
    /** The open connection, for the browser console and for journeys. */
    gardenDatabase: Database;
    /** Set by a journey to seed `gardenDatabase` before the app reads it. */
    seedGardenDatabase?: () => Promise<void>;
  }
}

/** expo-sqlite runs in a browser, so the preview uses the phone's adapter. */
export async function openDatabase(): Promise<Database> {
  window.gardenDatabase = await openSqliteDatabase();
  await window.seedGardenDatabase?.();
  return window.gardenDatabase;
}
