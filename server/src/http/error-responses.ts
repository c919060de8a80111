import type { ApiErrorBody } from '@foyer/core';
import type { ErrorRequestHandler, Response } from 'express';
import { IdentityProviderError } from '../auth/identity-provider-error';
import { DecryptionError } from '../crypto/encryption';
import { QueryError } from '../database/database';
import { HousingError } from '../housing/housing-error';
import { ApiError, STATUS_BY_ERROR_CODE } from './api-error';
import { addLogFields } from './request-logging';

/** Express and its body parsers mark the errors that a client caused with a 4xx `status`. */
function isClientError(error: unknown): boolean {
  return (
    error instanceof Error && 'status' in error && Number(error.status) < 500
  );
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof HousingError) {
    const { code, message, retryAfterSeconds } = error;
    return new ApiError(code, message, { retryAfterSeconds });
  }
  if (error instanceof IdentityProviderError) {
    return new ApiError(
      error.isTimeout ? 'upstream_timeout' : 'upstream_error',
      'Identity provider request failed',
      { reason: error.message },
    );
  }
  if (error instanceof QueryError || error instanceof DecryptionError) {
    return new ApiError('service_unavailable', 'Database is unavailable', {
      reason: error.message,
    });
  }
  return isClientError(error)
    ? new ApiError('invalid_request', 'Request is malformed or too large')
    : new ApiError('internal_error', 'Unexpected server error');
}

/** Sets the status, headers and log fields of `response` for `error`. */
export function prepareErrorResponse(
  response: Response,
  error: unknown,
): ApiError {
  const apiError = toApiError(error);
  const { code, message, details } = apiError;
  addLogFields(response, {
    reason: details.reason ?? message,
    err: code === 'internal_error' ? error : undefined,
  });
  if (details.retryAfterSeconds) {
    response.setHeader('Retry-After', details.retryAfterSeconds);
  }
  if (code === 'unauthorized') {
    response.setHeader('WWW-Authenticate', 'Bearer');
  }
  response.status(STATUS_BY_ERROR_CODE[code]);
  return apiError;
}

export const sendJsonError: ErrorRequestHandler = (
  error,
  _request,
  response,
  _next,
) => {
  const { code, message } = prepareErrorResponse(response, error);
  response.json({ error: { code, message } } satisfies ApiErrorBody);
};
