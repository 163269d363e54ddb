import { isIssueCode, LIMITS } from '@songbough/contract';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CommunityError, getErrorCode, isOutcomeUnknown } from 'app/community/communityError';

/**
 * Translates `error`, or returns null when it is null. `unconfirmedMessage` replaces the translation
 * when the server may have applied the request.
 */
export function useErrorMessage(error: unknown, unconfirmedMessage?: string): string | null {
  const { t } = useTranslation();
  if (error === null) return null;
  if (unconfirmedMessage !== undefined && isOutcomeUnknown(error)) return unconfirmedMessage;
  if (error instanceof CommunityError && error.code === 'rate_limited' && error.retryAfterSeconds !== null) {
    return t('account.retryAfter', { minutes: Math.ceil(error.retryAfterSeconds / 60) });
  }
  return t(`account.errors.${getErrorCode(error)}`);
}

/** Translates the code in the message of `fieldError`, so that a displayed error follows a language change. */
export function useFieldErrorMessage(fieldError: FieldError | undefined): string | undefined {
  const { t } = useTranslation();
  const code = fieldError?.message;
  if (code === 'username_taken') return t('account.errors.username_taken');
  if (code === 'password_mismatch') return t('account.issues.password_mismatch');
  return isIssueCode(code) ? t(`account.issues.${code}`, { ...LIMITS }) : code;
}
