import FFT from 'fft.js';
import { SAMPLE_RATE, WINDOW_DURATION_SEC } from 'app/recognition/classifier';

/** The gate and the display need nothing above 12 kHz, and half the rate halves the cost of the FFT. */
const ANALYSIS_RATE = SAMPLE_RATE / 2;
const FRAME_LENGTH = 512;
/** Input samples on each side of a decimated sample that the half-band filter reads. */
const HALF_BAND_RADIUS = 3;

export const FRAMES_PER_SEC = 80;
export const FRAMES_PER_WINDOW = FRAMES_PER_SEC * WINDOW_DURATION_SEC;
export const BIN_COUNT = FRAME_LENGTH / 2;
export const BIN_WIDTH_HZ = ANALYSIS_RATE / FRAME_LENGTH;
/** Power per bin of white noise at −87 dBFS. Fainter changes can be artefacts of rounding to 16 bits. */
export const QUANTIZATION_NOISE_POWER = 2 ** -29;

/** The frames from `startIndex` up to `endIndex`. */
export interface FrameRange {
  readonly startIndex: number;
  readonly endIndex: number;
}

const FRAME_HOP = ANALYSIS_RATE / FRAMES_PER_SEC;
/** Makes the power in each bin of white noise equal to the variance of the input. */
const WINDOW_GAIN = Math.sqrt(4 / (3 * FRAME_LENGTH));
const HANN_WINDOW = Array.from(
  { length: FRAME_LENGTH },
  (_, index) => WINDOW_GAIN * Math.sin((Math.PI * index) / FRAME_LENGTH) ** 2,
);
const COSINES = Array.from({ length: BIN_COUNT / 2 + 1 }, (_, index) =>
  Math.cos((Math.PI * index) / BIN_COUNT),
);

/** Fills `output` from `startIndex` up to `endIndex` with every second sample of low-passed `input`. */
function decimateSamples(
  input: Float32Array,
  output: Float32Array,
  startIndex: number,
  endIndex: number,
): void {
  for (let index = startIndex; index < endIndex; index++) {
    const first = 2 * index;
    // The half-band kernel [−1, 0, 9, 16, 9, 0, −1] / 32.
    output[index] =
      0.5 * input[first + 3] +
      0.28125 * (input[first + 2] + input[first + 4]) -
      0.03125 * (input[first] + input[first + 6]);
  }
}

function applyWindow(samples: Float32Array, weights: readonly number[], output: number[]): void {
  for (let index = 0, length = weights.length; index < length; index++) {
    output[index] = samples[index] * weights[index];
  }
}

/**
 * Recovers the power spectrum of a real frame from `packed`, the FFT of its even and odd samples taken as
 * real and imaginary parts. In an interpreter this is faster than fft.js's `realTransform`.
 */
function unpackPowers(packed: readonly number[], cosines: readonly number[], powers: Float32Array): void {
  const binCount = powers.length;
  const middleBin = binCount / 2;
  for (let lowBin = 1; lowBin <= middleBin; lowBin++) {
    const highBin = binCount - lowBin;
    const lowReal = packed[2 * lowBin];
    const lowImaginary = packed[2 * lowBin + 1];
    const highReal = packed[2 * highBin];
    const highImaginary = packed[2 * highBin + 1];
    const lowPower = lowReal * lowReal + lowImaginary * lowImaginary;
    const highPower = highReal * highReal + highImaginary * highImaginary;
    const sine = cosines[middleBin - lowBin];
    const difference =
      2 * cosines[lowBin] * (lowReal * highImaginary + lowImaginary * highReal) -
      sine * (lowPower - highPower);
    powers[lowBin] = 2 * (lowPower + highPower + difference);
    powers[highBin] = 2 * (lowPower + highPower - difference);
  }
}

/**
 * Returns a function that analyses the frames which the first `sampleCount` of `samples` complete, each one
 * once. The array passed to `onFrame` holds the power per bin and is valid during that call only.
 */
export function createSpectrumAnalyzer(
  samples: Float32Array,
  onFrame: (powers: Float32Array) => void,
): (sampleCount: number) => void {
  const fft = new FFT(FRAME_LENGTH / 2);
  const frame: number[] = fft.createComplexArray();
  const packed: number[] = fft.createComplexArray();
  const powers = new Float32Array(BIN_COUNT);
  const decimated = new Float32Array(Math.ceil(samples.length / 2));
  let decimatedCount = 0;
  let frameStart = 0;

  return (sampleCount) => {
    const availableCount = Math.max(0, Math.ceil(sampleCount / 2) - HALF_BAND_RADIUS);
    decimateSamples(samples, decimated, decimatedCount, availableCount);
    decimatedCount = availableCount;
    for (; frameStart + FRAME_LENGTH <= decimatedCount; frameStart += FRAME_HOP) {
      applyWindow(decimated.subarray(frameStart), HANN_WINDOW, frame);
      fft.transform(packed, frame);
      unpackPowers(packed, COSINES, powers);
      onFrame(powers);
    }
  };
}
