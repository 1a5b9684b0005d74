import { api } from '@food/core';
import { block } from '../server/test/support/moderation';
import { addDish, addVenue, LISBON } from '../server/test/support/places';
import { follow } from '../server/test/support/profiles';
import { rate, review } from '../server/test/support/reviews';
import { expect, screenshot, test } from './support';
import { enlargeText } from './support/layout';

const shown = (page, text) => page.getByText(text).filter({ visible: true });

test("a place's counts and bars add up to the lists that they open", async ({
  page,
  diner,
  openAs,
}) => {
  const [ana, ben, cy, pest] = [await diner(), await diner(), await diner(), await diner()];
  const venue = await addVenue(ben, { name: 'Red Lantern' });
  const dish = await addDish(ben, venue, 'Mapo tofu');
  await review(ben, venue, { stars: 5 });
  await review(ben, dish, { stars: 5 });
  await rate(cy, venue, 5);
  await review(pest, venue, { stars: 1 });
  await block(ana, pest);

  await openAs(ana, `/venues/${venue.id}`);
  await expect(shown(page, '3 ratings of the place · 2 reviews, dishes included')).toBeVisible();
  await expect(page.getByRole('button', { name: 'See all 2 reviews' })).toBeVisible();
  await page.getByRole('checkbox', { name: '5 stars, 2 ratings' }).click();
  await expect(
    shown(page, '2 ratings gave 5 stars: 1 with a review here, and 1 without'),
  ).toBeVisible();
  await expect(page.getByRole('article').filter({ visible: true })).toHaveCount(1);
  await screenshot(page, 'bar');

  await page.setViewportSize({ width: 320, height: 640 });
  await enlargeText(page, 1.5);
  await page.reload();
  const { width, height } = await shown(page, /^3\.7$/).boundingBox();
  expect(height).toBeLessThan(width);
  await screenshot(page, 'bar-large-text');
});

test('Trending People keeps to my area, and its count moves when I follow', async ({
  page,
  diner,
  openAs,
}) => {
  const [ana, fan] = [await diner(), await diner()];
  const [local, far] = [await diner({ handle: 'local' }), await diner({ handle: 'faraway' })];
  await ana.call(api.saveHomeCity, { body: { cityId: LISBON.id } });
  await review(local, await addVenue(fan));
  for (const person of [local, far]) await follow(fan, person);

  await openAs(ana, '/trending?tab=people');
  await expect(shown(page, '1 new follower')).toHaveCount(2);
  await shown(page, 'In my area').click();
  await expect(shown(page, '1 new follower')).toHaveCount(1);
  await page.getByRole('button', { name: /^Follow / }).click();
  await expect(shown(page, '2 new followers')).toBeVisible();
  await screenshot(page, 'trending-local');
});
