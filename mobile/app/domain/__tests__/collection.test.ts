import {
  ALPINE_LEAF_WARBLER,
  BULBUL,
  createSpecies,
  fixtureAssets,
  KINGFISHER,
  WHITE_EYE,
} from 'app/__tests__/support/fixtureAssets';
import { createCard } from 'app/__tests__/support/seedDatabase';
import { createCatalogue } from 'app/domain/catalogue';
import {
  buildCollection,
  type CollectionFilter,
  type CollectionOrder,
  EMPTY_FILTER,
} from 'app/domain/collection';

const SOOTY_BULBUL = createSpecies('Pycnonotus aurigaster', {
  family: 'Pycnonotidae',
  illustrationAsset: 'pycnonotus-aurigaster',
  inJapan: false,
});
const catalogue = createCatalogue({
  ...fixtureAssets.catalogue,
  species: [...fixtureAssets.catalogue.species, SOOTY_BULBUL],
});
const cards = new Map(
  [
    { speciesId: BULBUL.id, firstConfirmedAt: '2026-12-05T08:00:00+08:00' },
    { speciesId: WHITE_EYE.id, firstConfirmedAt: '2027-01-01T00:30:00+09:00' },
    { speciesId: ALPINE_LEAF_WARBLER.id, firstConfirmedAt: '2026-12-31T23:45:00+08:00', unlocked: false },
  ].map((seed, index) => [seed.speciesId, createCard(seed, index)]),
);

function listSections(filter: CollectionFilter, order: CollectionOrder) {
  const { sections } = buildCollection(catalogue, cards, filter, order);
  return sections.map((section) => [section.key, section.entries.map((entry) => entry.species)]);
}

test('family order lists every illustrated species, then the text-only records', () => {
  expect(listSections(EMPTY_FILTER, 'family')).toEqual([
    ['Alcedinidae', [KINGFISHER]],
    ['Pycnonotidae', [BULBUL, SOOTY_BULBUL]],
    ['textOnly', [WHITE_EYE, ALPINE_LEAF_WARBLER]],
  ]);
});

test('date order groups by local month, newest first, then lists the uncollected species', () => {
  expect(listSections(EMPTY_FILTER, 'date')).toEqual([
    ['2027-01', [WHITE_EYE]],
    ['2026-12', [ALPINE_LEAF_WARBLER, BULBUL]],
    ['uncollected', [KINGFISHER, SOOTY_BULBUL]],
  ]);
});

test('the collected filter drops uncollected species and empty families', () => {
  expect(listSections({ collectedOnly: true, region: null }, 'family')).toEqual([
    ['Pycnonotidae', [BULBUL]],
    ['textOnly', [WHITE_EYE, ALPINE_LEAF_WARBLER]],
  ]);
});

test("the collected filter does not change a family's total", () => {
  const { sections } = buildCollection(catalogue, cards, { collectedOnly: true, region: null }, 'family');
  expect(sections[0]).toMatchObject({ progress: { collectedCount: 1, totalCount: 2 } });
});

test('the region filter applies to illustrated and text-only species', () => {
  expect(listSections({ collectedOnly: false, region: 'japan' }, 'family')).toEqual([
    ['Alcedinidae', [KINGFISHER]],
    ['Pycnonotidae', [BULBUL]],
    ['textOnly', [WHITE_EYE]],
  ]);
});

test('text-only records are counted apart from the illustrated progress', () => {
  expect(buildCollection(catalogue, cards, EMPTY_FILTER, 'family').overview).toMatchObject({
    illustrated: { collectedCount: 1, totalCount: 3 },
    completeFamilyCount: 0,
    textOnlyCount: 2,
  });
});

test('progress follows the region', () => {
  const { overview } = buildCollection(catalogue, cards, { collectedOnly: false, region: 'japan' }, 'family');
  expect(overview).toMatchObject({
    illustrated: { collectedCount: 1, totalCount: 2 },
    completeFamilyCount: 1,
  });
});
