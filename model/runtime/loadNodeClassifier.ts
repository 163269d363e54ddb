import type { Classifier } from 'app/recognition/classifier';
import { compileClassifier } from './compileClassifier';
import { initializeLiteRt } from './initializeLiteRt';

export async function loadNodeClassifier(modelBytes: Uint8Array): Promise<Classifier> {
  await initializeLiteRt();
  return compileClassifier(modelBytes);
}
