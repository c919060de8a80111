import { useEffect, useEffectEvent, useState } from 'react';
import type { RemoteImageProps } from '../../src/platform/app-dependencies';
import { loadImage } from './image-cache';

export function RemoteImage({
  url,
  accessToken,
  contentFit,
  onError,
}: RemoteImageProps) {
  const [image, setImage] = useState<{ url: string; objectUrl: string }>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const request = new AbortController();
    loadImage(url, accessToken, request.signal).then(
      objectUrl => setImage({ url, objectUrl }),
      () => {
        if (!request.signal.aborted) {
          reportError();
        }
      },
    );
    return () => request.abort();
  }, [url, accessToken]);

  return image?.url === url ? (
    <img
      className="fill-parent"
      data-fit={contentFit}
      src={image.objectUrl}
      alt=""
    />
  ) : null;
}
