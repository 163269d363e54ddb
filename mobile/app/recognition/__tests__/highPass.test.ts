import { computeRms, createTone } from 'app/recognition/__tests__/signals';
import { createHighPassFilter } from 'app/recognition/signal/highPass';

test.each([
  [37.5, -24.1],
  [150, -3],
  [3000, 0],
])('has the Butterworth response at %d Hz: %d dB', (frequencyHz, expectedDb) => {
  const tone = createTone(frequencyHz, 2);
  const filtered = tone.slice();
  createHighPassFilter(150)(filtered);
  expect(20 * Math.log10(computeRms(filtered.subarray(48_000)) / computeRms(tone))).toBeCloseTo(
    expectedDb,
    1,
  );
});

test('removes a DC offset without a click', () => {
  const samples = new Float32Array(1000).fill(0.5);
  createHighPassFilter(150)(samples);
  expect(computeRms(samples)).toBeLessThan(1e-9);
});

test.each([NaN, Infinity])('recovers in the block after a sample of %d', (badSample) => {
  const filterBlock = createHighPassFilter(150);
  filterBlock(Float32Array.of(0, badSample, 0));
  const tone = createTone(3000, 0.1);
  filterBlock(tone);
  expect(computeRms(tone)).toBeCloseTo(0.354, 2);
});
