import { showCard } from './support/device';
import { expect, test } from './support/fixtures';
import { recordRequests } from './support/requests';
import {
  getScanRows,
  openTab,
  pressButton,
  scanCards,
} from './support/screens';
import { signIn } from './support/sign-in';

test('opens Resident detail for the card A0012345', async ({ page }) => {
  await signIn(page);

  await showCard(page, 'williamOrtiz');

  await expect(page.getByRole('heading', { name: 'Bill Ortiz' })).toBeVisible();
  await expect(page.getByText('William Ortiz')).toBeVisible();
});

test('makes one API request and one photo request for a scan', async ({
  page,
}) => {
  await signIn(page);
  const urls = recordRequests(page);

  await showCard(page, 'williamOrtiz');
  await page
    .getByRole('button', { name: 'Enlarge photo' })
    .locator('img')
    .waitFor();
  await pressButton(page, 'Scan next');

  expect(urls.map(url => url.pathname + url.search)).toEqual([
    '/residents?studentNumber=0012345',
    '/photos/1?size=full',
  ]);
});

test('adds one Resolved row to Recent for a scan', async ({ page }) => {
  await signIn(page);

  await scanCards(page, ['williamOrtiz']);
  await openTab(page, 'Recent');

  await expect(getScanRows(page)).toHaveText([/Bill Ortiz.*0012345.*Resolved/]);
});

test('records an unknown number as Not found', async ({ page }) => {
  await signIn(page);

  await showCard(page, 'nonresident');

  await expect(page.getByText('No residents match.')).toBeVisible();
  await openTab(page, 'Recent');
  await expect(getScanRows(page)).toHaveText([/0099120.*Not found/]);
});

test('rejects a barcode that is not a student number', async ({ page }) => {
  await signIn(page);

  await showCard(page, 'invalidNumber');

  await expect(page.getByRole('alert')).toHaveText('Card not recognized.');
});

test('lets the user choose between residents who share a number', async ({
  page,
}) => {
  await signIn(page);

  await showCard(page, 'sharedNumberFirst');
  await pressButton(page, 'Marcus Feldman');

  await expect(
    page.getByRole('heading', { name: 'Marcus Feldman' }),
  ).toBeVisible();
});

test('reports a resident whom the housing system denies', async ({ page }) => {
  await signIn(page, { username: 'desk' });

  await showCard(page, 'deniedToDesk');

  await expect(
    page.getByText("You don't have access to this resident"),
  ).toBeVisible();
});

test('reads a 14-digit Codabar card where the institution uses them', async ({
  page,
}) => {
  await signIn(page, { institutionId: 'northgate' });

  await showCard(page, 'withCardNumber', 'northgate');

  await expect(
    page.getByRole('heading', { name: 'Mateo Quiroga' }),
  ).toBeVisible();
});
