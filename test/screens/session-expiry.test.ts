import { screen } from '@testing-library/react-native';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import {
  advanceTime,
  emitEvent,
  getScanner,
  scanCard,
} from '../support/device-events';
import {
  andreWallace,
  assistant,
  NOW,
  residentsWithSharedNumber,
  SHARED_NUMBER,
  williamOrtiz,
} from '../support/fixtures';
import { renderSignedInApp } from '../support/render-app';
import { createResolvedRecord } from '../support/scan-records';
import { getButton, getHeading, getScanRows } from '../support/screen-queries';
import { SIGNED_IN_SCREENS } from '../support/signed-in-screens';
import {
  openNameSearch,
  openRoom,
  openTab,
  pressButton,
  pressDialogButton,
  searchByName,
  signInFromBanner,
} from '../support/user-actions';

const BANNER_TITLE = 'Your session expired';

/** Moves the clock past the session's `expiresAt`, which the app checks every minute. */
async function expireSession() {
  jest.setSystemTime(NOW + 13 * millisecondsInHour);
  await advanceTime(millisecondsInMinute);
}

describe('banner', () => {
  test.each(Object.entries(SIGNED_IN_SCREENS))(
    'appears on %s',
    async (_screenName, openScreen) => {
      await renderSignedInApp({ residents: residentsWithSharedNumber });
      await openScreen();

      await expireSession();

      expect(getButton(BANNER_TITLE)).toBeVisible();
    },
  );

  test('appears on Scan when the camera is unavailable', async () => {
    await renderSignedInApp({ session: { isExpired: true } });

    await emitEvent(getScanner(), 'error');

    expect(getButton(BANNER_TITLE)).toBeVisible();
  });

  test('appears after a 401 when no lookup is waiting', async () => {
    await renderSignedInApp({ failure: 'unauthorized' });

    await openTab('Rooms');

    expect(getButton(BANNER_TITLE)).toBeVisible();
  });

  test('counts the waiting lookups', async () => {
    await renderSignedInApp({ session: { isExpired: true } });

    await scanCard(williamOrtiz.studentNumber);
    await scanCard(andreWallace.studentNumber);

    expect(getButton(BANNER_TITLE)).toHaveTextContent(/finish 2 lookups/);
  });

  test('stays when the user cancels sign-in', async () => {
    await renderSignedInApp({ session: { isExpired: true } });
    await pressButton(BANNER_TITLE);

    await pressButton('Cancel');
    await pressButton('Back');

    expect(getButton(BANNER_TITLE)).toBeVisible();
  });
});

describe.each([
  ['Resident detail', () => scanCard('A0012345'), 'Bill Ortiz'],
  ['the chooser', () => scanCard(SHARED_NUMBER), 'Kathryn Abara'],
  ['name search', () => searchByName('Ortiz'), 'Bill Ortiz'],
  ['the occupant list', () => openRoom('Oak Hall', 'Room 214'), 'Bill Ortiz'],
])('on %s', (_screenName, openScreen, residentName) => {
  beforeEach(async () => {
    await renderSignedInApp({ residents: residentsWithSharedNumber });
    await openScreen();
  });

  test('removes the resident when the session expires', async () => {
    const nameText = screen.getByText(residentName);

    await expireSession();

    expect(nameText).not.toBeOnTheScreen();
    expect(getHeading('Sign in to continue')).toBeVisible();
  });

  test('returns with the resident loaded again after sign-in', async () => {
    await expireSession();

    await signInFromBanner();

    expect(screen.getByText(residentName)).toBeVisible();
  });
});

describe('another user at the banner', () => {
  const DIALOG_TITLE = 'Switch to Jordan Okafor?';

  /** The director leaves one Resolved scan, one Pending scan and a name search. */
  async function signInAsAssistant() {
    const dependencies = await renderSignedInApp({
      session: { isExpired: true },
      scanRecords: [createResolvedRecord(andreWallace)],
    });
    await scanCard('A0012345');
    await searchByName('Abara');
    dependencies.residentApi.user = assistant;
    await signInFromBanner();
    return dependencies;
  }

  test('is told how many scans will be lost', async () => {
    await signInAsAssistant();

    expect(screen.getByLabelText(DIALOG_TITLE)).toHaveTextContent(/2 scans/);
  });

  test("starts without the previous user's scans after confirming", async () => {
    await signInAsAssistant();

    await pressDialogButton(DIALOG_TITLE, 'Delete and switch');
    await openTab('Recent');

    expect(screen.getByText('Scans you make will appear here.')).toBeVisible();
  });

  test("signs in without running the previous user's lookups", async () => {
    const { residentApi } = await signInAsAssistant();

    await pressDialogButton(DIALOG_TITLE, 'Delete and switch');

    expect(screen.getByText('Signed in as Jordan Okafor')).toBeVisible();
    expect(residentApi.findResidentsByNumber).not.toHaveBeenCalled();
  });

  test("does not see the previous user's search text", async () => {
    await signInAsAssistant();
    await pressDialogButton(DIALOG_TITLE, 'Delete and switch');

    await openNameSearch();

    expect(screen.getByLabelText('Resident name')).toHaveDisplayValue('');
  });

  test('has the new session revoked after cancelling', async () => {
    const { residentApi } = await signInAsAssistant();

    await pressDialogButton(DIALOG_TITLE, 'Cancel');

    expect(residentApi.revokeSession.mock.calls).toEqual([
      [expect.objectContaining({ accessToken: 'access-token-2' })],
    ]);
  });

  test("leaves the previous user's scans after cancelling", async () => {
    await signInAsAssistant();

    await pressDialogButton(DIALOG_TITLE, 'Cancel');
    await pressButton('Back');
    await openTab('Recent');

    expect(getScanRows()).toHaveLength(2);
  });
});
