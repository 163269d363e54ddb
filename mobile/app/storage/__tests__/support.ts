import { randomUUID } from 'node:crypto';
import { fixtureCatalogue } from 'app/__tests__/support/fixtureAssets';
import { type CardSeed, openSeededDatabase } from 'app/__tests__/support/seedDatabase';
import type { Database } from 'app/adapters/database';
import type { IdentificationSession } from 'app/domain/identification';
import type { Species } from 'app/domain/species';
import { importBackup } from 'app/storage/backupTransfer';
import type { GardenStore } from 'app/storage/gardenStore';
import { openStorage } from 'app/storage/openStorage';

export function openTestStorage(
  database: Database,
  options: Partial<Parameters<typeof openStorage>[1]> = {},
) {
  return openStorage(database, {
    catalogue: fixtureCatalogue,
    deviceLanguageCode: 'zh',
    createUuid: randomUUID,
    ...options,
  });
}

export async function openGarden(seeds: readonly CardSeed[] = []) {
  const storage = await openTestStorage(await openSeededDatabase(seeds));
  return storage.garden;
}

export function createSession(
  candidates: readonly Species[],
  overrides: Partial<IdentificationSession> = {},
): IdentificationSession {
  return {
    id: randomUUID(),
    origin: 'mic',
    startedAt: new Date('2026-12-31T15:30:00Z'),
    durationSec: 12,
    candidates: candidates.map((species) => ({ speciesId: species.id, score: 0.9, windowStartSec: 0 })),
    ...overrides,
  };
}

export async function readCard(garden: GardenStore, species: Species) {
  const cards = await garden.readAllCards();
  return cards.find((card) => card.speciesId === species.id);
}

export function importFile(garden: GardenStore, content: string | Buffer) {
  const bytes = new Uint8Array(Buffer.from(content));
  return importBackup(garden, async () => ({ status: 'picked', name: 'backup.json', bytes }));
}

export function createBackupText(cards: readonly unknown[]) {
  return JSON.stringify({ formatVersion: 1, exportedAt: '2027-01-01T00:00:00+08:00', cards });
}
