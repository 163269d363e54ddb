import { getDistance, movePoint } from 'app/components/drawing/plane';
import { createRandom } from 'app/components/drawing/random';
import { formatEllipse } from 'app/components/drawing/svgPath';
import type { Limb } from 'app/components/garden/geometry/limb';
import {
  outlineLeaf,
  outlinePetals,
  type Pose,
  traceAnthers,
  traceLeafVeins,
  traceStamens,
} from 'app/components/garden/painting/foliageShapes';
import type { Layer } from 'app/components/garden/painting/layer';
import {
  findNearbyObstacles,
  type GrowthSpace,
  hasClearance,
  sampleLimb,
} from 'app/components/garden/painting/twigs';
import { SLOTS_PER_PAGE } from 'app/domain/card';

/** Pink plum, pear, red plum, wintersweet and redbud. Pages take them in turn. */
const TREE_COLORS = [
  { petal: '#fbe6e3', deepPetal: '#f2bfc0', accent: '#bd5163', leaf: '#7b9a72', youngLeaf: '#b1bb80' },
  { petal: '#fffdf6', deepPetal: '#f9f0e4', accent: '#a08468', leaf: '#6f9682', youngLeaf: '#94b58c' },
  { petal: '#ec9c98', deepPetal: '#d9665f', accent: '#962c2e', leaf: '#78905c', youngLeaf: '#b7b06c' },
  { petal: '#f9e7a4', deepPetal: '#f1cd66', accent: '#a56c28', leaf: '#74926c', youngLeaf: '#9db477' },
  { petal: '#ead9ee', deepPetal: '#d3b0dc', accent: '#86538f', leaf: '#668d72', youngLeaf: '#a3ba85' },
];
const VEIN_COLOR = '#34503b';
const ANTHER_COLOR = '#d9a12e';

/** Lengths at a `unit` of 1. */
const NODE_SPACING = 11;
const MAX_LEAF_LENGTH = 16;
const MAX_NODE_RADIUS = 2.4;

export const BUD_FRACTION = 0.22;
const FIRST_BUD_BIRD_COUNT = 2;
const FIRST_BLOSSOM_BIRD_COUNT = 3;

/** The fractions of a twig's nodes that bear each kind of growth. */
interface Growth {
  readonly leaves: number;
  readonly blossom: number;
  readonly buds: number;
}

export function getGrowth(birdCount: number): Growth {
  const fullness = birdCount / SLOTS_PER_PAGE;
  return {
    leaves: birdCount === 0 ? 0 : Math.min(1, 0.8 + fullness),
    blossom: birdCount < FIRST_BLOSSOM_BIRD_COUNT ? 0 : 0.72 * fullness ** 0.5,
    buds: birdCount < FIRST_BUD_BIRD_COUNT ? 0 : BUD_FRACTION,
  };
}

export interface Foliage {
  readonly leaves: readonly Pose[];
  readonly flowers: readonly Pose[];
  readonly buds: readonly Pose[];
}

