import type { ReactElement } from 'react';
import type { SpeciesVariant } from 'app/components/species/BirdImage';
import { SpeciesThumbnail } from 'app/components/species/SpeciesThumbnail';
import { type CardState, getCardState } from 'app/domain/card';
import type { CollectionEntry } from 'app/domain/collection';

const VARIANTS: Readonly<Record<CardState, SpeciesVariant>> = {
  unlocked: 'normal',
  restored: 'restored',
  uncollected: 'silhouette',
};

interface EntryThumbnailProps {
  readonly entry: CollectionEntry;
  readonly size: number;
}

export function EntryThumbnail({ entry, size }: EntryThumbnailProps): ReactElement {
  return (
    <SpeciesThumbnail species={entry.species} size={size} variant={VARIANTS[getCardState(entry.card)]} />
  );
}
