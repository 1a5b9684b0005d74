import { api } from '@food/core';
import { addVenue, LISBON } from '../server/test/support/places';
import { plainJpeg } from '../server/test/support/posts';
import { expect, expectAccessible, screenshot, test } from './support';

const CAPTION = 'Soup in a basement';

const button = (page, name) => page.getByRole('button', { name });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const caption = (page) => page.getByRole('textbox', { name: 'Caption' });
const cutServer = (page) => page.route('**/v1/**', (route) => route.abort());

async function dinerInLisbon(diner) {
  const ana = await diner({ handle: 'ana' });
  await ana.call(api.saveHomeCity, { body: { cityId: LISBON.id } });
  return { ana, venue: await addVenue(ana, { name: 'Tasca Funda' }) };
}

async function addPhotos(page, count) {
  await button(page, /^Add photo/).click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, /library/).click();
  const file = { name: 'a.jpg', mimeType: 'image/jpeg', buffer: await plainJpeg(600, 400) };
  await (await choosing).setFiles(Array(count).fill(file));
  await expect(button(page, `Photo ${count} of ${count}`)).toBeVisible();
}

test('check 10: a post made offline waits through a reload, then reaches followers once', async ({
  page,
  context,
  diner,
  openAs,
}) => {
  const { ana } = await dinerInLisbon(diner);
  const bruno = await diner({ handle: 'bruno' });
  await bruno.call(api.follow, { params: { handle: 'ana' } });
  await openAs(ana, '/profile');
  // The name comes from the session. Leaving before the answers would cancel them, and save nothing.
  await expect(button(page, '1 Follower')).toBeVisible();
  await expect(shown(page, 'Start your food diary')).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(shown(page, 'Tasca Funda')).toBeVisible();
  await button(page, 'Create').click();
  await button(page, /^Post/).click();
  await expect(caption(page)).toBeVisible();

  await context.setOffline(true);
  await expect(shown(page, "You're offline. Showing")).toBeVisible();
  await addPhotos(page, 2);
  await button(page, /Choose a place/).click();
  await page.getByRole('dialog').getByText('Tasca Funda').click();
  await caption(page).fill(CAPTION);
  await button(page, 'Publish').click();
  await expect(shown(page, 'Your post is queued')).toBeVisible();
  await screenshot(page, 'offline-queued');

  // A browser needs the network for the page itself, which a phone carries in its bundle.
  await cutServer(page);
  await context.setOffline(false);
  await page.goto('/');
  await expect(shown(page, "Can't reach the server. Showing")).toBeVisible();
  await expect(shown(page, 'Tasca Funda')).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByLabel('Post at Tasca Funda, pending')).toBeVisible();
  await expect(shown(page, '+10 pending')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'offline-profile');
  expect((await bruno.call(api.followingFeed)).items).toEqual([]);

  await page.unrouteAll();
  await expect(shown(page, '+10 pending')).toBeHidden({ timeout: 30_000 });
  await expect(shown(page, "Can't reach the server")).toBeHidden();
  const { items } = await bruno.call(api.followingFeed);
  expect(items).toMatchObject([{ caption: CAPTION, photos: [{ width: 600 }, { width: 600 }] }]);
  expect((await ana.call(api.getMe)).points).toBe(10);
  await openAs(bruno);
  await page.getByRole('tab', { name: 'Following' }).click();
  await expect(shown(page, CAPTION)).toBeVisible();
});

test("a returning diner's Home is drawn before any answer", async ({ page, diner, openAs }) => {
  await openAs((await dinerInLisbon(diner)).ana);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('Tasca Funda');
  await page.route('**/v1/**', () => undefined);
  await page.reload();
  await expect(shown(page, 'Tasca Funda')).toBeVisible();
});

test('a draft outlives a reload and a second tab, and comes back when it is refused', async ({
  page,
  context,
  diner,
  openAs,
}) => {
  const { ana, venue } = await dinerInLisbon(diner);
  await openAs(ana, `/compose?venueId=${venue.id}`);
  await addPhotos(page, 2);
  const other = await context.newPage();
  await other.goto('/compose');
  await caption(other).fill(CAPTION);
  await expect(caption(page)).toHaveValue(CAPTION);
  await other.close();
  await page.reload();
  await expect(caption(page)).toHaveValue(CAPTION);
  await expect(button(page, 'Photo 2 of 2')).toBeVisible();

  await cutServer(page);
  await button(page, 'Publish').click();
  await expect(shown(page, 'Your post is queued')).toBeVisible();
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await button(page, 'Stay signed in').click();

  const error = { code: 'forbidden', message: 'Posting is paused.' };
  await page.route('**/v1/posts', (route) => route.fulfill({ status: 403, json: { error } }));
  await page.unroute('**/v1/**');
  await button(page, /Post about Tasca Funda.*Posting is paused/).click({ timeout: 30_000 });
  await expect(caption(page)).toHaveValue(CAPTION);
  await expect(button(page, 'Photo 2 of 2')).toBeVisible();
  await screenshot(page, 'offline-refused');
  await page.unrouteAll();
  await button(page, 'Publish').click();
  await expect(shown(page, '+10 points')).toBeVisible();
});

test('a post that the server keeps failing on stays in the grid until it is retried', async ({
  page,
  diner,
  openAs,
}) => {
  const ana = await diner();
  const venue = await addVenue(ana, { name: 'Red Lantern' });
  await openAs(ana, `/compose?venueId=${venue.id}`);
  await addPhotos(page, 1);
  await button(page, /^Dish/).click();
  await page.getByLabel('Dish name').fill('Dan dan noodles');
  await button(page, /Add .*Dan dan noodles/).click();
  await page.route('**/v1/posts', (route) => route.fulfill({ status: 500, json: {} }));
  await button(page, /^Publish$/).click();
  await expect(shown(page, /^Failed$/)).toBeVisible({ timeout: 20_000 });
  await screenshot(page, 'failed-post');
  const menu = async () => (await ana.call(api.getVenue, { params: { id: venue.id } })).dishes;
  expect(await menu()).toEqual([]);

  await page.goto('/profile');
  await button(page, 'Post at Red Lantern, failed').click();
  await expectAccessible(page);
  await screenshot(page, 'failed-tile');
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(shown(page, '+10 points')).toBeVisible();
  expect(await menu()).toMatchObject([{ name: 'Dan dan noodles' }]);
});
