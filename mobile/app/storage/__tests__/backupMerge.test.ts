import { BULBUL, KINGFISHER, WHITE_EYE } from 'app/__tests__/support/fixtureAssets';
import { type CardSeed, createCard } from 'app/__tests__/support/seedDatabase';
import { createBackupText, importFile, openGarden, readCard } from 'app/storage/__tests__/support';
import { exportBackup, importBackup } from 'app/storage/backupTransfer';
import type { GardenStore } from 'app/storage/gardenStore';

/** The file holds whole cards, so it also has the `id`, `unlocked` and `source` fields that a reader ignores. */
function importSeeds(garden: GardenStore, seeds: readonly CardSeed[]) {
  return importFile(garden, createBackupText(seeds.map(createCard)));
}

async function mergeBulbul(local: Partial<CardSeed>, imported: Partial<CardSeed>) {
  const garden = await openGarden([{ speciesId: BULBUL.id, ...local }]);
  await importSeeds(garden, [{ speciesId: BULBUL.id, ...imported }]);
  return readCard(garden, BULBUL);
}

describe('export', () => {
  test('writes the documented fields and no others', async () => {
    const garden = await openGarden([{ speciesId: BULBUL.id, note: '池塘边', confirmCount: 2, slot: 4 }]);
    const { text, exportedAt } = await exportBackup(garden);
    expect(JSON.parse(text)).toEqual({
      formatVersion: 1,
      exportedAt,
      cards: [
        {
          speciesId: 'pycnonotus-sinensis',
          firstConfirmedAt: '2026-05-03T06:30:00+08:00',
          confirmCount: 2,
          note: '池塘边',
          gardenPage: 0,
          slot: 4,
        },
      ],
    });
  });

  test('includes a note whose save is still pending', async () => {
    const garden = await openGarden([{ speciesId: BULBUL.id }]);
    const [, { text }] = await Promise.all([garden.saveNote(BULBUL.id, '刚写的'), exportBackup(garden)]);
    expect(text).toContain('刚写的');
  });
});

describe('unlock state', () => {
  test('a new card is locked, although the file says unlocked', async () => {
    const garden = await openGarden();
    await importSeeds(garden, [{ speciesId: BULBUL.id, unlocked: true, source: 'mic' }]);
    expect(await readCard(garden, BULBUL)).toMatchObject({ unlocked: false, source: 'backup' });
  });

  test('a card that was unlocked on this device stays unlocked', async () => {
    expect(await mergeBulbul({ unlocked: true }, { unlocked: false, confirmCount: 9 })).toMatchObject({
      unlocked: true,
      source: 'mic',
    });
  });

  test('a restored card stays locked', async () => {
    expect(await mergeBulbul({ unlocked: false }, { unlocked: true, confirmCount: 9 })).toMatchObject({
      unlocked: false,
      source: 'backup',
    });
  });
});

describe('records', () => {
  const earlierInTokyo = '2027-01-01T00:30:00+09:00';
  const laterInShanghai = '2026-12-31T23:45:00+08:00';

  test.each([
    [earlierInTokyo, laterInShanghai],
    [laterInShanghai, earlierInTokyo],
  ])('the earliest instant of local %s and imported %s wins, with its offset', async (local, imported) => {
    const card = await mergeBulbul({ firstConfirmedAt: local }, { firstConfirmedAt: imported });
    expect(card?.firstConfirmedAt).toBe(earlierInTokyo);
  });

  test.each([
    [2, 5],
    [5, 2],
  ])('the larger count of local %i and imported %i wins', async (local, imported) => {
    expect((await mergeBulbul({ confirmCount: local }, { confirmCount: imported }))?.confirmCount).toBe(5);
  });

  test.each([
    ['different notes are joined', '甲', '乙', '甲\n\n乙'],
    ['a paragraph that is present is not repeated', '甲\n乙', '乙\n丙', '甲\n乙\n\n丙'],
    ['an indented copy of a paragraph is not repeated', '甲', '　　甲', '甲'],
    ['a paragraph inside a longer one is kept', '没有看到', '看到', '没有看到\n\n看到'],
    ['new paragraphs keep their layout', '甲', '　　乙\n\n丙', '甲\n\n　　乙\n\n丙'],
    ['an empty imported note changes nothing', '甲', '', '甲'],
    ['an empty local note takes the imported one whole', '', '啾\n啾', '啾\n啾'],
  ])('%s', async (_name, local, imported, expected) => {
    expect((await mergeBulbul({ note: local }, { note: imported }))?.note).toBe(expected);
  });

  test('a joined note over 2,000 characters is exported and imported whole', async () => {
    const garden = await openGarden([{ speciesId: BULBUL.id, note: '甲'.repeat(2000) }]);
    await importSeeds(garden, [{ speciesId: BULBUL.id, note: '乙'.repeat(2000) }]);
    const newGarden = await openGarden();
    await importFile(newGarden, (await exportBackup(garden)).text);
    expect(await newGarden.readNote(BULBUL.id)).toBe(`${'甲'.repeat(2000)}\n\n${'乙'.repeat(2000)}`);
  });

  test('two entries of one species in a file become one card', async () => {
    const garden = await openGarden();
    await importSeeds(garden, [
      { speciesId: BULBUL.id, note: '甲' },
      { speciesId: BULBUL.id, note: '乙', confirmCount: 3 },
    ]);
    expect(await garden.readAllCards()).toMatchObject([{ note: '甲\n\n乙', confirmCount: 3 }]);
  });
});

