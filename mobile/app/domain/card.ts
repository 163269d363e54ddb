import type { SpeciesId } from 'app/domain/species';

export const SLOTS_PER_PAGE = 30;

/** Both indexes are zero-based. */
export interface GardenPosition {
  readonly gardenPage: number;
  readonly slot: number;
}

export interface Card extends GardenPosition {
  readonly id: string;
  readonly speciesId: SpeciesId;
  readonly unlocked: boolean;
  readonly source: 'mic' | 'backup';
  /** ISO 8601 with the UTC offset that applied where the bird was heard. */
  readonly firstConfirmedAt: string;
  readonly confirmCount: number;
  readonly note: string;
  readonly updatedAt: string;
}
