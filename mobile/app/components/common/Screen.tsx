import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader, type ScreenHeaderProps } from 'app/components/common/ScreenHeader';
import { createThemedStyles } from 'app/theme/useTheme';

interface ScreenLayoutProps extends ScreenHeaderProps {
  readonly children: ReactNode;
  /** Fixed under the content, above the tab bar or the keyboard. Usually an `ActionStrip`. */
  readonly footer?: ReactNode;
}

/** The frame of every screen: title bar, safe areas and keyboard avoidance. */
export function Screen({ children, footer, ...headerProps }: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    // Android draws edge to edge and does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <ScreenHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  content: { flex: 1 },
}));
