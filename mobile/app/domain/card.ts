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

/** A card without its note. Summaries stay in memory; a note is read when it is shown. */
export type CardSummary = Omit<Card, 'note' | 'updatedAt'>;

export function summarizeCard({ note, updatedAt, ...summary }: Card): CardSummary {
  return summary;
}

export type CardState = 'unlocked' | 'restored' | 'uncollected';

export function getCardState(card: CardSummary | undefined): CardState {
  if (!card) return 'uncollected';
  return card.unlocked ? 'unlocked' : 'restored';
}
