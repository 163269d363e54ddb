import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { Icon } from 'app/components/common/Icon';
import { SPACING } from 'app/theme/metrics';

/** Increment when the meaning of a rule changes. */
export const RULES_VERSION = 1;

const RULES = [
  { name: 'locations', icon: 'map-marker-off-outline' },
  { name: 'playback', icon: 'volume-off' },
  { name: 'respect', icon: 'hand-heart-outline' },
  { name: 'relevance', icon: 'feather' },
  { name: 'honesty', icon: 'scale-balance' },
] as const;

/** The text of the rules. Render it in a padded, scrolling parent. */
export function CommunityRules(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.rules}>
      {RULES.map(({ name, icon }) => (
        <View key={name} style={styles.rule}>
          <Icon name={icon} size={22} color="success" />
          <View style={styles.texts}>
            <AppText size="subhead" font="bold">
              {t(`plaza.rules.${name}.title`)}
            </AppText>
            <AppText size="footnote" color="secondaryText">
              {t(`plaza.rules.${name}.body`)}
            </AppText>
          </View>
        </View>
      ))}
      <AppText size="footnote" color="secondaryText">
        {t('plaza.rules.enforcement')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  rules: { gap: SPACING.lg },
  rule: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
