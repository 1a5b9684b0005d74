import { api, WANT_TO_TRY } from '@food/core';
import { addDish, addVenue, LISBON, metersNorth } from '../server/test/support/places';
import { recommend } from '../server/test/support/profiles';
import { rate } from '../server/test/support/reviews';
import { expect, expectAccessible, screenshot, test } from './support';
import { centreOf, touchDown } from './support/touch';

test.use({
  geolocation: { latitude: LISBON.lat, longitude: LISBON.lon },
  permissions: ['geolocation'],
});

const button = (page, name) => page.getByRole('button', { name });
const choice = (page, name) => page.getByRole('checkbox', { name, exact: true });
const bookmark = (page, name) => choice(page, `Want to try ${name}`);
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const wantToTry = { id: WANT_TO_TRY };

async function namesOn(diner, { id }) {
  const { items } = await diner.call(api.listEntries, { params: { id } });
  return items.map(({ name }) => name);
}

async function threePlaces(founder) {
  const place = (name, meters, cuisines) =>
    addVenue(founder, { name, cuisines, ...metersNorth(LISBON, meters) });
  return [
    await place('Taj da Ribeira', 180, ['indian']),
    await place('Taberna do Cais', 90, ['portuguese']),
    await place('Doce Rio', 700, ['thai']),
  ];
}

test('bookmarks gather on Want to try, offline too, and a visit moves one to Been', async ({
  page,
  context,
  diner,
  openAs,
}) => {
  const [ana, ben] = [await diner(), await diner({ handle: 'ben' })];
  const [taj, taberna, doce] = await threePlaces(ben);
  await ben.call(api.fillVenueGaps, { params: { id: taberna.id }, body: { hours: '24/7' } });
  await recommend(ben, doce, 'The custard tarts.');
  await recommend(ana, taberna, 'Sit by the water.');
  await rate(ana, await addDish(ben, doce, 'Pastel de nata'), 5);

  await openAs(ana);
  await bookmark(page, taj.name).last().click();
  await screenshot(page, 'lists-home');
  await button(page, 'Note or list').click();
  await button(page, 'Add a note on Want to try').click();
  await page.getByLabel('Note', { exact: true }).fill('Ask for it hot');
  await button(page, 'Save note').click();
  await expect(shown(page, '“Ask for it hot”')).toBeVisible();
  await screenshot(page, 'lists-save');
  await button(page, 'Done').click();

  await context.setOffline(true);
  await bookmark(page, taberna.name).last().click();
  await expect(shown(page, 'Saved on this phone')).toBeVisible();
  await expect(bookmark(page, taberna.name).last()).toBeChecked();
  await context.setOffline(false);
  await expect.poll(() => namesOn(ana, wantToTry)).toEqual([taj.name, taberna.name]);

  await page.goto('/search?type=people');
  await expect(button(page, /^Follow /)).toHaveCount(1);
  await screenshot(page, 'lists-people');
  await page.goto('/diners/ben?tab=recommendations');
  await bookmark(page, doce.name).click();
  await expect.poll(() => namesOn(ana, wantToTry)).toHaveLength(3);
  await screenshot(page, 'lists-theirs');

  await page.goto('/profile');
  await page.getByRole('tab', { name: /Recommendations/ }).click();
  await expect(button(page, '1 Been')).toBeVisible();
  await screenshot(page, 'lists-profile');
  await button(page, 'Share profile').click();
  await expect(page.getByRole('img', { name: /code to scan/ }).locator('path')).toBeVisible();
  await expect(shown(page, `/diners/${ana.handle}`)).toBeVisible();
  await screenshot(page, 'lists-code');
  await button(page, 'Close').last().click();

  await button(page, '3 Want to try').click();
  await expect(shown(page, 'From ben')).toBeVisible();
  await screenshot(page, 'lists-want-to-try');
  await expectAccessible(page);
  await choice(page, 'Open now').click();
  await choice(page, 'Nearest').click();
  await expect(button(page, /^Options for/)).toHaveCount(1);
  await expect(bookmark(page, taberna.name)).toBeVisible();

  await page.goto(`/venues/${taberna.id}`);
  await expect(choice(page, 'Want to try')).toBeChecked();
  await screenshot(page, 'lists-venue');
  await button(page, /^Rate/).first().click();
  await page.getByRole('radio', { name: /^4/ }).click();
  await screenshot(page, 'lists-offer');
  await button(page, 'Take off').click();
  await expect.poll(() => namesOn(ana, wantToTry)).toEqual([taj.name, doce.name]);
  await page.goto('/lists/been');
  await expect(shown(page, 'Pastel de nata, 5 stars')).toBeVisible();
  await expect(shown(page, 'You gave it 4')).toBeVisible();
  await expect(bookmark(page, taberna.name)).not.toBeChecked();
  await screenshot(page, 'lists-been');
});

