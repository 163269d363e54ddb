import { createStore, type StoreApi } from 'zustand/vanilla';
import { resolveSettings, type Settings } from 'app/domain/settings';
import type { Connection } from 'app/storage/connection';

export interface SettingsStore extends Omit<StoreApi<Settings>, 'setState'> {
  /** Rejects, and changes nothing, when the write fails. */
  readonly updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export async function loadSettingsStore(
  connection: Connection,
  deviceLanguageCode: string | null,
): Promise<SettingsStore> {
  const rows = await connection.runQuery((database) =>
    database.selectRows<{ name: string; value_json: string }>('SELECT name, value_json FROM settings'),
  );
  let stored: Partial<Settings> = Object.fromEntries(
    rows.map((row): [string, unknown] => [row.name, JSON.parse(row.value_json)]),
  );
  const { setState, ...readonlyStore } = createStore(() => resolveSettings(stored, deviceLanguageCode));

  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    await connection.runTransaction(async (database) => {
      for (const [name, value] of Object.entries(changes)) {
        await database.executeStatement('INSERT OR REPLACE INTO settings (name, value_json) VALUES (?, ?)', [
          name,
          JSON.stringify(value),
        ]);
      }
    });
    stored = { ...stored, ...changes };
    setState(resolveSettings(stored, deviceLanguageCode));
  }

  return { ...readonlyStore, updateSettings };
}
