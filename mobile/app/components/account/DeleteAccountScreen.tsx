import { normalizeUsername } from '@songbough/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity } from 'app/community/CommunityProvider';
import { useMemberSession } from 'app/community/MemberSessionProvider';
import { useScreenQuery } from 'app/community/useScreenQuery';
import { Consequences } from 'app/components/account/Consequences';
import { USERNAME_INPUT_PROPS } from 'app/components/account/FormField';
import { MemberGate } from 'app/components/account/MemberGate';
import { useErrorMessage } from 'app/components/account/useErrorMessages';
import { Banner } from 'app/components/common/Banner';
import { Button } from 'app/components/common/Button';
import { Screen } from 'app/components/common/Screen';
import { ScrollContent } from 'app/components/common/ScrollContent';
import { TextField } from 'app/components/common/TextField';
import { useAction } from 'app/components/common/useAction';
import { OfflineBanner } from 'app/components/plaza/OfflineBanner';

function DeleteAccountForm(): ReactElement {
  const { t } = useTranslation();
  const { account } = useCommunity();
  const { member, queries } = useMemberSession();
  const [isUsernameTyped, setIsUsernameTyped] = useState(false);
  const { isPending, error, runAction } = useAction();
  const errorMessage = useErrorMessage(error, t('account.deleteAccount.unconfirmed'));

  // Refetched on reconnection, which settles a deletion whose response was lost.
  useScreenQuery(queries.member);

  return (
    <>
      {errorMessage === null ? <OfflineBanner /> : <Banner tone="danger" message={errorMessage} />}
      <ScrollContent padded>
        <Banner rounded tone="warning" icon="alert-outline" message={t('account.deleteAccount.warning')} />
        <Consequences
          destructive
          affected={[
            t('account.deleteAccount.erasesAccount'),
            t('account.deleteAccount.erasesContent'),
            t('account.deleteAccount.freesUsername'),
          ]}
          unaffected={[t('account.consequences.localGarden'), t('account.deleteAccount.keepsReports')]}
        />
        <TextField
          label={t('account.deleteAccount.confirmLabel')}
          hint={t('account.deleteAccount.confirmHint', { username: member.username })}
          {...USERNAME_INPUT_PROPS}
          autoComplete="off"
          returnKeyType="done"
          onChangeText={(text) => setIsUsernameTyped(normalizeUsername(text) === member.username)}
        />
        <Button
          variant="danger"
          label={t('account.deleteAccount.confirm')}
          disabled={!isUsernameTyped}
          busy={isPending}
          onPress={() => void runAction(account.deleteAccount)}
        />
      </ScrollContent>
    </>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.deleteAccount.title')}>
      <MemberGate>
        <DeleteAccountForm />
      </MemberGate>
    </Screen>
  );
}
