import type { Locator, Page } from '@playwright/test';

export async function centreOf(element: Locator) {
  const { x, y, width, height } = await element.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A finger on the screen. The browser treats it as a real one, and may scroll with it. */
export async function touchDown(page: Page, start: { x: number; y: number }) {
  const browser = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', [start]);
  return {
    async moveBy(dx: number, dy: number, steps = 16) {
      for (let step = 1; step <= steps; step += 1) {
        const share = step / steps;
        await send('touchMove', [{ x: start.x + dx * share, y: start.y + dy * share }]);
        await page.evaluate(() => new Promise(requestAnimationFrame));
      }
    },
    async lift() {
      await send('touchEnd', []);
      await browser.detach();
    },
  };
}
