import { expect } from '@playwright/test';

/** The tab bar floats over the page, so being in the viewport is not enough. */
export async function expectListOnFirstScreen(page) {
  const heading = await page.getByRole('heading', { name: 'Places for you' }).boundingBox();
  const tab = await page.getByRole('tab', { name: 'Home' }).boundingBox();
  expect(heading.y + heading.height).toBeLessThan(tab.y);
}
