import { findVisibleBounds, openBitmap } from './bitmap';
import { encodeImage, type EncodedImage } from './encodeImage';
import type { IsolatedBird } from './isolateBird';
import { erasePaper, findBlankPaper, measureInk } from './paper';
import { DETAIL_MAX_SIDE, type CutOut } from './readCutOut';

const DETAIL_QUALITY = 67;
const MAX_INK = 255;

/** Erases the halo of `cutOut` in place and encodes the rest, scenery included. */
export async function createDetail(cutOut: CutOut, bird: IsolatedBird): Promise<EncodedImage> {
  const ink = measureInk(cutOut);
  // The whole bird counts as ink, so that its white plumage is not taken for paper.
  const { left, top, width, height } = bird.region;
  for (let y = top; y < top + height; y++) {
    for (let x = left; x < left + width; x++) {
      if (bird.coversPixel(x, y)) ink[y * cutOut.width + x] = MAX_INK;
    }
  }
  erasePaper(cutOut, ink, findBlankPaper(cutOut, ink));
  return encodeImage(openBitmap(cutOut).extract(findVisibleBounds(cutOut)), DETAIL_MAX_SIDE, DETAIL_QUALITY);
}
