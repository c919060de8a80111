import { expect, test } from './support/fixtures';
import { recordRequests } from './support/requests';
import {
  getResultRow,
  openRoom,
  scanCards,
  searchByName,
  signOut,
} from './support/screens';
import { signIn } from './support/sign-in';

async function lookUpResidents(page) {
  await scanCards(page, ['williamOrtiz']);
  await searchByName(page, 'Kathryn Abara');
  await getResultRow(page, 'Kathryn Abara').waitFor();
  await openRoom(page, 'Oak Hall', '214');
  await page.getByRole('button', { name: 'Andre Wallace' }).waitFor();
}

function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('contacts only the backend and the campus sign-in page', async ({
  page,
  baseURL,
}) => {
  const urls = recordRequests(page);

  await signIn(page);
  await lookUpResidents(page);
  await signOut(page);

  const campusPageUrl = urls.find(url =>
    url.pathname.startsWith('/interaction/'),
  );
  expect(new Set(urls.map(url => url.origin))).toEqual(
    new Set([baseURL, campusPageUrl.origin]),
  );
});

test("stores a scan's name and no other resident detail", async ({ page }) => {
  await signIn(page);

  await lookUpResidents(page);

  const storedText = await readStorage(page);
  expect(storedText).toContain('Bill Ortiz');
  expect(storedText).not.toMatch(
    /dateOfBirth\\"|Oak Hall|Current|\/photos\/|Abara|Wallace/,
  );
});

test('stores no token, number or name after sign-out', async ({ page }) => {
  const { accessToken } = await signIn(page);
  await lookUpResidents(page);

  await signOut(page);

  const storedText = await readStorage(page);
  expect(storedText).not.toContain(accessToken);
  expect(storedText).not.toMatch(/0012345|Ortiz|Maya Chen/);
});
