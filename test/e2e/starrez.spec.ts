import { STARREZ_TOKENS } from '../../dev/housing/starrez/tokens';
import { showCard } from './support/device';
import { expect, test } from './support/fixtures';
import { signOut } from './support/screens';
import {
  chooseInstitution,
  getCampusPage,
  submitCredentials,
  submitStarRezToken,
} from './support/sign-in';

// The backend keeps a linked token, so each test has its own login.
test.beforeEach(async ({ page }) => {
  await page.goto('/app');
  await chooseInstitution(page, 'lakemont');
});

test('looks up a card after the user links their token', async ({ page }) => {
  await submitCredentials(page, 'director');
  await submitStarRezToken(page, STARREZ_TOKENS.director);

  await showCard(page, 'williamOrtiz', 'lakemont');

  await expect(page.getByRole('heading', { name: 'Bill Ortiz' })).toBeVisible();
});

test("refuses to link another user's token", async ({ page }) => {
  await submitCredentials(page, 'desk');

  await submitStarRezToken(page, STARREZ_TOKENS.director);

  await expect(getCampusPage(page).getByRole('alert')).toBeVisible();
});

test('does not ask for a linked token at the next sign-in', async ({
  page,
}) => {
  await submitCredentials(page, 'assistant');
  await submitStarRezToken(page, STARREZ_TOKENS.assistant);
  await signOut(page);

  await chooseInstitution(page, 'lakemont');
  await submitCredentials(page, 'assistant');

  await expect(page.getByText('Signed in as Jordan Okafor')).toBeVisible();
});
