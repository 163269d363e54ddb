import { interpolateMagma } from 'd3-scale-chromatic';

// Hermes implements it natively, but React Native's types do not declare it.
declare function btoa(binary: string): string;

export const MAX_INTENSITY = 255;

const COLOR_COUNT = MAX_INTENSITY + 1;
const FILE_HEADER_SIZE = 14;
const INFO_HEADER_SIZE = 40;
const PALETTE_OFFSET = FILE_HEADER_SIZE + INFO_HEADER_SIZE;
const PIXEL_OFFSET = PALETTE_OFFSET + 4 * COLOR_COUNT;
const MAX_ARGUMENT_COUNT = 4096;

function encodeBinaryString(bytes: Uint8Array): string {
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    binary += Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT));
  }
  return binary;
}

/** Reversed magma: intensity 0 is pale yellow and `MAX_INTENSITY` is almost black. */
function encodePalette(): string {
  const view = new DataView(new ArrayBuffer(4 * COLOR_COUNT));
  for (let intensity = 0; intensity < COLOR_COUNT; intensity++) {
    const hexColor = interpolateMagma(1 - intensity / MAX_INTENSITY).slice(1);
    view.setUint32(4 * intensity, Number.parseInt(hexColor, 16), true);
  }
  return encodeBinaryString(new Uint8Array(view.buffer));
}

function encodeHeaders(width: number, height: number): string {
  const view = new DataView(new ArrayBuffer(PALETTE_OFFSET));
  view.setUint16(0, 0x4d42, true); // "BM"
  view.setUint32(2, PIXEL_OFFSET + width * height, true); // File size
  view.setUint32(10, PIXEL_OFFSET, true);
  view.setUint32(14, INFO_HEADER_SIZE, true);
  view.setInt32(18, width, true);
  view.setInt32(22, height, true);
  view.setUint16(26, 1, true); // Planes
  view.setUint16(28, 8, true); // Bits per pixel
  view.setUint32(34, width * height, true); // Image size
  view.setUint32(46, COLOR_COUNT, true);
  return encodeBinaryString(new Uint8Array(view.buffer));
}

const PALETTE = encodePalette();

/**
 * Returns the data URI of an 8-bit indexed BMP, which iOS and Android both decode and which needs neither
 * compression nor checksums. `intensities` lists the bottom row first; `width` is a multiple of 4.
 */
export function encodeBitmap(intensities: Uint8Array, width: number): string {
  const headers = encodeHeaders(width, intensities.length / width);
  return `data:image/bmp;base64,${btoa(headers + PALETTE + encodeBinaryString(intensities))}`;
}
