import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

const manifestSchema = z.array(
  z.object({ file: z.string(), scientificName: z.string().nullish(), category: z.string().nullish() }),
);

export interface LabelledClip {
  /** Path relative to the set's directory. Its first segment is `birds`, `calls` or `no-bird`. */
  readonly file: string;
  readonly filePath: string;
  readonly scientificName: string | null;
  /** What a clip without a bird holds, such as `wind`. */
  readonly category: string | null;
}

export async function readLabelledSet(directory: string): Promise<LabelledClip[]> {
  const manifest: unknown = JSON.parse(await readFile(path.join(directory, 'clips.json'), 'utf8'));
  return manifestSchema.parse(manifest).map(({ file, scientificName, category }) => ({
    file,
    filePath: path.join(directory, file),
    scientificName: scientificName ?? null,
    category: category ?? null,
  }));
}
