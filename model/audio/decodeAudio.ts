import { readFile } from 'node:fs/promises';
import type { AudioDecoder } from 'app/recognition/importClip';
import type { PcmAudio } from 'app/recognition/pcmAudio';
import { decodeWav, isWav, readWavLayout } from './decodeWav';

/** Decodes WAV, MP3, FLAC, Ogg Vorbis or Ogg Opus at its own sample rate. The format is judged by content. */
export async function decodeAudio(bytes: Uint8Array): Promise<PcmAudio> {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (isWav(buffer)) return decodeWav(buffer);
  // The codecs are megabytes of WebAssembly, which a run on WAV files need not load.
  return (await import('./decodeCompressed')).decodeCompressed(bytes);
}

export async function readAudioFile(filePath: string): Promise<PcmAudio> {
  return decodeAudio(await readFile(filePath));
}

async function probeDurationSec(bytes: Buffer): Promise<number | null> {
  if (!isWav(bytes)) return (await import('./decodeCompressed')).probeCompressedDurationSec(bytes);
  const { sampleCount, sampleRate } = readWavLayout(bytes);
  return sampleCount / sampleRate;
}

export const nodeAudioDecoder: AudioDecoder = {
  probeDurationSec: (bytes) => probeDurationSec(Buffer.from(bytes)),
  decodeAudio: (bytes) => decodeAudio(new Uint8Array(bytes)),
};
