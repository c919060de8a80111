import { ResidentApiError, type ApiErrorKind } from './resident-api';

export interface ApiFailure {
  kind: ApiErrorKind;
  retryAfterMs?: number;
}

/** Serializable, in the shape that RTK Query expects from a query function. */
export type ApiResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiFailure };

export async function settleRequest<Data>(
  request: Promise<Data>,
): Promise<ApiResult<Data>> {
  try {
    return { data: await request };
  } catch (error) {
    return error instanceof ResidentApiError
      ? { error: { kind: error.kind, retryAfterMs: error.retryAfterMs } }
      : { error: { kind: 'invalidResponse' } };
  }
}
