import { CancelledError, ClipError, getErrorMessage } from 'app/recognition/errors';
import { getDurationSec, getSampleCount, sliceAudio, type PcmAudio } from 'app/recognition/pcmAudio';
import { createRecognizer, type Recognizer, type RecognizerOptions } from 'app/recognition/recognizer';
import type { RecognitionResult } from 'app/recognition/result';

export const MAX_CLIP_BYTE_COUNT = 20 * 1024 ** 2;
export const MIN_CLIP_DURATION_SEC = 3;
export const MAX_CLIP_DURATION_SEC = 30;

/** Encoders pad or trim a clip to whole codec frames. */
const CODEC_TOLERANCE_SEC = 0.1;
/** A header's duration can be wrong threefold, so the probe refuses only what is well beyond that. */
const MAX_PROBED_DURATION_SEC = 4 * MAX_CLIP_DURATION_SEC;
/** Audio is processed in chunks of this duration, and the time slice is checked after each. */
const CHUNK_DURATION_SEC = 0.05;
/** A React Native timer fires on the next frame, so shorter time slices would mostly wait. */
const TIME_SLICE_MS = 14;

export interface ClipFile {
  readonly byteCount: number;
  readBytes(): Promise<ArrayBuffer>;
}

/** Both methods identify the format by content. Only `decodeAudio` may detach `bytes`. */
export interface AudioDecoder {
  /** Reads the duration without decoding. Returns null, or rejects, when it is unknown. */
  probeDurationSec(bytes: ArrayBuffer): Promise<number | null>;
  /** Decodes at the file's own sample rate. Rejects when `bytes` is not supported audio. */
  decodeAudio(bytes: ArrayBuffer): Promise<PcmAudio>;
}

export interface ClipOptions extends Pick<RecognizerOptions, 'catalogue' | 'loadClassifier'> {
  readonly file: ClipFile;
  readonly decoder: AudioDecoder;
  /** Receives non-decreasing fractions that end with 1. */
  readonly onProgress?: (fraction: number) => void;
  readonly signal?: AbortSignal;
}

function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancelledError();
}

function checkByteCount(byteCount: number): void {
  if (byteCount > MAX_CLIP_BYTE_COUNT) {
    throw new ClipError('tooLarge', `size is ${byteCount} bytes; the maximum is ${MAX_CLIP_BYTE_COUNT}`);
  }
}

function checkDuration(durationSec: number): void {
  const description = `duration is ${durationSec.toFixed(2)} s`;
  if (durationSec < MIN_CLIP_DURATION_SEC - CODEC_TOLERANCE_SEC) throw new ClipError('tooShort', description);
  if (durationSec > MAX_CLIP_DURATION_SEC + CODEC_TOLERANCE_SEC) throw new ClipError('tooLong', description);
}

/** Applies the import limits from the cheapest check to the most expensive. */
async function decodeClip({ file, decoder, signal }: ClipOptions): Promise<PcmAudio> {
  checkByteCount(file.byteCount);
  const bytes = await file.readBytes().catch((cause: unknown) => {
    throw new ClipError('unreadable', getErrorMessage(cause), { cause });
  });
  // A document provider can report a wrong size, or none.
  checkByteCount(bytes.byteLength);
  if (bytes.byteLength === 0) throw new ClipError('unsupported', 'file is empty');

  const probedSec = await decoder.probeDurationSec(bytes).catch(() => null);
  if (probedSec !== null && Number.isFinite(probedSec) && probedSec > MAX_PROBED_DURATION_SEC) {
    throw new ClipError('tooLong', `header duration is ${probedSec.toFixed(2)} s`);
  }

  throwIfAborted(signal);
  const audio = await decoder.decodeAudio(bytes).catch((cause: unknown) => {
    throw new ClipError('unsupported', getErrorMessage(cause), { cause });
  });
  if (getSampleCount(audio) === 0) throw new ClipError('unsupported', 'file holds no samples');
  if (!(audio.sampleRate >= 1)) throw new ClipError('unsupported', `sampleRate is ${audio.sampleRate}`);
  checkDuration(getDurationSec(audio));
  return audio;
}

async function appendInTimeSlices(
  recognizer: Recognizer,
  audio: PcmAudio,
  signal?: AbortSignal,
): Promise<void> {
  const chunkLength = Math.ceil(audio.sampleRate * CHUNK_DURATION_SEC);
  let deadline = 0;
  for (let startIndex = 0; startIndex < getSampleCount(audio); startIndex += chunkLength) {
    if (Date.now() >= deadline) {
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      throwIfAborted(signal);
      deadline = Date.now() + TIME_SLICE_MS;
    }
    recognizer.appendAudio(sliceAudio(audio, startIndex, startIndex + chunkLength));
  }
}

/** Identifies the birds of an audio file. Rejects with `ClipError`, `ClassifierError` or `CancelledError`. */
export async function recognizeClip(options: ClipOptions): Promise<RecognitionResult> {
  const { catalogue, loadClassifier, onProgress, signal } = options;
  const audio = await decodeClip(options);
  throwIfAborted(signal);

  const durationSec = getDurationSec(audio);
  const recognizer = createRecognizer({
    catalogue,
    loadClassifier,
    maxDurationSec: durationSec,
    onProgress: ({ analyzedSec }) => onProgress?.(Math.min(1, analyzedSec / durationSec)),
  });
  signal?.addEventListener('abort', recognizer.cancel);
  try {
    await appendInTimeSlices(recognizer, audio, signal);
    const result = await recognizer.finish();
    onProgress?.(1);
    return result;
  } finally {
    signal?.removeEventListener('abort', recognizer.cancel);
  }
}
