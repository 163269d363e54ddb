import { SLOTS_PER_PAGE } from 'app/domain/card';

export interface SlotGrid {
  readonly columnCount: number;
  /** Slot indexes by row, top to bottom and left to right. An index may exceed the page's last slot. */
  readonly rows: readonly (readonly number[])[];
}

/**
 * Returns the smallest grid that holds `slotCount` slots. The grid grows by whole rows and columns, so a page
 * with few birds draws them large, and a slot keeps its row and column as the garden fills.
 */
export function createSlotGrid(slotCount: number, maxColumnCount: number): SlotGrid {
  const maxRowCount = Math.ceil(SLOTS_PER_PAGE / maxColumnCount);
  const rows = [[0]];
  let columnCount = 1;

  while (rows.length * columnCount < slotCount) {
    const nextSlot = rows.length * columnCount;
    if ((rows.length + 1) / maxRowCount <= (columnCount + 1) / maxColumnCount) {
      rows.push(Array.from({ length: columnCount }, (_, columnIndex) => nextSlot + columnIndex));
    } else {
      rows.forEach((row, rowIndex) => row.push(nextSlot + rowIndex));
      columnCount += 1;
    }
  }
  return { columnCount, rows };
}
