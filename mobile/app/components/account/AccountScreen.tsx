import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountState } from 'app/community/CommunityProvider';
import { MemberSessionProvider } from 'app/community/MemberSessionProvider';
import { GuestAccount } from 'app/components/account/GuestAccount';
import { MemberAccount } from 'app/components/account/MemberAccount';
import { LoadingState } from 'app/components/common/LoadingState';
import { Screen } from 'app/components/common/Screen';
import { OfflineBanner } from 'app/components/plaza/OfflineBanner';
import type { ScreenProps } from 'app/navigation/routes';

export function AccountScreen({ navigation, route }: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const isRestoring = useAccountState((state) => state.isRestoring);
  const session = useAccountState((state) => state.session);
  const { mode = 'signIn', returnAfterSignIn = false } = route.params ?? {};

  useEffect(() => {
    if (session === null) return;
    if (returnAfterSignIn && navigation.isFocused()) navigation.goBack();
    else navigation.setParams({ mode: 'signIn', returnAfterSignIn: false });
  }, [navigation, returnAfterSignIn, session]);

  function renderContent(): ReactElement {
    if (isRestoring) return <LoadingState />;
    if (session === null) return <GuestAccount initialMode={mode} />;
    return (
      <MemberSessionProvider session={session}>
        <MemberAccount />
      </MemberSessionProvider>
    );
  }

  return (
    <Screen title={t('account.title')}>
      <OfflineBanner />
      {renderContent()}
    </Screen>
  );
}
