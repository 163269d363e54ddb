import type { Card } from 'app/domain/card';
import type { IdentificationSession } from 'app/domain/identification';
import type { SpeciesId } from 'app/domain/species';

/** The fields of a card that a confirmation changes and that undoing it restores. */
export type ConfirmationState = Pick<Card, 'unlocked' | 'source' | 'confirmCount'>;

/** The latest confirmation of a species. Held in memory, like its session. */
export interface Confirmation {
  readonly sessionId: string;
  /** Null when the confirmation created the card. */
  readonly previousState: ConfirmationState | null;
}

/** Throws unless `speciesId` is a candidate of a microphone session. */
export function assertConfirmable(session: IdentificationSession, speciesId: SpeciesId): void {
  if (session.origin !== 'mic') {
    throw new Error(`session.origin is "${session.origin}"; only "mic" sessions can be confirmed`);
  }
  if (!session.candidates.some((candidate) => candidate.speciesId === speciesId)) {
    throw new Error(`speciesId "${speciesId}" is not a candidate of session "${session.id}"`);
  }
}

export function getConfirmationState({ unlocked, source, confirmCount }: Card): ConfirmationState {
  return { unlocked, source, confirmCount };
}

export function applyConfirmation(previousState: ConfirmationState | null): ConfirmationState {
  return { unlocked: true, source: 'mic', confirmCount: (previousState?.confirmCount ?? 0) + 1 };
}
