import type { Point } from 'app/components/drawing/plane';
import { formatPoint } from 'app/components/drawing/svgPath';

const PETAL_COUNT = 5;

/** The position of a leaf or flower. Shapes are defined along +x with a length of 1. */
export interface Pose extends Point {
  readonly angle: number;
  readonly size: number;
  /** Scale across the shape's axis. It foreshortens the shape, and mirrors it when negative. */
  readonly breadth: number;
}

function createFormatter({ x, y, angle, size, breadth }: Pose): (along: number, across: number) => string {
  const [cosine, sine] = [size * Math.cos(angle), size * Math.sin(angle)];
  return (along, across) =>
    formatPoint({
      x: x + along * cosine - across * breadth * sine,
      y: y + along * sine + across * breadth * cosine,
    });
}

export function outlineLeaf(pose: Pose): string {
  const format = createFormatter(pose);
  return (
    `M${format(0.12, 0)}C${format(0.26, -0.34)} ${format(0.68, -0.24)} ${format(1, 0.12)}` +
    `C${format(0.72, 0.1)} ${format(0.36, 0.33)} ${format(0.12, 0)}Z`
  );
}

export function traceLeafVeins(pose: Pose): string {
  const format = createFormatter(pose);
  return (
    `M${format(0, 0)}Q${format(0.55, -0.06)} ${format(0.93, 0.09)}` +
    `M${format(0.43, -0.17)}L${format(0.27, -0.02)}L${format(0.42, 0.13)}` +
    `M${format(0.63, -0.12)}L${format(0.48, -0.01)}L${format(0.61, 0.11)}`
  );
}

function createPolarFormatter(pose: Pose): (turn: number, radius: number) => string {
  const format = createFormatter(pose);
  return (turn, radius) =>
    format(radius * Math.cos(2 * Math.PI * turn), radius * Math.sin(2 * Math.PI * turn));
}

export function outlinePetals(pose: Pose): string {
  const format = createPolarFormatter(pose);
  const petals = Array.from({ length: PETAL_COUNT }, (_, index) => {
    const formatAt = (fraction: number, radius: number): string =>
      format((index + fraction) / PETAL_COUNT, radius);
    return `C${formatAt(0.02, 1.42)} ${formatAt(0.98, 1.42)} ${formatAt(1, 0.46)}`;
  });
  return `M${format(0, 0.46)}${petals.join('')}Z`;
}

const STAMEN_TURNS = [0.08, 0.31, 0.5, 0.68, 0.9];

export function traceStamens(pose: Pose): string {
  const format = createPolarFormatter(pose);
  return STAMEN_TURNS.map((turn) => `M${format(turn, 0.1)}L${format(turn, 0.5)}`).join('');
}

/** Traces very short segments, which a round line cap draws as dots. */
export function traceAnthers(pose: Pose): string {
  const format = createPolarFormatter(pose);
  return [format(0, 0), ...STAMEN_TURNS.map((turn) => format(turn, 0.54))]
    .map((point) => `M${point}h.1`)
    .join('');
}
