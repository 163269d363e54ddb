import { readFile } from 'node:fs/promises';
import type { BirdName } from '@songbough/contract';

/** Loads the catalogue's names, which `npm run assets -- catalogue` generates. */
export async function loadBirdNames(): Promise<BirdName[]> {
  return JSON.parse(await readFile(new URL('../generated/bird-names.json', import.meta.url), 'utf8'));
}
