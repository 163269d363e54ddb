import { FlashList } from '@shopify/flash-list';
import { LIMITS } from '@songbough/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCommunity } from 'app/community/CommunityProvider';
import { Banner } from 'app/components/common/Banner';
import { ContentColumn } from 'app/components/common/ContentColumn';
import { EmptyState } from 'app/components/common/EmptyState';
import { SearchField } from 'app/components/common/SearchField';
import { Separator } from 'app/components/common/Separator';
import { useAnnouncement } from 'app/components/common/useAnnouncement';
import { CardOption } from 'app/components/plaza/compose/CardOption';
import { buildSearchText, normalizeSearchKey } from 'app/domain/searchText';
import type { Species, SpeciesId } from 'app/domain/species';
import { useServices } from 'app/services';
import { SPACING } from 'app/theme/metrics';

interface CardPickerProps {
  readonly selectedIds: readonly SpeciesId[];
  readonly onToggle: (speciesId: SpeciesId) => void;
}

/** A searchable multi-select of the unlocked cards. Those selected when it opens are listed first. */
export function CardPicker({ selectedIds, onToggle }: CardPickerProps): ReactElement {
  const { t } = useTranslation();
  const { catalogue } = useServices();
  const { shareableSpeciesIds } = useCommunity();
  const [initialIds] = useState(selectedIds);
  const [searchKey, setSearchKey] = useState('');

  const allSpecies = useMemo(
    () =>
      [
        ...shareableSpeciesIds.filter((speciesId) => initialIds.includes(speciesId)),
        ...shareableSpeciesIds.filter((speciesId) => !initialIds.includes(speciesId)),
      ].map(catalogue.getSpecies),
    [catalogue, initialIds, shareableSpeciesIds],
  );
  const isSearching = searchKey !== '';
  const searchTexts = useMemo(
    () => (isSearching ? allSpecies.map(buildSearchText) : null),
    [allSpecies, isSearching],
  );
  const matchingSpecies = useMemo(
    () =>
      searchTexts ? allSpecies.filter((_, index) => searchTexts[index].includes(searchKey)) : allSpecies,
    [allSpecies, searchKey, searchTexts],
  );

  const isAtLimit = selectedIds.length >= LIMITS.birdsPerShare;
  const limitMessage = isAtLimit ? t('plaza.compose.limitReached', { limit: LIMITS.birdsPerShare }) : null;
  useAnnouncement(limitMessage);

  function renderOption({ item: species }: { readonly item: Species }): ReactElement {
    const isSelected = selectedIds.includes(species.id);
    return (
      <ContentColumn>
        <CardOption
          species={species}
          selected={isSelected}
          disabled={isAtLimit && !isSelected}
          onPress={() => onToggle(species.id)}
        />
      </ContentColumn>
    );
  }

  return (
    <>
      <ContentColumn style={styles.search}>
        <SearchField
          label={t('plaza.compose.search')}
          placeholder={t('plaza.compose.search')}
          hasText={isSearching}
          onChangeText={(text) => setSearchKey(normalizeSearchKey(text))}
        />
      </ContentColumn>
      <Separator />
      <FlashList
        // A new search starts at the top of its results.
        key={searchKey}
        data={matchingSpecies}
        keyExtractor={(species) => species.id}
        renderItem={renderOption}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyState title={t('plaza.compose.noMatchTitle')} message={t('plaza.compose.noMatchMessage')} />
        }
      />
      {limitMessage !== null && <Banner tone="info" message={limitMessage} />}
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm } });
