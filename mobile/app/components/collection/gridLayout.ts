import { splitIntoChunks } from 'app/domain/chunks';
import type { CollectionEntry, CollectionSection } from 'app/domain/collection';
import { MAX_CONTENT_WIDTH, SPACING } from 'app/theme/metrics';

export const GRID_GAP = SPACING.md;

const MIN_TILE_SIZE = 88;

export type GridItem = { readonly key: string } & (
  | { readonly kind: 'header'; readonly section: CollectionSection }
  | { readonly kind: 'row'; readonly entries: readonly CollectionEntry[]; readonly isFirstRow: boolean }
);

/** Three columns on a phone and five on a tablet; fewer under large text, so that names keep their room. */
export function computeGridMetrics(
  windowWidth: number,
  fontScale: number,
): { columnCount: number; tileSize: number } {
  const maxColumnCount = windowWidth < MAX_CONTENT_WIDTH ? 3 : 5;
  const width = Math.min(windowWidth, MAX_CONTENT_WIDTH) - GRID_GAP;
  const fittingColumnCount = Math.floor(width / (MIN_TILE_SIZE * fontScale + GRID_GAP));
  const columnCount = Math.min(maxColumnCount, Math.max(2, fittingColumnCount));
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
