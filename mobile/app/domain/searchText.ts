import type { Species } from 'app/domain/species';

/** Increment when `buildSearchText` changes its output, so that stored search text is rebuilt. */
export const SEARCH_TEXT_VERSION = 1;

/** Surrounds each key in a search text. No key contains it. */
export const KEY_SEPARATOR = '|';

/** Code point distance from a hiragana letter to its katakana counterpart. */
const KANA_OFFSET = 0x60;
const LATIN_DIACRITICS = /[\u0300-\u036f]/g;
/** Spaces, and the punctuation that pinyin keyboards and names put between syllables. */
const SYLLABLE_SEPARATORS = /[\s'’.·・-]/g;
const TONE_NUMBERS = /([a-z])[1-5]/g;

function convertToKatakana(text: string): string {
  return text.replace(/[ぁ-ゖ]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) + KANA_OFFSET));
}

function convertToHiragana(text: string): string {
  return text.replace(/[ァ-ヶ]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) - KANA_OFFSET));
}

/** Removes the differences of case, character width, kana script, tone marks and spacing. */
function foldText(text: string): string {
  const unaccented = text.normalize('NFKD').replace(LATIN_DIACRITICS, '').normalize('NFC');
  return convertToKatakana(unaccented.toLowerCase())
    .replace(TONE_NUMBERS, '$1')
    .replace(SYLLABLE_SEPARATORS, '');
}

/** Converts a query to the form of the keys in a search text. */
export function normalizeSearchKey(query: string): string {
  return foldText(query).replaceAll(KEY_SEPARATOR, '');
}

/** Returns the pinyin as written, with ü as the v of pinyin keyboards, and as initials (btb for 白头鹎). */
function listPinyinSpellings(pinyin: string): string[] {
  const initials = pinyin.split(' ').map((syllable) => syllable.charAt(0));
  return [pinyin, pinyin.replace(/[üǖǘǚǜ]/g, 'v'), initials.join('')];
}

/** Returns every normalized name of `species`, each between two `KEY_SEPARATOR`s. */
export function buildSearchText(species: Species): string {
  const names = [species.commonNameZh, species.commonNameJa, species.scientificName];
  if (species.pinyin !== null) names.push(...listPinyinSpellings(species.pinyin));
  // Folded once, because `normalize` is a native call in Hermes.
  return foldText(['', ...names.filter((name) => name !== null), ''].join(KEY_SEPARATOR));
}

/** Returns the spellings of `query` to look for in notes, which are stored as typed. */
export function listNoteSpellings(query: string): string[] {
  const typed = query.trim();
  const standardWidth = typed.normalize('NFKC');
  return [
    ...new Set([typed, standardWidth, convertToKatakana(standardWidth), convertToHiragana(standardWidth)]),
  ];
}
