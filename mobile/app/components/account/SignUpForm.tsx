import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, signUpRequestSchema, type SignUpRequest } from '@songbough/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getErrorCode } from 'app/community/communityError';
import { useCommunity } from 'app/community/CommunityProvider';
import { FormField, PasswordField, UsernameField } from 'app/components/account/FormField';
import { useErrorMessage } from 'app/components/account/useErrorMessages';
import { Banner } from 'app/components/common/Banner';
import { Button } from 'app/components/common/Button';
import { useAction } from 'app/components/common/useAction';

const NEW_PASSWORD_PROPS = {
  autoComplete: 'new-password',
  passwordRules: `minlength: ${LIMITS.passwordMinLength}; maxlength: ${LIMITS.passwordMaxLength};`,
} as const;

export function SignUpForm(): ReactElement {
  const { t } = useTranslation();
  const { account } = useCommunity();
  const { isPending, error, runAction } = useAction();
  const errorMessage = useErrorMessage(error);
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(
      signUpRequestSchema
        .extend({ repeatedPassword: z.string() })
        .refine((values) => values.password === values.repeatedPassword, {
          path: ['repeatedPassword'],
          error: 'password_mismatch',
        }),
    ),
    defaultValues: { username: '', nickname: '', password: '', repeatedPassword: '' },
  });

  async function signUp({ username, nickname, password }: SignUpRequest): Promise<void> {
    try {
      await account.signUp({ username, nickname, password });
    } catch (signUpError) {
      if (getErrorCode(signUpError) !== 'username_taken') throw signUpError;
      setError('username', { message: 'username_taken' }, { shouldFocus: true });
    }
  }

  function submitForm(): void {
    void handleSubmit((values) => runAction(() => signUp(values)))();
  }

  // The nickname comes first, because password managers take the field before the password for the username.
  return (
    <>
      <FormField
        control={control}
        name="nickname"
        label={t('account.fields.nickname')}
        hint={t('account.fields.nicknameHint')}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('username')}
      />
      <UsernameField
        control={control}
        name="username"
        label={t('account.fields.username')}
        hint={t('account.fields.usernameHint', { ...LIMITS })}
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('account.fields.password')}
        hint={t('account.fields.passwordHint', { ...LIMITS })}
        {...NEW_PASSWORD_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('repeatedPassword')}
      />
      <PasswordField
        control={control}
        name="repeatedPassword"
        label={t('account.fields.repeatedPassword')}
        {...NEW_PASSWORD_PROPS}
        // Only dismisses the keyboard, which may be covering the warning below.
        returnKeyType="done"
      />
      <Banner rounded tone="warning" icon="key-alert-outline" message={t('account.noRecovery')} />
      {errorMessage !== null && <Banner rounded tone="danger" message={errorMessage} />}
      <Button label={t('account.createAccount')} busy={isPending} onPress={submitForm} />
    </>
  );
}
