import { findVisibleBounds, openBitmap, readBitmap } from './bitmap';
import { encodeImage, type EncodedImage } from './encodeImage';
import { convertToFractions, rotatePoint, type Point } from './geometry';
import { BIRD_SIDE, type IsolatedBird } from './isolateBird';

const THUMBNAIL_QUALITY = 77;

export interface Thumbnail extends EncodedImage {
  /** Where the bird rests on a branch, as fractions of the image's size. */
  readonly anchor: Point;
}

/** Rotates `bird` clockwise by `rotation` degrees, then trims and encodes it. */
export async function createThumbnail(bird: IsolatedBird, rotation: number): Promise<Thumbnail> {
  const rotated =
    rotation === 0
      ? bird
      : await readBitmap(openBitmap(bird).rotate(rotation, { background: 'transparent' }));
  const bounds = findVisibleBounds(rotated);
  return {
    ...(await encodeImage(openBitmap(rotated).extract(bounds), BIRD_SIDE, THUMBNAIL_QUALITY)),
    anchor: convertToFractions(rotatePoint(bird.anchor, rotation, bird, rotated), bounds),
  };
}
