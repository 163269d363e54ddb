import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BirdImage, type SpeciesVariant } from 'app/components/species/BirdImage';
import { findIllustration } from 'app/components/species/findIllustration';
import { layoutLabel } from 'app/components/species/labelLayout';
import { LabelSheet } from 'app/components/species/LabelSheet';
import { getCommonName, type Species } from 'app/domain/species';
import { useLanguage } from 'app/locales/useLanguage';
import { useServices } from 'app/services';
import { RADIUS } from 'app/theme/metrics';
import { TEXT_SIZES } from 'app/theme/typography';
import { createThemedStyles, usePalette } from 'app/theme/useTheme';

const IMAGE_FRACTION = 0.88;
const MIN_BADGE_SIZE_EM = 4.4;

interface SpeciesThumbnailProps {
  readonly species: Species;
  /** Side of the square, in points. */
  readonly size: number;
  readonly variant?: SpeciesVariant;
}

function TextBadge({ species, size, variant }: SpeciesThumbnailProps): ReactElement {
  const palette = usePalette();
  const layout = layoutLabel(getCommonName(species, useLanguage()), {
    maxWidth: size,
    maxHeight: size,
    maxFontSize: size / MIN_BADGE_SIZE_EM,
    minFontSize: TEXT_SIZES.caption2.fontSize,
  });
  return (
    <LabelSheet
      species={species}
      layout={{ ...layout, width: size, height: size }}
      palette={palette}
      restored={variant !== 'normal'}
      isTile
    />
  );
}

/** A square picture of a species. Screen readers skip it, so the name must stand beside it. */
export function SpeciesThumbnail({ species, size, variant = 'normal' }: SpeciesThumbnailProps): ReactElement {
  const styles = useStyles();
  const illustration = findIllustration(useServices().assets, species);
  const imageSize = size * IMAGE_FRACTION;

  return (
    <View aria-hidden style={[styles.paper, { width: size, height: size }]}>
      {illustration ? (
        <BirdImage image={illustration.thumbnail} width={imageSize} height={imageSize} variant={variant} />
      ) : (
        <View style={variant === 'silhouette' && styles.faded}>
          <TextBadge species={species} size={size} variant={variant} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.paper,
    borderRadius: RADIUS.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.paperRule,
    overflow: 'hidden',
  },
  faded: { opacity: 0.6 },
}));
