import { wrap, type Remote } from 'comlink';
import type { AudioDecoder } from 'app/recognition/importClip';
import type { PcmAudio } from 'app/recognition/pcmAudio';
import { WORKER_DIRECTORY_URL } from '../publicFiles';
import type { AudioHeaderWorker } from '../workers/audioHeader';

let headerWorker: Remote<AudioHeaderWorker> | undefined;

function readHeader(bytes: ArrayBuffer): ReturnType<AudioHeaderWorker['readHeader']> {
  headerWorker ??= wrap<AudioHeaderWorker>(new Worker(`${WORKER_DIRECTORY_URL}audioHeader.js`));
  return headerWorker.readHeader(new Uint8Array(bytes));
}

export async function decodeAtRate(bytes: ArrayBuffer, sampleRate: number): Promise<PcmAudio> {
  const audio = await new OfflineAudioContext({ length: 1, sampleRate }).decodeAudioData(bytes);
  const channels = Array.from({ length: audio.numberOfChannels }, (_, index) => audio.getChannelData(index));
  return { channels, sampleRate };
}

export function createAudioDecoder(): AudioDecoder {
  return {
    probeDurationSec: async (bytes) => (await readHeader(bytes)).durationSec ?? null,

    async decodeAudio(bytes) {
      // The browser always decodes to a given rate. The file's own leaves resampling to the app, as on a phone.
      const { sampleRate } = await readHeader(bytes);
      if (sampleRate === undefined) throw new Error('The header has no sample rate');
      return decodeAtRate(bytes, sampleRate);
    },
  };
}
