import { computeRms, createTone } from 'app/recognition/__tests__/signals';
import { resampleClip } from 'app/recognition/signal/resampler';

const EDGE_SAMPLE_COUNT = 200;
const TONE_RMS = 0.5 * Math.SQRT1_2;

function measureLevelDb(samples: Float32Array) {
  return 20 * Math.log10(computeRms(samples.subarray(EDGE_SAMPLE_COUNT, -EDGE_SAMPLE_COUNT)) / TONE_RMS);
}

function resampleTone(frequencyHz: number, sampleRate: number) {
  return resampleClip(createTone(frequencyHz, 1, sampleRate), sampleRate);
}

describe.each([8000, 11_025, 16_000, 22_050, 32_000, 44_056, 44_100, 88_200, 96_000, 192_000])(
  '%i Hz',
  (sampleRate) => {
    test('keeps the duration', () => {
      expect(resampleTone(3000, sampleRate)).toHaveLength(48_000);
    });

    test('keeps the pitch, level and phase of a tone', () => {
      const expected = createTone(3000, 1);
      const error = resampleTone(3000, sampleRate).map((sample, index) => sample - expected[index]);
      expect(measureLevelDb(error)).toBeLessThan(-50);
    });
  },
);

test.each([44_100, 96_000])('keeps a 14 kHz song at %i Hz within 0.5 dB', (sampleRate) => {
  expect(Math.abs(measureLevelDb(resampleTone(14_000, sampleRate)))).toBeLessThan(0.5);
});

test.each([34_000, 40_000, 45_000])(
  "does not fold %i Hz ultrasound into the model's range",
  (frequencyHz) => {
    expect(measureLevelDb(resampleTone(frequencyHz, 96_000))).toBeLessThan(-58);
  },
);
