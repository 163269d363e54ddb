import { Image } from 'expo-image';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Modal, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createZoomController } from 'app/components/card/zoomController';
import { AppText } from 'app/components/common/AppText';
import { IconButton } from 'app/components/common/IconButton';
import { useReducedMotion } from 'app/components/common/useReducedMotion';
import type { Size } from 'app/components/drawing/plane';
import type { Illustration } from 'app/domain/illustration';
import { useServices } from 'app/services';
import { BAR_MAX_FONT_SCALE, MIN_TARGET_SIZE, SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

const BUTTON_ZOOM_FACTOR = 2;

interface ViewerContentProps {
  readonly name: string;
  readonly illustration: Illustration;
  readonly onClose: () => void;
}

function ViewerContent({ name, illustration, onClose }: ViewerContentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const sourceWork = useServices().assets.sourceWorks.find((work) => work.id === illustration.sourceWorkId);
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const image = illustration.detail;
  const { gesture, scale, offset, scaleFromCenter } = useMemo(
    () => createZoomController({ image, viewport, isMotionReduced }),
    [image, viewport, isMotionReduced],
  );

  return (
    // On Android a modal is a separate window, which needs its own gesture root.
    <GestureHandlerRootView
      onAccessibilityEscape={onClose}
      style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View style={styles.bar}>
        <AppText
          centered
          role="heading"
          size="body"
          font="serif"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.title}
        >
          {name}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={(event) => setViewport(event.nativeEvent.layout)}
          style={styles.viewport}
        >
          <Animated.View
            style={[styles.imageLayer, { transform: [...offset.getTranslateTransform(), { scale }] }]}
          >
            <Image
              accessible
              accessibilityLabel={t('card.zoom.illustration', { name })}
              source={image.source}
              contentFit="contain"
              // The default decodes at the unzoomed size.
              allowDownscaling={false}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.bar}>
        <IconButton
          icon="magnify-minus-outline"
          label={t('card.zoom.zoomOut')}
          onPress={() => scaleFromCenter(1 / BUTTON_ZOOM_FACTOR)}
        />
        <AppText
          centered
          size="subhead"
          font="scientific"
          color="secondaryText"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.credit}
        >
          {sourceWork && `${sourceWork.artist}\n${sourceWork.title}`}
        </AppText>
        <IconButton
          icon="magnify-plus-outline"
          label={t('card.zoom.zoomIn')}
          onPress={() => scaleFromCenter(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </GestureHandlerRootView>
  );
}

/** The modal mounts its content only while it is visible, so the viewer always opens unzoomed. */
export function IllustrationViewer({
  visible,
  ...contentProps
}: ViewerContentProps & { readonly visible: boolean }): ReactElement {
  return (
    <Modal
      visible={visible}
      aria-label={contentProps.name}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={contentProps.onClose}
    >
      <ViewerContent {...contentProps} />
    </Modal>
  );
}

const useStyles = createThemedStyles((palette) => ({
  viewer: { flex: 1, backgroundColor: palette.background },
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  title: { flex: 1, marginLeft: MIN_TARGET_SIZE },
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: palette.paper },
  imageLayer: { flex: 1, margin: SPACING.sm, pointerEvents: 'none' },
  credit: { flex: 1, paddingVertical: SPACING.sm },
}));
