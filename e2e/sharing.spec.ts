import { readFileSync } from 'node:fs';
import { api, WANT_TO_TRY } from '@food/core';
import { addVenue, metersNorth, PORTO } from '../server/test/support/places';
import { review, REVIEW_TEXT } from '../server/test/support/reviews';
import { expect, expectAccessible, PASSWORD, screenshot, test } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true });

function inPorto(founder, name, cuisine, meters, address = 'Rua das Flores 12') {
  const place = { city: PORTO.city, address, ...metersNorth(PORTO, meters) };
  return addVenue(founder, { name, cuisines: [cuisine], ...place });
}

test('an imported list grows, is shared, and is read signed out', async ({
  page,
  browser,
  diner,
  openAs,
}) => {
  const [ana, ben] = [await diner({ displayName: 'Ana Costa' }), await diner()];
  await inPorto(ben, 'Reitoria', 'steakhouse', 0);
  await inPorto(ben, 'Starbucks', 'coffee', 300, 'Rua Formosa 3');
  await inPorto(ben, 'Starbucks', 'coffee', 900, 'Praça da Batalha 8');
  const more = [
    await inPorto(ben, 'Red Lantern', 'chinese', 100),
    await inPorto(ben, 'Café Zaytun', 'middle_eastern', 200),
    await inPorto(ben, 'Phở Đức', 'vietnamese', 400),
  ];
  await ana.call(api.saveHomeCity, { body: { cityId: PORTO.id } });

  await openAs(ana, `/lists/${WANT_TO_TRY}`);
  await button(page, 'Import saved places').click();
  await expect(button(page, 'Choose a file')).toBeVisible();
  await screenshot(page, 'import-source');
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await choosing).setFiles('server/test/brought/Want to go.csv');
  await expect(shown(page, '1 of 3 found here')).toBeVisible();
  await screenshot(page, 'import-preview');
  await page.getByRole('button', { name: /2 possible places/ }).click();
  await screenshot(page, 'import-candidates');
  await page.getByRole('button', { name: /Rua Formosa 3/ }).click();
  await button(page, 'Save 3 places').click();
  await expect(shown(page, 'Added 3 places.')).toBeVisible();
  await expect(shown(page, 'Casa do Moinho Azul')).toBeVisible();

  const count = async () => (await ana.call(api.listCounts)).wantToTry;
  for (const [at, venue] of more.entries()) {
    await page.goto(`/venues/${venue.id}`);
    await page
      .getByRole('checkbox', { name: /^Want to try/ })
      .first()
      .click();
    await expect.poll(count).toBe(4 + at);
  }

  await page.goto(`/lists/${WANT_TO_TRY}/share`);
  await expect(shown(page, /1 entry that is only a name stays private/)).toBeVisible();
  await screenshot(page, 'share-preview');
  await button(page, 'Make the link').click();
  const url = await shown(page, /\/g\/[\w-]{22}$/).textContent();

  const stranger = await (await browser.newContext({ javaScriptEnabled: false })).newPage();
  await stranger.goto(url);
  await expect(stranger.getByRole('heading', { level: 2 })).toHaveText([
    'Reitoria',
    'Starbucks',
    ...more.map((venue) => venue.name),
  ]);
  await expect(stranger.locator('body')).toContainText(
    /5 picks by Ana Costa.*Book ahead, sit upstairs/s,
  );
  await expect(stranger.locator('body')).not.toContainText('Moinho');

  await openAs(ben, url);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
    await screenshot(page, `guide-page-${colorScheme}`);
  }
  await page.getByRole('link', { name: 'See how well they match your taste' }).click();
  await expect(page.getByRole('button', { name: /Why\? Reitoria/ })).toBeVisible();
  await screenshot(page, 'guide');
  await button(page, 'Copy to my lists').click();
  await expect(page.getByRole('heading', { name: `Want to try (@${ana.handle})` })).toBeVisible();

  await openAs(ana, `/lists/${WANT_TO_TRY}/share`);
  await button(page, 'Withdraw the link').click();
  await button(page, 'Withdraw').click();
  await expect(button(page, 'Make the link')).toBeVisible();
  expect((await stranger.reload()).status()).toBe(404);
  await stranger.context().close();

  await page.goto('/lists/recommendations/share');
  await button(page, 'Export').click();
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: /^KML/ }).click();
  expect(readFileSync(await (await downloading).path(), 'utf8')).toContain('<kml');
});

test('a stranger sees a shared place, and lands on it after signing up', async ({
  page,
  diner,
  openAs,
}) => {
  const ana = await diner();
  const venue = await inPorto(ana, 'Red Lantern', 'chinese', 0);
  await ana.call(api.fillVenueGaps, {
    params: { id: venue.id },
    body: { hours: 'Tu-Su 12:00-22:30' },
  });
  await review(ana, venue, { stars: 4 });

  await openAs(null, `/p/${venue.id}`);
  await expect(page.getByRole('heading', { name: '4.0 out of 5 from 1 rating' })).toBeVisible();
  await expect(page.locator('body')).not.toContainText(REVIEW_TEXT);
  await expectAccessible(page);
  await screenshot(page, 'venue-page');

  await page.getByRole('link', { name: 'See how well it matches your taste' }).click();
  await expect(shown(page, 'Red Lantern')).toBeVisible();
  await screenshot(page, 'welcome-place');
  await page.getByLabel('Name').fill('Rui');
  await page.getByLabel('Handle').fill('rui_new');
  await page.getByLabel('Email').fill('rui@example.com');
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Create account').click();
  await page.getByRole('checkbox', { name: 'Thai' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, REVIEW_TEXT).first()).toBeVisible();
  expect(page.url()).toContain(`/venues/${venue.id}`);
});
