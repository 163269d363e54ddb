import type { PublicMember } from '@songbough/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMemberSession } from 'app/community/MemberSessionProvider';
import { useScreenQuery } from 'app/community/useScreenQuery';
import { ActionDialog } from 'app/components/account/ActionDialog';
import { Consequences } from 'app/components/account/Consequences';
import { MemberGate } from 'app/components/account/MemberGate';
import { Button } from 'app/components/common/Button';
import { EmptyState } from 'app/components/common/EmptyState';
import { Screen } from 'app/components/common/Screen';
import { MemberName } from 'app/components/plaza/MemberName';
import { QueryList } from 'app/components/plaza/QueryList';
import { SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

function BlockedMemberList(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { queries, actions } = useMemberSession();
  const query = useScreenQuery(queries.blockedMembers);
  const [memberToUnblock, setMemberToUnblock] = useState<PublicMember | null>(null);

  function renderMember(member: PublicMember): ReactElement {
    return (
      <View style={styles.row}>
        <MemberName nickname={member.nickname} />
        <Button
          variant="secondary"
          label={t('account.unblock.action')}
          accessibleLabel={t('account.unblock.actionWithNickname', { nickname: member.nickname })}
          onPress={() => setMemberToUnblock(member)}
          style={styles.button}
        />
      </View>
    );
  }

  return (
    <>
      <QueryList
        query={query}
        renderItem={renderMember}
        emptyState={
          <EmptyState
            icon="account-check-outline"
            title={t('account.blocked.emptyTitle')}
            message={t('account.blocked.emptyMessage')}
          />
        }
      />
      {memberToUnblock && (
        <ActionDialog
          title={t('account.unblock.title')}
          confirmLabel={t('account.unblock.confirm')}
          successMessage={t('account.unblock.done')}
          unconfirmedMessage={t('account.unblock.unconfirmed')}
          onConfirm={() => actions.unblockMember(memberToUnblock.id)}
          onDismiss={() => setMemberToUnblock(null)}
        >
          <MemberName nickname={memberToUnblock.nickname} />
          <Consequences
            affected={[t('account.unblock.showsShares')]}
            unaffected={[t('account.unblock.isSilent'), t('account.unblock.keepsReports')]}
          />
        </ActionDialog>
      )}
    </>
  );
}

export function BlockedMembersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.blocked.title')}>
      <MemberGate>
        <BlockedMemberList />
      </MemberGate>
    </Screen>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: palette.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.separator,
  },
  button: { maxWidth: '40%' },
}));
