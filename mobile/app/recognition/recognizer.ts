import type { CatalogueData } from 'app/domain/catalogue';
import { WINDOW_DURATION_SEC, type Classifier } from 'app/recognition/classifier';
import { CancelledError } from 'app/recognition/errors';
import type { PcmAudio } from 'app/recognition/pcmAudio';
import { createRecording, type Recording } from 'app/recognition/recording';
import type { RecognitionProgress, RecognitionResult } from 'app/recognition/result';
import { createScoreTable } from 'app/recognition/scoreTable';
import { createScoringQueue } from 'app/recognition/scoringQueue';
import type { SpectrogramRow } from 'app/recognition/spectrogram/rows';
import { createWindowSchedule } from 'app/recognition/windowSchedule';

export interface RecognizerOptions {
  readonly catalogue: CatalogueData;
  /** Called at once, and again by `finish` after a failure. */
  readonly loadClassifier: () => Promise<Classifier>;
  /** Audio beyond this duration is ignored. */
  readonly maxDurationSec: number;
  /** Called after each scored window. */
  readonly onProgress?: (progress: RecognitionProgress) => void;
}

/** Identifies the birds of one recording, scoring windows while its audio arrives. */
export interface Recognizer {
  /** Copies `audio`. Each buffer may have its own sample rate and channel count. */
  appendAudio(audio: PcmAudio): void;
  getDurationSec(): number;
  /** Returns true once `maxDurationSec` of audio has arrived. */
  isFull(): boolean;
  /** Returns the live spectrogram. Rows and the array keep their identity while they are unchanged. */
  getSpectrogramRows(): readonly SpectrogramRow[];
  /**
   * Ends the input, scores the remaining windows and discards the audio. After a `ClassifierError` the audio
   * is kept and `finish` can be called again.
   */
  finish(): Promise<RecognitionResult>;
  /** Discards the audio. A pending or later `finish` rejects with `CancelledError`. */
  cancel(): void;
}

export function createRecognizer(options: RecognizerOptions): Recognizer {
  const { catalogue, loadClassifier, maxDurationSec, onProgress } = options;
  const scores = createScoreTable(catalogue);
  const spectrogramUris = new Map<number, string>();
  const schedule = createWindowSchedule();
  const queue = createScoringQueue({
    loadClassifier,
    shouldScore: schedule.shouldScore,
    onScored({ window, logits, spectrogramUri }) {
      const { startSec } = window;
      schedule.addScores(window, scores.addWindow(logits, startSec));
      spectrogramUris.set(startSec, spectrogramUri);
      onProgress?.({ candidates: scores.getCandidates(), analyzedSec: startSec + WINDOW_DURATION_SEC });
    },
  });
  let recording: Recording | null = createRecording(maxDurationSec, queue.enqueueWindow);
  let durationSec = 0;
  let rows: readonly SpectrogramRow[] = [];
  let result: Promise<RecognitionResult> | null = null;
  let rejectResult: ((error: CancelledError) => void) | null = null;

  async function computeResult(): Promise<RecognitionResult> {
    if (!recording) throw new CancelledError();
    recording.endInput();
    const hasSignal = recording.hasSignal();
    const hasLowSampleRate = recording.hasLowSampleRate();
    await queue.drainWindows();
    recording = null;

    const candidates = scores.getCandidates();
    const bestStarts = new Set(candidates.map((candidate) => candidate.windowStartSec));
    return {
      candidates,
      durationSec,
      hasSignal,
      hasLowSampleRate,
      dominantOtherSound: scores.getDominantOtherSound(),
      spectrogramUris: new Map([...spectrogramUris].filter(([startSec]) => bestStarts.has(startSec))),
    };
  }

  return {
    appendAudio(audio) {
      if (!recording) return;
      recording.appendAudio(audio);
      durationSec = recording.getDurationSec();
    },

    getDurationSec: () => durationSec,

    isFull: () => durationSec >= maxDurationSec,

    getSpectrogramRows() {
      if (recording) rows = recording.getSpectrogramRows();
      return rows;
    },

    finish() {
      result ??= new Promise<RecognitionResult>((resolve, reject) => {
        rejectResult = reject;
        computeResult().then(resolve, reject);
      }).catch((error: unknown) => {
        result = null;
        throw error;
      });
      return result;
    },

    cancel() {
      recording = null;
      queue.clearWindows();
      rejectResult?.(new CancelledError());
    },
  };
}
