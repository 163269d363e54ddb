import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import wavefile from 'wavefile';
import { getDurationSec } from 'app/recognition/pcmAudio';
import { obtainPinnedFile } from '../../assets/pinnedFiles';
import { decodeAudio, nodeAudioDecoder } from '../decodeAudio';
import { encodeWav } from '../encodeWav';

const SAMPLES = [0, 0.5, -0.5, -1];
const EXPECTED = { channels: [Float32Array.from(SAMPLES)], sampleRate: 44_100 };
const BLOCK_ALIGN_OFFSET = 32;
const BITS_PER_SAMPLE_OFFSET = 34;
const DATA_SIZE_OFFSET = 40;

function writeWav(bitDepth: string, samples: number[] | number[][], channelCount = 1) {
  const wav = new wavefile.WaveFile();
  wav.fromScratch(channelCount, 44_100, bitDepth, samples);
  return Buffer.from(wav.toBuffer());
}

function write16BitWav() {
  return writeWav(
    '16',
    SAMPLES.map((sample) => sample * 2 ** 15),
  );
}

function createChunk(id: string, body: Uint8Array) {
  return Buffer.concat([Buffer.from(id), Buffer.from(Uint32Array.of(body.length).buffer), body]);
}

async function readSample(name: string) {
  return readFile(await obtainPinnedFile(`samples/${name}`));
}

