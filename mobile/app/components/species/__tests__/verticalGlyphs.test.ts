import { layoutVerticalGlyphs } from 'app/components/species/verticalGlyphs';

test('runs down each column, and from right to left', () => {
  const [first, second, third] = layoutVerticalGlyphs(['栗耳', '短脚']);

  expect(second.y).toBeGreaterThan(first.y);
  expect(third.x).toBeLessThan(first.x);
});

test('rotates the long vowel mark and brackets, and not the middle dot', () => {
  const rotatedGlyphs = layoutVerticalGlyphs(['ケープ・（鳥）']).filter((glyph) => glyph.rotated);

  expect(rotatedGlyphs.map((glyph) => glyph.text)).toEqual(['ー', '（', '）']);
});

test('moves a small kana to the upper right of its square', () => {
  const [, smallKana] = layoutVerticalGlyphs(['キョ']);
  const [, fullKana] = layoutVerticalGlyphs(['キヨ']);

  expect(smallKana.x).toBeGreaterThan(fullKana.x);
  expect(smallKana.y).toBeLessThan(fullKana.y);
});

test('rotates each word of a scientific name as a whole', () => {
  expect(layoutVerticalGlyphs(['Prinia', 'striata'])).toMatchObject([
    { text: 'Prinia', rotated: true },
    { text: 'striata', rotated: true },
  ]);
});
