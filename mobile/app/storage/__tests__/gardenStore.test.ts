import { BULBUL, KINGFISHER, NUMBERED_SPECIES, WHITE_EYE } from 'app/__tests__/support/fixtureAssets';
import { createSession, openGarden, readCard } from 'app/storage/__tests__/support';

const TWO_CARDS = [
  { speciesId: BULBUL.id, note: '甲' },
  { speciesId: KINGFISHER.id, note: '乙' },
];

describe('slots', () => {
  test('the 31st card starts a second page', async () => {
    const garden = await openGarden(
      NUMBERED_SPECIES.slice(0, 30).map((species) => ({ speciesId: species.id })),
    );
    await garden.confirmCandidate(createSession([BULBUL]), BULBUL.id);
    expect(garden.getState().cardsByPage.get(1)).toMatchObject([{ speciesId: BULBUL.id, slot: 0 }]);
  });

  test('a deleted card leaves its slot to the next bird', async () => {
    const garden = await openGarden(TWO_CARDS);
    await garden.deleteCard(BULBUL.id);
    await garden.confirmCandidate(createSession([WHITE_EYE]), WHITE_EYE.id);
    expect(await garden.readAllCards()).toMatchObject([
      { speciesId: WHITE_EYE.id, slot: 0 },
      { speciesId: KINGFISHER.id, slot: 1 },
    ]);
  });
});

describe('moveCard', () => {
  test('moves a card to a free slot of another page', async () => {
    const garden = await openGarden(TWO_CARDS);
    await garden.moveCard(BULBUL.id, { gardenPage: 1, slot: 29 });
    expect(await readCard(garden, BULBUL)).toMatchObject({ gardenPage: 1, slot: 29 });
  });

  test('swaps with the card in an occupied slot', async () => {
    const garden = await openGarden(TWO_CARDS);
    await garden.moveCard(BULBUL.id, { gardenPage: 0, slot: 1 });
    expect(await garden.readAllCards()).toMatchObject([
      { speciesId: KINGFISHER.id, slot: 0, note: '乙' },
      { speciesId: BULBUL.id, slot: 1, note: '甲' },
    ]);
  });

  test('changes nothing for the slot that the card has', async () => {
    const garden = await openGarden(TWO_CARDS);
    const expected = await garden.readAllCards();
    await garden.moveCard(BULBUL.id, { gardenPage: 0, slot: 0 });
    expect(await garden.readAllCards()).toEqual(expected);
  });

  test('refuses a position outside the garden', async () => {
    const garden = await openGarden(TWO_CARDS);
    await expect(garden.moveCard(BULBUL.id, { gardenPage: 0, slot: 30 })).rejects.toThrow(
      'outside the garden',
    );
  });
});

describe('saveNote', () => {
  test.each([
    ['SQL and markup as text', "'); DROP TABLE cards; -- <b>%</b>", "'); DROP TABLE cards; -- <b>%</b>"],
    ['indentation and blank lines', '　　清晨\n\n  傍晚', '　　清晨\n\n  傍晚'],
    ['text without its outer white space', '\n 清晨 \n', '清晨'],
    ['blank text as empty', ' \n　', ''],
    ['2,000 code points outside the basic plane', '𩾌'.repeat(2000), '𩾌'.repeat(2000)],
  ])('stores %s', async (_name, text, expected) => {
    const garden = await openGarden(TWO_CARDS);
    await garden.saveNote(BULBUL.id, text);
    expect(await garden.readNote(BULBUL.id)).toBe(expected);
  });

  test('refuses 2,001 characters', async () => {
    const garden = await openGarden(TWO_CARDS);
    await expect(garden.saveNote(BULBUL.id, '鸟'.repeat(2001))).rejects.toThrow('limit by 1');
  });

  test('shortens a joined note that stays over the limit', async () => {
    const garden = await openGarden([{ speciesId: BULBUL.id, note: '鸟'.repeat(2500) }]);
    await garden.saveNote(BULBUL.id, '鸟'.repeat(2400));
    expect(await garden.readNote(BULBUL.id)).toHaveLength(2400);
  });

  test('refuses to lengthen a joined note that is over the limit', async () => {
    const garden = await openGarden([{ speciesId: BULBUL.id, note: '鸟'.repeat(2500) }]);
    await expect(garden.saveNote(BULBUL.id, '鸟'.repeat(2501))).rejects.toThrow('limit by 1');
  });
});

describe('snapshot', () => {
  const seeds = [
    { speciesId: BULBUL.id, note: '私密' },
    { speciesId: WHITE_EYE.id, unlocked: false, gardenPage: 2 },
    { speciesId: 'avis-ignota' },
  ];

  test('counts cards and pages', async () => {
    const garden = await openGarden(seeds);
    expect(garden.getState().summary).toEqual({ cardCount: 2, pageCount: 3 });
  });

  test('lists no restored card as unlocked', async () => {
    const garden = await openGarden(seeds);
    expect(garden.getState().unlockedSpeciesIds).toEqual([BULBUL.id]);
  });

  test('holds no note after a write', async () => {
    const garden = await openGarden(seeds);
    await garden.moveCard(BULBUL.id, { gardenPage: 0, slot: 9 });
    expect(garden.getState().cardsBySpeciesId.get(BULBUL.id)).not.toHaveProperty('note');
  });

  test('omits a species that the catalogue lacks, without deleting its card', async () => {
    const garden = await openGarden(seeds);
    expect(garden.getState().cardsBySpeciesId.has('avis-ignota')).toBe(false);
    expect(await garden.readAllCards()).toContainEqual(expect.objectContaining({ speciesId: 'avis-ignota' }));
  });
});
