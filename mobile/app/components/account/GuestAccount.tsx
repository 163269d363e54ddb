import { useFocusEffect } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountState, useCommunity } from 'app/community/CommunityProvider';
import { SignInForm } from 'app/components/account/SignInForm';
import { SignUpForm } from 'app/components/account/SignUpForm';
import { AppText } from 'app/components/common/AppText';
import { Banner } from 'app/components/common/Banner';
import { ScrollContent } from 'app/components/common/ScrollContent';
import { SegmentedControl } from 'app/components/common/SegmentedControl';
import { useAnnouncement } from 'app/components/common/useAnnouncement';

export function GuestAccount({ initialMode }: { readonly initialMode: 'signIn' | 'signUp' }): ReactElement {
  const { t } = useTranslation();
  const { account } = useCommunity();
  const endReason = useAccountState((state) => state.sessionEnd?.reason);
  const isRevocationPending = useAccountState((state) => state.isRevocationPending);
  const [mode, setMode] = useState(initialMode);
  const endMessage = endReason === undefined ? null : t(`account.sessionEnd.${endReason}`);

  useFocusEffect(account.acknowledgeSessionEnd);
  useAnnouncement(endMessage);

  return (
    <ScrollContent padded>
      {endMessage !== null && (
        <Banner
          rounded
          tone={endReason === 'expired' ? 'warning' : 'success'}
          icon={endReason === 'expired' ? 'account-alert-outline' : 'check-circle-outline'}
          message={endMessage}
        />
      )}
      {isRevocationPending && (
        <Banner rounded icon="clock-outline" message={t('account.sessionEnd.revocationPending')} />
      )}
      <SegmentedControl
        label={t('account.mode')}
        segments={[
          { value: 'signIn', label: t('account.signIn') },
          { value: 'signUp', label: t('account.signUp') },
        ]}
        value={mode}
        onChange={setMode}
      />
      {mode === 'signIn' ? <SignInForm /> : <SignUpForm />}
      <AppText size="footnote" color="secondaryText">
        {t('account.gardenIsLocal')}
      </AppText>
    </ScrollContent>
  );
}
