import { z } from 'zod';
import { birdSchema, birdsSchema, publicTextSchema } from './fields';
import { publicMemberSchema } from './members';

export const REPORT_REASONS = ['spam', 'abusive', 'wrong_content', 'other'] as const;

export const shareParamsSchema = z.object({ shareId: z.guid().toLowerCase() });

/** An absent or empty `cursor` selects the first page. */
export const pageQuerySchema = z.object({ cursor: z.string().optional() });

export const createShareRequestSchema = z.strictObject({ birds: birdsSchema, publicText: publicTextSchema });

export const reportRequestSchema = z.strictObject({ reason: z.enum(REPORT_REASONS) });

export const likeStateSchema = z.object({ likeCount: z.int(), liked: z.boolean() });

export const feedShareSchema = likeStateSchema.extend({
  id: z.guid(),
  member: publicMemberSchema,
  birds: z.array(birdSchema),
  publicText: z.string(),
  approvedAt: z.iso.datetime(),
});

/** Shares are ordered by approval time, newest first. */
export const feedPageSchema = z.object({
  shares: z.array(feedShareSchema),
  nextCursor: z.string().nullable(),
});

/** A share as its author sees it. Deleted shares are never returned. */
export const ownShareSchema = z.object({
  id: z.guid(),
  birds: z.array(birdSchema),
  publicText: z.string(),
  status: z.enum(['pending', 'approved', 'rejected']),
  likeCount: z.int(),
  createdAt: z.iso.datetime(),
  reviewedAt: z.iso.datetime().nullable(),
});

/** Shares are ordered by submission time, newest first. */
export const ownSharePageSchema = z.object({
  shares: z.array(ownShareSchema),
  nextCursor: z.string().nullable(),
});

export type ReportReason = (typeof REPORT_REASONS)[number];
export type CreateShareRequest = z.infer<typeof createShareRequestSchema>;
export type LikeState = z.infer<typeof likeStateSchema>;
export type FeedShare = z.infer<typeof feedShareSchema>;
export type FeedPage = z.infer<typeof feedPageSchema>;
export type OwnShare = z.infer<typeof ownShareSchema>;
export type OwnSharePage = z.infer<typeof ownSharePageSchema>;
