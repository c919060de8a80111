import { expect, test } from './support/fixtures';
import { longPress, swipeLeft } from './support/gestures';
import {
  chooseOption,
  getScanRows,
  openTab,
  pressButton,
  scanCards,
} from './support/screens';
import { signIn } from './support/sign-in';

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await scanCards(page, ['williamOrtiz', 'andreWallace', 'kathrynAbara']);
  await openTab(page, 'Recent');
});

test('lists only the flagged scan under Flagged', async ({ page }) => {
  await longPress(page.getByRole('button', { name: 'Andre Wallace' }));

  await chooseOption(page, 'Flagged');

  await expect(getScanRows(page)).toHaveText([/Andre Wallace/]);
});

test('deletes a swiped scan from both filters', async ({ page }) => {
  const row = page.getByRole('button', { name: 'Andre Wallace' });
  await longPress(row);
  await chooseOption(page, 'Flagged');

  await swipeLeft(row);
  await pressButton(page, 'Delete');

  await expect(page.getByText('No flagged scans')).toBeVisible();
  await chooseOption(page, 'All');
  await expect(getScanRows(page)).toHaveText([/Kathryn Abara/, /Bill Ortiz/]);
});

test('reopens a scan', async ({ page }) => {
  await pressButton(page, 'Andre Wallace');

  await expect(
    page.getByRole('heading', { name: 'Andre Wallace' }),
  ).toBeVisible();
});

test('clears all scans after confirmation', async ({ page }) => {
  await pressButton(page, 'Clear all');
  await pressButton(page, 'Delete 3 scans');

  await expect(
    page.getByText('Scans you make will appear here.'),
  ).toBeVisible();
});
