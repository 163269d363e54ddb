import { createSlotGrid } from 'app/components/garden/geometry/slotGrid';
import { SLOTS_PER_PAGE } from 'app/domain/card';

const SLOTS = Array.from({ length: SLOTS_PER_PAGE }, (_, slot) => slot);

test.each([3, 4, 5, 7])('has one cell for each slot of a full page of %i columns', (maxColumnCount) => {
  const slots = createSlotGrid(SLOTS_PER_PAGE, maxColumnCount).rows.flat();

  expect(slots.sort((first, second) => first - second).slice(0, SLOTS_PER_PAGE)).toEqual(SLOTS);
});

test.each([3, 4, 5, 7])('never exceeds %i columns', (maxColumnCount) => {
  expect(createSlotGrid(SLOTS_PER_PAGE, maxColumnCount).columnCount).toBeLessThanOrEqual(maxColumnCount);
});

test('has two rows and two columns for three slots', () => {
  expect(createSlotGrid(3, 5).rows).toEqual([
    [0, 2],
    [1, 3],
  ]);
});

test('keeps each slot in its row and column as it grows', () => {
  const fullRows = createSlotGrid(SLOTS_PER_PAGE, 5).rows;

  for (const slot of SLOTS) {
    const { rows, columnCount } = createSlotGrid(slot + 1, 5);
    expect(rows).toEqual(fullRows.slice(0, rows.length).map((row) => row.slice(0, columnCount)));
  }
});
