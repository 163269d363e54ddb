import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { readBitmap } from '../illustrations/bitmap';
import { createDetail } from '../illustrations/createDetail';
import { createThumbnail } from '../illustrations/createThumbnail';
import { isolateBird } from '../illustrations/isolateBird';
import { APP_PAPER, balancePaper } from '../illustrations/paper';

const SCANNED_PAPER = '#fdf6e9';
/** Centred on (250, 200), 300 px wide and 160 px high. */
const DARK_BODY = '<ellipse cx="250" cy="200" rx="150" ry="80" fill="#503020"/>';
/** The same shape, whose lower half is the bare paper without a contour. */
const WHITE_BELLIED_BODY = '<path d="M100 200A150 80 0 0 1 400 200Z" fill="#503020"/>';
const LEGS = '<path d="M220 280V380M280 280V380" stroke="#302010" stroke-width="5"/>';
const GROUND = '<rect x="60" y="340" width="380" height="80" fill="#c8b080"/>';
const REED = '<rect x="240" y="30" width="20" height="130" fill="#80a060"/>';

/** A tracing that is 5 px too narrow at the sides and 5 px too wide at the top. */
const PLATE = {
  outline: Array.from({ length: 16 }, (_, index) => ({
    x: 250 + 145 * Math.cos((index * Math.PI) / 8),
    y: 198 + 83 * Math.sin((index * Math.PI) / 8),
  })),
  strokes: [220, 280].map((x) => [
    { x, y: 275 },
    { x, y: 380 },
  ]),
  anchor: { x: 250, y: 380 },
};

async function drawCutOut(...shapes) {
  const halo = `<rect x="10" y="10" width="480" height="430" fill="${SCANNED_PAPER}"/>`;
  const bitmap = await readBitmap(
    sharp(Buffer.from(`<svg width="500" height="450">${halo}${shapes.join('')}</svg>`)),
  );
  balancePaper(bitmap);
  return { ...bitmap, scale: 1 };
}

const readPixel = ({ pixels, width }, x, y) => [
  ...pixels.subarray((y * width + x) * 4, (y * width + x + 1) * 4),
];
const readAlpha = (bitmap, x, y) => readPixel(bitmap, x, y)[3];

describe('balancePaper', () => {
  it("gives the scanned paper the colour of the app's", async () => {
    expect(readPixel(await drawCutOut(DARK_BODY), 20, 20)).toEqual([...APP_PAPER, 255]);
  });
});

describe('isolateBird', async () => {
  const bird = await isolateBird(PLATE, await drawCutOut(GROUND, REED, LEGS, DARK_BODY));

  it("cuts scenery at the bird's edge, inside a tracing that is too wide", () => {
    expect([bird.coversPixel(250, 117), bird.coversPixel(250, 124)]).toEqual([false, true]);
  });

  it('keeps what lies outside a tracing that is too narrow', () => {
    expect(bird.coversPixel(103, 200)).toBe(true);
  });

  it('keeps a leg but not the ground behind it', () => {
    expect([bird.coversPixel(220, 360), bird.coversPixel(226, 360)]).toEqual([true, false]);
  });

  it('keeps white plumage that has no contour', async () => {
    const whiteBird = await isolateBird(PLATE, await drawCutOut(LEGS, WHITE_BELLIED_BODY));
    expect([whiteBird.coversPixel(250, 270), whiteBird.coversPixel(250, 295)]).toEqual([true, false]);
  });
});

describe('createThumbnail', async () => {
  const bird = await isolateBird(PLATE, await drawCutOut(GROUND, LEGS, DARK_BODY));

  it.each([
    [0, { x: 0.5, y: 1 }],
    [90, { x: 0, y: 0.5 }],
  ])('puts the anchor at the feet of a bird rotated by %i degrees', async (rotation, { x, y }) => {
    const { anchor } = await createThumbnail(bird, rotation);
    expect(anchor).toEqual({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });
  });
});

describe('createDetail', async () => {
  const cutOut = await drawCutOut(GROUND, LEGS, WHITE_BELLIED_BODY);
  await createDetail(cutOut, await isolateBird(PLATE, cutOut));

  it.each([
    ['erases the halo', 20, 20, 0],
    ['erases the paper that the legs enclose', 250, 320, 0],
    ['keeps the scenery', 100, 400, 255],
    ['keeps white plumage', 250, 250, 255],
  ])('%s', (_behaviour, x, y, expectedAlpha) => {
    expect(readAlpha(cutOut, x, y)).toBe(expectedAlpha);
  });
});
