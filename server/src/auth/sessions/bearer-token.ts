import type { Request } from 'express';
import { hashSha256 } from '../../crypto/tokens';
import { ApiError } from '../../http/api-error';

const BEARER_PATTERN = /^Bearer +([\w-]{1,128})$/i;

export function hashBearerToken({ headers }: Request): string {
  const token = headers.authorization?.match(BEARER_PATTERN)?.[1];
  if (!token) {
    throw new ApiError('unauthorized', 'Bearer token is missing or malformed');
  }
  return hashSha256(token);
}
