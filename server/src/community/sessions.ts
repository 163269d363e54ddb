import { sql } from 'kysely';
import { z } from 'zod';
import { ApiError } from '../ApiError';
import { addSecondsToNow, NOW } from '../database/expressions';
import type { Database } from '../database/schema';
import { computeSha256, createRandomToken } from '../security/tokens';

const SESSION_LIFETIME_SECONDS = 366 * 24 * 3600;
/** Renewing at most once a day keeps a write out of nearly every read. */
const RENEWAL_INTERVAL_SECONDS = 24 * 3600;

/**
 * Returns a new bearer token of the form `<memberId>.<secret>`. The prefix grants nothing. It lets a token whose
 * row was erased with its account be told apart from a revoked one.
 */
export async function createSession(database: Database, memberId: string): Promise<string> {
  const token = `${memberId}.${createRandomToken()}`;
  await database
    .insertInto('sessions')
    .values({
      tokenHash: computeSha256(token),
      memberId,
      expiresAt: addSecondsToNow(SESSION_LIFETIME_SECONDS),
    })
    .execute();
  return token;
}

export async function revokeSession(database: Database, token: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', computeSha256(token)).execute();
}

async function belongsToDeletedMember(database: Database, token: string): Promise<boolean> {
  const memberId = z.guid().safeParse(token.split('.')[0]).data;
  if (memberId === undefined) return false;
  const member = await database
    .selectFrom('members')
    .select('status')
    .where('id', '=', memberId)
    .executeTakeFirst();
  return member?.status === 'deleted';
}

/** Returns the id of the member who owns `token`, and extends the session's lifetime. */
export async function authenticateToken(database: Database, token: string): Promise<string> {
  const tokenHash = computeSha256(token);
  const renewalThreshold = addSecondsToNow(SESSION_LIFETIME_SECONDS - RENEWAL_INTERVAL_SECONDS);
  const session = await database
    .selectFrom('sessions')
    .select(['memberId', sql<boolean>`expires_at < ${renewalThreshold}`.as('needsRenewal')])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', NOW)
    .executeTakeFirst();

  if (!session) {
    throw (await belongsToDeletedMember(database, token))
      ? new ApiError('account_deleted', 'The account has been deleted')
      : new ApiError('unauthorized', 'The bearer token is unknown, revoked or expired');
  }
  if (session.needsRenewal) {
    await database
      .updateTable('sessions')
      .set({ expiresAt: addSecondsToNow(SESSION_LIFETIME_SECONDS) })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return session.memberId;
}
