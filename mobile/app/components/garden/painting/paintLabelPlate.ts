import { getCenter, type Rect, type Size } from 'app/components/drawing/plane';
import { createRandom } from 'app/components/drawing/random';
import { findLimbPoint, type Limb, roundCorners, taperLimb } from 'app/components/garden/geometry/limb';
import { paintBackdrop } from 'app/components/garden/painting/backdrop';
import { paintBark } from 'app/components/garden/painting/bark';
import { growFoliage, paintFoliage } from 'app/components/garden/painting/foliage';
import type { Layer } from 'app/components/garden/painting/layer';
import { paintThreads } from 'app/components/garden/painting/paintScene';
import { growBoughTwigs } from 'app/components/garden/painting/twigs';
import { type LabelLayout, layoutLabel } from 'app/components/species/labelLayout';

const UNIT = 1.7;

/** Joints as fractions of the plate's width and height: a bough across the top, and a fork that droops. */
const BOUGH_JOINTS = [
  [-0.06, 0.26],
  [0.09, 0.19],
  [0.2, 0.2],
  [0.33, 0.11],
  [0.5, 0.13],
  [0.62, 0.1],
  [0.76, 0.17],
  [0.86, 0.17],
  [0.95, 0.24],
];
const FORK_JOINTS = [
  [0.13, 0.31],
  [0.11, 0.4],
  [0.18, 0.5],
  [0.18, 0.6],
  [0.23, 0.69],
];

interface LabelPlateOptions extends Size {
  readonly name: string;
  readonly seed: number;
  readonly isFlowering: boolean;
}

interface LabelPlatePainting {
  readonly layers: readonly Layer[];
  readonly label: LabelLayout;
  readonly labelFrame: Rect;
}

function createBoughs({ seed, width, height }: LabelPlateOptions): [Limb, Limb] {
  const random = createRandom(seed);
  const getX = (fraction: number): number => width * (seed % 2 === 0 ? fraction : 1 - fraction);
  const [boughJoints, forkJoints] = [BOUGH_JOINTS, FORK_JOINTS].map((joints) =>
    joints.map(([x, y]) => ({
      x: getX(x + random.drawBetween(-0.015, 0.015)),
      y: height * (y + random.drawBetween(-0.012, 0.012)),
    })),
  );
  const bough = roundCorners(taperLimb(boughJoints, 6.5 * UNIT, 0.5 * UNIT));
  const forkRoot = findLimbPoint(bough, 'x', getX(0.05));
  return [bough, roundCorners(taperLimb([forkRoot, ...forkJoints], 3 * UNIT, 0.4 * UNIT))];
}

export function paintLabelPlate(options: LabelPlateOptions): LabelPlatePainting {
  const { name, seed, width, height, isFlowering } = options;
  const boughs = createBoughs(options);
  const knot = findLimbPoint(boughs[0], 'x', width / 2);

  const label = layoutLabel(name, {
    maxWidth: 0.4 * width,
    maxHeight: 0.72 * height,
    maxFontSize: 0.1 * height,
    minFontSize: 0,
  });
  const labelFrame = {
    x: (width - label.width) / 2,
    y: 0.56 * height - label.height / 2,
    width: label.width,
    height: label.height,
  };

  const space = { seed, unit: UNIT, bounds: { x: 0, y: 0, width, height }, obstacles: [labelFrame] };
  const twigs = growBoughTwigs(boughs, space);
  const foliage = growFoliage([...twigs, ...boughs], { leaves: 0.6, blossom: isFlowering ? 0.75 : 0 }, space);

  return {
    label,
    labelFrame,
    layers: [
      ...paintBackdrop(options, { ...getCenter(labelFrame), radius: 0.33 * Math.min(width, height) }, seed),
      ...paintBark(boughs, twigs, seed, UNIT),
      ...paintFoliage(foliage, seed, UNIT),
      paintThreads([{ knot, endY: labelFrame.y }], UNIT),
    ],
  };
}
