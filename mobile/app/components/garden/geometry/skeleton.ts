import { clampValue, interpolateValue, type Size, type Span } from 'app/components/drawing/plane';
import { createRandom } from 'app/components/drawing/random';
import {
  findLimbPoint,
  type Limb,
  type LimbPoint,
  roundCorners,
  taperLimb,
} from 'app/components/garden/geometry/limb';
import { RANDOM_STREAMS } from 'app/components/garden/geometry/randomStreams';
import type { SlotGrid } from 'app/components/garden/geometry/slotGrid';

export const PAGE_MARGIN = 5;

/** Typical width that the trunk takes from a row, at a `unit` of 1. */
export const TRUNK_GAP = 20;

/** The trunk may narrow the cells on one side to this fraction of their mean width. */
const MIN_CELL_FRACTION = 0.88;
const MIN_SINGLE_CELL_FRACTION = 0.76;

type Direction = 1 | -1;

/** The part of a bough that belongs to one slot. */
export interface Perch extends Span {
  readonly slot: number;
  readonly rowIndex: number;
  readonly columnIndex: number;
  readonly bough: Limb;
  /** The direction along x in which the bough grows. */
  readonly direction: Direction;
  /** The y below which the trunk may bend under the perch. */
  readonly uprightBottom: number;
}

export interface Skeleton {
  readonly trunk: Limb;
  readonly boughs: readonly Limb[];
  /** In reading order. */
  readonly perches: readonly Perch[];
}

interface Row {
  /** The mean y of the row's boughs. */
  readonly y: number;
  /** How far below `y` the trunk stays upright, beside the row's names. */
  readonly uprightDepth: number;
}

interface SkeletonOptions extends Size {
  readonly seed: number;
  readonly grid: SlotGrid;
  readonly rows: readonly Row[];
  /** Scale of the tree's details: 1 on a full page, and larger when there are few birds. */
  readonly unit: number;
}

/** Where the trunk passes through a row. */
interface Crossing extends Row {
  readonly x: number;
  readonly halfGap: number;
  readonly leftCellCount: number;
}

/** Returns the x that the trunk would follow without birds: a leaning S-curve, mirrored on odd seeds. */
function createTrunkCurve({ seed, width, height }: SkeletonOptions): (y: number) => number {
  const random = createRandom(seed);
  const baseFraction = random.drawBetween(0.1, 0.3);
  const topFraction = baseFraction + random.drawBetween(0.25, 0.45);
  const sway = random.drawBetween(0.08, 0.12);
  const phase = random.drawBetween(0, 2 * Math.PI);

  return (y) => {
    const fraction =
      interpolateValue(topFraction, baseFraction, y / height) + sway * Math.sin(phase + (7 * y) / height);
    return width * (seed % 2 === 0 ? fraction : 1 - fraction);
  };
}

function findCrossing(x: number, row: Row, { seed, width, height, grid, unit }: SkeletonOptions): Crossing {
  const { columnCount, rows } = grid;
  const halfGap = TRUNK_GAP * unit * interpolateValue(0.28, 0.85, row.y / height);
  const inset = PAGE_MARGIN + halfGap;
  const minCellWidth =
    ((columnCount === 1 ? MIN_SINGLE_CELL_FRACTION : MIN_CELL_FRACTION) * (width - 2 * inset)) / columnCount;
  const hasOneCell = rows.length * columnCount === 1;
  const leftCellCount = hasOneCell
    ? seed % 2
    : clampValue(Math.round((x / width) * columnCount), 0, columnCount);
  const minX = inset + leftCellCount * minCellWidth;
  const maxX = width - inset - (columnCount - leftCellCount) * minCellWidth;
  return { ...row, x: clampValue(x, minX, maxX), halfGap, leftCellCount };
}

