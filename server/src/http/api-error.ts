import type { ApiErrorCode } from '@foyer/core';

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  rate_limited: 429,
  internal_error: 500,
  upstream_error: 502,
  service_unavailable: 503,
  upstream_timeout: 504,
} as const satisfies Record<ApiErrorCode, number>;

interface ApiErrorDetails {
  /** Logged in place of `message`, and not sent to the client. */
  reason?: string;
  retryAfterSeconds?: number;
}

/** The logged text, `details.reason` or else `message`, must hold no input, token or resident data. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
  }
}
