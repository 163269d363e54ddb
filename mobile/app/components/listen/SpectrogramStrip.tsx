import { interpolateMagma } from 'd3-scale-chromatic';
import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { BAR_MAX_FONT_SCALE, SPACING } from 'app/theme/metrics';
import { createThemedStyles, usePaletteName } from 'app/theme/useTheme';

/** The bitmap's colour where there is no sound. */
const QUIET_COLOR = interpolateMagma(1);

interface SpectrogramStripProps {
  /** Data URI of the bitmap. Without one, the strip is an empty track. */
  readonly uri: string | undefined;
  readonly caption: string;
  /** The part of the bitmap that holds audio. A cursor marks its end. */
  readonly filledFraction?: number;
  readonly style: StyleProp<ViewStyle>;
}

/** Three seconds of spectrogram. Memoized, so that only the growing row renders during a recording. */
export const SpectrogramStrip = memo(function SpectrogramStrip({
  uri,
  caption,
  filledFraction = 1,
  style,
}: SpectrogramStripProps): ReactElement {
  const styles = useStyles();
  const isDark = usePaletteName() === 'dark';

  return (
    <View aria-hidden style={[styles.track, isDark && styles.dimmed, style]}>
      {uri !== undefined && (
        <Image
          // The default policy would write every bitmap to the disk cache.
          cachePolicy="none"
          source={{ uri }}
          contentFit="fill"
          loading="eager"
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
      {filledFraction < 1 && <View style={[styles.remainder, { left: `${filledFraction * 100}%` }]} />}
      <AppText
        size="caption2"
        color={uri === undefined ? 'secondaryText' : 'ink'}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={[styles.caption, uri !== undefined && styles.captionOnBitmap]}
      >
        {caption}
      </AppText>
    </View>
  );
});

const useStyles = createThemedStyles((palette) => ({
  track: { overflow: 'hidden', backgroundColor: palette.fill },
  dimmed: { opacity: 0.9 },
  remainder: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    backgroundColor: palette.fill,
    borderLeftWidth: 2,
    borderLeftColor: palette.danger,
  },
  caption: { position: 'absolute', left: 0, bottom: 0, paddingHorizontal: SPACING.xs },
  captionOnBitmap: { backgroundColor: QUIET_COLOR },
}));
