import type { Rect } from 'app/components/drawing/plane';
import { formatEllipse, formatPolyline } from 'app/components/drawing/svgPath';
import type { Limb, LimbPoint } from 'app/components/garden/geometry/limb';
import type { Placement } from 'app/components/garden/geometry/placement';
import type { SceneLayout } from 'app/components/garden/geometry/sceneLayout';
import { type Moon, paintBackdrop } from 'app/components/garden/painting/backdrop';
import { paintBark } from 'app/components/garden/painting/bark';
import { type Foliage, getGrowth, growFoliage, paintFoliage } from 'app/components/garden/painting/foliage';
import type { Layer } from 'app/components/garden/painting/layer';
import { type GrowthSpace, growTwigs } from 'app/components/garden/painting/twigs';

const THREAD_COLOR = '#b5482f';

/** Foliage may grow behind a bird's feet and tail, and not behind this upper fraction of its frame. */
const BIRD_BODY_FRACTION = 0.6;

function getObstacles(placement: Placement): Rect[] {
  const { frame } = placement;
  if (placement.kind === 'label') return [frame];
  return [{ ...frame, height: BIRD_BODY_FRACTION * frame.height }, placement.caption];
}

/** Paints a thread from each `knot` straight down to `endY`. */
export function paintThreads(threads: readonly { knot: LimbPoint; endY: number }[], unit: number): Layer {
  const paths = threads.map(
    ({ knot, endY }) =>
      formatEllipse(knot, 0.6 * unit, knot.radius + 0.3 * unit) +
      formatPolyline([knot, { x: knot.x, y: endY }]),
  );
  return { name: 'threads', path: paths.join(''), stroke: THREAD_COLOR, strokeWidth: 0.8 * unit };
}

/** Grows twigs and foliage around the figures, their names and `reservedRects`. */
export function growCrown(
  layout: SceneLayout,
  reservedRects: readonly Rect[],
): { twigs: Limb[]; foliage: Foliage } {
  const { seed, unit, width, height, trunk, boughs, placements } = layout;
  const labels = placements.filter((placement) => placement.kind === 'label');
  const space: GrowthSpace = {
    seed,
    unit,
    bounds: { x: 0, y: 8 * unit, width, height: height - 16 * unit },
    obstacles: [...placements.flatMap(getObstacles), ...reservedRects],
  };
  const twigs = [...labels.flatMap((label) => label.twigs), ...growTwigs(trunk, boughs, space)];
  return { twigs, foliage: growFoliage([...twigs, ...boughs, trunk], getGrowth(placements.length), space) };
}

/** Positions the moon behind the top row, on the side that the tree leans to. */
function positionMoon({ seed, unit, width, boughs, figureSize }: SceneLayout): Moon {
  const radius = 46 * unit ** 1.3;
  return {
    x: width * (seed % 2 === 0 ? 0.66 : 0.34),
    y: Math.max(radius + 12, boughs[0][0].y - 0.8 * figureSize),
    radius,
  };
}

/** Returns the layers of a garden page, back to front. */
export function paintScene(layout: SceneLayout, reservedRects: readonly Rect[]): Layer[] {
  const { seed, unit, trunk, boughs, placements } = layout;
  const { twigs, foliage } = growCrown(layout, reservedRects);
  const threads = placements
    .filter((placement) => placement.kind === 'label')
    .map(({ knot, frame }) => ({ knot, endY: frame.y }));

  return [
    ...paintBackdrop(layout, positionMoon(layout), seed),
    ...paintBark([trunk, ...boughs], twigs, seed, unit),
    ...paintFoliage(foliage, seed, unit),
    paintThreads(threads, unit),
  ];
}
