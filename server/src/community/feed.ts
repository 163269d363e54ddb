import type { FeedPage } from '@songbough/contract';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../database/schema';
import { buildPage, restrictToPage } from './paging';

/** Returns one page of approved shares, newest approval first, without the members whom `viewerId` has blocked. */
export async function listFeed(database: Database, viewerId: string, cursor?: string): Promise<FeedPage> {
  const query = database
    .selectFrom('shares')
    .innerJoin('members', 'members.id', 'shares.memberId')
    .select(['shares.id', 'memberId', 'nickname', 'birds', 'publicText', 'likeCount', 'reviewedAt'])
    .select(
      sql<boolean>`exists (select from likes where share_id = shares.id and member_id = ${viewerId})`.as(
        'liked',
      ),
    )
    .where('shares.status', '=', 'approved')
    .where(
      sql<boolean>`not exists (select from blocks where blocker_id = ${viewerId} and blocked_member_id = shares.member_id)`,
    )
    .$narrowType<{ nickname: NotNull; reviewedAt: NotNull }>();
  const selectedRows = await restrictToPage(query, 'shares.reviewedAt', cursor).execute();

  const { rows, nextCursor } = buildPage(selectedRows, (row) => row.reviewedAt);
  const shares = rows.map((row) => ({
    id: row.id,
    member: { id: row.memberId, nickname: row.nickname },
    birds: row.birds,
    publicText: row.publicText,
    likeCount: row.likeCount,
    liked: row.liked,
    approvedAt: row.reviewedAt.toISOString(),
  }));
  return { shares, nextCursor };
}
