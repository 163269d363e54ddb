import { pinyin } from 'pinyin-pro';

export interface PinyinReading {
  /** One character, or a word in which a character is read differently. */
  readonly text: string;
  readonly pinyin: string;
}

/**
 * Returns a function that gives a bird name's syllables, separated by spaces. The longest match in `readings`
 * wins. Every other character is converted alone, because the library's word list is made for prose and finds
 * words across the parts of a name.
 */
export function createPinyinConverter(readings: readonly PinyinReading[]): (name: string) => string {
  const readingsByText = new Map(readings.map((reading) => [reading.text, reading.pinyin]));
  const textsByLength = [...readingsByText.keys()].sort((first, second) => second.length - first.length);
  const tokenPattern = new RegExp([...textsByLength, '.'].join('|'), 'gu');

  return (name) =>
    Array.from(name.matchAll(tokenPattern), ([token]) => readingsByText.get(token) ?? pinyin(token)).join(
      ' ',
    );
}
