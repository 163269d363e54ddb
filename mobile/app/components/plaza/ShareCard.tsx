import type { CreateShareRequest } from '@songbough/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from 'app/community/CommunityProvider';
import { AppText } from 'app/components/common/AppText';
import { BirdGallery } from 'app/components/plaza/BirdGallery';
import { MIN_TARGET_SIZE, SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

interface ShareCardProps {
  readonly share: CreateShareRequest;
  readonly header: ReactNode;
  readonly footer: ReactNode;
}

/** A share's birds and text between two rows of controls. Greyed while offline. */
export function ShareCard({ share, header, footer }: ShareCardProps): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <View role="article" style={styles.card}>
      <View style={[styles.row, styles.header]}>{header}</View>
      <BirdGallery birds={share.birds} greyed={!isOnline} />
      <AppText font="system" color={isOnline ? 'text' : 'secondaryText'} style={styles.publicText}>
        {share.publicText}
      </AppText>
      <View style={styles.row}>{footer}</View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    paddingBottom: SPACING.xs,
    backgroundColor: palette.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.separator,
  },
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.lg,
    paddingRight: 6,
  },
  header: { marginVertical: 6 },
  publicText: { marginTop: SPACING.md, marginHorizontal: SPACING.lg },
}));
