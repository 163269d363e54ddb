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
  const formatVertex = createFormatter(pose);
  return (
    `M${formatVertex(0.12, 0)}C${formatVertex(0.26, -0.34)} ${formatVertex(0.68, -0.24)} ${formatVertex(1, 0.12)}` +
    `C${formatVertex(0.72, 0.1)} ${formatVertex(0.36, 0.33)} ${formatVertex(0.12, 0)}Z`
  );
}

export function traceLeafVeins(pose: Pose): string {
  const formatVertex = createFormatter(pose);
  return (
    `M${formatVertex(0, 0)}Q${formatVertex(0.55, -0.06)} ${formatVertex(0.93, 0.09)}` +
    `M${formatVertex(0.43, -0.17)}L${formatVertex(0.27, -0.02)}L${formatVertex(0.42, 0.13)}` +
    `M${formatVertex(0.63, -0.12)}L${formatVertex(0.48, -0.01)}L${formatVertex(0.61, 0.11)}`
  );
}

function createPolarFormatter(pose: Pose): (turn: number, radius: number) => string {
  const formatVertex = createFormatter(pose);
  return (turn, radius) =>
    formatVertex(radius * Math.cos(2 * Math.PI * turn), radius * Math.sin(2 * Math.PI * turn));
}

export function outlinePetals(pose: Pose): string {
  const formatVertex = createPolarFormatter(pose);
  const petals = Array.from({ length: PETAL_COUNT }, (_, index) => {
    const formatPetalVertex = (fraction: number, radius: number): string =>
      formatVertex((index + fraction) / PETAL_COUNT, radius);
    return `C${formatPetalVertex(0.02, 1.42)} ${formatPetalVertex(0.98, 1.42)} ${formatPetalVertex(1, 0.46)}`;
  });
  return `M${formatVertex(0, 0.46)}${petals.join('')}Z`;
}

const STAMEN_TURNS = [0.08, 0.31, 0.5, 0.68, 0.9];

export function traceStamens(pose: Pose): string {
  const formatVertex = createPolarFormatter(pose);
  return STAMEN_TURNS.map((turn) => `M${formatVertex(turn, 0.1)}L${formatVertex(turn, 0.5)}`).join('');
}

/** Traces very short segments, which a round line cap draws as dots. */
export function traceAnthers(pose: Pose): string {
  const formatVertex = createPolarFormatter(pose);
  return [formatVertex(0, 0), ...STAMEN_TURNS.map((turn) => formatVertex(turn, 0.54))]
    .map((point) => `M${point}h.1`)
    .join('');
}
