import { SAMPLE_RATE } from 'app/recognition/classifier';
import { obtainPinnedFile } from '../../assets/pinnedFiles';
import { readModelInput } from '../readModelInput';

/** Returns the start of a pinned sample, in mono at the model's rate. */
export async function readSampleClip(name: string, durationSec: number) {
  const samples = await readModelInput(await obtainPinnedFile(`samples/${name}.mp3`));
  return samples.slice(0, durationSec * SAMPLE_RATE);
}
