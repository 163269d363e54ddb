import { usernameSchema, type SignInRequest } from '@songbough/contract';
import { addSecondsToNow, NOW } from '../database/expressions';
import type { Database } from '../database/schema';
import { hashPassword, verifyPassword } from '../security/passwords';
import { countSignInAttempt, deleteCounters } from '../security/rateLimits';
import { computeSha256, createRandomToken } from '../security/tokens';

const SESSION_LIFETIME_SECONDS = 12 * 3600;

export interface Moderator {
  readonly id: string;
  readonly username: string;
}

export async function createModerator(
  database: Database,
  username: string,
  password: string,
): Promise<Moderator> {
  return database
    .insertInto('moderators')
    .values({ username, passwordHash: await hashPassword(password) })
    .onConflict((conflict) => conflict.column('username').doNothing())
    .returning(['id', 'username'])
    .executeTakeFirstOrThrow(() => new Error(`Moderator ${username} already exists`));
}

/** Replaces a moderator's password and ends their sessions. A null `password` disables the moderator. */
export async function setModeratorPassword(
  database: Database,
  username: string,
  password: string | null,
): Promise<void> {
  const passwordHash = password === null ? null : await hashPassword(password);
  await database.transaction().execute(async (transaction) => {
    const moderator = await transaction
      .updateTable('moderators')
      .set({ passwordHash })
      .where('username', '=', username)
      .returning('id')
      .executeTakeFirstOrThrow(() => new Error(`Moderator ${username} does not exist`));
    await transaction.deleteFrom('moderatorSessions').where('moderatorId', '=', moderator.id).execute();
  });
}

export async function listModerators(database: Database): Promise<(Moderator & { isEnabled: boolean })[]> {
  const rows = await database.selectFrom('moderators').selectAll().orderBy('username').execute();
  return rows.map(({ id, username, passwordHash }) => ({ id, username, isEnabled: passwordHash !== null }));
}

/** Returns a new session token, or null when the password was replaced after `verifiedHash` was read. */
async function createModeratorSession(
  transaction: Database,
  moderatorId: string,
  verifiedHash: string | null,
): Promise<string | null> {
  const { passwordHash } = await transaction
    .selectFrom('moderators')
    .select('passwordHash')
    .where('id', '=', moderatorId)
    .forShare()
    .executeTakeFirstOrThrow();
  if (passwordHash !== verifiedHash) return null;

  const token = createRandomToken();
  await transaction
    .insertInto('moderatorSessions')
    .values({
      tokenHash: computeSha256(token),
      moderatorId,
      expiresAt: addSecondsToNow(SESSION_LIFETIME_SECONDS),
    })
    .execute();
  return token;
}

/** Returns a new session token, or null when the credentials are wrong. */
export async function signInModerator(
  database: Database,
  { username, password }: SignInRequest,
  address: string,
): Promise<string | null> {
  const rateLimitSubject = `moderator:${username}`;
  await countSignInAttempt(database, rateLimitSubject, address);
  const moderator = usernameSchema.safeParse(username).success
    ? await database.selectFrom('moderators').selectAll().where('username', '=', username).executeTakeFirst()
    : undefined;
  const isPasswordCorrect = await verifyPassword(moderator?.passwordHash, password);
  if (!moderator || !isPasswordCorrect) return null;

  await deleteCounters(database, rateLimitSubject);
  return database
    .transaction()
    .execute((transaction) => createModeratorSession(transaction, moderator.id, moderator.passwordHash));
}

export function findModeratorByToken(database: Database, token: string): Promise<Moderator | undefined> {
  return database
    .selectFrom('moderatorSessions')
    .innerJoin('moderators', 'moderators.id', 'moderatorSessions.moderatorId')
    .select(['id', 'username'])
    .where('tokenHash', '=', computeSha256(token))
    .where('expiresAt', '>', NOW)
    .where('passwordHash', 'is not', null)
    .executeTakeFirst();
}

export async function signOutModerator(database: Database, token: string): Promise<void> {
  await database.deleteFrom('moderatorSessions').where('tokenHash', '=', computeSha256(token)).execute();
}
