import type { PickDocument } from 'app/adapters/documentPicker';
import type { Classifier } from 'app/recognition/classifier';
import type { AudioDecoder } from 'app/recognition/importClip';
import type { PcmAudio } from 'app/recognition/pcmAudio';

/** `requestable`: the system can still show its prompt. `blocked`: only the system settings can grant it. */
export type MicrophonePermission = 'granted' | 'requestable' | 'blocked';

export interface MicrophoneStream {
  /** Releases the microphone. Call it once; no buffer arrives afterwards. */
  readonly close: () => void;
}

export interface Microphone {
  readonly getPermission: () => Promise<MicrophonePermission>;
  /** Shows the system prompt where it can, and returns the resulting permission. */
  readonly requestPermission: () => Promise<MicrophonePermission>;
  /** Delivers buffers of about 100 ms, in memory. An interruption is not reported: buffers just stop. */
  readonly openStream: (onBuffer: (buffer: PcmAudio) => void) => Promise<MicrophoneStream>;
}

export interface AudioAdapters {
  readonly microphone: Microphone;
  /** Loads a new instance of the bundled model on every call. */
  readonly loadClassifier: () => Promise<Classifier>;
  readonly decoder: AudioDecoder;
  readonly pickDocument: PickDocument;
  readonly setKeepAwake: (isEnabled: boolean) => void;
}
