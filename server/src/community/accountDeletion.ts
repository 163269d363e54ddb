import { sql, type NotNull } from 'kysely';
import type { Database } from '../database/schema';
import { deleteCounters } from '../security/rateLimits';
import { getUsernameSubject } from './accounts';
import { selectActiveMember } from './locks';

async function deleteLikes(transaction: Database, memberId: string): Promise<void> {
  const likedShareIds = transaction.selectFrom('likes').select('shareId').where('memberId', '=', memberId);
  // The lock is a statement of its own, so that the update sees the likes left by a share deletion that it awaited.
  await transaction
    .selectFrom('shares')
    .select('id')
    .where('id', 'in', likedShareIds)
    .forNoKeyUpdate()
    .execute();
  await transaction
    .updateTable('shares')
    .set((builder) => ({ likeCount: builder('likeCount', '-', 1) }))
    .where('id', 'in', likedShareIds)
    .execute();
  await transaction.deleteFrom('likes').where('memberId', '=', memberId).execute();
}

/**
 * Erases a member's credentials, names, sessions, shares, likes, blocks and rate-limit counters within
 * `transaction`, and detaches the reports they filed. Returns false when no active member has `memberId`.
 */
export async function eraseMember(transaction: Database, memberId: string): Promise<boolean> {
  // A deletion locks many other members' rows, so two at once could deadlock.
  await sql`select pg_advisory_xact_lock(hashtext('account deletion'))`.execute(transaction);
  const member = await selectActiveMember(transaction, memberId)
    .select('username')
    .forUpdate()
    .$narrowType<{ username: NotNull }>()
    .executeTakeFirst();
  if (!member) return false;

  await transaction.deleteFrom('shares').where('memberId', '=', memberId).execute();
  await deleteLikes(transaction, memberId);
  await transaction
    .updateTable('reports')
    .set({ reporterId: null })
    .where('reporterId', '=', memberId)
    .execute();
  await transaction
    .deleteFrom('blocks')
    .where((builder) => builder.or({ blockerId: memberId, blockedMemberId: memberId }))
    .execute();
  await transaction.deleteFrom('sessions').where('memberId', '=', memberId).execute();
  await deleteCounters(transaction, memberId);
  await deleteCounters(transaction, getUsernameSubject(member.username));
  await transaction
    .updateTable('members')
    .set({ status: 'deleted', username: null, nickname: null, passwordHash: null })
    .where('id', '=', memberId)
    .execute();
  return true;
}

export async function deleteAccount(database: Database, memberId: string): Promise<void> {
  await database.transaction().execute((transaction) => eraseMember(transaction, memberId));
}
