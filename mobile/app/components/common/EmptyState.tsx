import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { Button, type ButtonProps } from 'app/components/common/Button';
import { Icon, type IconName } from 'app/components/common/Icon';
import { SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

interface EmptyStateProps {
  readonly title: string;
  readonly message?: string;
  readonly icon?: IconName;
  /** Shown above the title in place of an icon. */
  readonly artwork?: ReactNode;
  readonly action?: ButtonProps;
  readonly children?: ReactNode;
}

/** An empty or error state that says what to do next. Render it in a scrolling parent. */
export function EmptyState({
  title,
  message,
  icon,
  artwork,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {artwork}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={34} />
        </View>
      )}
      <AppText role="heading" size="title3" font="serif" centered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText size="subhead" color="secondaryText" centered style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  iconCircle: { padding: 19, marginBottom: SPACING.sm, borderRadius: 36, backgroundColor: palette.fill },
  message: { maxWidth: 360 },
  action: { minWidth: 160, marginTop: SPACING.md },
}));
