import { BIN_WIDTH_HZ, FRAMES_PER_WINDOW } from 'app/recognition/signal/spectrum';
import { computeQuantile } from 'app/recognition/signal/statistics';
import { encodeBitmap, MAX_INTENSITY } from 'app/recognition/spectrogram/bitmap';

export const BAND_COUNT = 80;

const MIN_FREQUENCY_HZ = 140;
const MAX_FREQUENCY_HZ = 11_000;
/** The frequency axis is nearly linear below this frequency and nearly logarithmic above it. */
const AXIS_CORNER_HZ = 3000;
/** Keeps the logarithm of digital silence finite. */
const MIN_POWER = 1e-20;
/** Levels are stored as integers, which are faster to compare without a JIT. */
const LEVELS_PER_DB = 100;
/** A band's noise level is this quantile of its mean levels over segments of `FRAMES_PER_SEGMENT` frames. */
const NOISE_QUANTILE = 0.3;
const FRAMES_PER_SEGMENT = 10;
/** Levels up to this far above a band's noise level stay pale. */
const NOISE_MARGIN_DB = 3;
/** Bounds on the range from pale to black: noise alone stays faint, and a loud call keeps a sharp outline. */
const MIN_RANGE_DB = 25;
const MAX_RANGE_DB = 42;
/** Black is at most this far below the loudest sound so far, so the pause after a song is not amplified. */
const MAX_PEAK_DROP_DB = 10;

/** First FFT bin of each band, followed by the end of the last band. */
const BAND_EDGES = Array.from({ length: BAND_COUNT + 1 }, (_, edgeIndex) => {
  const lowHz = MIN_FREQUENCY_HZ + AXIS_CORNER_HZ;
  const highHz = MAX_FREQUENCY_HZ + AXIS_CORNER_HZ;
  return Math.round((lowHz * (highHz / lowHz) ** (edgeIndex / BAND_COUNT) - AXIS_CORNER_HZ) / BIN_WIDTH_HZ);
});

/** Band levels of a whole recording, from which any 3 s can be drawn. */
export interface Spectrogram {
  appendFrame(powers: Float32Array): void;
  getFrameCount(): number;
  /** Returns the data URI of a bitmap `FRAMES_PER_WINDOW` wide. Frames not yet received are pale. */
  renderWindow(startFrameIndex: number): string;
}

function drawBand(levels: Int16Array, paleDb: number, rangeDb: number, intensities: Uint8Array): void {
  // An interpreter reads a local faster than an import.
  const maxIntensity = MAX_INTENSITY;
  const paleLevel = Math.round(paleDb * LEVELS_PER_DB);
  const levelRange = Math.round(rangeDb * LEVELS_PER_DB);
  const scale = maxIntensity / levelRange;
  for (let index = 0, length = levels.length; index < length; index++) {
    const excess = levels[index] - paleLevel;
    if (excess > 0) intensities[index] = excess < levelRange ? excess * scale : maxIntensity;
  }
}

export function createSpectrogram(maxFrameCount: number): Spectrogram {
  const bandLevels = Array.from({ length: BAND_COUNT }, () => new Int16Array(maxFrameCount));
  const segmentLevels = bandLevels.map(() => new Float32Array(Math.ceil(maxFrameCount / FRAMES_PER_SEGMENT)));
  const peakLevels = new Float32Array(maxFrameCount);
  const runningPeakLevels = new Float32Array(maxFrameCount);
  let frameCount = 0;

  return {
    appendFrame(powers) {
      const segmentIndex = Math.floor(frameCount / FRAMES_PER_SEGMENT);
      let peakDb = -Infinity;
      for (let bandIndex = 0; bandIndex < BAND_COUNT; bandIndex++) {
        const startBin = BAND_EDGES[bandIndex];
        const endBin = BAND_EDGES[bandIndex + 1];
        let power = 0;
        for (let binIndex = startBin; binIndex < endBin; binIndex++) power += powers[binIndex];
        const levelDb = 10 * Math.log10(power / (endBin - startBin) + MIN_POWER);
        bandLevels[bandIndex][frameCount] = levelDb * LEVELS_PER_DB;
        segmentLevels[bandIndex][segmentIndex] += levelDb / FRAMES_PER_SEGMENT;
        if (levelDb > peakDb) peakDb = levelDb;
      }
      peakLevels[frameCount] = peakDb;
      runningPeakLevels[frameCount] = Math.max(peakDb, runningPeakLevels[frameCount - 1] ?? peakDb);
      frameCount++;
    },

    getFrameCount: () => frameCount,

    renderWindow(startFrameIndex) {
      const endIndex = Math.min(frameCount, startFrameIndex + FRAMES_PER_WINDOW);
      // A row that has just begun takes its contrast from the frames before it.
      const contextIndex = Math.max(0, endIndex - FRAMES_PER_WINDOW);
      const peakDb = Math.max(
        ...peakLevels.subarray(contextIndex, endIndex),
        runningPeakLevels[endIndex - 1] - MAX_PEAK_DROP_DB,
      );
      const startSegment = Math.floor(contextIndex / FRAMES_PER_SEGMENT);
      const endSegment = Math.floor(endIndex / FRAMES_PER_SEGMENT);
      const intensities = new Uint8Array(BAND_COUNT * FRAMES_PER_WINDOW);

      bandLevels.forEach((levels, bandIndex) => {
        const noiseDb = computeQuantile(
          segmentLevels[bandIndex].subarray(startSegment, endSegment),
          NOISE_QUANTILE,
        );
        const paleDb = Math.max(noiseDb + NOISE_MARGIN_DB, peakDb - MAX_RANGE_DB);
        const rangeDb = Math.max(peakDb - paleDb, MIN_RANGE_DB);
        const pixelRow = intensities.subarray(bandIndex * FRAMES_PER_WINDOW);
        drawBand(levels.subarray(startFrameIndex, endIndex), paleDb, rangeDb, pixelRow);
      });
      return encodeBitmap(intensities, FRAMES_PER_WINDOW);
    },
  };
}
