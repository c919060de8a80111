import type { RequestHandler, Response } from 'express';
import type { Logger } from 'pino';

interface LogFields {
  institutionId?: string;
  reason?: string;
  /** An unexpected exception. */
  err?: unknown;
}

/** Adds `fields` to the one log line of the request. */
export function addLogFields(response: Response, fields: LogFields): void {
  response.locals.logFields = { ...response.locals.logFields, ...fields };
}

/** Logs the route's pattern, never the URL, which holds names, numbers and codes. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('close', () => {
      logger[response.statusCode >= 500 ? 'error' : 'info'](
        {
          method: request.method,
          route: request.route?.path,
          status: response.headersSent ? response.statusCode : undefined,
          durationMs: Math.round(performance.now() - startTime),
          ...response.locals.logFields,
        },
        response.headersSent ? 'Request completed' : 'Request aborted',
      );
    });
    next();
  };
}
