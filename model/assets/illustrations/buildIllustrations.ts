import { readFile } from 'node:fs/promises';
import path from 'node:path';
import pMap from 'p-map';
import sharp from 'sharp';

import { GENERATED_DIRECTORY } from '../paths';
import { obtainPinnedFile } from '../pinnedFiles';
import type { OutputFiles } from '../runStep';
import { readPlates } from './plates';
import { readSourceWorks } from './sourceWorks';

export async function buildIllustrations(): Promise<OutputFiles> {
  const out = new Map<string, string | Uint8Array>();
  const entries = await pMap(
    await readPlates(),
    async (plate) => {
      const bytes = await readFile(await obtainPinnedFile(plate.file));
      const meta = await sharp(bytes).metadata();
      const thumb = await sharp(bytes)
        .resize(256, 256, { fit: 'inside' })
        .webp({ effort: 0 })
        .toBuffer({ resolveWithObject: true });
      out.set(path.join(GENERATED_DIRECTORY, `details/${plate.speciesId}.webp`), bytes);
      out.set(path.join(GENERATED_DIRECTORY, `thumbnails/${plate.speciesId}.webp`), thumb.data);
      return `  '${plate.speciesId}': { detail: { source: require('./details/${plate.speciesId}.webp'), width: ${meta.width}, height: ${meta.height} }, thumbnail: { source: require('./thumbnails/${plate.speciesId}.webp'), width: ${thumb.info.width}, height: ${thumb.info.height} }, anchor: { x: 0.5, y: 0.92 }, sourceWorkId: ${JSON.stringify(plate.sourceWorkId)} },\n`;
    },
    { concurrency: 3 },
  );
  out.set(path.join(GENERATED_DIRECTORY, 'source-works.json'), JSON.stringify(await readSourceWorks()));
  out.set(
    path.join(GENERATED_DIRECTORY, 'illustrations.ts'),
    `export const illustrations = {\n${entries.join('')}};\n`,
  );
  return out;
}
