import type { Language } from 'app/domain/language';

/** Stable key of a species, such as `pycnonotus-sinensis`. Databases and backup files store it. */
export type SpeciesId = string;

export interface Species {
  readonly id: SpeciesId;
  readonly scientificName: string;
  readonly commonNameZh: string | null;
  readonly commonNameJa: string | null;
  /** Reading of `commonNameZh`: syllables with tone marks, separated by spaces. */
  readonly pinyin: string | null;
  /** The species' line in the BirdNET label file. */
  readonly modelLabel: string;
  /** Index of the species in the model's output vector. */
  readonly classIndex: number;
  readonly inChina: boolean;
  readonly inJapan: boolean;
  /** Scientific name of the family. Known for illustrated species only. */
  readonly family: string | null;
  /** Key into `BundledAssets.illustrations`, or null for a text-only species. */
  readonly illustrationAsset: string | null;
}

export interface Family {
  readonly scientificName: string;
  readonly commonNameZh: string;
  readonly commonNameJa: string;
}

export const CHECKLISTS = ['china', 'japan', 'both'] as const;

export type Checklist = (typeof CHECKLISTS)[number];

export function deriveSpeciesId(scientificName: string): SpeciesId {
  return scientificName.toLowerCase().replaceAll(' ', '-');
}

/** Returns the name of a species or family in `language`, or its scientific name when it has none. */
export function getCommonName(taxon: Species | Family, language: Language): string {
  return (language === 'zh' ? taxon.commonNameZh : taxon.commonNameJa) ?? taxon.scientificName;
}

export function isOnChecklist(species: Species, checklist: Checklist): boolean {
  switch (checklist) {
    case 'china':
      return species.inChina;
    case 'japan':
      return species.inJapan;
    case 'both':
      return species.inChina || species.inJapan;
  }
}
