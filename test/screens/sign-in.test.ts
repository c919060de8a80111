import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  changeAppState,
  emitEvent,
  flushUpdates,
} from '../support/device-events';
import { createFakeDependencies } from '../support/fake-dependencies';
import { alder } from '../support/fixtures';
import { renderApp } from '../support/render-app';
import {
  getButton,
  getHeading,
  getSignInBrowser,
  getTexts,
} from '../support/screen-queries';
import {
  completeSignIn,
  createCallbackUrl,
  enterText,
  navigateBrowser,
  pressButton,
} from '../support/user-actions';

async function openSignInPage() {
  const dependencies = await renderApp();
  await pressButton('Alder University');
  return dependencies;
}

describe('institution picker', () => {
  test('filters institutions without regard to case or accents', async () => {
    const dependencies = createFakeDependencies();
    dependencies.residentApi.institutions = [
      alder,
      { ...alder, id: 'san-jose', name: 'San José College' },
    ];
    await renderApp(dependencies);

    await enterText('Filter institutions', 'JOSE');

    expect(getTexts(/University|College/)).toEqual(['San José College']);
  });

  test('shows the empty state when no institution matches the filter', async () => {
    await renderApp();

    await enterText('Filter institutions', 'Cedar');

    expect(getHeading('No institutions match.')).toBeVisible();
  });

  test('loads the institutions on Retry after a network failure', async () => {
    const dependencies = createFakeDependencies();
    dependencies.residentApi.failure = 'network';
    await renderApp(dependencies);
    dependencies.residentApi.failure = null;

    await pressButton('Retry');

    expect(getButton('Alder University')).toBeVisible();
  });
});

describe('sign-in page', () => {
  test("opens the institution's sign-in URL", async () => {
    await openSignInPage();

    expect(getSignInBrowser()).toHaveProp(
      'url',
      expect.stringContaining(`${alder.signInUrl}?`),
    );
  });

  test('continues after the user leaves for 40 s to approve a two-factor push', async () => {
    await openSignInPage();
    const browser = getSignInBrowser();
    const callbackUrl = createCallbackUrl();

    await changeAppState('background');
    await advanceTime(40_000);
    await changeAppState('active');

    expect(browser).toBeOnTheScreen();
    await navigateBrowser(callbackUrl);
    expect(screen.getByText('Signed in as Maya Chen')).toBeVisible();
  });

  test('reports an incomplete sign-in when the user cancels', async () => {
    await openSignInPage();

    await pressButton('Cancel');

    expect(getHeading("Sign-in didn't complete")).toBeVisible();
  });

  test('reports an incomplete sign-in when the page fails to load', async () => {
    await openSignInPage();

    await emitEvent(getSignInBrowser(), 'error');

    expect(getHeading("Sign-in didn't complete")).toBeVisible();
  });

  test('signs in on Retry after a cancelled attempt', async () => {
    await openSignInPage();
    await pressButton('Cancel');

    await pressButton('Retry');
    await completeSignIn();

    expect(screen.getByText('Signed in as Maya Chen')).toBeVisible();
  });
});

describe('callback URL', () => {
  test('exchanges the code once when the URL is reported twice', async () => {
    const { residentApi } = await openSignInPage();
    const { onNavigate } = getSignInBrowser().props;
    const callbackUrl = createCallbackUrl();

    act(() => {
      onNavigate(callbackUrl);
      onNavigate(callbackUrl);
    });
    await flushUpdates();

    expect(residentApi.createSession).toHaveBeenCalledTimes(1);
  });

  test('revokes a session that arrives after the user has left', async () => {
    const { residentApi } = await openSignInPage();
    residentApi.latencyMs = 2_000;
    await completeSignIn();

    await pressButton('Back');
    await advanceTime(2_000);

    expect(getHeading('Welcome to Foyer')).toBeVisible();
    expect(residentApi.revokeSession).toHaveBeenCalledTimes(1);
  });

  test('rejects a URL with another state', async () => {
    const { residentApi } = await openSignInPage();

    await navigateBrowser(createCallbackUrl({ state: 'another-state' }));

    expect(getHeading("Sign-in didn't complete")).toBeVisible();
    expect(residentApi.createSession).not.toHaveBeenCalled();
  });

  test.each([
    'https://foyer.example.edu.example.com',
    'https://foyer.example.edu@example.com',
    'http://foyer.example.edu',
  ])('ignores a URL on the lookalike origin %s', async origin => {
    const { residentApi } = await openSignInPage();

    await navigateBrowser(createCallbackUrl({ origin }));

    expect(getSignInBrowser()).toBeVisible();
    expect(residentApi.createSession).not.toHaveBeenCalled();
  });

  test.each([
    ['forbidden', "Your account isn't authorized for resident lookup."],
    ['network', "Sign-in didn't complete"],
  ])('explains a %s failure of the code exchange', async (failure, title) => {
    const { residentApi } = await openSignInPage();
    residentApi.failure = failure;

    await completeSignIn();

    expect(getHeading(title)).toBeVisible();
  });
});
