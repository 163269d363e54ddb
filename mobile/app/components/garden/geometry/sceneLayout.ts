import { clampValue, type Size, type Span } from 'app/components/drawing/plane';
import { getLowerEdge } from 'app/components/garden/geometry/limb';
import {
  type Figure,
  getOccupiedRects,
  MIN_FONT_SIZE,
  placeFigure,
  type Placement,
} from 'app/components/garden/geometry/placement';
import {
  createSkeleton,
  PAGE_MARGIN,
  type Skeleton,
  TRUNK_GAP,
} from 'app/components/garden/geometry/skeleton';
import { createSlotGrid, type SlotGrid } from 'app/components/garden/geometry/slotGrid';
import { SLOTS_PER_PAGE } from 'app/domain/card';

/** Leaves five characters a line in the narrowest cell. */
const MIN_CELL_WIDTH = 66;
const MIN_ROW_HEIGHT = 84;
const CELL_ASPECT_RATIO = 0.76;

/** The figure size at which `unit` is 1. */
const BASE_FIGURE_SIZE = 68;

/** A larger bird would show the pixels of its thumbnail. */
const DEFAULT_MAX_FIGURE_SIZE = 135;

const VERTICAL_MARGIN = 10;

export interface SceneOptions extends Size {
  readonly seed: number;
  readonly figures: readonly Figure[];
  /** Limits the geometric mean of a bird's width and height. */
  readonly maxFigureSize?: number;
  /** The tree has a perch for at least this many slots, occupied or not. */
  readonly minSlotCount?: number;
}

interface SceneMetrics {
  readonly figureSize: number;
  readonly fontSize: number;
  readonly unit: number;
}

export interface SceneLayout extends Size, Skeleton, SceneMetrics {
  readonly seed: number;
  /** In reading order. */
  readonly placements: readonly Placement[];
}

function getMaxColumnCount({ width, height }: Size): number {
  const fittingCount = Math.floor((width - 2 * PAGE_MARGIN - TRUNK_GAP) / MIN_CELL_WIDTH);
  const proportionalCount = Math.round(Math.sqrt((SLOTS_PER_PAGE * width) / (height * CELL_ASPECT_RATIO)));
  return Math.max(1, Math.min(fittingCount, Math.max(5, proportionalCount)));
}

function getMetrics(
  { width, height, maxFigureSize = DEFAULT_MAX_FIGURE_SIZE }: SceneOptions,
  grid: SlotGrid,
): SceneMetrics {
  const cellWidth = (width - 2 * PAGE_MARGIN - TRUNK_GAP) / grid.columnCount;
  const rowHeight = Math.max(MIN_ROW_HEIGHT, height / grid.rows.length);
  const figureSize = Math.min(maxFigureSize, 0.92 * cellWidth, 0.72 * rowHeight);
  const unit = Math.max(1, figureSize / BASE_FIGURE_SIZE) ** 0.8;
  return { figureSize, unit, fontSize: MIN_FONT_SIZE * unit ** 0.62 };
}

/** Raises the lowest of `minHeights` evenly, until their sum reaches `totalHeight` or they reach `maxHeight`. */
function distributeHeight(minHeights: readonly number[], totalHeight: number, maxHeight: number): number[] {
  let remainingHeight = totalHeight;
  let remainingCount = minHeights.length;
  for (const minHeight of [...minHeights].sort((first, second) => second - first)) {
    if (minHeight <= remainingHeight / remainingCount) break;
    remainingHeight -= minHeight;
    remainingCount -= 1;
  }
  const level = remainingCount === 0 ? 0 : Math.min(maxHeight, remainingHeight / remainingCount);
  return minHeights.map((minHeight) => Math.max(minHeight, level));
}

function placeFigures(
  figures: readonly Figure[],
  { trunk, perches }: Skeleton,
  metrics: SceneMetrics,
  height: number,
): Placement[] {
  const placements: Placement[] = [];

  for (const perch of perches) {
    const figure = figures.find(({ slot }) => slot === perch.slot);
    if (!figure) continue;

    const getCeiling = ({ left, right }: Span): number =>
      Math.max(
        VERTICAL_MARGIN / 2,
        ...perches
          .filter(
            (other) => other.rowIndex === perch.rowIndex - 1 && other.left < right && other.right > left,
          )
          .map((other) => getLowerEdge(other.bough, { left, right })),
        ...placements
          .flatMap(getOccupiedRects)
          .filter((rect) => rect.x < right && rect.x + rect.width > left)
          .map((rect) => rect.y + rect.height),
      );
    const isLastRow = perch.rowIndex === perches[perches.length - 1].rowIndex;
    const floor = isLastRow ? height - VERTICAL_MARGIN : null;
    placements.push(placeFigure(figure, { ...metrics, perch, trunk, getCeiling, floor }));
  }
  return placements;
}

function layoutRows(
  options: SceneOptions,
  grid: SlotGrid,
  metrics: SceneMetrics,
  rowHeights: readonly number[],
): SceneLayout {
  const { seed, width, figures } = options;
  const rowsHeight = rowHeights.reduce((sum, rowHeight) => sum + rowHeight);
  const height = Math.max(options.height, Math.floor(rowsHeight + 2 * VERTICAL_MARGIN));

  // Spare height goes mostly under the rows, where it shows the trunk.
  let rowBottom = VERTICAL_MARGIN + 0.4 * (height - rowsHeight - 2 * VERTICAL_MARGIN);
  const captionHeight = clampValue(0.42 * metrics.figureSize, 34, 60);
  const rowYs = rowHeights.map((rowHeight) => (rowBottom += rowHeight) - captionHeight);

  const skeleton = createSkeleton({ seed, width, height, grid, rowYs, unit: metrics.unit });
  const placements = placeFigures(figures, skeleton, metrics, height);
  const bottoms = placements.flatMap(getOccupiedRects).map((rect) => rect.y + rect.height + 2);
  return { ...skeleton, ...metrics, seed, width, height: Math.max(height, ...bottoms), placements };
}

/**
 * Lays out a garden page. The result is taller than `options.height` when the figures cannot fit at their
 * minimum sizes.
 */
export function layoutScene(options: SceneOptions): SceneLayout {
  const { figures, height, minSlotCount = 1 } = options;
  const slotCount = Math.max(minSlotCount, ...figures.map(({ slot }) => slot + 1));
  const grid = createSlotGrid(slotCount, getMaxColumnCount(options));
  const metrics = getMetrics(options, grid);
  const minRowHeights = grid.rows.map(() => Math.max(MIN_ROW_HEIGHT, 1.15 * metrics.figureSize));

  for (;;) {
    const rowHeights = distributeHeight(
      minRowHeights,
      height - 2 * VERTICAL_MARGIN,
      1.6 * metrics.figureSize,
    );
    const layout = layoutRows(options, grid, metrics, rowHeights);
    const undersized = layout.placements.filter(({ missingHeight }) => missingHeight > 0);
    if (undersized.length === 0) return layout;

    for (const { slot, missingHeight } of undersized) {
      const rowIndex = grid.rows.findIndex((row) => row.includes(slot));
      minRowHeights[rowIndex] = Math.max(minRowHeights[rowIndex], rowHeights[rowIndex] + missingHeight + 1);
    }
  }
}
