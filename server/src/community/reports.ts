import type { ReportReason } from '@songbough/contract';
import { ApiError } from '../ApiError';
import type { Database } from '../database/schema';
import { countAttempt } from '../security/rateLimits';
import { lockApprovedShare, runAsMember } from './locks';

/** Files a report. A member's later reports on the same share succeed and change nothing. */
export function reportShare(
  database: Database,
  reporterId: string,
  shareId: string,
  reason: ReportReason,
): Promise<void> {
  return runAsMember(database, reporterId, async (transaction) => {
    await countAttempt(transaction, 'reportsPerMember', reporterId);
    const share = await lockApprovedShare(transaction, shareId);
    if (share.memberId === reporterId) {
      throw new ApiError('cannot_report_own_share', `Share ${shareId} belongs to the caller`);
    }
    await transaction
      .insertInto('reports')
      .values({ reporterId, shareId, reason })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}
