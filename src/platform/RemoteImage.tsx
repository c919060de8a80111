import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { RemoteImageProps } from './app-dependencies';

export function RemoteImage({
  url,
  accessToken,
  contentFit,
  onError,
}: RemoteImageProps) {
  // A new `source` object reloads the image.
  const source = useMemo(
    () => ({ uri: url, headers: { Authorization: `Bearer ${accessToken}` } }),
    [url, accessToken],
  );

  return (
    <Image
      style={StyleSheet.absoluteFill}
      source={source}
      contentFit={contentFit}
      cachePolicy="memory"
      // Without it, the previous resident's photo stays until the next one has loaded.
      recyclingKey={url}
      accessibilityIgnoresInvertColors
      onError={onError}
    />
  );
}

export async function clearImageCache(): Promise<void> {
  await Image.clearMemoryCache();
}
