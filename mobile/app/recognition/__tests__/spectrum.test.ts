import { createNoise, createTone } from 'app/recognition/__tests__/signals';
import { BIN_WIDTH_HZ, createSpectrumAnalyzer } from 'app/recognition/signal/spectrum';

function analyzeFrames(samples: Float32Array) {
  const frames: Float32Array[] = [];
  createSpectrumAnalyzer(samples, (powers) => frames.push(powers.slice()))(samples.length);
  return frames;
}

test.each([4, 64, 128, 200])('puts a tone at bin %i in that bin and its two neighbours only', (binIndex) => {
  const [powers] = analyzeFrames(createTone(binIndex * BIN_WIDTH_HZ, 0.1));
  const loudBins = [...powers.keys()].filter((index) => powers[index] > powers[binIndex] * 1e-6);
  expect(loudBins).toEqual([binIndex - 1, binIndex, binIndex + 1]);
});

test('gives white noise a power per bin equal to its variance', () => {
  const powers = analyzeFrames(createNoise(2, 0.1)).flatMap((frame) => [...frame.subarray(1, 100)]);
  expect(powers.reduce((sum, power) => sum + power) / powers.length).toBeCloseTo(0.01, 3);
});
