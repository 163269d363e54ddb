import type { CatalogueData, OtherSound, OtherSoundKind } from 'app/domain/catalogue';
import type { Language } from 'app/domain/language';
import { deriveSpeciesId, type Species } from 'app/domain/species';

export interface CatalogueSources {
  /** Lines of BirdNET's label file, `<scientific name>_<English name>`, in class order. */
  readonly modelLabels: readonly string[];
  /** Lines of the translated label files, in the same order. */
  readonly translatedLabels: Readonly<Record<Language, readonly string[]>>;
  /** An empty `name` means that the bird has none in `language`. */
  readonly nameCorrections: readonly { scientificName: string; language: Language; name: string }[];
  readonly nationalLists: readonly { scientificName: string; inChina: boolean; inJapan: boolean }[];
  readonly otherSounds: readonly { label: string; kind: OtherSoundKind }[];
  readonly illustrations: readonly { scientificName: string; family: string }[];
  readonly families: readonly { family: string; zh: string; ja: string }[];
  readonly convertToPinyin: (name: string) => string;
}

export function createCatalogueData(sources: CatalogueSources): CatalogueData {
  const kindsByLabel = new Map(sources.otherSounds.map((row) => [row.label, row.kind]));
  const listingsByName = new Map(sources.nationalLists.map((row) => [row.scientificName, row]));
  const familiesByName = new Map(sources.illustrations.map((row) => [row.scientificName, row.family]));
  const corrections = new Map(
    sources.nameCorrections.map((row) => [`${row.language}:${row.scientificName}`, row.name]),
  );

  function findCommonName(scientificName: string, classIndex: number, language: Language): string | null {
    // Joined by row index: a translated file's scientific names do not all match the model's.
    const translation = sources.translatedLabels[language][classIndex].split('_')[1];
    const name = (corrections.get(`${language}:${scientificName}`) ?? translation).trim();
    // An untranslated label repeats the English name.
    return /[\p{Script=Han}\p{Script=Katakana}\p{Script=Hiragana}]/u.test(name) ? name : null;
  }

  const species: Species[] = [];
  const otherSounds: OtherSound[] = [];
  for (const [classIndex, modelLabel] of sources.modelLabels.entries()) {
    const [scientificName] = modelLabel.split('_');
    const kind = kindsByLabel.get(scientificName);
    if (kind) {
      otherSounds.push({ classIndex, label: scientificName, kind });
      continue;
    }
    const id = deriveSpeciesId(scientificName);
    const commonNameZh = findCommonName(scientificName, classIndex, 'zh');
    const listing = listingsByName.get(scientificName);
    const family = familiesByName.get(scientificName) ?? null;
    species.push({
      id,
      scientificName,
      commonNameZh,
      commonNameJa: findCommonName(scientificName, classIndex, 'ja'),
      pinyin: commonNameZh === null ? null : sources.convertToPinyin(commonNameZh),
      modelLabel,
      classIndex,
      inChina: listing?.inChina ?? false,
      inJapan: listing?.inJapan ?? false,
      family,
      illustrationAsset: family === null ? null : id,
    });
  }

  const families = sources.families.map((row) => ({
    scientificName: row.family,
    commonNameZh: row.zh,
    commonNameJa: row.ja,
  }));
  return { species, families, otherSounds };
}
