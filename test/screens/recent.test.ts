import { screen, within } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { changeAppState, emitEvent, scanCard } from '../support/device-events';
import {
  andreWallace,
  kathrynAbara,
  NOW,
  williamOrtiz,
} from '../support/fixtures';
import { renderSignedInApp } from '../support/render-app';
import {
  createResolvedRecord,
  createScanRecord,
} from '../support/scan-records';
import {
  getButton,
  getHeading,
  getScanRows,
  getTexts,
  queryButton,
} from '../support/screen-queries';
import {
  completeSignIn,
  longPressButton,
  openTab,
  pressButton,
  pressDialogButton,
  selectOption,
} from '../support/user-actions';

const resolvedRecord = createResolvedRecord(williamOrtiz);
const pendingRecord = createScanRecord('0012345', {
  state: 'Pending',
  job: { createdAt: NOW, attempts: 0, nextAttemptAt: null },
});
const notFoundRecord = createScanRecord('0012345', { state: 'NotFound' });
const failedRecord = createScanRecord('0012345', {
  state: 'Error',
  errorKind: 'attemptsExhausted',
});
const forbiddenRecord = { ...failedRecord, errorKind: 'forbidden' };

async function renderRecent(scanRecords, options = {}) {
  const dependencies = await renderSignedInApp({ scanRecords, ...options });
  await openTab('Recent');
  return dependencies;
}

function performAccessibilityAction(rowName, actionLabel) {
  const row = getButton(rowName);
  const action = row.props.accessibilityActions.find(
    ({ label }) => label === actionLabel,
  );
  return emitEvent(row, 'accessibilityAction', {
    nativeEvent: { actionName: action.name },
  });
}

function queryFlag(rowName) {
  return within(getButton(rowName)).queryByLabelText('Flagged');
}

describe('list', () => {
  test('groups scans by day, newest first', async () => {
    await renderRecent([
      createResolvedRecord(andreWallace, {
        scannedAt: NOW - millisecondsInDay,
      }),
      createResolvedRecord(kathrynAbara, {
        scannedAt: NOW - 3 * millisecondsInDay,
      }),
      createResolvedRecord(kathrynAbara, {
        scannedAt: NOW - millisecondsInHour,
      }),
      resolvedRecord,
    ]);

    expect(getTexts(/day|Ortiz|Wallace|Abara/)).toEqual([
      'Today',
      'Bill Ortiz',
      'Kathryn Abara',
      'Yesterday',
      'Andre Wallace',
      'Tuesday, Jan 5',
      'Kathryn Abara',
    ]);
  });

  test('moves scans to Yesterday when the app resumes the next day', async () => {
    await renderRecent([resolvedRecord]);

    await changeAppState('background');
    jest.setSystemTime(NOW + 8 * millisecondsInHour);
    await changeAppState('active');

    expect(getTexts(/Today|Yesterday/)).toEqual(['Yesterday']);
  });

  test('shows the time, name, number and state of a scan', async () => {
    await renderRecent([resolvedRecord]);

    expect(getButton('Bill Ortiz')).toHaveTextContent(
      /9:30.*PM.*Bill Ortiz.*0012345.*Resolved/,
    );
  });

  test('has a separate empty state for the Flagged filter', async () => {
    await renderRecent([resolvedRecord]);

    await selectOption('Flagged');

    expect(getHeading('No flagged scans')).toBeVisible();
  });

  test('reopens the resident of a Resolved scan', async () => {
    await renderRecent([resolvedRecord]);

    await pressButton('Bill Ortiz');

    expect(getHeading('Bill Ortiz')).toBeVisible();
  });

  test.each([
    ['forbidden', "You don't have access to this resident"],
    ['notFound', 'No longer available'],
    ['network', 'No connection'],
  ])('explains a %s failure to reopen a resident', async (failure, title) => {
    await renderRecent([resolvedRecord], { failure });

    await pressButton('Bill Ortiz');

    expect(getHeading(title)).toBeVisible();
  });
});

describe('flag', () => {
  test('is removed by a second long press', async () => {
    await renderRecent([resolvedRecord]);
    await longPressButton('Bill Ortiz');

    await longPressButton('Bill Ortiz');

    expect(queryFlag('Bill Ortiz')).not.toBeOnTheScreen();
  });

  test('is set by an accessibility action', async () => {
    await renderRecent([resolvedRecord]);

    await performAccessibilityAction('Bill Ortiz', 'Flag');

    expect(queryFlag('Bill Ortiz')).toBeVisible();
  });

  test('shows on Resident detail after it is set in Recent', async () => {
    await renderRecent([resolvedRecord]);
    await longPressButton('Bill Ortiz');

    await pressButton('Bill Ortiz');

    expect(getButton('Remove flag')).toBeVisible();
  });

  test('shows in Recent after it is set on Resident detail', async () => {
    await renderSignedInApp();
    await scanCard('A0012345');

    await pressButton('Flag');
    await pressButton('Back');
    await openTab('Recent');

    expect(queryFlag('Bill Ortiz')).toBeVisible();
  });
});

