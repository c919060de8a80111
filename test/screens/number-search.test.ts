import { screen } from '@testing-library/react-native';
import { emitEvent, reconnectNetwork } from '../support/device-events';
import {
  residentsWithSharedNumber,
  SHARED_NUMBER,
  UNKNOWN_NUMBER,
} from '../support/fixtures';
import { renderSignedInApp } from '../support/render-app';
import {
  getButton,
  getHeading,
  getScanRows,
  getTexts,
  queryHeading,
} from '../support/screen-queries';
import {
  enterText,
  openTab,
  pressButton,
  searchByNumber,
  selectOption,
  swipeToDelete,
} from '../support/user-actions';

describe('Number mode', () => {
  test('looks up the digits of a pasted number', async () => {
    const { residentApi } = await renderSignedInApp();

    await searchByNumber('15-500-123');

    expect(residentApi.findResidentsByNumber).toHaveBeenCalledWith(
      expect.anything(),
      '15500123',
    );
  });

  test("submits from the keyboard's return key", async () => {
    await renderSignedInApp();
    await openTab('Search');
    await enterText('Student number', '0012345');

    await emitEvent(screen.getByLabelText('Student number'), 'submitEditing');

    expect(getHeading('Bill Ortiz')).toBeVisible();
  });

  test.each([
    ['no digits', 'Ortiz', 'Enter the digits of the student number.'],
    ['33 digits', '1'.repeat(33), 'A student number has at most 32 digits.'],
  ])('rejects text with %s', async (_description, text, message) => {
    const { residentApi } = await renderSignedInApp();

    await searchByNumber(text);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(residentApi.findResidentsByNumber).not.toHaveBeenCalled();
  });

  test('shows the empty state when no resident has the number', async () => {
    await renderSignedInApp();

    await searchByNumber(UNKNOWN_NUMBER);

    expect(getHeading('No residents match.')).toBeVisible();
  });

  test('lists the residents who share a number', async () => {
    await renderSignedInApp({ residents: residentsWithSharedNumber });

    await searchByNumber(SHARED_NUMBER);

    expect(getTexts(/Ortiz|Wallace|Abara/)).toEqual([
      'Andre Wallace',
      'Kathryn Abara',
    ]);
  });

  test('opens with an empty field from "Type number" on Scan', async () => {
    await renderSignedInApp();
    await searchByNumber(UNKNOWN_NUMBER);
    await selectOption('Name');
    await openTab('Scan');

    await pressButton('Type number');

    expect(screen.getByLabelText('Student number')).toHaveDisplayValue('');
  });

  test('adds no Recent row for an answered lookup', async () => {
    await renderSignedInApp();
    await searchByNumber('0012345');
    await pressButton('Back');

    await openTab('Recent');

    expect(getScanRows()).toHaveLength(0);
  });

  test('queues the lookup while offline', async () => {
    await renderSignedInApp({ failure: 'network' });

    await searchByNumber('0012345');

    expect(getHeading('Will look up when connected.')).toBeVisible();
  });

  test('shows the result of a queued lookup as a Typed row in Recent', async () => {
    const dependencies = await renderSignedInApp({ failure: 'network' });
    await searchByNumber('0012345');

    await reconnectNetwork(dependencies);
    await openTab('Recent');

    expect(getButton('Bill Ortiz')).toHaveTextContent(/Typed/);
  });

  test('queues a number once when it is submitted twice', async () => {
    await renderSignedInApp({ failure: 'network' });
    await searchByNumber('0012345');

    await pressButton('Look up');
    await openTab('Recent');

    expect(getScanRows()).toHaveLength(1);
  });

  test('stops reporting a queued lookup after it is deleted in Recent', async () => {
    await renderSignedInApp({ failure: 'network' });
    await searchByNumber('0012345');

    await openTab('Recent');
    await swipeToDelete('0012345');
    await openTab('Search');

    expect(queryHeading('Will look up when connected.')).not.toBeOnTheScreen();
  });
});
