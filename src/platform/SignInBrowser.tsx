import { WebView } from 'react-native-webview';
import type { SignInBrowserProps } from './app-dependencies';

/** The default list, plus the inline frames that CAPTCHA widgets load. */
const ALLOWED_ORIGINS = ['https://*', 'http://*', 'about:srcdoc'];

export function SignInBrowser({
  url,
  onNavigate,
  onLoadEnd,
  onError,
}: SignInBrowserProps) {
  return (
    <WebView
      source={{ uri: url }}
      // The next user of a shared phone must not inherit the identity provider's cookies.
      incognito
      originWhitelist={ALLOWED_ORIGINS}
      onShouldStartLoadWithRequest={request =>
        !request.isTopFrame || onNavigate(request.url)
      }
      // Android can skip `onShouldStartLoadWithRequest` for a redirect after a POST.
      onNavigationStateChange={navigation => onNavigate(navigation.url)}
      onLoadEnd={onLoadEnd}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
