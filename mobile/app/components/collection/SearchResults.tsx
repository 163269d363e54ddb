import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SearchResultRow } from 'app/components/collection/SearchResultRow';
import { useSearchMatches } from 'app/components/collection/useSearchMatches';
import { AppText } from 'app/components/common/AppText';
import { ContentColumn } from 'app/components/common/ContentColumn';
import { EmptyState } from 'app/components/common/EmptyState';
import { LoadingState } from 'app/components/common/LoadingState';
import { ScrollContent } from 'app/components/common/ScrollContent';
import { Separator } from 'app/components/common/Separator';
import { useAnnouncement } from 'app/components/common/useAnnouncement';
import { type CollectionFilter, matchesFilter } from 'app/domain/collection';
import { rankSearchResults, type SearchResult } from 'app/domain/searchResults';
import type { SpeciesId } from 'app/domain/species';
import { useServices } from 'app/services';
import { useCardsBySpeciesId } from 'app/storage/useGarden';
import { useSettings } from 'app/storage/useSettings';
import { SPACING } from 'app/theme/metrics';

interface SearchResultsProps {
  readonly query: string;
  readonly filter: CollectionFilter;
  readonly onClearFilter: () => void;
  readonly onOpenSpecies: (speciesId: SpeciesId) => void;
}

export function SearchResults({
  query,
  filter,
  onClearFilter,
  onOpenSpecies,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const { catalogue } = useServices();
  const { checklist } = useSettings();
  const cards = useCardsBySpeciesId();
  const { state, retrySearch } = useSearchMatches(query);
  const listRef = useRef<FlashListRef<SearchResult>>(null);

  const allResults = useMemo(
    () => (state.status === 'done' ? rankSearchResults(state.matches, catalogue, cards, checklist) : []),
    [state, catalogue, cards, checklist],
  );
  const results = useMemo(
    () => allResults.filter((result) => matchesFilter(result, filter)),
    [allResults, filter],
  );
  const totalLabel = t('collection.search.resultTotal', { total: results.length });
  useAnnouncement(state.status === 'done' ? totalLabel : null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query, filter]);

  function renderEmptyState(): ReactElement {
    if (state.status === 'loading') return <LoadingState />;
    if (state.status === 'failed') {
      return (
        <EmptyState
          icon="alert-circle-outline"
          title={t('collection.search.failedTitle')}
          message={t('collection.search.failedMessage')}
          action={{ label: t('common.retry'), onPress: retrySearch }}
        />
      );
    }
    if (allResults.length > 0) {
      return (
        <EmptyState
          icon="filter-outline"
          title={t('collection.search.emptyTitle')}
          message={t('collection.search.filteredMessage', { total: allResults.length })}
          action={{ variant: 'secondary', label: t('collection.filter.clear'), onPress: onClearFilter }}
        />
      );
    }
    return (
      <EmptyState
        icon="binoculars"
        title={t('collection.search.emptyTitle')}
        message={t('collection.search.emptyMessage')}
      />
    );
  }

  if (results.length === 0) return <ScrollContent>{renderEmptyState()}</ScrollContent>;
  return (
    <FlashList
      ref={listRef}
      data={results}
      renderItem={({ item }) => <SearchResultRow result={item} onPress={onOpenSpecies} />}
      keyExtractor={(result) => result.species.id}
      // New results replace the list; by default FlashList would follow the row that was first.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <ContentColumn>
          <AppText size="footnote" color="secondaryText" style={styles.total}>
            {totalLabel}
          </AppText>
          <Separator />
        </ContentColumn>
      }
    />
  );
}

const styles = StyleSheet.create({ total: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm } });
