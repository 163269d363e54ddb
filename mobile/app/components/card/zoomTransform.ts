import { clampValue, type Point, type Size } from 'app/components/drawing/plane';

const MAX_ZOOM_SCALE = 4;

/** The scale of the image, where 1 fits the viewport, and the offset of its centre from the viewport's. */
export interface ZoomTransform extends Point {
  readonly scale: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

/** Multiplies the scale by `factor`, within its limits, while the image point under `focus` stays there. */
export function scaleTransform(transform: ZoomTransform, factor: number, focus: Point): ZoomTransform {
  const scale = clampValue(transform.scale * factor, 1, MAX_ZOOM_SCALE);
  const appliedFactor = scale / transform.scale;
  return {
    scale,
    x: focus.x + (transform.x - focus.x) * appliedFactor,
    y: focus.y + (transform.y - focus.y) * appliedFactor,
  };
}

/** Limits the offset so that no edge of the image is pulled into the viewport. An axis that fits is centred. */
export function constrainTransform(transform: ZoomTransform, image: Size, viewport: Size): ZoomTransform {
  const fitScale = Math.min(viewport.width / image.width, viewport.height / image.height);
  const maxX = Math.max(0, (image.width * fitScale * transform.scale - viewport.width) / 2);
  const maxY = Math.max(0, (image.height * fitScale * transform.scale - viewport.height) / 2);
  return { ...transform, x: clampValue(transform.x, -maxX, maxX), y: clampValue(transform.y, -maxY, maxY) };
}
