import { schemeCategory10 } from 'd3-scale-chromatic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { hasRoomForPlate } from 'app/components/listen/CandidatePlate';
import { CandidateSummary } from 'app/components/listen/CandidateSummary';
import { ConfirmControls } from 'app/components/listen/ConfirmControls';
import { SpectrogramStrip } from 'app/components/listen/SpectrogramStrip';
import type { Candidate, IdentificationSession } from 'app/domain/identification';
import { isOnChecklist } from 'app/domain/species';
import { WINDOW_DURATION_SEC } from 'app/recognition/classifier';
import { useServices } from 'app/services';
import { useSettings } from 'app/storage/useSettings';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

interface CandidateRowProps {
  readonly session: IdentificationSession;
  readonly candidate: Candidate;
  readonly rankIndex: number;
  readonly spectrogramUri: string | undefined;
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export function CandidateRow({
  session,
  candidate,
  rankIndex,
  spectrogramUri,
}: CandidateRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const species = useServices().catalogue.getSpecies(candidate.speciesId);
  const windowSize = useWindowDimensions();
  const { checklist } = useSettings();
  // A bird that is not on the checklist is often wrong, so it is never given a large picture.
  const isFeatured =
    rankIndex === 0 &&
    isOnChecklist(species, checklist) &&
    hasRoomForPlate(windowSize, session.candidates.length);
  const color = schemeCategory10[rankIndex];
  const bestWindow = {
    start: roundToTenth(candidate.windowStartSec),
    end: roundToTenth(candidate.windowStartSec + WINDOW_DURATION_SEC),
  };

  return (
    <View style={[styles.row, isFeatured && styles.featuredRow]}>
      <View style={[styles.colorStrip, { backgroundColor: color }]} />
      <CandidateSummary species={species} score={candidate.score} color={color} isFeatured={isFeatured} />
      <View style={styles.footer}>
        <View
          accessible
          role="img"
          aria-label={t('candidates.windowLabel', bestWindow)}
          style={styles.window}
        >
          <SpectrogramStrip
            uri={spectrogramUri}
            caption={t('candidates.window', bestWindow)}
            style={styles.spectrogram}
          />
        </View>
        {session.origin === 'mic' && <ConfirmControls session={session} species={species} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    backgroundColor: palette.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.separator,
  },
  featuredRow: { flexGrow: 1 },
  colorStrip: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
  window: { flexGrow: 1, flexBasis: 96 },
  spectrogram: { flexGrow: 1, minHeight: MIN_TARGET_SIZE, borderRadius: RADIUS.sm },
}));
