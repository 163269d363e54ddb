import path from 'node:path';
import type { SpeciesId } from 'app/domain/species';
import pMap from 'p-map';
import sharp from 'sharp';
import { GENERATED_DIRECTORY, ILLUSTRATION_INDEX_PATH } from '../paths';
import { startProgressBar } from '../progressBar';
import type { OutputFiles } from '../runStep';
import { createDetail } from './createDetail';
import { createThumbnail } from './createThumbnail';
import type { EncodedImage } from './encodeImage';
import type { Point, Size } from './geometry';
import { isolateBird } from './isolateBird';
import { readPlates, type Plate } from './plates';
import { readCutOut } from './readCutOut';
import { readSourceWorks } from './sourceWorks';

/** Enough plates in flight that downloads, libvips' threads and the main thread all stay busy. */
const CONCURRENT_PLATE_COUNT = 8;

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
  // Plates run side by side and each is read once, so threads within an image and a cache only add overhead.
  sharp.concurrency(1);
  sharp.cache(false);

  const plates = await readPlates();
  const sourceWorks = await readSourceWorks();
  const outputFiles = new Map<string, string | Uint8Array>();
  const progressBar = startProgressBar('illustrations');

  function addImage(file: string, { webp, width, height }: EncodedImage): ImageRecord {
    outputFiles.set(path.join(GENERATED_DIRECTORY, file), webp);
    progressBar.update(outputFiles.size, plates.length * 2);
    return { file, width, height };
  }

  async function addIllustration(plate: Plate): Promise<IllustrationRecord> {
    const cutOut = await readCutOut(plate);
    const bird = await isolateBird(plate, cutOut);
    const thumbnail = await createThumbnail(bird, plate.rotation);
    return {
      speciesId: plate.speciesId,
      detail: addImage(`details/${plate.speciesId}.webp`, await createDetail(cutOut, bird)),
      thumbnail: addImage(`thumbnails/${plate.speciesId}.webp`, thumbnail),
      anchor: thumbnail.anchor,
      sourceWorkId: plate.sourceWorkId,
    };
  }

  const records = await pMap(plates, addIllustration, { concurrency: CONCURRENT_PLATE_COUNT }).finally(
    progressBar.stop,
  );
  return outputFiles
    .set(ILLUSTRATION_INDEX_PATH, JSON.stringify(records))
    .set(path.join(GENERATED_DIRECTORY, 'source-works.json'), JSON.stringify(sourceWorks))
    .set(path.join(GENERATED_DIRECTORY, 'illustrations.ts'), formatModule(records));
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
