// Usage: npm run contact-sheets [-- SPECIES_ID...]
// Without arguments, shows every bundled illustration. With species ids, shows their tracings for editing.
import path from 'node:path';
import { readPlates } from '../illustrations/plates';
import { resolveRepositoryPath } from '../paths';
import { writeOutputFile } from '../writeOutputFile';
import { readBundledImages, renderDetailSheet, renderGardenSheet, SHEET_CAPACITY } from './renderSheets';
import { renderTracing } from './renderTracing';

const OUTPUT_DIRECTORY = resolveRepositoryPath('.cache/contact-sheets');

async function saveImage(name: string, jpeg: Uint8Array): Promise<void> {
  const filePath = path.join(OUTPUT_DIRECTORY, `${name}.jpg`);
  await writeOutputFile(filePath, jpeg);
  console.log(filePath);
}

async function saveSheets(): Promise<void> {
  const images = await readBundledImages();
  for (let start = 0; start < images.length; start += SHEET_CAPACITY) {
    const sheetImages = images.slice(start, start + SHEET_CAPACITY);
    const sheetNumber = String(start / SHEET_CAPACITY + 1).padStart(2, '0');
    await saveImage(`garden-${sheetNumber}`, await renderGardenSheet(sheetImages));
    await saveImage(`details-${sheetNumber}`, await renderDetailSheet(sheetImages));
  }
}

async function saveTracings(speciesIds: readonly string[]): Promise<void> {
  const plates = await readPlates();
  for (const speciesId of speciesIds) {
    const plate = plates.find((candidate) => candidate.speciesId === speciesId);
    if (!plate)
      throw new Error(`speciesId "${speciesId}" has no illustration; expected one like alcedo-atthis`);
    await saveImage(`tracing-${speciesId}`, await renderTracing(plate));
  }
}

const speciesIds = process.argv.slice(2);
await (speciesIds.length === 0 ? saveSheets() : saveTracings(speciesIds));
