import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { LibraryLicence } from 'app/assets/types';
import { FONT_SOURCES } from '../fonts/fontSources';
import { GENERATED_DIRECTORY, resolveRepositoryPath } from '../paths';
import type { OutputFiles } from '../runStep';
import { readTable } from '../tables';
import { composeLicenceText, readPackageLicenceText, reflowText } from './licenceTexts';
import { listShippedPackages, type LockfilePackages } from './shippedPackages';

function readRepositoryFile(...segments: string[]): string {
  return readFileSync(resolveRepositoryPath(...segments), 'utf8');
}

function listPackageLicences(): LibraryLicence[] {
  const { packages } = JSON.parse(readRepositoryFile('package-lock.json')) as { packages: LockfilePackages };
  return listShippedPackages(packages, 'mobile').map((shippedPackage) => {
    const { name, version, licence } = shippedPackage;
    return { name, version, licence, text: readPackageLicenceText(shippedPackage) };
  });
}

/** Lists the native code inside the packages, which the lockfile does not know. */
function listNativeLicences(): LibraryLicence[] {
  const rowSchema = z.object({
    name: z.string(),
    version: z.string(),
    licence: z.string(),
    notice: z.string(),
  });
  return readTable('native-libraries.csv', rowSchema).map(({ notice, ...library }) => ({
    ...library,
    text: composeLicenceText(notice, library.licence),
  }));
}

function listFontLicences(): LibraryLicence[] {
  const packageNames = new Map(
    Object.values(FONT_SOURCES).map((source) => [source.typeface, source.packageName]),
  );
  return Array.from(packageNames, ([name, packageName]) => {
    const metadata = readRepositoryFile('node_modules', packageName, 'metadata.json');
    const { version } = JSON.parse(metadata) as { version: string };
    const text = reflowText(readRepositoryFile('node_modules', packageName, 'LICENSE_FONT'));
    return { name, version, licence: 'OFL-1.1', text };
  });
}

/** Writes one module for all licences, in which a text that several libraries share appears once. */
export function buildLicences(): OutputFiles {
  const libraries = [...listPackageLicences(), ...listNativeLicences()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
  const fonts = listFontLicences();
  const texts = [...new Set([...libraries, ...fonts].map(({ text }) => text))];

  function formatEntries(entries: readonly LibraryLicence[]): string {
    return entries
      .map(
        ({ text, ...fields }) => `  { ...${JSON.stringify(fields)}, text: texts[${texts.indexOf(text)}] },\n`,
      )
      .join('');
  }
  const source = `const texts = ${JSON.stringify(texts, null, 2)};
export const libraryLicences = [\n${formatEntries(libraries)}];
export const fontLicences = [\n${formatEntries(fonts)}];
`;
  return new Map([[path.join(GENERATED_DIRECTORY, 'licences.ts'), source]]);
}
