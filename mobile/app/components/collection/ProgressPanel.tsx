import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EntryThumbnail } from 'app/components/collection/EntryThumbnail';
import { AppText } from 'app/components/common/AppText';
import { ContentColumn } from 'app/components/common/ContentColumn';
import { Touchable } from 'app/components/common/Touchable';
import type { CollectionOverview, Region } from 'app/domain/collection';
import { getCommonName, type SpeciesId } from 'app/domain/species';
import { useLanguage } from 'app/locales/useLanguage';
import { MIN_TARGET_SIZE, SPACING } from 'app/theme/metrics';
import { TEXT_SIZES } from 'app/theme/typography';
import { createThemedStyles } from 'app/theme/useTheme';

const RECENT_ENTRY_COUNT = 3;
const TRACK_HEIGHT = 6;

interface ProgressPanelProps {
  readonly overview: CollectionOverview;
  readonly region: Region | null;
  readonly onOpenSpecies: (speciesId: SpeciesId) => void;
}

export function ProgressPanel({ overview, region, onOpenSpecies }: ProgressPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { illustrated, completeFamilyCount, textOnlyCount, recentEntries } = overview;
  const { collectedCount, totalCount } = illustrated;

  const achievements: string[] = [];
  if (completeFamilyCount > 0) {
    achievements.push(t('collection.progress.completeFamilies', { total: completeFamilyCount }));
  }
  if (textOnlyCount > 0) achievements.push(t('collection.progress.textOnly', { total: textOnlyCount }));

  return (
    <ContentColumn style={styles.panel}>
      <View style={styles.topRow}>
        <View>
          <AppText size="caption1" color="secondaryText">
            {t(`collection.progress.${region ?? 'all'}`)}
          </AppText>
          <AppText aria-hidden size="body" font="serif" color="secondaryText" style={styles.total}>
            <AppText size="largeTitle" font="serif">
              {collectedCount}
            </AppText>
            {` / ${totalCount}`}
          </AppText>
        </View>
        {recentEntries.length > 0 && (
          <View style={styles.recent}>
            <AppText size="caption1" color="secondaryText">
              {t('collection.progress.recent')}
            </AppText>
            <View style={styles.thumbnails}>
              {recentEntries.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
                <Touchable
                  key={entry.species.id}
                  label={`${t('collection.progress.recent')}, ${getCommonName(entry.species, language)}`}
                  onPress={() => onOpenSpecies(entry.species.id)}
                >
                  <EntryThumbnail entry={entry} size={MIN_TARGET_SIZE} />
                </Touchable>
              ))}
            </View>
          </View>
        )}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t('collection.progress.label', { collected: collectedCount, total: totalCount })}
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={collectedCount}
        style={styles.track}
      >
        {collectedCount > 0 && (
          <View style={[styles.bar, { width: `${(100 * collectedCount) / totalCount}%` }]} />
        )}
      </View>
      <AppText size="caption1" color="secondaryText">
        {achievements.length > 0 ? achievements.join(' · ') : t('collection.progress.invitation')}
      </AppText>
    </ContentColumn>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: { padding: SPACING.md, gap: SPACING.sm },
  topRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
  // The line holds the larger figure too.
  total: { lineHeight: TEXT_SIZES.largeTitle.lineHeight },
  recent: { alignItems: 'flex-end', gap: 2 },
  thumbnails: { flexDirection: 'row', gap: SPACING.xs },
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2, backgroundColor: palette.fill },
  bar: { flex: 1, minWidth: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2, backgroundColor: palette.success },
}));
