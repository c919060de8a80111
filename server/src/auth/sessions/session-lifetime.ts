import { MAX_SESSION_LIFETIME_MS } from '@foyer/core';
import type { HousingCredential } from '../identity';

/** A ratio, because a fixed margin could exceed a short token lifetime. */
const REFRESH_LIFETIME_RATIO = 0.8;

/** A session ends with its `credential` when that cannot be refreshed. */
export function getSessionExpiry({
  refreshToken,
  expiresAt,
}: HousingCredential): Date {
  const credentialExpiry = refreshToken || !expiresAt ? Infinity : expiresAt;
  return new Date(
    Math.min(Date.now() + MAX_SESSION_LIFETIME_MS, credentialExpiry),
  );
}

export function getRefreshDueTime({
  refreshToken,
  expiresAt,
}: HousingCredential): Date | null {
  if (!refreshToken || !expiresAt) {
    return null;
  }
  const now = Date.now();
  return new Date(now + (expiresAt - now) * REFRESH_LIFETIME_RATIO);
}
