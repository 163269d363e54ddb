import type { Bird } from '@songbough/contract';
import type { Catalogue } from 'app/domain/catalogue';
import type { Language } from 'app/domain/language';
import { getCommonName, type Species } from 'app/domain/species';

const MAX_ROW_COUNT = 2;

interface GalleryLayout {
  readonly picturedSpecies: readonly Species[];
  readonly columnCount: number;
  /** Names of the birds that did not fit, and of those that this app's catalogue lacks. */
  readonly remainingNames: readonly string[];
}

/** Fills at most two rows of `maxColumnCount` pictures, illustrated species first. */
export function layoutGallery(
  birds: readonly Bird[],
  catalogue: Catalogue,
  language: Language,
  maxColumnCount: number,
): GalleryLayout {
  const knownSpecies = birds.flatMap(
    (bird) => catalogue.findSpeciesByScientificName(bird.scientificName) ?? [],
  );
  const unknownBirds = birds.filter((bird) => !catalogue.findSpeciesByScientificName(bird.scientificName));
  const orderedSpecies = [
    ...knownSpecies.filter((species) => species.illustrationAsset !== null),
    ...knownSpecies.filter((species) => species.illustrationAsset === null),
  ];

  const pictureCount = Math.min(orderedSpecies.length, maxColumnCount * MAX_ROW_COUNT);
  return {
    picturedSpecies: orderedSpecies.slice(0, pictureCount),
    columnCount: pictureCount <= maxColumnCount ? pictureCount : Math.ceil(pictureCount / MAX_ROW_COUNT),
    remainingNames: [
      ...orderedSpecies.slice(pictureCount).map((species) => getCommonName(species, language)),
      ...unknownBirds.map((bird) => bird.commonName),
    ],
  };
}
