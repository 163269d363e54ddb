import type { BundledAssets } from 'app/assets/types';
import type { Illustration } from 'app/domain/illustration';
import type { Species } from 'app/domain/species';

/** Returns null for a text-only species. */
export function findIllustration(assets: BundledAssets, species: Species): Illustration | null {
  return species.illustrationAsset === null ? null : assets.illustrations[species.illustrationAsset];
}
