import { test } from '@playwright/test';
import { showCard } from '../e2e/support/device';
import {
  chooseMyBuilding,
  openTab,
  pressButton,
  queueScan,
  scanCards,
} from '../e2e/support/screens';
import { signIn } from '../e2e/support/sign-in';
import { overrideResponse } from './backend-responses';
import { captureScreen } from './capture-screen';

test('camera denied', async ({ page }) => {
  await signIn(page, { deviceState: { cameraPermission: 'denied' } });
  await captureScreen(page, 'scan-camera-denied', 'Camera access is off');
});

test('camera failure', async ({ page }) => {
  await signIn(page, { deviceState: { camera: 'failing' } });
  await captureScreen(page, 'scan-camera-error', "The camera didn't start");
});

test('scan outcomes', async ({ page }) => {
  await signIn(page, { username: 'desk' });
  await captureScreen(page, 'scan', 'Torch');
  await showCard(page, 'invalidNumber');
  await captureScreen(page, 'scan-unrecognized', 'Card not recognized.');
  await showCard(page, 'nonresident');
  await captureScreen(page, 'scan-not-found', 'No residents match.');
  await showCard(page, 'deniedToDesk');
  await captureScreen(page, 'scan-denied', "You don't have access");
  await overrideResponse(page, '/residents', 'error');
  await showCard(page, 'andreWallace');
  await captureScreen(page, 'scan-error', 'when the service is back');
});

test('slow lookup', async ({ page }) => {
  await signIn(page);
  await overrideResponse(page, '/residents', 'loading');
  await showCard(page, 'williamOrtiz');
  await captureScreen(page, 'scan-loading', 'Looking up');
});

test('duplicate card', async ({ page }) => {
  await signIn(page);
  await scanCards(page, ['williamOrtiz']);
  await showCard(page, 'williamOrtiz');
  await captureScreen(page, 'scan-duplicate', 'Already scanned');
});

test('offline scan', async ({ page }) => {
  await signIn(page);
  await queueScan(page, 'williamOrtiz');
  await captureScreen(page, 'scan-offline', '1 waiting');
  await openTab(page, 'Recent');
  await pressButton(page, 'Waiting to connect');
  await captureScreen(page, 'recent-sheet-pending', 'Try now');
  await page.context().setOffline(false);
  await captureScreen(page, 'recent-toast', 'is ready in Recent');
});

test('Keep scanning', async ({ page }) => {
  await signIn(page);
  await chooseMyBuilding(page, 'Oak Hall');
  await page.getByRole('switch', { name: 'Keep scanning' }).click();
  await showCard(page, 'williamOrtiz');
  await captureScreen(page, 'scan-continuous', 'Lives in Oak Hall');
  await showCard(page, 'longName');
  await captureScreen(page, 'scan-continuous-long-name', 'another building');
  await showCard(page, 'sharedNumberFirst');
  await captureScreen(page, 'scan-continuous-matches', '2 matches');
  await pressButton(page, '2 matches');
  await captureScreen(page, 'resident-chooser', 'share this number');
});
