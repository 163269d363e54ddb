import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  type AudioStreamBuffer,
  type PermissionResponse,
} from 'expo-audio';
import type { Microphone, MicrophonePermission } from 'app/adapters/audio';
import { SAMPLE_RATE } from 'app/recognition/classifier';
import type { PcmAudio } from 'app/recognition/pcmAudio';

const STREAM_OPTIONS = { sampleRate: SAMPLE_RATE, channels: 1, encoding: 'float32' };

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

export function createMicrophone(): Microphone {
  return {
    getPermission: async () => toMicrophonePermission(await getRecordingPermissionsAsync()),
    requestPermission: async () => toMicrophonePermission(await requestRecordingPermissionsAsync()),

    async openStream(onBuffer) {
      const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
      const subscription = stream.addListener('audioStreamBuffer', (buffer) =>
        onBuffer(readFirstChannel(buffer)),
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
