// WAV libraries on npm trust the chunk sizes and read extensible float as integers; recorders write both.
import type { PcmAudio } from 'app/recognition/pcmAudio';

const RIFF_HEADER_SIZE = 12;
const CHUNK_HEADER_SIZE = 8;
const CHUNK_ID_SIZE = 4;
const MIN_FORMAT_CHUNK_SIZE = 16;
const ID3_HEADER_SIZE = 10;
const ID3_SIZE_OFFSET = 6;
/** RF64 holds the size of the data chunk in its ds64 chunk, in 64 bits at this offset. */
const DS64_DATA_SIZE_OFFSET = 8;
const MIN_DS64_CHUNK_SIZE = 16;
const FORMAT_PCM = 1;
const FORMAT_FLOAT = 3;
const FORMAT_EXTENSIBLE = 0xfffe;
/** Offsets in the fmt chunk. */
const FIELD_OFFSETS = {
  formatTag: 0,
  channelCount: 2,
  sampleRate: 4,
  blockAlign: 12,
  bitsPerSample: 14,
  subformatTag: 24,
};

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
  /** Bytes from one sample to the next. */
  readonly sampleStride: number;
  readonly readSample: SampleReader;
  readonly data: Buffer;
}

/** Some tag editors put an ID3v2 tag before the RIFF header. Its size has 7 bits in each byte. */
function skipId3Tag(bytes: Buffer): Buffer {
  if (!bytes.toString('latin1', 0, ID3_HEADER_SIZE).startsWith('ID3')) return bytes;
  const tagSize = bytes
    .subarray(ID3_SIZE_OFFSET, ID3_HEADER_SIZE)
    .reduce((size, byte) => (size << 7) | byte, 0);
  return bytes.subarray(ID3_HEADER_SIZE + tagSize);
}

function getDataSize(declaredSize: number, ds64Chunk: Buffer | undefined): number {
  const size =
    ds64Chunk && ds64Chunk.length >= MIN_DS64_CHUNK_SIZE
      ? Number(ds64Chunk.readBigUInt64LE(DS64_DATA_SIZE_OFFSET))
      : declaredSize;
  // A recorder that streams, or is interrupted, leaves the size at zero.
  return size === 0 ? Infinity : size;
}

export function isWav(bytes: Buffer): boolean {
  return /^(RIFF|RF64|BW64).{4}WAVE$/s.test(skipId3Tag(bytes).toString('latin1', 0, RIFF_HEADER_SIZE));
}

/** Returns the body of the first chunk of each id. A size that overruns the file is cut to the file's end. */
function readChunks(bytes: Buffer): Map<string, Buffer> {
  const chunks = new Map<string, Buffer>();
  let offset = RIFF_HEADER_SIZE;
  while (offset + CHUNK_HEADER_SIZE <= bytes.length) {
    const id = bytes.toString('latin1', offset, offset + CHUNK_ID_SIZE);
    const declaredSize = bytes.readUInt32LE(offset + CHUNK_ID_SIZE);
    const size = id === 'data' ? getDataSize(declaredSize, chunks.get('ds64')) : declaredSize;
    offset += CHUNK_HEADER_SIZE;
    if (!chunks.has(id)) chunks.set(id, bytes.subarray(offset, offset + size));
    offset += size;
    // Some writers omit the zero byte that pads a chunk to an even size.
    if (size % 2 === 1 && bytes[offset] === 0) offset += 1;
  }
  return chunks;
}

export function readWavLayout(bytes: Buffer): WavLayout {
  const chunks = readChunks(skipId3Tag(bytes));
  const format = chunks.get('fmt ');
  const data = chunks.get('data');
  if (!format || format.length < MIN_FORMAT_CHUNK_SIZE) throw new Error('WAV file has no complete fmt chunk');
  if (!data) throw new Error('WAV file has no data chunk');

  const hasSubformat =
    format.readUInt16LE(FIELD_OFFSETS.formatTag) === FORMAT_EXTENSIBLE &&
    format.length >= FIELD_OFFSETS.subformatTag + Uint16Array.BYTES_PER_ELEMENT;
  const formatTag = format.readUInt16LE(hasSubformat ? FIELD_OFFSETS.subformatTag : FIELD_OFFSETS.formatTag);
  const channelCount = format.readUInt16LE(FIELD_OFFSETS.channelCount);
  const sampleRate = format.readUInt32LE(FIELD_OFFSETS.sampleRate);
  const bitsPerSample = format.readUInt16LE(FIELD_OFFSETS.bitsPerSample);
  const sampleSize = Math.ceil(bitsPerSample / 8);
  const readSample = SAMPLE_READERS[formatTag]?.[sampleSize];
  if (!readSample) {
    throw new Error(`WAV format tag ${formatTag} at ${bitsPerSample} bits is neither integer nor float PCM`);
  }
  if (channelCount === 0 || sampleRate === 0) {
    throw new Error(`WAV header has channelCount ${channelCount} and sampleRate ${sampleRate}`);
  }
  // ALSA pads each 24-bit sample with a fourth byte. At other depths a larger blockAlign is a writer's error.
  const isPadded = sampleSize === 3 && format.readUInt16LE(FIELD_OFFSETS.blockAlign) === 4 * channelCount;
  const sampleStride = isPadded ? sampleSize + 1 : sampleSize;
  const sampleCount = Math.floor(data.length / (channelCount * sampleStride));
  return { sampleRate, channelCount, sampleCount, sampleStride, readSample, data };
}

export function decodeWav(bytes: Buffer): PcmAudio {
  const { sampleRate, channelCount, sampleCount, sampleStride, readSample, data } = readWavLayout(bytes);
  const channels = Array.from({ length: channelCount }, (_, channelIndex) =>
    new Float32Array(sampleCount).map((_sample, sampleIndex) =>
      readSample(data, (sampleIndex * channelCount + channelIndex) * sampleStride),
    ),
  );
  return { channels, sampleRate };
}
