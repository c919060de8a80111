import { test } from '@playwright/test';
import { showCard } from '../e2e/support/device';
import { openTab, pressButton } from '../e2e/support/screens';
import {
  chooseInstitution,
  expireSession,
  getCampusPage,
  signIn,
  submitCredentials,
  submitStarRezToken,
} from '../e2e/support/sign-in';
import { overrideResponse } from './backend-responses';
import { captureScreen } from './capture-screen';
import { restartWithScans } from './stored-scans';

for (const [response, text] of [
  ['loading', 'Welcome to Foyer'],
  ['offline', 'No connection'],
  ['captivePortal', 'Something is blocking'],
  ['empty', 'No institutions yet'],
] as const) {
  test(`institution picker: ${response}`, async ({ page }) => {
    await overrideResponse(page, '/institutions', response);
    await page.goto('/app');
    await captureScreen(page, `institutions-${response}`, text);
  });
}

test('institution picker', async ({ page }) => {
  await page.goto('/app');
  await captureScreen(page, 'institutions', 'Alder University');
  await page.getByRole('textbox').fill('Zenith');
  await captureScreen(page, 'institutions-no-match', 'No institutions match.');
});

test('sign-in', async ({ page }) => {
  await page.goto('/app');
  await overrideResponse(page, '/auth/authorize', 'loading');
  await chooseInstitution(page);
  await captureScreen(page, 'sign-in-loading', 'Opening the sign-in page');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'sign-in-incomplete', "Sign-in didn't complete");
  await pressButton(page, 'Retry');
  await page.getByText('Opening the sign-in page').waitFor({ state: 'hidden' });
  await captureScreen(page, 'sign-in', 'Cancel');
  await submitCredentials(page, 'unauthorized');
  await captureScreen(page, 'sign-in-denied', "isn't authorized");
});

test('sign-in with a wrong date', async ({ page }) => {
  await page.clock.setSystemTime('2020-01-01');
  await page.goto('/app');
  await chooseInstitution(page);
  await submitCredentials(page, 'director');
  await captureScreen(page, 'sign-in-wrong-date', 'date looks wrong');
});

test('StarRez token linking', async ({ page }) => {
  await page.goto('/app');
  await chooseInstitution(page, 'lakemont');
  await submitCredentials(page, 'director');
  await getCampusPage(page).getByLabel('Web service token').waitFor();
  await captureScreen(page, 'sign-in-link-token', 'Cancel');
  await submitStarRezToken(page, 'invalid-token');
  await getCampusPage(page).getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-link-token-error', 'Cancel');
});

test('expired session', async ({ page }) => {
  const session = await signIn(page);
  await restartWithScans(page);
  await expireSession(page, session);
  await showCard(page, 'kathrynAbara');
  await captureScreen(page, 'expired-scan', 'Will look up after you sign in.');
  await openTab(page, 'Rooms');
  await captureScreen(page, 'expired-rooms', 'Sign in to continue');
  await openTab(page, 'Recent');
  await captureScreen(page, 'expired-recent', 'Waiting for sign-in');
  await pressButton(page, 'Your session expired');
  await submitCredentials(page, 'assistant');
  await captureScreen(page, 'expired-switch-user', 'Switch to Jordan Okafor?');
});

test('storage error', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('schemaVersion', '999'));
  await page.goto('/app');
  await captureScreen(page, 'startup-storage-error', 'Nothing was deleted');
});

test('error boundary', async ({ page }) => {
  await page.goto('/app');
  await page.getByText('Alder University').waitFor();
  // The filter normalizes its text while rendering.
  await page.evaluate(() => delete String.prototype.normalize);
  await page.locator('input').fill('é');
  await captureScreen(page, 'startup-crash', 'Something went wrong');
});
