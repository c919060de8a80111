import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  emitEvent,
  reconnectNetwork,
} from '../support/device-events';
import {
  alder,
  andreWallace,
  kathrynAbara,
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
import {
  DEBOUNCE_DELAY_MS,
  enterText,
  openNameSearch,
  openTab,
  pressButton,
  searchByName,
  searchByNumber,
  selectOption,
  submitName,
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

  test('says so when no resident has the number', async () => {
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

describe('Name mode requests', () => {
  function getSearchedNames({ searchResidentsByName }) {
    return searchResidentsByName.mock.calls.map(([, request]) => request.name);
  }

  test.each([
    ['K', []],
    ['Ka', ['Ka']],
  ])('starts at two characters: "%s" sends %j', async (text, expectedNames) => {
    const { residentApi } = await renderSignedInApp();

    await searchByName(text);

    expect(getSearchedNames(residentApi)).toEqual(expectedNames);
  });

  test('rejects oversized text without a request', async () => {
    const { residentApi } = await renderSignedInApp();

    await searchByName('Ortiz '.repeat(100));

    expect(screen.getByRole('alert')).toHaveTextContent(
      /at most \d+ characters/,
    );
    expect(getSearchedNames(residentApi)).toEqual([]);
  });

  test('sends one request for keystrokes less than 300 ms apart', async () => {
    const { residentApi } = await renderSignedInApp();
    await openNameSearch();

    fireEvent.changeText(screen.getByLabelText('Resident name'), 'Ka');
    await act(() => jest.advanceTimersByTimeAsync(299));
    await submitName('Kath');

    expect(getSearchedNames(residentApi)).toEqual(['Kath']);
  });

  test('keeps the results for "Kath" when the response for "Ka" arrives later', async () => {
    const { residentApi } = await renderSignedInApp({
      residents: [kathrynAbara, { ...andreWallace, firstName: 'Karim' }],
      latencyMs: 5_000,
    });
    await searchByName('Ka');
    residentApi.latencyMs = 0;

    await submitName('Kath');
    await advanceTime(5_000);

    expect(getTexts(/Abara|Wallace/)).toEqual(['Kathryn Abara']);
  });

  test('cancels only the superseded request', async () => {
    const { residentApi } = await renderSignedInApp({ latencyMs: 5_000 });
    await searchByName('Ka');

    await submitName('Kath');

    const { calls } = residentApi.searchResidentsByName.mock;
    expect(calls.map(([{ signal }]) => signal.aborted)).toEqual([true, false]);
  });

  test('shows an error instead of the empty state when the request fails', async () => {
    await renderSignedInApp({ failure: 'network' });

    await searchByName('Ortiz');

    expect(getTexts(/No connection|No residents/)).toEqual(['No connection']);
  });

  test('removes the previous results when the next request fails', async () => {
    const { residentApi } = await renderSignedInApp();
    await searchByName('Ortiz');
    residentApi.failure = 'network';

    await submitName('Wallace');

    expect(getTexts(/No connection|Ortiz/)).toEqual(['No connection']);
  });

  test('searches again on Retry', async () => {
    const { residentApi } = await renderSignedInApp({ failure: 'server' });
    await searchByName('Ortiz');
    residentApi.failure = null;

    await pressButton('Retry');

    expect(getButton('Bill Ortiz')).toBeVisible();
  });
});

describe('Name mode results', () => {
  test('shows the thumbnail, preferred name, legal name and room', async () => {
    await renderSignedInApp();

    await searchByName('ortiz, bill');

    const row = getButton('Bill Ortiz');
    expect(row).toHaveTextContent(/Legal name: William Ortiz/);
    expect(row).toHaveTextContent(/Oak Hall 214/);
    expect(queryPhoto(row)).toHaveProp(
      'url',
      `${williamOrtiz.photoUrl}?size=thumbnail`,
    );
  });

  test('opens Resident detail from a result', async () => {
    await renderSignedInApp();
    await searchByName('Wallace');

    await pressButton('Andre Wallace');

    expect(getHeading('Andre Wallace')).toBeVisible();
  });

  test('lists exact matches, then prefixes, then nicknames', async () => {
    const residents = ['William', 'Billings', 'Bill'].map(firstName => ({
      ...andreWallace,
      entryId: firstName,
      firstName,
    }));
    await renderSignedInApp({ residents });

    await searchByName('Bill');

    expect(getTexts(/Wallace/)).toEqual([
      'Bill Wallace',
      'Billings Wallace',
      'William Wallace',
    ]);
  });

  test('matches no nickname when the institution disables them', async () => {
    await renderSignedInApp({
      session: { institution: { ...alder, nicknameSetEnabled: false } },
      residents: [{ ...williamOrtiz, preferredName: undefined }],
    });

    await searchByName('Bill');

    expect(screen.getByText('No residents match.')).toBeVisible();
  });

  test('searches for a tapped suggestion', async () => {
    await renderSignedInApp();
    await searchByName('Kathrin');

    await pressButton('Did you mean Kathryn');
    await advanceTime(DEBOUNCE_DELAY_MS);

    expect(screen.getByLabelText('Resident name')).toHaveDisplayValue(
      'Kathryn',
    );
    expect(getHeading('Best matches')).toBeVisible();
  });

  test('lists similar names below "No residents match."', async () => {
    await renderSignedInApp();

    await searchByName('Andre Wallis');

    expect(getTexts(/No residents|Similar names|Wallace/)).toEqual([
      'No residents match.',
      'Similar names',
      'Andre Wallace',
    ]);
  });

  test('says so when the list is truncated', async () => {
    const { residentApi } = await renderSignedInApp();
    residentApi.searchResidentsByName.mockResolvedValue({
      residents: [{ ...kathrynAbara, matchTier: 'prefix' }],
      suggestions: [],
      similarResidents: [],
      isTruncated: true,
    });

    await searchByName('Ka');

    expect(screen.getByText(/There may be more matches/)).toBeVisible();
  });

  test('removes the results on "Clear text"', async () => {
    await renderSignedInApp();
    await searchByName('Ortiz');

    await pressButton('Clear text');
    await advanceTime(DEBOUNCE_DELAY_MS);

    expect(queryButton('Bill Ortiz')).not.toBeOnTheScreen();
  });

  test('marks a confidential resident', async () => {
    await renderSignedInApp({
      residents: [{ ...williamOrtiz, isConfidential: true }],
    });

    await searchByName('Ortiz');

    expect(getButton('Bill Ortiz')).toHaveTextContent(/Confidential/);
  });
});

test("keeps the keyboard from learning residents' names", async () => {
  await renderSignedInApp();

  await openNameSearch();

  expect(screen.getByLabelText('Resident name').props).toMatchObject({
    autoComplete: 'off',
    autoCorrect: false,
    spellCheck: false,
  });
});
