import { BIN_COUNT, FRAMES_PER_WINDOW } from 'app/recognition/signal/spectrum';

const BINS_PER_BAND = 2;
const FRAMES_PER_CELL = 4;
const BAND_COUNT = BIN_COUNT / BINS_PER_BAND;
const MIN_PEAK_TO_MEDIAN_RATIO = 7;

/** Tells windows that hold a sound event from windows of stationary noise. */
export interface ActivityGate {
  appendFrame(powers: Float32Array): void;
  hasActivity(startFrameIndex: number): boolean;
}

export function createActivityGate(maxFrameCount: number): ActivityGate {
  const bands = Array.from(
    { length: BAND_COUNT },
    () => new Float32Array(Math.ceil(maxFrameCount / FRAMES_PER_CELL)),
  );
  let frameCount = 0;

  return {
    appendFrame(powers) {
      const cellIndex = Math.floor(frameCount++ / FRAMES_PER_CELL);
      for (let bandIndex = 1; bandIndex < BAND_COUNT; bandIndex++) {
        bands[bandIndex][cellIndex] += powers[2 * bandIndex] + powers[2 * bandIndex + 1];
      }
    },

    hasActivity(startFrameIndex) {
      const startIndex = Math.ceil(startFrameIndex / FRAMES_PER_CELL);
      const endIndex = Math.floor(
        Math.min(frameCount, startFrameIndex + FRAMES_PER_WINDOW) / FRAMES_PER_CELL,
      );
      return bands.some((band) => {
        const sorted = band.slice(startIndex, endIndex).sort();
        return sorted[sorted.length - 1] > MIN_PEAK_TO_MEDIAN_RATIO * sorted[sorted.length >> 1];
      });
    },
  };
}
