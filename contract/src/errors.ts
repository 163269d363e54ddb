import { z } from 'zod';

/** The HTTP status of each error code. Codes are stable: released apps translate them. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  unknown_bird: 400,
  invalid_credentials: 401,
  /** The token is missing, revoked or expired. */
  unauthorized: 401,
  /** The token's account no longer exists. It also answers a repeated `DELETE /members/me`. */
  account_deleted: 401,
  cannot_report_own_share: 403,
  cannot_block_self: 403,
  /** The caller has blocked the member whose garden was requested. */
  member_blocked: 403,
  not_found: 404,
  username_taken: 409,
  too_many_blocks: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  /** The database cannot be reached. The request can be retried. */
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const ERROR_CODES = Object.keys(ERROR_STATUSES) as readonly ErrorCode[];

export const errorResponseSchema = z.object({
  code: z.enum(ERROR_CODES),
  message: z.string().describe('Technical English, not meant for display'),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
