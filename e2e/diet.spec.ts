import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { api } from '@food/core';
import { ownedVenue } from '../server/test/support/owners';
import { addDish, PORTO } from '../server/test/support/places';
import { rate, tagDish } from '../server/test/support/reviews';
import { expect, expectAccessible, PASSWORD, importCity, screenshot, test } from './support';
import { expectListOnFirstScreen } from './support/home';

const porto = join(process.env.TEST_DATA_DIR ?? '', 'osm', 'porto.osm.pbf');
const TAGS = Array(3).fill(Array(6).fill(3));
const UNKNOWN = 'Not confirmed vegan or nut-free';
const UNFIT =
  /prawn|chicken|lamb|pork|sardine|octopus|oyster|crab|salmon|burger|bifana|tonkotsu|pastor|almond|ricotta|tiramisu|cacio|diavola|nata|phở bò|shakshouka|francesinha/i;

const shown = (page, text) => page.getByText(text).filter({ visible: true });
const button = (page, name) => page.getByRole('button', { name });
const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true });

async function joinAsVegan(page, city) {
  await button(page, 'Create an account').click();
  await page.getByLabel('Name').fill('Vera');
  await page.getByLabel('Handle').fill('vera');
  await page.getByLabel('Email').fill('vera@example.com');
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Create account').click();
  for (const name of ['Vegan', 'Nut-free', 'Portuguese']) await checkbox(page, name).click();
  const preview = page.getByRole('status').filter({ hasText: 'Your best match' });
  await expect(preview).toContainText(UNKNOWN);
  await expect(preview).not.toContainText(UNFIT);
  await button(page, 'Save').click();
  await button(page, new RegExp(`^${city}`)).click();
}

/** Nothing on Home is unfit or confirmed, and neither is the dish that it leads to. */
async function followFirstSuggestion(page, name) {
  const tiles = button(page, new RegExp(UNKNOWN)).filter({ hasNotText: 'Order:' });
  await expect(tiles.first()).toBeVisible();
  await expect(shown(page, 'Places for you')).toBeVisible();
  await expect(button(page, /Why\?/).nth(await tiles.count())).toBeAttached();
  const dishes = (await tiles.allInnerTexts()).map(
    (text) =>
      /Ask for (.*)/.exec(text)?.[1].replace('Veggie burger', '') ??
      text.replace(/^\W*/, '').split('\n')[0],
  );
  const orders = await page.getByText(/^Order:/).allInnerTexts();
  expect([...dishes, ...orders].filter((text) => UNFIT.test(text))).toEqual([]);
  expect(orders.filter((text) => !text.includes(UNKNOWN))).toEqual([]);
  await expect(page.getByText(/Usually has|, says /)).toHaveCount(0);
  await screenshot(page, `diet-${name}-home`);
  await expectListOnFirstScreen(page);
  await tiles.first().click();
  await expect(shown(page, 'If it matters to your health, ask the staff.')).toBeVisible();
  await expect(shown(page, UNKNOWN).first()).toBeVisible();
  await expect(page.getByText(/Usually has|, says /)).toHaveCount(0);
  await expectAccessible(page);
}

test.describe('in the sample', () => {
  test.use({ sample: true });

  test('a vegan with a nut allergy is offered nothing unfit', async ({ page, openAs }) => {
    await openAs(null);
    await joinAsVegan(page, 'Lisbon');
    await followFirstSuggestion(page, 'sample');
  });
});

test('in imported Porto, a vegan with a nut allergy is offered nothing unfit', async ({
  page,
  openAs,
  diner,
  server,
}) => {
  test.skip(!existsSync(porto), 'TEST_DATA_DIR has no Porto extract');
  const local = await diner();
  await importCity(server, porto, local);
  const query = { cityId: PORTO.id, dietary: 'vegan' };
  const { items } = await local.call(api.forYou, { query });
  const pages = await Promise.all(
    items.map(({ id }) => local.call(api.getVenue, { params: { id } })),
  );
  const venue = pages.find(({ dietaryOnly }) => dietaryOnly === null);
  for (const name of ['Francesinha', 'Salada com nozes', 'Sopa de legumes']) {
    await tagDish({ diner }, await addDish(local, venue, name), TAGS);
  }
  await openAs(null);
  await joinAsVegan(page, 'Porto');
  await followFirstSuggestion(page, 'porto');
  await page.goto(`/venues/${venue.id}`);
  await expect(
    shown(page, /lists vegetarian and vegan options \(from OpenStreetMap\)/),
  ).toBeVisible();
  await expect(button(page, /^Salada com nozes/)).toContainText('Usually has nuts');
});

test("an owner's flags and a diner's report reach a vegetarian's menu", async ({
  page,
  openAs,
  diner,
  moderator,
}) => {
  const people = { diner };
  const { owner, venue } = await ownedVenue(people, await moderator(), { dietary: ['vegetarian'] });
  const dishes = [];
  for (const name of ['Shakshouka', 'Couscous', 'Flatbread', 'Garlic prawns']) {
    dishes.push(await addDish(owner, venue, name));
    await tagDish(people, dishes.at(-1), TAGS);
  }
  await openAs(owner, `/venues/${venue.id}`);
  await button(page, 'Confirm dietary options').click();
  await expectAccessible(page);
  await screenshot(page, 'diet-confirm');
  await button(page, 'Confirm as the owner').click();
  await expect(shown(page, /vegetarian options \(from the owner\)/)).toBeVisible();
  await page.goto(`/dishes/${dishes[0].id}`);
  await button(page, 'Set dietary flags').click();
  await checkbox(page, 'Vegetarian').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Vegetarian, says the owner')).toBeVisible();

  const vegetarian = await diner({ dietary: ['vegetarian'] });
  await rate(vegetarian, dishes[1], 4);
  await openAs(vegetarian, `/dishes/${dishes[1].id}`);
  await checkbox(page, 'Vegetarian').click();
  await expect(checkbox(page, 'Vegetarian')).toBeChecked();
  await screenshot(page, 'diet-report');
  await page.goto(`/venues/${venue.id}`);
  await expect(button(page, /^Shakshouka/)).toContainText('Vegetarian, says the owner');
  await expect(button(page, /^Couscous/)).toContainText('Vegetarian, says a diner');
  await expect(button(page, /^Flatbread/)).toContainText('Not confirmed vegetarian');
  await expect(button(page, /^Garlic prawns/)).toContainText('Usually has shellfish');
  await button(page, /^Garlic prawns/).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await expect(shown(page, 'Probably not for you')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'diet-menu');
});
