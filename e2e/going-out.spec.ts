import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { api } from '@food/core';
import { addDish, addVenue, PORTO } from '../server/test/support/places';
import { expect, expectAccessible, importCity, screenshot, test } from './support';
import { clockSettings } from './support/servers';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const porto = join(process.env.TEST_DATA_DIR ?? '', 'osm', 'porto.osm.pbf');
const HERE = { lat: 41.1445, lon: -8.6125 };
const LUNCHTIME = '2027-01-13T13:00:00Z';

test.describe('on an Android phone in imported Porto', () => {
  test.skip(!existsSync(porto), 'TEST_DATA_DIR has no Porto extract');
  test.use({
    geolocation: { latitude: HERE.lat, longitude: HERE.lon },
    serverSettings: clockSettings(LUNCHTIME),
    permissions: ['geolocation'],
    userAgent: 'Mozilla/5.0 (Linux; Android 15) Chrome/140.0.0.0 Mobile Safari/537.36',
  });

  test('three taps lead from Home to directions for an open place nearby', async ({
    page,
    diner,
    openAs,
    server,
  }) => {
    const ana = await diner({ cuisines: ['portuguese'] });
    await importCity(server, porto, ana);
    const query = { ...HERE, openAt: 'now' };
    const [first] = (await ana.call(api.forYou, { query })).items;
    await page.clock.install({ time: LUNCHTIME });
    await page.addInitScript(() => {
      window.open = (address) => void (window.handedOver = address);
    });
    await openAs(ana, '/');
    await expect(page.getByText('Hours not known').first()).toBeVisible({ timeout: 20_000 });
    await screenshot(page, 'porto-home');

    await page.getByRole('checkbox', { name: 'Open now' }).click();
    await page
      .getByRole('button', { name: first.name })
      .filter({ hasText: 'Open' })
      .first()
      .click();
    await button(page, 'Directions').click();

    const venue = await ana.call(api.getVenue, { params: first, query: HERE });
    expect(venue.open).toBe('open');
    expect(venue.distanceMeters).toBeLessThan(1000);
    expect(await page.evaluate(() => window.handedOver)).toContain(`geo:${venue.lat},${venue.lon}`);
    await screenshot(page, 'porto-venue');
    await page.getByRole('button', { name: /^Open (until|24)/, expanded: false }).click();
    await expect(page.getByText(/^From OpenStreetMap · Local time/)).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'porto-week');
  });
});

test.describe('in the sample', () => {
  test.use({ sample: true });

  test('a creator drags the pin on made-up streets', async ({ page, diner, openAs }) => {
    const ana = await diner();
    const { id, lat } = await addVenue(ana, { pinRough: true });
    await openAs(ana, `/venues/${id}`);
    await page.getByText('Pinned roughly').scrollIntoViewIfNeeded();
    await expect(page.locator('[aria-busy=false] canvas')).toBeVisible({ timeout: 30_000 });
    await screenshot(page, 'rough-pin');
    await button(page, 'Move pin').click();
    await expect(button(page, 'Save the pin')).toBeDisabled();
    await expect(page.locator('[aria-busy=false] canvas:visible')).toBeVisible({ timeout: 30_000 });
    await expect(page.getByText('Made-up streets').last()).toBeVisible();
    await page.mouse.move(150, 250);
    await page.mouse.down();
    await page.mouse.move(150, 330, { steps: 4 });
    await page.mouse.up();
    await expect(button(page, 'Save the pin')).toBeEnabled();
    await screenshot(page, 'move-pin');
    await button(page, 'Save the pin').click();
    await expect(page.getByText('Pin moved')).toBeVisible();
    const moved = await ana.call(api.getVenue, { params: { id } });
    expect(moved.pinRough).toBe(false);
    expect(moved.lat).toBeGreaterThan(lat);
  });
});

