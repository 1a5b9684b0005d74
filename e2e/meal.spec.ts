import { api } from '@food/core';
import { addDish, addVenue, LISBON, metersNorth } from '../server/test/support/places';
import { plainJpeg } from '../server/test/support/posts';
import { expect, expectAccessible, screenshot, test } from './support';

test.use({
  geolocation: { latitude: LISBON.lat, longitude: LISBON.lon },
  permissions: ['geolocation'],
});

const DISHES = ['Mapo tofu', 'Braised pork', 'Water spinach'];
const TAGS = { spicy: 5, sweet: 1, savory: 4, sour: 2, richness: 3, adventurous: 0 };
const WORDS = 'Falls apart under the chopsticks.';

const button = (page, name) => page.getByRole('button', { name });
const card = (page, name) => page.getByRole('group', { name, exact: true });
const star = (page, name, count) => card(page, name).getByRole('radio', { name: `${count} star` });

async function redLantern(diner) {
  const cook = await diner();
  await addVenue(cook, { name: 'Aardvark Grill', ...metersNorth(LISBON, 900) });
  const place = { name: 'Red Lantern', cuisines: ['chinese'], ...metersNorth(LISBON, 20) };
  const venue = await addVenue(cook, place);
  const dishes = [];
  for (const name of DISHES) dishes.push(await addDish(cook, venue, name));
  return { cook, venue, dishes };
}

const menuOf = async (diner, { id }) => (await diner.call(api.getVenue, { params: { id } })).dishes;

async function choosePhoto(page, colour) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  const buffer = await plainJpeg(400, 300, colour);
  await (await chooser).setFiles({ name: 'dish.jpg', mimeType: 'image/jpeg', buffer });
}

/** Logs the three dishes and the place from "+", and gives the taps and keys that the page saw. */
async function logFromPlus(page, tags) {
  await page.evaluate(() => {
    window.effort = { pointerdown: 0, keydown: 0 };
    for (const type of Object.keys(window.effort)) {
      document.addEventListener(type, () => (window.effort[type] += 1), true);
    }
  });
  await button(page, 'Create').click();
  await button(page, /^Log a meal/).click();
  const places = page.getByRole('dialog').getByRole('button', { name: /Lantern|Grill/ });
  await expect(places).toHaveText([/Red Lantern/, /Aardvark Grill/]);
  await places.first().click();
  await star(page, 'Red Lantern', 5).click();
  for (const name of DISHES) {
    await button(page, `Add ${name}`).click();
    await star(page, name, 4).click();
    if (tags === TAGS && name === DISHES[0]) await button(page, `Tag its taste: ${name}`).click();
    for (const [taste, step] of Object.entries(tags)) {
      await card(page, name)
        .getByRole('radio', { name: new RegExp(`^${taste}\\w* ${step},`, 'i') })
        .click();
    }
  }
  await screenshot(page, `meal-${Object.keys(tags).length}-tags`);
  await button(page, 'Save meal · +20 points').click();
  await expect(page.getByRole('heading', { name: 'Meal saved' })).toBeVisible();
  return page.evaluate(() => window.effort);
}

test('three dishes and the place take at most 12 taps with stars alone', async ({
  page,
  diner,
  openAs,
}) => {
  const { venue } = await redLantern(diner);
  const ana = await diner();
  await openAs(ana);
  const { pointerdown, keydown } = await logFromPlus(page, {});
  expect(pointerdown).toBeLessThanOrEqual(12);
  expect([pointerdown, keydown]).toEqual([11, 0]);
  expect(await menuOf(ana, venue)).toMatchObject(DISHES.map(() => ({ avgRating: 4, tagCount: 0 })));

  await button(page, /^Recommend Red Lantern\?/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^(Add|Recommend)/ })
    .click();
  await expect(page.getByText("It's in your recommendations")).toBeVisible();
  expect((await ana.call(api.getMe)).points).toBe(25);
});

