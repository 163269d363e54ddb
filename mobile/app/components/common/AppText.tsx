import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { type Language, LANGUAGE_TAGS } from 'app/domain/language';
import { useLanguage } from 'app/locales/useLanguage';
import type { ColorName } from 'app/theme/palette';
import {
  type FontRole,
  getFontFamily,
  MAX_SCALED_FONT_SIZE,
  TEXT_SIZES,
  type TextSize,
} from 'app/theme/typography';
import { usePalette } from 'app/theme/useTheme';

interface AppTextProps extends TextProps {
  readonly size?: TextSize;
  readonly font?: FontRole;
  readonly color?: ColorName;
  readonly centered?: boolean;
  /** Language of the text, when it differs from the interface language. */
  readonly language?: Language;
}

export function AppText({
  size = 'callout',
  font = 'regular',
  color = 'text',
  centered = false,
  language,
  maxFontSizeMultiplier = MAX_SCALED_FONT_SIZE / TEXT_SIZES[size].fontSize,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const interfaceLanguage = useLanguage();
  const textLanguage = language ?? interfaceLanguage;

  return (
    <Text
      accessibilityLanguage={LANGUAGE_TAGS[textLanguage]}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        TEXT_SIZES[size],
        {
          color: palette[color],
          fontFamily: getFontFamily(font, textLanguage),
          textAlign: centered ? 'center' : undefined,
          includeFontPadding: false,
        },
        style,
      ]}
      {...textProps}
    />
  );
}
