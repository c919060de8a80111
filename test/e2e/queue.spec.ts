import { setDeviceState, showCard } from './support/device';
import { expect, test } from './support/fixtures';
import {
  getScanRows,
  openTab,
  pressButton,
  queueScan,
} from './support/screens';
import { expireSession, signIn, submitCredentials } from './support/sign-in';

test('resolves an offline scan when the network returns', async ({
  page,
  context,
}) => {
  await signIn(page);
  await queueScan(page, 'williamOrtiz');
  await openTab(page, 'Recent');
  await expect(getScanRows(page)).toHaveText([/0012345.*Pending/]);

  await context.setOffline(false);

  await expect(getScanRows(page)).toHaveText([/Bill Ortiz.*Resolved/]);
});

test('resolves a queued scan after the app restarts', async ({ page }) => {
  await signIn(page);
  await setDeviceState(page, { network: 'offline' });
  await showCard(page, 'williamOrtiz');
  await pressButton(page, '1 waiting');

  await page.reload();
  await setDeviceState(page, { network: 'online' });
  await openTab(page, 'Recent');

  await expect(getScanRows(page)).toHaveText([/Bill Ortiz.*Resolved/]);
});

test('keeps a scan Pending when a captive portal answers', async ({ page }) => {
  await signIn(page);
  await page.route('/residents?*', route =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
  );

  await showCard(page, 'williamOrtiz');
  await pressButton(page, '1 waiting');

  await expect(getScanRows(page)).toHaveText([/0012345.*Pending/]);
});

test.describe('with an expired session and one queued scan', () => {
  test.beforeEach(async ({ page }) => {
    await expireSession(page, await signIn(page, { username: 'director' }));
    await showCard(page, 'williamOrtiz');
    await pressButton(page, '1 waiting');
  });

  test('finishes the lookup after sign-in from the banner', async ({
    page,
  }) => {
    await pressButton(page, 'Sign in to finish 1 lookup');
    await submitCredentials(page, 'director');

    await expect(getScanRows(page)).toHaveText([/Bill Ortiz.*Resolved/]);
    await expect(page.getByText('Your session expired')).toHaveCount(0);
  });

  test('asks before another user replaces the queue', async ({ page }) => {
    await pressButton(page, 'Sign in to finish 1 lookup');
    await submitCredentials(page, 'assistant');

    await expect(page.getByRole('dialog')).toContainText(
      '1 scan by the previous user will be deleted',
    );
  });
});
