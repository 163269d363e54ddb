import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContentColumn } from 'app/components/common/ContentColumn';
import { RADIUS, SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

const CARD_COUNT = 4;

/** The loading state of a list of shares. */
export function ShareSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ContentColumn accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <View key={index} style={styles.card}>
          <View style={styles.author}>
            <View style={[styles.block, styles.avatar]} />
            <View style={[styles.block, styles.nickname]} />
          </View>
          <View style={[styles.block, styles.gallery]} />
          <View style={[styles.block, styles.text]} />
        </View>
      ))}
    </ContentColumn>
  );
}

const useStyles = createThemedStyles((palette) => ({
  list: { flex: 1, gap: SPACING.sm, overflow: 'hidden' },
  card: { gap: SPACING.md, padding: SPACING.lg, backgroundColor: palette.surface },
  author: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  block: { borderRadius: RADIUS.sm, backgroundColor: palette.fill },
  avatar: { width: 32, height: 32 },
  nickname: { width: 96, height: 14 },
  gallery: { height: 160, borderRadius: RADIUS.md },
  text: { width: '72%', height: 14 },
}));
