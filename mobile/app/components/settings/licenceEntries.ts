import type { BundledAssets, LibraryLicence } from 'app/assets/types';
import type { LicenceTopic } from 'app/navigation/routes';

export interface LicenceEntry {
  readonly title: string;
  readonly subtitle: string;
  readonly text: string;
}

function describeLibrary({ name, version, licence, text }: LibraryLicence): LicenceEntry {
  return { title: name, subtitle: version === '' ? licence : `${version} · ${licence}`, text };
}

/** Returns the works, fonts or libraries that are listed under the article of `topic`. */
export function listLicenceEntries(topic: LicenceTopic, assets: BundledAssets): LicenceEntry[] {
  switch (topic) {
    case 'artwork':
      return assets.sourceWorks.map((work) => ({
        title: work.artist,
        subtitle: work.title,
        text: work.attribution,
      }));
    case 'fonts':
      return assets.loadFontLicences().map(describeLibrary);
    case 'libraries':
      return assets.loadLibraryLicences().map(describeLibrary);
    case 'model':
    case 'data':
      return [];
  }
}
