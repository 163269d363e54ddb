import type { AudioAdapters } from 'app/adapters/audio';
import type { CatalogueData } from 'app/domain/catalogue';
import type { IdentificationSession } from 'app/domain/identification';
import type { AttemptState, ListeningFailure } from 'app/listening/listeningState';
import type { Classifier } from 'app/recognition/classifier';
import type { RecognitionResult } from 'app/recognition/result';

/** What a recording or an import needs from the controller. */
export interface AttemptContext {
  readonly audio: AudioAdapters;
  readonly catalogue: CatalogueData;
  readonly loadClassifier: () => Promise<Classifier>;
  /** Aborts when the attempt is over, for whatever reason. */
  readonly signal: AbortSignal;
  /** Has no effect once `signal` has aborted. */
  readonly reportProgress: (progress: Partial<AttemptState>) => void;
}

/** Audio that is in memory and ready for analysis. */
export interface AcquiredAudio extends Pick<IdentificationSession, 'origin' | 'startedAt'> {
  readonly status: 'acquired';
  readonly wasInterrupted: boolean;
  /** Can be called again after it has rejected with a `ClassifierError`. */
  readonly recognize: () => Promise<RecognitionResult>;
}

export type AcquisitionResult =
  | AcquiredAudio
  | { readonly status: 'failed'; readonly failure: ListeningFailure }
  | { readonly status: 'cancelled' };
