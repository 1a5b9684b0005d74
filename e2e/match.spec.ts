import { api } from '@food/core';
import { addDish, addVenue, LISBON, metersNorth, PORTO } from '../server/test/support/places';
import { REVIEW_TEXT, tagDish } from '../server/test/support/reviews';
import { expect, expectAccessible, PASSWORD, screenshot, test } from './support';

const all = (value) => Array(6).fill(value);
const thrice = (tags) => [tags, tags, tags];
const inLisbon = {
  geolocation: { latitude: LISBON.lat, longitude: LISBON.lon },
  permissions: ['geolocation'],
};

// On Home, a rail above the list may show the same place.
const badge = (page, name) => page.getByRole('button', { name: `Why? ${name}` }).last();
const shown = (page, text) => page.getByText(text).filter({ visible: true });

async function openWhy(page, name, title) {
  await badge(page, name).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('heading', { name: title })).toBeVisible();
  return sheet;
}

async function close(sheet) {
  await sheet.getByRole('button', { name: 'Close' }).click();
  await expect(sheet).toBeHidden();
}

test('check 1: a new account must set its taste, and Save waits for a cuisine', async ({
  page,
  diner,
  openAs,
}) => {
  const ana = await diner({ taste: null });
  const venue = await addVenue(ana, { name: 'Baan Thai' });
  const panel = { diner };
  await tagDish(panel, await addDish(ana, venue, 'Jungle curry'), thrice([5, 3, 3, 3, 3, 3]));
  await tagDish(panel, await addDish(ana, venue, 'Sticky rice'), thrice([0, 4, 3, 3, 3, 3]));
  await openAs(null);
  await page.getByLabel('Email').fill(ana.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();

  const save = page.getByRole('button', { name: 'Save' });
  await expect(page.getByRole('heading', { name: 'Your taste' })).toBeVisible();
  await expect(save).toBeDisabled();
  const preview = page.getByRole('status').filter({ hasText: 'Your best match' });
  await expect(preview).toContainText(/Jungle curry.*93%/);
  await expectAccessible(page);

  const spicy = page.getByRole('slider', { name: 'Spicy' });
  await spicy.press('Home');
  await expect(spicy).toHaveAttribute('aria-valuetext', '0 of 5: Plain buttered pasta');
  await expect(preview).toContainText(/Sticky rice.*97%/);
  await page.getByRole('slider', { name: 'Sweet' }).tap({ position: { x: 255, y: 38 } });
  await expect(preview).toContainText('100%');
  const sour = await page.getByRole('slider', { name: 'Sour' }).boundingBox();
  await page.mouse.move(sour.x + 190, sour.y + 38);
  await page.mouse.down();
  await page.mouse.move(sour.x + 70, sour.y + 44, { steps: 5 });
  await page.mouse.up();

  await page.getByRole('checkbox', { name: 'Halal' }).click();
  await expect(preview).toContainText('Not confirmed halal');
  await screenshot(page, 'taste-needs');
  await expect(save).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Thai' }).click();
  await save.click();

  await expect(page.getByText('Where do you eat?')).toBeVisible();
  expect((await ana.call(api.getMe)).taste).toMatchObject({
    spicy: 0,
    sweet: 4,
    sour: 1,
    cuisines: ['thai'],
    dietary: ['halal'],
  });
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Lisbon/ }).click();
  await expect(
    page.getByText('Without your location, places are ranked within Lisbon'),
  ).toBeVisible();
  await expect(badge(page, 'Baan Thai')).toHaveText('50% capped');
  expect((await ana.call(api.getMe)).homeCity.name).toBe('Lisbon');
});

