import sharp, { type Sharp } from 'sharp';
import type { Rectangle, Size } from './geometry';

/** Row-major RGBA pixels with straight (not premultiplied) alpha. */
export interface Bitmap extends Size {
  readonly pixels: Uint8ClampedArray;
}

export async function readBitmap(image: Sharp): Promise<Bitmap> {
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const pixels = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
  return { width: info.width, height: info.height, pixels };
}

export function openBitmap({ pixels, width, height }: Bitmap): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 4 } });
}

const MIN_VISIBLE_ALPHA = 24;

export function findVisibleBounds({ pixels, width, height }: Bitmap): Rectangle {
  let [left, top, right, bottom] = [width, height, -1, -1];
  for (let y = 0; y < height; y++) {
    const alphaOffset = y * width * 4 + 3;
    let firstX = 0;
    while (firstX < width && pixels[alphaOffset + firstX * 4] < MIN_VISIBLE_ALPHA) firstX += 1;
    if (firstX === width) continue;
    let lastX = width - 1;
    while (lastX > right && pixels[alphaOffset + lastX * 4] < MIN_VISIBLE_ALPHA) lastX -= 1;
    left = Math.min(left, firstX);
    top = Math.min(top, y);
    right = lastX;
    bottom = y;
  }
  if (right < 0) throw new Error('bitmap has no visible pixel');
  return { left, top, width: right - left + 1, height: bottom - top + 1 };
}
