import { readFile } from 'node:fs/promises';
import { type Catalogue, type CatalogueData, createCatalogue } from 'app/domain/catalogue';
import { CATALOGUE_PATH } from '../paths';

/** Reads the output of the `catalogue` step. */
export async function readCatalogue(): Promise<Catalogue> {
  return createCatalogue(JSON.parse(await readFile(CATALOGUE_PATH, 'utf8')) as CatalogueData);
}
