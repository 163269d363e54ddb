import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export function resolveRepositoryPath(...segments: string[]): string {
  return path.resolve(REPOSITORY_DIRECTORY, ...segments);
}

export const CACHE_DIRECTORY = resolveRepositoryPath('.cache/assets');
export const GENERATED_DIRECTORY = resolveRepositoryPath('mobile/app/assets/generated');
/** `CatalogueData` as JSON. */
export const CATALOGUE_PATH = path.join(GENERATED_DIRECTORY, 'catalogue.json');
/** The model that the app bundles. */
export const BUNDLED_MODEL_PATH = path.join(GENERATED_DIRECTORY, 'model.tflite');
export const BIRD_NAMES_PATH = resolveRepositoryPath('server/generated/bird-names.json');
/** `IllustrationRecord[]` as JSON, for tools and tests. The app reads the module beside it. */
export const ILLUSTRATION_INDEX_PATH = path.join(GENERATED_DIRECTORY, 'illustration-index.json');
