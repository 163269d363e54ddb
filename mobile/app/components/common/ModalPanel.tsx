import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { ReactNativeModal } from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

const FADE_DURATION_MS = 150;

interface ModalPanelProps {
  readonly visible: boolean;
  /** The accessible name of the panel. */
  readonly label: string;
  readonly position: 'center' | 'bottom';
  /** Called on a backdrop tap, Android's back button and VoiceOver's escape gesture. */
  readonly onClose: () => void;
  /** Called once the panel is off screen. iOS presents one modal at a time, so open the next one here. */
  readonly onHidden?: () => void;
  readonly children: ReactNode;
}

export function ModalPanel({
  visible,
  label,
  position,
  onClose,
  onHidden,
  children,
}: ModalPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAtBottom = position === 'bottom';
  // `onModalHide` precedes the dismissal of the view controller on iOS, and only iOS emits `onDismiss`.
  const hiddenHandler = Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden };

  return (
    <ReactNativeModal
      isVisible={visible}
      aria-label={label}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_DURATION_MS}
      animationOutTiming={FADE_DURATION_MS}
      backdropTransitionInTiming={FADE_DURATION_MS}
      // A backdrop that is still animating when the content's animation ends flashes for one frame.
      backdropTransitionOutTiming={1}
      backdropOpacity={0.45}
      // The default backdrop is an unlabelled control that a screen reader would focus first.
      customBackdrop={
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.backdrop}
          testID="modal-backdrop"
        />
      }
      onBackButtonPress={onClose}
      {...hiddenHandler}
      style={[
        styles.container,
        { paddingTop: insets.top + SPACING.xl },
        isAtBottom
          ? styles.bottomContainer
          : { paddingHorizontal: SPACING.xl, paddingBottom: insets.bottom + SPACING.xl },
      ]}
    >
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isAtBottom ? [styles.bottomPanel, { paddingBottom: insets.bottom }] : styles.centerPanel,
        ]}
      >
        {children}
      </View>
    </ReactNativeModal>
  );
}

const useStyles = createThemedStyles((palette) => ({
  backdrop: { flex: 1, backgroundColor: 'black' },
  container: { margin: 0, alignItems: 'center' },
  bottomContainer: { justifyContent: 'flex-end' },
  panel: { width: '100%', flexShrink: 1, overflow: 'hidden', backgroundColor: palette.surface },
  centerPanel: { maxWidth: 360, borderRadius: RADIUS.lg },
  bottomPanel: {
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
}));
