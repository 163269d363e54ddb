import type { Rect, Size } from 'app/components/drawing/plane';
import { findInscriptionRect } from 'app/components/garden/geometry/inscription';
import type { SceneLayout } from 'app/components/garden/geometry/sceneLayout';
import type { Layer } from 'app/components/garden/painting/layer';
import { paintScene } from 'app/components/garden/painting/paintScene';

/** The viewport in which a full page fits at a scale of 1. */
const REFERENCE_SIZE = { width: 390, height: 620 };

/** Three columns. Fewer would make a page taller than the largest bitmap that a phone can draw. */
const MIN_LAYOUT_WIDTH = 232;

/** Returns the points per layout unit: above 1 on a tablet and under large text, and never below 1. */
export function getSceneScale({ width, height }: Size, fontScale: number): number {
  const viewportScale = Math.min(width / REFERENCE_SIZE.width, height / REFERENCE_SIZE.height);
  return Math.max(1, viewportScale, Math.min(fontScale, width / MIN_LAYOUT_WIDTH));
}

interface Scene {
  readonly layout: SceneLayout;
  readonly layers: readonly Layer[];
  readonly inscriptionRect: Rect | null;
}

export function composeScene(layout: SceneLayout, inscription: string): Scene {
  const inscriptionRect = findInscriptionRect(layout, inscription.length);
  return { layout, inscriptionRect, layers: paintScene(layout, inscriptionRect ? [inscriptionRect] : []) };
}
