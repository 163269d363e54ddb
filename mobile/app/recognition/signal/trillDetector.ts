import { BIN_COUNT, QUANTIZATION_NOISE_POWER, type FrameRange } from 'app/recognition/signal/spectrum';
import { computeMean } from 'app/recognition/signal/statistics';

/** A band is 375 Hz wide, so the harmonics of mains hum form no peaks. */
const BINS_PER_BAND = 8;
const BAND_COUNT = BIN_COUNT / BINS_PER_BAND;
/** Hum and engines have their spectral peak below this band (750 Hz). */
const LOWEST_BAND_INDEX = 2;
/** A peak exceeds the weakest of this many bands on each side by `MIN_PEAK_RATIO`. */
const PEAK_RADIUS = 6;
const MIN_PEAK_RATIO = 2;
/** Variance over squared mean of the power. A steady tone stays below it. */
const MIN_MODULATION_DEPTH = 0.05;
/** Lags in frames. Adjacent frames overlap, so lag 1 is correlated in noise too. */
const MIN_LAG = 2;
const MAX_LAG = 24;
/** Over a window of Gaussian noise, the autocorrelation has a standard deviation of 0.065. */
const MIN_AUTOCORRELATION = 0.38;

/**
 * Finds a trill that lasts the whole window, such as a grasshopper warbler's or a nightjar's. The event
 * detector takes one for noise; unlike noise, it is a spectral peak whose power pulses periodically.
 */
export interface TrillDetector {
  appendFrame(powers: Float32Array): void;
  hasTrill(range: FrameRange): boolean;
}

function isSpectralPeak(meanPowers: readonly number[], bandIndex: number): boolean {
  const lowerPower = Math.min(...meanPowers.slice(Math.max(0, bandIndex - PEAK_RADIUS), bandIndex));
  const upperPower = Math.min(...meanPowers.slice(bandIndex + 1, bandIndex + 1 + PEAK_RADIUS));
  return meanPowers[bandIndex] > MIN_PEAK_RATIO * Math.max(lowerPower, upperPower, QUANTIZATION_NOISE_POWER);
}

function computeAutocovariance(deviations: Float32Array, lag: number): number {
  let sum = 0;
  for (let index = lag, length = deviations.length; index < length; index++) {
    sum += deviations[index] * deviations[index - lag];
  }
  return sum / deviations.length;
}

function isPulsedPeriodically(powers: Float32Array, meanPower: number): boolean {
  const deviations = powers.map((power) => power / meanPower - 1);
  const variance = computeAutocovariance(deviations, 0);
  if (variance < MIN_MODULATION_DEPTH) return false;
  for (let lag = MIN_LAG; lag <= MAX_LAG; lag++) {
    if (computeAutocovariance(deviations, lag) > MIN_AUTOCORRELATION * variance) return true;
  }
  return false;
}

export function createTrillDetector(maxFrameCount: number): TrillDetector {
  const bands = Array.from({ length: BAND_COUNT }, () => new Float32Array(maxFrameCount));
  let frameCount = 0;

  return {
    appendFrame(powers) {
      for (let bandIndex = 0, binIndex = 0; bandIndex < BAND_COUNT; bandIndex++) {
        let sum = 0;
        for (const endIndex = binIndex + BINS_PER_BAND; binIndex < endIndex; binIndex++)
          sum += powers[binIndex];
        bands[bandIndex][frameCount] = sum / BINS_PER_BAND;
      }
      frameCount++;
    },

    hasTrill({ startIndex, endIndex }) {
      const windowBands = bands.map((powers) => powers.subarray(startIndex, endIndex));
      const meanPowers = windowBands.map(computeMean);
      return windowBands.some(
        (powers, bandIndex) =>
          bandIndex >= LOWEST_BAND_INDEX &&
          isSpectralPeak(meanPowers, bandIndex) &&
          isPulsedPeriodically(powers, meanPowers[bandIndex]),
      );
    },
  };
}