describe('slots', () => {
  test('a local card keeps its slot', async () => {
    expect((await mergeBulbul({ slot: 3 }, { slot: 9, confirmCount: 2 }))?.slot).toBe(3);
  });

  test('an imported card takes its own slot when that is free', async () => {
    const garden = await openGarden();
    await importSeeds(garden, [{ speciesId: BULBUL.id, gardenPage: 2, slot: 17 }]);
    expect(await readCard(garden, BULBUL)).toMatchObject({ gardenPage: 2, slot: 17 });
  });

  test('a card whose slot is occupied takes the first slot that no card claims', async () => {
    const garden = await openGarden([{ speciesId: BULBUL.id, slot: 0 }]);
    await importSeeds(garden, [
      { speciesId: KINGFISHER.id, slot: 0 },
      { speciesId: WHITE_EYE.id, slot: 1 },
    ]);
    expect(await garden.readAllCards()).toMatchObject([
      { speciesId: BULBUL.id, slot: 0 },
      { speciesId: WHITE_EYE.id, slot: 1 },
      { speciesId: KINGFISHER.id, slot: 2 },
    ]);
  });

  test.each([
    { slot: 30 },
    { slot: -1 },
    { slot: 1.5 },
    { gardenPage: -1 },
    { gardenPage: 250 },
    { gardenPage: 1e21 },
  ])('a card with position %j takes the first free slot', async (position) => {
    const garden = await openGarden();
    await importSeeds(garden, [{ speciesId: BULBUL.id, ...position }]);
    expect(await readCard(garden, BULBUL)).toMatchObject({ gardenPage: 0, slot: 0 });
  });
});

test('the summary counts added, merged and unchanged cards, and names unknown species', async () => {
  const garden = await openGarden([{ speciesId: BULBUL.id }, { speciesId: KINGFISHER.id }]);
  const summary = await importSeeds(garden, [
    { speciesId: BULBUL.id },
    { speciesId: KINGFISHER.id, note: '河边' },
    { speciesId: WHITE_EYE.id },
    { speciesId: 'nipponia-nippon' },
  ]);
  expect(summary).toEqual({
    addedCount: 1,
    mergedCount: 1,
    unchangedCount: 1,
    unknownSpeciesIds: ['nipponia-nippon'],
  });
});

test('one invalid card keeps the valid cards before it from being imported', async () => {
  const garden = await openGarden();
  const result = importSeeds(garden, [
    { speciesId: BULBUL.id },
    { speciesId: KINGFISHER.id, confirmCount: 0 },
  ]);
  await expect(result).rejects.toMatchObject({ refusal: { kind: 'invalidCard' } });
  expect(await garden.readAllCards()).toEqual([]);
});

test('the picker accepts any type of file up to 64 MB', async () => {
  const pickDocument = jest.fn().mockResolvedValue({ status: 'cancelled' });
  await importBackup(await openGarden(), pickDocument);
  expect(pickDocument).toHaveBeenCalledWith({ mimeTypes: ['*/*'], maxByteCount: 67_108_864 });
});
