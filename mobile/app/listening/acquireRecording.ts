import type { Microphone } from 'app/adapters/audio';
import type { AcquisitionResult, AttemptContext } from 'app/listening/attempt';
import { startCapture, type Capture } from 'app/listening/capture';
import {
  MIN_RECORDING_DURATION_SEC,
  RECORDING_DURATION_SEC,
  type ListeningFailure,
} from 'app/listening/listeningState';
import { createRecognizer } from 'app/recognition/recognizer';

/** Returns null when recording is permitted. */
async function obtainPermission(microphone: Microphone): Promise<ListeningFailure | null> {
  try {
    if ((await microphone.getPermission()) === 'granted') return null;
    // Also when `blocked`: Android reports a change to "ask every time" only in answer to a request.
    const permission = await microphone.requestPermission();
    return permission === 'granted' ? null : { kind: 'permission', canRequest: permission === 'requestable' };
  } catch {
    return { kind: 'recording', reason: 'unavailable' };
  }
}

/** Records from the microphone, scoring windows meanwhile. `onCaptureStart` receives the handle that ends it early. */
export async function acquireRecording(
  { audio, catalogue, loadClassifier, signal, reportProgress }: AttemptContext,
  onCaptureStart: (capture: Capture) => void,
): Promise<AcquisitionResult> {
  reportProgress({ phase: 'requestingPermission' });
  const failure = await obtainPermission(audio.microphone);
  if (signal.aborted) return { status: 'cancelled' };
  if (failure) return { status: 'failed', failure };

  const startedAt = new Date();
  const recognizer = createRecognizer({
    catalogue,
    loadClassifier,
    maxDurationSec: RECORDING_DURATION_SEC,
    onProgress: ({ candidates, analyzedSec }) =>
      reportProgress({
        interimCandidates: candidates,
        analyzedFraction: Math.min(1, analyzedSec / recognizer.getDurationSec()),
      }),
  });
  const capture = startCapture(audio.microphone, (buffer) => {
    recognizer.appendAudio(buffer);
    reportProgress({
      recordedSec: recognizer.getDurationSec(),
      spectrogramRows: recognizer.getSpectrogramRows(),
    });
    if (recognizer.isFull()) capture.end('stopped');
  });
  signal.addEventListener('abort', () => {
    capture.end('stopped');
    recognizer.cancel();
  });
  onCaptureStart(capture);
  reportProgress({ phase: 'recording', failure: null });

  const endReason = await capture.ended;
  if (recognizer.getDurationSec() < MIN_RECORDING_DURATION_SEC) {
    const reason = endReason === 'stopped' ? 'tooShort' : endReason;
    return { status: 'failed', failure: { kind: 'recording', reason } };
  }
  const wasInterrupted = endReason === 'interrupted';
  return {
    status: 'acquired',
    origin: 'mic',
    startedAt,
    wasInterrupted,
    recognize: () => recognizer.finish(),
  };
}
