import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { build } from 'esbuild';
import { z } from 'zod';
import { BUNDLED_MODEL_PATH, resolveRepositoryPath } from '../../model/assets/paths';
import { obtainPinnedFile } from '../../model/assets/pinnedFiles';
import { readTable } from '../../model/assets/tables';
import { writeOutputFile } from '../../model/assets/writeOutputFile';
import {
  MODEL_URL,
  SAMPLE_DIRECTORY_URL,
  SAMPLE_INDEX_URL,
  WASM_DIRECTORY_URL,
  WORKER_DIRECTORY_URL,
  type SampleRecording,
} from '../publicFiles';

/** The pinned recordings that the preview page offers, in display order. */
const SAMPLES = [
  {
    fileName: 'light-vented-bulbul.mp3',
    title: 'Light-vented Bulbul',
    scientificName: 'Pycnonotus sinensis',
  },
  { fileName: 'common-kingfisher.mp3', title: 'Common Kingfisher', scientificName: 'Alcedo atthis' },
  { fileName: 'black-drongo.mp3', title: 'Black Drongo', scientificName: 'Dicrurus macrocercus' },
  { fileName: 'swinhoe-white-eye.mp3', title: 'Swinhoe’s White-eye', scientificName: 'Zosterops simplex' },
  { fileName: 'yellow-bellied-tit.mp3', title: 'Yellow-bellied Tit', scientificName: 'Periparus venustulus' },
  { fileName: 'white-wagtail.mp3', title: 'White Wagtail', scientificName: 'Motacilla alba' },
  { fileName: 'red-crowned-crane.mp3', title: 'Red-crowned Crane', scientificName: 'Grus japonensis' },
  {
    fileName: 'white-breasted-waterhen.mp3',
    title: 'White-breasted Waterhen',
    scientificName: 'Amaurornis phoenicurus',
  },
];

function resolvePublicPath(url: string): string {
  return path.join(resolveRepositoryPath('dev/public'), url);
}

async function publishFile(sourcePath: string, url: string): Promise<void> {
  await writeOutputFile(resolvePublicPath(url), await readFile(sourcePath));
}

async function publishWasm(): Promise<void> {
  const entryPath = createRequire(resolveRepositoryPath('dev/package.json')).resolve('@litertjs/core');
  const wasmDirectory = path.resolve(entryPath, '../../wasm');
  // The single-threaded builds, for browsers with and without relaxed SIMD.
  const fileNames = (await readdir(wasmDirectory)).filter((name) =>
    /^litert_wasm_(compat_)?internal/.test(name),
  );
  for (const name of fileNames) await publishFile(path.join(wasmDirectory, name), WASM_DIRECTORY_URL + name);
}

async function publishWorkers(): Promise<void> {
  const { outputFiles } = await build({
    absWorkingDir: resolveRepositoryPath('dev'),
    entryPoints: ['workers/*.ts'],
    outdir: resolvePublicPath(WORKER_DIRECTORY_URL),
    bundle: true,
    write: false,
  });
  for (const file of outputFiles) await writeOutputFile(file.path, file.contents);
}

/** Publishes the samples that can be obtained. The preview works without the others. */
async function publishSamples(): Promise<void> {
  const pins = readTable(
    'downloads.csv',
    z.object({ file: z.string(), credit: z.string(), licence: z.string() }),
  );
  const results = await Promise.allSettled(
    SAMPLES.map(async ({ fileName, title, scientificName }): Promise<SampleRecording> => {
      const [{ file, credit, licence }] = pins.filter((pin) => pin.file === `samples/${fileName}`);
      const url = SAMPLE_DIRECTORY_URL + fileName;
      await publishFile(await obtainPinnedFile(file), url);
      return { url, title, scientificName, credit, licence };
    }),
  );

  const recordings: SampleRecording[] = [];
  for (const result of results) {
    if (result.status === 'fulfilled') recordings.push(result.value);
    else console.warn(`Skipped a sample recording. ${String(result.reason)}`);
  }
  await writeOutputFile(resolvePublicPath(SAMPLE_INDEX_URL), JSON.stringify(recordings));
}

/** Writes the files that the preview fetches at run time. Requires the output of `npm run assets`. */
export async function buildPublicFiles(): Promise<void> {
  await Promise.all([
    publishFile(BUNDLED_MODEL_PATH, MODEL_URL),
    publishWasm(),
    publishWorkers(),
    publishSamples(),
  ]);
}
