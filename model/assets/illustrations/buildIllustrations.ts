import path from 'node:path';
import pMap from 'p-map';
import type { SpeciesId } from 'app/domain/species';
import { GENERATED_DIRECTORY, ILLUSTRATION_INDEX_PATH } from '../paths';
import { startProgressBar } from '../progressBar';
import type { OutputFiles } from '../runStep';
import { createWorkerPool, MAX_WORKER_COUNT } from '../workerPool';
import type { EncodedImage } from './encodeImage';
import type { Point, Size } from './geometry';
import { obtainCutOutFile, readPlates, type Plate } from './plates';
import type { PlateImages, PlateTask } from './plateWorker';
import { readSourceWorks } from './sourceWorks';

/** Each worker's next plate is downloaded while it processes the current one. */
const CONCURRENT_PLATE_COUNT = 2 * MAX_WORKER_COUNT;
const IMAGES_PER_PLATE = 2;

export interface ImageRecord extends Size {
  /** Path relative to GENERATED_DIRECTORY. */
  readonly file: string;
}

export interface IllustrationRecord {
  readonly speciesId: SpeciesId;
  readonly detail: ImageRecord;
  readonly thumbnail: ImageRecord;
  readonly anchor: Point;
  readonly sourceWorkId: string;
}

export async function buildIllustrations(): Promise<OutputFiles> {
  const plates = await readPlates();
  const sourceWorks = await readSourceWorks();
  const outputFiles = new Map<string, string | Uint8Array>();
  const progressBar = startProgressBar('illustrations');
  const pool = createWorkerPool<PlateTask, PlateImages>(new URL('./plateWorker.ts', import.meta.url));

  function addImage(file: string, { webp, width, height }: EncodedImage): ImageRecord {
    outputFiles.set(path.join(GENERATED_DIRECTORY, file), webp);
    progressBar.update(outputFiles.size, plates.length * IMAGES_PER_PLATE);
    return { file, width, height };
  }

  async function addIllustration(plate: Plate): Promise<IllustrationRecord> {
    const { detail, thumbnail } = await pool.run({ plate, cutOutPath: await obtainCutOutFile(plate) });
    return {
      speciesId: plate.speciesId,
      detail: addImage(`details/${plate.speciesId}.webp`, detail),
      thumbnail: addImage(`thumbnails/${plate.speciesId}.webp`, thumbnail),
      anchor: thumbnail.anchor,
      sourceWorkId: plate.sourceWorkId,
    };
  }

  try {
    const records = await pMap(plates, addIllustration, { concurrency: CONCURRENT_PLATE_COUNT });
    return outputFiles
      .set(ILLUSTRATION_INDEX_PATH, JSON.stringify(records))
      .set(path.join(GENERATED_DIRECTORY, 'source-works.json'), JSON.stringify(sourceWorks))
      .set(path.join(GENERATED_DIRECTORY, 'illustrations.ts'), formatModule(records));
  } finally {
    progressBar.stop();
    await pool.destroy();
  }
}

/** Metro bundles only the files that a module requires by a literal path. */
function formatModule(records: readonly IllustrationRecord[]): string {
  const formatImage = ({ file, width, height }: ImageRecord): string =>
    `{ source: require('./${file}'), width: ${width}, height: ${height} }`;
  const entries = records.map(
    (record) => `  '${record.speciesId}': {
    detail: ${formatImage(record.detail)},
    thumbnail: ${formatImage(record.thumbnail)},
    anchor: ${JSON.stringify(record.anchor)},
    sourceWorkId: ${JSON.stringify(record.sourceWorkId)},
  },\n`,
  );
  return `export const illustrations = {\n${entries.join('')}};\n`;
}
