import { z } from 'zod';

/**
 * The body of every JSON error from the backend. The app acts on a 401, 403 or
 * 404 only with this body, because a captive portal can send those statuses too.
 */
export const apiErrorSchema = z.object({
  error: z.object({
    code: z.enum([
      'invalid_request',
      'unauthorized',
      'forbidden',
      'not_found',
      'rate_limited',
      'internal_error',
      'upstream_error',
      'service_unavailable',
      'upstream_timeout',
    ]),
    message: z.string(),
  }),
});

export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
export type ApiErrorCode = ApiErrorBody['error']['code'];
