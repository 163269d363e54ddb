import type { ErrorCode } from '@songbough/contract';

/** Thrown by the fake's endpoints to answer with the error response of `code`. */
export class FakeApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode) {
    super(code);
    this.code = code;
  }
}
