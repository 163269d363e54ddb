import type { TFunction } from 'i18next';
import { type CollectionSection, isComplete } from 'app/domain/collection';
import type { Language } from 'app/domain/language';
import { getCommonName } from 'app/domain/species';
import { formatLocalMonth } from 'app/domain/timestamp';

interface SectionDescription {
  readonly title: string;
  /** `3 / 24` for a family, otherwise the number of species. */
  readonly total: string;
  readonly isComplete: boolean;
}

export function describeSection(
  section: CollectionSection,
  language: Language,
  t: TFunction,
): SectionDescription {
  if (section.kind === 'family') {
    const { family, progress } = section;
    return {
      title: getCommonName(family, language),
      total: `${progress.collectedCount} / ${progress.totalCount}`,
      isComplete: isComplete(progress),
    };
  }
  return {
    title:
      section.kind === 'month'
        ? formatLocalMonth(section.timestamp, language)
        : t(`collection.sections.${section.kind}`),
    total: t('collection.speciesTotal', { total: section.entries.length }),
    isComplete: false,
  };
}
