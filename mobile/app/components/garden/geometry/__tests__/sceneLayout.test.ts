import { containsPoint, doRectsOverlap, getDistance } from 'app/components/drawing/plane';
import { createSampleFigures, createSampleScenes } from 'app/components/garden/__tests__/sampleScenes';
import { findLimbPoint, subdivideLimb } from 'app/components/garden/geometry/limb';
import { getOccupiedRects } from 'app/components/garden/geometry/placement';
import { layoutScene } from 'app/components/garden/geometry/sceneLayout';

const SCENES = createSampleScenes(15);
const TYPICAL_FIGURES = Array.from({ length: 30 }, (_, slot) =>
  slot % 4 === 0
    ? { slot, name: 'ヤマガラ', picture: null }
    : {
        slot,
        name: 'ジョウビタキ',
        picture: { pixelWidth: 400, aspectRatio: 1.2, anchor: { x: 0.45, y: 0.85 } },
      },
);

function findViolations(isViolated: (scene: (typeof SCENES)[number]) => boolean) {
  return SCENES.filter(isViolated).map((scene) => scene.description);
}

test('places every figure', () => {
  expect(findViolations(({ figures, layout }) => layout.placements.length !== figures.length)).toEqual([]);
});

test('lets no bird, label or name cover another', () => {
  const violations = findViolations(({ layout }) => {
    const rects = layout.placements.flatMap(getOccupiedRects);
    return rects.some((rect, index) => rects.slice(index + 1).some((other) => doRectsOverlap(rect, other)));
  });

  expect(violations).toEqual([]);
});

test('keeps every bird, label and name on the page', () => {
  const violations = findViolations(({ layout }) =>
    layout.placements
      .flatMap(getOccupiedRects)
      .some(
        ({ x, y, width, height }) => x < 0 || y < 0 || x + width > layout.width || y + height > layout.height,
      ),
  );

  expect(violations).toEqual([]);
});

test('runs neither the trunk nor a bough through a name', () => {
  const violations = findViolations(({ layout }) => {
    const points = [layout.trunk, ...layout.boughs].flatMap((limb) => subdivideLimb(limb, 4));
    return layout.placements.some(
      (placement) =>
        placement.kind === 'bird' &&
        points.some((point) => containsPoint(placement.caption, point, point.radius * Math.SQRT1_2)),
    );
  });

  expect(violations).toEqual([]);
});

test('sets no name below 11 points', () => {
  const violations = findViolations(({ layout }) =>
    layout.placements.some(
      (placement) => (placement.kind === 'bird' ? placement.caption : placement.label).fontSize < 10.999,
    ),
  );

  expect(violations).toEqual([]);
});

test('stands every bird on its bough', () => {
  const violations = findViolations(({ figures, layout }) =>
    figures.some(({ slot, picture }) => {
      if (!picture) return false;
      const { frame } = layout.placements.find((placement) => placement.slot === slot)!;
      const { bough } = layout.perches.find((perch) => perch.slot === slot)!;
      const feet = {
        x: frame.x + picture.anchor.x * frame.width,
        y: frame.y + picture.anchor.y * frame.height,
      };
      const support = findLimbPoint(bough, 'x', feet.x);
      return getDistance(feet, support) > support.radius;
    }),
  );

  expect(violations).toEqual([]);
});

test('fits a typical full page on a regular phone', () => {
  expect(layoutScene({ width: 390, height: 622, seed: 0, figures: TYPICAL_FIGURES }).height).toBe(622);
});

test('makes a full page taller than a small phone', () => {
  expect(layoutScene({ width: 320, height: 400, seed: 0, figures: TYPICAL_FIGURES }).height).toBeGreaterThan(
    600,
  );
});

test('draws a lone bird at least twice as wide as one of thirty', () => {
  const getFirstBirdWidth = (figures: typeof TYPICAL_FIGURES) =>
    layoutScene({ width: 390, height: 622, seed: 0, figures }).placements.find(({ kind }) => kind === 'bird')!
      .frame.width;

  expect(getFirstBirdWidth([{ ...TYPICAL_FIGURES[1], slot: 0 }])).toBeGreaterThan(
    2 * getFirstBirdWidth(TYPICAL_FIGURES),
  );
});

test('gives each of the 250 pages its own trunk', () => {
  const figures = createSampleFigures(0, 4);
  const trunks = Array.from({ length: 250 }, (_, seed) =>
    JSON.stringify(layoutScene({ width: 390, height: 622, seed, figures }).trunk),
  );

  expect(new Set(trunks).size).toBe(250);
});
