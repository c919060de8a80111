import { act, screen } from '@testing-library/react-native';
import { scanCard } from '../support/device-events';
import { williamOrtiz } from '../support/fixtures';
import {
  createSignedInDependencies,
  renderApp,
  renderSignedInApp,
} from '../support/render-app';
import { createResolvedRecord } from '../support/scan-records';
import { getButton, getHeading } from '../support/screen-queries';
import { openTab, pressButton } from '../support/user-actions';

describe('start', () => {
  test('enables app-switcher protection', async () => {
    const { display } = await renderApp();

    expect(display.enableScreenPrivacy).toHaveBeenCalledTimes(1);
  });

  test('schedules a background task that runs queued lookups', async () => {
    const { backgroundScheduler, residentApi } = await renderSignedInApp({
      failure: 'network',
    });
    await scanCard('A0012345');
    residentApi.failure = null;
    const [runTask] = backgroundScheduler.scheduleTask.mock.lastCall;

    await act(runTask);
    await openTab('Recent');

    expect(getButton('Bill Ortiz')).toHaveTextContent(/Resolved/);
  });
});

describe('storage error', () => {
  async function renderWithLockedKeychain() {
    const dependencies = createSignedInDependencies({
      scanRecords: [createResolvedRecord(williamOrtiz)],
    });
    dependencies.openStorage.mockRejectedValueOnce(
      new Error('The keychain is locked'),
    );
    return renderApp(dependencies);
  }

  test('replaces the splash screen with an explanation when storage cannot be opened', async () => {
    const { display } = await renderWithLockedKeychain();

    expect(getHeading("Couldn't open your saved scans")).toBeVisible();
    expect(display.hideSplashScreen).toHaveBeenCalled();
  });

  test('restores the session and its scans on Retry', async () => {
    await renderWithLockedKeychain();

    await pressButton('Retry');
    await openTab('Recent');

    expect(getButton('Bill Ortiz')).toBeVisible();
  });
});

describe('error boundary', () => {
  async function crashResidentDetail() {
    const renderError = new Error('RemoteImage failed to render Bill Ortiz');
    await renderApp({
      ...createSignedInDependencies(),
      RemoteImage: () => {
        throw renderError;
      },
    });
    // React logs each error that a boundary catches.
    jest
      .spyOn(console, 'error')
      .mockImplementationOnce((_format, error) =>
        expect(error).toBe(renderError),
      );
    await scanCard('A0012345');
  }

  test('shows a message without the error text when a screen throws', async () => {
    await crashResidentDetail();

    expect(getHeading('Something went wrong')).toBeVisible();
    expect(screen.queryByText(/Ortiz/)).not.toBeOnTheScreen();
  });

  test('returns to the app with its scans on Retry', async () => {
    await crashResidentDetail();

    await pressButton('Retry');
    await openTab('Recent');

    expect(getButton('Bill Ortiz')).toBeVisible();
  });
});
