import { computeQuantile } from 'app/recognition/signal/quantile';
import { BIN_COUNT, QUANTIZATION_NOISE_POWER, type FrameRange } from 'app/recognition/signal/spectrum';

/** A cell is the mean power over two bins (94 Hz) and this many frames (50 ms). */
const FRAMES_PER_CELL = 4;
const BAND_COUNT = BIN_COUNT / 2;
/** A patch is this many cells in each direction (375 Hz by 200 ms). */
const PATCH_SIZE = 4;
/** Ratios to the band's noise power. Gaussian noise reaches about 5.5 in a cell and 1.9 in a patch. */
const MIN_CELL_RATIO = 7.5;
const MIN_PATCH_RATIO = 2.4;
/** A band weaker than this fraction of its neighbour holds only that neighbour's spectral leakage. */
const LEAKAGE_RATIO = 0.1;

/** Finds sounds that rise above the stationary noise of their frequency band, whatever its colour and level. */
export interface EventDetector {
  appendFrame(powers: Float32Array): void;
  /** Returns a frame index for each 50 ms of `range` that rises above the noise of that range. */
  findEventFrames(range: FrameRange): number[];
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

/** Sets `eventFlags` at each loud cell or patch. `bands` and `noisePowers` cover the height of one patch. */
function flagEvents(
  bands: readonly Float32Array[],
  noisePowers: readonly number[],
  eventFlags: Uint8Array,
): void {
  const cellCount = eventFlags.length;
  const columnSums = new Float64Array(cellCount);
  for (const [bandIndex, cells] of bands.entries()) {
    const noisePower = noisePowers[bandIndex];
    for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
      const ratio = cells[cellIndex] / noisePower;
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

    findEventFrames({ startIndex, endIndex }) {
      const startCell = Math.ceil(startIndex / FRAMES_PER_CELL);
      const rangeBands = bands.map((cells) =>
        cells.subarray(startCell, Math.floor(endIndex / FRAMES_PER_CELL)),
      );
      const noisePowers = estimateNoisePowers(rangeBands);
      const eventFlags = new Uint8Array(rangeBands[0].length);
      // Band 0 lies below 70 Hz, where there is only rumble.
      for (let lowIndex = 1; lowIndex < BAND_COUNT; lowIndex += PATCH_SIZE) {
        const highIndex = lowIndex + PATCH_SIZE;
        flagEvents(rangeBands.slice(lowIndex, highIndex), noisePowers.slice(lowIndex, highIndex), eventFlags);
      }
      return [...eventFlags.keys()]
        .filter((cellIndex) => eventFlags[cellIndex])
        .map((cellIndex) => (startCell + cellIndex) * FRAMES_PER_CELL);
    },
  };
}
