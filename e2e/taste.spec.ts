import { api } from '@food/core';
import { addDish, addVenue, LISBON } from '../server/test/support/places';
import { rate, tagDish } from '../server/test/support/reviews';
import { expect, expectAccessible, screenshot, test } from './support';

test.use({
  geolocation: { latitude: LISBON.lat, longitude: LISBON.lon },
  permissions: ['geolocation'],
});

const button = (page, name) => page.getByRole('button', { name });

test('ten choices set the sliders and propose cuisines', async ({ page, diner, openAs }) => {
  const ana = await diner({ taste: null });
  await openAs(ana);
  await expect(button(page, 'Save')).toBeDisabled();
  await screenshot(page, 'taste-setup');
  await button(page, /Choose between dishes/).click();
  await screenshot(page, 'taste-example-needs');
  await button(page, 'Show the dishes').click();
  for (let answered = 0; answered < 10; answered += 1) {
    await expect(page.getByText(`${answered} of 10`)).toBeVisible();
    if (answered === 4) {
      await expectAccessible(page);
      await screenshot(page, 'taste-example');
    }
    await page.locator('[aria-busy]').getByRole('button').first().click();
  }
  await expect(page.getByRole('heading', { name: 'Here is your taste' })).toBeVisible();
  await screenshot(page, 'taste-example-done');
  await button(page, 'Use these values').click();

  await expect(button(page, 'Save')).toBeDisabled();
  await button(page, 'Show me').click();
  const proposed = page.getByLabel('From your choices').getByRole('checkbox').first();
  await expect(proposed).toBeInViewport();
  await proposed.click();
  await screenshot(page, 'taste-example-cuisines');
  await button(page, 'Save').click();
  await expect(page.getByRole('tab', { name: 'For You' })).toBeVisible();
  expect((await ana.call(api.getMe)).taste.cuisines).toHaveLength(1);
});

test('ratings propose a slider, and a place leaves For You and comes back', async ({
  page,
  diner,
  openAs,
}) => {
  const mild = [1, 1, 4, 1, 3, 2];
  const hot = [5, 1, 4, 1, 3, 2];
  const ana = await diner({ taste: mild });
  const venue = await addVenue(ana, { name: 'Red Lantern' });
  const panel = { diner };
  for (let each = 1; each <= 10; each += 1) {
    const tags = each % 2 ? hot : mild;
    const dish = await addDish(ana, venue, `${each % 2 ? 'Mapo tofu' : 'Congee'} ${each}`);
    await tagDish(panel, dish, [tags, tags, tags]);
    await rate(ana, dish, each % 2 ? 5 : 3);
  }
  await rate(ana, venue, 4);
  await rate(ana, await addVenue(ana, { name: 'The Very Long Name of a Disappointing Place' }), 1);
  await openAs(ana, '/taste');
  await page.getByText(/^The match is not working/).scrollIntoViewIfNeeded();
  await screenshot(page, 'taste-comparison');

  await page.goto('/');
  const row = button(page, /^Red Lantern/).last();
  await expect(row).toContainText('You gave it 4 ★');
  await screenshot(page, 'taste-home');
  await button(page, /^Hotter than you think/).click();
  await expect(page.getByRole('dialog')).toContainText(/was 87%.*100%/);
  await expectAccessible(page);
  await screenshot(page, 'taste-proposal');
  await button(page, 'Set Spicy to 5').click();
  await expect(page.getByText('See why')).toBeHidden();
  expect((await ana.call(api.getMe)).taste.spicy).toBe(5);

  await button(page, 'Why? Red Lantern').last().click();
  await expect(button(page, 'Not for me')).toBeVisible();
  await screenshot(page, 'taste-why');
  await button(page, 'Not for me').click();
  await expect(page.getByText('Red Lantern is out of For You')).toBeVisible();
  await expect(row).toBeHidden();
  await button(page, 'Undo').last().click();
  await expect(row).toBeVisible();

  await page.goto('/settings');
  await button(page, /^Not for me/).click();
  await expect(button(page, /^Bring back/)).toBeVisible();
  await screenshot(page, 'taste-left-out');
  await button(page, /^The Very Long/).click();
  await expect(page.getByText('Left out of your For You.')).toBeVisible();
  await screenshot(page, 'taste-left-out-venue');
  await page.goBack();
  await button(page, /^Bring back The Very/).click();
  await expect(page.getByText('Nothing is left out')).toBeVisible();
});
