import type { ReactElement, Ref } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type View, type ViewStyle } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { Icon, type IconName } from 'app/components/common/Icon';
import { Touchable } from 'app/components/common/Touchable';
import { RADIUS, SPACING } from 'app/theme/metrics';
import type { ColorName } from 'app/theme/palette';
import { usePalette } from 'app/theme/useTheme';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain' | 'plainDanger';

const VARIANT_COLORS: Readonly<Record<ButtonVariant, { content: ColorName; background?: ColorName }>> = {
  primary: { content: 'onSolid', background: 'accent' },
  secondary: { content: 'accent', background: 'accentFill' },
  danger: { content: 'onSolid', background: 'danger' },
  plain: { content: 'accent' },
  plainDanger: { content: 'danger' },
};

export interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  /** Replaces `label` for screen readers, where the visible text is ambiguous out of context. */
  readonly accessibleLabel?: string;
  readonly variant?: ButtonVariant;
  readonly icon?: IconName;
  readonly disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly busy?: boolean;
  readonly maxFontScale?: number;
  readonly style?: StyleProp<ViewStyle>;
  readonly ref?: Ref<View>;
}

export function Button({
  label,
  accessibleLabel = label,
  variant = 'primary',
  icon,
  disabled = false,
  busy = false,
  maxFontScale,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { content, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      label={accessibleLabel}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, background && { backgroundColor: palette[background] }, style]}
      {...touchableProps}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[content]} />}
      {!busy && icon && <Icon name={icon} color={content} size={20} />}
      <AppText
        centered
        size={background ? 'callout' : 'subhead'}
        font={background ? 'bold' : 'regular'}
        color={content}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1 },
});