test('a named list is made, filled, reordered, renamed, deleted and brought back', async ({
  page,
  diner,
  openAs,
}) => {
  const ana = await diner();
  const [taj, taberna, doce] = await threePlaces(ana);
  await ana.call(api.createList, { body: { name: 'Birthday dinners' } });
  await openAs(ana, `/lists/${WANT_TO_TRY}`);
  await expect(shown(page, 'Nothing to try yet')).toBeVisible();
  await screenshot(page, 'lists-empty');
  await page.goto('/lists');
  await button(page, 'New list').click();
  await page.getByLabel('Name', { exact: true }).fill('Porto');
  await button(page, 'Create list').click();
  await expect(shown(page, 'No places yet')).toBeVisible();
  const list = (await ana.call(api.ownLists)).items[1];
  for (const venue of [taj, taberna]) {
    await ana.call(api.saveEntry, { params: { id: list.id, venueId: venue.id } });
  }
  await button(page, 'Add a place').click();
  await button(page, doce.name).click();
  await expect(button(page, /^Options for/)).toHaveCount(3);

  const choose = async (action) => {
    await button(page, 'More options').click();
    await button(page, action).click();
  };
  await choose('Reorder');
  await button(page, `Move ${doce.name}`).click();
  await button(page, 'Move to top').click();
  await expect.poll(() => namesOn(ana, list)).toEqual([doce.name, taj.name, taberna.name]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const from = await centreOf(button(page, `Move ${taberna.name}`));
  const to = await centreOf(button(page, `Move ${taj.name}`));
  const finger = await touchDown(page, from);
  await page.waitForTimeout(400);
  await finger.moveBy(0, to.y - from.y);
  await screenshot(page, 'lists-reorder');
  await finger.lift();
  await expect.poll(() => namesOn(ana, list)).toEqual([doce.name, taberna.name, taj.name]);
  await button(page, 'Done').click();

  await choose('Rename');
  await page.getByLabel('Name', { exact: true }).fill('Porto in May');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Porto in May' })).toBeVisible();
  await choose('Delete list');
  await expect(button(page, /^Birthday dinners/)).toBeVisible();
  await expect(button(page, /^Porto in May/)).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(button(page, /^Porto in May/)).toContainText('3 places');
  await screenshot(page, 'lists-all');
});

test('an imported name becomes the place that is found for it', async ({ page, diner, openAs }) => {
  const ana = await diner();
  const [taj] = await threePlaces(ana);
  const entries = [{ name: 'Taj', note: 'Ask for it hot' }];
  await ana.call(api.importPlaces, { params: wantToTry, body: { entries } });
  await openAs(ana, `/lists/${WANT_TO_TRY}`);
  await button(page, 'Find or add Taj').click();
  await page.getByRole('dialog').getByText(taj.name).click();
  await expect(bookmark(page, taj.name).first()).toBeChecked();
  await expect(button(page, 'Find or add Taj')).toHaveCount(0);
  await expect(shown(page, '“Ask for it hot”')).toBeVisible();
  expect(await namesOn(ana, wantToTry)).toEqual([taj.name]);
});
