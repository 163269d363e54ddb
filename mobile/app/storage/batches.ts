/** Rows per bulk statement: few native round trips, and no long pause of the JavaScript thread. */
const BATCH_SIZE = 250;

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, batchIndex) =>
    items.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE),
  );
}
