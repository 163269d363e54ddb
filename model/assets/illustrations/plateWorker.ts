import sharp from 'sharp';
import { createDetail } from './createDetail';
import { createThumbnail, type Thumbnail } from './createThumbnail';
import type { EncodedImage } from './encodeImage';
import { isolateBird } from './isolateBird';
import type { Plate } from './plates';
import { readCutOut } from './readCutOut';

// Each core has its own worker and each plate is read once, so libvips' threads and cache only add overhead.
sharp.concurrency(1);
sharp.cache(false);

export interface PlateTask {
  readonly plate: Plate;
  readonly cutOutPath: string;
}

export interface PlateImages {
  readonly detail: EncodedImage;
  readonly thumbnail: Thumbnail;
}

export default async function createPlateImages({ plate, cutOutPath }: PlateTask): Promise<PlateImages> {
  const cutOut = await readCutOut(cutOutPath);
  const bird = await isolateBird(plate, cutOut);
  return { thumbnail: await createThumbnail(bird, plate.rotation), detail: await createDetail(cutOut, bird) };
}
