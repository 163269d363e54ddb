import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { useAnnouncement } from 'app/components/common/useAnnouncement';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from 'app/theme/metrics';
import { TEXT_SIZES } from 'app/theme/typography';
import { createThemedStyles, usePalette } from 'app/theme/useTheme';

// `value` and `maxLength` are omitted because both interrupt pinyin and kana composition.
export interface TextFieldProps extends Omit<TextInputProps, 'value' | 'maxLength'> {
  readonly label: string;
  /** Shown under the field while there is no error. */
  readonly hint?: string;
  readonly errorMessage?: string;
  /** Shown opposite the label, such as `21 / 500`. */
  readonly counter?: string;
  /** A control inside the field's trailing edge. */
  readonly accessory?: ReactNode;
  readonly ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  counter,
  accessory,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const hasError = errorMessage !== undefined;
  const caption = errorMessage ?? hint;
  useAnnouncement(errorMessage ?? null);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText size="subhead">{label}</AppText>
        {counter !== undefined && (
          <AppText size="footnote" color={hasError ? 'danger' : 'secondaryText'}>
            {counter}
          </AppText>
        )}
      </View>
      <View style={[styles.box, hasError && styles.invalidBox]}>
        <TextInput
          aria-label={label}
          accessibilityHint={caption}
          placeholderTextColor={palette.secondaryText}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          {...inputProps}
        />
        {accessory}
      </View>
      {caption !== undefined && (
        <AppText size="footnote" color={hasError ? 'danger' : 'secondaryText'}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: { gap: SPACING.xs },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  box: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: palette.separator,
    borderRadius: RADIUS.md,
    backgroundColor: palette.surface,
  },
  invalidBox: { borderColor: palette.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.md,
    fontSize: TEXT_SIZES.callout.fontSize,
    color: palette.text,
  },
  multilineInput: { minHeight: 112, textAlignVertical: 'top' },
}));
