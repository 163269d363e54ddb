import type { Sharp } from 'sharp';
import type { Size } from './geometry';

export interface EncodedImage extends Size {
  readonly webp: Uint8Array;
}

/** Encodes `image` as WebP, reduced to at most `maxSide` pixels on its longer side. */
export async function encodeImage(image: Sharp, maxSide: number, quality: number): Promise<EncodedImage> {
  const { data, info } = await image
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality, alphaQuality: 70, effort: 2 })
    .toBuffer({ resolveWithObject: true });
  return { webp: data, width: info.width, height: info.height };
}
