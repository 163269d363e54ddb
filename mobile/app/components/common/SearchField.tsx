import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from 'app/components/common/Icon';
import { IconButton } from 'app/components/common/IconButton';
import { BAR_MAX_FONT_SCALE, MIN_TARGET_SIZE, RADIUS, SPACING } from 'app/theme/metrics';
import { TEXT_SIZES } from 'app/theme/typography';
import { createThemedStyles, usePalette } from 'app/theme/useTheme';

interface SearchFieldProps {
  /** The accessible name. */
  readonly label: string;
  readonly placeholder: string;
  readonly hasText: boolean;
  readonly onChangeText: (text: string) => void;
}

/** Uncontrolled, because a controlled input interrupts pinyin and kana composition. */
export function SearchField({ label, placeholder, hasText, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    inputRef.current?.clear();
    onChangeText('');
  }

  return (
    <View style={styles.field}>
      <View style={styles.icon}>
        <Icon name="magnify" size={20} />
      </View>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={palette.secondaryText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {hasText && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            size={18}
            color="secondaryText"
            label={t('collection.search.clear')}
            onPress={clearText}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: {
    justifyContent: 'center',
    marginTop: SPACING.sm,
    marginHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: palette.fill,
  },
  icon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: 38,
    paddingRight: MIN_TARGET_SIZE,
    paddingVertical: 0,
    borderRadius: RADIUS.md,
    fontSize: TEXT_SIZES.callout.fontSize,
    color: palette.text,
  },
  clearButton: { position: 'absolute', right: 0 },
}));
