import { breakName } from 'app/components/species/nameLines';

test('keeps a name that fits on one line', () => {
  expect(breakName('红胁蓝尾鸲', 5)).toEqual(['红胁蓝尾鸲']);
});

test.each([
  ['ハクセキレイ', 5, ['ハク', 'セキレイ']],
  ['ハシボソガラス', 6, ['ハシボソ', 'ガラス']],
  ['オオミズナギドリ', 6, ['オオ', 'ミズナギドリ']],
])('breaks %s between its components', (name, maxLengthEm, expected) => {
  expect(breakName(name, maxLengthEm)).toEqual(expected);
});

test.each(['アイウーエオ', 'アイキャエオ', 'アイウンエオ'])(
  'starts no line of %s with a dependent character',
  (name) => {
    expect(breakName(name, 4)[1]).not.toMatch(/^[ーャン]/);
  },
);

test('leaves no single character on a line', () => {
  expect(breakName('キレンジャク', 5)).toEqual(['キレン', 'ジャク']);
});

test('breaks a scientific name between its words', () => {
  expect(breakName('Prinia striata', 5)).toEqual(['Prinia', 'striata']);
});

test('hyphenates a word that is longer than the line', () => {
  expect(breakName('Otus madagascariensis', 6)).toEqual(['Otus', 'madagasc-', 'ariensis']);
});
