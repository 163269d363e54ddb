import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { OTHER_SOUND_KINDS } from 'app/domain/catalogue';
import { BIRD_NAMES_PATH, CATALOGUE_PATH } from '../paths';
import { obtainPinnedFile } from '../pinnedFiles';
import type { OutputFiles } from '../runStep';
import { readTable } from '../tables';
import { createCatalogueData } from './createCatalogueData';
import { createPinyinConverter } from './pinyin';

const text = z.string().min(1);

async function readLabels(fileSuffix: string): Promise<string[]> {
  const filePath = await obtainPinnedFile(`birdnet/BirdNET_GLOBAL_6K_V2.4_Labels${fileSuffix}.txt`);
  return (await readFile(filePath, 'utf8')).trimEnd().split(/\r?\n/);
}

export async function buildCatalogue(): Promise<OutputFiles> {
  const catalogue = createCatalogueData({
    modelLabels: await readLabels(''),
    translatedLabels: { zh: await readLabels('_zh'), ja: await readLabels('_ja') },
    nameCorrections: readTable(
      'name-corrections.csv',
      z.object({ scientificName: text, language: z.enum(['zh', 'ja']), name: z.string() }),
    ),
    nationalLists: readTable(
      'national-lists.csv',
      z.object({ scientificName: text, inChina: z.stringbool(), inJapan: z.stringbool() }),
    ),
    otherSounds: readTable('other-sounds.csv', z.object({ label: text, kind: z.enum(OTHER_SOUND_KINDS) })),
    illustrations: readTable('illustrations.csv', z.object({ scientificName: text, family: text })),
    families: readTable('families.csv', z.object({ family: text, zh: text, ja: text })),
    convertToPinyin: createPinyinConverter(
      readTable('pinyin-readings.csv', z.object({ text, pinyin: text })),
    ),
  });
  const birdNames = catalogue.species.map(({ scientificName, commonNameZh, commonNameJa }) => ({
    scientificName,
    commonNameZh,
    commonNameJa,
  }));
  return new Map([
    [CATALOGUE_PATH, JSON.stringify(catalogue)],
    [BIRD_NAMES_PATH, JSON.stringify(birdNames)],
  ]);
}
