import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getFrameStyle } from 'app/components/drawing/frameStyle';
import { centerRect, type Size } from 'app/components/drawing/plane';
import { useMeasuredSize } from 'app/components/drawing/useMeasuredSize';
import { PRINT_PALETTE } from 'app/components/image/printLayout';
import { SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

const MIN_PREVIEW_HEIGHT = 240;

interface PrintPreviewProps {
  readonly label: string;
  /** The print's size in points, which may exceed the screen. */
  readonly printSize: Size;
  readonly isLoading: boolean;
  readonly children: ReactNode;
}

/** Fits the print to the available space by a transform, so that the exported view keeps its full resolution. */
export function PrintPreview({ label, printSize, isLoading, children }: PrintPreviewProps): ReactElement {
  const styles = useStyles();
  const [size, updateSize] = useMeasuredSize();

  function renderPrint({ width, height }: Size): ReactElement {
    const scale = Math.min(
      (width - 2 * SPACING.lg) / printSize.width,
      (height - 2 * SPACING.lg) / printSize.height,
    );
    const center = { x: width / 2, y: height / 2 };
    const visibleSize = { width: printSize.width * scale, height: printSize.height * scale };
    return (
      <>
        <View
          aria-hidden
          style={[getFrameStyle(centerRect(printSize, center), 1), { transform: [{ scale }] }]}
        >
          {children}
        </View>
        <View
          accessible
          role="img"
          aria-label={label}
          style={[
            getFrameStyle(centerRect(visibleSize, center), 1),
            styles.outline,
            isLoading && styles.loading,
          ]}
          aria-busy={isLoading}
        >
          {isLoading && <ActivityIndicator aria-hidden color={PRINT_PALETTE.ink} />}
        </View>
      </>
    );
  }

  return (
    <View testID="print-preview" style={styles.preview} onLayout={updateSize}>
      {size && renderPrint(size)}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  preview: { flexGrow: 1, minHeight: MIN_PREVIEW_HEIGHT, overflow: 'hidden', backgroundColor: palette.fill },
  loading: { justifyContent: 'center', backgroundColor: 'rgba(255, 255, 255, 0.5)' },
  outline: { borderWidth: StyleSheet.hairlineWidth, borderColor: palette.separator },
}));
