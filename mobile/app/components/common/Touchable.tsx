import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { LANGUAGE_TAGS } from 'app/domain/language';
import { useLanguage } from 'app/locales/useLanguage';
import { DISABLED_OPACITY, MIN_TARGET_SIZE, PRESSED_OPACITY } from 'app/theme/metrics';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. */
  readonly label: string;
  readonly style?: StyleProp<ViewStyle>;
  readonly ref?: Ref<View>;
}

/** The base of every control: a label, a role, a minimum target size and pressed feedback. */
export function Touchable({
  label,
  role = 'button',
  disabled,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const language = useLanguage();
  return (
    <Pressable
      role={role}
      aria-label={label}
      // VoiceOver would read Han characters in the device's language.
      accessibilityLanguage={LANGUAGE_TAGS[language]}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
