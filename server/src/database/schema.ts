import type { Bird, RateLimitName, ReportReason } from '@songbough/contract';
import type { ColumnType, Generated, Kysely } from 'kysely';

export type ModerationAction = 'approve' | 'reject' | 'take_down' | 'dismiss_reports' | 'remove_member';

/** The tables after the latest migration. Names are snake_case in SQL and camelCase here. */
export interface Tables {
  /** A deleted member keeps only `id`, `status` and `createdAt`. */
  members: {
    id: Generated<string>;
    username: string | null;
    nickname: string | null;
    passwordHash: string | null;
    status: Generated<'active' | 'deleted'>;
    createdAt: Generated<Date>;
  };
  sessions: { tokenHash: Buffer; memberId: string; expiresAt: Date };
  /** A deleted share has no birds and an empty `publicText`. */
  shares: {
    id: Generated<string>;
    memberId: string;
    birds: ColumnType<Bird[], string, string>;
    publicText: string;
    status: Generated<'pending' | 'approved' | 'rejected' | 'deleted'>;
    likeCount: Generated<number>;
    createdAt: Generated<Date>;
    reviewedAt: Date | null;
  };
  likes: { memberId: string; shareId: string; createdAt: Generated<Date> };
  reports: {
    id: Generated<string>;
    reporterId: string | null;
    shareId: string;
    reason: ReportReason;
    resolved: Generated<boolean>;
    createdAt: Generated<Date>;
  };
  blocks: { blockerId: string; blockedMemberId: string; createdAt: Generated<Date> };
  rateLimitCounters: {
    subjectHash: Buffer;
    name: RateLimitName;
    scopeHash: Buffer;
    attemptCount: number;
    expiresAt: Date;
  };
  /** A disabled moderator has no `passwordHash`. */
  moderators: {
    id: Generated<string>;
    username: string;
    passwordHash: string | null;
    createdAt: Generated<Date>;
  };
  moderatorSessions: { tokenHash: Buffer; moderatorId: string; expiresAt: Date };
  auditLog: {
    id: Generated<number>;
    moderatorId: string;
    action: ModerationAction;
    memberId: string;
    shareId: string | null;
    createdAt: Generated<Date>;
  };
}

/** A connection pool or an open transaction. */
export type Database = Kysely<Tables>;
