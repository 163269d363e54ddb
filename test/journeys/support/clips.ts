import { readFile } from 'node:fs/promises';
import { SAMPLE_RATE } from 'app/recognition/classifier';
import { obtainPinnedFile } from '../../../model/assets/pinnedFiles';
import { encodeWav } from '../../../model/audio/encodeWav';
import { readModelInput } from '../../../model/audio/readModelInput';
import { loopSamples } from '../../../model/audio/synthesis';

/** The bird that sings in every clip of this module. */
export const SAMPLE_BIRD = {
  speciesId: 'pycnonotus-sinensis',
  scientificName: 'Pycnonotus sinensis',
  commonNameZh: '白头鹎',
};

const SAMPLE_FILE = 'samples/light-vented-bulbul.mp3';

export async function readSampleMp3(): Promise<Buffer> {
  return readFile(await obtainPinnedFile(SAMPLE_FILE));
}

export function encodeMonoWav(samples: Float32Array): Buffer {
  return encodeWav({ channels: [samples], sampleRate: SAMPLE_RATE });
}

/** Returns the sample recording as a WAV file, cut or looped to `durationSec`. */
export async function createSampleWav(durationSec: number): Promise<Buffer> {
  const samples = await readModelInput(await obtainPinnedFile(SAMPLE_FILE));
  return encodeMonoWav(loopSamples(samples, durationSec * SAMPLE_RATE));
}
