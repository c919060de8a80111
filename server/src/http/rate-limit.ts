import type { RequestHandler } from 'express';
import { MINUTE, rateLimit, type Options } from 'express-rate-limit';
import { ApiError } from './api-error';

/** Requests per minute, counted by each instance. */
export interface RateLimits {
  perSession: number;
  /** Applies only before sign-in, because a whole campus shares one IP address. */
  perAddress: number;
}

// One name search can load 50 thumbnails.
export const DEFAULT_RATE_LIMITS: RateLimits = {
  perSession: 1200,
  perAddress: 3000,
};

/** Counts by client address unless `options` has a `keyGenerator`. */
export function createRateLimiter(options: Partial<Options>): RequestHandler {
  return rateLimit({
    windowMs: MINUTE,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    handler: (_request, _response, next) => {
      next(new ApiError('rate_limited', 'Request rate limit exceeded'));
    },
    ...options,
  });
}
