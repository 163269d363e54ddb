import wavefile from 'wavefile';
import type { PcmAudio } from 'app/recognition/pcmAudio';

const MAX_INT16 = 2 ** 15 - 1;

/** Returns `audio` as a 16-bit PCM WAV file. Samples beyond full scale are clipped. */
export function encodeWav({ channels, sampleRate }: PcmAudio): Buffer {
  const integerChannels = channels.map((channel) =>
    channel.map((sample) => Math.round(Math.max(-1, Math.min(1, sample)) * MAX_INT16)),
  );
  const wav = new wavefile.WaveFile();
  wav.fromScratch(channels.length, sampleRate, '16', integerChannels);
  return Buffer.from(wav.toBuffer());
}
