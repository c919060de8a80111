import { expect, test } from './support/fixtures';
import { chooseOption, pressButton } from './support/screens';
import { chooseInstitution, submitCredentials } from './support/sign-in';

async function signInOnPreviewPage(page) {
  await page.goto('/');
  const app = page.getByTitle('Foyer').contentFrame();
  await chooseInstitution(app);
  await submitCredentials(app, 'director');
  await app.getByText('Signed in as Maya Chen').waitFor();
  return app;
}

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 720 } });

  test('scans the sample card that is picked beside the phone', async ({
    page,
  }) => {
    const app = await signInOnPreviewPage(page);

    await pressButton(page, 'A0012345');

    await expect(app.getByText('William Ortiz')).toBeVisible();
  });

  test('queues a scan while the Network control is Offline', async ({
    page,
  }) => {
    const app = await signInOnPreviewPage(page);
    await chooseOption(page, 'Offline');

    await pressButton(page, 'A0012345');

    await expect(app.getByText('Will look up when connected.')).toBeVisible();
  });
});

test('offers the sample cards behind a handle in a narrow window', async ({
  page,
}) => {
  const app = await signInOnPreviewPage(page);

  await pressButton(page, 'Preview controls');
  await pressButton(page, 'A0012345');

  await expect(app.getByText('William Ortiz')).toBeVisible();
});
