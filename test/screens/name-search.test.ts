import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from '../support/device-events';
import {
  alder,
  andreWallace,
  kathrynAbara,
  williamOrtiz,
} from '../support/fixtures';
import { renderSignedInApp } from '../support/render-app';
import {
  getButton,
  getHeading,
  getTexts,
  queryButton,
  queryPhoto,
} from '../support/screen-queries';
import {
  DEBOUNCE_DELAY_MS,
  openNameSearch,
  pressButton,
  searchByName,
  submitName,
} from '../support/user-actions';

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

  test('shows a notice under a truncated list', async () => {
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
