import { BULBUL, fixtureCatalogue, NUMBERED_SPECIES } from 'app/__tests__/support/fixtureAssets';
import { layoutGallery } from 'app/components/plaza/galleryLayout';

function layoutInFourColumns(birds: readonly { scientificName: string }[]) {
  const sentBirds = birds.map(({ scientificName }) => ({ scientificName, commonName: 'sent name' }));
  return layoutGallery(sentBirds, fixtureCatalogue, 'ja', 4);
}

test.each([
  [1, 1],
  [4, 4],
  [5, 3],
  [7, 4],
  [30, 4],
])('puts %i birds in %i columns', (birdCount, columnCount) => {
  expect(layoutInFourColumns(NUMBERED_SPECIES.slice(0, birdCount)).columnCount).toBe(columnCount);
});

test('pictures illustrated species first', () => {
  expect(layoutInFourColumns([...NUMBERED_SPECIES.slice(0, 20), BULBUL]).picturedSpecies[0]).toBe(BULBUL);
});

test("names the birds after the second row in the viewer's language", () => {
  expect(layoutInFourColumns(NUMBERED_SPECIES.slice(0, 10)).remainingNames).toEqual(['トリ8', 'トリ9']);
});

test("uses the sender's name for a bird that the catalogue lacks", () => {
  expect(layoutInFourColumns([{ scientificName: 'Avis nova' }]).remainingNames).toEqual(['sent name']);
});
