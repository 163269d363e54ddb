import { openBitmap, readBitmap, type Bitmap } from './bitmap';
import { eraseScenery } from './eraseScenery';
import { computeBounds, expandRectangle, type Point, type Rectangle } from './geometry';
import type { Plate } from './plates';
import type { CutOut } from './readCutOut';

/** Every bird is isolated at this length, so distances in pixels mean the same for all. */
export const BIRD_SIDE = 400;
/** Scenery kept around the tracing while the bird is isolated, as a fraction of the bird's longer side. */
const WORKING_MARGIN = 0.045;
/** Transparent pixels added on each side, because the mask operations skip an image's outermost pixels. */
const PADDING = 2;
const COVERING_ALPHA_THRESHOLD = 240;

export interface IsolatedBird extends Bitmap {
  /** The plate's anchor, in pixels of this bitmap. */
  readonly anchor: Point;
  /** The part of the cut-out that this bitmap shows. */
  readonly region: Rectangle;
  /** Whether the bird is opaque at and around a pixel of the cut-out, which must lie in `region`. */
  readonly coversPixel: (x: number, y: number) => boolean;
}

/** Returns the main bird of `cutOut` alone, on a transparent background. */
export async function isolateBird(plate: Plate, cutOut: CutOut): Promise<IsolatedBird> {
  const scalePoint = ({ x, y }: Point): Point => ({ x: x * cutOut.scale, y: y * cutOut.scale });
  const bounds = computeBounds([...plate.outline, ...plate.strokes.flat()].map(scalePoint));
  const side = Math.max(bounds.width, bounds.height);
  const region = expandRectangle(bounds, side * WORKING_MARGIN, cutOut);
  const zoom = BIRD_SIDE / side;
  const convertX = (x: number): number => (x - region.left) * zoom + PADDING;
  const convertY = (y: number): number => (y - region.top) * zoom + PADDING;
  function convertPoint(point: Point): Point {
    const { x, y } = scalePoint(point);
    return { x: convertX(x), y: convertY(y) };
  }

  const bitmap = await readBitmap(
    openBitmap(cutOut)
      .extract(region)
      .resize(Math.round(region.width * zoom))
      .extend({ top: PADDING, right: PADDING, bottom: PADDING, left: PADDING, background: 'transparent' }),
  );
  await eraseScenery(bitmap, {
    outline: plate.outline.map(convertPoint),
    strokes: plate.strokes.map((stroke) => stroke.map(convertPoint)),
  });

  const { pixels, width } = bitmap;
  const isOpaque = (index: number): boolean => pixels[index * 4 + 3] > COVERING_ALPHA_THRESHOLD;
  function coversPixel(x: number, y: number): boolean {
    const index = Math.floor(convertY(y)) * width + Math.floor(convertX(x));
    return isOpaque(index - 1) && isOpaque(index + 1) && isOpaque(index - width) && isOpaque(index + width);
  }
  return { ...bitmap, anchor: convertPoint(plate.anchor), region, coversPixel };
}
