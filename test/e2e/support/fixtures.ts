import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Playwright's `test`, which also fails when the page has an uncaught error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    await runTest(page);
    expect(await page.pageErrors()).toEqual([]);
  },
});
