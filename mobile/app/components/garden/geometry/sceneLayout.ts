import { clampValue, type Rect, type Size, type Span } from 'app/components/drawing/plane';
import { getLowerEdge, getUpperEdge } from 'app/components/garden/geometry/limb';
import {
  CAPTION_DEPTH,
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
const CELL_ASPECT_RATIO = 0.9;

/** The figure size at which `unit` is 1. */
const BASE_FIGURE_SIZE = 68;

/** Limits the geometric mean of a bird's width and height. */
const MAX_FIGURE_SIZE = 135;

const VERTICAL_MARGIN = 10;

/** The height that the trunk needs to bend from one row to the next, at a `unit` of 1. */
const MIN_BEND_HEIGHT = 36;

/** The least that a layout pass adds to a row's height, and to the upright part of its trunk. */
const HEIGHT_STEP = 4;
const UPRIGHT_DEPTH_STEP = 12;

/** Bounds the work for a viewport too small to hold any layout. A page usually needs about five passes. */
const MAX_PASS_COUNT = 60;

interface SceneOptions extends Size {
  readonly seed: number;
  readonly figures: readonly Figure[];
  /** No bird is drawn so large that its picture has fewer pixels than this per layout unit. */
  readonly pixelsPerUnit?: number;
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

/** Returns 5 for most phones, portrait tablets and portrait prints, so that they arrange a page alike. */
function getMaxColumnCount({ width, height }: Size): number {
  const fittingCount = Math.floor((width - 2 * PAGE_MARGIN - TRUNK_GAP) / MIN_CELL_WIDTH);
  const rowCount = Math.round(Math.sqrt((SLOTS_PER_PAGE * CELL_ASPECT_RATIO * height) / width));
  const proportionalCount = Math.ceil(SLOTS_PER_PAGE / clampValue(rowCount, 3, 6));
  return clampValue(fittingCount, 1, proportionalCount);
}

function getMetrics({ width, height }: SceneOptions, grid: SlotGrid): SceneMetrics {
  const cellWidth = (width - 2 * PAGE_MARGIN - TRUNK_GAP) / grid.columnCount;
  const rowHeight = height / grid.rows.length;
  // A page that must scroll anyway has no reason to shrink its birds.
  const heightLimit = rowHeight < MIN_ROW_HEIGHT ? BASE_FIGURE_SIZE : 0.72 * rowHeight;
  const figureSize = Math.min(MAX_FIGURE_SIZE, 0.92 * cellWidth, heightLimit);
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
  const commonHeight = remainingCount === 0 ? 0 : Math.min(maxHeight, remainingHeight / remainingCount);
  return minHeights.map((minHeight) => Math.max(minHeight, commonHeight));
}

/** Lower bounds for one row. The layout increases them until every figure fits. */
interface RowConstraints {
  minHeight: number;
  uprightDepth: number;
}

function getBottom(rects: readonly Rect[], { left, right }: Span): number {
  return Math.max(
    0,
    ...rects.filter(({ x, width }) => x < right && x + width > left).map(({ y, height }) => y + height),
  );
}

/** Places the figures row by row, each row under what the rows above occupy. */
function placeRows(
  { figures, pixelsPerUnit = 1 }: SceneOptions,
  skeleton: Skeleton,
  metrics: SceneMetrics,
  maxY: number,
): Placement[][] {
  const { trunk, perches } = skeleton;
  const rowCount = perches[perches.length - 1].rowIndex + 1;
  const rows: Placement[][] = [];

  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    const rectsAbove = rows.slice(-1).flat().flatMap(getOccupiedRects);
    const perchesAbove = perches.filter((perch) => perch.rowIndex === rowIndex - 1);
    const getMinY = (span: Span): number =>
      Math.max(
        VERTICAL_MARGIN / 2,
        getBottom(rectsAbove, span),
        ...perchesAbove
          .filter(({ left, right }) => left < span.right && right > span.left)
          .map(({ bough }) => getLowerEdge(bough, span)),
      );
    const context = {
      ...metrics,
      pixelsPerUnit,
      trunk,
      getMinY,
      maxY: rowIndex === rowCount - 1 ? maxY : null,
    };

    rows.push(
      perches
        .filter((perch) => perch.rowIndex === rowIndex)
        .flatMap((perch) => {
          const figure = figures.find(({ slot }) => slot === perch.slot);
          return figure ? [placeFigure(figure, { ...context, perch })] : [];
        }),
    );
  }
  return rows;
}

/** Returns how much taller a row must be for its figures to fit and its boughs to clear the row above. */
function getMissingHeight(rows: readonly Placement[][], rowIndex: number, { perches }: Skeleton): number {
  const rectsAbove = rows[rowIndex - 1]?.flatMap(getOccupiedRects) ?? [];
  return Math.max(
    ...rows[rowIndex].map((placement) => placement.missingHeight),
    ...perches
      .filter((perch) => perch.rowIndex === rowIndex)
      .map((perch) => getBottom(rectsAbove, perch) + VERTICAL_MARGIN - getUpperEdge(perch.bough, perch)),
  );
}

function touchesTrunk(placement: Placement): boolean {
  return placement.kind === 'bird' && placement.caption.touchesTrunk;
}

/**
 * Lays out a garden page. The result is taller than `options.height` when the figures cannot fit at their
 * minimum sizes.
 */
export function layoutScene(options: SceneOptions): SceneLayout {
  const { seed, width, figures, minSlotCount = 1 } = options;
  const slotCount = Math.max(minSlotCount, ...figures.map(({ slot }) => slot + 1));
  const grid = createSlotGrid(slotCount, getMaxColumnCount(options));
  const metrics = getMetrics(options, grid);
  const { figureSize, unit } = metrics;
  const captionHeight = clampValue(CAPTION_DEPTH * figureSize, 34, 60);

  const rowConstraints = grid.rows.map((): RowConstraints => ({
    minHeight: Math.max(MIN_ROW_HEIGHT, 1.15 * figureSize),
    uprightDepth: 32 * unit,
  }));
  let margins = 2 * VERTICAL_MARGIN;

  // Each pass either fits or increases a constraint.
  for (let passCount = 1; ; passCount += 1) {
    const minHeights = rowConstraints.map(({ minHeight }) => minHeight);
    const rowHeights = distributeHeight(minHeights, options.height - margins, 1.6 * figureSize);
    const contentHeight = rowHeights.reduce((sum, rowHeight) => sum + rowHeight, margins);
    const height = Math.max(options.height, Math.floor(contentHeight));

    // Spare height goes mostly under the rows, where it shows the trunk.
    let rowBottom = VERTICAL_MARGIN + 0.4 * (height - contentHeight);
    const rows = rowConstraints.map(({ uprightDepth }, rowIndex) => {
      rowBottom += rowHeights[rowIndex];
      return { y: rowBottom - captionHeight, uprightDepth };
    });
    const skeleton = createSkeleton({ seed, width, height, grid, rows, unit });
    const placedRows = placeRows(options, skeleton, metrics, height - VERTICAL_MARGIN);
    const placements = placedRows.flat();

    const bottom = getBottom(placements.flatMap(getOccupiedRects), { left: 0, right: width });
    const overflow = bottom + VERTICAL_MARGIN / 2 - height;
    const missingHeights = placedRows.map((_, rowIndex) => {
      const bendHeight = rowHeights[rowIndex] - (rows[rowIndex - 1]?.uprightDepth ?? 0);
      return Math.max(getMissingHeight(placedRows, rowIndex, skeleton), MIN_BEND_HEIGHT * unit - bendHeight);
    });
    const doesFit = overflow <= 0 && Math.max(...missingHeights) <= 0 && !placements.some(touchesTrunk);
    if (doesFit || passCount === MAX_PASS_COUNT) {
      return { ...skeleton, ...metrics, seed, width, height, placements };
    }

    if (overflow > 0) margins += overflow + HEIGHT_STEP;
    rowConstraints.forEach((constraints, rowIndex) => {
      const missingHeight = missingHeights[rowIndex];
      if (missingHeight > 0) constraints.minHeight = rowHeights[rowIndex] + missingHeight + HEIGHT_STEP;
      if (placedRows[rowIndex].some(touchesTrunk)) constraints.uprightDepth += UPRIGHT_DEPTH_STEP * unit;
    });
  }
}
