import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedPlate } from 'app/components/listen/FittedPlate';
import { IllustrationCredit } from 'app/components/species/IllustrationCredit';
import type { Species } from 'app/domain/species';
import { RADIUS, SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

/** Approximate heights of the bars with the warning, and of one candidate row, at a font scale of 1. */
const CHROME_HEIGHT = 270;
const ROW_HEIGHT = 180;
const MIN_PLATE_HEIGHT = 170;
const MAX_PLATE_HEIGHT = 440;

/** Returns the height that a short list leaves for a large picture of its best candidate, or null when too little. */
export function getPlateHeight(
  windowHeight: number,
  fontScale: number,
  candidateCount: number,
): number | null {
  const freeHeight = windowHeight - CHROME_HEIGHT - candidateCount * ROW_HEIGHT * fontScale;
  return freeHeight < MIN_PLATE_HEIGHT ? null : Math.min(freeHeight, MAX_PLATE_HEIGHT);
}

interface CandidatePlateProps {
  readonly species: Species;
  readonly height: number;
}

export function CandidatePlate({ species, height }: CandidatePlateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.paper, species.illustrationAsset !== null && styles.margin, { height }]}>
      <FittedPlate species={species} style={styles.picture} />
      <IllustrationCredit species={species} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  paper: {
    overflow: 'hidden',
    backgroundColor: palette.paper,
    borderRadius: RADIUS.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.paperRule,
  },
  margin: { gap: SPACING.xs, padding: SPACING.md, paddingBottom: SPACING.xs },
  picture: { flex: 1 },
}));
