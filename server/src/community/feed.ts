import type { FeedPage } from '@songbough/contract';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../database/schema';
import { buildPage, restrictToPage } from './paging';

/** Returns one page of approved shares, newest approval first, without the members whom `viewerId` has blocked. */
export async function listFeed(database: Database, viewerId: string, cursor?: string): Promise<FeedPage> {
  // Scalar subqueries cost one index probe for each row of the page. PostgreSQL may turn EXISTS into a scan of all
  // the viewer's likes, and it spends longer planning the equivalent joins than running them.
  const query = database
    .selectFrom('shares')
    .select([
      'id',
      'memberId',
      'birds',
      'publicText',
      'likeCount',
      'reviewedAt',
      sql<string>`(select nickname from members where id = shares.member_id)`.as('nickname'),
      sql<boolean>`(select count(*) > 0 from likes where share_id = shares.id and member_id = ${viewerId})`.as(
        'liked',
      ),
    ])
    .where('status', '=', 'approved')
    .where(
      sql<boolean>`(select count(*) = 0 from blocks where blocker_id = ${viewerId} and blocked_member_id = shares.member_id)`,
    )
    .$narrowType<{ reviewedAt: NotNull }>();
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
