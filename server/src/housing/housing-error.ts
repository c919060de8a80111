import type { ApiErrorCode } from '@foyer/core';

export type HousingErrorCode = Exclude<
  ApiErrorCode,
  'internal_error' | 'service_unavailable'
>;

interface HousingErrorDetails {
  upstreamStatus?: number;
  retryAfterSeconds?: number;
}

/** Carries no URL, response body or `cause`, so that it is safe to log. */
export class HousingError extends Error {
  override readonly name = 'HousingError';
  readonly upstreamStatus?: number;
  readonly retryAfterSeconds?: number;

  constructor(
    readonly code: HousingErrorCode,
    message: string,
    details: HousingErrorDetails = {},
  ) {
    super(message);
    this.upstreamStatus = details.upstreamStatus;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export function hasUpstreamStatus(
  error: unknown,
  ...statuses: number[]
): boolean {
  return (
    error instanceof HousingError &&
    statuses.some(status => status === error.upstreamStatus)
  );
}

/** Resolves to undefined when `operation` rejects with an upstream 403. */
export async function catchForbidden<Result>(
  operation: Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await operation;
  } catch (error) {
    if (hasUpstreamStatus(error, 403)) {
      return undefined;
    }
    throw error;
  }
}
