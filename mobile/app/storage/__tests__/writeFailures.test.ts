import { createFaultyDatabase, DISK_FULL_MESSAGE } from 'app/__tests__/support/faultyDatabase';
import {
  BULBUL,
  createSpecies,
  fixtureAssets,
  KINGFISHER,
  WHITE_EYE,
} from 'app/__tests__/support/fixtureAssets';
import { createCard, openSeededDatabase } from 'app/__tests__/support/seedDatabase';
import { createCatalogue } from 'app/domain/catalogue';
import { createSession, openTestStorage } from 'app/storage/__tests__/support';
import type { GardenStore } from 'app/storage/gardenStore';

// Enough species for an import of several batches.
const importedSpecies = Array.from({ length: 1100 }, (_, index) => createSpecies(`Avis importata${index}`));
const catalogue = createCatalogue({
  ...fixtureAssets.catalogue,
  species: [BULBUL, KINGFISHER, WHITE_EYE, ...importedSpecies],
});
const importedCards = [BULBUL, ...importedSpecies].map((species, index) =>
  createCard({ speciesId: species.id, note: '来自备份' }, index),
);
const session = createSession([BULBUL, KINGFISHER, WHITE_EYE]);

const OPERATIONS: Record<string, (garden: GardenStore) => Promise<unknown>> = {
  'confirming a new species': (garden) => garden.confirmCandidate(session, WHITE_EYE.id),
  'confirming a restored card': (garden) => garden.confirmCandidate(session, KINGFISHER.id),
  'undoing a confirmation': (garden) => garden.undoConfirmation(session, BULBUL.id),
  'moving to a free slot': (garden) => garden.moveCard(BULBUL.id, { gardenPage: 1, slot: 0 }),
  'swapping two cards': (garden) => garden.moveCard(BULBUL.id, { gardenPage: 0, slot: 1 }),
  'saving a note': (garden) => garden.saveNote(BULBUL.id, '新笔记'),
  'deleting a card': (garden) => garden.deleteCard(BULBUL.id),
  'importing a backup': (garden) => garden.importCards(importedCards),
};

async function openFaultyGarden() {
  const seeds = [
    { speciesId: BULBUL.id, note: '甲' },
    { speciesId: KINGFISHER.id, note: '乙', unlocked: false },
  ];
  const database = createFaultyDatabase(await openSeededDatabase(seeds));
  const { garden } = await openTestStorage(database, { catalogue });
  await garden.confirmCandidate(session, BULBUL.id);
  return { database, garden };
}

async function readComparableCards(garden: GardenStore) {
  return (await garden.readAllCards()).map((card) => ({ ...card, id: null, updatedAt: null }));
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, runOperation) => {
  async function runWithoutFailure() {
    const { database, garden } = await openFaultyGarden();
    const initialWriteCount = database.getWriteCount();
    await runOperation(garden);
    const writeCount = database.getWriteCount() - initialWriteCount;
    expect(writeCount).toBeGreaterThanOrEqual(3);
    return { writeIndexes: [...Array(writeCount).keys()], cards: await readComparableCards(garden) };
  }

  test('leaves the database and the snapshot unchanged when any write fails', async () => {
    for (const writeIndex of (await runWithoutFailure()).writeIndexes) {
      const { database, garden } = await openFaultyGarden();
      const [expectedCards, expectedSnapshot] = [await garden.readAllCards(), garden.getState()];

      database.failWriteAfter(writeIndex);
      await expect(runOperation(garden)).rejects.toThrow(DISK_FULL_MESSAGE);

      expect(await garden.readAllCards()).toEqual(expectedCards);
      expect(garden.getState()).toBe(expectedSnapshot);
    }
  });

  test('succeeds when it is repeated after any failed write', async () => {
    const expected = await runWithoutFailure();
    for (const writeIndex of expected.writeIndexes) {
      const { database, garden } = await openFaultyGarden();
      database.failWriteAfter(writeIndex);
      await expect(runOperation(garden)).rejects.toThrow(DISK_FULL_MESSAGE);

      await runOperation(garden);

      expect(await readComparableCards(garden)).toEqual(expected.cards);
    }
  });
});

test('an import that meets a real SQLITE_FULL leaves the garden unchanged', async () => {
  const { database, garden } = await openFaultyGarden();
  const expected = await garden.readAllCards();
  await database.executeScript('PRAGMA max_page_count = 55');

  await expect(garden.importCards(importedCards)).rejects.toMatchObject({ code: 'SQLITE_FULL' });

  expect(await garden.readAllCards()).toEqual(expected);
});
