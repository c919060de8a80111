import { test } from '@playwright/test';
import { showCard } from '../e2e/support/device';
import { chooseMyBuilding, openTab, pressButton } from '../e2e/support/screens';
import { signIn } from '../e2e/support/sign-in';
import { overrideResponse } from './backend-responses';
import { captureScreen } from './capture-screen';
import { restartWithScans } from './stored-scans';

const TEXTS_BY_CARD_ID = {
  williamOrtiz: 'Lives in Oak Hall',
  otherBuilding: 'Lives in another building',
  movesInLater: 'Moves in on',
  notCheckedIn: 'Not checked in yet',
  noCurrentRoom: 'No current room',
  checkedOut: 'Checked out',
  cancelled: 'Housing cancelled',
  unknownStatus: 'Status unknown',
  under18: 'Under 18',
  confidential: 'Confidential resident',
  noPhoto: 'Owen Pritchard',
  longName: 'Wolfeschlegelstein',
};

test('residency states', async ({ page }) => {
  await signIn(page);
  await chooseMyBuilding(page, 'Oak Hall');
  for (const [cardId, text] of Object.entries(TEXTS_BY_CARD_ID)) {
    await showCard(page, cardId);
    await captureScreen(page, `resident-${cardId}`, text);
    await pressButton(page, 'Scan next');
  }
});

test('resident without My building', async ({ page }) => {
  await signIn(page);
  await showCard(page, 'currentAndUpcoming');
  await captureScreen(page, 'resident-neutral', 'Lives in Oak Hall');
  await pressButton(page, 'Flag');
  await page
    .getByRole('button', { name: 'Upcoming room' })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'resident-assignments', 'Upcoming room');
  await pressButton(page, 'Enlarge photo');
  await captureScreen(page, 'resident-photo', 'Close');
});

test('photo that failed to load', async ({ page }) => {
  await signIn(page);
  await overrideResponse(page, '/photos', 'error');
  await showCard(page, 'williamOrtiz');
  await captureScreen(page, 'resident-photo-error', 'Reload photo');
});

test('restricted fields', async ({ page }) => {
  await signIn(page, { username: 'desk' });
  await showCard(page, 'williamOrtiz');
  await captureScreen(page, 'resident-restricted', 'Bill Ortiz');
});

for (const [response, text] of [
  ['loading', 'Loading'],
  ['offline', 'No connection'],
  ['denied', "You don't have access"],
  ['removed', 'No longer available'],
] as const) {
  test(`reopened scan: ${response}`, async ({ page }) => {
    await signIn(page);
    await restartWithScans(page);
    await overrideResponse(page, '/residents', response);
    await openTab(page, 'Recent');
    await pressButton(page, 'Bill Ortiz');
    await captureScreen(page, `resident-${response}`, text);
  });
}
