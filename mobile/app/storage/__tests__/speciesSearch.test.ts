import {
  BULBUL,
  createSpecies,
  fixtureAssets,
  KINGFISHER,
  WHITE_EYE,
} from 'app/__tests__/support/fixtureAssets';
import { type CardSeed, openSeededDatabase } from 'app/__tests__/support/seedDatabase';
import { createCatalogue } from 'app/domain/catalogue';
import { rankSearchResults } from 'app/domain/searchResults';
import { openTestStorage } from 'app/storage/__tests__/support';

const MALLARD = createSpecies('Anas platyrhynchos', {
  commonNameZh: '绿头鸭',
  commonNameJa: 'マガモ',
  pinyin: 'lǜ tóu yā',
});
const CAPE_WHITE_EYE = createSpecies('Zosterops virens', { commonNameJa: 'ケープメジロ', inChina: false });
const CHESTNUT_WHITE_EYE = createSpecies('Zosterops erythropleurus', { commonNameJa: 'チョウセンメジロ' });
const catalogue = createCatalogue({
  ...fixtureAssets.catalogue,
  species: [BULBUL, KINGFISHER, MALLARD, CAPE_WHITE_EYE, CHESTNUT_WHITE_EYE, WHITE_EYE],
});

async function runSearch(query: string, seeds: readonly CardSeed[] = []) {
  const { garden, search } = await openTestStorage(await openSeededDatabase(seeds), { catalogue });
  return rankSearchResults(
    await search.findMatches(query),
    catalogue,
    garden.getState().cardsBySpeciesId,
    'china',
  );
}

async function findSpecies(query: string, seeds?: readonly CardSeed[]) {
  return (await runSearch(query, seeds)).map((result) => result.species);
}

describe('names', () => {
  test.each([
    ['Chinese', '翠鸟', KINGFISHER],
    ['pinyin with tone marks', 'bái tóu bēi', BULBUL],
    ['pinyin without tones or spaces', 'baitoubei', BULBUL],
    ['pinyin with tone numbers', 'bai2 tou2', BULBUL],
    ['pinyin with apostrophes', "bai'tou", BULBUL],
    ['pinyin with the six-per-em spaces of iOS composition', 'bai\u2006tou', BULBUL],
    ['pinyin initials', 'btb', BULBUL],
    ['ü', 'lütou', MALLARD],
    ['ü as v', 'lvtouya', MALLARD],
    ['ü as u', 'lu tou ya', MALLARD],
    ['katakana', 'カワセミ', KINGFISHER],
    ['hiragana', 'まがも', MALLARD],
    ['half-width katakana', 'ﾏｶﾞﾓ', MALLARD],
    ['a scientific name in any case', ' ALCEDO atthis ', KINGFISHER],
    ['full-width Latin letters', 'ａｔｔｈｉｓ', KINGFISHER],
  ])('match %s', async (_name, query, expected) => {
    expect(await findSpecies(query)).toEqual([expected]);
  });

  test.each(['%', '_', '|', "'", '"', '\\', '.*', ' ', 'マカモ', '鹎シロ'])(
    'do not match %j',
    async (query) => {
      expect(await findSpecies(query, [{ speciesId: BULBUL.id, note: '池塘 边' }])).toEqual([]);
    },
  );
});

describe('notes', () => {
  test.each([
    ['Chinese', '池塘', '清晨在池塘边'],
    ['Latin letters in another case', 'west lake', 'At West Lake'],
    ['the other kana script', 'つばき', 'ツバキの枝'],
    ['a percent sign as text', '80%', '80% 确定'],
  ])('match %s', async (_name, query, note) => {
    expect(
      await findSpecies(query, [
        { speciesId: BULBUL.id, note },
        { speciesId: MALLARD.id, note: '80 只' },
      ]),
    ).toEqual([BULBUL]);
  });

  test('the excerpt starts shortly before the match', async () => {
    const [result] = await runSearch('池塘', [{ speciesId: BULBUL.id, note: `${'🐦'.repeat(500)}池塘边` }]);
    expect(result.noteExcerpt).toBe('…🐦🐦🐦🐦🐦🐦池塘边');
  });

  test('a species whose name and note both match is listed once', async () => {
    expect(await findSpecies('かわせみ', [{ speciesId: KINGFISHER.id, note: 'カワセミ、かわせみ' }])).toEqual(
      [KINGFISHER],
    );
  });
});

describe('ranking', () => {
  test('an exact name precedes a species on the checklist, which precedes the rest', async () => {
    expect(await findSpecies('めじろ')).toEqual([WHITE_EYE, CHESTNUT_WHITE_EYE, CAPE_WHITE_EYE]);
  });

  test('a collected species precedes the other partial matches', async () => {
    expect(await findSpecies('めじろ', [{ speciesId: CAPE_WHITE_EYE.id }])).toEqual([
      WHITE_EYE,
      CAPE_WHITE_EYE,
      CHESTNUT_WHITE_EYE,
    ]);
  });
});
