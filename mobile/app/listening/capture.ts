import type { Microphone, MicrophoneStream } from 'app/adapters/audio';
import type { PcmAudio } from 'app/recognition/pcmAudio';

// The watchdog counts its own ticks instead of elapsed time. When the JavaScript thread has been blocked,
// as it is while the model loads, a single timeout would fire ahead of the buffers that queued up meanwhile.
const WATCHDOG_INTERVAL_MS = 500;
export const FIRST_BUFFER_TIMEOUT_MS = 6000;
export const NEXT_BUFFER_TIMEOUT_MS = 2000;

export type CaptureEndReason =
  /** The caller has all the audio that it asked for. */
  | 'stopped'
  /** Buffers stopped arriving, or the user left the app or the screen. */
  | 'interrupted'
  /** The microphone did not open, or delivered no buffer. */
  | 'unavailable';

export interface Capture {
  /** Resolves with the reason of the first `end` call. */
  readonly ended: Promise<CaptureEndReason>;
  /** Releases the microphone, even one that is still opening. Later calls do nothing. */
  readonly end: (reason: CaptureEndReason) => void;
}

/** Holds the microphone open and passes its buffers to `onBuffer` until the capture ends. */
export function startCapture(microphone: Microphone, onBuffer: (buffer: PcmAudio) => void): Capture {
  let stream: MicrophoneStream | null = null;
  let hasEnded = false;
  let hasReceivedBuffer = false;
  let msWithoutBuffer = 0;
  let resolveEnded: (reason: CaptureEndReason) => void;
  const ended = new Promise<CaptureEndReason>((resolve) => {
    resolveEnded = resolve;
  });
  const watchdog = setInterval(checkTimeout, WATCHDOG_INTERVAL_MS);

  function end(reason: CaptureEndReason): void {
    if (hasEnded) return;
    hasEnded = true;
    clearInterval(watchdog);
    resolveEnded(reason);
    stream?.close();
  }

  function checkTimeout(): void {
    msWithoutBuffer += WATCHDOG_INTERVAL_MS;
    if (hasReceivedBuffer && msWithoutBuffer >= NEXT_BUFFER_TIMEOUT_MS) end('interrupted');
    else if (msWithoutBuffer >= FIRST_BUFFER_TIMEOUT_MS) end('unavailable');
  }

  function receiveBuffer(buffer: PcmAudio): void {
    if (hasEnded) return;
    hasReceivedBuffer = true;
    msWithoutBuffer = 0;
    onBuffer(buffer);
  }

  microphone.openStream(receiveBuffer).then(
    (openedStream) => {
      if (hasEnded) openedStream.close();
      else stream = openedStream;
    },
    () => end('unavailable'),
  );

  return { ended, end };
}
