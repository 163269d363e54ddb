import type { Bird } from '@songbough/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { GalleryBird } from 'app/components/plaza/GalleryBird';
import { layoutGallery } from 'app/components/plaza/galleryLayout';
import { useColumnWidth } from 'app/components/plaza/useColumnWidth';
import { useLanguage } from 'app/locales/useLanguage';
import { useServices } from 'app/services';
import { RADIUS, SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

const MIN_TILE_WIDTH = 84;
const MIN_COLUMN_COUNT = 2;

interface BirdGalleryProps {
  readonly birds: readonly Bird[];
  readonly greyed?: boolean;
}

/** The birds of a share on paper, named in the viewer's language. Spans a `ContentColumn`, less its margins. */
export const BirdGallery = memo(function BirdGallery({
  birds,
  greyed = false,
}: BirdGalleryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const gridWidth = useColumnWidth() - 2 * (SPACING.lg + SPACING.sm);
  const maxColumnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(gridWidth / (MIN_TILE_WIDTH * Math.max(1, fontScale))),
  );
  const { picturedSpecies, columnCount, remainingNames } = layoutGallery(
    birds,
    useServices().catalogue,
    useLanguage(),
    maxColumnCount,
  );

  return (
    <View style={styles.paper}>
      <View style={styles.grid}>
        {picturedSpecies.map((species, index) => (
          // Keyed by index, so that a recycled list row reuses its views.
          <GalleryBird
            key={index}
            species={species}
            width={Math.floor(gridWidth / columnCount)}
            isSolo={columnCount === 1}
            greyed={greyed}
          />
        ))}
      </View>
      {remainingNames.length > 0 && (
        <View style={styles.remainder}>
          <AppText size="caption1" font="bold" color={greyed ? 'secondaryInk' : 'vermilion'}>
            {t('plaza.feed.moreBirds', { total: remainingNames.length })}
          </AppText>
          <View accessible style={styles.names}>
            {remainingNames.map((name, index) => (
              <AppText key={index} size="footnote" font="serif" color={greyed ? 'secondaryInk' : 'ink'}>
                {name}
              </AppText>
            ))}
          </View>
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((palette) => ({
  paper: {
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: palette.paper,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACING.md },
  remainder: {
    gap: SPACING.xs,
    marginHorizontal: SPACING.sm,
    paddingTop: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.paperRule,
  },
  names: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: 2 },
}));
