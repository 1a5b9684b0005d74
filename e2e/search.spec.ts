import { addDish, addVenue, PORTO } from '../server/test/support/places';
import { expect, expectAccessible, screenshot, test } from './support';

const LONG_NAME =
  'The Very Long Table of Aunt Giuseppina and Her Eleven Hungry Nephews at the Harbour';

test.use({ viewport: { width: 320, height: 640 } });

test('names are found as people type them, filtered, and opened', async ({
  page,
  diner,
  openAs,
}) => {
  const ana = await diner();
  await diner({
    handle: 'wojtek_with_20_chars',
    displayName: 'Wojciech Łukasiewicz-Brzęczyszczykiewicz',
  });
  for (const name of ["Ben's", '駅前ラーメン本店', 'Phở Đức', 'Łódź'])
    await addVenue(ana, { name });
  const { lat, lon, city } = PORTO;
  const table = await addVenue(ana, { name: LONG_NAME, cuisines: ['italian'], lat, lon, city });
  await addDish(ana, table, 'Tagliatelle with a ragù that has simmered since the early morning');
  const field = page.getByLabel('Search by name');
  const shown = (text: string) => page.getByText(text, { exact: true });
  const tap = (role: 'button' | 'tab', name: string | RegExp) =>
    page.getByRole(role, { name }).click();

  await openAs(ana, '/search');
  await expect(shown('In the mood for')).toBeVisible();
  await screenshot(page, 'search-begin');
  // Neighbours differ in their results, so that none passes on the one before it.
  for (const [typed, found] of [
    ["Ben's", "Ben's"],
    ['ラーメン', '駅前ラーメン本店'],
    ['Ben’s', "Ben's"],
    ['pho duc', 'Phở Đức'],
    ['bens', "Ben's"],
    [`%_'"🍕`, 'Nothing found'],
    ['lodz', 'Łódź'],
    ['x'.repeat(101), 'Use at most 100 characters.'],
    ['guiseppina', LONG_NAME],
  ]) {
    await field.fill(typed);
    await expect(shown(found)).toBeVisible();
  }
  await expectAccessible(page);
  await screenshot(page, 'search-long');

  await tap('button', 'Filters');
  await page.getByRole('checkbox', { name: 'At a time' }).click();
  await expectAccessible(page);
  await screenshot(page, 'search-filters');
  await page.getByRole('checkbox', { name: 'Greek' }).click();
  await tap('button', 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shown('Nothing found')).toBeVisible();
  await screenshot(page, 'search-filtered');
  await tap('button', 'Clear filters');
  await field.fill('');
  await tap('button', /^Italian/);
  await expect(page.getByRole('button', { name: 'Italian, remove this filter' })).toBeVisible();
  await expect(shown(LONG_NAME)).toBeVisible();

  await tap('tab', 'People');
  await field.fill('lukasiewcz');
  await expect(page.getByText('@wojtek_with_20_chars')).toBeVisible();
  await screenshot(page, 'search-people');

  await tap('tab', 'Dishes');
  await field.fill('ragu');
  await expect(page.getByText(/^Tagliatelle/)).toBeVisible();
  await screenshot(page, 'search-dish');
  await page.getByText(/^Tagliatelle/).click();
  await expect(page).toHaveURL(/\/dishes\//);
});
