import { computeRms, createTone } from 'app/recognition/__tests__/signals';
import { applyLowPassFilter } from 'app/recognition/signal/lowPass';

test.each([
  [100, 0],
  [3000, -3],
  [12_000, -14.2],
])('has the Butterworth response at %d Hz: %d dB', (frequencyHz, expectedDb) => {
  const tone = createTone(frequencyHz, 1);
  const filtered = tone.slice();
  applyLowPassFilter(filtered, 3000);
  expect(20 * Math.log10(computeRms(filtered) / computeRms(tone))).toBeCloseTo(expectedDb, 1);
});
