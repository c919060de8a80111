const objectUrls = new Map<string, string>();

/** Returns an object URL for the image at `url`: an `<img>` cannot send a bearer token. */
export async function loadImage(
  url: string,
  accessToken: string,
  signal: AbortSignal,
): Promise<string> {
  const cachedUrl = objectUrls.get(url);
  if (cachedUrl) {
    return cachedUrl;
  }
  const response = await fetch(url, {
    headers: { Authorization: `Bearer ${accessToken}` },
    signal,
  });
  if (!response.ok) {
    throw new Error(`Image request failed with status ${response.status}`);
  }
  const objectUrl = URL.createObjectURL(await response.blob());
  objectUrls.set(url, objectUrl);
  return objectUrl;
}

export async function clearImageCache() {
  objectUrls.forEach(objectUrl => URL.revokeObjectURL(objectUrl));
  objectUrls.clear();
}
