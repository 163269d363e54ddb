import fc from 'fast-check';
import { NUMBERED_SPECIES } from 'app/__tests__/support/fixtureAssets';
import type { Card } from 'app/domain/card';
import { normalizeNote } from 'app/domain/note';
import { formatTimestamp } from 'app/domain/timestamp';
import { createBackupText, importFile, openGarden } from 'app/storage/__tests__/support';
import { exportBackup } from 'app/storage/backupTransfer';

fc.configureGlobal({ seed: 424, numRuns: 150 });

// Small pools, so that species, paragraphs and positions collide often.
const lineArbitrary = fc.oneof(
  fc.constantFrom('', ' ', '清晨', '　清晨', '清晨的池塘', 'さえずり🐦', '"\\'),
  fc.string({ unit: 'binary', maxLength: 20 }),
);
const cardFields = {
  speciesId: fc.constantFrom(...NUMBERED_SPECIES.slice(0, 12).map((species) => species.id)),
  firstConfirmedAt: fc
    .tuple(fc.integer({ min: 1e12, max: 2e12 }), fc.constantFrom(-210, 0, 345, 480, 540))
    .map(([time, offsetMinutes]) => formatTimestamp(new Date(time), offsetMinutes)),
  confirmCount: fc.integer({ min: 1, max: 50 }),
  note: fc.array(lineArbitrary, { maxLength: 5 }).map((lines) => normalizeNote(lines.join('\n'))),
};
const gardenArbitrary = fc.uniqueArray(
  fc.record({ ...cardFields, unlocked: fc.boolean(), gardenPage: fc.nat(1), slot: fc.nat(7) }),
  {
    comparator: (first, second) =>
      first.speciesId === second.speciesId ||
      (first.gardenPage === second.gardenPage && first.slot === second.slot),
  },
);
/** May repeat species and positions, and may have positions outside the garden. */
const fileArbitrary = fc.array(
  fc.record({
    ...cardFields,
    gardenPage: fc.constantFrom(0, 0, 1, -1, 1e9),
    slot: fc.constantFrom(0, 1, 2, 3, 29, 30, -1, 0.5),
  }),
);

function getRecord({ speciesId, firstConfirmedAt, confirmCount, note, gardenPage, slot }: Card) {
  return { speciesId, firstConfirmedAt, confirmCount, note, gardenPage, slot };
}

function listParagraphs(note: string) {
  return note
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

async function importFiles(seeds: Parameters<typeof openGarden>[0], files: unknown[][]) {
  const garden = await openGarden(seeds);
  for (const file of files) await importFile(garden, createBackupText(file));
  return garden.readAllCards();
}

test('export then import preserves every record', () =>
  fc.assert(
    fc.asyncProperty(gardenArbitrary, async (seeds) => {
      const oldGarden = await openGarden(seeds);
      const newGarden = await openGarden();
      await importFile(newGarden, (await exportBackup(oldGarden)).text);
      expect((await newGarden.readAllCards()).map(getRecord)).toEqual(
        (await oldGarden.readAllCards()).map(getRecord),
      );
    }),
  ));

test('importing a file twice equals importing it once', () =>
  fc.assert(
    fc.asyncProperty(gardenArbitrary, fileArbitrary, async (seeds, file) => {
      const expected = await importFiles(seeds, [file]);
      const actual = await importFiles(seeds, [file, file]);
      expect(actual.map(getRecord)).toEqual(expected.map(getRecord));
    }),
  ));

test('importing A, B, A equals importing A, B', () =>
  fc.assert(
    fc.asyncProperty(gardenArbitrary, fileArbitrary, fileArbitrary, async (seeds, fileA, fileB) => {
      const expected = await importFiles(seeds, [fileA, fileB]);
      const actual = await importFiles(seeds, [fileA, fileB, fileA]);
      expect(actual.map(getRecord)).toEqual(expected.map(getRecord));
    }),
  ));

test('an import neither unlocks nor locks a card', () =>
  fc.assert(
    fc.asyncProperty(gardenArbitrary, fileArbitrary, async (seeds, file) => {
      const cards = await importFiles(seeds, [
        file.map((card) => ({ ...card, unlocked: true, source: 'mic' })),
      ]);
      const expected = new Set(seeds.filter((seed) => seed.unlocked).map((seed) => seed.speciesId));
      expect(new Set(cards.filter((card) => card.unlocked).map((card) => card.speciesId))).toEqual(expected);
    }),
  ));

test('an import drops no paragraph of a local or imported note', () =>
  fc.assert(
    fc.asyncProperty(gardenArbitrary, fileArbitrary, async (seeds, file) => {
      const notes = new Map((await importFiles(seeds, [file])).map((card) => [card.speciesId, card.note]));
      for (const { speciesId, note } of [...seeds, ...file]) {
        expect(listParagraphs(notes.get(speciesId) ?? '')).toEqual(
          expect.arrayContaining(listParagraphs(note)),
        );
      }
    }),
  ));

test('an import gives every species a slot of its own', () =>
  fc.assert(
    fc.asyncProperty(gardenArbitrary, fileArbitrary, async (seeds, file) => {
      const cards = await importFiles(seeds, [file]);
      const positions = new Set(cards.map((card) => `${card.gardenPage}/${card.slot}`));
      expect(positions.size).toBe(new Set([...seeds, ...file].map((card) => card.speciesId)).size);
    }),
  ));

test('an import moves no local card', () =>
  fc.assert(
    fc.asyncProperty(gardenArbitrary, fileArbitrary, async (seeds, file) => {
      const cards = await importFiles(seeds, [file]);
      for (const { speciesId, gardenPage, slot } of seeds) {
        expect(cards).toContainEqual(expect.objectContaining({ speciesId, gardenPage, slot }));
      }
    }),
  ));
