import type { SpeciesId } from 'app/domain/species';

export interface Candidate {
  readonly speciesId: SpeciesId;
  /** Sigmoid of the model's output, maximum over windows. */
  readonly score: number;
  /** Start of the window with the highest score. */
  readonly windowStartSec: number;
}

/** One recording or imported clip and its candidates. Held in memory only, without audio. */
export interface IdentificationSession {
  readonly id: string;
  readonly origin: 'mic' | 'import';
  readonly startedAt: Date;
  readonly durationSec: number;
  readonly candidates: readonly Candidate[];
}
