import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { deriveSpeciesId, type SpeciesId } from 'app/domain/species';
import { obtainPinnedFile } from '../pinnedFiles';
import { readTable } from '../tables';
import type { Tracing } from './eraseScenery';
import type { Point } from './geometry';

/** One species' cut-out and the tracing of its main bird. Coordinates are pixels of the cut-out. */
export interface Plate extends Tracing {
  readonly speciesId: SpeciesId;
  /** Key of the cut-out in Fugleramme's manifest. */
  readonly file: string;
  readonly sourceWorkId: string;
  /** Where the bird's feet meet a branch; the belly of a sitting or swimming bird. */
  readonly anchor: Point;
  /** Clockwise degrees that set a climbing or leaning bird on a level branch. */
  readonly rotation: number;
}

const manifestSchema = z.record(z.string(), z.object({ source: z.string() }));
const pointsSchema = z
  .string()
  .regex(/^-?\d+ -?\d+( -?\d+ -?\d+)*$/, 'expected pairs of integers separated by spaces')
  .transform((text) =>
    Array.from(text.matchAll(/(\S+) (\S+)/g), ([, x, y]) => ({ x: Number(x), y: Number(y) })),
  );
const tracingSchema = z.object({
  scientificName: z.string(),
  anchor: pointsSchema.transform(([point]) => point),
  rotation: z.coerce.number(),
  outline: pointsSchema,
  strokes: z
    .string()
    .transform((text) => text.split(';').filter(Boolean))
    .pipe(z.array(pointsSchema)),
});

export function obtainCutOutFile(plate: Plate): Promise<string> {
  return obtainPinnedFile(`fugleramme/${plate.file}`);
}

export async function readPlates(): Promise<Plate[]> {
  const manifestText = await readFile(await obtainPinnedFile('fugleramme/manifest.json'), 'utf8');
  const manifest = manifestSchema.parse(JSON.parse(manifestText));
  const tracings = readTable('illustration-tracings.csv', tracingSchema);
  const tracingsByName = new Map(tracings.map(({ scientificName, ...tracing }) => [scientificName, tracing]));

  const rows = readTable('illustrations.csv', z.object({ scientificName: z.string(), file: z.string() }));
  return rows.map(({ scientificName, file }) => {
    const tracing = tracingsByName.get(scientificName);
    if (!tracing) throw new Error(`data/illustration-tracings.csv has no row for "${scientificName}"`);
    return {
      ...tracing,
      speciesId: deriveSpeciesId(scientificName),
      file,
      sourceWorkId: manifest[file].source,
    };
  });
}
