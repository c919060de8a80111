import { writeFile } from 'node:fs/promises';
import { getChromiumLaunchOptions } from '../../dev/preview/chromium';
import { getCardPath } from '../../dev/preview/sample-cards';
import { test as baseTest, expect } from './support/fixtures';
import { signIn } from './support/sign-in';

const test = baseTest.extend({
  /** Chromium plays a single JPEG as an endless Motion JPEG video. */
  videoPath: async ({ page }, runTest, testInfo) => {
    const videoPath = testInfo.outputPath('card.mjpeg');
    await page.setViewportSize({ width: 1280, height: 720 });
    await page.goto(getCardPath('alder', 'williamOrtiz'));
    await writeFile(videoPath, await page.screenshot({ type: 'jpeg' }));
    await runTest(videoPath);
  },

  webcamPage: async ({ playwright, videoPath }, runTest) => {
    const browser = await playwright.chromium.launch(
      getChromiumLaunchOptions([
        '--use-fake-ui-for-media-stream',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${videoPath}`,
      ]),
    );
    await runTest(await browser.newPage());
    await browser.close();
  },
});

test("decodes a card from the camera's video", async ({ webcamPage }) => {
  await signIn(webcamPage, { deviceState: { camera: 'webcam' } });

  await expect(
    webcamPage.getByRole('heading', { name: 'Bill Ortiz' }),
  ).toBeVisible();
});
