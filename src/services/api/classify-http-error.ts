import { apiErrorSchema, type ApiErrorCode } from '@foyer/core';
import { AxiosError, isAxiosError, type AxiosResponse } from 'axios';
import { ResidentApiError, type ApiErrorKind } from './resident-api';

const ERROR_KINDS_BY_CODE: Record<ApiErrorCode, ApiErrorKind> = {
  invalid_request: 'invalidRequest',
  unauthorized: 'unauthorized',
  forbidden: 'forbidden',
  not_found: 'notFound',
  rate_limited: 'rateLimited',
  internal_error: 'server',
  upstream_error: 'server',
  service_unavailable: 'server',
  upstream_timeout: 'server',
};

function classifyResponse({ status, headers, data }: AxiosResponse) {
  // A reverse proxy sends 429 and 5xx without the backend's error body.
  if (status === 429) {
    const retryAfterSeconds = Number(headers['retry-after']) || 0;
    return new ResidentApiError('rateLimited', retryAfterSeconds * 1000);
  }
  if (status >= 500) {
    return new ResidentApiError('server');
  }
  const body = apiErrorSchema.safeParse(data);
  return new ResidentApiError(
    body.success
      ? ERROR_KINDS_BY_CODE[body.data.error.code]
      : 'invalidResponse',
  );
}

/** `error` comes from axios or from validating the response body. */
export function classifyHttpError(error: unknown): ResidentApiError {
  if (!isAxiosError(error)) {
    return new ResidentApiError('invalidResponse');
  }
  if (error.response) {
    return classifyResponse(error.response);
  }
  return new ResidentApiError(
    error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network',
  );
}
