import { test } from '@playwright/test';
import { swipeLeft } from '../e2e/support/gestures';
import {
  chooseOption,
  getScanRows,
  openTab,
  pressButton,
} from '../e2e/support/screens';
import { signIn } from '../e2e/support/sign-in';
import { captureScreen } from './capture-screen';
import { restartWithScans } from './stored-scans';

test.beforeEach(({ page }) => signIn(page));

test('empty Recent', async ({ page }) => {
  await openTab(page, 'Recent');
  await captureScreen(page, 'recent-empty', 'Scans you make');
  await chooseOption(page, 'Flagged');
  await captureScreen(page, 'recent-flagged-empty', 'No flagged scans');
});

test('Recent', async ({ page }) => {
  await restartWithScans(page);
  await openTab(page, 'Recent');
  await captureScreen(page, 'recent', 'Bill Ortiz');
  await pressButton(page, 'No residents match');
  await captureScreen(page, 'recent-sheet-not-found', 'Search manually');
  await pressButton(page, 'Close');
  await pressButton(page, 'Lookup failed');
  await captureScreen(page, 'recent-sheet-error', "Couldn't look this up");
  await pressButton(page, 'Close');
  await pressButton(page, 'Clear all');
  await captureScreen(page, 'recent-clear-dialog', 'Clear all scans?');
  await pressButton(page, 'Cancel');
  await swipeLeft(getScanRows(page).first());
  await captureScreen(page, 'recent-swipe', 'Delete');
  await chooseOption(page, 'Flagged');
  await captureScreen(page, 'recent-flagged', 'No access');
  await pressButton(page, 'No access');
  await captureScreen(page, 'recent-sheet-denied', "You don't have access");
});

test('Settings', async ({ page }) => {
  await restartWithScans(page);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings', 'Keep recent scans for');
  await chooseOption(page, '1 day');
  await captureScreen(
    page,
    'settings-retention-dialog',
    'Keep scans for 1 day?',
  );
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out-dialog', 'Sign out?');
});
