import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCommunity } from 'app/community/CommunityProvider';
import { useMemberSession } from 'app/community/MemberSessionProvider';
import { useScreenQuery } from 'app/community/useScreenQuery';
import { ActionDialog } from 'app/components/account/ActionDialog';
import { Consequences } from 'app/components/account/Consequences';
import { AppText } from 'app/components/common/AppText';
import { ListRow } from 'app/components/common/ListRow';
import { ListSection } from 'app/components/common/ListSection';
import { ScrollContent } from 'app/components/common/ScrollContent';
import { Avatar } from 'app/components/plaza/Avatar';
import { useStackNavigation } from 'app/navigation/routes';
import { SPACING } from 'app/theme/metrics';

export function MemberAccount(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { account } = useCommunity();
  const { member, queries } = useMemberSession();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  // Ends the session if the token has expired or the account was deleted on another device.
  useScreenQuery(queries.member);

  return (
    <ScrollContent>
      <View style={styles.profile}>
        <Avatar nickname={member.nickname} size={60} />
        <View style={styles.names}>
          <AppText size="title3" font="system" style={styles.nickname}>
            {member.nickname}
          </AppText>
          <AppText size="subhead" font="system" color="secondaryText">
            {member.username}
          </AppText>
        </View>
      </View>
      <ListSection footer={t('account.gardenIsLocal')}>
        <ListRow
          icon="text-box-outline"
          label={t('account.myShares.title')}
          onPress={() => navigation.navigate('MyShares')}
        />
        <ListRow
          icon="tree-outline"
          label={t('account.myGarden')}
          onPress={() =>
            navigation.navigate('PublicGarden', { memberId: member.id, nickname: member.nickname })
          }
        />
        <ListRow
          icon="account-cancel-outline"
          label={t('account.blocked.title')}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
      </ListSection>
      <ListSection>
        <ListRow
          icon="logout"
          color="accent"
          label={t('account.signOut.action')}
          onPress={() => setIsSignOutOpen(true)}
        />
      </ListSection>
      <ListSection>
        <ListRow
          icon="account-remove-outline"
          color="danger"
          label={t('account.deleteAccount.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListSection>
      {isSignOutOpen && (
        <ActionDialog
          title={t('account.signOut.title')}
          confirmLabel={t('account.signOut.confirm')}
          onConfirm={account.signOut}
          onDismiss={() => setIsSignOutOpen(false)}
        >
          <Consequences
            affected={[t('account.signOut.clearsDevice'), t('account.signOut.needsPassword')]}
            unaffected={[t('account.consequences.localGarden'), t('account.signOut.keepsAccount')]}
          />
        </ActionDialog>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xl,
  },
  names: { flex: 1 },
  nickname: { fontWeight: '600' },
});
