export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Rectangle extends Size {
  readonly left: number;
  readonly top: number;
}

export function computeBounds(points: readonly Point[]): Rectangle {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const left = Math.min(...xs);
  const top = Math.min(...ys);
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}

/** Grows `rectangle` by `margin` on each side, to whole pixels within `imageSize`. */
export function expandRectangle(rectangle: Rectangle, margin: number, imageSize: Size): Rectangle {
  const left = Math.max(0, Math.floor(rectangle.left - margin));
  const top = Math.max(0, Math.floor(rectangle.top - margin));
  const right = Math.min(imageSize.width, Math.ceil(rectangle.left + rectangle.width + margin));
  const bottom = Math.min(imageSize.height, Math.ceil(rectangle.top + rectangle.height + margin));
  return { left, top, width: right - left, height: bottom - top };
}

/** Returns `point` as fractions of `rectangle`'s width and height, clamped to it, with three decimals. */
export function convertToFractions(point: Point, rectangle: Rectangle): Point {
  const roundFraction = (fraction: number): number => Number(Math.min(1, Math.max(0, fraction)).toFixed(3));
  return {
    x: roundFraction((point.x - rectangle.left) / rectangle.width),
    y: roundFraction((point.y - rectangle.top) / rectangle.height),
  };
}

/** Returns where `point` lies after an image of `size` is rotated clockwise onto a canvas of `rotatedSize`. */
export function rotatePoint(point: Point, degrees: number, size: Size, rotatedSize: Size): Point {
  const radians = (degrees * Math.PI) / 180;
  const x = point.x - size.width / 2;
  const y = point.y - size.height / 2;
  return {
    x: x * Math.cos(radians) - y * Math.sin(radians) + rotatedSize.width / 2,
    y: x * Math.sin(radians) + y * Math.cos(radians) + rotatedSize.height / 2,
  };
}

/** Formats `points` for the `points` attribute of an SVG polygon or polyline. */
export function formatSvgPoints(points: readonly Point[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}
