import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  changeAppState,
  getScanner,
  reconnectNetwork,
  scanCard,
} from '../support/device-events';
import {
  andreWallace,
  residentsWithSharedNumber,
  SHARED_NUMBER,
  UNKNOWN_NUMBER,
  williamOrtiz,
} from '../support/fixtures';
import { renderSignedInApp } from '../support/render-app';
import {
  getButton,
  getHeading,
  getScanRows,
  getTexts,
  queryButton,
  queryHeading,
  queryPhoto,
} from '../support/screen-queries';
import { openTab, pressButton, toggleSwitch } from '../support/user-actions';

const SLOW_LATENCY_MS = 2_000;
const LATE_RESULT_TOAST = 'Earlier lookup 0012345 is ready in Recent.';

/** Scans Bill Ortiz, then Andre Wallace, whose response arrives first. */
async function scanWithReversedResponses(residentApi) {
  residentApi.latencyMs = SLOW_LATENCY_MS;
  await scanCard(williamOrtiz.studentNumber);
  residentApi.latencyMs = 0;
  await scanCard(andreWallace.studentNumber);
  await advanceTime(SLOW_LATENCY_MS);
}

describe('requests', () => {
  test('opens Resident detail with one request', async () => {
    const { residentApi } = await renderSignedInApp();

    await scanCard('A0012345');

    expect(getHeading('Bill Ortiz')).toBeVisible();
    expect(residentApi.findResidentsByNumber).toHaveBeenCalledTimes(1);
    expect(residentApi.getResident).not.toHaveBeenCalled();
  });

  test('shows the latest data when a card is scanned again', async () => {
    const { residentApi } = await renderSignedInApp();
    await scanCard('A0012345');
    await pressButton('Scan next');
    residentApi.residents = [{ ...williamOrtiz, status: 'Cancelled' }];
    await advanceTime(3_000);

    await scanCard('A0012345');

    expect(screen.getByText('Housing cancelled')).toBeVisible();
  });

  test('shows progress while the lookup runs', async () => {
    await renderSignedInApp({ latencyMs: SLOW_LATENCY_MS });

    await scanCard('A0012345');
    await advanceTime(500);

    expect(screen.getByText('Looking up…')).toBeVisible();
  });

  test.each([
    ['network', 'Will look up when connected.'],
    ['timeout', 'Will look up when connected.'],
    ['invalidResponse', 'Will look up when connected.'],
    ['unauthorized', 'Will look up after you sign in.'],
    ['forbidden', "You don't have access to this resident"],
  ])('reports the failure %s as "%s"', async (failure, message) => {
    await renderSignedInApp({ failure });

    await scanCard('A0012345');
    await advanceTime(10_000);

    expect(screen.getByText(message)).toBeVisible();
  });
});

describe('which result opens', () => {
  test('opens a slow result while it is still the latest scan', async () => {
    await renderSignedInApp({ latencyMs: SLOW_LATENCY_MS });

    await scanCard('A0012345');
    await advanceTime(SLOW_LATENCY_MS);

    expect(getHeading('Bill Ortiz')).toBeVisible();
  });

  test('keeps the latest resident open when an earlier result arrives', async () => {
    const { residentApi } = await renderSignedInApp();

    await scanWithReversedResponses(residentApi);

    expect(getHeading('Andre Wallace')).toBeVisible();
    expect(screen.getByText(LATE_RESULT_TOAST)).toBeVisible();
  });

  test.each([
    ['another card is scanned', () => scanCard(UNKNOWN_NUMBER)],
    ['an unrecognized card is scanned', () => scanCard('123')],
    ['the user opens another tab', () => openTab('Settings')],
    ['the app enters the background', () => changeAppState('background')],
  ])(
    'shows a toast instead of the resident after %s',
    async (_event, interruptScan) => {
      await renderSignedInApp({ latencyMs: SLOW_LATENCY_MS });
      await scanCard('A0012345');
      await advanceTime(SLOW_LATENCY_MS / 2);

      await interruptScan();
      await advanceTime(SLOW_LATENCY_MS / 2);

      expect(screen.getByText(LATE_RESULT_TOAST)).toBeVisible();
      expect(queryHeading('Bill Ortiz')).not.toBeOnTheScreen();
    },
  );

  test('shows a toast instead of the resident for a queued result', async () => {
    const dependencies = await renderSignedInApp({ failure: 'network' });
    await scanCard('A0012345');

    await reconnectNetwork(dependencies);

    expect(screen.getByText(LATE_RESULT_TOAST)).toBeVisible();
    expect(queryHeading('Bill Ortiz')).not.toBeOnTheScreen();
  });
});

