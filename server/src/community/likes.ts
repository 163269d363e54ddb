import type { LikeState } from '@songbough/contract';
import type { Database } from '../database/schema';
import { countAttempt } from '../security/rateLimits';
import { lockApprovedShare, runAsMember } from './locks';

/** Inserts or deletes one like, and returns the change in the share's like count: 1, 0 or -1. */
async function writeLike(
  transaction: Database,
  memberId: string,
  shareId: string,
  liked: boolean,
): Promise<number> {
  if (liked) {
    const insertion = await transaction
      .insertInto('likes')
      .values({ memberId, shareId })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    return Number(insertion.numInsertedOrUpdatedRows);
  }
  const deletion = await transaction
    .deleteFrom('likes')
    .where('shareId', '=', shareId)
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  return -Number(deletion.numDeletedRows);
}

export function setLike(
  database: Database,
  memberId: string,
  shareId: string,
  liked: boolean,
): Promise<LikeState> {
  return runAsMember(database, memberId, async (transaction) => {
    await countAttempt(transaction, 'likesAndBlocksPerMember', memberId);
    const share = await lockApprovedShare(transaction, shareId);
    const likeCount = share.likeCount + (await writeLike(transaction, memberId, shareId, liked));
    await transaction.updateTable('shares').set({ likeCount }).where('id', '=', shareId).execute();
    return { likeCount, liked };
  });
}
