import { openTestDatabase } from 'app/__tests__/support/testDatabase';
import type { Database } from 'app/adapters/database';
import { SLOTS_PER_PAGE, type Card } from 'app/domain/card';
import type { Settings } from 'app/domain/settings';
import { upsertCards } from 'app/storage/cardTable';
import { createConnection } from 'app/storage/connection';
import { migrateDatabase } from 'app/storage/migrations';
import { loadSettingsStore } from 'app/storage/settingsStore';

export type CardSeed = Partial<Card> & Pick<Card, 'speciesId'>;

/** Returns an unlocked card in the garden's slot number `index`, unless `seed` says otherwise. */
export function createCard(seed: CardSeed, index = 0): Card {
  return {
    id: `card-${seed.speciesId}`,
    unlocked: true,
    source: seed.unlocked === false ? 'backup' : 'mic',
    firstConfirmedAt: '2026-05-03T06:30:00+08:00',
    confirmCount: 1,
    note: '',
    gardenPage: Math.floor(index / SLOTS_PER_PAGE),
    slot: index % SLOTS_PER_PAGE,
    updatedAt: '2026-05-03T06:30:00+08:00',
    ...seed,
  };
}

export async function seedDatabase(
  database: Database,
  seeds: readonly CardSeed[],
  settings: Partial<Settings> = {},
): Promise<void> {
  const connection = createConnection(database);
  await migrateDatabase(connection);
  await upsertCards(database, seeds.map(createCard));
  const settingsStore = await loadSettingsStore(connection, null);
  await settingsStore.updateSettings(settings);
}

export async function openSeededDatabase(
  seeds: readonly CardSeed[],
  settings: Partial<Settings> = {},
): Promise<Database> {
  const database = await openTestDatabase();
  await seedDatabase(database, seeds, settings);
  return database;
}
