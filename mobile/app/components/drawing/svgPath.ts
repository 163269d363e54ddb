import type { Point } from 'app/components/drawing/plane';

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

export function formatPoint({ x, y }: Point): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

export function formatPolyline(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function formatPolygon(points: readonly Point[]): string {
  return `${formatPolyline(points)}Z`;
}

export function formatEllipse(center: Point, radiusX: number, radiusY = radiusX): string {
  const left = formatPoint({ x: center.x - radiusX, y: center.y });
  const right = formatPoint({ x: center.x + radiusX, y: center.y });
  // An arc scales undersized radii up to reach its end point, so rounding cannot flatten the halves.
  const arc = `A0.1 ${((0.1 * radiusY) / radiusX).toFixed(3)} 0 0 1 `;
  return `M${left}${arc}${right}${arc}${left}Z`;
}
