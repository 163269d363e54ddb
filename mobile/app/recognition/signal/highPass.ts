import { SAMPLE_RATE } from 'app/recognition/classifier';

/** Filters the next block of a stream in place. */
export type BlockFilter = (samples: Float32Array) => void;

/** Returns a second-order Butterworth high-pass filter for a stream at `SAMPLE_RATE`. */
export function createHighPassFilter(cutoffHz: number): BlockFilter {
  const warped = Math.tan((Math.PI * cutoffHz) / SAMPLE_RATE);
  const b0 = 1 / (1 + Math.SQRT2 * warped + warped ** 2);
  const a1 = 2 * (warped ** 2 - 1) * b0;
  const a2 = (1 - Math.SQRT2 * warped + warped ** 2) * b0;
  let delays = [0, 0];

  return (samples) => {
    let [delay1, delay2] = delays;
    // Transposed direct form II, with b1 = −2 b0 and b2 = b0.
    for (let index = 0, length = samples.length; index < length; index++) {
      const input = b0 * samples[index];
      const output = input + delay1;
      delay1 = delay2 - 2 * input - a1 * output;
      delay2 = input - a2 * output;
      samples[index] = output;
    }
    delays = [delay1, delay2];
  };
}
