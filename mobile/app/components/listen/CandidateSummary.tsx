import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { Badge } from 'app/components/common/Badge';
import { Icon } from 'app/components/common/Icon';
import { Touchable } from 'app/components/common/Touchable';
import { getCardMark, getChecklistMark } from 'app/components/listen/candidateMarks';
import { CandidatePlate } from 'app/components/listen/CandidatePlate';
import { SpeciesThumbnail } from 'app/components/species/SpeciesThumbnail';
import { getCommonName, type Species } from 'app/domain/species';
import { useLanguage } from 'app/locales/useLanguage';
import { useStackNavigation } from 'app/navigation/routes';
import { useCard } from 'app/storage/useGarden';
import { useSettings } from 'app/storage/useSettings';
import { SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

/** Below this window width per unit of font scale, a smaller thumbnail leaves room for the names. */
const MIN_REGULAR_WIDTH = 350;

interface CandidateSummaryProps {
  readonly species: Species;
  readonly score: number;
  readonly color: string;
  /** Replaces the thumbnail with a large picture. */
  readonly isFeatured: boolean;
}

/** A candidate's picture, names, marks and score. Pressing it opens the illustration and unlocks nothing. */
export function CandidateSummary({ species, score, color, isFeatured }: CandidateSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { checklist } = useSettings();
  const card = useCard(species.id);
  const name = getCommonName(species, useLanguage());
  const marks = [getCardMark(card, t), getChecklistMark(species, checklist, t)];
  const thumbnailSize = width / fontScale < MIN_REGULAR_WIDTH ? 72 : 96;
  const scoreText = score.toFixed(2);
  const spokenParts = [name, species.scientificName, t('candidates.scoreLabel', { score: scoreText })];

  return (
    <Touchable
      label={[...spokenParts, ...marks.map((mark) => mark.label)].join(', ')}
      accessibilityHint={t('candidates.rowHint')}
      onPress={() => navigation.navigate('CardDetail', { speciesId: species.id })}
      style={styles.summary}
    >
      {isFeatured && <CandidatePlate species={species} />}
      <View style={styles.row}>
        {!isFeatured && <SpeciesThumbnail species={species} size={thumbnailSize} />}
        <View style={styles.details}>
          <View style={styles.title}>
            <AppText size="title3" font="serif" style={styles.name}>
              {name}
            </AppText>
            <Icon name="chevron-right" size={20} />
          </View>
          {name !== species.scientificName && (
            <AppText size="callout" font="scientific" color="secondaryText" style={styles.scientificName}>
              {species.scientificName}
            </AppText>
          )}
          <View style={styles.marks}>
            {marks.map((mark) => (
              <Badge key={mark.label} {...mark} />
            ))}
          </View>
          <View style={styles.score}>
            <AppText size="body" font="bold">
              {scoreText}
            </AppText>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${score * 100}%`, backgroundColor: color }]} />
            </View>
            <AppText size="caption2" color="secondaryText">
              {t('candidates.scoreCaption')}
            </AppText>
          </View>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  summary: { flexGrow: 1, gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  details: { flex: 1, gap: 3, marginTop: -2 },
  title: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.xs },
  name: { flex: 1 },
  scientificName: { marginTop: -6 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  score: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  track: { flexGrow: 1, minWidth: 32, height: 4, borderRadius: 2, backgroundColor: palette.fill },
  bar: { height: '100%', borderRadius: 2 },
}));
