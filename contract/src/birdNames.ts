import type { Bird } from './fields';

export interface BirdName {
  readonly scientificName: string;
  readonly commonNameZh: string | null;
  readonly commonNameJa: string | null;
}

/** The catalogue's names, keyed by scientific name. */
export type BirdNameIndex = ReadonlyMap<string, BirdName>;

export function indexBirdNames(birdNames: readonly BirdName[]): BirdNameIndex {
  return new Map(birdNames.map((birdName) => [birdName.scientificName, birdName]));
}

/** Returns whether `bird.commonName` is the Chinese, Japanese or scientific name of `bird.scientificName`. */
export function isCatalogueBird(index: BirdNameIndex, bird: Bird): boolean {
  const entry = index.get(bird.scientificName);
  return (
    entry !== undefined &&
    [entry.commonNameZh, entry.commonNameJa, entry.scientificName].includes(bird.commonName)
  );
}
