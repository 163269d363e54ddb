import type { Bitmap } from './bitmap';
import { computeRamp } from './masks';
import { APP_PAPER } from './paper';
import { SNAP_DISTANCE } from './snapOutline';

export interface Segmentation {
  readonly bitmap: Bitmap;
  readonly bodyMask: Uint8Array;
  readonly paperMask: Uint8Array;
  /** Signed distance to the traced outline, positive inside. */
  readonly depths: Float32Array;
  /** Distance to the nearest traced stroke. */
  readonly strokeDistances: Float32Array;
}

/** Within this distance of a stroke, in pixels, a pixel is kept whatever its colour, so a leg has no gap. */
const STROKE_CORE_RADIUS = 1.5;
/** Half the width of a thick leg. What lies further from a stroke fades out by twice this distance. */
const STROKE_RADIUS = 4;
/** Contrast with the background that a pixel needs to be kept, for each pixel of its distance from the stroke. */
const CONTRAST_PER_PIXEL = 5;
/** Further contrast at which it is opaque. */
const CONTRAST_RAMP = 22;
const BACKGROUND_SAMPLE_RADIUS = 12;
const BACKGROUND_SAMPLE_STEP = 3;
/** Fractions of body pixels in a 3 × 3 neighbourhood at which its centre is transparent and opaque. */
const TRANSPARENT_BODY_FRACTION = 0.2;
const OPAQUE_BODY_FRACTION = 0.9;

/** Returns how much of each pixel belongs to the bird, 0 to 1. */
export function computeOpacities(segmentation: Segmentation): Float32Array {
  const { paperMask } = segmentation;
  const opacities = new Float32Array(paperMask.length);
  for (let index = 0; index < opacities.length; index++) {
    if (paperMask[index]) continue;
    const bodyOpacity = computeBodyOpacity(segmentation, index);
    opacities[index] =
      bodyOpacity === 1 ? 1 : Math.max(bodyOpacity, computeStrokeOpacity(segmentation, index));
  }
  return opacities;
}

/** Anti-aliases the cut through scenery. Paper does not count against a pixel: `erasePaper` softens that edge. */
function computeBodyOpacity({ bitmap, bodyMask, paperMask, depths }: Segmentation, index: number): number {
  if (Math.abs(depths[index]) > SNAP_DISTANCE + 1) return depths[index] > 0 ? 1 : 0;
  let bodyCount = 0;
  let sceneryCount = 0;
  for (let rowOffset = -bitmap.width; rowOffset <= bitmap.width; rowOffset += bitmap.width) {
    for (let neighbour = index + rowOffset - 1; neighbour <= index + rowOffset + 1; neighbour++) {
      if (bodyMask[neighbour]) bodyCount += 1;
      else if (!paperMask[neighbour]) sceneryCount += 1;
    }
  }
  return computeRamp(TRANSPARENT_BODY_FRACTION, OPAQUE_BODY_FRACTION, bodyCount / (bodyCount + sceneryCount));
}

function computeStrokeOpacity(segmentation: Segmentation, index: number): number {
  const distance = segmentation.strokeDistances[index];
  if (distance >= 2 * STROKE_RADIUS) return 0;
  const minContrast = CONTRAST_PER_PIXEL * (distance + 1);
  const contrastOpacity = computeRamp(
    minContrast,
    minContrast + CONTRAST_RAMP,
    measureContrast(segmentation, index),
  );
  return Math.max(
    computeRamp(STROKE_CORE_RADIUS + 1, STROKE_CORE_RADIUS - 1, distance),
    computeRamp(2 * STROKE_RADIUS, STROKE_RADIUS, distance) * contrastOpacity,
  );
}

/** Returns the largest difference of a channel of the pixel at `index` from the mean of the background around it. */
function measureContrast(
  { bitmap, bodyMask, paperMask, strokeDistances }: Segmentation,
  index: number,
): number {
  const { pixels, width, height } = bitmap;
  const centreX = index % width;
  const centreY = Math.floor(index / width);
  const left = Math.max(0, centreX - BACKGROUND_SAMPLE_RADIUS);
  const top = Math.max(0, centreY - BACKGROUND_SAMPLE_RADIUS);
  const right = Math.min(width - 1, centreX + BACKGROUND_SAMPLE_RADIUS);
  const bottom = Math.min(height - 1, centreY + BACKGROUND_SAMPLE_RADIUS);

  // One sample of paper keeps the mean defined where the bird hides all the background.
  const sums = [...APP_PAPER];
  let sampleCount = 1;
  for (let y = top; y <= bottom; y += BACKGROUND_SAMPLE_STEP) {
    for (let x = left; x <= right; x += BACKGROUND_SAMPLE_STEP) {
      const sample = y * width + x;
      if (bodyMask[sample] || strokeDistances[sample] <= STROKE_RADIUS + 1) continue;
      sampleCount += 1;
      for (let channel = 0; channel < 3; channel++) {
        sums[channel] += paperMask[sample] ? APP_PAPER[channel] : pixels[sample * 4 + channel];
      }
    }
  }
  return Math.max(...sums.map((sum, channel) => Math.abs(pixels[index * 4 + channel] - sum / sampleCount)));
}
