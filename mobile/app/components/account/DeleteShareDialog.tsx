import type { OwnShare } from '@songbough/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMemberSession } from 'app/community/MemberSessionProvider';
import { ActionDialog } from 'app/components/account/ActionDialog';
import { Consequences } from 'app/components/account/Consequences';
import { AppText } from 'app/components/common/AppText';
import { RADIUS, SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

interface DeleteShareDialogProps {
  readonly share: Pick<OwnShare, 'id' | 'publicText'>;
  readonly onDismiss: () => void;
}

export function DeleteShareDialog({ share, onDismiss }: DeleteShareDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { actions } = useMemberSession();
  return (
    <ActionDialog
      destructive
      title={t('account.deleteShare.title')}
      confirmLabel={t('common.delete')}
      successMessage={t('account.deleteShare.done')}
      unconfirmedMessage={t('account.deleteShare.unconfirmed')}
      onConfirm={() => actions.deleteShare(share.id)}
      onDismiss={onDismiss}
    >
      <View style={styles.excerpt}>
        <AppText size="footnote" font="system" numberOfLines={2}>
          {share.publicText}
        </AppText>
      </View>
      <Consequences
        destructive
        affected={[t('account.deleteShare.erasesShare'), t('account.deleteShare.updatesGarden')]}
        unaffected={[t('account.consequences.localGarden'), t('account.deleteShare.otherShares')]}
      />
    </ActionDialog>
  );
}

const useStyles = createThemedStyles((palette) => ({
  excerpt: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: palette.fill,
  },
}));
