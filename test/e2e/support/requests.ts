import type { Page } from '@playwright/test';

/** Returns an array that receives the URL of each HTTP request from now on. */
export function recordRequests(page: Page): URL[] {
  const urls: URL[] = [];
  page.on('request', request => {
    if (request.url().startsWith('http')) {
      urls.push(new URL(request.url()));
    }
  });
  return urls;
}
