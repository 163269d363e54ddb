import type { Rect, Size } from 'app/components/drawing/plane';
import type { Figure } from 'app/components/garden/geometry/placement';
import { layoutScene, type SceneLayout } from 'app/components/garden/geometry/sceneLayout';
import { PALETTES } from 'app/theme/palette';

export const PRINT_FORMATS = ['portrait', 'square'] as const;

export type PrintFormat = (typeof PRINT_FORMATS)[number];

/** A print is the same in dark mode. */
export const PRINT_PALETTE = PALETTES.light;

const EXPORT_PIXEL_WIDTH = 1200;

/** Prints are laid out in their own units, which do not depend on the device. */
const PRINT_WIDTH = 480;
export const PIXELS_PER_UNIT = EXPORT_PIXEL_WIDTH / PRINT_WIDTH;
export const PRINT_MARGIN = 22;
const FOOTER_HEIGHT = 98;

export const PRINT_SIZES: Readonly<Record<PrintFormat, Size>> = {
  portrait: { width: PRINT_WIDTH, height: (PRINT_WIDTH * 4) / 3 },
  square: { width: PRINT_WIDTH, height: PRINT_WIDTH },
};

/** Returns the points per print unit at which a print is `EXPORT_PIXEL_WIDTH` device pixels wide. */
export function getPrintScale(pixelRatio: number): number {
  return PIXELS_PER_UNIT / pixelRatio;
}

export function getPictureRect(format: PrintFormat): Rect {
  const { width, height } = PRINT_SIZES[format];
  return {
    x: PRINT_MARGIN,
    y: PRINT_MARGIN,
    width: width - 2 * PRINT_MARGIN,
    height: height - PRINT_MARGIN - FOOTER_HEIGHT,
  };
}

const ZOOM_OUT_STEP = 1.05;

/** Lays out a garden page in the proportions of `picture`. A print cannot scroll, so it zooms out instead. */
export function layoutGardenPicture(figures: readonly Figure[], seed: number, picture: Size): SceneLayout {
  for (let zoom = 1; ; zoom *= ZOOM_OUT_STEP) {
    const size = { width: picture.width * zoom, height: picture.height * zoom };
    const layout = layoutScene({ ...size, seed, figures, pixelsPerUnit: PIXELS_PER_UNIT / zoom });
    if (layout.height <= size.height) return layout;
  }
}
