import type { Microphone } from 'app/adapters/audio';
import { SAMPLE_RATE } from 'app/recognition/classifier';
import type { PcmAudio } from 'app/recognition/pcmAudio';
import { decodeAtRate } from './audioDecoder';
import { BUFFER_DURATION_SEC } from './captureFormat';

const BUFFER_LENGTH = SAMPLE_RATE * BUFFER_DURATION_SEC;
const BUFFER_DURATION_MS = BUFFER_DURATION_SEC * 1000;

async function fetchRecording(sampleUrl: string): Promise<PcmAudio> {
  const response = await fetch(sampleUrl);
  return decodeAtRate(await response.arrayBuffer(), SAMPLE_RATE);
}

/** A microphone that delivers the recording at `sampleUrl` in real time, looped, without playing it. */
export function createSampleMicrophone(sampleUrl: string): Microphone {
  return {
    getPermission: () => Promise.resolve('granted'),
    requestPermission: () => Promise.resolve('granted'),

    async openStream(onBuffer) {
      const recording = await fetchRecording(sampleUrl);
      const startTime = performance.now();
      let bufferCount = 0;

      const deliverBuffer = (): void => {
        const offset = bufferCount * BUFFER_LENGTH;
        bufferCount += 1;
        // Scheduled from `startTime`, so that late timers do not accumulate into drift.
        timer = window.setTimeout(
          deliverBuffer,
          startTime + (bufferCount + 1) * BUFFER_DURATION_MS - performance.now(),
        );
        const channels = recording.channels.map((channel) =>
          new Float32Array(BUFFER_LENGTH).map((_, index) => channel[(offset + index) % channel.length]),
        );
        onBuffer({ channels, sampleRate: SAMPLE_RATE });
      };
      let timer = window.setTimeout(deliverBuffer, BUFFER_DURATION_MS);

      return { close: () => window.clearTimeout(timer) };
    },
  };
}
