import type { AcquisitionResult, AttemptContext } from 'app/listening/attempt';
import { MAX_CLIP_BYTE_COUNT, recognizeClip } from 'app/recognition/importClip';

// A picker derives a file's type from its name. Android gives some Ogg files, and any file with an unknown
// extension, an `application` type; the decoder judges them by content.
const MIME_TYPES = ['audio/*', 'application/ogg', 'application/octet-stream'];

/** Has the user pick an audio file, and reads it into memory. */
export async function acquireClip(context: AttemptContext): Promise<AcquisitionResult> {
  const { audio, catalogue, loadClassifier, signal, reportProgress } = context;
  reportProgress({ phase: 'pickingFile', failure: null });
  const pick = await audio
    .pickDocument({ mimeTypes: MIME_TYPES, maxByteCount: MAX_CLIP_BYTE_COUNT })
    .catch(() => null);
  if (pick === null) return { status: 'failed', failure: { kind: 'clip', reason: 'unreadable' } };
  if (pick.status === 'tooLarge') return { status: 'failed', failure: { kind: 'clip', reason: 'tooLarge' } };
  if (pick.status === 'cancelled') return { status: 'cancelled' };

  reportProgress({ clipName: pick.name });
  // Each read is a copy, because a decoder may detach its input and a retry reads again.
  const file = { byteCount: pick.bytes.length, readBytes: () => Promise.resolve(pick.bytes.slice().buffer) };
  return {
    status: 'acquired',
    origin: 'import',
    startedAt: new Date(),
    wasInterrupted: false,
    recognize: () =>
      recognizeClip({
        file,
        decoder: audio.decoder,
        catalogue,
        loadClassifier,
        signal,
        onProgress: (analyzedFraction) => reportProgress({ analyzedFraction }),
      }),
  };
}
