import { readFile } from 'node:fs/promises';
import type { Catalogue } from 'app/domain/catalogue';
import type { Classifier } from 'app/recognition/classifier';
import { readCatalogue } from '../assets/catalogue/readCatalogue';
import { BUNDLED_MODEL_PATH } from '../assets/paths';
import { loadNodeClassifier } from '../runtime/loadNodeClassifier';

export interface LoadedModel {
  readonly catalogue: Catalogue;
  readonly classifier: Classifier;
}

/** Loads the generated catalogue and the model at `modelPath`, by default the one that the app bundles. */
export async function loadModel(modelPath = BUNDLED_MODEL_PATH): Promise<LoadedModel> {
  return {
    catalogue: await readCatalogue(),
    classifier: await loadNodeClassifier(await readFile(modelPath)),
  };
}
