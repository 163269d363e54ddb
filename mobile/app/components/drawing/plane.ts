export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Rect extends Point, Size {}

/** A horizontal interval. */
export interface Span {
  readonly left: number;
  readonly right: number;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Angles are in radians, clockwise from the positive x axis, because y points down. */
export function movePoint({ x, y }: Point, angle: number, distance: number): Point {
  return { x: x + distance * Math.cos(angle), y: y + distance * Math.sin(angle) };
}

export function getAngle(start: Point, end: Point): number {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function containsPoint(rect: Rect, { x, y }: Point, margin = 0): boolean {
  return (
    y > rect.y - margin &&
    y < rect.y + rect.height + margin &&
    x > rect.x - margin &&
    x < rect.x + rect.width + margin
  );
}

export function getBoundingRect(rects: readonly Rect[]): Rect {
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  return {
    x,
    y,
    width: Math.max(...rects.map((rect) => rect.x + rect.width)) - x,
    height: Math.max(...rects.map((rect) => rect.y + rect.height)) - y,
  };
}

export function doRectsOverlap(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function getCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function centerRect({ width, height }: Size, center: Point): Rect {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}
