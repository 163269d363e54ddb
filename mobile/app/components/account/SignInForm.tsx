import { zodResolver } from '@hookform/resolvers/zod';
import { signInRequestSchema } from '@songbough/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommunity } from 'app/community/CommunityProvider';
import { PasswordField, UsernameField } from 'app/components/account/FormField';
import { useErrorMessage } from 'app/components/account/useErrorMessages';
import { Banner } from 'app/components/common/Banner';
import { Button } from 'app/components/common/Button';
import { useAction } from 'app/components/common/useAction';

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const { account } = useCommunity();
  const { isPending, error, runAction } = useAction();
  const errorMessage = useErrorMessage(error);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: { username: '', password: '' },
  });

  function submitForm(): void {
    void handleSubmit((request) => runAction(() => account.signIn(request)))();
  }

  return (
    <>
      <UsernameField
        control={control}
        name="username"
        label={t('account.fields.username')}
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('account.fields.password')}
        hint={t('account.fields.signInPasswordHint')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {errorMessage !== null && <Banner rounded tone="danger" message={errorMessage} />}
      <Button label={t('account.signIn')} busy={isPending} onPress={submitForm} />
    </>
  );
}
