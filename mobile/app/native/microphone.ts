import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  type AudioStreamBuffer,
  type PermissionResponse,
} from 'expo-audio';
import { Platform } from 'react-native';
import type { Microphone, MicrophonePermission } from 'app/adapters/audio';
import { SAMPLE_RATE } from 'app/recognition/classifier';
import type { PcmAudio } from 'app/recognition/pcmAudio';

const STREAM_OPTIONS = { sampleRate: SAMPLE_RATE, channels: 1, encoding: 'float32' };

type BufferListener = (buffer: PcmAudio) => void;

function toMicrophonePermission({ granted, canAskAgain }: PermissionResponse): MicrophonePermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

/**
 * Several channels arrive only when iOS cannot create a converter and taps the hardware format.
 * That format is planar, so the first channel is the start of `data`.
 */
function readFirstChannel({ data, channels, sampleRate }: AudioStreamBuffer): PcmAudio {
  const frameCount = data.byteLength / Float32Array.BYTES_PER_ELEMENT / channels;
  return { channels: [new Float32Array(data, 0, frameCount)], sampleRate };
}

/**
 * While a call or another app holds the microphone, Android delivers zeros where iOS delivers nothing.
 * A stream that has been zero from its start passes through, so that it is reported as having no signal.
 */
function dropSilencedBuffers(onBuffer: BufferListener): BufferListener {
  let hasReceivedSignal = false;
  return (buffer) => {
    const hasSignal = buffer.channels[0].some((sample) => sample !== 0);
    if (hasSignal || !hasReceivedSignal) onBuffer(buffer);
    if (hasSignal) hasReceivedSignal = true;
  };
}

export function createMicrophone(): Microphone {
  return {
    getPermission: async () => toMicrophonePermission(await getRecordingPermissionsAsync()),
    requestPermission: async () => toMicrophonePermission(await requestRecordingPermissionsAsync()),

    async openStream(onBuffer) {
      const deliverBuffer = Platform.OS === 'android' ? dropSilencedBuffers(onBuffer) : onBuffer;
      const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
      const subscription = stream.addListener('audioStreamBuffer', (buffer) =>
        deliverBuffer(readFirstChannel(buffer)),
      );
      const close = (): void => {
        subscription.remove();
        stream.stop();
        stream.release();
      };

      try {
        await stream.start();
      } catch (error) {
        close();
        throw error;
      }
      return { close };
    },
  };
}
