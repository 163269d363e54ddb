import type { Database } from 'app/adapters/database';
import type { Catalogue } from 'app/domain/catalogue';
import { createConnection } from 'app/storage/connection';
import { loadGardenStore, type GardenStore } from 'app/storage/gardenStore';
import { migrateDatabase } from 'app/storage/migrations';
import { loadSettingsStore, type SettingsStore } from 'app/storage/settingsStore';
import { createSpeciesSearch, type SpeciesSearch } from 'app/storage/speciesSearch';

export interface Storage {
  /** True when this launch created the schema. */
  readonly isNewDatabase: boolean;
  readonly settings: SettingsStore;
  readonly garden: GardenStore;
  readonly search: SpeciesSearch;
}

interface StorageOptions {
  readonly catalogue: Catalogue;
  readonly deviceLanguageCode: string | null;
  readonly createUuid: () => string;
}

/** Migrates `database` and loads settings and card summaries. On any error it rejects and deletes nothing. */
export async function openStorage(
  database: Database,
  { catalogue, deviceLanguageCode, createUuid }: StorageOptions,
): Promise<Storage> {
  const connection = createConnection(database);
  const initialVersion = await migrateDatabase(connection);

  return {
    isNewDatabase: initialVersion === 0,
    settings: await loadSettingsStore(connection, deviceLanguageCode),
    garden: await loadGardenStore(connection, catalogue, createUuid),
    search: createSpeciesSearch(connection, catalogue.species),
  };
}
