import { constrainTransform, IDENTITY_TRANSFORM, scaleTransform } from 'app/components/card/zoomTransform';

const IMAGE = { width: 1000, height: 500 };
const VIEWPORT = { width: 400, height: 700 };

test('scaling keeps the image point under the focus', () => {
  expect(scaleTransform(IDENTITY_TRANSFORM, 2, { x: 100, y: -30 })).toEqual({ scale: 2, x: -100, y: 30 });
});

test.each([
  [10, 4],
  [0.1, 1],
])('a factor of %d is limited to a scale of %d', (factor, expected) => {
  expect(scaleTransform(IDENTITY_TRANSFORM, factor, { x: 0, y: 0 }).scale).toBe(expected);
});

test('panning stops at the edge of the image', () => {
  expect(constrainTransform({ scale: 2, x: 900, y: 0 }, IMAGE, VIEWPORT).x).toBe(200);
});

test('an axis that fits the viewport stays centred', () => {
  expect(constrainTransform({ scale: 2, x: 0, y: 80 }, IMAGE, VIEWPORT).y).toBe(0);
});
