import { BULBUL, createSpecies, KINGFISHER, WHITE_EYE } from 'app/__tests__/support/fixtureAssets';
import { selectDailyBird } from 'app/listening/dailyBird';

const CHINA_ONLY = createSpecies('Anser indicus', { illustrationAsset: 'anser-indicus', inJapan: false });
const ALL_SPECIES = [BULBUL, WHITE_EYE, CHINA_ONLY, KINGFISHER];
const THREE_DAYS = [1, 2, 3].map((day) => new Date(2027, 0, day));

test('the bird is the same from the start of a local day to its end', () => {
  const morningBird = selectDailyBird(ALL_SPECIES, 'both', new Date(2027, 0, 1, 0, 1));
  expect(selectDailyBird(ALL_SPECIES, 'both', new Date(2027, 0, 1, 23, 59))).toBe(morningBird);
});

test('every illustrated species comes up before one repeats', () => {
  const birds = THREE_DAYS.map((date) => selectDailyBird(ALL_SPECIES, 'both', date));
  expect(new Set(birds)).toEqual(new Set([BULBUL, CHINA_ONLY, KINGFISHER]));
});

test('a species that is not on the checklist never comes up', () => {
  const birds = THREE_DAYS.map((date) => selectDailyBird(ALL_SPECIES, 'japan', date));
  expect(birds).not.toContain(CHINA_ONLY);
});