test('does not blame the connection for a 5xx', async () => {
  await renderSignedInApp({ failure: 'server' });

  await scanCard('A0012345');

  expect(getTexts(/Will look up/)).toEqual([
    'Will look up when the service is back.',
  ]);
});

describe('waiting count', () => {
  test('counts the queued lookups and opens them in Recent', async () => {
    await renderSignedInApp({ failure: 'network' });
    await scanCard(williamOrtiz.studentNumber);
    await scanCard(andreWallace.studentNumber);

    await pressButton('2 waiting');

    expect(getScanRows()).toHaveLength(2);
  });

  test('disappears when the queue is empty', async () => {
    const dependencies = await renderSignedInApp({ failure: 'network' });
    await scanCard('A0012345');

    await reconnectNetwork(dependencies);

    expect(queryButton(/waiting/)).not.toBeOnTheScreen();
  });
});

describe('several matches', () => {
  beforeEach(async () => {
    await renderSignedInApp({ residents: residentsWithSharedNumber });
    await scanCard(SHARED_NUMBER);
  });

  test('lists every match in the chooser', () => {
    expect(getHeading('Choose a resident')).toBeVisible();
    expect(getTexts(/Ortiz|Wallace|Abara/)).toEqual([
      'Andre Wallace',
      'Kathryn Abara',
    ]);
  });

  test('opens the chosen resident', async () => {
    await pressButton('Kathryn Abara');

    expect(getHeading('Kathryn Abara')).toBeVisible();
  });

  test('names the chosen resident in Recent', async () => {
    await pressButton('Kathryn Abara');
    await pressButton('Scan next');

    await openTab('Recent');

    expect(getButton(SHARED_NUMBER)).toHaveTextContent(/Kathryn Abara/);
  });

  test('reopens the chooser from Recent when no one was chosen', async () => {
    await pressButton('Back');
    await openTab('Recent');

    await pressButton('2 matches');

    expect(getHeading('Choose a resident')).toBeVisible();
  });
});

describe('Keep scanning', () => {
  const settings = { isContinuousScanEnabled: true };

  test('shows a compact card and leaves the camera running', async () => {
    await renderSignedInApp();

    await toggleSwitch('Keep scanning');
    await scanCard('A0012345');

    expect(getButton('Bill Ortiz')).toHaveTextContent(/Lives in Oak Hall/);
    expect(queryPhoto(getButton('Bill Ortiz'))).toBeOnTheScreen();
    expect(getScanner()).toHaveProp('isActive', true);
  });

  test("removes the result when an earlier person's card returns within 3 s", async () => {
    await renderSignedInApp({ settings });
    await scanCard('A0027710');
    await scanCard('A0012345');

    await scanCard('A0027710');

    expect(getTexts(/Ortiz|Already scanned/)).toEqual([
      expect.stringContaining('Already scanned'),
    ]);
  });

  test('opens Resident detail from the card', async () => {
    await renderSignedInApp({ settings });
    await scanCard('A0012345');

    await pressButton('Bill Ortiz');

    expect(getHeading('Bill Ortiz')).toBeVisible();
  });

  test("keeps the latest scan's card when responses arrive out of order", async () => {
    const { residentApi } = await renderSignedInApp({ settings });

    await scanWithReversedResponses(residentApi);

    expect(getTexts(/Ortiz|Wallace/)).toEqual(['Andre Wallace']);
  });

  test("removes the previous resident's card while the next lookup runs", async () => {
    const { residentApi } = await renderSignedInApp({ settings });
    await scanCard(williamOrtiz.studentNumber);
    residentApi.latencyMs = SLOW_LATENCY_MS;

    await scanCard(andreWallace.studentNumber);

    expect(getTexts(/Ortiz/)).toEqual([]);
  });

  test('opens the chooser from the card of a shared number', async () => {
    await renderSignedInApp({ settings, residents: residentsWithSharedNumber });
    await scanCard(SHARED_NUMBER);

    await pressButton('2 matches');

    expect(getHeading('Choose a resident')).toBeVisible();
  });

  test('records every scan in Recent, newest first', async () => {
    const { residentApi } = await renderSignedInApp({ settings });
    await scanWithReversedResponses(residentApi);

    await openTab('Recent');

    expect(getTexts(/Ortiz|Wallace/)).toEqual(['Andre Wallace', 'Bill Ortiz']);
  });
});
