import type { TextStyle } from 'react-native';
import { human } from 'react-native-typography';
import type { FontFamily } from 'app/assets/types';
import type { Language } from 'app/domain/language';

// Han characters fill their em square and need more leading than the scale's Latin line heights.
const LINE_HEIGHT_RATIO = 1.42;

function createTextSize({ fontSize = 0 }: TextStyle): { fontSize: number; lineHeight: number } {
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
}

export const TEXT_SIZES = {
  largeTitle: createTextSize(human.largeTitleObject),
  title1: createTextSize(human.title1Object),
  title2: createTextSize(human.title2Object),
  title3: createTextSize(human.title3Object),
  body: createTextSize(human.bodyObject),
  callout: createTextSize(human.calloutObject),
  subhead: createTextSize(human.subheadObject),
  footnote: createTextSize(human.footnoteObject),
  caption1: createTextSize(human.caption1Object),
  caption2: createTextSize(human.caption2Object),
};

export type TextSize = keyof typeof TEXT_SIZES;

/** Large text enlarges no text beyond this size, so titles grow less than body text, as in the systems' own apps. */
export const MAX_SCALED_FONT_SIZE = 44;

/**
 * - `regular` and `bold`: interface strings.
 * - `serif`: bird names and headings on paper.
 * - `scientific`: scientific names.
 * - `system`: text written by users, whose characters the bundled subsets do not cover.
 */
export type FontRole = 'regular' | 'bold' | 'serif' | 'scientific' | 'system';

// Android selects Han glyph forms by the device's language, so each interface language has its own fonts.
const FONT_FAMILIES: Readonly<Record<Language, Partial<Record<FontRole, FontFamily>>>> = {
  zh: { regular: 'SansZh', bold: 'SansZhBold', serif: 'SerifZh', scientific: 'SerifLatinItalic' },
  ja: { regular: 'SansJa', bold: 'SansJaBold', serif: 'SerifJa', scientific: 'SerifLatinItalic' },
};

export function getFontFamily(font: FontRole, language: Language): FontFamily | undefined {
  return FONT_FAMILIES[language][font];
}
