import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  buildGridItems,
  computeGridMetrics,
  GRID_GAP,
  type GridItem,
} from 'app/components/collection/gridLayout';
import { ProgressPanel } from 'app/components/collection/ProgressPanel';
import { SectionHeader } from 'app/components/collection/SectionHeader';
import { SectionIndexSheet } from 'app/components/collection/SectionIndexSheet';
import { SpeciesTile } from 'app/components/collection/SpeciesTile';
import { ContentColumn } from 'app/components/common/ContentColumn';
import { EmptyState } from 'app/components/common/EmptyState';
import { buildCollection, type CollectionFilter, type CollectionOrder } from 'app/domain/collection';
import type { SpeciesId } from 'app/domain/species';
import { useServices } from 'app/services';
import { useCardsBySpeciesId } from 'app/storage/useGarden';
import { createThemedStyles } from 'app/theme/useTheme';

interface CollectionGridProps {
  readonly filter: CollectionFilter;
  readonly order: CollectionOrder;
  readonly onClearFilter: () => void;
  readonly onOpenSpecies: (speciesId: SpeciesId) => void;
}

export function CollectionGrid({
  filter,
  order,
  onClearFilter,
  onOpenSpecies,
}: CollectionGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { catalogue } = useServices();
  const cards = useCardsBySpeciesId();
  const { width, fontScale } = useWindowDimensions();
  const { columnCount, tileSize } = computeGridMetrics(width, fontScale);
  const listRef = useRef<FlashListRef<GridItem>>(null);
  const [isIndexVisible, setIsIndexVisible] = useState(false);

  const { overview, sections } = useMemo(
    () => buildCollection(catalogue, cards, filter, order),
    [catalogue, cards, filter, order],
  );
  const { items, headerIndexes } = useMemo(
    () => buildGridItems(sections, columnCount),
    [sections, columnCount],
  );

  function scrollToSection(sectionIndex: number): void {
    void listRef.current?.scrollToIndex({ index: headerIndexes[sectionIndex], animated: false });
  }

  function renderItem({ item }: { item: GridItem }): ReactElement {
    if (item.kind === 'header') {
      return <SectionHeader section={item.section} onPress={() => setIsIndexVisible(true)} />;
    }
    return (
      <ContentColumn style={[styles.row, item.isFirstRow && styles.firstRow]}>
        {/* Keyed by column, so that a recycled row reuses its tiles. */}
        {item.entries.map((entry, columnIndex) => (
          <SpeciesTile
            key={columnIndex}
            entry={entry}
            size={tileSize}
            showsDate={order === 'date'}
            onPress={onOpenSpecies}
          />
        ))}
      </ContentColumn>
    );
  }

  return (
    <View style={styles.grid}>
      <FlashList
        // Another filter or order starts at the top.
        key={`${order}-${filter.region}-${filter.collectedOnly}`}
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        stickyHeaderIndices={headerIndexes}
        ListHeaderComponent={
          <ProgressPanel overview={overview} region={filter.region} onOpenSpecies={onOpenSpecies} />
        }
        ListEmptyComponent={
          <EmptyState
            title={t('collection.empty.title')}
            message={t('collection.empty.message')}
            action={{ variant: 'secondary', label: t('collection.filter.clear'), onPress: onClearFilter }}
          />
        }
      />
      <SectionIndexSheet
        visible={isIndexVisible}
        sections={sections}
        onSelect={scrollToSection}
        onClose={() => setIsIndexVisible(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  grid: { flex: 1, overflow: 'hidden', backgroundColor: palette.surface },
  row: { flexDirection: 'row', gap: GRID_GAP, paddingHorizontal: GRID_GAP, paddingBottom: GRID_GAP },
  firstRow: { paddingTop: GRID_GAP },
}));