describe('deletion', () => {
  const scanRecords = [
    resolvedRecord,
    createResolvedRecord(andreWallace, { flagged: true }),
  ];

  test('deletes one scan by an accessibility action', async () => {
    await renderRecent(scanRecords);

    await performAccessibilityAction('Bill Ortiz', 'Delete');

    expect(getTexts(/Ortiz|Wallace/)).toEqual(['Andre Wallace']);
  });

  test.each([
    ['Delete 2 scans', 0],
    ['Cancel', 2],
  ])(
    'answering Clear all with "%s" leaves %i scans',
    async (answer, expectedRowCount) => {
      await renderRecent(scanRecords);

      await pressButton('Clear all');
      await pressDialogButton('Clear all scans?', answer);

      expect(getScanRows()).toHaveLength(expectedRowCount);
    },
  );
});

describe('unresolved scans', () => {
  test.each([
    ['Will look up when connected.', pendingRecord, ['Try now']],
    ['No residents match.', notFoundRecord, ['Search manually']],
    ["Couldn't look this up", failedRecord, ['Retry']],
    ["You don't have access to this resident", forbiddenRecord, []],
  ])(
    'opens the sheet "%s" with its actions',
    async (title, record, mainActions) => {
      await renderRecent([record], { failure: 'network' });

      await pressButton('0012345');

      const buttons = within(screen.getByLabelText(title)).getAllByRole(
        'button',
      );
      expect(buttons.flatMap(button => getTexts(/./, within(button)))).toEqual([
        ...mainActions,
        'Flag',
        'Delete',
        'Close',
      ]);
    },
  );

  test('keeps an open sheet out of the app-switcher snapshot', async () => {
    await renderRecent([notFoundRecord]);
    await pressButton('0012345');
    const numberText = screen.getByText('Student number 0012345');

    await changeAppState('inactive');

    expect(numberText).not.toBeOnTheScreen();
  });

  test('flags a scan from its sheet', async () => {
    await renderRecent([notFoundRecord]);
    await pressButton('0012345');

    await pressButton('Flag');

    expect(queryFlag('0012345')).toBeVisible();
  });

  test('deletes a scan from its sheet', async () => {
    await renderRecent([notFoundRecord]);
    await pressButton('0012345');

    await pressButton('Delete');

    expect(getScanRows()).toHaveLength(0);
  });

  test('opens Search from the sheet of a Not found scan', async () => {
    await renderRecent([notFoundRecord]);
    await pressButton('0012345');

    await pressButton('Search manually');

    expect(getButton(/^Search, tab/)).toBeSelected();
  });

  test('resolves a Pending scan on "Try now"', async () => {
    const { residentApi } = await renderRecent([pendingRecord], {
      failure: 'server',
    });
    residentApi.failure = null;
    await pressButton('0012345');

    await pressButton('Try now');

    expect(getButton('Bill Ortiz')).toHaveTextContent(/Resolved/);
  });

  test('resolves a Pending scan after sign-in from its sheet', async () => {
    await renderRecent([pendingRecord], { session: { isExpired: true } });
    await pressButton('0012345');

    await pressButton('Sign in');
    await completeSignIn();

    expect(getButton('Bill Ortiz')).toHaveTextContent(/Resolved/);
  });

  test('resolves an Error scan on Retry', async () => {
    await renderRecent([failedRecord]);

    await pressButton('Retry');

    expect(getButton('Bill Ortiz')).toHaveTextContent(/Resolved/);
  });

  test('returns an Error scan to Pending on Retry while offline', async () => {
    await renderRecent([failedRecord], { failure: 'network' });

    await pressButton('Retry');

    expect(getButton('0012345')).toHaveTextContent(/Pending/);
  });

  test('marks a forbidden scan as Error without Retry', async () => {
    await renderRecent([pendingRecord], { failure: 'forbidden' });

    expect(getButton('0012345')).toHaveTextContent(/Error/);
    expect(queryButton('Retry')).not.toBeOnTheScreen();
  });
});
