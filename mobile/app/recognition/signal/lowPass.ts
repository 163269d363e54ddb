import { SAMPLE_RATE } from 'app/recognition/classifier';

/** Applies a first-order Butterworth low-pass filter in place to `samples`, which are at `SAMPLE_RATE`. */
export function applyLowPassFilter(samples: Float32Array, cutoffHz: number): void {
  const warped = Math.tan((Math.PI * cutoffHz) / SAMPLE_RATE);
  const b0 = warped / (warped + 1);
  const a1 = (warped - 1) / (warped + 1);
  let delay = 0;
  // Transposed direct form II, with b1 = b0.
  for (let index = 0, length = samples.length; index < length; index++) {
    const input = b0 * samples[index];
    const output = input + delay;
    delay = input - a1 * output;
    samples[index] = output;
  }
}