test('check 2: all 5s against three tags of all 3s shows 60%', async ({ page, diner, openAs }) => {
  const ana = await diner({ taste: all(5) });
  const dish = await addDish(ana, await addVenue(ana), 'Green curry');
  await tagDish({ diner }, dish, [[3, 3, 3, 3, 1, 3], [3, 3, 3, 3, 5, 3], all(3)]);
  await openAs(ana, `/dishes/${dish.id}`);

  await expect(badge(page, 'Green curry')).toHaveText('60% match · Why?');
  await expect(page.getByText('From 3 tasters, who are split on richness.')).toBeVisible();
  await expectAccessible(page);
  const sheet = await openWhy(page, 'Green curry', 'Why 60%?');
  await sheet.getByRole('button', { name: 'Show the sum' }).click();
  await expect(sheet.getByRole('img', { name: /the dish 3.0, you 5, costs 6.7$/ })).toHaveCount(6);
  await expectAccessible(page);

  await sheet.getByRole('button', { name: 'Adjust my taste' }).click();
  await page.getByRole('slider', { name: 'Spicy' }).press('ArrowLeft');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Your taste' })).toBeHidden();
  expect(await page.getByText('60%').count()).toBe(0);
  await expect(badge(page, 'Green curry')).toHaveText('63% match · Why?');
});

