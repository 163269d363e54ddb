import { clampValue } from 'app/components/drawing/plane';
import { splitIntoChunks } from 'app/domain/chunks';
import type { CollectionEntry, CollectionSection } from 'app/domain/collection';
import { MAX_CONTENT_WIDTH, SPACING } from 'app/theme/metrics';

export const GRID_GAP = SPACING.md;

const MIN_TILE_SIZE = 88;
const MIN_COLUMN_COUNT = 2;
const PHONE_COLUMN_COUNT = 3;
const TABLET_COLUMN_COUNT = 5;

export type GridItem = { readonly key: string } & (
  | { readonly kind: 'header'; readonly section: CollectionSection }
  | { readonly kind: 'row'; readonly entries: readonly CollectionEntry[]; readonly isFirstRow: boolean }
);

/** A large `fontScale` reduces the column count, so that names still fit their tiles. */
export function computeGridMetrics(
  windowWidth: number,
  fontScale: number,
): { columnCount: number; tileSize: number } {
  const maxColumnCount = windowWidth < MAX_CONTENT_WIDTH ? PHONE_COLUMN_COUNT : TABLET_COLUMN_COUNT;
  const width = Math.min(windowWidth, MAX_CONTENT_WIDTH) - GRID_GAP;
  const fittingColumnCount = Math.floor(width / (MIN_TILE_SIZE * fontScale + GRID_GAP));
  const columnCount = clampValue(fittingColumnCount, MIN_COLUMN_COUNT, maxColumnCount);
  return { columnCount, tileSize: width / columnCount - GRID_GAP };
}

/** Flattens `sections` into list items. `headerIndexes` holds the item index of each section's header. */
export function buildGridItems(
  sections: readonly CollectionSection[],
  columnCount: number,
): { items: GridItem[]; headerIndexes: number[] } {
  const items: GridItem[] = [];
  const headerIndexes: number[] = [];
  for (const section of sections) {
    headerIndexes.push(items.length);
    items.push({ kind: 'header', key: section.key, section });
    for (const [rowIndex, entries] of splitIntoChunks(section.entries, columnCount).entries()) {
      items.push({ kind: 'row', key: `${section.key}/${rowIndex}`, entries, isFirstRow: rowIndex === 0 });
    }
  }
  return { items, headerIndexes };
}
