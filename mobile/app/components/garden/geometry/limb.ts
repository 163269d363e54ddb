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

/** Returns the point of `limb` at `coordinate`, or the nearer end. `limb` must be monotonic along `axis`. */
export function findLimbPoint(limb: Limb, axis: 'x' | 'y', coordinate: number): LimbPoint {
  const direction = Math.sign(limb[limb.length - 1][axis] - limb[0][axis]);
  let index = 1;
  while (index < limb.length - 1 && direction * (limb[index][axis] - coordinate) < 0) index += 1;

  const [start, end] = [limb[index - 1], limb[index]];
  return interpolateLimbPoint(
    start,
    end,
    clampValue((coordinate - start[axis]) / (end[axis] - start[axis]), 0, 1),
  );
}

/** Returns the part of `limb` from `min` to `max` along `axis`, in no particular order. */
export function sliceLimb(limb: Limb, axis: 'x' | 'y', min: number, max: number): LimbPoint[] {
  return [
    findLimbPoint(limb, axis, min),
    findLimbPoint(limb, axis, max),
    ...limb.filter((point) => point[axis] > min && point[axis] < max),
  ];
}

export function getLowerEdge(bough: Limb, { left, right }: Span): number {
  return Math.max(...sliceLimb(bough, 'x', left, right).map((point) => point.y + point.radius));
}

export function getUpperEdge(bough: Limb, { left, right }: Span): number {
  return Math.min(...sliceLimb(bough, 'x', left, right).map((point) => point.y - point.radius));
}
