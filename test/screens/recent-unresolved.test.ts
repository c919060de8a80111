import { screen, within } from '@testing-library/react-native';
import { changeAppState } from '../support/device-events';
import { renderRecent } from '../support/render-app';
import {
  failedRecord,
  forbiddenRecord,
  notFoundRecord,
  pendingRecord,
} from '../support/scan-records';
import {
  getButton,
  getScanRows,
  getTexts,
  queryButton,
  queryFlag,
} from '../support/screen-queries';
import { completeSignIn, pressButton } from '../support/user-actions';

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
