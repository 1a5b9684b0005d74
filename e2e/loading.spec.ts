import { gzipSync } from 'node:zlib';
import { api } from '@food/core';
import { addDish, addVenue, LISBON } from '../server/test/support/places';
import { plainJpeg } from '../server/test/support/posts';
import { review, REVIEW_TEXT } from '../server/test/support/reviews';
import { expect, screenshot, test } from './support';

const FIRST_SCRIPTS_BYTES = 640_000;
const CAPTION = 'Soup in a basement';

const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const isMedia = (url) => url.pathname.startsWith('/v1/media/');
const isRead = (url) => url.pathname.startsWith('/v1/') && !isMedia(url);

async function smallCommunity(diner) {
  const ana = await diner({ handle: 'ana' });
  const ben = await diner({ handle: 'ben' });
  await ana.call(api.saveHomeCity, { body: { cityId: LISBON.id } });
  await ana.call(api.follow, { params: { handle: 'ben' } });
  const venue = await addVenue(ana, { name: 'Tasca Funda' });
  const dish = await addDish(ana, venue, 'Caldo verde');
  await review(ben, dish);
  const photoPaths = [await ben.upload(await plainJpeg(400, 300), 'photo')];
  const body = { venueId: venue.id, dishId: dish.id, caption: CAPTION, photoPaths };
  const post = await ben.call(api.createPost, { body });
  return { ana, venue, dish, post };
}

test('Home needs at most 640 kB of scripts, and a screen that fails to load can be retried', async ({
  page,
  request,
  diner,
  openAs,
}) => {
  const { ana } = await smallCommunity(diner);
  const html = await (await request.get('/')).text();
  const first = [...html.matchAll(/<script src="([^"]+)"/g)].map(([, address]) => address);
  const isLater = ({ pathname }) => pathname.endsWith('.js') && !first.includes(pathname);
  await page.route(isLater, (route) => route.abort());
  await openAs(ana);
  await expect(shown(page, 'Tasca Funda')).toBeVisible();

  await page
    .getByRole('button', { name: /^Tasca Funda/ })
    .first()
    .click();
  const retry = page.getByRole('button', { name: 'Retry' });
  await expect(retry).toBeVisible();
  await page.unrouteAll();
  await retry.click();
  await expect(page.getByRole('heading', { name: 'Tasca Funda' })).toBeVisible();

  test.skip(process.env.FAST_BUILD === '1', 'An unminified build has no budget.');
  const script = async (address) => (await request.get(address)).body();
  const sizes = await Promise.all(first.map(async (at) => gzipSync(await script(at)).length));
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(FIRST_SCRIPTS_BYTES);
});

test('each main screen has its content after one round of requests', async ({
  page,
  diner,
  openAs,
}) => {
  const { ana, venue, dish, post } = await smallCommunity(diner);
  const [atVenue, atDish, atPost] = [
    `/venues/${venue.id}`,
    `/dishes/${dish.id}`,
    `/posts/${post.id}`,
  ];
  const reviewsOf = (target) => [`${target}/reviews`, `${target}/reviews/summary`];
  const screens = [
    ['/', ['/feed/for-you', '/feed/dishes'], ['Tasca Funda']],
    ['/?segment=following', ['/feed/following'], [CAPTION]],
    ['/trending', ['/trending/places'], ['Tasca Funda']],
    [atVenue, [atVenue, ...reviewsOf(atVenue)], ['Lisbon', REVIEW_TEXT]],
    [atDish, [atDish, ...reviewsOf(atDish)], ['Not enough data', REVIEW_TEXT]],
    [`${atVenue}/reviews`, reviewsOf(atVenue), [REVIEW_TEXT]],
    [atPost, [atPost, `${atPost}/comments`], [CAPTION, 'No comments']],
    ['/diners/ben', ['/users/ben', '/users/ben/posts'], ['Posts 1']],
  ];
  await openAs(ana, '/points');
  await expect(shown(page, 'Perks')).toBeVisible();
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) if (/^cache\./.test(key)) delete localStorage[key];
  });
  const held = new Map();
  await page.route(isRead, (route) => held.set(new URL(route.request().url()).pathname, route));

  for (const [path, reads, contents] of screens) {
    await test.step(path, async () => {
      held.clear();
      await page.goto(path);
      const round = reads.map((read) => `/v1${read}`);
      await expect.poll(() => [...held.keys()]).toEqual(expect.arrayContaining(round));
      await Promise.all(round.map((read) => held.get(read).continue()));
      for (const content of contents) await expect(shown(page, content)).toBeVisible();
    });
  }
});

test("a tapped card shows its title and photo from the list's data", async ({
  page,
  diner,
  openAs,
}) => {
  const { ana } = await smallCommunity(diner);
  const drawnPhotos = () =>
    page
      .locator('img[src*="/v1/media/"]')
      .filter({ visible: true })
      .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);
  const button = (name) => page.getByRole('button', { name }).first();
  const heading = (name) => page.getByRole('heading', { name });
  const cards = [
    ['/', button(/^Tasca Funda/), heading('Tasca Funda')],
    ['/trending?tab=dishes', button(/Caldo verde/), heading('Caldo verde')],
    ['/diners/ben', button(/^Post at Tasca Funda/), shown(page, CAPTION)],
  ];
  for (const [number, [path, card, title]] of cards.entries()) {
    await test.step(path, async () => {
      await page.unrouteAll();
      await openAs(ana, path);
      await expect(page.getByLabel('Loading').filter({ visible: true })).toHaveCount(0);
      await expect.poll(drawnPhotos).toBeGreaterThan(0);
      await page.route('**/v1/**', () => undefined);
      await card.click();
      await expect(title).toBeVisible();
      await expect.poll(drawnPhotos).toBeGreaterThan(0);
      await screenshot(page, `tapped-${number}`);
    });
  }
});
