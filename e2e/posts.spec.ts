import { api } from '@food/core';
import sharp from 'sharp';
import { addDish, addVenue, LISBON } from '../server/test/support/places';
import { plainJpeg } from '../server/test/support/posts';
import { expect, expectAccessible, screenshot, test } from './support';
import { centreOf, touchDown } from './support/touch';

const FAMILY = '👨‍👩‍👧‍👦';

test.use({
  geolocation: { latitude: LISBON.lat, longitude: LISBON.lon },
  permissions: ['geolocation'],
});

const button = (page, name) => page.getByRole('button', { name });
const tiles = (page) => button(page, /^Photo \d of \d$/);

async function choose(page, buffers, type = 'jpeg') {
  await button(page, /^Add photo/).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (
    await chooser
  ).setFiles(
    buffers.map((buffer, index) => ({
      name: `${index}.${type}`,
      mimeType: `image/${type}`,
      buffer,
    })),
  );
}

async function publish(author, venue, caption, photoCount = 1) {
  const photoPaths = [];
  while (photoPaths.length < photoCount)
    photoPaths.push(await author.upload(await plainJpeg(400, 300), 'photo'));
  return author.call(api.createPost, { body: { venueId: venue.id, caption, photoPaths } });
}

test('check 4: a post earns 10 points, and deleting it takes them back', async ({
  page,
  diner,
  openAs,
}) => {
  const ana = await diner();
  await addDish(ana, await addVenue(ana, { name: 'Red Lantern' }), 'Mapo tofu');
  await openAs(ana, '/compose');

  await button(page, 'Publish').click();
  await expect(page.getByText('Add at least one photo.')).toBeVisible();
  await expect(page.getByText('Choose the place.')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'compose-refused');

  const sideways = await sharp(await plainJpeg(2400, 3600))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await choose(page, [sideways]);
  await button(page, /^Place/).click();
  await expect(button(page, /Red Lantern/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /Red Lantern/).click();
  await button(page, /^Dish/).click();
  await button(page, /Mapo tofu/).click();

  const caption = page.getByRole('textbox', { name: 'Caption' });
  await caption.fill(FAMILY.repeat(501));
  await expect(page.getByText('501 / 500')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(page.getByText('Use at most 500 characters.')).toBeVisible();
  await caption.fill(FAMILY.repeat(500));
  await button(page, 'Publish').click();
  await expect(page.getByRole('tab', { name: 'Following' })).toHaveAttribute(
    'aria-selected',
    'true',
  );

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(button(page, /^10 Points/i)).toBeVisible();
  const {
    items: [post],
  } = await ana.call(api.userPosts, { params: ana });
  expect(post).toMatchObject({
    caption: FAMILY.repeat(500),
    dish: { name: 'Mapo tofu' },
    photos: [{ width: 2048, height: 1365 }],
  });

  await page.getByLabel(/^Post at Red Lantern/).click();
  await button(page, 'More options').click();
  await button(page, 'Edit caption').click();
  await caption.fill('Numbing and silky');
  await button(page, 'Save').click();
  await expect(page.getByText(/Edited/)).toBeVisible();
  await button(page, 'More options').click();
  await button(page, 'Delete post').click();
  await button(page, /^Delete$/).click();
  await expect(button(page, /^0 Points/i)).toBeVisible();
  expect((await page.request.get(`/v1/media/${post.photoPaths[0]}`)).status()).toBe(404);
});

test('a draft keeps its caption and its dragged photos when the app is killed', async ({
  page,
  diner,
  openAs,
}) => {
  const ana = await diner();
  const venue = await addVenue(ana, { name: 'Red Lantern' });
  await openAs(ana, `/compose?venueId=${venue.id}`);
  await expect(button(page, 'Place: Red Lantern')).toBeVisible();

  const photos = await Promise.all([100, 200, 300].map((width) => plainJpeg(width, 100)));
  await choose(page, [...photos, Buffer.from('A shopping list')]);
  await expect(page.getByText(/it isn't a photo/).first()).toBeVisible();
  await expect(tiles(page)).toHaveCount(3);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const [first, third] = [await centreOf(tiles(page).first()), await centreOf(tiles(page).last())];
  const finger = await touchDown(page, third);
  await expect
    .poll(async () => (await tiles(page).last().boundingBox()).width)
    .toBeGreaterThan((await tiles(page).first().boundingBox()).width + 4);
  await finger.moveBy(first.x - third.x, 0);
  await finger.lift();
  await button(page, 'Remove photo 2').click();
  await expect(tiles(page)).toHaveCount(2);
  await page.getByRole('textbox', { name: 'Caption' }).fill('Worth the queue');

  await page.goto('/compose');
  await expect(page.getByRole('textbox', { name: 'Caption' })).toHaveValue('Worth the queue');
  await expect(tiles(page)).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Publish').click();
  await expect
    .poll(async () => (await ana.call(api.userPosts, { params: ana })).items)
    .toMatchObject([{ venue: { id: venue.id }, photos: [{ width: 300 }, { width: 200 }] }]);
});

test('Compose takes a new place, a photo dragged to another row and a clear PNG', async ({
  page,
  diner,
  openAs,
}) => {
  const ana = await diner();
  await openAs(ana, '/compose');
  await button(page, /^Place/).click();
  await page.getByRole('textbox', { name: 'Search by name' }).fill('Tasca Nova');
  await button(page, /Add a place/).click();
  await button(page, 'Use my position').click();
  await expect(page.getByRole('textbox', { name: 'City' })).toHaveValue('Lisbon');
  await page.getByRole('checkbox', { name: 'Portuguese' }).click();
  await button(page, 'Add place').click();
  await expect(button(page, 'Place: Tasca Nova')).toBeVisible();

  const create = { width: 400, height: 100, channels: 4, background: '#00000000' };
  const clear = await sharp({ create }).png().toBuffer();
  await choose(page, await Promise.all([100, 200, 300].map((width) => plainJpeg(width, 100))));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await choose(page, [clear], 'png');
  await expect(tiles(page)).toHaveCount(4);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.setViewportSize({ width: 375, height: 560 });
  const [first, last] = [await centreOf(tiles(page).first()), await centreOf(tiles(page).last())];
  const finger = await touchDown(page, last);
  await expect
    .poll(async () => (await tiles(page).last().boundingBox()).width)
    .toBeGreaterThan((await tiles(page).first().boundingBox()).width + 4);
  await finger.moveBy(0, first.y - last.y);
  await finger.lift();
  await button(page, 'Publish').click();

  await expect(page.getByText('Follow people to fill your feed')).toBeVisible();
  await expect(page.getByRole('link', { name: /^Posted/ })).toBeVisible();
  await screenshot(page, 'posted');
  const [post] = (await ana.call(api.userPosts, { params: ana })).items;
  expect(post.photos.map(({ width }) => width)).toEqual([400, 100, 200, 300]);
  const stored = await (await page.request.get(`/v1/media/${post.photoPaths[0]}`)).body();
  const [red] = await sharp(stored).flatten({ background: 'white' }).raw().toBuffer();
  expect(red).toBeGreaterThan(240);
});

test('a photo is enlarged, swiped, zoomed and dragged away', async ({ page, diner, openAs }) => {
  const ana = await diner();
  const post = await publish(ana, await addVenue(ana), 'Worth the queue', 2);
  await openAs(ana, `/posts/${post.id}`);
  await button(page, 'Enlarge photo 1 of 2').click();
  const photo = (number) => page.getByRole('img', { name: `Photo ${number} of 2` });
  const width = async () => (await photo(2).boundingBox()).width;
  const drag = async (dx, dy) => {
    const finger = await touchDown(page, { x: 200, y: 400 });
    await finger.moveBy(dx, dy);
    await finger.lift();
  };
  await expect(photo(1)).toBeInViewport();
  await drag(-180, 0);
  await expect(photo(2)).toBeInViewport({ ratio: 0.99 });
  await expectAccessible(page);
  await screenshot(page, 'viewer');

  const whole = await width();
  await page.mouse.dblclick(200, 400, { delay: 30 });
  await expect.poll(width).toBeCloseTo(whole * 2.5, 0);
  await drag(150, 0);
  await expect(button(page, 'Next photo').last()).toBeDisabled();
  await button(page, 'Zoom out').click();
  await expect.poll(width).toBeCloseTo(whole, 0);
  await drag(0, 250);
  await expect(page).toHaveURL(new RegExp(`/posts/${post.id}$`));
});

test("a comment's notification opens the post at that comment", async ({ page, diner, openAs }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  const [ana, ben] = [await diner(), await diner()];
  const post = await publish(ana, await addVenue(ana), 'Worth the queue');
  for (const text of ['The oldest', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven']) {
    await ben.call(api.addComment, { params: post, body: { text } });
  }
  await openAs(ana, '/notifications');
  await button(page, /The oldest/).click();
  await expect(page.getByText('The oldest').filter({ visible: true })).toBeInViewport({ ratio: 1 });
  await expect(page).toHaveURL(new RegExp(`/posts/${post.id}$`));
});

test('offline, the place picker searches the venues that were seen', async ({
  page,
  context,
  diner,
  openAs,
}) => {
  const ana = await diner();
  for (const name of ['Phở Đức', 'Red Lantern']) await addVenue(ana, { name });
  await openAs(ana, '/compose');
  await button(page, /^Place/).click();
  await expect(button(page, /Red Lantern/)).toBeVisible();
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await context.setOffline(true);
  await button(page, /^Place/).click();
  await page.getByRole('textbox', { name: 'Search by name' }).fill('pho duc');
  await expect(button(page, /Red Lantern/)).toHaveCount(0);
  await screenshot(page, 'picker-offline');
  await button(page, /Phở Đức/).click();
  await expect(button(page, 'Place: Phở Đức')).toBeVisible();
});

test('check 7: an empty Following leads to Trending', async ({ page, diner, openAs }) => {
  await openAs(await diner());
  await page.getByRole('tab', { name: 'Following' }).click();
  await expect(page.getByText('Follow people to fill your feed')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'following-empty');
  await button(page, 'Go to Trending').click();
  await expect(page).toHaveURL(/trending/);
});

test('a follower likes, swipes and comments on a small phone', async ({ page, diner, openAs }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  const [ana, ben] = [await diner(), await diner()];
  const post = await publish(
    ana,
    await addVenue(ana, { name: 'Red Lantern' }),
    'Worth the queue',
    2,
  );
  await ben.call(api.follow, { params: ana });
  await openAs(ben, '/?segment=following');
  await expect(button(page, /100%.*Red Lantern|Red Lantern.*100%/)).toBeVisible();
  await page.getByRole('checkbox', { name: /^Like/ }).click();
  await expect(page.getByRole('checkbox', { name: 'Like. 1 like' })).toBeChecked();
  await expectAccessible(page);

  await button(page, '0 comments').click();
  await expect(page.getByText(/No comments yet/)).toBeVisible();
  const finger = await touchDown(page, { x: 300, y: 140 });
  await finger.moveBy(-260, 0);
  await finger.lift();
  await expect(page.getByText('2 / 2')).toBeVisible();
  await expectAccessible(page);

  // A browser has no keyboard of its own, so the window loses the height that one takes.
  await page.setViewportSize({ width: 375, height: 667 - 302 });
  const field = page.getByRole('textbox', { name: 'Add a comment' });
  const text = 'That looks wonderful. '.repeat(13).trim();
  await field.fill(text);
  await expect(field).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Send')).toBeInViewport({ ratio: 1 });
  await screenshot(page, 'comment-keyboard');
  await button(page, 'Send').click();
  await expect(field).toHaveValue('');
  await expect(page.getByText(text)).toBeInViewport();
  const [points, sent] = [page.getByText('+2 points'), page.getByText(text)];
  const toast = await points.boundingBox();
  expect(toast.y + toast.height).toBeLessThan((await sent.boundingBox()).y);
  expect(await ana.call(api.getPost, { params: post })).toMatchObject({
    likeCount: 1,
    commentCount: 1,
  });

  await page.setViewportSize({ width: 375, height: 667 });
  await button(page, /^Options for the comment/).click();
  await button(page, 'Delete comment').click();
  await button(page, /^Delete$/).click();
  await expect(page.getByText(/No comments yet/)).toBeVisible();
  await expect.poll(async () => (await ben.call(api.getMe)).points).toBe(0);
});
