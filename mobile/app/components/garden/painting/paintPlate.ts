import { centerRect, getCenter, type Point, type Rect, type Size } from 'app/components/drawing/plane';
import { createRandom } from 'app/components/drawing/random';
import { findLimbPoint, type Limb, roundCorners, taperLimb } from 'app/components/garden/geometry/limb';
import { paintBackdrop } from 'app/components/garden/painting/backdrop';
import { paintBark } from 'app/components/garden/painting/bark';
import { BUD_FRACTION, growFoliage, paintFoliage } from 'app/components/garden/painting/foliage';
import type { Layer } from 'app/components/garden/painting/layer';
import { paintThreads } from 'app/components/garden/painting/paintScene';
import { growTwigs } from 'app/components/garden/painting/twigs';
import { type LabelLayout, layoutLabel } from 'app/components/species/labelLayout';

/** Scale of the tree's details, where a full garden page has 1. */
const UNIT = 1.7;

/** The joints of a limb, as fractions of the plate's width and height. */
interface LimbTemplate {
  readonly xFractions: readonly number[];
  readonly yFractions: readonly number[];
}

const BOUGH: LimbTemplate = {
  xFractions: [-0.06, 0.09, 0.2, 0.33, 0.5, 0.62, 0.76, 0.86, 0.93],
  yFractions: [0.26, 0.19, 0.2, 0.11, 0.13, 0.1, 0.17, 0.17, 0.24],
};
const DROOPING_FORK: LimbTemplate = {
  xFractions: [0.13, 0.11, 0.18, 0.18, 0.23],
  yFractions: [0.31, 0.4, 0.5, 0.6, 0.69],
};
const SPRIG: LimbTemplate = {
  xFractions: [-0.05, 0.08, 0.19, 0.31, 0.44, 0.55, 0.64],
  yFractions: [0, 0.06, 0.045, 0.085, 0.055, 0.08, 0.06],
};

interface PlateOptions extends Size {
  readonly seed: number;
  readonly isFlowering?: boolean;
}

/** The painting around a single species. `frame` is where its picture or label belongs. */
interface Plate {
  readonly layers: readonly Layer[];
  readonly frame: Rect;
}

function createJoints(
  { xFractions, yFractions }: LimbTemplate,
  { seed, width, height }: PlateOptions,
): Point[] {
  const random = createRandom(seed);
  return xFractions.map((x, index) => ({
    x: width * ((seed % 2 === 0 ? x : 1 - x) + random.drawBetween(-0.015, 0.015)),
    y: height * (yFractions[index] + random.drawBetween(-0.01, 0.01)),
  }));
}

function paintSurroundings(boughs: readonly Limb[], frame: Rect, options: PlateOptions): Layer[] {
  const { seed, width, height, isFlowering = true } = options;
  const space = { seed, unit: UNIT, bounds: { x: 0, y: 0, width, height }, obstacles: [frame] };
  const twigs = growTwigs([], boughs, space);
  const foliage = growFoliage(
    [...twigs, ...boughs],
    { leaves: 0.7, blossom: isFlowering ? 0.75 : 0, buds: BUD_FRACTION },
    space,
  );
  return [
    ...paintBackdrop(options, { ...getCenter(frame), radius: 0.36 * Math.min(width, height) }, seed),
    ...paintBark(boughs, twigs, seed, UNIT),
    ...paintFoliage(foliage, seed, UNIT),
  ];
}

export function paintLabelPlate(
  name: string,
  options: PlateOptions,
): Plate & { readonly label: LabelLayout } {
  const { width, height } = options;
  const joints = createJoints(BOUGH, options);
  const bough = roundCorners(taperLimb(joints, 6.5 * UNIT, 0.5 * UNIT));
  const fork = roundCorners(
    taperLimb([bough[1], ...createJoints(DROOPING_FORK, options)], 3 * UNIT, 0.4 * UNIT),
  );

  const label = layoutLabel(name, {
    maxWidth: 0.4 * width,
    maxHeight: 0.66 * height,
    maxFontSize: 0.1 * height,
    minFontSize: 0,
  });
  const frame = centerRect(label, { x: width / 2, y: 0.54 * height });
  const thread = { knot: findLimbPoint(bough, 'x', width / 2), endY: frame.y };
  return {
    label,
    frame,
    layers: [...paintSurroundings([bough, fork], frame, options), paintThreads([thread], UNIT)],
  };
}

export function paintBirdPlate(image: Size, options: PlateOptions): Plate {
  const { width, height } = options;
  const scale = Math.min((0.86 * width) / image.width, (0.79 * height) / image.height);
  const frame = centerRect(
    { width: image.width * scale, height: image.height * scale },
    { x: width / 2, y: 0.55 * height },
  );
  const sprig = roundCorners(taperLimb(createJoints(SPRIG, options), 3.2 * UNIT, 0.4 * UNIT));
  return { frame, layers: paintSurroundings([sprig], frame, options) };
}
