import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { useServices } from 'app/services';
import { SPACING } from 'app/theme/metrics';

export function AppIdentity(): ReactElement {
  const { t } = useTranslation();
  const { version } = useServices().config;
  return (
    <View style={styles.container}>
      <AppText centered size="title3" font="serif">
        {t('common.appName')}
      </AppText>
      <AppText centered size="footnote" color="secondaryText">
        {t('settings.about.tagline')}
      </AppText>
      <AppText centered size="caption1" color="secondaryText">
        {t('settings.about.version', { version })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: SPACING.xxl, paddingHorizontal: SPACING.lg, gap: SPACING.xs },
});
