import { readFile } from 'node:fs/promises';
import { z } from 'zod';

import { deriveSpeciesId } from 'app/domain/species';

import { obtainPinnedFile } from '../pinnedFiles';
import { readTable } from '../tables';

export async function readPlates() {
  const manifest = JSON.parse(await readFile(await obtainPinnedFile('fugleramme/manifest.json'), 'utf8'));
  const geometry = JSON.parse(await readFile(await obtainPinnedFile('fugleramme/geometry.json'), 'utf8'));
  return readTable('illustrations.csv', z.object({ scientificName: z.string(), file: z.string() })).map(
    (row) => ({
      speciesId: deriveSpeciesId(row.scientificName),
      file: `fugleramme/${row.file}`,
      sourceWorkId: manifest[row.file].source as string,
      pose: manifest[row.file].pose as string,
      box: geometry[row.file].box as number[],
    }),
  );
}
