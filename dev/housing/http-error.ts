import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';

export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

/** Responds to an HttpError or a ZodError with the JSON from `createBody`. */
export function createErrorMiddleware(
  createBody: (message: string) => object,
): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (error instanceof HttpError) {
      response.status(error.status).json(createBody(error.message));
    } else if (error instanceof z.ZodError) {
      response.status(400).json(createBody(z.prettifyError(error)));
    } else {
      next(error);
    }
  };
}
