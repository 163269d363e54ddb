type CodePointRange = readonly [first: number, last: number];

const FORBIDDEN_RANGES: readonly CodePointRange[] = [
  [0x0000, 0x001f], // C0 controls
  [0x007f, 0x009f], // DEL and C1 controls
  [0x2028, 0x2029], // Line and paragraph separators
  [0x202a, 0x202e], // Bidirectional embeddings and overrides
  [0x2066, 0x2069], // Bidirectional isolates
  [0xd800, 0xdfff], // Lone surrogates: a pair is iterated as one code point above U+FFFF
];

/** Code points that draw nothing on their own but that `String.prototype.trim` keeps. */
const INVISIBLE_RANGES: readonly CodePointRange[] = [
  [0x00ad, 0x00ad], // Soft hyphen
  [0x034f, 0x034f], // Combining grapheme joiner
  [0x061c, 0x061c], // Arabic letter mark
  [0x115f, 0x1160], // Hangul jamo fillers
  [0x180b, 0x180f], // Mongolian variation selectors and vowel separator
  [0x200b, 0x200f], // Zero-width space, joiners and direction marks
  [0x2060, 0x2064], // Word joiner and invisible operators
  [0x2800, 0x2800], // Braille blank
  [0x3164, 0x3164], // Hangul filler
  [0xfe00, 0xfe0f], // Variation selectors
  [0xffa0, 0xffa0], // Half-width Hangul filler
  [0xe0000, 0xe01ef], // Tags and supplementary variation selectors
];

function isInRanges(character: string, ranges: readonly CodePointRange[]): boolean {
  const codePoint = character.codePointAt(0) ?? 0;
  return ranges.some(([first, last]) => codePoint >= first && codePoint <= last);
}

/** Counts the Unicode code points of `text`. Every length limit of the app and the server uses this count. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns whether `text` consists only of white space and invisible code points. */
export function isBlank(text: string): boolean {
  for (const character of text) {
    if (character.trim() !== '' && !isInRanges(character, INVISIBLE_RANGES)) return false;
  }
  return true;
}

/** Returns whether `text` has a control character, a line break, a bidi override or a lone surrogate. */
export function hasForbiddenCharacters(text: string): boolean {
  return Array.from(text).some((character) => isInRanges(character, FORBIDDEN_RANGES));
}

/** Folds capitals, full-width forms and outer spaces, which Chinese and Japanese keyboards produce easily. */
export function normalizeUsername(username: string): string {
  return username.normalize('NFKC').toLowerCase().trim();
}

/** Trims `text` and converts every kind of line break to LF. Blank text becomes the empty string. */
export function normalizeText(text: string): string {
  return isBlank(text) ? '' : text.replace(/\r\n|[\r\u2028\u2029]/g, '\n').trim();
}