/** Positions leaves, flowers and buds on the thin parts of `limbs`. */
export function growFoliage(limbs: readonly Limb[], growth: Growth, space: GrowthSpace): Foliage {
  const { seed, unit } = space;
  const leaves: Pose[] = [];
  const flowers: Pose[] = [];
  const buds: Pose[] = [];

  for (const { point, angle } of limbs.flatMap((limb) => sampleLimb(limb, NODE_SPACING * unit))) {
    if (point.radius > MAX_NODE_RADIUS * unit) continue;
    // Seeded by position, so that what has grown stays in place when more grows.
    const random = createRandom(seed, Math.round(point.x), Math.round(point.y));
    const threshold = random.drawBetween(0, 1);
    const side = random.drawSign();
    const obstacles = findNearbyObstacles(space, point, (MAX_LEAF_LENGTH + 1) * unit);

    if (random.drawChance(point.radius < 0.3 * unit ? 0.62 : 0.2)) {
      if (threshold >= growth.leaves) continue;
      for (const turn of [0.5, -0.55, 1.35].slice(0, Math.ceil(random.drawBetween(0.6, 2.5)))) {
        const size = random.drawBetween(9, MAX_LEAF_LENGTH) * unit;
        const leafAngle = angle + side * turn + random.drawBetween(-0.2, 0.2);
        const breadth = random.drawSign() * random.drawBetween(0.75, 1.1);
        if (!hasClearance(obstacles, movePoint(point, leafAngle, 0.6 * size), 0.42 * size)) continue;
        leaves.push({ x: point.x, y: point.y, angle: leafAngle, size, breadth });
      }
      continue;
    }

    const outward = angle + side * random.drawBetween(0.7, 1.6);
    const center = movePoint(point, outward, point.radius + 1.7 * unit);
    const size = random.drawBetween(4.3, 6) * unit;
    if (!hasClearance(obstacles, center, size)) continue;
    const overlapsNoFlower = (): boolean =>
      flowers.every((flower) => getDistance(flower, center) > 0.82 * (flower.size + size));
    if (threshold < growth.blossom && overlapsNoFlower()) {
      flowers.push({ ...center, angle: outward + Math.PI / 2, size, breadth: random.drawBetween(0.72, 1) });
    } else if (threshold >= 1 - growth.buds) {
      buds.push({
        ...movePoint(point, outward, point.radius + 1.3 * unit),
        angle: outward,
        size: 0.27 * size,
        breadth: 1,
      });
    }
  }
  return { leaves, flowers, buds };
}

export function paintFoliage({ leaves, flowers, buds }: Foliage, seed: number, unit: number): Layer[] {
  const colors = TREE_COLORS[seed % TREE_COLORS.length];
  const joinShapes = (poses: readonly Pose[], formatShape: (pose: Pose) => string): string =>
    poses.map(formatShape).join('');
  const isYoungLeaf = (leaf: Pose): boolean => leaf.size < 12 * unit;
  const isYoungFlower = (flower: Pose): boolean => flower.size < 5 * unit;
  const leafContour = { stroke: VEIN_COLOR, strokeWidth: 0.22 * unit };
  const petalContour = { stroke: colors.accent, strokeWidth: 0.3 * unit };

  return [
    {
      name: 'youngLeaves',
      path: joinShapes(leaves.filter(isYoungLeaf), outlineLeaf),
      fill: colors.youngLeaf,
      ...leafContour,
    },
    {
      name: 'leaves',
      path: joinShapes(
        leaves.filter((leaf) => !isYoungLeaf(leaf)),
        outlineLeaf,
      ),
      fill: colors.leaf,
      ...leafContour,
    },
    {
      name: 'veins',
      path: joinShapes(leaves, traceLeafVeins),
      stroke: VEIN_COLOR,
      strokeWidth: 0.3 * unit,
      opacity: 0.75,
    },
    {
      name: 'calyxes',
      path: joinShapes(buds, (bud) =>
        formatEllipse(movePoint(bud, bud.angle, -0.6 * bud.size), 0.75 * bud.size),
      ),
      fill: colors.accent,
    },
    {
      name: 'buds',
      path: joinShapes(buds, (bud) => formatEllipse(bud, bud.size)),
      fill: colors.deepPetal,
      ...petalContour,
    },
    {
      name: 'youngFlowers',
      path: joinShapes(flowers.filter(isYoungFlower), outlinePetals),
      fill: colors.deepPetal,
      ...petalContour,
    },
    {
      name: 'flowers',
      path: joinShapes(
        flowers.filter((flower) => !isYoungFlower(flower)),
        outlinePetals,
      ),
      fill: colors.petal,
      ...petalContour,
    },
    {
      name: 'flowerCenters',
      path: joinShapes(flowers, (flower) => formatEllipse(flower, 0.4 * flower.size)),
      fill: colors.accent,
      opacity: 0.25,
    },
    {
      name: 'stamens',
      path: joinShapes(flowers, traceStamens),
      stroke: colors.accent,
      strokeWidth: 0.25 * unit,
    },
    {
      name: 'anthers',
      path: joinShapes(flowers, traceAnthers),
      stroke: ANTHER_COLOR,
      strokeWidth: 0.8 * unit,
    },
  ];
}
