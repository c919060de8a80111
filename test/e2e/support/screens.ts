import type { Locator, Page } from '@playwright/test';
import type { CardId } from '../../../dev/preview/sample-cards';
import { showCard } from './device';

type TabName = 'Scan' | 'Search' | 'Rooms' | 'Recent' | 'Settings';

export async function openTab(page: Page, name: TabName) {
  await page.getByRole('tab', { name }).click();
}

export async function pressButton(scope: Page | Locator, name: string) {
  await scope.getByRole('button', { name }).click();
}

export async function chooseOption(page: Page, name: string) {
  await page.getByRole('radio', { name }).click();
}

/** Scans each card, returning to the camera from its Resident detail. */
export async function scanCards(page: Page, cardIds: CardId[]) {
  for (const cardId of cardIds) {
    await showCard(page, cardId);
    await pressButton(page, 'Scan next');
  }
}

/** Takes the browser offline and scans a card. Resolves when its lookup is queued. */
export async function queueScan(page: Page, cardId: CardId) {
  await page.context().setOffline(true);
  await showCard(page, cardId);
  await page.getByText('Will look up when connected.').waitFor();
}

export async function searchByName(page: Page, name: string) {
  await openTab(page, 'Search');
  await chooseOption(page, 'Name');
  await page.getByRole('textbox', { name: 'Resident name' }).fill(name);
}

export async function openRoom(
  page: Page,
  buildingName: string,
  roomName: string,
) {
  await openTab(page, 'Rooms');
  await page
    .getByRole('textbox', { name: 'Search buildings' })
    .fill(buildingName);
  await pressButton(page, buildingName);
  await page.getByRole('textbox', { name: 'Filter rooms' }).fill(roomName);
  await pressButton(page, `Room ${roomName}`);
}

export async function chooseMyBuilding(page: Page, name: string) {
  await pressButton(page, 'My building');
  await page.getByText(name).click();
}

export async function signOut(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await page.getByRole('heading', { name: 'Welcome to Foyer' }).waitFor();
}

/** The rows of Recent, whose accessible names start with the time of the scan. */
export function getScanRows(page: Page): Locator {
  return page.getByRole('button', { name: /^\d+:\d\d/ });
}

/** The search result that shows `residentName`, as opposed to a suggestion of that name. */
export function getResultRow(page: Page, residentName: string): Locator {
  return page
    .getByRole('button', { name: /^(?!Did you mean)/ })
    .filter({ hasText: residentName });
}
