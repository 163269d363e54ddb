import {
  containsPoint,
  getAngle,
  getDistance,
  movePoint,
  type Point,
  type Rect,
} from 'app/components/drawing/plane';
import { createRandom, type Random } from 'app/components/drawing/random';
import {
  interpolateLimbPoint,
  type Limb,
  type LimbPoint,
  taperLimb,
} from 'app/components/garden/geometry/limb';
import { RANDOM_STREAMS } from 'app/components/garden/geometry/randomStreams';

const UP = -Math.PI / 2;
const DOWN = Math.PI / 2;

/** Lengths at a `unit` of 1. */
const SEGMENT_LENGTH = 9;
const BOUGH_TWIG_SPACING = 25;
const TRUNK_TWIG_SPACING = 42;
const TWIG_CLEARANCE = 4;

export interface GrowthSpace {
  readonly seed: number;
  readonly unit: number;
  /** Twigs stay within this rectangle. */
  readonly bounds: Rect;
  /** Twigs, leaves and flowers stay out of these. */
  readonly obstacles: readonly Rect[];
}

interface Shoot {
  readonly root: LimbPoint;
  readonly angle: number;
  readonly segmentCount: number;
  /** Each shoot has its own generator, so one that a new bird displaces does not reshape the others. */
  readonly random: Random;
}

export function hasClearance(obstacles: readonly Rect[], point: Point, clearance: number): boolean {
  return !obstacles.some((obstacle) => containsPoint(obstacle, point, clearance));
}

export function findNearbyObstacles({ obstacles }: GrowthSpace, point: Point, distance: number): Rect[] {
  return obstacles.filter((obstacle) => containsPoint(obstacle, point, distance));
}

/** Returns points `spacing` apart along `limb`, from its tip backwards, each with the limb's direction there. */
export function sampleLimb(limb: Limb, spacing: number): { point: LimbPoint; angle: number }[] {
  const samples = [];
  let offset = 0;
  for (let index = limb.length - 1; index > 0; index -= 1) {
    const [start, end] = [limb[index - 1], limb[index]];
    const length = getDistance(start, end);
    for (; offset < length; offset += spacing) {
      samples.push({ point: interpolateLimbPoint(end, start, offset / length), angle: getAngle(start, end) });
    }
    offset -= length;
  }
  return samples;
}

/** Grows a zigzag twig while `canEnter` allows. Returns it with its side twigs. */
function growTwig(
  { root, angle, segmentCount, random }: Shoot,
  unit: number,
  canEnter: (point: Point) => boolean,
): Limb[] {
  const curvature = random.drawBetween(-0.07, 0.07);
  let side: number = random.drawSign();
  const points: Point[] = [root];

  for (let index = 0; index < segmentCount; index += 1) {
    if (random.drawChance(0.6)) side = -side;
    const heading = angle + curvature * index + side * random.drawBetween(0.1, 0.32);
    const point = movePoint(points[index], heading, SEGMENT_LENGTH * unit * random.drawBetween(0.8, 1.1));
    if (!canEnter(point)) break;
    points.push(point);
  }
  if (points.length < 3) return [];

  const twig = taperLimb(
    points,
    Math.min(0.8 * root.radius, (0.2 + 0.18 * points.length) * unit),
    0.2 * unit,
  );
  const sideTwigs = twig.slice(1, -2).flatMap((point, index) => {
    if (!random.drawChance(0.45)) return [];
    const turn = (index % 2 === 0 ? 1 : -1) * random.drawBetween(0.6, 1);
    const remainingCount = twig.length - index - 2;
    return growTwig(
      { root: point, angle: angle + turn, segmentCount: remainingCount * 0.55, random },
      unit,
      canEnter,
    );
  });
  return [twig, ...sideTwigs];
}

function createBoughShoots(bough: Limb, boughIndex: number, { seed, unit }: GrowthSpace): Shoot[] {
  return sampleLimb(bough.slice(1), BOUGH_TWIG_SPACING * unit)
    .slice(1)
    .map(({ point, angle }, index) => {
      const random = createRandom(seed, RANDOM_STREAMS.boughShoot, boughIndex, index);
      const outward = Math.sign(Math.cos(angle));
      const isRising = (index + boughIndex) % 2 === 0;
      return {
        root: point,
        angle: isRising
          ? UP + outward * random.drawBetween(0.15, 0.85)
          : DOWN - outward * random.drawBetween(0.55, 1.05),
        segmentCount: isRising ? random.drawBetween(3, 8) : random.drawBetween(2, 7),
        random,
      };
    });
}

function createTrunkShoots(trunk: Limb, { seed, unit }: GrowthSpace): Shoot[] {
  return sampleLimb(trunk, TRUNK_TWIG_SPACING * unit)
    .slice(1)
    .map(({ point, angle }, index) => {
      const random = createRandom(seed, RANDOM_STREAMS.trunkShoot, index);
      const turn = (index % 2 === 0 ? 1 : -1) * random.drawBetween(0.7, 1.1);
      return { root: point, angle: angle + turn, segmentCount: random.drawBetween(5, 9), random };
    });
}

/** Grows the twigs of a tree. A twig ends before it would tangle with another limb. */
export function growTwigs(trunk: Limb, boughs: readonly Limb[], space: GrowthSpace): Limb[] {
  const { unit, bounds } = space;
  const cellSize = SEGMENT_LENGTH * unit;
  const columnCount = Math.ceil(bounds.width / cellSize) + 1;
  const getCellIndex = ({ x, y }: Point): number =>
    Math.floor(y / cellSize) * columnCount + Math.floor(x / cellSize);
  const occupiedCells = new Set<number>();
  const occupyCells = (limb: Limb): void =>
    sampleLimb(limb, cellSize / 2).forEach(({ point }) => occupiedCells.add(getCellIndex(point)));
  [trunk, ...boughs].forEach(occupyCells);

  const shoots = [
    ...boughs.flatMap((bough, index) => createBoughShoots(bough, index, space)),
    ...createTrunkShoots(trunk, space),
  ];
  return shoots.flatMap((shoot) => {
    const { root, segmentCount } = shoot;
    const obstacles = findNearbyObstacles(space, root, (segmentCount + 3) * cellSize);
    const canEnter = (point: Point): boolean => {
      const isLeavingParent = getDistance(root, point) < root.radius + 1.5 * cellSize;
      const isVacant = isLeavingParent || !occupiedCells.has(getCellIndex(point));
      return (
        isVacant && containsPoint(bounds, point) && hasClearance(obstacles, point, TWIG_CLEARANCE * unit)
      );
    };
    const twigs = growTwig(shoot, unit, canEnter);
    twigs.forEach(occupyCells);
    return twigs;
  });
}
