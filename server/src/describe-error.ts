/**
 * Joins the messages of `error` and its causes. Use it only for errors from
 * calls that handle no resident data.
 */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) {
    return '';
  }
  // Node reports a refused connection to a dual-stack host as an AggregateError without a message.
  const cause = error instanceof AggregateError ? error.errors[0] : error.cause;
  return [error.message, describeError(cause)].filter(Boolean).join(': ');
}
