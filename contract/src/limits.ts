/** Sizes that the app, the server and the fake enforce. Text lengths are in Unicode code points. */
export const LIMITS = {
  usernameMinLength: 3,
  usernameMaxLength: 20,
  nicknameMaxLength: 20,
  passwordMinLength: 8,
  passwordMaxLength: 128,
  publicTextMaxLength: 500,
  birdsPerShare: 30,
  sharesPerPage: 20,
  blocksPerMember: 1000,
  requestBodyBytes: 16 * 1024,
} as const;

export interface RateLimit {
  readonly maxAttempts: number;
  readonly windowSeconds: number;
}

/** Fixed-window limits. A request over one of them gets 429 `rate_limited` and a `Retry-After` header. */
export const RATE_LIMITS = {
  signUpPerInstall: { maxAttempts: 5, windowSeconds: 3600 },
  signUpPerAddress: { maxAttempts: 100, windowSeconds: 3600 },
  signInPerUsernameAndAddress: { maxAttempts: 10, windowSeconds: 900 },
  signInPerUsername: { maxAttempts: 100, windowSeconds: 3600 },
  signInPerAddress: { maxAttempts: 200, windowSeconds: 900 },
  sharesPerMember: { maxAttempts: 30, windowSeconds: 3600 },
  reportsPerMember: { maxAttempts: 60, windowSeconds: 3600 },
  likesAndBlocksPerMember: { maxAttempts: 120, windowSeconds: 60 },
} as const satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof RATE_LIMITS;