describe('WAV', () => {
  test.each([
    { bitDepth: '8', scale: 2 ** 7, offset: 2 ** 7 },
    { bitDepth: '16', scale: 2 ** 15, offset: 0 },
    { bitDepth: '24', scale: 2 ** 23, offset: 0 },
    { bitDepth: '32', scale: 2 ** 31, offset: 0 },
    { bitDepth: '32f', scale: 1, offset: 0 },
    { bitDepth: '64', scale: 1, offset: 0 },
  ])('decodes bit depth $bitDepth', async ({ bitDepth, scale, offset }) => {
    const storedSamples = SAMPLES.map((sample) => sample * scale + offset);
    expect(await decodeAudio(writeWav(bitDepth, storedSamples))).toEqual(EXPECTED);
  });

  test('decodes float samples under an extensible header', async () => {
    const extension = Buffer.from('16002000040000000300000000001000800000aa00389b71', 'hex');
    const format = Buffer.concat([writeWav('32f', SAMPLES).subarray(20, 36), extension]);
    format.writeUInt16LE(0xfffe);
    const data = Buffer.from(Float32Array.from(SAMPLES).buffer);
    const body = Buffer.concat([Buffer.from('WAVE'), createChunk('fmt ', format), createChunk('data', data)]);
    expect(await decodeAudio(createChunk('RIFF', body))).toEqual(EXPECTED);
  });

  test('separates six channels', async () => {
    const channels = [1, 2, 3, 4, 5, 6].map((value) => [value / 8, -value / 8]);
    const audio = await decodeAudio(writeWav('32f', channels, 6));
    expect(audio.channels.map((channel) => [...channel])).toEqual(channels);
  });

  test.each([1, 0])('skips an odd-sized chunk followed by %i pad bytes', async (padByteCount) => {
    const wav = write16BitWav();
    const list = createChunk('LIST', Buffer.from('INFOdata!'));
    const bytes = Buffer.concat([wav.subarray(0, 12), list, Buffer.alloc(padByteCount), wav.subarray(12)]);
    expect(await decodeAudio(bytes)).toEqual(EXPECTED);
  });

  test('does not read a trailing chunk as samples', async () => {
    const bytes = Buffer.concat([write16BitWav(), createChunk('id3 ', Buffer.from('tags'))]);
    expect(await decodeAudio(bytes)).toEqual(EXPECTED);
  });

  test.each([0, 0x7fffffff, 0xffffffff])(
    'reads to the end under a streaming header with sizes of %i',
    async (size) => {
      const wav = write16BitWav();
      wav.writeUInt32LE(size, 4);
      wav.writeUInt32LE(size, DATA_SIZE_OFFSET);
      expect(await decodeAudio(wav)).toEqual(EXPECTED);
    },
  );

  test('takes the data size of an RF64 file from its ds64 chunk', async () => {
    const wav = write16BitWav();
    const sizes = BigUint64Array.of(0n, BigInt(wav.readUInt32LE(DATA_SIZE_OFFSET)), 0n);
    wav.write('RF64');
    wav.writeUInt32LE(0xffffffff, DATA_SIZE_OFFSET);
    const bytes = Buffer.concat([
      wav.subarray(0, 12),
      createChunk('ds64', Buffer.from(sizes.buffer)),
      wav.subarray(12),
      createChunk('iXML', Buffer.from('tags')),
    ]);
    expect(await decodeAudio(bytes)).toEqual(EXPECTED);
  });

  test('skips an ID3 tag before the RIFF header', async () => {
    const tagHeader = Buffer.concat([Buffer.from('ID3'), Buffer.of(3, 0, 0, 0, 0, 1, 2)]);
    expect(await decodeAudio(Buffer.concat([tagHeader, Buffer.alloc(130), write16BitWav()]))).toEqual(
      EXPECTED,
    );
  });

  test('decodes 24-bit samples that are padded to four bytes', async () => {
    const wav = writeWav(
      '32',
      SAMPLES.map((sample) => sample * 2 ** 23),
    );
    wav.writeUInt16LE(24, BITS_PER_SAMPLE_OFFSET);
    expect(await decodeAudio(wav)).toEqual(EXPECTED);
  });

  test("ignores a stereo block size in a 16-bit mono file's header", async () => {
    const wav = write16BitWav();
    wav.writeUInt16LE(4, BLOCK_ALIGN_OFFSET);
    expect(await decodeAudio(wav)).toEqual(EXPECTED);
  });

  test('keeps the whole samples of a truncated file', async () => {
    const { channels } = await decodeAudio(write16BitWav().subarray(0, -1));
    expect([...channels[0]]).toEqual(SAMPLES.slice(0, -1));
  });

  test.each([
    [30, 'no complete fmt chunk'],
    [38, 'no data chunk'],
  ])('names the cause when the file ends after %i bytes', async (byteCount, message) => {
    await expect(decodeAudio(write16BitWav().subarray(0, byteCount))).rejects.toThrow(message);
  });

  test('names the format tag of a compressed file', async () => {
    await expect(decodeAudio(writeWav('8m', [1, 2]))).rejects.toThrow('format tag 7');
  });

  test('reads back what encodeWav wrote, clipped to full scale', async () => {
    const { channels } = await decodeAudio(
      encodeWav({ channels: [Float32Array.of(0.25, 2)], sampleRate: 8000 }),
    );
    expect([...channels[0]]).toEqual([expect.closeTo(0.25, 4), expect.closeTo(1, 4)]);
  });
});

describe('compressed audio', () => {
  test.each(['light-vented-bulbul.mp3', 'soundscape.flac'])(
    '%s decodes to its probed duration',
    async (name) => {
      const { buffer } = new Uint8Array(await readSample(name));
      const decodedSec = getDurationSec(await nodeAudioDecoder.decodeAudio(buffer));
      expect(await nodeAudioDecoder.probeDurationSec(buffer)).toBeCloseTo(decodedSec, 0);
    },
  );

  test('a truncated MP3 decodes as far as it goes', async () => {
    const bytes = await readSample('light-vented-bulbul.mp3');
    const halfSec = getDurationSec(await decodeAudio(bytes.subarray(0, bytes.length / 2)));
    expect(halfSec).toBeCloseTo(getDurationSec(await decodeAudio(bytes)) / 2, 0);
  });

  test('text is refused', async () => {
    await expect(decodeAudio(Buffer.from('This is not audio.'))).rejects.toThrow('codec is unknown');
  });
});
