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
  const halfWidth = roundCoordinate(radiusX);
  const arc = `a${halfWidth} ${roundCoordinate(radiusY)} 0 0 1 `;
  return `M${formatPoint({ x: center.x - halfWidth, y: center.y })}${arc}${2 * halfWidth} 0${arc}${-2 * halfWidth} 0Z`;
}
