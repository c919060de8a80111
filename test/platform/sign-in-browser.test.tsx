import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { SignInBrowser } from '../../src/platform/SignInBrowser';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

const SIGN_IN_URL = 'https://foyer.example.edu/auth/authorize/alder';
const CALLBACK_URL = 'https://foyer.example.edu/auth/complete?code=abc';

function renderBrowser() {
  const callbacks = {
    onNavigate: jest.fn(),
    onLoadEnd: jest.fn(),
    onError: jest.fn(),
  };
  render(<SignInBrowser url={SIGN_IN_URL} {...callbacks} />);
  return { ...callbacks, webViewProps: WebView.mock.lastCall[0] };
}

test("opens the URL without an earlier user's cookies", () => {
  const { webViewProps } = renderBrowser();

  expect(webViewProps).toMatchObject({
    source: { uri: SIGN_IN_URL },
    incognito: true,
  });
});

test.each([true, false])(
  'answers a load request with %s from onNavigate',
  isAllowed => {
    const { webViewProps, onNavigate } = renderBrowser();
    onNavigate.mockReturnValue(isAllowed);

    const shouldLoad = webViewProps.onShouldStartLoadWithRequest({
      url: CALLBACK_URL,
      isTopFrame: true,
    });

    expect(shouldLoad).toBe(isAllowed);
  },
);

test('loads an inline frame that onNavigate would refuse', () => {
  const { webViewProps, onNavigate } = renderBrowser();
  onNavigate.mockReturnValue(false);

  const shouldLoad = webViewProps.onShouldStartLoadWithRequest({
    url: 'about:srcdoc',
    isTopFrame: false,
  });

  expect(shouldLoad).toBe(true);
});

test('reports a page that loaded without a load request', () => {
  const { webViewProps, onNavigate } = renderBrowser();

  webViewProps.onNavigationStateChange({ url: CALLBACK_URL });

  expect(onNavigate).toHaveBeenCalledWith(CALLBACK_URL);
});

test.each(['onError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s as an error',
  eventName => {
    const { webViewProps, onError } = renderBrowser();

    webViewProps[eventName]();

    expect(onError).toHaveBeenCalledTimes(1);
  },
);
