import type { OwnShare } from '@songbough/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { Badge } from 'app/components/common/Badge';
import { IconButton } from 'app/components/common/IconButton';
import type { Tone } from 'app/components/common/tone';
import { ShareCard } from 'app/components/plaza/ShareCard';
import { useRelativeTime } from 'app/components/plaza/useRelativeTime';
import { SPACING } from 'app/theme/metrics';

const STATUS_TONES: Readonly<Record<OwnShare['status'], Tone>> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
};

interface OwnShareCardProps {
  readonly share: OwnShare;
  readonly onDelete: (share: OwnShare) => void;
}

export function OwnShareCard({ share, onDelete }: OwnShareCardProps): ReactElement {
  const { t } = useTranslation();
  const { status } = share;
  return (
    <ShareCard
      share={share}
      header={
        <>
          <View style={styles.status}>
            <Badge tone={STATUS_TONES[status]} label={t(`account.myShares.statuses.${status}`)} />
            <AppText size="footnote" color="secondaryText">
              {useRelativeTime(share.createdAt)}
            </AppText>
          </View>
          <IconButton
            icon="trash-can-outline"
            size={22}
            color="danger"
            label={t('account.deleteShare.actionWithText', { text: share.publicText })}
            onPress={() => onDelete(share)}
          />
        </>
      }
      footer={
        <AppText size="footnote" color="secondaryText" style={styles.note}>
          {status === 'approved'
            ? t('account.myShares.likeTotal', { total: share.likeCount })
            : t(`account.myShares.statusNotes.${status}`)}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  note: { flex: 1 },
});
