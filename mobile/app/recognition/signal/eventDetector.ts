import { BIN_COUNT, QUANTIZATION_NOISE_POWER, type FrameRange } from 'app/recognition/signal/spectrum';
import { computeMean, computeQuantile } from 'app/recognition/signal/statistics';

/** A cell is the mean power over two bins (94 Hz) and this many frames (50 ms). */
const FRAMES_PER_CELL = 4;
const BAND_COUNT = BIN_COUNT / 2;
/** Band 0 lies below 70 Hz, where there is only rumble. */
const LOWEST_BAND_INDEX = 1;
/** A patch is this many cells in each direction (375 Hz by 200 ms). */
const PATCH_SIZE = 4;
/** Ratios to the band's noise power. Gaussian noise reaches about 5.5 in a cell and 1.9 in a patch. */
const MIN_CELL_RATIO = 7.5;
const MIN_PATCH_RATIO = 2.4;
/** A band weaker than this fraction of its neighbour holds only that neighbour's spectral leakage. */
const LEAKAGE_RATIO = 0.1;
const MIN_NOISY_FRACTION = 0.5;
/** Raises both ratios for narrowband events, because gusts and raindrops do not rise equally in all bands. */
const NARROWBAND_MARGIN = 1.3;

interface RangeAnalysis {
  /** A frame index for each 50 ms of the range that rises above the noise of that range. */
  readonly eventFrames: readonly number[];
  /** True when stationary noise holds most of the power. */
  readonly isNoisy: boolean;
}

/** Finds sounds that rise above the stationary noise of their frequency band, whatever its colour and level. */
export interface EventDetector {
  appendFrame(powers: Float32Array): void;
  analyzeRange(range: FrameRange): RangeAnalysis;
}

function estimateNoisePowers(bands: readonly Float32Array[]): number[] {
  const powers = bands.map((cells) => Math.max(computeQuantile(cells, 0.5), QUANTIZATION_NOISE_POWER));
  for (let index = 1; index < powers.length; index++) {
    powers[index] = Math.max(powers[index], powers[index - 1] * LEAKAGE_RATIO);
  }
  for (let index = powers.length - 2; index >= 0; index--) {
    powers[index] = Math.max(powers[index], powers[index + 1] * LEAKAGE_RATIO);
  }
  return powers;
}

function computeNoiseFraction(bands: readonly Float32Array[], noisePowers: readonly number[]): number {
  let noisePower = 0;
  let totalPower = 0;
  for (let bandIndex = LOWEST_BAND_INDEX; bandIndex < BAND_COUNT; bandIndex++) {
    noisePower += noisePowers[bandIndex];
    totalPower += computeMean(bands[bandIndex]);
  }
  return noisePower / totalPower;
}

/** Sets `eventFlags` at each loud cell or patch. `bands` and `noisePowers` cover the height of one patch. */
function flagEvents(
  bands: readonly Float32Array[],
  noisePowers: readonly number[],
  noiseGains: Float32Array,
  eventFlags: Uint8Array,
): void {
  const cellCount = eventFlags.length;
  const columnSums = new Float64Array(cellCount);
  for (const [bandIndex, cells] of bands.entries()) {
    const noisePower = noisePowers[bandIndex];
    for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
      const ratio = cells[cellIndex] / (noisePower * noiseGains[cellIndex]);
      if (ratio > MIN_CELL_RATIO) eventFlags[cellIndex] = 1;
      columnSums[cellIndex] += ratio;
    }
  }

  let patchSum = 0;
  for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
    patchSum += columnSums[cellIndex] - (columnSums[cellIndex - PATCH_SIZE] ?? 0);
    if (patchSum > MIN_PATCH_RATIO * PATCH_SIZE ** 2) eventFlags[Math.max(0, cellIndex - PATCH_SIZE / 2)] = 1;
  }
}

/** `noiseGains` multiplies the noise power of every band, by cell index. */
function findEventCells(
  bands: readonly Float32Array[],
  noisePowers: readonly number[],
  noiseGains: Float32Array,
): number[] {
  const eventFlags = new Uint8Array(noiseGains.length);
  for (let lowIndex = LOWEST_BAND_INDEX; lowIndex < BAND_COUNT; lowIndex += PATCH_SIZE) {
    const highIndex = lowIndex + PATCH_SIZE;
    flagEvents(
      bands.slice(lowIndex, highIndex),
      noisePowers.slice(lowIndex, highIndex),
      noiseGains,
      eventFlags,
    );
  }
  return [...eventFlags.keys()].filter((cellIndex) => eventFlags[cellIndex]);
}

/** Tells whether some bands rise above the median rise of all bands at the same time. */
function hasNarrowbandEvent(bands: readonly Float32Array[], noisePowers: readonly number[]): boolean {
  const ratios = new Float32Array(bands.length);
  const noiseGains = bands[0].map((_, cellIndex) => {
    for (let bandIndex = 0, bandCount = bands.length; bandIndex < bandCount; bandIndex++) {
      ratios[bandIndex] = bands[bandIndex][cellIndex] / noisePowers[bandIndex];
    }
    return NARROWBAND_MARGIN * Math.max(1, computeQuantile(ratios, 0.5));
  });
  return findEventCells(bands, noisePowers, noiseGains).length > 0;
}

export function createEventDetector(maxFrameCount: number): EventDetector {
  const maxCellCount = Math.ceil(maxFrameCount / FRAMES_PER_CELL);
  const bands = Array.from({ length: BAND_COUNT }, () => new Float32Array(maxCellCount));
  const weight = 1 / (2 * FRAMES_PER_CELL);
  let frameCount = 0;

  return {
    appendFrame(powers) {
      const cellIndex = Math.floor(frameCount++ / FRAMES_PER_CELL);
      for (let bandIndex = 0; bandIndex < BAND_COUNT; bandIndex++) {
        bands[bandIndex][cellIndex] += weight * (powers[2 * bandIndex] + powers[2 * bandIndex + 1]);
      }
    },

    analyzeRange({ startIndex, endIndex }) {
      const startCell = Math.ceil(startIndex / FRAMES_PER_CELL);
      const rangeBands = bands.map((cells) =>
        cells.subarray(startCell, Math.floor(endIndex / FRAMES_PER_CELL)),
      );
      const noisePowers = estimateNoisePowers(rangeBands);
      const isNoisy = computeNoiseFraction(rangeBands, noisePowers) >= MIN_NOISY_FRACTION;
      // In loud noise, a rise of all bands together is a gust, a raindrop or a passing vehicle.
      if (isNoisy && !hasNarrowbandEvent(rangeBands, noisePowers)) return { eventFrames: [], isNoisy };

      const eventCells = findEventCells(
        rangeBands,
        noisePowers,
        new Float32Array(rangeBands[0].length).fill(1),
      );
      return {
        eventFrames: eventCells.map((cellIndex) => (startCell + cellIndex) * FRAMES_PER_CELL),
        isNoisy,
      };
    },
  };
}
