import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import type { ImportSummary } from 'app/domain/backupMerge';
import { RADIUS, SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

// A file controls these strings, so their number and length are bounded.
const MAX_LISTED_SPECIES_COUNT = 50;
const MAX_SPECIES_ID_LENGTH = 60;

export function ImportSummaryView({ summary }: { readonly summary: ImportSummary }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { addedCount, mergedCount, unchangedCount, unknownSpeciesIds } = summary;
  const totals = [
    { label: t('backup.import.added'), value: addedCount },
    { label: t('backup.import.merged'), value: mergedCount },
    { label: t('backup.import.skipped'), value: unchangedCount + unknownSpeciesIds.length },
  ];

  const notices: string[] = [];
  if (addedCount > 0) notices.push(t('backup.import.addedNotice'));
  if (unchangedCount > 0) notices.push(t('backup.import.unchanged', { total: unchangedCount }));
  if (unknownSpeciesIds.length > 0) {
    notices.push(t('backup.import.unknownSpecies', { total: unknownSpeciesIds.length }));
  }

  const unknownSpeciesLines = unknownSpeciesIds
    .slice(0, MAX_LISTED_SPECIES_COUNT)
    .map((speciesId) => speciesId.slice(0, MAX_SPECIES_ID_LENGTH));
  const unlistedCount = unknownSpeciesIds.length - unknownSpeciesLines.length;
  if (unlistedCount > 0) unknownSpeciesLines.push(t('backup.import.moreSpecies', { total: unlistedCount }));

  return (
    <>
      <View style={styles.totals}>
        {totals.map(({ label, value }) => (
          <View key={label} accessible role="group" aria-label={`${label} ${value}`} style={styles.total}>
            <AppText size="title2" font="bold" color={value > 0 ? 'text' : 'secondaryText'}>
              {value}
            </AppText>
            <AppText size="footnote" color="secondaryText">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {notices.map((notice) => (
        <AppText key={notice} size="footnote" color="secondaryText">
          {notice}
        </AppText>
      ))}
      {unknownSpeciesLines.length > 0 && (
        <AppText selectable size="footnote" font="system">
          {unknownSpeciesLines.join('\n')}
        </AppText>
      )}
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: palette.fill,
  },
  total: { flexGrow: 1, minWidth: '33%', alignItems: 'center' },
}));