test('with all tags they take at most 32, and a companion is asked for the last', async ({
  page,
  diner,
  openAs,
}) => {
  const { cook, venue, dishes } = await redLantern(diner);
  const [ana, bruno] = [await diner(), await diner()];
  const tag = (taster, { id }) =>
    taster.call(api.rateDish, { params: { id }, body: { stars: 4, tasteTags: TAGS } });
  await Promise.all([tag(cook, dishes[2]), tag(bruno, dishes[2]), tag(cook, dishes[1])]);
  await openAs(ana);
  const { pointerdown, keydown } = await logFromPlus(page, TAGS);
  expect(pointerdown).toBeLessThanOrEqual(32);
  expect([pointerdown, keydown]).toEqual([30, 0]);
  expect((await menuOf(ana, venue)).map(({ tagCount }) => tagCount)).toEqual([3, 2, 1]);
  await expect(page.getByText('You unlocked the match for Water spinach')).toBeVisible();
  await expect(page.getByText('One tag short')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'meal-outcome');

  await button(page, 'Ask who was there').click();
  const link = await page.getByText(/\/meal\?/).innerText();
  await screenshot(page, 'meal-ask');
  await openAs(bruno, link);
  await expect(page.getByText(/asked how these tasted: Braised pork, Mapo tofu/)).toBeVisible();
  await screenshot(page, 'meal-asked');
  await button(page, 'Add Braised pork').click();
  await expect(page.getByText(/Yours is the third tag/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'meal-open');
});

test('a meal with photos and a new dish outlives a reload, and is sent once from the queue', async ({
  page,
  context,
  diner,
  openAs,
}) => {
  const { venue, dishes } = await redLantern(diner);
  const ana = await diner();
  await openAs(ana, `/meal?venueId=${venue.id}`);
  await star(page, 'Red Lantern', 2).click();
  await button(page, 'Add Braised pork').click();
  await star(page, 'Braised pork', 5).click();
  await button(page, 'Add a few words: Braised pork').click();
  await page.getByRole('textbox', { name: 'Your words on Braised pork' }).fill(WORDS);
  await button(page, 'Add a photo of Braised pork').click();
  await choosePhoto(page, 'sienna');
  await button(page, 'Another dish').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Grandma’s secret');
  await button(page, /^Add “Grandma/).click();
  await star(page, 'Grandma’s secret', 3).click();
  await button(page, 'Add a photo of Grandma’s secret').click();
  await choosePhoto(page, 'olive');
  await expect(button(page, 'Your photo of Grandma’s secret')).toBeVisible();

  await page.goto('/meal');
  await screenshot(page, 'meal-resume');
  await button(page, /^Go on with your meal at Red Lantern/).click();
  await button(page, /^Save meal/).click();
  await expect(page.getByRole('alert')).toContainText('secret: A photo needs a review');
  await screenshot(page, 'meal-photo');
  await button(page, 'Post the photos').click();
  await page.getByRole('switch', { name: 'Show my stars on the post' }).click();
  await page.getByRole('radio', { name: /^€€ / }).click();
  await expectAccessible(page);
  await screenshot(page, 'meal-extras');
  await context.setOffline(true);
  await button(page, 'Save meal · +35 points').click();
  await expect(page.getByText('Your meal is queued')).toBeVisible();
  expect(await menuOf(ana, venue)).toHaveLength(3);

  await context.setOffline(false);
  await expect.poll(async () => (await ana.call(api.getMe)).points, { timeout: 30_000 }).toBe(35);
  const pictured = (await menuOf(ana, venue)).filter(({ photoPath }) => photoPath);
  expect(pictured.map(({ name }) => name)).toEqual(['Braised pork', 'Grandma’s secret']);
  const { items } = await ana.call(api.userPosts, { params: { handle: ana.handle } });
  await page.goto(`/posts/${items[0].id}`);
  await expect(page.getByRole('img', { name: /^2 (out of 5 )?stars/ })).toBeVisible();
  await screenshot(page, 'meal-post');

  await page.goto(`/review?venueId=${venue.id}&dishId=${dishes[1].id}`);
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await button(page, /^Add photo/).click();
  await choosePhoto(page, 'gold');
  await expect(button(page, 'Photo 2 of 2')).toBeVisible();
  await screenshot(page, 'review-photos-form');
  await button(page, 'Save changes').click();
  await expect(page.getByText('Review updated')).toBeVisible();
  await page.goto(`/dishes/${dishes[1].id}`);
  await button(page, /^Rated/).click();
  await button(page, 'Tag its taste').click();
  await screenshot(page, 'rate-tags');
  await button(page, 'Close').last().click();
  await button(page, /^Photo 2 of 2 by/).scrollIntoViewIfNeeded();
  await screenshot(page, 'review-photos');
  await button(page, /^Photo 2 of 2 by/).click();
  await expect(page).toHaveURL(/\/photos\?/);
});
