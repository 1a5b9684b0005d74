import { addDish, addVenue, metersNorth, PORTO } from '../server/test/support/places';
import { tagDish } from '../server/test/support/reviews';
import { expect, expectAccessible, screenshot, test } from './support';
import { expectListOnFirstScreen } from './support/home';

const shown = (page, text) => page.getByText(text).filter({ visible: true });
const button = (page, name) => page.getByRole('button', { name });

test.use({
  permissions: ['geolocation'],
  geolocation: { latitude: PORTO.lat, longitude: PORTO.lon },
});

test('on day one, the sliders lead to a place, a dish and its usual taste', async ({
  page,
  openAs,
  diner,
}) => {
  const ana = await diner({ taste: [4, 1, 4, 3, 3, 2], cuisines: ['portuguese', 'thai'] });
  const places = [];
  for (const [name, cuisine] of [
    ['Taj da Ribeira', 'indian'],
    ['Brasa Velha', 'barbecue'],
    ['Taberna do Cais', 'portuguese'],
    ['Casa de Siam', 'thai'],
  ]) {
    const pin = metersNorth(PORTO, 90 * (places.length + 1));
    places.push(await addVenue(ana, { ...PORTO, ...pin, name, cuisines: [cuisine] }));
  }
  const tags = Array(3).fill([4, 1, 4, 3, 2, 2]);
  await tagDish({ diner }, await addDish(ana, places[3], 'Tom yum'), tags);

  await openAs(ana, '/');
  await expect(shown(page, 'Tasted and a good match')).toBeVisible();
  await expectListOnFirstScreen(page);
  await expectAccessible(page);
  await screenshot(page, 'guide-home');
  await button(page, '40% estimate · Why? Taj da Ribeira').first().click();
  await expect(shown(page, 'Why Taj da Ribeira?')).toBeVisible();
  await screenshot(page, 'guide-why');
  await button(page, 'Add Indian to my cuisines').click();
  await expect(button(page, '100% estimate · Why? Taj da Ribeira').first()).toBeVisible();

  await button(page, /Ask for Vindaloo/).click();
  await expect(shown(page, /They may not be on the menu/)).toBeVisible();
  await button(page, 'They have it: Vindaloo').scrollIntoViewIfNeeded();
  await expectAccessible(page);
  await screenshot(page, 'guide-venue');
  await button(page, 'They have it: Vindaloo').click();
  await expect(button(page, 'They have it: Vindaloo')).toHaveCount(0);
  await button(page, 'Add a dish').click();
  await page.getByLabel('Dish name').fill('cha');
  await expect(button(page, /Chana masala/).last()).toBeVisible();
  await expect(shown(page, 'Add one from the dish guide')).toBeVisible();
  await screenshot(page, 'guide-names');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Chana masala/ })
    .click();
  await expect(shown(page, 'Not enough data').first()).toBeVisible();
  await shown(page, /From our dish guide/).scrollIntoViewIfNeeded();
  await screenshot(page, 'guide-dish');

  await page.goto('/search');
  await button(page, 'Hot').click();
  await expect(shown(page, 'Usually hot: Piri-piri chicken').first()).toBeVisible();
  await screenshot(page, 'guide-mood');
});
