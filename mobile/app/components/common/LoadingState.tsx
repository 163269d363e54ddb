import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { SPACING } from 'app/theme/metrics';
import { usePalette } from 'app/theme/useTheme';

export function LoadingState({ message }: { readonly message?: string }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden color={palette.secondaryText} />
      <AppText size="footnote" color="secondaryText" centered>
        {message ?? t('common.loading')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
