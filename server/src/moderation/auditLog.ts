import type { Database, ModerationAction } from '../database/schema';

const ENTRIES_PER_PAGE = 50;

export interface AuditEntry {
  readonly id: number;
  readonly action: ModerationAction;
  readonly createdAt: Date;
  readonly moderatorUsername: string;
  /** Null once the account has been deleted. */
  readonly nickname: string | null;
  /** Null or empty once the share has been deleted, and for an action on a member. */
  readonly publicText: string | null;
}

/** Returns a page of the log, newest first. Names and text are joined from the live rows, never stored in the log. */
export async function listAuditEntries(
  database: Database,
  beforeId?: number,
): Promise<{ entries: AuditEntry[]; nextBeforeId: number | null }> {
  const query = database
    .selectFrom('auditLog')
    .innerJoin('moderators', 'moderators.id', 'auditLog.moderatorId')
    .leftJoin('members', 'members.id', 'auditLog.memberId')
    .leftJoin('shares', 'shares.id', 'auditLog.shareId')
    .select([
      'auditLog.id',
      'action',
      'auditLog.createdAt',
      'moderators.username as moderatorUsername',
      'nickname',
      'publicText',
    ])
    .orderBy('auditLog.id', 'desc')
    .limit(ENTRIES_PER_PAGE + 1);
  const rows = await (beforeId === undefined ? query : query.where('auditLog.id', '<', beforeId)).execute();
  const entries = rows.slice(0, ENTRIES_PER_PAGE);
  return { entries, nextBeforeId: rows.length > entries.length ? entries[entries.length - 1].id : null };
}
