import { readFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import type { FontFamily } from 'app/assets/types';
import { readCatalogue } from '../catalogue/readCatalogue';
import { GENERATED_DIRECTORY, resolveRepositoryPath } from '../paths';
import type { OutputFiles } from '../runStep';
import { FONT_SOURCES } from './fontSources';
import { collectFontTexts } from './fontTexts';

export async function buildFonts(): Promise<OutputFiles> {
  const texts = collectFontTexts(await readCatalogue());
  const families = Object.keys(FONT_SOURCES) as FontFamily[];
  const outputFiles = new Map<string, string | Uint8Array>();

  for (const family of families) {
    const { packageName, file } = FONT_SOURCES[family];
    const font = await readFile(resolveRepositoryPath('node_modules', packageName, file));
    const characters = [...new Set(texts[family])].join('');
    const subset = await subsetFont(font, characters, { targetFormat: 'sfnt' });
    outputFiles.set(path.join(GENERATED_DIRECTORY, 'fonts', `${family}.ttf`), subset);
  }

  const entries = families.map((family) => `  ${family}: require('./fonts/${family}.ttf'),\n`);
  outputFiles.set(
    path.join(GENERATED_DIRECTORY, 'fonts.ts'),
    `export const fonts = {\n${entries.join('')}};\n`,
  );
  return outputFiles;
}
