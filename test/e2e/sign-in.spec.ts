import { expect, test } from './support/fixtures';
import { openTab, pressButton, scanCards, signOut } from './support/screens';
import {
  chooseInstitution,
  getCampusPage,
  signIn,
  submitCredentials,
} from './support/sign-in';

test.describe('on a fresh install', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/app');
    await chooseInstitution(page);
  });

  test('opens Scan after sign-in', async ({ page }) => {
    await submitCredentials(page, 'director');

    await expect(
      page.getByRole('tab', { name: 'Scan', selected: true }),
    ).toBeVisible();
    await expect(page.getByText('Signed in as Maya Chen')).toBeVisible();
  });

  test('shows the empty state in Recent', async ({ page }) => {
    await submitCredentials(page, 'director');

    await openTab(page, 'Recent');

    await expect(
      page.getByText('Scans you make will appear here.'),
    ).toBeVisible();
  });

  test('stays on the campus page after a wrong password', async ({ page }) => {
    await submitCredentials(page, 'director', 'wrong-password');

    await expect(getCampusPage(page).getByRole('alert')).toContainText(
      "That username or password isn't right.",
    );
  });

  test('offers Retry when sign-in is cancelled', async ({ page }) => {
    await pressButton(page, 'Cancel');

    await expect(page.getByText("Sign-in didn't complete")).toBeVisible();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  });

  test('refuses an account without lookup rights', async ({ page }) => {
    await submitCredentials(page, 'unauthorized');

    await expect(
      page.getByText("Your account isn't authorized for resident lookup."),
    ).toBeVisible();
  });
});

test.describe('after sign-out on a shared phone', () => {
  test.beforeEach(async ({ page }) => {
    await signIn(page, { username: 'director' });
    await scanCards(page, ['williamOrtiz']);
    await signOut(page);
  });

  test('asks the next user for credentials', async ({ page }) => {
    await chooseInstitution(page);

    await expect(getCampusPage(page).getByLabel('Username')).toBeEmpty();
    await expect(getCampusPage(page).getByLabel('Password')).toBeEmpty();
  });

  test('signs the next user in under their own name', async ({ page }) => {
    await chooseInstitution(page);

    await submitCredentials(page, 'assistant');

    await expect(page.getByText('Signed in as Jordan Okafor')).toBeVisible();
  });

  test('shows the next user no earlier scans', async ({ page }) => {
    await chooseInstitution(page);
    await submitCredentials(page, 'assistant');

    await openTab(page, 'Recent');

    await expect(
      page.getByText('Scans you make will appear here.'),
    ).toBeVisible();
  });
});
