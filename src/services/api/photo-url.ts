import type { PhotoSize } from '@foyer/core';

/**
 * Returns the URL to load, or null when `photoUrl` is absent or outside
 * `apiBaseUrl`: the image request carries the access token.
 */
export function resolvePhotoUrl(
  photoUrl: string | undefined,
  apiBaseUrl: string,
  size: PhotoSize,
): string | null {
  const { origin } = new URL(apiBaseUrl);
  return photoUrl?.startsWith(`${origin}/`) ? `${photoUrl}?size=${size}` : null;
}
