import { containsPoint, doRectsOverlap, type Rect } from 'app/components/drawing/plane';
import { subdivideLimb } from 'app/components/garden/geometry/limb';
import { getOccupiedRects } from 'app/components/garden/geometry/placement';
import type { SceneLayout } from 'app/components/garden/geometry/sceneLayout';
import { CHARACTER_PITCH_EM } from 'app/components/species/labelLayout';

/** The seal is a square as wide as the inscription, at its lower end. */
export const INSCRIPTION_WIDTH_EM = 1.4;
const SEAL_GAP_EM = 0.5;

/** Returns a vacant corner for one column of `characterCount` characters and a seal, or null if there is none. */
export function findInscriptionRect(layout: SceneLayout, characterCount: number): Rect | null {
  const { trunk, boughs, placements, unit, seed } = layout;
  const fontSize = 0.9 * layout.fontSize;
  const width = INSCRIPTION_WIDTH_EM * fontSize;
  const height = (characterCount * CHARACTER_PITCH_EM + SEAL_GAP_EM) * fontSize + width;
  const margin = 10 * unit;

  const leftEdges = [layout.width - margin - width, margin];
  if (seed % 2 === 1) leftEdges.reverse();
  const corners = [margin, layout.height - margin - height].flatMap((y) =>
    leftEdges.map((x) => ({ x, y, width, height })),
  );

  const figureRects = placements.flatMap(getOccupiedRects);
  const labelTwigs = placements.flatMap((placement) => (placement.kind === 'label' ? placement.twigs : []));
  const limbPoints = [trunk, ...boughs, ...labelTwigs].flatMap((limb) => subdivideLimb(limb, margin));
  const isVacant = (corner: Rect): boolean =>
    !figureRects.some((rect) => doRectsOverlap(rect, corner)) &&
    !limbPoints.some((point) => containsPoint(corner, point, point.radius + margin / 2));
  return corners.find(isVacant) ?? null;
}
