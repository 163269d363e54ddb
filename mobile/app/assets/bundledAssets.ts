import { fonts } from 'app/assets/generated/fonts';
import { illustrations } from 'app/assets/generated/illustrations';
import type { BundledAssets } from 'app/assets/types';

function loadLicences(): typeof import('app/assets/generated/licences') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- evaluated on first use, not at start-up
  return require('app/assets/generated/licences');
}

/** The output of `npm run assets`. JSON is required, not imported, so the type checker does not parse it. */
export const bundledAssets: BundledAssets = {
  catalogue: require('app/assets/generated/catalogue.json'),
  illustrations,
  sourceWorks: require('app/assets/generated/source-works.json'),
  fonts,
  loadLibraryLicences: () => loadLicences().libraryLicences,
  loadFontLicences: () => loadLicences().fontLicences,
};
