import FFT from 'fft.js';

import { SAMPLE_RATE, WINDOW_DURATION_SEC } from 'app/recognition/classifier';

export const FRAME_LENGTH = 1024;
export const FRAMES_PER_SEC = 80;
export const FRAME_HOP = SAMPLE_RATE / FRAMES_PER_SEC;
export const FRAMES_PER_WINDOW = FRAMES_PER_SEC * WINDOW_DURATION_SEC;
export const BIN_WIDTH_HZ = SAMPLE_RATE / FRAME_LENGTH;
/** The bins below 12 kHz. */
export const BIN_COUNT = 256;

/** Returns the power per bin of `FRAME_LENGTH` samples. The next call overwrites the returned array. */
export type SpectrumAnalyzer = (frame: Float32Array) => Float32Array;

export function createSpectrumAnalyzer(): SpectrumAnalyzer {
  const fft = new FFT(FRAME_LENGTH);
  const hannWindow = Array.from(
    { length: FRAME_LENGTH },
    (_, index) => Math.sin((Math.PI * index) / FRAME_LENGTH) ** 2,
  );
  const windowed = new Array<number>(FRAME_LENGTH).fill(0);
  const spectrum: number[] = fft.createComplexArray();
  const powers = new Float32Array(BIN_COUNT);

  return (frame) => {
    for (let index = 0; index < FRAME_LENGTH; index++) windowed[index] = frame[index] * hannWindow[index];
    fft.realTransform(spectrum, windowed);
    for (let binIndex = 0; binIndex < BIN_COUNT; binIndex++) {
      const real = spectrum[2 * binIndex];
      const imaginary = spectrum[2 * binIndex + 1];
      powers[binIndex] = real * real + imaginary * imaginary;
    }
    return powers;
  };
}
