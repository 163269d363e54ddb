import type { Microphone, MicrophonePermission } from 'app/adapters/audio';
import { SAMPLE_RATE } from 'app/recognition/classifier';
import { WORKER_DIRECTORY_URL } from '../publicFiles';
import { CAPTURE_PROCESSOR_NAME } from './captureFormat';

// Voice processing removes birdsong.
const CONSTRAINTS: MediaStreamConstraints = {
  audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
};

const PERMISSIONS: Readonly<Record<PermissionState, MicrophonePermission>> = {
  granted: 'granted',
  prompt: 'requestable',
  denied: 'blocked',
};

function stopTracks(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

async function getPermission(): Promise<MicrophonePermission> {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return PERMISSIONS[state];
}

async function requestPermission(): Promise<MicrophonePermission> {
  try {
    stopTracks(await navigator.mediaDevices.getUserMedia(CONSTRAINTS));
  } catch (error) {
    // Any other error, such as a missing device, recurs in `openStream` and is reported from there.
    if (error instanceof DOMException && error.name === 'NotAllowedError') return getPermission();
  }
  return 'granted';
}

export function createComputerMicrophone(): Microphone {
  return {
    getPermission,
    requestPermission,

    async openStream(onBuffer) {
      const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
      const context = new AudioContext({ sampleRate: SAMPLE_RATE, latencyHint: 'playback' });
      const releaseDevice = (): void => {
        stopTracks(stream);
        void context.close();
      };

      try {
        await context.audioWorklet.addModule(`${WORKER_DIRECTORY_URL}captureProcessor.js`);
      } catch (error) {
        releaseDevice();
        throw error;
      }

      const processor = new AudioWorkletNode(context, CAPTURE_PROCESSOR_NAME, {
        channelCount: 1,
        channelCountMode: 'explicit',
        numberOfOutputs: 0,
      });
      processor.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
        onBuffer({ channels: [data], sampleRate: context.sampleRate });
      context.createMediaStreamSource(stream).connect(processor);

      return {
        close: () => {
          processor.port.onmessage = null;
          processor.port.close();
          releaseDevice();
        },
      };
    },
  };
}
