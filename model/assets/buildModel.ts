import { readFile } from 'node:fs/promises';
import { rewriteModel } from '../graph/rewriteModel';
import { BUNDLED_MODEL_PATH } from './paths';
import { obtainPinnedFile, STOCK_MODEL_FILE } from './pinnedFiles';
import type { OutputFiles } from './runStep';

export async function buildModel(): Promise<OutputFiles> {
  const stockModel = await readFile(await obtainPinnedFile(STOCK_MODEL_FILE));
  return new Map([[BUNDLED_MODEL_PATH, await rewriteModel(stockModel)]]);
}
