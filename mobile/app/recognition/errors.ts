export type ClipErrorReason = 'tooLarge' | 'tooShort' | 'tooLong' | 'unsupported' | 'unreadable';

/** An imported file was refused. */
export class ClipError extends Error {
  override readonly name = 'ClipError';
  readonly reason: ClipErrorReason;

  constructor(reason: ClipErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}

/** The model failed to load or to run. */
export class ClassifierError extends Error {
  override readonly name = 'ClassifierError';

  constructor(cause: unknown) {
    super(`Classifier failed: ${getErrorMessage(cause)}`, { cause });
  }
}

export class CancelledError extends Error {
  override readonly name = 'CancelledError';

  constructor() {
    super('Recognition was cancelled');
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
