import { containsPoint, movePoint } from 'app/components/drawing/plane';
import { createSampleFigures, createSampleScenes } from 'app/components/garden/__tests__/sampleScenes';
import { layoutScene } from 'app/components/garden/geometry/sceneLayout';
import { growCrown, paintScene } from 'app/components/garden/painting/paintScene';

function layoutPage(birdCount: number) {
  return layoutScene({ width: 390, height: 622, seed: 0, figures: createSampleFigures(0, birdCount) });
}

function growPageFoliage(birdCount: number) {
  return growCrown(layoutPage(birdCount), []).foliage;
}

test('an empty page is bare', () => {
  expect(growPageFoliage(0)).toEqual({ leaves: [], flowers: [], buds: [] });
});

test('the first bird brings leaves and no blossom', () => {
  const { leaves, flowers, buds } = growPageFoliage(1);

  expect(leaves.length).toBeGreaterThan(10);
  expect([...buds, ...flowers]).toEqual([]);
});

test('blossom increases as the page fills', () => {
  const [few, half, full] = [3, 12, 30].map((birdCount) => growPageFoliage(birdCount).flowers.length);

  expect(few).toBeGreaterThan(0);
  expect(half).toBeGreaterThan(few);
  expect(full).toBeGreaterThan(half);
});

test('no twig, leaf or flower grows over a name', () => {
  const violations = createSampleScenes(3).filter(({ layout }) => {
    const { twigs, foliage } = growCrown(layout, []);
    const leafTips = foliage.leaves.map((leaf) => movePoint(leaf, leaf.angle, leaf.size));
    const points = [...twigs.flat(), ...leafTips, ...foliage.flowers, ...foliage.buds];
    return layout.placements.some(
      (placement) =>
        placement.kind === 'bird' && points.some((point) => containsPoint(placement.caption, point)),
    );
  });

  expect(violations.map((scene) => scene.description)).toEqual([]);
});

test('a page is painted the same every time', () => {
  expect(paintScene(layoutPage(30), [])).toEqual(paintScene(layoutPage(30), []));
});

test('a full page needs fewer than 25 SVG paths', () => {
  expect(paintScene(layoutPage(30), []).length).toBeLessThan(25);
});

test('every coordinate is finite, because a phone throws on a malformed path', () => {
  const paths = createSampleScenes(2).flatMap(({ layout }) =>
    paintScene(layout, []).map((layer) => layer.path),
  );

  expect(paths.filter((path) => !/^[MLHVCQZahl\d .-]*$/.test(path))).toEqual([]);
});
