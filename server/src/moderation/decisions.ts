// Each decision returns false, and changes nothing, when its subject was deleted or decided in the meantime.
import { eraseMember } from '../community/accountDeletion';
import { NOW } from '../database/expressions';
import type { Database } from '../database/schema';

const STATUS_TRANSITIONS = {
  approve: { from: 'pending', to: 'approved' },
  reject: { from: 'pending', to: 'rejected' },
  take_down: { from: 'approved', to: 'rejected' },
} as const;

export type ReviewAction = keyof typeof STATUS_TRANSITIONS;

export const REVIEW_ACTIONS = Object.keys(STATUS_TRANSITIONS) as readonly ReviewAction[];

export function reviewShare(
  database: Database,
  moderatorId: string,
  shareId: string,
  action: ReviewAction,
): Promise<boolean> {
  const { from, to } = STATUS_TRANSITIONS[action];
  return database.transaction().execute(async (transaction) => {
    const share = await transaction
      .updateTable('shares')
      .set({ status: to, reviewedAt: NOW })
      .where('id', '=', shareId)
      .where('status', '=', from)
      .returning('memberId')
      .executeTakeFirst();
    if (!share) return false;

    await transaction.updateTable('reports').set({ resolved: true }).where('shareId', '=', shareId).execute();
    await transaction
      .insertInto('auditLog')
      .values({ moderatorId, action, memberId: share.memberId, shareId })
      .execute();
    return true;
  });
}

/** Resolves a share's reports up to `lastReportedAt`. Later ones, which the moderator has not seen, stay open. */
export function dismissReports(
  database: Database,
  moderatorId: string,
  shareId: string,
  lastReportedAt: Date,
): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const share = await transaction
      .selectFrom('shares')
      .select('memberId')
      .where('id', '=', shareId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    const dismissedReports = await transaction
      .updateTable('reports')
      .set({ resolved: true })
      .where('shareId', '=', shareId)
      .where('resolved', '=', false)
      .where('createdAt', '<=', lastReportedAt)
      .returning('id')
      .execute();
    if (!share || dismissedReports.length === 0) return false;

    await transaction
      .insertInto('auditLog')
      .values({ moderatorId, action: 'dismiss_reports', memberId: share.memberId, shareId })
      .execute();
    return true;
  });
}

/** Erases a member exactly as their own account deletion would. */
export function removeMember(database: Database, moderatorId: string, memberId: string): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    if (!(await eraseMember(transaction, memberId))) return false;
    await transaction
      .insertInto('auditLog')
      .values({ moderatorId, action: 'remove_member', memberId })
      .execute();
    return true;
  });
}
