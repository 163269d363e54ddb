import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { buildIdentity } from '../buildIdentity';
import { readBitmap } from '../illustrations/bitmap';
import { GENERATED_DIRECTORY } from '../paths';

const outputFiles = await buildIdentity();
const openImage = (fileName) => sharp(outputFiles.get(path.join(GENERATED_DIRECTORY, fileName)));

/** Returns the distance from the image's centre of each visible pixel. */
async function listVisibleRadii(fileName) {
  const { pixels, width, height } = await readBitmap(openImage(fileName));
  const radii = [];
  for (let index = 0; index < width * height; index++) {
    if (pixels[index * 4 + 3] > 8)
      radii.push(Math.hypot((index % width) - width / 2, index / width - height / 2));
  }
  return radii;
}

describe('identity', () => {
  it('renders the iOS icon at 1024 px without an alpha channel', async () => {
    expect(await openImage('icon.png').metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });

  it('fills the corners of the iOS icon with the sky', async () => {
    const { pixels } = await readBitmap(openImage('icon.png'));
    expect([...pixels.subarray(0, 3)]).toEqual([0x16, 0x3f, 0x46]);
  });

  it.each(['adaptive-icon.png', 'monochrome-icon.png'])(
    "keeps %s within Android's safe zone",
    async (fileName) => {
      const radii = await listVisibleRadii(fileName);
      expect(radii.length).toBeGreaterThan(10_000);
      expect(radii.filter((radius) => radius > (1024 * 33) / 108)).toHaveLength(0);
    },
  );

  it('leaves the sky out of the monochrome icon', async () => {
    const monochromeArea = (await listVisibleRadii('monochrome-icon.png')).length;
    expect(monochromeArea).toBeLessThan((await listVisibleRadii('adaptive-icon.png')).length / 2);
  });
});
