import type { BirdNameIndex } from '@songbough/contract';
import type { Database } from './database/schema';

/** The dependencies that route plugins receive as their options. */
export interface Services {
  readonly database: Database;
  readonly birdNames: BirdNameIndex;
}
