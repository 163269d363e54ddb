// WAV libraries on npm trust the chunk sizes and read extensible float as integers; recorders write both.
import type { PcmAudio } from 'app/recognition/pcmAudio';

const RIFF_HEADER_SIZE = 12;
const CHUNK_HEADER_SIZE = 8;
const MIN_FORMAT_CHUNK_SIZE = 16;
const FORMAT_PCM = 1;
const FORMAT_FLOAT = 3;
const FORMAT_EXTENSIBLE = 0xfffe;
const SUBFORMAT_OFFSET = 24;

type SampleReader = (data: Buffer, offset: number) => number;

/** Keyed by format tag, then by bytes per sample. */
const SAMPLE_READERS: Partial<Record<number, Partial<Record<number, SampleReader>>>> = {
  [FORMAT_PCM]: {
    1: (data, offset) => data.readUInt8(offset) / 2 ** 7 - 1,
    2: (data, offset) => data.readInt16LE(offset) / 2 ** 15,
    3: (data, offset) => data.readIntLE(offset, 3) / 2 ** 23,
    4: (data, offset) => data.readInt32LE(offset) / 2 ** 31,
  },
  [FORMAT_FLOAT]: {
    4: (data, offset) => data.readFloatLE(offset),
    8: (data, offset) => data.readDoubleLE(offset),
  },
};

interface WavLayout {
  readonly sampleRate: number;
  readonly channelCount: number;
  /** Samples in each channel. */
  readonly sampleCount: number;
  readonly sampleSize: number;
  readonly readSample: SampleReader;
  readonly data: Buffer;
}

export function isWav(bytes: Buffer): boolean {
  return /^(RIFF|RF64|BW64).{4}WAVE$/s.test(bytes.toString('latin1', 0, RIFF_HEADER_SIZE));
}

/** Returns the body of the first chunk of each id. A size that overruns the file is cut to the file's end. */
function readChunks(bytes: Buffer): Map<string, Buffer> {
  const chunks = new Map<string, Buffer>();
  let offset = RIFF_HEADER_SIZE;
  while (offset + CHUNK_HEADER_SIZE <= bytes.length) {
    const id = bytes.toString('latin1', offset, offset + 4);
    const declaredSize = bytes.readUInt32LE(offset + 4);
    // A recorder that streams, or is interrupted, leaves the size of the data chunk at zero.
    const size = id === 'data' && declaredSize === 0 ? bytes.length : declaredSize;
    offset += CHUNK_HEADER_SIZE;
    if (!chunks.has(id)) chunks.set(id, bytes.subarray(offset, offset + size));
    offset += size;
    // Some writers omit the zero byte that pads a chunk to an even size.
    if (size % 2 === 1 && bytes[offset] === 0) offset += 1;
  }
  return chunks;
}

export function readWavLayout(bytes: Buffer): WavLayout {
  const chunks = readChunks(bytes);
  const format = chunks.get('fmt ');
  const data = chunks.get('data');
  if (!format || format.length < MIN_FORMAT_CHUNK_SIZE) throw new Error('WAV file has no complete fmt chunk');
  if (!data) throw new Error('WAV file has no data chunk');

  const hasSubformat = format.readUInt16LE(0) === FORMAT_EXTENSIBLE && format.length >= SUBFORMAT_OFFSET + 2;
  const formatTag = format.readUInt16LE(hasSubformat ? SUBFORMAT_OFFSET : 0);
  const channelCount = format.readUInt16LE(2);
  const sampleRate = format.readUInt32LE(4);
  const bitsPerSample = format.readUInt16LE(14);
  const sampleSize = Math.ceil(bitsPerSample / 8);
  const readSample = SAMPLE_READERS[formatTag]?.[sampleSize];
  if (!readSample) {
    throw new Error(`WAV format tag ${formatTag} at ${bitsPerSample} bits is neither integer nor float PCM`);
  }
  if (channelCount === 0 || sampleRate === 0) {
    throw new Error(`WAV header has channelCount ${channelCount} and sampleRate ${sampleRate}`);
  }
  const sampleCount = Math.floor(data.length / (channelCount * sampleSize));
  return { sampleRate, channelCount, sampleCount, sampleSize, readSample, data };
}

export function decodeWav(bytes: Buffer): PcmAudio {
  const { sampleRate, channelCount, sampleCount, sampleSize, readSample, data } = readWavLayout(bytes);
  const channels = Array.from({ length: channelCount }, (_, channelIndex) =>
    new Float32Array(sampleCount).map((_sample, sampleIndex) =>
      readSample(data, (sampleIndex * channelCount + channelIndex) * sampleSize),
    ),
  );
  return { channels, sampleRate };
}
