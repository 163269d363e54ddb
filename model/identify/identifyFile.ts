import { readFile, stat } from 'node:fs/promises';
import { ClipError, getErrorMessage, type ClipErrorReason } from 'app/recognition/errors';
import { recognizeClip, type ClipFile } from 'app/recognition/importClip';
import { nodeAudioDecoder } from '../audio/decodeAudio';
import type { LoadedModel } from './loadModel';

const SCORE_DECIMAL_COUNT = 4;
const LIMITS_MESSAGE = 'Clip must be 3–30 s and under 20 MB';

const CLIP_ERROR_MESSAGES: Readonly<Record<ClipErrorReason, string>> = {
  tooLarge: LIMITS_MESSAGE,
  tooShort: LIMITS_MESSAGE,
  tooLong: LIMITS_MESSAGE,
  unsupported: 'Unsupported audio',
  unreadable: 'Cannot read file',
};

export type FileOutcome =
  | { readonly candidates: readonly { readonly scientificName: string; readonly score: number }[] }
  | { readonly error: string };

async function openClipFile(filePath: string): Promise<ClipFile> {
  const { size } = await stat(filePath).catch((cause: unknown) => {
    throw new ClipError('unreadable', getErrorMessage(cause), { cause });
  });
  return { byteCount: size, readBytes: async () => new Uint8Array(await readFile(filePath)).buffer };
}

/** Runs the app's import pipeline on one file. A failure is returned, so that the next file still runs. */
export async function identifyFile(filePath: string, model: LoadedModel): Promise<FileOutcome> {
  try {
    const { candidates } = await recognizeClip({
      file: await openClipFile(filePath),
      decoder: nodeAudioDecoder,
      catalogue: model.catalogue,
      loadClassifier: () => Promise.resolve(model.classifier),
    });
    return {
      candidates: candidates.map(({ speciesId, score }) => ({
        scientificName: model.catalogue.getSpecies(speciesId).scientificName,
        score: Number(score.toFixed(SCORE_DECIMAL_COUNT)),
      })),
    };
  } catch (error) {
    const message = getErrorMessage(error);
    return {
      error: error instanceof ClipError ? `${CLIP_ERROR_MESSAGES[error.reason]}: ${message}` : message,
    };
  }
}
