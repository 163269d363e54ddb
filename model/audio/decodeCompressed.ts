import { FLACDecoder } from '@wasm-audio-decoders/flac';
import { OggVorbisDecoder } from '@wasm-audio-decoders/ogg-vorbis';
import { MPEGDecoder } from 'mpg123-decoder';
import { parseBuffer } from 'music-metadata';
import { OggOpusDecoder } from 'ogg-opus-decoder';
import type { PcmAudio } from 'app/recognition/pcmAudio';

function createCodecDecoder(codec: string): MPEGDecoder | FLACDecoder | OggVorbisDecoder | OggOpusDecoder {
  if (/^MPEG.* Layer/.test(codec)) return new MPEGDecoder();
  if (codec === 'FLAC') return new FLACDecoder();
  if (codec.startsWith('Vorbis')) return new OggVorbisDecoder();
  if (codec === 'Opus') return new OggOpusDecoder();
  throw new Error(`codec is ${codec}; expected WAV, MP3, FLAC, Ogg Vorbis or Ogg Opus`);
}

export async function decodeCompressed(bytes: Uint8Array): Promise<PcmAudio> {
  const metadata = await parseBuffer(bytes).catch(() => null);
  const decoder = createCodecDecoder(metadata?.format.codec ?? 'unknown');
  await decoder.ready;
  try {
    const decoded = decoder instanceof MPEGDecoder ? decoder.decode(bytes) : await decoder.decodeFile(bytes);
    return { channels: decoded.channelData, sampleRate: decoded.sampleRate };
  } finally {
    decoder.free();
  }
}

export async function probeCompressedDurationSec(bytes: Uint8Array): Promise<number | null> {
  return (await parseBuffer(bytes)).format.duration ?? null;
}
