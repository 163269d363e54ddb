import { getMinLabelHeight, layoutLabel } from 'app/components/species/labelLayout';

const LONGEST_NAME = 'ケープヨークオーストラリアムシクイ';
const NAMES = [
  '鹗',
  '画眉',
  'メジロ',
  '栗耳短脚鹎',
  'センダイムシクイ',
  LONGEST_NAME,
  'Otus madagascariensis',
];
const LIMITS = { maxWidth: 50, maxHeight: 130, maxFontSize: 14, minFontSize: 11 };

test('writes a short name in one column', () => {
  expect(layoutLabel('メジロ', LIMITS)).toMatchObject({ columns: ['メジロ'], fontSize: 14 });
});

test('writes the longest name in two columns', () => {
  const { columns } = layoutLabel(LONGEST_NAME, LIMITS);

  expect(columns).toHaveLength(2);
  expect(columns.join('')).toBe(LONGEST_NAME);
});

test.each(NAMES)('keeps %s within the limits', (name) => {
  const { width, height } = layoutLabel(name, { ...LIMITS, maxWidth: 40, maxHeight: 44 });

  expect(width).toBeLessThan(40.001);
  expect(height).toBeLessThan(44.001);
});

test.each(NAMES)('sets %s at the minimum font size in its minimum height', (name) => {
  const { fontSize } = layoutLabel(name, { ...LIMITS, maxHeight: getMinLabelHeight(name, 11) });

  expect(fontSize).toBeCloseTo(11);
});