test('check 3: two tags show "Not enough data", and the third unlocks the match', async ({
  page,
  diner,
  openAs,
}) => {
  const ana = await diner({ taste: all(5) });
  const venue = await addVenue(ana);
  const dish = await addDish(ana, venue, 'Red bean buns');
  await tagDish({ diner }, dish, [all(3), all(3)]);
  await openAs(ana, `/venues/${venue.id}`);
  await page.getByRole('button', { name: /^Red bean buns.*yours unlocks it/ }).click();

  await expect(page.getByRole('heading', { name: 'How it tastes' })).toBeVisible();
  await expect(badge(page, 'Red bean buns')).toHaveText('Not enough data');
  await expect(shown(page, '% match')).toHaveCount(0);
  await expectAccessible(page);

  const sheet = await openWhy(page, 'Red bean buns', 'Why no match yet?');
  await sheet.getByRole('button', { name: 'Review and tag it' }).click();
  await page.getByRole('radio', { name: /^4 stars/ }).click();
  await page.getByLabel('Your review').fill(REVIEW_TEXT);
  for (const dimension of ['Spicy', 'Sweet', 'Savory', 'Sour', 'Richness', 'Adventurous']) {
    await page.getByRole('radio', { name: `${dimension} 3` }).click();
  }
  await page.getByRole('button', { name: 'Publish review' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(badge(page, 'Red bean buns')).toHaveText('60% match · Why?');
});

test.describe('with a position', () => {
  test.use(inLisbon);

  test('every kind of badge says what it is, and why', async ({ page, diner, openAs }) => {
    const ana = await diner({ taste: [0, 1, 4, 2, 3, 2], dietary: ['nut-free'] });
    const place = (name, meters, more) =>
      addVenue(ana, { name, ...metersNorth(LISBON, meters), dietary: ['nut-free'], ...more });
    const panel = { diner };
    const lantern = await place('Red Lantern', 400);
    await tagDish(panel, await addDish(ana, lantern, 'Mapo tofu'), thrice([5, 1, 4, 2, 3, 2]));
    await tagDish(panel, await addDish(ana, lantern, 'Noodles'), thrice([1, 1, 4, 2, 3, 3]));
    await place('Casa Nova', 250, { kind: 'cafe' });
    const satay = await place('Satay House', 900, { dietary: [] });
    await tagDish(panel, await addDish(ana, satay, 'Satay'), thrice([0, 1, 4, 2, 3, 2]));
    await openAs(ana);

    await expect(badge(page, 'Casa Nova')).toHaveText('100% estimate');
    await expect(badge(page, 'Red Lantern')).toHaveText('92%');
    await expect(badge(page, 'Satay House')).toHaveText('50% capped');
    await expect(badge(page, 'Mapo tofu')).toHaveText('83%');
    await expect(page.getByRole('button', { name: /^Mapo tofu/ })).toContainText(
      'Much hotter than you like',
    );
    await expect(page.getByRole('button', { name: /^Red Lantern/ }).last()).toContainText(
      /400\sm.*Order: Noodles/,
    );
    await expect(page.getByText('Nut-free not confirmed')).toHaveCount(1);
    await expect(page.getByText('Satay', { exact: true })).toHaveCount(0);
    await expectAccessible(page);

    let sheet = await openWhy(page, 'Casa Nova', 'Why 100%?');
    await expect(sheet).toContainText('It rests on cuisine alone');
    await close(sheet);
    sheet = await openWhy(page, 'Satay House', 'Why 50%?');
    await expect(sheet).toContainText('Nut-free not confirmed, so 100 is capped at 50');
    await close(sheet);
    sheet = await openWhy(page, 'Red Lantern', 'Why 92%?');
    await expect(sheet).toContainText('Mapo tofu is much hotter than you like.');
    await expect(sheet).toContainText('Its 2 tasted dishes match you from 83% to 93%');
    await expect(sheet).not.toContainText('×');
    await screenshot(page, 'match-why-plain');
    await sheet.getByRole('button', { name: 'Show the sum' }).click();
    await expect(sheet).toContainText('0.7 × 88, the mean of 93 and 83');
    await expect(sheet).toContainText('91.6, rounded · 6 taste tags on 2 dishes');
    await expectAccessible(page);
    await screenshot(page, 'match-why');
    await close(sheet);

    await page.getByRole('checkbox', { name: 'Tasted only' }).click();
    await page.reload();
    await expect(badge(page, 'Red Lantern')).toBeVisible();
    await expect(badge(page, 'Casa Nova')).toBeHidden();
    await page.getByRole('button', { name: /^Filters/ }).click();
    await page.getByRole('checkbox', { name: 'Cafés' }).click();
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.getByRole('button', { name: 'Clear filters' }).click();

    await page
      .getByRole('button', { name: /^Red Lantern/ })
      .last()
      .click();
    await expect(
      page.getByText('Lists nut-free options (from a diner)').filter({ visible: true }).first(),
    ).toBeVisible();
    await expect(page.getByRole('button', { name: /Why\? (Noodles|Mapo tofu)/ })).toHaveText([
      '93%',
      '83%',
    ]);
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Add a dish' }).click();
    await page.getByLabel('Dish name').fill('  MAPO   tofu');
    await expect(
      page.getByRole('dialog').getByRole('button', { name: /^Mapo tofu/ }),
    ).toBeVisible();
    await expect(page.getByRole('button', { name: /^Add “/ })).toBeHidden();
    await page.getByLabel('Dish name').fill('Bánh bao');
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Add “Bánh bao”' }).click();
    await expect(page.getByRole('heading', { name: 'Bánh bao' })).toBeVisible();
  });

  test('far from any venue, a city is offered, and its list keeps its place', async ({
    page,
    diner,
    openAs,
  }) => {
    const ana = await diner();
    for (let number = 1; number <= 45; number += 1) {
      const pin = metersNorth(PORTO, 500 + number * 20);
      await addVenue(ana, { ...PORTO, ...pin, name: `Tasca ${number}` });
    }
    await openAs(ana);
    await expect(page.getByText('No places within 25 km yet')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Add a place' })).toBeVisible();
    await page.getByRole('button', { name: /^Porto/ }).click();
    await expect(badge(page, 'Tasca 2').first()).toBeVisible();

    const last = page.getByRole('button', { name: /^Tasca 45/ });
    await page.mouse.move(195, 500);
    await expect(async () => {
      await page.mouse.wheel(0, 1500);
      await expect(last).toBeInViewport({ timeout: 300 });
    }).toPass();
    await page.route('**/v1/venues/*', () => undefined);
    await last.click();
    await expect(page.getByRole('heading', { name: 'Tasca 45' })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(last).toBeInViewport();
    await page.getByRole('tab', { name: 'Trending' }).click();
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(last).toBeInViewport();
    expect((await ana.call(api.getMe)).homeCity).toBeNull();
  });
});
