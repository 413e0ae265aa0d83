import type {Locator, Page} from '@playwright/test';

/** Above the interval and the distance within which the app treats two taps as a double tap. */
const DOUBLE_TAP_LIMITS = {intervalMs: 550, distance: 30};

declare global {
  var lastPointerDown: PointerEvent | undefined;
}

export function recordTaps(page: Page): Promise<void> {
  return page.evaluate(() =>
    addEventListener('pointerdown', event => (globalThis.lastPointerDown = event), {capture: true}),
  );
}

/** Taps `control` as soon as that tap cannot form a double tap with the previous one. */
export async function tapOnce(control: Locator): Promise<void> {
  await control.hover();
  await control.evaluate(async (element, {intervalMs, distance}) => {
    const {x, y, width, height} = element.getBoundingClientRect();
    const tap = globalThis.lastPointerDown;
    if (tap && Math.hypot(x + width / 2 - tap.x, y + height / 2 - tap.y) < distance) {
      const remainingMs = tap.timeStamp + intervalMs - performance.now();
      await new Promise(resolve => setTimeout(resolve, remainingMs));
    }
  }, DOUBLE_TAP_LIMITS);
  await control.click();
}
