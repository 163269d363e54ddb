import type { OtherSoundKind } from 'app/domain/catalogue';
import type { Candidate } from 'app/domain/identification';

export interface RecognitionProgress {
  /** The birds heard so far, best first. */
  readonly candidates: readonly Candidate[];
  /** End of the last window that was scored. */
  readonly analyzedSec: number;
}

/** What remains of a recording or a clip after recognition. It holds no audio. */
export interface RecognitionResult {
  readonly candidates: readonly Candidate[];
  readonly durationSec: number;
  /** False when the input was all zero or constant. */
  readonly hasSignal: boolean;
  /** True when some input had a sample rate too low to carry high songs. */
  readonly hasLowSampleRate: boolean;
  /** The kind of the best non-bird class, when that class scored high. */
  readonly dominantOtherSound: OtherSoundKind | null;
  /** Data URI of the spectrogram of each candidate's best window, keyed by `windowStartSec`. */
  readonly spectrogramUris: ReadonlyMap<number, string>;
}
