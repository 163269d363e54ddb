import { createContext, type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from 'app/components/common/AppText';
import { RADIUS, SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';
import { useRequiredContext } from 'app/useRequiredContext';

const TOAST_DURATION_MS = 3500;
/** Clears the tab bar and the action strip. */
const BOTTOM_OFFSET = 116;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that briefly confirms a finished action. Use a `Banner` for errors, which must persist. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

export function ToastProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // An object, so that repeating a message restarts the timeout.
  const [toast, setToast] = useState<{ message: string } | null>(null);

  const showToast = useCallback<ShowToast>((message) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <View role="status" style={styles.toast}>
            <AppText size="subhead" color="background" centered>
              {toast.message}
            </AppText>
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.lg,
    backgroundColor: palette.text,
  },
}));
