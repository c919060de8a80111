import type { SyntheticEvent } from 'react';
import type { SignInBrowserProps } from '../../src/platform/app-dependencies';

export function SignInBrowser({
  url,
  onNavigate,
  onLoadEnd,
}: SignInBrowserProps) {
  function handleLoad({ currentTarget }: SyntheticEvent<HTMLIFrameElement>) {
    // Null on the identity provider's origin. The callback page is same-origin.
    const { contentDocument } = currentTarget;
    if (contentDocument) {
      onNavigate(contentDocument.URL);
    }
    onLoadEnd();
  }

  return (
    <iframe
      className="fill-parent"
      title="Campus sign-in"
      src={url}
      onLoad={handleLoad}
    />
  );
}
