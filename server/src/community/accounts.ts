import {
  usernameSchema,
  type Member,
  type Session,
  type SignInRequest,
  type SignUpRequest,
} from '@songbough/contract';
import type { NotNull } from 'kysely';
import { ApiError } from '../ApiError';
import type { Database } from '../database/schema';
import { hashPassword, verifyPassword } from '../security/passwords';
import { countSignInAttempt, deleteCounters } from '../security/rateLimits';
import { runAsMember, selectActiveMember } from './locks';
import { createSession } from './sessions';

/** Returns the rate-limit subject of sign-in attempts on `username`. */
export function getUsernameSubject(username: string): string {
  return `username:${username}`;
}

/** Returns an active member, or throws `not_found`. */
export async function getMember(database: Database, memberId: string): Promise<Member> {
  const member = await selectActiveMember(database, memberId)
    .select(['username', 'nickname', 'createdAt'])
    .$narrowType<{ username: NotNull; nickname: NotNull }>()
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `No member has the id ${memberId}`));
  return { ...member, createdAt: member.createdAt.toISOString() };
}

async function startSession(transaction: Database, memberId: string): Promise<Session> {
  return {
    token: await createSession(transaction, memberId),
    member: await getMember(transaction, memberId),
  };
}

export async function signUp(
  database: Database,
  { username, nickname, password }: SignUpRequest,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  return database.transaction().execute(async (transaction) => {
    const member = await transaction
      .insertInto('members')
      .values({ username, nickname, passwordHash })
      .onConflict((conflict) => conflict.column('username').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('username_taken', 'The username is in use'));
    return startSession(transaction, member.id);
  });
}

export async function signIn(
  database: Database,
  { username, password }: SignInRequest,
  address: string,
): Promise<Session> {
  await countSignInAttempt(database, getUsernameSubject(username), address);
  // A malformed username is not queried, because PostgreSQL refuses a NUL in a text parameter.
  const member = usernameSchema.safeParse(username).success
    ? await database
        .selectFrom('members')
        .select(['id', 'passwordHash'])
        .where('username', '=', username)
        .executeTakeFirst()
    : undefined;
  const isPasswordCorrect = await verifyPassword(member?.passwordHash, password);
  if (!member || !isPasswordCorrect)
    throw new ApiError('invalid_credentials', 'Username or password incorrect');

  return runAsMember(database, member.id, async (transaction) => {
    await deleteCounters(transaction, getUsernameSubject(username));
    return startSession(transaction, member.id);
  });
}
