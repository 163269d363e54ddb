import type { BundledAssets } from 'app/assets/types';
import type { Figure } from 'app/components/garden/geometry/placement';
import { findIllustration } from 'app/components/species/findIllustration';
import type { Language } from 'app/domain/language';
import { getCommonName, type Species } from 'app/domain/species';

/** A whole cut-out includes its own perch or ground, so its base rests on the bough. */
const DETAIL_ANCHOR = { x: 0.5, y: 0.92 };

export interface SceneBird {
  readonly species: Species;
  readonly slot: number;
  /** Imported from a backup and not yet unlocked. */
  readonly restored?: boolean;
}

export function createFigure(
  { species, slot }: SceneBird,
  assets: BundledAssets,
  language: Language,
  imageKind: 'thumbnail' | 'detail',
): Figure {
  const illustration = findIllustration(assets, species);
  return {
    slot,
    name: getCommonName(species, language),
    picture: illustration && {
      aspectRatio: illustration[imageKind].width / illustration[imageKind].height,
      anchor: imageKind === 'thumbnail' ? illustration.anchor : DETAIL_ANCHOR,
    },
  };
}
