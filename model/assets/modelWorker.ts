import { readFile } from 'node:fs/promises';
import { rewriteModel } from '../graph/rewriteModel';

export default async function rewriteModelFile(stockModelPath: string): Promise<Uint8Array> {
  return rewriteModel(await readFile(stockModelPath));
}
