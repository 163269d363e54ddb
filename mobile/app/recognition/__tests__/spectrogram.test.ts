import {
  addSignals,
  createChirps,
  createNoise,
  scaleSignal,
  wrapMono,
} from 'app/recognition/__tests__/signals';
import { collectWindows, createTestRecognizer } from 'app/recognition/__tests__/support';

const SONG = addSignals(createNoise(3, 0.005), createChirps(3));

function renderBitmap(samples: Float32Array) {
  const uri = collectWindows(wrapMono(samples))[0].renderSpectrogram();
  const bytes = Buffer.from(uri.replace('data:image/bmp;base64,', ''), 'base64');
  const pixels = bytes.subarray(bytes.readUInt32LE(10));
  return { bytes, pixels, width: bytes.readInt32LE(18), height: bytes.readInt32LE(22) };
}

describe('bitmap', () => {
  test('is a complete BMP file of 80 frequency bins', () => {
    const { bytes, pixels, width, height } = renderBitmap(SONG);
    expect(bytes.toString('latin1', 0, 2)).toBe('BM');
    expect(bytes.readUInt32LE(2)).toBe(bytes.length);
    expect([width, height, pixels.length]).toEqual([240, 80, 240 * 80]);
  });

  test('runs from pale yellow to black', () => {
    const { bytes } = renderBitmap(SONG);
    expect([bytes.readUInt32LE(54), bytes.readUInt32LE(54 + 4 * 255)]).toEqual([0xfcfdbf, 0x000004]);
  });

  test('is darkest at the time and pitch of a call', () => {
    const { pixels, width } = renderBitmap(addSignals(createNoise(3, 0.005), createChirps(0.5), 1));
    const darkestIndex = pixels.indexOf(Math.max(...pixels));
    expect((3 * (darkestIndex % width)) / width).toBeCloseTo(1.25, 1);
    // The sweep is loudest at 2.5 kHz, which is the edge between bands 29 and 30.
    expect([29, 30]).toContain(Math.floor(darkestIndex / width));
  });

  test('is the same at any gain', () => {
    const loud = renderBitmap(SONG).pixels;
    const quiet = renderBitmap(scaleSignal(SONG, 0.001)).pixels;
    expect(Math.max(...loud.map((pixel, index) => Math.abs(pixel - quiet[index])))).toBeLessThanOrEqual(1);
  });
});

describe('live rows', () => {
  test('wrap every 3 s', () => {
    const { recognizer } = createTestRecognizer();
    recognizer.appendAudio(wrapMono(createChirps(7.5)));
    expect(recognizer.getSpectrogramRows()).toMatchObject([
      { startSec: 0, filledFraction: 1 },
      { startSec: 3, filledFraction: 1 },
      { startSec: 6, filledFraction: expect.closeTo(0.5) },
    ]);
  });

  test('encode only the current row again', () => {
    const { recognizer } = createTestRecognizer();
    recognizer.appendAudio(wrapMono(createChirps(4)));
    const earlierRows = recognizer.getSpectrogramRows();
    recognizer.appendAudio(wrapMono(createChirps(0.5)));
    const laterRows = recognizer.getSpectrogramRows();
    expect(laterRows[0]).toBe(earlierRows[0]);
    expect(laterRows[1].uri).not.toBe(earlierRows[1].uri);
  });

  test('refresh 8 times a second, however small the buffers are', () => {
    const { recognizer } = createTestRecognizer();
    recognizer.appendAudio(wrapMono(createChirps(0.6)));
    const versions = new Set([recognizer.getSpectrogramRows()]);
    for (let bufferIndex = 0; bufferIndex < 100; bufferIndex++) {
      recognizer.appendAudio(wrapMono(createNoise(0.01, 0.01)));
      versions.add(recognizer.getSpectrogramRows());
    }
    expect(versions.size).toBe(1 + 8);
  });
});
