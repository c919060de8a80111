import { test } from '@playwright/test';
import { setDeviceState, showCard } from '../e2e/support/device';
import {
  chooseMyBuilding,
  openRoom,
  openTab,
  pressButton,
} from '../e2e/support/screens';
import { signIn } from '../e2e/support/sign-in';
import { overrideResponse } from './backend-responses';
import { captureScreen } from './capture-screen';

test.beforeEach(({ page }) => signIn(page));

for (const [response, text] of [
  ['loading', 'Loading'],
  ['offline', 'No connection'],
  ['denied', "You don't have access"],
  ['empty', 'No buildings to show'],
] as const) {
  test(`buildings: ${response}`, async ({ page }) => {
    await overrideResponse(page, '/buildings', response);
    await openTab(page, 'Rooms');
    await captureScreen(page, `rooms-buildings-${response}`, text);
  });
}

test('building and room pickers', async ({ page }) => {
  await chooseMyBuilding(page, 'Oak Hall');
  await pressButton(page, 'My building');
  await captureScreen(page, 'rooms-my-building', 'No building');
  await pressButton(page, 'Back');
  await openTab(page, 'Rooms');
  await captureScreen(page, 'rooms-buildings', 'Birch House');
  await pressButton(page, 'Oak Hall');
  await captureScreen(page, 'rooms-list', 'Room 10A');
  await page.getByRole('textbox', { name: 'Filter rooms' }).fill('9999');
  await captureScreen(page, 'rooms-no-match', 'No rooms match.');
});

test('occupants', async ({ page }) => {
  await openRoom(page, 'Oak Hall', '214');
  await captureScreen(page, 'rooms-occupants', '2 residents today');
  await overrideResponse(page, '/rooms', 'error');
  await setDeviceState(page, { network: 'offline' });
  await setDeviceState(page, { network: 'online' });
  await captureScreen(page, 'rooms-occupants-stale', 'out of date');
  await pressButton(page, 'Next: Room 215');
  await captureScreen(page, 'rooms-occupants-empty', 'No one is assigned');
  await overrideResponse(page, '/rooms', 'loading');
  await pressButton(page, 'Next: Room 216');
  await captureScreen(page, 'rooms-occupants-loading', 'Loading');
});

test('occupant who has not checked in', async ({ page }) => {
  await showCard(page, 'notCheckedIn');
  await pressButton(page, 'Reserved room');
  await captureScreen(page, 'rooms-occupants-tentative', '2 residents today');
});
