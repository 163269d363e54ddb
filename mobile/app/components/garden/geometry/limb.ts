import {
  clampValue,
  getDistance,
  interpolateValue,
  type Point,
  type Span,
} from 'app/components/drawing/plane';

export interface LimbPoint extends Point {
  readonly radius: number;
}

/** The centre line of a trunk, bough or twig, from its base to its tip. */
export type Limb = readonly LimbPoint[];

/** Small, so that limbs keep the angular joints of an old plum tree. */
const CORNER_CUT_FRACTION = 0.2;

export function interpolateLimbPoint(start: LimbPoint, end: LimbPoint, fraction: number): LimbPoint {
  return {
    x: interpolateValue(start.x, end.x, fraction),
    y: interpolateValue(start.y, end.y, fraction),
    radius: interpolateValue(start.radius, end.radius, fraction),
  };
}

/** Applies one pass of Chaikin's corner cutting. */
export function roundCorners(limb: Limb): Limb {
  return limb.flatMap((point, index) =>
    index === 0 || index === limb.length - 1
      ? [point]
      : [
          interpolateLimbPoint(point, limb[index - 1], CORNER_CUT_FRACTION),
          interpolateLimbPoint(point, limb[index + 1], CORNER_CUT_FRACTION),
        ],
  );
}

export function taperLimb(points: readonly Point[], baseRadius: number, tipRadius: number): Limb {
  return points.map(({ x, y }, index) => ({
    x,
    y,
    radius: interpolateValue(baseRadius, tipRadius, index / (points.length - 1)),
  }));
}

/** Inserts points until no segment is longer than `maxSegmentLength`. */
export function subdivideLimb(limb: Limb, maxSegmentLength: number): Limb {
  return limb.flatMap((point, index) => {
    if (index === 0) return [point];
    const segmentCount = Math.ceil(getDistance(limb[index - 1], point) / maxSegmentLength);
    return Array.from({ length: segmentCount }, (_, segmentIndex) =>
      interpolateLimbPoint(limb[index - 1], point, (segmentIndex + 1) / segmentCount),
    );
  });
}

/** Returns the index of the end of the segment that holds `coordinate`, by binary search. */
function findSegmentEndIndex(limb: Limb, axis: 'x' | 'y', coordinate: number): number {
  const isAscending = limb[limb.length - 1][axis] > limb[0][axis];
  let lowIndex = 1;
  let highIndex = limb.length - 1;
  while (lowIndex < highIndex) {
    const index = (lowIndex + highIndex) >> 1;
    const isBefore = isAscending ? limb[index][axis] < coordinate : limb[index][axis] > coordinate;
    if (isBefore) lowIndex = index + 1;
    else highIndex = index;
  }
  return lowIndex;
}

/** Returns the point of `limb` at `coordinate`, or the nearer end. `limb` must be monotonic along `axis`. */
export function findLimbPoint(limb: Limb, axis: 'x' | 'y', coordinate: number): LimbPoint {
  const endIndex = findSegmentEndIndex(limb, axis, coordinate);
  const start = limb[endIndex - 1];
  const end = limb[endIndex];
  const fraction = (coordinate - start[axis]) / (end[axis] - start[axis]);
  return interpolateLimbPoint(start, end, clampValue(fraction, 0, 1));
}

/** Returns the part of `limb` from `min` to `max` along `axis`, in no particular order. */
export function sliceLimb(limb: Limb, axis: 'x' | 'y', min: number, max: number): LimbPoint[] {
  const minIndex = findSegmentEndIndex(limb, axis, min);
  const maxIndex = findSegmentEndIndex(limb, axis, max);
  const points = limb.slice(Math.min(minIndex, maxIndex), Math.max(minIndex, maxIndex));
  points.push(findLimbPoint(limb, axis, min), findLimbPoint(limb, axis, max));
  return points;
}

export function getLowerEdge(bough: Limb, { left, right }: Span): number {
  return Math.max(...sliceLimb(bough, 'x', left, right).map((point) => point.y + point.radius));
}

export function getUpperEdge(bough: Limb, { left, right }: Span): number {
  return Math.min(...sliceLimb(bough, 'x', left, right).map((point) => point.y - point.radius));
}
