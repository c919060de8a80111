import type { z } from 'zod';
import type { Photo } from './housing-adapter';
import { HousingError, type HousingErrorCode } from './housing-error';
import type { UpstreamResponse } from './upstream-request';

const DEFAULT_RETRY_AFTER_SECONDS = 30;
const MAX_RETRY_AFTER_SECONDS = 3600;

/** Excludes SVG, which can carry scripts. */
const RASTER_TYPE_PATTERN = /^image\/(jpeg|png|webp|gif|bmp)(?=\s*(;|$))/;

const ERROR_CODES_BY_STATUS: Record<number, HousingErrorCode> = {
  401: 'unauthorized',
  403: 'forbidden',
  429: 'rate_limited',
};

// Unlike Buffer#toString, TextDecoder strips a byte order mark.
const textDecoder = new TextDecoder();

/** `Retry-After` is either a number of seconds or an HTTP date. */
function getRetryAfterSeconds({ headers }: UpstreamResponse): number {
  const value = String(headers['retry-after']);
  const seconds = /^\d+$/.test(value)
    ? Number(value)
    : Math.ceil((Date.parse(value) - Date.now()) / 1000);
  return Number.isNaN(seconds)
    ? DEFAULT_RETRY_AFTER_SECONDS
    : Math.min(Math.max(seconds, 1), MAX_RETRY_AFTER_SECONDS);
}

function assertSuccess(response: UpstreamResponse): void {
  const { status } = response;
  if (status !== 200) {
    throw new HousingError(
      ERROR_CODES_BY_STATUS[status] ?? 'upstream_error',
      `Housing system responded with status ${status}`,
      {
        upstreamStatus: status,
        retryAfterSeconds:
          status === 429 ? getRetryAfterSeconds(response) : undefined,
      },
    );
  }
}

/** Returns undefined for invalid JSON; the SyntaxError would quote resident data. */
export function decodeJsonBody({ body }: UpstreamResponse): unknown {
  try {
    return JSON.parse(textDecoder.decode(body));
  } catch {
    return undefined;
  }
}

export function parseJsonResponse<Body>(
  response: UpstreamResponse,
  schema: z.ZodType<Body>,
): Body {
  assertSuccess(response);
  const result = schema.safeParse(decodeJsonBody(response));
  if (!result.success) {
    const path = ['body', ...(result.error.issues[0]?.path ?? [])].join('.');
    throw new HousingError(
      'upstream_error',
      `Housing system response is invalid at ${path}`,
    );
  }
  return result.data;
}

/** Returns null for a 404 or an empty body. */
export function parsePhotoResponse(response: UpstreamResponse): Photo | null {
  const { status, headers, body } = response;
  if (status === 404 || (status === 200 && body.length === 0)) {
    return null;
  }
  assertSuccess(response);
  const contentType = RASTER_TYPE_PATTERN.exec(
    String(headers['content-type']).toLowerCase(),
  )?.[0];
  if (!contentType) {
    throw new HousingError(
      'upstream_error',
      'Housing system photo has a Content-Type that is not a raster image',
    );
  }
  return { contentType, body };
}
