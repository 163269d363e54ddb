import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PositionedText } from 'app/components/species/PositionedText';
import { useLanguage } from 'app/locales/useLanguage';
import type { Palette } from 'app/theme/palette';

/** The painter's seal: one character of the app's name, cut in vermilion. */
export function Seal({ size, palette }: { readonly size: number; readonly palette: Palette }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View
      style={{ width: size, height: size, borderRadius: 0.12 * size, backgroundColor: palette.vermilion }}
    >
      <PositionedText
        text={t('garden.seal')}
        language={language}
        centerX={size / 2}
        centerY={0.47 * size}
        fontSize={0.72 * size}
        color={palette.paper}
      />
    </View>
  );
}
