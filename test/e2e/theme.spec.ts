import sharp from 'sharp';
import { showCard } from './support/device';
import { expect, test } from './support/fixtures';
import { chooseOption, openTab } from './support/screens';
import { signIn } from './support/sign-in';

const MAX_DARK_BRIGHTNESS = 0.25;
const MIN_LIGHT_BRIGHTNESS = 0.75;

/** Returns the mean brightness of the screen, from 0 (black) to 1 (white). */
async function measureBrightness(page) {
  const pixels = await sharp(await page.screenshot())
    .greyscale()
    .raw()
    .toBuffer();
  return pixels.reduce((sum, value) => sum + value) / pixels.length / 255;
}

async function expectDarkScreen(page) {
  await expect
    .poll(() => measureBrightness(page))
    .toBeLessThan(MAX_DARK_BRIGHTNESS);
}

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Settings');
});

test('follows the system from light to dark', async ({ page }) => {
  expect(await measureBrightness(page)).toBeGreaterThan(MIN_LIGHT_BRIGHTNESS);

  await page.emulateMedia({ colorScheme: 'dark' });

  await expectDarkScreen(page);
});

test.describe('with the Dark theme on a light system', () => {
  test.beforeEach(async ({ page }) => {
    await chooseOption(page, 'Dark');
  });

  // The camera on Scan is dark in both themes.
  for (const name of ['Search', 'Rooms', 'Recent', 'Settings']) {
    test(`renders ${name} in the dark palette`, async ({ page }) => {
      await openTab(page, name);

      await expect(page.getByRole('heading', { name, exact: true })).toHaveCSS(
        'color',
        'rgb(255, 255, 255)',
      );
      await expectDarkScreen(page);
    });
  }

  test('renders Resident detail in the dark palette', async ({ page }) => {
    await openTab(page, 'Scan');

    await showCard(page, 'williamOrtiz');

    await expect(page.getByRole('heading', { name: 'Bill Ortiz' })).toHaveCSS(
      'color',
      'rgb(255, 255, 255)',
    );
    await expectDarkScreen(page);
  });
});
