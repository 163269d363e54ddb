import type { BundledAssets } from 'app/assets/types';
import type { Figure } from 'app/components/garden/geometry/placement';
import { findIllustration } from 'app/components/species/findIllustration';
import type { Language } from 'app/domain/language';
import { getCommonName, type Species } from 'app/domain/species';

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
): Figure {
  const name = getCommonName(species, language);
  const illustration = findIllustration(assets, species);
  if (!illustration) return { slot, name, picture: null };
  const { width, height } = illustration.thumbnail;
  return {
    slot,
    name,
    picture: { pixelWidth: width, aspectRatio: width / height, anchor: illustration.anchor },
  };
}
