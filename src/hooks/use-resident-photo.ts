import type { PhotoSize, Resident } from '@foyer/core';
import { useEffect, useState } from 'react';
import { selectIsConnected } from '../redux/slices/device-slice';
import { useStoreSelector } from '../redux/store-hooks';
import { resolvePhotoUrl } from '../services/api/photo-url';
import { useSession } from './use-session';

/** `photo` holds the props of a `RemoteImage`. It is null when there is no photo, or it failed to load. */
export function useResidentPhoto({ photoUrl }: Resident, size: PhotoSize) {
  const { institution, accessToken } = useSession();
  const isConnected = useStoreSelector(selectIsConnected);
  const [failedUrl, setFailedUrl] = useState<string>();
  const url = resolvePhotoUrl(photoUrl, institution.apiBaseUrl, size);
  const hasFailed = url === failedUrl;

  useEffect(() => {
    if (isConnected) {
      setFailedUrl(undefined);
    }
  }, [isConnected]);

  return {
    photo:
      url && !hasFailed
        ? { url, accessToken, onError: () => setFailedUrl(url) }
        : null,
    hasFailed,
    reloadPhoto: () => setFailedUrl(undefined),
  };
}
