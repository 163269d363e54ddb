import { isDeepStrictEqual } from 'node:util';
import sharp from 'sharp';

import { readBitmap, type Bitmap } from './bitmap';
import { formatSvgPoints, type Point, type Size } from './geometry';
import { computeDistances, computeRamp, computeSignedDistances, createMask, floodFill } from './masks';
import { APP_PAPER, erasePaper, MAX_PAPER_INK, measureInk } from './paper';
import { SNAP_DISTANCE, snapOutline } from './snapOutline';

export interface Tracing {
  /** A rough polygon around the bird's body, bill and tail. */
  readonly outline: readonly Point[];
  /** Centre lines of the parts that are too thin to outline: legs, toes and plumes. A closed one is a web. */
  readonly strokes: readonly (readonly Point[])[];
}

/** A thin part is kept whole up to the first distance from its stroke, in pixels, and fades out by the second. */
const STROKE_CORE_RADIUS = 4;
const STROKE_FADE_RADIUS = 8;
const DARK_INK = 90;

/** Erases everything but the traced bird from `bitmap`, in place. */
export async function eraseScenery(bitmap: Bitmap, tracing: Tracing): Promise<void> {
  const ink = measureInk(bitmap);
  const { outlineMask, strokeMask } = await rasteriseTracing(tracing, bitmap);
  const depths = computeSignedDistances(outlineMask, bitmap);
  const strokeDistances = computeDistances(strokeMask, bitmap);
  const paperMask = findPaperAroundBird(bitmap, ink, depths);
  const snappedMask = snapOutline(bitmap, depths, paperMask);
  const bodySeeds = createMask(bitmap, (index) => snappedMask[index] === 1 && depths[index] > 0);
  const bodyMask = floodFill(bodySeeds, snappedMask, bitmap);

  const opacities = new Float32Array(ink.length);
  const isGround = (index: number): boolean =>
    !bodyMask[index] && strokeDistances[index] > STROKE_CORE_RADIUS + 1;
  for (let index = 0; index < ink.length; index++) {
    if (paperMask[index]) continue;
    if (depths[index] > SNAP_DISTANCE + 1) opacities[index] = 1;
    else if (depths[index] > -SNAP_DISTANCE - 1)
      opacities[index] = computeBodyOpacity(bodyMask, paperMask, bitmap, index);
    if (opacities[index] === 1 || strokeDistances[index] >= STROKE_FADE_RADIUS) continue;
    // The further a pixel lies from the stroke, the more it must stand out from the ground to be kept.
    const minContrast = 6 + 5 * strokeDistances[index];
    const strokeOpacity =
      computeRamp(minContrast, minContrast + 22, measureContrast(bitmap, index, isGround, paperMask)) *
      computeRamp(STROKE_FADE_RADIUS, STROKE_CORE_RADIUS, strokeDistances[index]);
    opacities[index] = Math.max(
      opacities[index],
      strokeOpacity,
      computeRamp(2.5, 0.5, strokeDistances[index]),
    );
  }

  erasePaper(bitmap, ink, paperMask);
  for (let index = 0; index < ink.length; index++) bitmap.pixels[index * 4 + 3] *= opacities[index];
}

async function rasteriseTracing(
  { outline, strokes }: Tracing,
  size: Size,
): Promise<{ outlineMask: Uint8Array; strokeMask: Uint8Array }> {
  async function rasteriseShapes(shapes: string): Promise<Uint8Array> {
    const svg = `<svg width="${size.width}" height="${size.height}">${shapes}</svg>`;
    const { pixels } = await readBitmap(sharp(Buffer.from(svg)));
    return createMask(size, (index) => pixels[index * 4 + 3] > 100);
  }
  const polylines = strokes.map((stroke) => {
    const isClosed = isDeepStrictEqual(stroke[0], stroke.at(-1));
    return `<polyline points="${formatSvgPoints(stroke)}" fill="${isClosed ? 'black' : 'none'}"/>`;
  });
  return {
    outlineMask: await rasteriseShapes(`<polygon points="${formatSvgPoints(outline)}"/>`),
    strokeMask: await rasteriseShapes(`<g stroke="black" stroke-linejoin="round">${polylines.join('')}</g>`),
  };
}

/**
 * Returns the mask of the paper outside the bird. White plumage has the paper's colour and often no closed
 * contour, so where the fill leaks deep into the bird, the traced outline stands in for the contour.
 */
function findPaperAroundBird(bitmap: Bitmap, ink: Uint8Array, depths: Float32Array): Uint8Array {
  const paper = createMask(bitmap, (index) => ink[index] <= MAX_PAPER_INK);
  const seeds = createMask(bitmap, (index) => paper[index] === 1 && depths[index] < -3);
  const filled = floodFill(seeds, paper, bitmap);
  // Paper just inside the outline and next to dark ink is no leak: the outline was traced too wide there.
  const darkInkDistances = computeDistances(
    createMask(bitmap, (index) => ink[index] > DARK_INK),
    bitmap,
  );
  const leaks = createMask(
    bitmap,
    (index) =>
      filled[index] === 1 &&
      bitmap.pixels[index * 4 + 3] > 250 &&
      depths[index] > 4 &&
      depths[index] + darkInkDistances[index] > 2 * SNAP_DISTANCE,
  );
  const leakDistances = computeDistances(leaks, bitmap);
  return createMask(
    bitmap,
    (index) => filled[index] === 1 && !(depths[index] > 0.5 && leakDistances[index] < 2 * SNAP_DISTANCE),
  );
}

/** Anti-aliases the cut through scenery. Paper does not count against a pixel: `erasePaper` softens that edge. */
function computeBodyOpacity(
  bodyMask: Uint8Array,
  paperMask: Uint8Array,
  { width }: Size,
  index: number,
): number {
  let bodyCount = 0;
  let sceneryCount = 0;
  for (let rowIndex = index - width; rowIndex <= index + width; rowIndex += width) {
    for (
      let neighbour = Math.max(0, rowIndex - 1);
      neighbour <= rowIndex + 1 && neighbour < bodyMask.length;
      neighbour++
    ) {
      if (bodyMask[neighbour]) bodyCount += 1;
      else if (!paperMask[neighbour]) sceneryCount += 1;
    }
  }
  return bodyCount === 0 ? 0 : computeRamp(0.2, 0.9, bodyCount / (bodyCount + sceneryCount));
}

/** Returns the largest difference of a channel of the pixel at `index` from the mean of the ground around it. */
function measureContrast(
  { pixels, width, height }: Bitmap,
  index: number,
  isGround: (index: number) => boolean,
  paperMask: Uint8Array,
): number {
  const radius = STROKE_FADE_RADIUS + 4;
  const centreX = index % width;
  const centreY = Math.floor(index / width);
  const sums = [...APP_PAPER];
  let sampleCount = 1;
  for (let y = Math.max(0, centreY - radius); y <= Math.min(height - 1, centreY + radius); y += 3) {
    for (let x = Math.max(0, centreX - radius); x <= Math.min(width - 1, centreX + radius); x += 3) {
      const sample = y * width + x;
      if (!isGround(sample)) continue;
      sampleCount += 1;
      for (let channel = 0; channel < 3; channel++) {
        sums[channel] += paperMask[sample] ? APP_PAPER[channel] : pixels[sample * 4 + channel];
      }
    }
  }
  return Math.max(...sums.map((sum, channel) => Math.abs(pixels[index * 4 + channel] - sum / sampleCount)));
}
