import sharp from 'sharp';
import { createThumbnail } from '../illustrations/createThumbnail';
import { formatSvgPoints } from '../illustrations/geometry';
import { BIRD_SIDE, isolateBird } from '../illustrations/isolateBird';
import { obtainCutOutFile, type Plate } from '../illustrations/plates';
import { readCutOut } from '../illustrations/readCutOut';

const GRID_SPACING = 100;

/** Draws the plate's tracing and a pixel grid over its cut-out, beside the thumbnail that results. */
export async function renderTracing(plate: Plate): Promise<Buffer> {
  const cutOutPath = await obtainCutOutFile(plate);
  const { width, height } = await sharp(cutOutPath).metadata();
  const thumbnail = await createThumbnail(
    await isolateBird(plate, await readCutOut(cutOutPath)),
    plate.rotation,
  );

  const grid = Array.from({ length: Math.max(width, height) / GRID_SPACING }, (_, index) => {
    const offset = index * GRID_SPACING;
    return `<path d="M${offset} 0V${height}M0 ${offset}H${width}" stroke="#0004"/>
      <text x="${offset + 2}" y="14">${offset}</text><text x="2" y="${offset - 2}">${offset}</text>`;
  });
  const strokes = plate.strokes.map((stroke) => `<polyline points="${formatSvgPoints(stroke)}"/>`);
  const svg = `<svg width="${width}" height="${height}" font-family="sans-serif" font-size="14">
    ${grid.join('')}
    <polygon points="${formatSvgPoints(plate.outline)}" fill="none" stroke="red" stroke-width="2"/>
    <g fill="none" stroke="blue" stroke-width="2">${strokes.join('')}</g>
    <circle cx="${plate.anchor.x}" cy="${plate.anchor.y}" r="7" fill="lime"/>
  </svg>`;

  const size = { width: width + BIRD_SIDE, height: Math.max(height, BIRD_SIDE) };
  return sharp({ create: { ...size, channels: 3, background: '#a9c0cf' } })
    .composite([
      { input: cutOutPath, left: 0, top: 0 },
      { input: Buffer.from(svg), left: 0, top: 0 },
      { input: Buffer.from(thumbnail.webp), left: width, top: 0 },
    ])
    .jpeg({ quality: 92 })
    .toBuffer();
}
