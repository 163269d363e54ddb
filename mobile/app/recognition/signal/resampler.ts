import { SAMPLE_RATE } from 'app/recognition/classifier';

/** The model's spectrograms end here, so it does not see aliases above this frequency. */
const MAX_MODEL_FREQUENCY_HZ = 15_000;
const MIN_FULL_BAND_RATE = 44_100;
/** Start of the stopband, as a fraction of an input rate below `MIN_FULL_BAND_RATE`. */
const LOW_RATE_STOPBAND_FRACTION = 0.62;
const STOPBAND_ATTENUATION_DB = 61;
/** Bounds the time to design the kernels. A rate that needs more phases uses the nearest earlier one. */
const MAX_PHASE_COUNT = 320;
/** The convolution loop is unrolled by this factor, because Hermes interprets it. */
const TAPS_PER_ITERATION = 8;

/** Converts a stream to `SAMPLE_RATE` without delaying it. */
export interface Resampler {
  /** Returns the output samples that `input` completes. */
  resampleBlock(input: Float32Array): Float32Array;
  /** Ends the stream and returns its remaining output samples. */
  flushOutput(): Float32Array;
}

/** Modified Bessel function of the first kind and order zero, from its power series. */
function computeBesselI0(x: number): number {
  let sum = 1;
  for (let order = 1, term = 1; term > 1e-7 * sum; order++) {
    term *= (x * x) / (4 * order * order);
    sum += term;
  }
  return sum;
}

function computeGreatestCommonDivisor(left: number, right: number): number {
  return right === 0 ? left : computeGreatestCommonDivisor(right, left % right);
}

/** Returns one Kaiser-windowed sinc kernel per fractional input position, sized by Kaiser's formulas. */
function designKernels(inputRate: number): number[][] {
  const lowerRate = Math.min(inputRate, SAMPLE_RATE);
  const stopbandHz =
    inputRate < MIN_FULL_BAND_RATE
      ? LOW_RATE_STOPBAND_FRACTION * inputRate
      : SAMPLE_RATE - MAX_MODEL_FREQUENCY_HZ;
  // The transition band is centred on the Nyquist frequency of the lower rate.
  const transitionRadians = (2 * Math.PI * (2 * stopbandHz - lowerRate)) / inputRate;
  const minTapCount = (STOPBAND_ATTENUATION_DB - 8) / (2.285 * transitionRadians);
  const tapCount = Math.ceil(minTapCount / TAPS_PER_ITERATION) * TAPS_PER_ITERATION;
  const beta = 0.1102 * (STOPBAND_ATTENUATION_DB - 8.7);
  const exactPhaseCount = SAMPLE_RATE / computeGreatestCommonDivisor(SAMPLE_RATE, inputRate);
  const phaseCount = Math.min(exactPhaseCount, MAX_PHASE_COUNT);
  const radius = tapCount / 2;

  return Array.from({ length: phaseCount }, (_, phaseIndex) => {
    const kernel: number[] = [];
    let sum = 0;
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
      const distance = tapIndex - (radius - 1) - phaseIndex / phaseCount;
      const angle = (Math.PI * distance * lowerRate) / inputRate;
      const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
      kernel[tapIndex] = sinc * computeBesselI0(beta * Math.sqrt(1 - (distance / radius) ** 2));
      sum += kernel[tapIndex];
    }
    return kernel.map((tap) => tap / sum);
  });
}

/** `inputRate` is a positive integer, in hertz. */
export function createResampler(inputRate: number): Resampler {
  if (inputRate === SAMPLE_RATE) {
    return { resampleBlock: (input) => input, flushOutput: () => new Float32Array(0) };
  }

  const kernels = designKernels(inputRate);
  const radius = kernels[0].length / 2;
  let history = new Float32Array(radius - 1);
  // Position of the next output's first tap in `history`, in 1 / SAMPLE_RATE of an input sample.
  let nextPosition = 0;

  function resampleBlock(block: Float32Array): Float32Array {
    const input = new Float32Array(history.length + block.length);
    input.set(history);
    input.set(block, history.length);

    const endPosition = (input.length - 2 * radius + 1) * SAMPLE_RATE;
    const outputCount = Math.max(0, Math.ceil((endPosition - nextPosition) / inputRate));
    const output = convolveKernels(input, kernels, nextPosition, inputRate, outputCount);

    nextPosition += outputCount * inputRate;
    history = input.subarray(Math.floor(nextPosition / SAMPLE_RATE));
    nextPosition %= SAMPLE_RATE;
    return output;
  }

  return { resampleBlock, flushOutput: () => resampleBlock(new Float32Array(radius)) };
}

/** Works phase by phase, so that an interpreter reads each tap once for all the outputs that share it. */
function convolveKernels(
  input: Float32Array,
  kernels: readonly number[][],
  startPosition: number,
  inputRate: number,
  outputCount: number,
): Float32Array {
  const output = new Float32Array(outputCount);
  const divisor = computeGreatestCommonDivisor(SAMPLE_RATE, inputRate);
  const outputPeriod = SAMPLE_RATE / divisor;
  const inputPeriod = inputRate / divisor;

  for (let firstOutputIndex = 0; firstOutputIndex < Math.min(outputPeriod, outputCount); firstOutputIndex++) {
    const position = startPosition + firstOutputIndex * inputRate;
    const kernel = kernels[Math.floor(((position % SAMPLE_RATE) * kernels.length) / SAMPLE_RATE)];
    for (let tapIndex = 0; tapIndex < kernel.length; tapIndex += TAPS_PER_ITERATION) {
      const tap0 = kernel[tapIndex];
      const tap1 = kernel[tapIndex + 1];
      const tap2 = kernel[tapIndex + 2];
      const tap3 = kernel[tapIndex + 3];
      const tap4 = kernel[tapIndex + 4];
      const tap5 = kernel[tapIndex + 5];
      const tap6 = kernel[tapIndex + 6];
      const tap7 = kernel[tapIndex + 7];
      let index = Math.floor(position / SAMPLE_RATE) + tapIndex;
      for (let outputIndex = firstOutputIndex; outputIndex < outputCount; outputIndex += outputPeriod) {
        output[outputIndex] +=
          tap0 * input[index] +
          tap1 * input[index + 1] +
          tap2 * input[index + 2] +
          tap3 * input[index + 3] +
          tap4 * input[index + 4] +
          tap5 * input[index + 5] +
          tap6 * input[index + 6] +
          tap7 * input[index + 7];
        index += inputPeriod;
      }
    }
  }
  return output;
}

/** Converts a whole clip from `inputRate` to `SAMPLE_RATE`. */
export function resampleClip(samples: Float32Array, inputRate: number): Float32Array {
  const resampler = createResampler(inputRate);
  const head = resampler.resampleBlock(samples);
  const tail = resampler.flushOutput();
  const output = new Float32Array(head.length + tail.length);
  output.set(head);
  output.set(tail, head.length);
  return output;
}
