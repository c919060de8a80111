import { expect, test } from '@playwright/test';
import axe from 'axe-core';

async function waitForPhotos(page) {
  const requests = await page.requests();
  const photoRequests = requests.filter(request =>
    request.url().includes('/photos/'),
  );
  await Promise.all(photoRequests.map(request => request.response()));
}

async function findViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ iframes: false }),
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

/** Saves the screen as `name` once `visibleText` shows, and reports its accessibility violations. */
export async function captureScreen(page, name, visibleText) {
  await page
    .getByText(visibleText)
    .or(page.getByLabel(visibleText))
    .filter({ visible: true })
    .first()
    .waitFor();
  await waitForPhotos(page);
  await page.screenshot({
    path: `output/screenshots/${test.info().project.name}/${name}.png`,
  });
  expect
    .soft(await findViolations(page), `axe violations on ${name}`)
    .toEqual([]);
}
