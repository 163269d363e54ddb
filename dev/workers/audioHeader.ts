import { expose } from 'comlink';
import { parseBuffer } from 'music-metadata';

interface AudioHeader {
  readonly durationSec: number | undefined;
  readonly sampleRate: number | undefined;
}

const audioHeaderWorker = {
  async readHeader(bytes: Uint8Array): Promise<AudioHeader> {
    const { format } = await parseBuffer(bytes, undefined, { duration: true, skipCovers: true });
    return { durationSec: format.duration, sampleRate: format.sampleRate };
  },
};

export type AudioHeaderWorker = typeof audioHeaderWorker;

expose(audioHeaderWorker);
