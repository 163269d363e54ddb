import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EntryThumbnail } from 'app/components/collection/EntryThumbnail';
import { AppText } from 'app/components/common/AppText';
import { Badge } from 'app/components/common/Badge';
import { ContentColumn } from 'app/components/common/ContentColumn';
import { Separator } from 'app/components/common/Separator';
import { Touchable } from 'app/components/common/Touchable';
import { getCardState } from 'app/domain/card';
import type { SearchResult } from 'app/domain/searchResults';
import { getCommonName, type SpeciesId } from 'app/domain/species';
import { useLanguage } from 'app/locales/useLanguage';
import { SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

const THUMBNAIL_SIZE = 60;

interface SearchResultRowProps {
  readonly result: SearchResult;
  readonly onPress: (speciesId: SpeciesId) => void;
}

export function SearchResultRow({ result, onPress }: SearchResultRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const otherLanguage = language === 'zh' ? 'ja' : 'zh';
  const { species, card } = result;
  const name = getCommonName(species, language);
  const otherName = getCommonName(species, otherLanguage);
  const state = getCardState(card);
  const excerpt = result.noteExcerpt?.replace(/\s+/g, ' ');

  return (
    <ContentColumn style={styles.container}>
      <Touchable
        label={[name, t(`card.state.${state}`), excerpt].filter(Boolean).join(', ')}
        onPress={() => onPress(species.id)}
        style={styles.row}
      >
        <EntryThumbnail entry={result} size={THUMBNAIL_SIZE} />
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <AppText size="body" font={name === species.scientificName ? 'scientific' : 'serif'}>
              {name}
            </AppText>
            {state === 'unlocked' && <Badge tone="success" label={t('collection.filter.collected')} />}
            {state === 'restored' && <Badge tone="warning" label={t('collection.restored')} />}
          </View>
          <View style={styles.namesLine}>
            {name !== species.scientificName && (
              <AppText size="subhead" font="scientific" color="secondaryText">
                {species.scientificName}
              </AppText>
            )}
            {otherName !== species.scientificName && (
              <AppText size="caption1" font="serif" color="secondaryText" language={otherLanguage}>
                {otherName}
              </AppText>
            )}
          </View>
          {excerpt !== undefined && (
            <AppText size="footnote" font="system" numberOfLines={1} style={styles.excerpt}>
              {excerpt}
            </AppText>
          )}
        </View>
      </Touchable>
      <Separator />
    </ContentColumn>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { backgroundColor: palette.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  namesLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  excerpt: { marginTop: 2, paddingLeft: 6, borderLeftWidth: 2, borderLeftColor: palette.paperRule },
}));
