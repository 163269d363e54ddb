import type { Candidate, IdentificationSession } from 'app/domain/identification';
import { WINDOW_DURATION_SEC } from 'app/recognition/classifier';
import type { ClipErrorReason } from 'app/recognition/errors';
import type { RecognitionResult } from 'app/recognition/result';
import type { SpectrogramRow } from 'app/recognition/spectrogram/rows';

export const RECORDING_DURATION_SEC = 12;
export const MIN_RECORDING_DURATION_SEC = WINDOW_DURATION_SEC;

/**
 * A recording runs `idle → requestingPermission → recording → analyzing → finished → idle`, and an import
 * `idle → pickingFile → analyzing → finished → idle`. `analysisFailed` keeps the audio for a retry.
 */
export type ListeningPhase =
  'idle' | 'requestingPermission' | 'recording' | 'pickingFile' | 'analyzing' | 'analysisFailed' | 'finished';

export type ModelStatus = 'loading' | 'ready' | 'failed';

/** Why the last attempt gave no outcome. */
export type ListeningFailure =
  | { readonly kind: 'permission'; readonly canRequest: boolean }
  | { readonly kind: 'recording'; readonly reason: 'tooShort' | 'interrupted' | 'unavailable' }
  | { readonly kind: 'clip'; readonly reason: ClipErrorReason };

/** What Candidates shows. It holds no audio. */
export interface ListeningOutcome extends Omit<RecognitionResult, 'candidates' | 'durationSec'> {
  readonly session: IdentificationSession;
  /** True when something other than the user's tap ended the recording early. */
  readonly wasInterrupted: boolean;
}

/** The progress of one recording or import. */
export interface AttemptState {
  readonly phase: ListeningPhase;
  readonly failure: ListeningFailure | null;
  /** Name of the file under analysis, or null when the audio comes from the microphone. */
  readonly clipName: string | null;
  /** Duration of the samples received, which is independent of the clock. */
  readonly recordedSec: number;
  readonly spectrogramRows: readonly SpectrogramRow[];
  readonly interimCandidates: readonly Candidate[];
  /** The scored part of the audio, from 0 to 1. */
  readonly analyzedFraction: number;
}

export interface ListeningState extends AttemptState {
  readonly modelStatus: ModelStatus;
  /** The latest outcome, which stays open until another replaces it. */
  readonly outcome: ListeningOutcome | null;
}

export const IDLE_ATTEMPT: AttemptState = {
  phase: 'idle',
  failure: null,
  clipName: null,
  recordedSec: 0,
  spectrogramRows: [],
  interimCandidates: [],
  analyzedFraction: 0,
};

/** Returns whether an attempt holds audio, which cancelling would discard. */
export function isCancellable(phase: ListeningPhase): boolean {
  return phase === 'recording' || phase === 'analyzing' || phase === 'analysisFailed';
}
