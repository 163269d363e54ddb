import { fromByteArray } from 'base64-js';
import { interpolateMagma } from 'd3-scale-chromatic';

export const MAX_INTENSITY = 255;

const COLOR_COUNT = MAX_INTENSITY + 1;
const FILE_HEADER_SIZE = 14;
const INFO_HEADER_SIZE = 40;
const PALETTE_OFFSET = FILE_HEADER_SIZE + INFO_HEADER_SIZE;
const PIXEL_OFFSET = PALETTE_OFFSET + 4 * COLOR_COUNT;

/** Reversed magma as 0xRRGGBB: intensity 0 is pale yellow and `MAX_INTENSITY` is almost black. */
const PALETTE = Array.from({ length: COLOR_COUNT }, (_, intensity) =>
  Number.parseInt(interpolateMagma(1 - intensity / MAX_INTENSITY).slice(1), 16),
);

/**
 * Returns the data URI of an 8-bit indexed BMP, the one format that iOS and Android both decode and that
 * needs neither compression nor checksums. `intensities` lists the bottom row first; `width` is a multiple of 4.
 */
export function encodeBitmap(intensities: Uint8Array, width: number): string {
  const bytes = new Uint8Array(PIXEL_OFFSET + intensities.length);
  const view = new DataView(bytes.buffer);
  view.setUint16(0, 0x4d42, true); // "BM"
  view.setUint32(2, bytes.length, true);
  view.setUint32(10, PIXEL_OFFSET, true);
  view.setUint32(14, INFO_HEADER_SIZE, true);
  view.setInt32(18, width, true);
  view.setInt32(22, intensities.length / width, true);
  view.setUint16(26, 1, true); // Planes
  view.setUint16(28, 8, true); // Bits per pixel
  view.setUint32(34, intensities.length, true);
  view.setUint32(46, COLOR_COUNT, true);
  PALETTE.forEach((color, index) => view.setUint32(PALETTE_OFFSET + 4 * index, color, true));
  bytes.set(intensities, PIXEL_OFFSET);
  return `data:image/bmp;base64,${fromByteArray(bytes)}`;
}
