import type { ErrorCode } from '@songbough/contract';

/** Failures that the app detects itself. `offline` means that no request was sent. */
export const CLIENT_ERROR_CODES = ['offline', 'network', 'timeout', 'invalid_response', 'device'] as const;

export type CommunityErrorCode = ErrorCode | (typeof CLIENT_ERROR_CODES)[number];

const UNKNOWN_OUTCOME_CODES: readonly CommunityErrorCode[] = [
  'network',
  'timeout',
  'invalid_response',
  'internal_error',
  'service_unavailable',
];

export class CommunityError extends Error {
  override readonly name = 'CommunityError';

  constructor(
    readonly code: CommunityErrorCode,
    /** Value of the `Retry-After` header of a 429 response. */
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(`Community request failed with code "${code}"`);
  }
}

/** Returns the code of `error`. Only the device's storage rejects with something other than a `CommunityError`. */
export function getErrorCode(error: unknown): CommunityErrorCode {
  return error instanceof CommunityError ? error.code : 'device';
}

/** Returns whether the server may have applied the request that failed with `error`. */
export function isOutcomeUnknown(error: unknown): boolean {
  return UNKNOWN_OUTCOME_CODES.includes(getErrorCode(error));
}
