import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { RADIUS } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

/** A collector's seal: solid vermilion on an unlocked card, an ink outline on a restored one. */
export function CardSeal({ state }: { readonly state: 'unlocked' | 'restored' }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessible role="img" aria-label={t(`card.state.${state}`)} style={[styles.seal, styles[state]]}>
      <AppText
        centered
        font="serif"
        color={state === 'unlocked' ? 'paper' : 'secondaryInk'}
        allowFontScaling={false}
        style={styles.characters}
      >
        {Array.from(t(`card.seal.${state}`)).join('\n')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  seal: { paddingHorizontal: 3, paddingVertical: 4, borderWidth: 1, borderRadius: RADIUS.sm },
  unlocked: { borderColor: palette.vermilion, backgroundColor: palette.vermilion },
  restored: { borderColor: palette.secondaryInk, backgroundColor: palette.paper },
  characters: { lineHeight: 18 },
}));