function createTrunk(crossings: readonly Crossing[], baseX: number, options: SkeletonOptions): Limb {
  const { seed, height, unit } = options;
  const random = createRandom(seed, RANDOM_STREAMS.trunk);
  const [top] = crossings;
  const leanDirection = seed % 2 === 0 ? 1 : -1;
  const base = { x: baseX, y: height + 40 * unit };

  // Two joints per row keep the trunk upright beside the names, and make it zigzag between rows.
  const joints = crossings.flatMap(({ x, y, uprightDepth }, index) => {
    const lean = clampValue(((crossings[index + 1] ?? base).x - x) * 0.15, -4, 4) + random.drawBetween(-2, 2);
    return [
      { x: x - lean * unit, y: y - 12 * unit },
      { x: x + lean * unit, y: y + uprightDepth },
    ];
  });
  const lowest = joints[joints.length - 1];
  const bend = {
    x: (lowest.x + base.x) / 2 - leanDirection * 0.16 * (base.y - lowest.y),
    y: (lowest.y + base.y) / 2,
  };

  const baseRadius = 17 * Math.sqrt(unit);
  const stem = [...joints, bend, base].reverse().map((point): LimbPoint => ({
    ...point,
    radius: interpolateValue(4.2 * unit, baseRadius, (point.y - top.y) / (base.y - top.y)),
  }));
  const leaderLength = Math.min(top.y - 12 * unit, 125 * unit);
  const leader = [0.4, 0.6, 0.82, 1].map((fraction, index) => {
    const rise = leaderLength * fraction;
    // Once above the birds' heads, the leader arches over them.
    const arch = 1.3 * Math.max(0, rise - 70 * unit);
    return {
      x:
        top.x +
        leanDirection * (arch + (index % 2 === 0 ? -1 : 1) * random.drawBetween(0.03, 0.08) * leaderLength),
      y: top.y - rise,
      radius: interpolateValue(4.6, 0.4, fraction) * unit,
    };
  });
  return roundCorners(roundCorners([...stem, ...leader]));
}

function createBough(
  trunk: Limb,
  rowIndex: number,
  direction: Direction,
  tipX: number,
  options: SkeletonOptions,
): Limb {
  const { seed, rows, unit } = options;
  const random = createRandom(seed, RANDOM_STREAMS.bough, rowIndex, direction);
  // Boughs on one side share a wave, shifted a little per row, so that the space between them stays usable.
  const phase =
    createRandom(seed, RANDOM_STREAMS.boughPhase, direction).drawBetween(0, 2 * Math.PI) + 0.9 * rowIndex;
  const slope = interpolateValue(-0.13, 0.02, rowIndex / rows.length);
  const meanY = rows[rowIndex].y + direction * (seed % 2 === 0 ? -7 : 7) * unit;

  const length = Math.abs(tipX - findLimbPoint(trunk, 'y', meanY).x);
  const getY = (distance: number): number =>
    meanY + slope * (distance - length / 2) + 6.5 * unit * Math.sin(phase + distance / (38 * unit));
  const root = findLimbPoint(trunk, 'y', getY(0) + 13 * unit);
  const reach = Math.abs(tipX - root.x);

  const jointCount = Math.max(3, Math.round(reach / (26 * unit)));
  const joints = Array.from({ length: jointCount }, (_, index) => {
    const isTip = index === jointCount - 1;
    const distance = (reach * (index + 1 + (isTip ? 0 : random.drawBetween(-0.25, 0.25)))) / jointCount;
    const kink = isTip ? -7 : (index % 2 === 0 ? -1 : 1) * random.drawBetween(0.5, 3.8);
    return { x: root.x + direction * distance, y: getY(distance) + kink * unit };
  });

  const baseRadius = Math.min(0.8 * root.radius, 2.6 * unit + reach / 95);
  const collar = { ...root, radius: Math.min(0.9 * root.radius, 1.5 * baseRadius) };
  return roundCorners([collar, ...taperLimb(joints, baseRadius, 0.55 * unit)]);
}

/** Builds the trunk and one or two boughs per row, and divides the boughs among the grid's slots. */
export function createSkeleton(options: SkeletonOptions): Skeleton {
  const { grid, rows, width, height } = options;
  const getTrunkX = createTrunkCurve(options);
  const crossings = rows.map((row) => findCrossing(getTrunkX(row.y), row, options));
  const trunk = createTrunk(crossings, getTrunkX(height), options);

  const perches = crossings.flatMap(({ x, y, uprightDepth, halfGap, leftCellCount }, rowIndex) => {
    const createPerches = (
      slots: readonly number[],
      { left, right }: Span,
      direction: Direction,
    ): Perch[] => {
      if (slots.length === 0) return [];
      const bough = createBough(trunk, rowIndex, direction, direction === 1 ? right : left, options);
      const cellWidth = (right - left) / slots.length;
      return slots.map((slot, index) => ({
        slot,
        rowIndex,
        columnIndex: grid.rows[rowIndex].indexOf(slot),
        bough,
        direction,
        uprightBottom: y + 0.6 * uprightDepth,
        left: left + index * cellWidth,
        right: left + (index + 1) * cellWidth,
      }));
    };

    const row = grid.rows[rowIndex];
    return [
      ...createPerches(row.slice(0, leftCellCount), { left: PAGE_MARGIN, right: x - halfGap }, -1),
      ...createPerches(row.slice(leftCellCount), { left: x + halfGap, right: width - PAGE_MARGIN }, 1),
    ];
  });

  return { trunk, perches, boughs: [...new Set(perches.map((perch) => perch.bough))] };
}
