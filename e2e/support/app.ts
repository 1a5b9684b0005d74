import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type BrowserContext, type Page } from '@playwright/test';

const TOKEN_KEY = 'session.token';

/** Stores a diner's token as the app does, in place of whoever was signed in. */
export async function storeSignIn(page: Page, url: string, token: string | null) {
  await page.goto(`${url}/health`);
  await page.evaluate(
    ([key, value]) => {
      localStorage.removeItem('session.me');
      if (value) localStorage.setItem(key, value);
      else localStorage.removeItem(key);
    },
    [TOKEN_KEY, token],
  );
}

/** Collects what must never happen: a request to another host, a throw, a blocked resource. */
export async function watchForFaults(context: BrowserContext, isOurs: (url: URL) => boolean) {
  const faults: string[] = [];
  const isForeign = (url: URL) => /^(http|ws)s?:$/.test(url.protocol) && !isOurs(url);
  await context.route(isForeign, (route) => {
    faults.push(`The app contacted ${route.request().url()}`);
    return route.abort();
  });
  context.on('weberror', (error) => faults.push(`The app threw ${error.error().stack}`));
  context.on('console', (message) => {
    if (/Content.Security.Policy/i.test(message.text())) faults.push(message.text());
  });
  return faults;
}

/** Waits for fonts, and for pictures and animations that are under way, up to a few seconds. */
async function settle(page: Page) {
  await page.evaluate(() => {
    const finite = document
      .getAnimations()
      .filter((animation) => animation.effect.getComputedTiming().endTime !== Infinity);
    const pictures = [...document.images].filter((image) => image.getClientRects().length > 0);
    return Promise.race([
      Promise.allSettled([
        document.fonts.ready,
        ...finite.map((animation) => animation.finished),
        ...pictures.map((image) => image.decode()),
      ]).then(() => undefined),
      new Promise((resolve) => setTimeout(resolve, 3000)),
    ]);
  });
}

/** Checks the screen against WCAG 2.2 AA. A fade in progress is waited out. */
export async function expectAccessible(page: Page) {
  await settle(page);
  const violations = async () => {
    const tags = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
    const result = await new AxeBuilder({ page }).setLegacyMode().withTags(tags).analyze();
    return result.violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
    );
  };
  await expect.poll(violations, { intervals: [1000] }).toEqual([]);
}

/** Saves `<name>.png` in SCREENSHOT_DIR, and does nothing where that is not set. */
export async function screenshot(page: Page, name: string) {
  if (!process.env.SCREENSHOT_DIR) return;
  await settle(page);
  // Reanimated's transitions run in script, where the browser cannot report their end.
  await page.waitForTimeout(400);
  await page.screenshot({ path: join(process.env.SCREENSHOT_DIR, `${name}.png`) });
}
