import { CATALOGUE_PATH } from './paths';
import type { BuildStep } from './runStep';

const SHARED_SOURCES = ['model/assets/paths.ts', 'model/assets/tables.ts'];

/** Each step is imported only when it runs, so a run with no work loads no library. */
export const BUILD_STEPS: readonly BuildStep[] = [
  {
    name: 'catalogue',
    inputPaths: [
      ...SHARED_SOURCES,
      'model/assets/catalogue',
      'mobile/app/domain/catalogue.ts',
      'mobile/app/domain/species.ts',
      'data/downloads.csv',
      'data/families.csv',
      'data/illustrations.csv',
      'data/name-corrections.csv',
      'data/national-lists.csv',
      'data/other-sounds.csv',
      'data/pinyin-readings.csv',
      'node_modules/pinyin-pro/package.json',
    ],
    build: async () => (await import('./catalogue/buildCatalogue')).buildCatalogue(),
  },
  {
    name: 'model',
    inputPaths: [
      ...SHARED_SOURCES,
      'model/assets/buildModel.ts',
      'model/assets/modelWorker.ts',
      'model/graph',
      'model/runtime',
      'model/audio/synthesis.ts',
      'mobile/app/recognition/classifier.ts',
      'data/downloads.csv',
      'node_modules/@litertjs/core/package.json',
    ],
    build: async () => (await import('./buildModel')).buildModel(),
  },
  {
    name: 'fonts',
    dependencyNames: ['catalogue'],
    inputPaths: [
      ...SHARED_SOURCES,
      'model/assets/fonts',
      'model/assets/catalogue/readCatalogue.ts',
      'model/package.json',
      'data/source-works.csv',
      CATALOGUE_PATH,
      'mobile/app/domain/species.ts',
      'mobile/app/locales/zh',
      'mobile/app/locales/ja',
    ],
    build: async () => (await import('./fonts/buildFonts')).buildFonts(),
  },
  {
    name: 'identity',
    inputPaths: [...SHARED_SOURCES, 'model/assets/buildIdentity.ts', 'mobile/app/assets/identity'],
    build: async () => (await import('./buildIdentity')).buildIdentity(),
  },
  {
    name: 'licences',
    inputPaths: [
      ...SHARED_SOURCES,
      'model/assets/licences',
      'model/assets/fonts/fontSources.ts',
      'data/native-libraries.csv',
      'package-lock.json',
    ],
    build: async () => (await import('./licences/buildLicences')).buildLicences(),
  },
  {
    name: 'illustrations',
    inputPaths: [
      ...SHARED_SOURCES,
      'model/assets/illustrations',
      'mobile/app/domain/species.ts',
      'data/downloads.csv',
      'data/illustrations.csv',
      'data/illustration-tracings.csv',
      'data/source-works.csv',
      'node_modules/sharp/package.json',
    ],
    build: async () => (await import('./illustrations/buildIllustrations')).buildIllustrations(),
  },
];
