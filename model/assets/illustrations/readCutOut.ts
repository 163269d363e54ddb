import sharp from 'sharp';
import { readBitmap, type Bitmap } from './bitmap';
import { balancePaper } from './paper';

export const DETAIL_MAX_SIDE = 1000;

export interface CutOut extends Bitmap {
  /** Size of this bitmap relative to the source file. */
  readonly scale: number;
}

/** Decodes a cut-out at detail size, white-balanced to the app's paper. */
export async function readCutOut(cutOutPath: string): Promise<CutOut> {
  const image = sharp(cutOutPath);
  const { width: sourceWidth } = await image.metadata();
  const bitmap = await readBitmap(
    image.resize(DETAIL_MAX_SIDE, DETAIL_MAX_SIDE, { fit: 'inside', withoutEnlargement: true }),
  );
  balancePaper(bitmap);
  return { ...bitmap, scale: bitmap.width / sourceWidth };
}
