import type { ErrorCode } from '@songbough/contract';

/** A refusal with a stable `code`. Its message is sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
