import path from 'node:path';
import { create as parseFont } from 'fontkit';
import { describe, expect, it } from 'vitest';
import { getCommonName } from 'app/domain/species';
import { RESOURCES } from 'app/locales/resources';
import { readCatalogue } from '../catalogue/readCatalogue';
import { buildFonts } from '../fonts/buildFonts';

const { species, families } = await readCatalogue();
const fontFiles = [...(await buildFonts())].filter(([filePath]) => filePath.endsWith('.ttf'));
const fonts = Object.fromEntries(
  fontFiles.map(([filePath, content]) => [path.basename(filePath, '.ttf'), parseFont(content)]),
);

function listMissingCharacters(family, texts) {
  const characters = [...new Set(texts.join(''))].filter((character) => character !== '\n');
  return characters.filter((character) => !fonts[family].hasGlyphForCodePoint(character.codePointAt(0)));
}

const listStrings = (value) =>
  typeof value === 'string' ? [value] : Object.values(value).flatMap(listStrings);

describe.each([
  ['SerifZh', 'zh'],
  ['SansZh', 'zh'],
  ['SansZhBold', 'zh'],
  ['SerifJa', 'ja'],
  ['SansJa', 'ja'],
  ['SansJaBold', 'ja'],
])('%s', (family, language) => {
  it('has every glyph of every bird and family name', () => {
    const names = [...species, ...families].map((taxon) => getCommonName(taxon, language));
    expect(listMissingCharacters(family, names)).toEqual([]);
  });

  it('has every glyph of the interface strings', () => {
    // The language switch is labelled in both languages. Noto's Japanese fonts lack 语, so the system draws it.
    const expected = language === 'ja' ? ['语'] : [];
    expect(listMissingCharacters(family, listStrings(RESOURCES[language]))).toEqual(expected);
  });

  it('has every pinyin letter', () => {
    expect(
      listMissingCharacters(
        family,
        species.map((bird) => bird.pinyin),
      ),
    ).toEqual([]);
  });
});

describe('fonts', () => {
  it('have every glyph of every scientific name in italic', () => {
    const names = species.map((bird) => bird.scientificName);
    expect(listMissingCharacters('SerifLatinItalic', names)).toEqual([]);
  });

  it('have distinct PostScript names, by which iOS registers them', () => {
    expect(new Set(Object.values(fonts).map((font) => font.postscriptName)).size).toBe(7);
  });

  it('take at most 5 MB together', () => {
    expect(fontFiles.reduce((sum, [, content]) => sum + content.length, 0)).toBeLessThanOrEqual(5_000_000);
  });
});
