import { isDeepStrictEqual } from 'node:util';
import sharp from 'sharp';
import { readBitmap, type Bitmap } from './bitmap';
import { formatSvgPoints, type Point, type Size } from './geometry';
import { computeDistances, computeSignedDistances, createMask, selectRegions } from './masks';
import { computeOpacities } from './opacities';
import { erasePaper, MAX_PAPER_INK, measureInk, OPAQUE_ALPHA } from './paper';
import { SNAP_DISTANCE, snapOutline } from './snapOutline';

export interface Tracing {
  /** A rough polygon around the bird's body, bill and tail. */
  readonly outline: readonly Point[];
  /** Centre lines of the parts that are too thin to outline: legs, toes and plumes. A closed one is a web. */
  readonly strokes: readonly (readonly Point[])[];
}

/** Ink that white plumage and its shading do not reach. */
const DARK_INK = 90;
/** The usual error of a traced outline, in pixels. */
const OUTLINE_TOLERANCE = 4;
/** Near the body, paper-coloured pixels within this distance of a stroke are kept as a thigh. */
const THIGH_RADIUS = 2;
/** Alpha above which an anti-aliased pixel belongs to a rasterised shape. */
const SHAPE_ALPHA_THRESHOLD = 100;

/** Erases everything but the traced bird from `bitmap`, in place. */
export async function eraseScenery(bitmap: Bitmap, tracing: Tracing): Promise<void> {
  const ink = measureInk(bitmap);
  const { outlineMask, strokeMask } = await rasteriseTracing(tracing, bitmap);
  const depths = computeSignedDistances(outlineMask, bitmap);
  const strokeDistances = computeDistances(strokeMask, bitmap);
  const paperMask = findPaperAroundBird(bitmap, ink, depths);
  // A white thigh has the paper's colour. Without it, the leg would hang apart from the body.
  for (let index = 0; index < ink.length; index++) {
    if (strokeDistances[index] < THIGH_RADIUS && depths[index] > -SNAP_DISTANCE) paperMask[index] = 0;
  }
  const snappedMask = snapOutline(bitmap, depths, paperMask);
  const bodyMask = selectRegions(snappedMask, outlineMask, 1, bitmap);

  const opacities = computeOpacities({ bitmap, bodyMask, paperMask, depths, strokeDistances });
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
    return createMask(size, (index) => pixels[index * 4 + 3] > SHAPE_ALPHA_THRESHOLD);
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
  const outside = createMask(bitmap, (index) => depths[index] < -OUTLINE_TOLERANCE);
  const filled = selectRegions(paper, outside, 1, bitmap);
  // Paper just inside the outline and next to dark ink is no leak: the outline was traced too wide there.
  const darkInkDistances = computeDistances(
    createMask(bitmap, (index) => ink[index] > DARK_INK),
    bitmap,
  );
  const leaks = createMask(
    bitmap,
    (index) =>
      filled[index] === 1 &&
      bitmap.pixels[index * 4 + 3] > OPAQUE_ALPHA &&
      depths[index] > OUTLINE_TOLERANCE &&
      depths[index] + darkInkDistances[index] > 2 * SNAP_DISTANCE,
  );
  const leakDistances = computeDistances(leaks, bitmap);
  return createMask(
    bitmap,
    (index) => filled[index] === 1 && !(depths[index] > 0.5 && leakDistances[index] < 2 * SNAP_DISTANCE),
  );
}
