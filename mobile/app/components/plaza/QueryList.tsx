import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useIsOnline } from 'app/community/CommunityProvider';
import type { ScreenQuery } from 'app/community/useScreenQuery';
import { AppText } from 'app/components/common/AppText';
import { Button } from 'app/components/common/Button';
import { ContentColumn } from 'app/components/common/ContentColumn';
import { ScrollContent } from 'app/components/common/ScrollContent';
import { useAction } from 'app/components/common/useAction';
import { QueryContent } from 'app/components/plaza/QueryContent';
import { SPACING } from 'app/theme/metrics';

interface QueryListProps<Item> {
  readonly query: ScreenQuery<readonly Item[]>;
  readonly renderItem: (item: Item) => ReactElement;
  readonly emptyState: ReactElement;
  readonly loadingState?: ReactElement;
  /** Shown under the last page. */
  readonly endMessage?: string;
  readonly listRef?: Ref<FlashListRef<Item>>;
}

/** A list of server data with pull to refresh and paging. */
export function QueryList<Item extends { readonly id: string }>({
  query,
  renderItem,
  emptyState,
  loadingState,
  endMessage,
  listRef,
}: QueryListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isPending: isRefreshing, runAction } = useAction();
  const [isAtTop, setIsAtTop] = useState(true);
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={isOnline ? () => void runAction(query.refresh) : undefined}
    />
  );

  const footer = (
    <View style={styles.footer}>
      {query.loadNextPage ? (
        <Button
          variant="plain"
          label={t('plaza.loadMore')}
          busy={query.isFetching}
          disabled={!isOnline}
          onPress={query.loadNextPage}
        />
      ) : (
        <AppText centered size="footnote" color="secondaryText">
          {endMessage}
        </AppText>
      )}
    </View>
  );

  function renderList(items: readonly Item[]): ReactElement {
    if (items.length === 0 && !query.loadNextPage) {
      return <ScrollContent refreshControl={refreshControl}>{emptyState}</ScrollContent>;
    }
    return (
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <ContentColumn>{renderItem(item)}</ContentColumn>}
        refreshControl={refreshControl}
        onEndReached={isOnline && query.error === null ? query.loadNextPage : undefined}
        onEndReachedThreshold={2}
        onScroll={(event) => setIsAtTop(event.nativeEvent.contentOffset.y <= 0)}
        // At the top, keeping the first row in place would hide the new rows inserted above it.
        maintainVisibleContentPosition={{ disabled: isAtTop }}
        ListFooterComponent={footer}
      />
    );
  }

  return <QueryContent query={query} loadingState={loadingState} renderData={renderList} />;
}

const styles = StyleSheet.create({ footer: { alignItems: 'center', padding: SPACING.lg } });
