import { z } from 'zod';
import { LIMITS } from './limits';
import { countCharacters, hasForbiddenCharacters, normalizeText, normalizeUsername } from './text';

/** Stable identifiers of the field rules. A failed rule has its code as the zod issue's `message`. */
export const ISSUE_CODES = [
  'username_required',
  'username_length',
  'username_characters',
  'nickname_required',
  'nickname_too_long',
  'nickname_characters',
  'password_required',
  'password_length',
  'password_characters',
  'public_text_required',
  'public_text_too_long',
  'public_text_characters',
  'birds_required',
  'birds_too_many',
  'birds_repeated',
] as const;

export type IssueCode = (typeof ISSUE_CODES)[number];

export function isIssueCode(value: unknown): value is IssueCode {
  return ISSUE_CODES.includes(value as IssueCode);
}

/** Builds refinement options that report `code` and skip the field's later rules. */
function createIssueOptions(code: IssueCode): { error: IssueCode; abort: true } {
  return { error: code, abort: true };
}

/** A username as typed at sign-in, where a malformed one must look like any other wrong credential. */
export const typedUsernameSchema = z
  .string()
  .overwrite(normalizeUsername)
  .refine((username) => username !== '', createIssueOptions('username_required'));

export const usernameSchema = typedUsernameSchema
  .regex(/^[a-z0-9_]+$/, createIssueOptions('username_characters'))
  .refine(
    (username) => username.length >= LIMITS.usernameMinLength && username.length <= LIMITS.usernameMaxLength,
    createIssueOptions('username_length'),
  )
  .describe(
    `${LIMITS.usernameMinLength} to ${LIMITS.usernameMaxLength} characters after NFKC, lower-casing and trimming`,
  );

export const nicknameSchema = z
  .string()
  .overwrite(normalizeText)
  .refine((nickname) => nickname !== '', createIssueOptions('nickname_required'))
  .refine((nickname) => !hasForbiddenCharacters(nickname), createIssueOptions('nickname_characters'))
  .refine(
    (nickname) => countCharacters(nickname) <= LIMITS.nicknameMaxLength,
    createIssueOptions('nickname_too_long'),
  )
  .describe(`1 to ${LIMITS.nicknameMaxLength} code points on one line`);

/** A password as typed at sign-in. */
export const typedPasswordSchema = z
  .string()
  .refine((password) => password !== '', createIssueOptions('password_required'));

export const passwordSchema = typedPasswordSchema
  .refine((password) => !hasForbiddenCharacters(password), createIssueOptions('password_characters'))
  .refine((password) => {
    const length = countCharacters(password);
    return length >= LIMITS.passwordMinLength && length <= LIMITS.passwordMaxLength;
  }, createIssueOptions('password_length'))
  .describe(`${LIMITS.passwordMinLength} to ${LIMITS.passwordMaxLength} code points`);

export const publicTextSchema = z
  .string()
  .overwrite(normalizeText)
  .refine((text) => text !== '', createIssueOptions('public_text_required'))
  .refine(
    (text) => !text.split('\n').some(hasForbiddenCharacters),
    createIssueOptions('public_text_characters'),
  )
  .refine(
    (text) => countCharacters(text) <= LIMITS.publicTextMaxLength,
    createIssueOptions('public_text_too_long'),
  )
  .describe(`1 to ${LIMITS.publicTextMaxLength} code points; may hold line breaks`);

/** A bird with no name in the sender's language has its scientific name as `commonName`. */
export const birdSchema = z.object({ commonName: z.string(), scientificName: z.string() });

export type Bird = z.infer<typeof birdSchema>;

/** Requests refuse unknown fields. Responses drop them, so that a released app can read a later server's. */
export const birdsSchema = z
  .array(z.strictObject(birdSchema.shape))
  .min(1, createIssueOptions('birds_required'))
  .max(LIMITS.birdsPerShare, createIssueOptions('birds_too_many'))
  .refine(
    (birds) => new Set(birds.map((bird) => bird.scientificName)).size === birds.length,
    createIssueOptions('birds_repeated'),
  );
