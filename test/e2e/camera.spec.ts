import { expect, test } from './support/fixtures';
import { pressButton } from './support/screens';
import { signIn } from './support/sign-in';

test('looks up a number manually when camera permission is denied', async ({
  page,
}) => {
  await signIn(page, { deviceState: { cameraPermission: 'denied' } });

  await pressButton(page, 'Search manually');
  await page.getByRole('textbox', { name: 'Student number' }).fill('0012345');
  await pressButton(page, 'Look up');

  await expect(page.getByRole('heading', { name: 'Bill Ortiz' })).toBeVisible();
});

test('offers manual search when the camera fails', async ({ page }) => {
  await signIn(page, { deviceState: { camera: 'failing' } });

  await expect(page.getByText("The camera didn't start")).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Search manually' }),
  ).toBeVisible();
});
