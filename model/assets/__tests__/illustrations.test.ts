import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import pMap from 'p-map';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { readBitmap } from '../illustrations/bitmap';
import { computeBounds } from '../illustrations/geometry';
import { readPlates } from '../illustrations/plates';
import { CATALOGUE_PATH, GENERATED_DIRECTORY, ILLUSTRATION_INDEX_PATH } from '../paths';
import { obtainPinnedFile } from '../pinnedFiles';

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));
const resolveImagePath = (image) => path.join(GENERATED_DIRECTORY, image.file);
const records = readJson(ILLUSTRATION_INDEX_PATH);
const sourceWorks = readJson(path.join(GENERATED_DIRECTORY, 'source-works.json'));

/** Returns the species ids of the `items` for which `isValid` resolves to false. */
async function listFailures(items, isValid) {
  const results = await pMap(items, isValid, { concurrency: 4 });
  return items.filter((_, index) => !results[index]).map(({ speciesId }) => speciesId);
}

describe('bundled illustrations', () => {
  it("are exactly the catalogue's 424", () => {
    const assetKeys = readJson(CATALOGUE_PATH).species.flatMap((bird) => bird.illustrationAsset ?? []);
    expect(records.map(({ speciesId }) => speciesId).sort()).toEqual(assetKeys.sort());
  });

  it('take at most 32 MB together', () => {
    const images = records.flatMap(({ detail, thumbnail }) => [detail, thumbnail]);
    const byteCount = images.reduce((sum, image) => sum + statSync(resolveImagePath(image)).size, 0);
    expect(byteCount).toBeLessThanOrEqual(32_000_000);
  });

  it.each([
    ['detail', 1000],
    ['thumbnail', 400],
  ])('have a transparent %s of the recorded size, at most %i px', async (kind, maxSide) => {
    const failures = await listFailures(records, async ({ [kind]: image }) => {
      const { width, height, hasAlpha } = await sharp(resolveImagePath(image)).metadata();
      return (
        hasAlpha && width === image.width && height === image.height && Math.max(width, height) <= maxSide
      );
    });
    expect(failures).toEqual([]);
  });

  it('touch a branch that passes through the anchor', async () => {
    const failures = await listFailures(records, async ({ thumbnail, anchor }) => {
      const row = {
        left: 0,
        top: Math.floor(anchor.y * (thumbnail.height - 1)),
        width: thumbnail.width,
        height: 1,
      };
      const { pixels } = await readBitmap(sharp(resolveImagePath(thumbnail)).extract(row));
      return pixels.some((value, offset) => offset % 4 === 3 && value > 64);
    });
    expect(failures).toEqual([]);
  });

  it('each credit a source work, and every listed work is used', () => {
    expect(new Set(records.map(({ sourceWorkId }) => sourceWorkId))).toEqual(
      new Set(sourceWorks.map(({ id }) => id)),
    );
  });

  it('have attributions without Markdown', () => {
    expect(sourceWorks.filter(({ attribution }) => /\*|\]\(|\n/.test(attribution))).toEqual([]);
  });
});

describe('tracings', () => {
  it("hold the centre of Fugleramme's box of the main bird, except where its companion was chosen", async () => {
    const geometry = readJson(await obtainPinnedFile('fugleramme/geometry.json'));
    const failures = await listFailures(await readPlates(), ({ file, outline, strokes }) => {
      const { box, cut } = geometry[file];
      const { left, top, width, height } = computeBounds([...outline, ...strokes.flat()]);
      const x = ((box[0] + box[2]) / 2) * cut[0];
      const y = ((box[1] + box[3]) / 2) * cut[1];
      return x > left && x < left + width && y > top && y < top + height;
    });
    // In these plates the boxed bird hangs, flies, hides behind leaves, or is the plainer of the pair.
    expect(failures).toEqual([
      'aegithalos-glaucogularis',
      'cisticola-exilis',
      'emberiza-aureola',
      'hypsipetes-leucocephalus',
      'ixobrychus-minutus',
      'loxia-leucoptera',
      'luscinia-svecica',
      'montifringilla-nivalis',
      'motacilla-maderaspatensis',
      'phylloscopus-proregulus',
      'pterocles-orientalis',
      'sylvia-atricapilla',
      'turdus-eunomus',
    ]);
  });
});
