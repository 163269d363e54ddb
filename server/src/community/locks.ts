// Writes lock rows in one order, which rules out deadlocks between them: the acting member, then shares or a
// blocked member, then the rows that depend on those.
import type { SelectQueryBuilder } from 'kysely';
import { ApiError } from '../ApiError';
import type { Database, Tables } from '../database/schema';

export function selectActiveMember(
  database: Database,
  memberId: string,
): SelectQueryBuilder<Tables, 'members', { id: string }> {
  return database
    .selectFrom('members')
    .select('id')
    .where('id', '=', memberId)
    .where('status', '=', 'active');
}

/**
 * Runs `write` in a transaction that holds the row of `memberId`. A member's writes therefore run one at a time,
 * and each either commits before the account's deletion starts or fails with `account_deleted`.
 */
export function runAsMember<Result>(
  database: Database,
  memberId: string,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await selectActiveMember(transaction, memberId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new ApiError('account_deleted', 'The account has been deleted'));
    return write(transaction);
  });
}

/** Locks an approved share against deletion and take-down until `transaction` ends. */
export function lockApprovedShare(
  transaction: Database,
  shareId: string,
): Promise<{ memberId: string; likeCount: number }> {
  return transaction
    .selectFrom('shares')
    .select(['memberId', 'likeCount'])
    .where('id', '=', shareId)
    .where('status', '=', 'approved')
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `No approved share has the id ${shareId}`));
}
