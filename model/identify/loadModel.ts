import { readFile } from 'node:fs/promises';
import { createCatalogue, type Catalogue, type CatalogueData } from 'app/domain/catalogue';
import type { Classifier } from 'app/recognition/classifier';
import { BUNDLED_MODEL_PATH, CATALOGUE_PATH } from '../assets/paths';
import { loadNodeClassifier } from '../runtime/loadNodeClassifier';

export interface LoadedModel {
  readonly catalogue: Catalogue;
  readonly classifier: Classifier;
}

/** Loads the generated catalogue and the model at `modelPath`, by default the one that the app bundles. */
export async function loadModel(modelPath = BUNDLED_MODEL_PATH): Promise<LoadedModel> {
  return {
    catalogue: createCatalogue(JSON.parse(await readFile(CATALOGUE_PATH, 'utf8')) as CatalogueData),
    classifier: await loadNodeClassifier(await readFile(modelPath)),
  };
}
