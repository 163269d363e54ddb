import { splitIntoChunks } from 'app/domain/chunks';

/** Rows per bulk statement: few native round trips, and no long pause of the JavaScript thread. */
const BATCH_SIZE = 500;

export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  return splitIntoChunks(rows, BATCH_SIZE);
}
