import { createHash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function createRandomToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** Returns base64url, which is also the S256 transformation of RFC 7636. */
export function hashSha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
