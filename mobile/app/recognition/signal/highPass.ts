import { SAMPLE_RATE } from 'app/recognition/classifier';

/** Filters the next block of a stream in place. */
export type BlockFilter = (samples: Float32Array) => void;

/** Returns a second-order Butterworth high-pass filter for a stream at `SAMPLE_RATE`. */
export function createHighPassFilter(cutoffHz: number): BlockFilter {
  const warped = Math.tan((Math.PI * cutoffHz) / SAMPLE_RATE);
  const gain = 1 / (1 + Math.SQRT2 * warped + warped ** 2);
  const coefficients = [gain, 2 * (warped ** 2 - 1) * gain, (1 - Math.SQRT2 * warped + warped ** 2) * gain];
  let delays: readonly number[] | null = null;

  return (samples) => {
    if (samples.length === 0) return;
    const [b0, a1, a2] = coefficients;
    // Starting in the steady state of the first sample keeps a DC offset from becoming a click.
    let [delay1, delay2] = delays ?? [-b0 * samples[0], b0 * samples[0]];
    // Transposed direct form II, with b1 = −2 b0 and b2 = b0.
    for (let index = 0, length = samples.length; index < length; index++) {
      const input = b0 * samples[index];
      const output = input + delay1;
      delay1 = delay2 - 2 * input - a1 * output;
      delay2 = input - a2 * output;
      samples[index] = output;
    }
    // One NaN or infinite sample would otherwise spread through the rest of the stream.
    delays = Number.isFinite(delay1) ? [delay1, delay2] : null;
    if (!delays) samples.fill(0);
  };
}
