import { test } from '@playwright/test';
import { openTab, pressButton, searchByName } from '../e2e/support/screens';
import { signIn } from '../e2e/support/sign-in';
import { overrideResponse } from './backend-responses';
import { captureScreen } from './capture-screen';

async function submitNumber(page, text) {
  await page.getByRole('textbox').fill(text);
  await pressButton(page, 'Look up');
}

test.beforeEach(({ page }) => signIn(page));

test('number search', async ({ page }) => {
  await openTab(page, 'Search');
  await captureScreen(page, 'search-number', 'No card to scan?');
  await submitNumber(page, 'Ortiz');
  await captureScreen(page, 'search-number-invalid', 'Enter the digits');
  await submitNumber(page, '0099120');
  await captureScreen(page, 'search-number-empty', 'No residents match.');
  await submitNumber(page, '0077001');
  await captureScreen(page, 'search-number-matches', 'share this number');
  await overrideResponse(page, '/residents', 'loading');
  await submitNumber(page, '0027710');
  await captureScreen(page, 'search-number-loading', 'Loading');
  await page.context().setOffline(true);
  await submitNumber(page, '0012345');
  await captureScreen(page, 'search-number-offline', 'Will look up');
});

test('name search', async ({ page }) => {
  await searchByName(page, '');
  await captureScreen(page, 'search-name', 'Find anyone by name');
  await overrideResponse(page, '/residents', 'loading');
  await searchByName(page, 'Kath');
  await captureScreen(page, 'search-name-loading', 'Loading');
  await searchByName(page, 'Kathrin');
  await captureScreen(page, 'search-name-suggestions', 'Kathryn Abara');
  await overrideResponse(page, '/residents', 'loading');
  await searchByName(page, 'Kathrin A');
  await captureScreen(page, 'search-name-loading-next', 'Searching');
  await searchByName(page, 'Wolfes');
  await captureScreen(page, 'search-name-long', 'Wolfeschlegelstein');
  await searchByName(page, 'Wilbur Thackeray');
  await captureScreen(page, 'search-name-similar', 'Similar names');
  await searchByName(page, 'Qzxv Jjkw');
  await page.getByText('Similar names').waitFor({ state: 'hidden' });
  await captureScreen(page, 'search-name-empty', 'No residents match.');
  await overrideResponse(page, '/residents', 'error');
  await searchByName(page, 'Ortiz');
  await captureScreen(page, 'search-name-error', 'Retry');
});
