import type { Locator } from '@playwright/test';

const LONG_PRESS_DURATION_MS = 1000;

export async function longPress(target: Locator) {
  await target.click({ delay: LONG_PRESS_DURATION_MS });
}

export async function swipeLeft(target: Locator) {
  const box = await target.boundingBox();
  if (!box) {
    throw new Error(`Cannot swipe the hidden element ${target}`);
  }
  const { mouse } = target.page();
  const y = box.y + box.height / 2;
  await mouse.move(box.x + box.width * 0.9, y);
  await mouse.down();
  await mouse.move(box.x + box.width * 0.4, y, { steps: 12 });
  await mouse.up();
}
