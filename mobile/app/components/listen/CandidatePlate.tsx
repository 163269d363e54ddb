import type { ReactElement } from 'react';
import { StyleSheet, View, type ScaledSize } from 'react-native';
import { FittedPlate } from 'app/components/listen/FittedPlate';
import { IllustrationCredit } from 'app/components/species/IllustrationCredit';
import type { Species } from 'app/domain/species';
import { RADIUS, SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

/** Approximate heights of the bars with the warning, and of one candidate row, at a font scale of 1. */
const CHROME_HEIGHT = 270;
const ROW_HEIGHT = 180;
const MIN_PLATE_HEIGHT = 170;

/** Returns whether a list of `candidateCount` rows leaves enough of the window for a large picture. */
export function hasRoomForPlate({ height, fontScale }: ScaledSize, candidateCount: number): boolean {
  return height - CHROME_HEIGHT - candidateCount * ROW_HEIGHT * fontScale >= MIN_PLATE_HEIGHT;
}

/** A large picture that grows into the height that its list leaves free. */
export function CandidatePlate({ species }: { readonly species: Species }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.paper, species.illustrationAsset !== null && styles.margin]}>
      <FittedPlate species={species} style={styles.picture} />
      <IllustrationCredit species={species} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  paper: {
    flexGrow: 1,
    minHeight: MIN_PLATE_HEIGHT,
    overflow: 'hidden',
    backgroundColor: palette.paper,
    borderRadius: RADIUS.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.paperRule,
  },
  margin: { gap: SPACING.xs, padding: SPACING.md, paddingBottom: SPACING.xs },
  picture: { flex: 1 },
}));
