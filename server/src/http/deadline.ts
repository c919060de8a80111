import type { Response } from 'express';

/**
 * Like `AbortSignal.timeout`, but releases the timer when `response` succeeds,
 * so that finished requests hold no memory. After an error response it keeps
 * running, to abort the parallel upstream calls that are still open.
 */
export function createDeadlineSignal(
  response: Response,
  timeoutMs: number,
): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => {
    controller.abort(new DOMException('Deadline exceeded', 'TimeoutError'));
  }, timeoutMs).unref();
  response.once('finish', () => {
    if (response.statusCode < 400) {
      clearTimeout(timer);
    }
  });
  return controller.signal;
}
