import type { CardSummary } from 'app/domain/card';
import type { Catalogue } from 'app/domain/catalogue';
import { groupItems } from 'app/domain/groups';
import { isOnChecklist, type Family, type Species, type SpeciesId } from 'app/domain/species';
import { getLocalDateTime, getLocalMonth } from 'app/domain/timestamp';

type CardMap = ReadonlyMap<SpeciesId, CardSummary>;

export type Region = 'china' | 'japan';

export type CollectionOrder = 'family' | 'date';

export interface CollectionFilter {
  readonly collectedOnly: boolean;
  /** The national checklist that a species must be on, or null for any species. */
  readonly region: Region | null;
}

export const EMPTY_FILTER: CollectionFilter = { collectedOnly: false, region: null };

export interface CollectionEntry {
  readonly species: Species;
  readonly card: CardSummary | undefined;
}

interface Progress {
  readonly collectedCount: number;
  readonly totalCount: number;
}

export type CollectionSection = { readonly key: string; readonly entries: readonly CollectionEntry[] } & (
  | { readonly kind: 'family'; readonly family: Family; readonly progress: Progress }
  /** `timestamp` is any time in the month. */
  | { readonly kind: 'month'; readonly timestamp: string }
  | { readonly kind: 'textOnly' | 'uncollected' }
);

export interface CollectionOverview {
  readonly illustrated: Progress;
  readonly completeFamilyCount: number;
  readonly textOnlyCount: number;
  /** Every collected species, newest first. */
  readonly recentEntries: readonly CollectionEntry[];
}

export function matchesFilter({ species, card }: CollectionEntry, filter: CollectionFilter): boolean {
  return isInRegion(species, filter.region) && (!filter.collectedOnly || card !== undefined);
}

export function isComplete({ collectedCount, totalCount }: Progress): boolean {
  return collectedCount === totalCount;
}

function isInRegion(species: Species, region: Region | null): boolean {
  return region === null || isOnChecklist(species, region);
}

function isTextOnly({ species }: CollectionEntry): boolean {
  return species.illustrationAsset === null;
}

function computeProgress(entries: readonly CollectionEntry[]): Progress {
  return { collectedCount: entries.filter((entry) => entry.card).length, totalCount: entries.length };
}

function listIllustratedEntries(
  catalogue: Catalogue,
  cards: CardMap,
  region: Region | null,
): CollectionEntry[] {
  return catalogue.species
    .filter((species) => species.illustrationAsset !== null && isInRegion(species, region))
    .map((species) => ({ species, card: cards.get(species.id) }));
}

/** Newest first by local time, which is what a card shows, so that the displayed dates are in order. */
function listCollectedEntries(
  catalogue: Catalogue,
  cards: CardMap,
  region: Region | null,
): { species: Species; card: CardSummary }[] {
  return Array.from(cards.values(), (card) => ({
    card,
    localTime: Date.parse(`${getLocalDateTime(card.firstConfirmedAt)}Z`),
  }))
    .sort((first, second) => second.localTime - first.localTime)
    .map(({ card }) => ({ species: catalogue.getSpecies(card.speciesId), card }))
    .filter(({ species }) => isInRegion(species, region));
}

interface Collection {
  /** Follows `filter.region`, and ignores `filter.collectedOnly`. */
  readonly overview: CollectionOverview;
  /** The non-empty sections. */
  readonly sections: readonly CollectionSection[];
}

/** Arranges the illustrated species and the user's text-only records. */
export function buildCollection(
  catalogue: Catalogue,
  cards: CardMap,
  filter: CollectionFilter,
  order: CollectionOrder,
): Collection {
  const illustratedEntries = listIllustratedEntries(catalogue, cards, filter.region);
  const collectedEntries = listCollectedEntries(catalogue, cards, filter.region);
  const textOnlyEntries = collectedEntries.filter(isTextOnly);
  const entriesByFamily = groupItems(illustratedEntries, (entry) => entry.species.family);

  function buildFamilySections(): CollectionSection[] {
    const familySections = catalogue.families.map((family): CollectionSection => {
      const entries = entriesByFamily.get(family.scientificName) ?? [];
      return {
        kind: 'family',
        key: family.scientificName,
        family,
        progress: computeProgress(entries),
        entries,
      };
    });
    return [...familySections, { kind: 'textOnly', key: 'textOnly', entries: textOnlyEntries }];
  }

  function buildDateSections(): CollectionSection[] {
    const entriesByMonth = groupItems(collectedEntries, (entry) =>
      getLocalMonth(entry.card.firstConfirmedAt),
    );
    const monthSections = Array.from(entriesByMonth, ([month, entries]): CollectionSection => {
      return { kind: 'month', key: month, timestamp: `${month}-01T00:00:00Z`, entries };
    });
    const entries = catalogue.families
      .flatMap((family) => entriesByFamily.get(family.scientificName) ?? [])
      .filter((entry) => !entry.card);
    return [...monthSections, { kind: 'uncollected', key: 'uncollected', entries }];
  }

  return {
    overview: {
      illustrated: computeProgress(illustratedEntries),
      completeFamilyCount: [...entriesByFamily.values()].map(computeProgress).filter(isComplete).length,
      textOnlyCount: textOnlyEntries.length,
      recentEntries: collectedEntries,
    },
    sections: (order === 'family' ? buildFamilySections() : buildDateSections())
      .map((section) => ({
        ...section,
        entries: section.entries.filter((entry) => matchesFilter(entry, filter)),
      }))
      .filter((section) => section.entries.length > 0),
  };
}
