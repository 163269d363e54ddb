import { deriveSpeciesId, type Family, type Species, type SpeciesId } from 'app/domain/species';

export const OTHER_SOUND_KINDS = ['human', 'noise', 'amphibian', 'insect', 'mammal'] as const;

export type OtherSoundKind = (typeof OTHER_SOUND_KINDS)[number];

/** A model class that is not a bird. */
export interface OtherSound {
  readonly classIndex: number;
  readonly label: string;
  readonly kind: OtherSoundKind;
}

/** Content of the generated `catalogue.json`. */
export interface CatalogueData {
  readonly species: readonly Species[];
  /** Families of the illustrated species, in display order. */
  readonly families: readonly Family[];
  readonly otherSounds: readonly OtherSound[];
}

export interface Catalogue extends CatalogueData {
  readonly findSpecies: (speciesId: SpeciesId) => Species | undefined;
  /** Like `findSpecies`, for an id that came from this catalogue. Throws when it is unknown. */
  readonly getSpecies: (speciesId: SpeciesId) => Species;
  readonly findSpeciesByScientificName: (scientificName: string) => Species | undefined;
  readonly findFamily: (species: Species) => Family | undefined;
}

export function createCatalogue(data: CatalogueData): Catalogue {
  const speciesById = new Map(data.species.map((species) => [species.id, species]));

  return {
    ...data,
    findSpecies: (speciesId) => speciesById.get(speciesId),
    getSpecies: (speciesId) => {
      const species = speciesById.get(speciesId);
      if (!species) throw new Error(`speciesId "${speciesId}" is not in the catalogue`);
      return species;
    },
    findSpeciesByScientificName: (scientificName) => speciesById.get(deriveSpeciesId(scientificName)),
    findFamily: (species) => data.families.find((family) => family.scientificName === species.family),
  };
}
