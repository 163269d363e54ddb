import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';
import type { IllustrationRecord, ImageRecord } from '../illustrations/buildIllustrations';
import type { Point, Size } from '../illustrations/geometry';
import { GENERATED_DIRECTORY, ILLUSTRATION_INDEX_PATH } from '../paths';

const COLUMN_COUNT = 7;
const ROW_COUNT = 5;
export const SHEET_CAPACITY = COLUMN_COUNT * ROW_COUNT;
const CELL_SIDE = 180;
const CAPTION_HEIGHT = 14;
const IMAGE_SIDE = CELL_SIDE - CAPTION_HEIGHT - 4;
/** The dark palette's paper, on which leftover halo and lost white plumage both show. */
const BACKGROUND_COLOUR = '#d6cfc3';

export async function readBundledImages(): Promise<IllustrationRecord[]> {
  return JSON.parse(await readFile(ILLUSTRATION_INDEX_PATH, 'utf8')) as IllustrationRecord[];
}

/** Stands each thumbnail on a branch that passes through its anchor. */
export function renderGardenSheet(records: readonly IllustrationRecord[]): Promise<Buffer> {
  return renderSheet(
    records.map(({ speciesId, thumbnail, anchor }) => ({ speciesId, image: thumbnail, anchor })),
  );
}

export function renderDetailSheet(records: readonly IllustrationRecord[]): Promise<Buffer> {
  return renderSheet(records.map(({ speciesId, detail }) => ({ speciesId, image: detail })));
}

interface Cell {
  readonly speciesId: string;
  readonly image: ImageRecord;
  readonly anchor?: Point;
}

async function renderSheet(cells: readonly Cell[]): Promise<Buffer> {
  const size: Size = {
    width: COLUMN_COUNT * CELL_SIDE,
    height: Math.ceil(cells.length / COLUMN_COUNT) * CELL_SIDE,
  };
  const shapes: string[] = [];
  const overlays: OverlayOptions[] = [];
  for (const [index, { speciesId, image, anchor }] of cells.entries()) {
    const cellLeft = (index % COLUMN_COUNT) * CELL_SIDE;
    const cellTop = Math.floor(index / COLUMN_COUNT) * CELL_SIDE;
    const { data, info } = await sharp(path.join(GENERATED_DIRECTORY, image.file))
      .resize(IMAGE_SIDE, IMAGE_SIDE, { fit: 'inside' })
      .raw()
      .toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    const left = cellLeft + Math.floor((CELL_SIDE - width) / 2);
    const top = cellTop + CELL_SIDE - CAPTION_HEIGHT - height;
    overlays.push({ input: data, raw: { width, height, channels }, left, top });
    if (anchor) {
      const branchY = top + anchor.y * height;
      shapes.push(
        `<path d="M${cellLeft + 8} ${branchY - 2}l${CELL_SIDE - 16} 1v4l${16 - CELL_SIDE} 3z" fill="#6b5340"/>`,
      );
    }
    shapes.push(`<text x="${cellLeft + CELL_SIDE / 2}" y="${cellTop + CELL_SIDE - 2}">${speciesId}</text>`);
  }

  const svg = `<svg width="${size.width}" height="${size.height}" font-family="sans-serif" font-size="10" text-anchor="middle">
    <rect width="100%" height="100%" fill="${BACKGROUND_COLOUR}"/>${shapes.join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).composite(overlays).jpeg({ quality: 92 }).toBuffer();
}
