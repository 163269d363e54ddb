import type { Sharp } from 'sharp';
import type { Size } from './geometry';

const ALPHA_QUALITY = 70;
/** libwebp's trade of speed for size, from 0 (fastest) to 6 (smallest). */
const ENCODING_EFFORT = 2;

export interface EncodedImage extends Size {
  readonly webp: Uint8Array;
}

/** Encodes `image` as WebP, reduced to at most `maxSide` pixels on its longer side. */
export async function encodeImage(image: Sharp, maxSide: number, quality: number): Promise<EncodedImage> {
  const { data, info } = await image
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality, alphaQuality: ALPHA_QUALITY, effort: ENCODING_EFFORT })
    .toBuffer({ resolveWithObject: true });
  return { webp: data, width: info.width, height: info.height };
}
