import { ALPINE_LEAF_WARBLER, BULBUL, GARDEN_WARBLER } from 'app/__tests__/support/fixtureAssets';
import { deriveSpeciesId, getCommonName, isOnChecklist } from 'app/domain/species';

test('derives the species id from the scientific name', () => {
  expect(deriveSpeciesId('Pycnonotus sinensis')).toBe('pycnonotus-sinensis');
});

test.each([
  ['zh', '白头鹎'],
  ['ja', 'シロガシラ'],
] as const)('returns the common name in language %s', (language, expected) => {
  expect(getCommonName(BULBUL, language)).toBe(expected);
});

test('falls back to the scientific name when a common name is missing', () => {
  expect(getCommonName(ALPINE_LEAF_WARBLER, 'ja')).toBe('Phylloscopus occisinensis');
});

test.each([
  ['china', true],
  ['japan', false],
  ['both', true],
] as const)('a bird recorded in China alone is on checklist %s: %s', (checklist, expected) => {
  expect(isOnChecklist(ALPINE_LEAF_WARBLER, checklist)).toBe(expected);
});

test('a bird on neither national list is not on the combined checklist', () => {
  expect(isOnChecklist(GARDEN_WARBLER, 'both')).toBe(false);
});
