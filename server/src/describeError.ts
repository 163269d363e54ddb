/** Returns the message of `error` for a terminal. A failed dual-stack connection has only nested messages. */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return error instanceof Error ? error.message : String(error);
}
