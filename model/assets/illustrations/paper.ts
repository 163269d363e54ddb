// A cut-out is ink on a halo of the paper that it was scanned from. These functions remove that paper.
import type { Bitmap } from './bitmap';
import { selectRegions } from './masks';

type Colour = readonly [red: number, green: number, blue: number];

/** The background on which the app shows illustrations, #f0ece6. */
export const APP_PAPER: Colour = [240, 236, 230];

/** The most ink that a pixel of the halo has. */
export const MAX_PAPER_INK = 13;
/** The most ink that the grain of untinted paper has. */
const MAX_GRAIN_INK = 6;
/** An untinted pixel scores 1, so a blank region has at least this area and at most one tinted pixel in six. */
const MIN_BLANK_REGION_SCORE = 40;
const TINTED_PIXEL_SCORE = -5;
/** Ink at which a pixel on the edge of the drawing is opaque. Below it, the pixel is part paper. */
const OPAQUE_EDGE_INK = 110;
/** WebP stores alpha losslessly, so few levels keep the files small. */
const EDGE_ALPHA_LEVELS = 3;
/** Below this alpha a pixel belongs to the halo's feathered rim, whose colour is unreliable. */
const MIN_SOLID_ALPHA = 200;
/** Resampling leaves an opaque pixel slightly below 255. */
export const OPAQUE_ALPHA = 250;
const SAMPLED_ROW_STEP = 4;
/** A sample whose green is no higher is ink that reaches the edge of the cut-out. */
const MAX_INK_GREEN = 200;
/** With no more than this fraction of light samples, a cut-out has no halo to measure. */
const MIN_HALO_FRACTION = 1 / 4;

/** Returns the median colour of the halo, sampled at the first opaque pixel from each end of each row. */
function estimatePaperColour({ pixels, width, height }: Bitmap): Colour {
  const offsets: number[] = [];
  for (let y = 0; y < height; y += SAMPLED_ROW_STEP) {
    for (const [startX, step] of [
      [0, 1],
      [width - 1, -1],
    ]) {
      let x = startX;
      while (x >= 0 && x < width && pixels[(y * width + x) * 4 + 3] < OPAQUE_ALPHA) x += step;
      if (x >= 0 && x < width) offsets.push((y * width + x) * 4);
    }
  }
  const lightOffsets = offsets.filter((offset) => pixels[offset + 1] > MAX_INK_GREEN);
  if (lightOffsets.length <= offsets.length * MIN_HALO_FRACTION) return APP_PAPER;
  const findMedian = (channel: number): number =>
    Uint8Array.from(lightOffsets, (offset) => pixels[offset + channel]).sort()[lightOffsets.length >> 1];
  return [findMedian(0), findMedian(1), findMedian(2)];
}

/** White-balances `bitmap` in place, so that the paper it was scanned from becomes the app's paper. */
export function balancePaper(bitmap: Bitmap): void {
  const { pixels } = bitmap;
  const [reds, greens, blues] = estimatePaperColour(bitmap).map((paperValue, channel) =>
    Uint8ClampedArray.from({ length: 256 }, (_, value) =>
      // Values above the paper's are compressed, not clipped, so white plumage keeps its drawing.
      value <= paperValue
        ? (value * APP_PAPER[channel]) / paperValue
        : APP_PAPER[channel] +
          (value - paperValue) * Math.min(1, (255 - APP_PAPER[channel]) / (255 - paperValue)),
    ),
  );
  for (let offset = 0; offset < pixels.length; offset += 4) {
    if (pixels[offset + 3] === 0) continue;
    pixels[offset] = reds[pixels[offset]];
    pixels[offset + 1] = greens[pixels[offset + 1]];
    pixels[offset + 2] = blues[pixels[offset + 2]];
  }
}

/** Returns each pixel's ink: the most by which one of its channels is darker than the app's paper. */
export function measureInk({ pixels }: Bitmap): Uint8Array {
  const [red, green, blue] = APP_PAPER;
  const ink = new Uint8Array(pixels.length / 4);
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const alpha = pixels[offset + 3];
    if (alpha === 0) continue;
    const darkness = Math.max(0, red - pixels[offset], green - pixels[offset + 1], blue - pixels[offset + 2]);
    ink[offset >> 2] = alpha < MIN_SOLID_ALPHA ? (darkness * alpha * alpha) >> 16 : darkness;
  }
  return ink;
}

/**
 * Returns the mask of the blank paper: the halo, and the gaps that legs and twigs enclose. A highlight in rock or
 * plumage is as light as paper but fades in gradually, so a region with many tinted pixels is not blank.
 */
export function findBlankPaper(bitmap: Bitmap, ink: Uint8Array): Uint8Array {
  const { pixels } = bitmap;
  const paper = new Uint8Array(ink.length);
  const scores = new Int8Array(ink.length);
  for (let index = 0; index < ink.length; index++) {
    if (ink[index] > MAX_PAPER_INK) continue;
    paper[index] = 1;
    if (pixels[index * 4 + 3] < MIN_SOLID_ALPHA) scores[index] = MIN_BLANK_REGION_SCORE;
    else scores[index] = ink[index] <= MAX_GRAIN_INK ? 1 : TINTED_PIXEL_SCORE;
  }
  return selectRegions(paper, scores, MIN_BLANK_REGION_SCORE, bitmap);
}

/**
 * Makes the pixels of `paperMask` transparent, in place. The paper is also unmixed from the pixels beside them,
 * which therefore look the same on the app's paper and leave no light fringe on a dark background.
 */
export function erasePaper({ pixels, width, height }: Bitmap, ink: Uint8Array, paperMask: Uint8Array): void {
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const index = y * width + x;
      if (paperMask[index]) {
        pixels[index * 4 + 3] = 0;
        continue;
      }
      const touchesPaper =
        (x > 0 && paperMask[index - 1]) ||
        (x < width - 1 && paperMask[index + 1]) ||
        (y > 0 && paperMask[index - width]) ||
        (y < height - 1 && paperMask[index + width]);
      if (!touchesPaper || ink[index] >= OPAQUE_EDGE_INK) continue;
      const coverage = Math.floor(1 + (ink[index] / OPAQUE_EDGE_INK) * EDGE_ALPHA_LEVELS) / EDGE_ALPHA_LEVELS;
      for (let channel = 0; channel < 3; channel++) {
        const offset = index * 4 + channel;
        pixels[offset] = APP_PAPER[channel] + (pixels[offset] - APP_PAPER[channel]) / coverage;
      }
      pixels[index * 4 + 3] *= coverage;
    }
  }
}
