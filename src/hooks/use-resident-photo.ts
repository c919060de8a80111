import type { Resident } from '@foyer/core';
import { useState } from 'react';
import { resolvePhotoUrl, type PhotoSize } from '../services/api/photo-url';
import { useSession } from './use-session';

/** Returns the props of the resident's `RemoteImage`, or null when there is no photo or it failed to load. */
export function useResidentPhoto({ photoUrl }: Resident, size: PhotoSize) {
  const { institution, accessToken } = useSession();
  const [failedUrl, setFailedUrl] = useState<string>();
  const url = resolvePhotoUrl(photoUrl, institution.apiBaseUrl, size);
  return url && url !== failedUrl
    ? { url, accessToken, onError: () => setFailedUrl(url) }
    : null;
}
