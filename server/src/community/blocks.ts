import { LIMITS, type BlockList } from '@songbough/contract';
import { sql, type NotNull } from 'kysely';
import { ApiError } from '../ApiError';
import type { Database } from '../database/schema';
import { countAttempt } from '../security/rateLimits';
import { runAsMember, selectActiveMember } from './locks';

export async function hasBlocked(
  database: Database,
  blockerId: string,
  blockedMemberId: string,
): Promise<boolean> {
  const block = await database
    .selectFrom('blocks')
    .select('blockerId')
    .where('blockerId', '=', blockerId)
    .where('blockedMemberId', '=', blockedMemberId)
    .executeTakeFirst();
  return block !== undefined;
}

export async function blockMember(
  database: Database,
  blockerId: string,
  blockedMemberId: string,
): Promise<void> {
  if (blockerId === blockedMemberId)
    throw new ApiError('cannot_block_self', "memberId is the caller's own id");

  await runAsMember(database, blockerId, async (transaction) => {
    await countAttempt(transaction, 'likesAndBlocksPerMember', blockerId);
    // FOR KEY SHARE waits for the other member's deletion, but not for their ordinary writes.
    await selectActiveMember(transaction, blockedMemberId)
      .forKeyShare()
      .executeTakeFirstOrThrow(() => new ApiError('not_found', `No member has the id ${blockedMemberId}`));
    await transaction
      .insertInto('blocks')
      .values({ blockerId, blockedMemberId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();

    const { blockCount } = await transaction
      .selectFrom('blocks')
      .select(sql<number>`count(*)::integer`.as('blockCount'))
      .where('blockerId', '=', blockerId)
      .executeTakeFirstOrThrow();
    if (blockCount > LIMITS.blocksPerMember) {
      throw new ApiError('too_many_blocks', `A member can block at most ${LIMITS.blocksPerMember} others`);
    }
  });
}

export async function unblockMember(
  database: Database,
  blockerId: string,
  blockedMemberId: string,
): Promise<void> {
  await database
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedMemberId', '=', blockedMemberId)
    .execute();
}

export async function listBlocks(database: Database, blockerId: string): Promise<BlockList> {
  const rows = await database
    .selectFrom('blocks')
    .innerJoin('members', 'members.id', 'blocks.blockedMemberId')
    .select(['members.id', 'nickname', 'blocks.createdAt'])
    .where('blockerId', '=', blockerId)
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('members.id')
    .$narrowType<{ nickname: NotNull }>()
    .execute();
  return {
    blocks: rows.map(({ id, nickname, createdAt }) => ({
      member: { id, nickname },
      createdAt: createdAt.toISOString(),
    })),
  };
}
