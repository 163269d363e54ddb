import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { FontFamily } from 'app/assets/types';
import type { CatalogueData } from 'app/domain/catalogue';
import type { Language } from 'app/domain/language';
import { getCommonName } from 'app/domain/species';
import { resolveRepositoryPath } from '../paths';

function listCharacters(firstCodePoint: number, lastCodePoint: number): string {
  const length = lastCodePoint - firstCodePoint + 1;
  return String.fromCodePoint(...Array.from({ length }, (_, index) => firstCodePoint + index));
}

const ASCII = listCharacters(0x20, 0x7e);
const KANA = listCharacters(0x3041, 0x30ff);
/** Characters that components and date formats put around translated strings. */
const PUNCTUATION = '\u00a0·×©–—‘’“”…•\u3000、。「」『』《》〈〉・！（），：；？～／｜';
const DATE_CHARACTERS = '年月日时時分秒上下午前後';

/** Returns the source of the language's string files, which holds every character of its strings. */
function readLocaleSource(language: Language): string {
  const directory = resolveRepositoryPath('mobile/app/locales', language);
  return readdirSync(directory)
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('');
}

/** Returns, for each font, a text that holds every character the app draws in it. */
export function collectFontTexts(catalogue: CatalogueData): Record<FontFamily, string> {
  const taxa = [...catalogue.species, ...catalogue.families];
  const pinyin = catalogue.species.map((species) => species.pinyin ?? '').join('');
  const credits = readFileSync(resolveRepositoryPath('data/source-works.csv'), 'utf8');
  const latin = ASCII + PUNCTUATION + pinyin + credits;

  function collectLanguageText(language: Language): string {
    const names = taxa.map((taxon) => getCommonName(taxon, language)).join('');
    return latin + DATE_CHARACTERS + readLocaleSource(language) + names;
  }

  const chinese = collectLanguageText('zh');
  const japanese = collectLanguageText('ja') + KANA;
  return {
    SerifZh: chinese,
    SerifJa: japanese,
    SerifLatinItalic: latin,
    SansZh: chinese,
    SansZhBold: chinese,
    SansJa: japanese,
    SansJaBold: japanese,
  };
}
