import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { changeAppState, emitEvent, scanCard } from '../support/device-events';
import { andreWallace, kathrynAbara, NOW } from '../support/fixtures';
import { renderRecent, renderSignedInApp } from '../support/render-app';
import { createResolvedRecord, resolvedRecord } from '../support/scan-records';
import {
  getButton,
  getHeading,
  getScanRows,
  getTexts,
  queryFlag,
} from '../support/screen-queries';
import {
  longPressButton,
  openTab,
  pressButton,
  pressDialogButton,
  selectOption,
} from '../support/user-actions';

function performAccessibilityAction(rowName, actionLabel) {
  const row = getButton(rowName);
  const action = row.props.accessibilityActions.find(
    ({ label }) => label === actionLabel,
  );
  return emitEvent(row, 'accessibilityAction', {
    nativeEvent: { actionName: action.name },
  });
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
