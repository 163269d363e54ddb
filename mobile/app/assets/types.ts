import type { CatalogueData } from 'app/domain/catalogue';
import type { Illustration, SourceWork } from 'app/domain/illustration';

export type FontFamily =
  'SerifZh' | 'SerifJa' | 'SerifLatinItalic' | 'SansZh' | 'SansZhBold' | 'SansJa' | 'SansJaBold';

export interface LibraryLicence {
  readonly name: string;
  readonly version: string;
  /** SPDX expression. */
  readonly licence: string;
  readonly text: string;
}

/** What `npm run assets` builds. An entry point hands it to the app, so unit tests run on fixtures. */
export interface BundledAssets {
  readonly catalogue: CatalogueData;
  readonly illustrations: Readonly<Record<string, Illustration>>;
  readonly sourceWorks: readonly SourceWork[];
  readonly fonts: Readonly<Record<FontFamily, number>>;
  /** Deferred, so that the licence texts are not parsed at start-up. */
  readonly loadLibraryLicences: () => readonly LibraryLicence[];
  readonly loadFontLicences: () => readonly LibraryLicence[];
}
