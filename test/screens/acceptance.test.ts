import { screen } from '@testing-library/react-native';
import { palettes } from '../../src/themes/palettes';
import {
  disconnectNetwork,
  reconnectNetwork,
  scanCard,
  setSystemColorScheme,
} from '../support/device-events';
import {
  andreWallace,
  createAssignment,
  kathrynAbara,
  residentsWithSharedNumber,
  UNKNOWN_NUMBER,
  williamOrtiz,
} from '../support/fixtures';
import {
  createSignedInDependencies,
  renderApp,
  renderSignedInApp,
} from '../support/render-app';
import { createResolvedRecord } from '../support/scan-records';
import {
  getBackgroundColor,
  getButton,
  getHeading,
  getScanRows,
  getTexts,
  queryButton,
} from '../support/screen-queries';
import { SIGNED_IN_SCREENS } from '../support/signed-in-screens';
import {
  completeSignIn,
  longPressButton,
  openRoom,
  openTab,
  pressButton,
  searchByName,
  selectOption,
  signInFromBanner,
  signOut,
  submitNumber,
  swipeToDelete,
} from '../support/user-actions';

test('shows Scan and an empty Recent after the first sign-in', async () => {
  await renderApp();

  await pressButton('Alder University');
  await completeSignIn();

  expect(getButton(/^Scan, tab/)).toBeSelected();
  await openTab('Recent');
  expect(getHeading('Scans you make will appear here.')).toBeVisible();
});

test('opens the resident of a valid card and records one Resolved scan', async () => {
  const { residentApi } = await renderSignedInApp();

  await scanCard('A0012345');

  expect(residentApi.findResidentsByNumber).toHaveBeenCalledWith(
    expect.anything(),
    '0012345',
  );
  expect(getHeading('Bill Ortiz')).toBeVisible();
  await pressButton('Back');
  await openTab('Recent');
  expect(getScanRows()).toHaveLength(1);
  expect(getButton('Bill Ortiz')).toHaveTextContent(/Resolved/);
});

test('reports an unknown number and records the scan as Not found', async () => {
  await renderSignedInApp();

  await scanCard(UNKNOWN_NUMBER);

  expect(screen.getByText('No residents match.')).toBeVisible();
  await openTab('Recent');
  expect(getButton(UNKNOWN_NUMBER)).toHaveTextContent(/Not found/);
});

test('finds a resident by number when camera permission is denied', async () => {
  const dependencies = createSignedInDependencies();
  dependencies.cameraPermission.getStatus.mockReturnValue('denied');
  await renderApp(dependencies);

  await pressButton('Search manually');
  await submitNumber('0012345');

  expect(getHeading('Bill Ortiz')).toBeVisible();
});

test('finds William Ortiz by the nickname Bill', async () => {
  await renderSignedInApp();

  await searchByName('Bill Ortiz');

  expect(getButton(/William Ortiz/)).toBeVisible();
});

test('finds a William with no preferred name by the nickname Bill', async () => {
  await renderSignedInApp({
    residents: [{ ...williamOrtiz, preferredName: undefined }],
  });

  await searchByName('Bill Ortiz');

  expect(getButton('Oak Hall 214')).toHaveTextContent(/William Ortiz/);
});

test('suggests Kathryn for the spelling Kathrin', async () => {
  await renderSignedInApp();

  await searchByName('Kathrin');

  expect(getButton('Did you mean Kathryn')).toBeVisible();
});

test('lists the two current occupants of a room without the checked-out one', async () => {
  const checkedOutResident = {
    ...kathrynAbara,
    status: 'CheckedOut',
    assignments: [createAssignment({ bed: 'C' })],
  };
  await renderSignedInApp({
    residents: [williamOrtiz, andreWallace, checkedOutResident],
  });

  await openRoom('Oak Hall', 'Room 214');

  expect(getTexts(/Ortiz|Wallace|Abara/)).toEqual([
    'Bill Ortiz',
    'Andre Wallace',
  ]);
});

test('shows no date of birth or age to an account without that right', async () => {
  await renderSignedInApp({
    session: { permissions: ['residents:read', 'rooms:read', 'photos:read'] },
    residents: [{ ...williamOrtiz, dateOfBirth: undefined }],
  });

  await scanCard('A0012345');

  expect(getHeading('Bill Ortiz')).toBeVisible();
  expect(getTexts(/Date of birth|Age|Under \d+/)).toEqual([]);
});

test('resolves an offline scan without a tap when the network returns', async () => {
  const dependencies = await renderSignedInApp();
  await disconnectNetwork(dependencies);

  await scanCard('A0012345');
  await openTab('Recent');
  expect(getButton('0012345')).toHaveTextContent(/Pending/);

  await reconnectNetwork(dependencies);
  expect(getButton('0012345')).toHaveTextContent(/Resolved/);
});

test('completes the queued lookup and removes the banner after signing in again', async () => {
  const { residentApi } = await renderSignedInApp();
  residentApi.failure = 'unauthorized';
  await scanCard('A0012345');
  residentApi.failure = null;
  await openTab('Recent');

  await signInFromBanner();

  expect(getButton('Bill Ortiz')).toHaveTextContent(/Resolved/);
  expect(queryButton('Your session expired')).not.toBeOnTheScreen();
});

test('removes a flagged scan from both filters when it is deleted', async () => {
  await renderSignedInApp({
    scanRecords: [
      createResolvedRecord(williamOrtiz),
      createResolvedRecord(andreWallace),
      createResolvedRecord(kathrynAbara),
    ],
  });
  await openTab('Recent');

  await longPressButton('Andre Wallace');
  await selectOption('Flagged');
  expect(getScanRows()).toHaveLength(1);

  await swipeToDelete('Andre Wallace');
  expect(getScanRows()).toHaveLength(0);

  await selectOption('All');
  expect(getScanRows()).toHaveLength(2);
});

test.each(
  Object.entries({ ...SIGNED_IN_SCREENS, 'the institution picker': signOut }),
)(
  'renders %s in the dark palette when Dark overrides a light system',
  async (_screenName, openScreen) => {
    setSystemColorScheme('light');
    await renderSignedInApp({ residents: residentsWithSharedNumber });
    await openTab('Settings');

    await selectOption('Dark');
    await openScreen();

    const [heading] = screen.getAllByRole('heading');
    expect(heading).toHaveStyle({ color: palettes.dark.text });
    expect(getBackgroundColor(heading)).toBe(palettes.dark.background);
  },
);
