import { downmixChannels } from 'app/recognition/signal/downmix';
import { resampleClip } from 'app/recognition/signal/resampler';
import { readAudioFile } from './decodeAudio';

/** Reads an audio file as mono samples at the model's rate. */
export async function readModelInput(filePath: string): Promise<Float32Array> {
  const { channels, sampleRate } = await readAudioFile(filePath);
  return resampleClip(downmixChannels(channels), sampleRate);
}
