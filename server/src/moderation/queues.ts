import type { Bird, ReportReason } from '@songbough/contract';
import { sql, type NotNull } from 'kysely';
import { buildPage, restrictToPage } from '../community/paging';
import type { Database } from '../database/schema';

/** A queue shows its oldest entries only. Deciding them brings up the next ones. */
export const QUEUE_PAGE_SIZE = 50;

export interface ModeratedShare {
  readonly id: string;
  readonly memberId: string;
  readonly nickname: string;
  readonly birds: readonly Bird[];
  readonly publicText: string;
  readonly createdAt: Date;
}

export interface ReportedShare extends ModeratedShare {
  /** One element for each open report. */
  readonly reasons: readonly ReportReason[];
  readonly lastReportedAt: Date;
}

interface QueueLengths {
  readonly pending: number;
  readonly reports: number;
}

function selectShares(database: Database) {
  return database
    .selectFrom('shares')
    .innerJoin('members', 'members.id', 'shares.memberId')
    .select(['shares.id', 'memberId', 'nickname', 'birds', 'publicText', 'shares.createdAt'])
    .$narrowType<{ nickname: NotNull }>();
}

export function getQueueLengths(database: Database): Promise<QueueLengths> {
  return database
    .selectNoFrom([
      sql<number>`(select count(*) from shares where status = 'pending')::integer`.as('pending'),
      sql<number>`(select count(distinct share_id) from reports where not resolved)::integer`.as('reports'),
    ])
    .executeTakeFirstOrThrow();
}

export function listPendingShares(database: Database): Promise<ModeratedShare[]> {
  return selectShares(database)
    .where('shares.status', '=', 'pending')
    .orderBy('shares.createdAt')
    .orderBy('shares.id')
    .limit(QUEUE_PAGE_SIZE)
    .execute();
}

export function listReportedShares(database: Database): Promise<ReportedShare[]> {
  return selectShares(database)
    .innerJoin('reports', 'reports.shareId', 'shares.id')
    .select([
      sql<ReportReason[]>`array_agg(reports.reason)`.as('reasons'),
      sql<Date>`max(reports.created_at)`.as('lastReportedAt'),
    ])
    .where('reports.resolved', '=', false)
    .groupBy(['shares.id', 'members.id'])
    .orderBy(sql`min(reports.created_at)`)
    .limit(QUEUE_PAGE_SIZE)
    .execute();
}

export async function listPublishedShares(
  database: Database,
  cursor?: string,
): Promise<{ shares: ModeratedShare[]; nextCursor: string | null }> {
  const query = selectShares(database)
    .select('reviewedAt')
    .where('shares.status', '=', 'approved')
    .$narrowType<{ reviewedAt: NotNull }>();
  const selectedRows = await restrictToPage(query, 'shares.reviewedAt', cursor).execute();
  const { rows, nextCursor } = buildPage(selectedRows, (row) => row.reviewedAt);
  return { shares: rows, nextCursor };
}
