import type { BundledAssets } from 'app/assets/types';
import { createCatalogue } from 'app/domain/catalogue';
import { deriveSpeciesId, type Species } from 'app/domain/species';

export function createSpecies(scientificName: string, overrides: Partial<Species> = {}): Species {
  return {
    id: deriveSpeciesId(scientificName),
    scientificName,
    commonNameZh: null,
    commonNameJa: null,
    pinyin: null,
    modelLabel: scientificName,
    classIndex: 0,
    inChina: true,
    inJapan: true,
    family: null,
    illustrationAsset: null,
    ...overrides,
  };
}

export const BULBUL = createSpecies('Pycnonotus sinensis', {
  classIndex: 0,
  commonNameZh: '白头鹎',
  commonNameJa: 'シロガシラ',
  pinyin: 'bái tóu bēi',
  family: 'Pycnonotidae',
  illustrationAsset: 'pycnonotus-sinensis',
});
export const KINGFISHER = createSpecies('Alcedo atthis', {
  classIndex: 1,
  commonNameZh: '普通翠鸟',
  commonNameJa: 'カワセミ',
  pinyin: 'pǔ tōng cuì niǎo',
  family: 'Alcedinidae',
  illustrationAsset: 'alcedo-atthis',
});
/** Text-only, on both checklists. */
export const WHITE_EYE = createSpecies('Zosterops japonicus', {
  classIndex: 2,
  commonNameZh: '日本绣眼鸟',
  commonNameJa: 'メジロ',
  pinyin: 'rì běn xiù yǎn niǎo',
});
/** Text-only, on neither checklist. */
export const GARDEN_WARBLER = createSpecies('Sylvia borin', {
  classIndex: 3,
  commonNameZh: '庭园林莺',
  commonNameJa: 'ニワムシクイ',
  pinyin: 'tíng yuán lín yīng',
  inChina: false,
  inJapan: false,
});
/** Text-only, on the Chinese checklist alone, without a Japanese name. */
export const ALPINE_LEAF_WARBLER = createSpecies('Phylloscopus occisinensis', {
  classIndex: 4,
  commonNameZh: '华西柳莺',
  pinyin: 'huá xī liǔ yīng',
  inJapan: false,
});
export const HUMAN_VOICE_CLASS_INDEX = 5;
export const ENGINE_CLASS_INDEX = 6;
/** Text-only species for tests that need more than one garden page. */
export const NUMBERED_SPECIES = Array.from({ length: 70 }, (_, index) =>
  createSpecies(`Avis n${index}`, {
    classIndex: 7 + index,
    commonNameZh: `鸟${index}`,
    commonNameJa: `トリ${index}`,
  }),
);

const illustration = {
  detail: { source: 1, width: 1000, height: 800 },
  thumbnail: { source: 2, width: 256, height: 200 },
  anchor: { x: 0.5, y: 0.9 },
  sourceWorkId: 'Gould',
};

export const fixtureAssets: BundledAssets = {
  catalogue: {
    species: [BULBUL, KINGFISHER, WHITE_EYE, GARDEN_WARBLER, ALPINE_LEAF_WARBLER, ...NUMBERED_SPECIES],
    families: [
      { scientificName: 'Alcedinidae', commonNameZh: '翠鸟科', commonNameJa: 'カワセミ科' },
      { scientificName: 'Pycnonotidae', commonNameZh: '鹎科', commonNameJa: 'ヒヨドリ科' },
    ],
    otherSounds: [
      { classIndex: HUMAN_VOICE_CLASS_INDEX, label: 'Human vocal', kind: 'human' },
      { classIndex: ENGINE_CLASS_INDEX, label: 'Engine', kind: 'noise' },
    ],
  },
  illustrations: { [BULBUL.id]: illustration, [KINGFISHER.id]: illustration },
  sourceWorks: [
    { id: 'Gould', artist: 'John Gould', title: 'The Birds of Europe', attribution: 'Works by John Gould.' },
  ],
  fonts: { SerifZh: 3, SerifJa: 4, SerifLatinItalic: 5, SansZh: 6, SansZhBold: 7, SansJa: 8, SansJaBold: 9 },
  loadLibraryLicences: () => [{ name: 'react', version: '19.2.3', licence: 'MIT', text: 'MIT License' }],
  loadFontLicences: () => [
    { name: 'Noto Serif SC', version: '2', licence: 'OFL-1.1', text: 'SIL Open Font License' },
  ],
};

export const fixtureCatalogue = createCatalogue(fixtureAssets.catalogue);
