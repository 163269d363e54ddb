import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CollectionGrid } from 'app/components/collection/CollectionGrid';
import { FilterBar } from 'app/components/collection/FilterBar';
import { SearchResults } from 'app/components/collection/SearchResults';
import { ContentColumn } from 'app/components/common/ContentColumn';
import { Screen } from 'app/components/common/Screen';
import { SearchField } from 'app/components/common/SearchField';
import { Separator } from 'app/components/common/Separator';
import { type CollectionOrder, EMPTY_FILTER } from 'app/domain/collection';
import type { SpeciesId } from 'app/domain/species';
import type { ScreenProps } from 'app/navigation/routes';
import { useServices } from 'app/services';

export function CollectionScreen({ navigation }: ScreenProps<'Collection'>): ReactElement {
  const { t } = useTranslation();
  const { catalogue } = useServices();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [order, setOrder] = useState<CollectionOrder>('family');
  const isSearching = query.trim() !== '';

  function openSpecies(speciesId: SpeciesId): void {
    Keyboard.dismiss();
    navigation.navigate('CardDetail', { speciesId });
  }

  const listProps = { filter, onClearFilter: () => setFilter(EMPTY_FILTER), onOpenSpecies: openSpecies };

  return (
    <Screen title={t('collection.title')} help={t('collection.help', { total: catalogue.species.length })}>
      <ContentColumn>
        <SearchField
          label={t('collection.search.label')}
          placeholder={t('collection.search.placeholder')}
          hasText={query !== ''}
          onChangeText={setQuery}
        />
        <FilterBar
          filter={filter}
          onChangeFilter={setFilter}
          order={isSearching ? null : order}
          onChangeOrder={setOrder}
        />
      </ContentColumn>
      <Separator />
      {isSearching ? (
        <SearchResults query={query} {...listProps} />
      ) : (
        <CollectionGrid order={order} {...listProps} />
      )}
    </Screen>
  );
}
