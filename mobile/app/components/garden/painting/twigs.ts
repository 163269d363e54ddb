import { containsPoint, getAngle, movePoint, type Point, type Rect } from 'app/components/drawing/plane';
import { createRandom, type Random } from 'app/components/drawing/random';
import { type Limb, type LimbPoint, subdivideLimb, taperLimb } from 'app/components/garden/geometry/limb';

const UP = -Math.PI / 2;
const DOWN = Math.PI / 2;

/** Lengths at a `unit` of 1. */
const SEGMENT_LENGTH = 9;
const BOUGH_TWIG_SPACING = 24;
const TRUNK_TWIG_SPACING = 60;

export interface GrowthSpace {
  readonly seed: number;
  readonly unit: number;
  /** Twigs stay within this rectangle. */
  readonly bounds: Rect;
  /** Twigs, leaves and flowers stay out of these. */
  readonly obstacles: readonly Rect[];
}

export function isClear({ obstacles }: GrowthSpace, point: Point, clearance: number): boolean {
  return !obstacles.some((obstacle) => containsPoint(obstacle, point, clearance));
}

interface Shoot {
  readonly root: LimbPoint;
  readonly angle: number;
  readonly segmentCount: number;
}

/** Grows a zigzag twig until it meets an obstacle. Returns it with its side twigs. */
function growTwig({ root, angle, segmentCount }: Shoot, space: GrowthSpace, random: Random): Limb[] {
  const { unit, bounds } = space;
  const curvature = random.drawBetween(-0.07, 0.07);
  let side = random.drawSign();
  const points: Point[] = [root];

  for (let index = 0; index < segmentCount; index += 1) {
    if (random.drawChance(0.6)) side = side === 1 ? -1 : 1;
    const heading = angle + curvature * index + side * random.drawBetween(0.1, 0.32);
    const point = movePoint(points[index], heading, SEGMENT_LENGTH * unit * random.drawBetween(0.8, 1.15));
    if (!containsPoint(bounds, point) || !isClear(space, point, 4 * unit)) break;
    points.push(point);
  }
  if (points.length < 3) return [];

  const twig = taperLimb(
    points,
    Math.min(0.8 * root.radius, (0.45 + 0.17 * points.length) * unit),
    0.28 * unit,
  );
  const sideTwigs = twig.slice(1, -2).flatMap((point, index) => {
    if (!random.drawChance(0.5)) return [];
    const turn = (index % 2 === 0 ? 1 : -1) * random.drawBetween(0.6, 1);
    const remainingCount = twig.length - index - 2;
    const shoot = { root: point, angle: angle + turn, segmentCount: Math.ceil(remainingCount * 0.55) };
    return growTwig(shoot, space, random);
  });
  return [twig, ...sideTwigs];
}

/** Returns points about `spacing` apart along `limb`, each with the limb's direction there. */
export function sampleLimb(limb: Limb, spacing: number): { point: LimbPoint; angle: number }[] {
  const points = subdivideLimb(limb, spacing / 3);
  const samples = [];
  let previous = points[0];
  for (let index = 1; index < points.length; index += 1) {
    const point = points[index];
    if (Math.hypot(point.x - previous.x, point.y - previous.y) < 0.85 * spacing) continue;
    samples.push({ point, angle: getAngle(points[index - 1], point) });
    previous = point;
  }
  return samples;
}

export function growBoughTwigs(boughs: readonly Limb[], space: GrowthSpace): Limb[] {
  return boughs.flatMap((bough, boughIndex) =>
    sampleLimb(bough, BOUGH_TWIG_SPACING * space.unit).flatMap(({ point, angle }, index) => {
      // One generator per twig: a twig that a new bird displaces does not change the others.
      const random = createRandom(space.seed, 10, boughIndex, index);
      const outward = Math.sign(Math.cos(angle));
      const shoot =
        (index + boughIndex) % 2 === 0
          ? { angle: UP + outward * random.drawBetween(0.15, 0.85), segmentCount: random.drawBetween(3, 8) }
          : {
              angle: DOWN - outward * random.drawBetween(0.55, 1.05),
              segmentCount: random.drawBetween(2, 7),
            };
      return growTwig({ root: point, ...shoot }, space, random);
    }),
  );
}

export function growTrunkTwigs(trunk: Limb, space: GrowthSpace): Limb[] {
  return sampleLimb(trunk, (TRUNK_TWIG_SPACING / 2) * space.unit).flatMap(({ point }, index) => {
    const random = createRandom(space.seed, 11, index);
    const angle = UP + (index % 2 === 0 ? 1 : -1) * random.drawBetween(0.55, 1.15);
    return growTwig({ root: point, angle, segmentCount: random.drawBetween(4, 10) }, space, random);
  });
}