test("a diner's suggestion shows once a moderator approves it", async ({
  page,
  diner,
  moderator,
  openAs,
}) => {
  const { lat, lon, city } = PORTO;
  const { id } = await addVenue(await diner(), { name: 'Taberna do Cais', lat, lon, city });
  await openAs(await diner(), `/venues/${id}`);
  await button(page, 'More options').click();
  await button(page, 'Suggest a change').click();
  await button(page, 'Set the hours for each day').click();
  await page.getByRole('switch', { name: 'Monday' }).click();
  await page.getByRole('textbox', { name: 'Monday opens' }).fill('0');
  await page.getByRole('textbox', { name: 'Monday closes' }).fill('24');
  await button(page, 'Use for every day').click();
  await expectAccessible(page);
  await screenshot(page, 'suggest-hours');
  await page.getByRole('textbox', { name: 'Website' }).fill('example.com');
  await screenshot(page, 'suggest-facts');
  await button(page, 'Send to the moderators').click();
  await expect(page.getByText('Sent to the moderators')).toBeVisible();
  await expect(page.getByText('Hours not known')).toBeVisible();

  await openAs(await moderator(), '/moderation?tab=suggestions');
  await expect(page.getByText('Website: example.com')).toBeVisible();
  await screenshot(page, 'suggestion-case');
  await button(page, 'Approve change').click();
  await button(page, 'Approve').click();
  await expect(page.getByText('Change approved')).toBeVisible();
  await page.goto(`/venues/${id}`);
  await expect(button(page, 'Open 24 hours')).toBeVisible();
  await expect(button(page, 'Website')).toBeVisible();
});

test('a place gets its hours and price, loses a dish and a twin, and closes down', async ({
  page,
  diner,
  moderator,
  openAs,
}) => {
  const ana = await diner();
  const venue = await addVenue(ana, { name: 'Taberna do Cais' });
  const twin = await addVenue(ana, { name: 'Cais Velho' });
  const mistake = await addDish(ana, venue, 'Bacalau');
  await addDish(ana, twin, 'Polvo');
  const confirm = async (shot, label) => {
    const choice = page.getByRole('dialog').getByRole('button', { name: label, exact: true });
    await expect(choice).toBeVisible();
    await screenshot(page, shot);
    await choice.click();
  };

  await openAs(ana, `/venues/${venue.id}`);
  await page.getByRole('button', { name: /^Add its hours/ }).click();
  await page.getByRole('switch', { name: 'Monday' }).click();
  await page.getByRole('textbox', { name: 'Monday opens' }).fill('0');
  await page.getByRole('textbox', { name: 'Monday closes' }).fill('24');
  await button(page, 'Use for every day').click();
  await confirm('gap-hours', 'Save');
  await expect(button(page, 'Open 24 hours')).toBeVisible();
  await page.getByRole('button', { name: /^Say what it costs/ }).click();
  await expect(page.getByText(/Moderate/)).toBeVisible();
  await screenshot(page, 'gap-price');
  await page.getByText(/Moderate/).click();
  await expect(page.getByText(/^You said: .*Moderate/)).toBeVisible();

  await page.getByText(mistake.name).first().click();
  await button(page, 'Remove this dish').click();
  await confirm('remove-dish', 'Remove');
  await expect(page).toHaveURL(new RegExp(`/venues/${venue.id}$`));
  await expect(page.getByText(mistake.name, { exact: true })).toHaveCount(0);

  await openAs(await moderator(), `/venues/${twin.id}`);
  await button(page, 'More options').click();
  await button(page, 'Merge into another place').click();
  await page
    .getByRole('dialog')
    .getByRole('searchbox')
    .or(page.getByRole('textbox'))
    .fill('taberna');
  await page.getByRole('dialog').getByText(venue.name).click();
  await confirm('merge', 'Merge');
  await expect(page).toHaveURL(new RegExp(`/venues/${venue.id}$`));
  await expect(page.getByText('Polvo').first()).toBeVisible();

  await button(page, 'More options').click();
  await button(page, 'It has closed down').click();
  await confirm('closure', 'Yes');
  await expect(page.getByText(/^This place has closed down/)).toBeVisible();
  await expect(button(page, 'Directions')).toHaveCount(0);
  await screenshot(page, 'closed-down');

  await page.goto(`/venues/${venue.id}/edit/dishes`);
  await button(page, 'Clear dishes that diners added').click();
  await confirm('clear-dishes', 'Clear them');
  await expect(page.getByText('1 dish removed')).toBeVisible();
  await expect(page.getByText('Polvo')).toHaveCount(0);
});
