import { fonts } from 'app/assets/generated/fonts';
import { illustrations } from 'app/assets/generated/illustrations';
import type { BundledAssets } from 'app/assets/types';

/** The output of `npm run assets`. JSON is required, not imported, so the type checker does not parse it. */
export const bundledAssets: BundledAssets = {
  catalogue: require('app/assets/generated/catalogue.json'),
  illustrations,
  sourceWorks: require('app/assets/generated/source-works.json'),
  fonts,
  loadLibraryLicences: () => require('app/assets/generated/licences').libraryLicences,
  loadFontLicences: () => require('app/assets/generated/licences').fontLicences,
};
