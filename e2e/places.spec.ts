import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { api } from '@food/core';
import { addVenue, LISBON, metersNorth } from '../server/test/support/places';
import { plainJpeg } from '../server/test/support/posts';
import { expect, expectAccessible, screenshot, test } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

async function expectMapDrawn(page, credit) {
  const map = page.getByRole('img', { name: /^Map showing/ });
  await expect(map.locator('[aria-busy=false] canvas')).toBeVisible({ timeout: 30_000 });
  await expect(page.getByText(credit, { exact: true })).toBeVisible();
  await map.scrollIntoViewIfNeeded();
}

test.describe('at a position 100 m from a listed place', () => {
  const { lat, lon } = metersNorth(LISBON, 100);
  test.use({ geolocation: { latitude: lat, longitude: lon }, permissions: ['geolocation'] });

  test('check 11: the same name brings up "Already listed"', async ({ page, diner, openAs }) => {
    const listed = await addVenue(await diner(), { name: 'Café Zaytún' });
    await openAs(await diner(), '/add-place');
    await field(page, 'Name').fill('cafe zaytun');
    await button(page, 'Use my position').click();
    await expect(field(page, 'City')).toHaveValue('Lisbon');
    await expectAccessible(page);
    await screenshot(page, 'add-venue');

    await button(page, 'Add place').click();
    await expect(page.getByRole('heading', { name: 'Already listed' })).toBeVisible();
    await screenshot(page, 'add-venue-listed');
    await button(page, 'Open that place').click();
    await expect(page).toHaveURL(new RegExp(`/venues/${listed.id}`));
    await expectMapDrawn(page, 'Made with Natural Earth');
    await screenshot(page, 'map-world');

    await page.goBack();
    await button(page, 'Add place').click();
    await button(page, 'Mine is a different place').click();
    await expect(page.getByRole('heading', { name: 'cafe zaytun', exact: true })).toBeVisible();
    expect(page.url()).not.toContain(listed.id);
  });

  test('with geocoding down a place is typed, unverified, and its gaps are filled later', async ({
    page,
    diner,
    openAs,
  }) => {
    const ana = await diner({ cuisines: ['mexican'] });
    await page.route('**/v1/geocode?*', (route) =>
      route.fulfill({ status: 500, json: { error: { code: 'server_fault', message: 'Down' } } }),
    );
    await openAs(ana, '/add-place');
    await button(page, 'Add place').click();
    await expect(page.getByText('Fill this in.')).toHaveCount(3);
    await field(page, 'Location').fill('Rua Augusta');
    await expect(page.getByText('The search is not answering')).toBeVisible({ timeout: 15_000 });
    await screenshot(page, 'add-venue-failing');
    const typed = {
      Name: 'Tasca Nova',
      Address: 'Rua Augusta 9',
      City: 'lisboa',
      Country: 'Portugal',
    };
    for (const [name, text] of Object.entries(typed)) await field(page, name).fill(text);
    await page.getByRole('checkbox', { name: 'Vegan' }).click();
    await page.getByRole('button', { name: /^Add (a )?photo/ }).click();
    const choosing = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: /library/i }).click();
    await (
      await choosing
    ).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: await plainJpeg() });
    await expect(page.getByRole('button', { name: /^Photo 1/ })).toBeVisible();
    await button(page, 'Add place').click();

    await page.getByText('Location unverified', { exact: true }).scrollIntoViewIfNeeded();
    await screenshot(page, 'venue-gaps');
    await page.getByRole('button', { name: /^Add its cuisine/ }).click();
    await page.getByRole('checkbox', { name: 'Mexican' }).click();
    await screenshot(page, 'gap-cuisine');
    await button(page, 'Save').click();
    // The row that leaves moves the next one, which a click could miss.
    await expect(page.getByRole('button', { name: /^Add its cuisine/ })).toBeHidden();
    await page.getByRole('button', { name: /^Pin it on the map/ }).click();
    await button(page, 'Use my position').click();
    await expect(button(page, 'Pin it at your position')).toBeVisible();
    await screenshot(page, 'gap-pin');
    await button(page, 'Pin it at your position').click();
    await expect(page.getByRole('button', { name: /^Pin it on the map/ })).toBeHidden();

    const id = new URL(page.url()).pathname.split('/').pop();
    expect(await ana.call(api.getVenue, { params: { id } })).toMatchObject({
      city: 'Lisbon',
      lat,
      cuisines: ['mexican'],
      dietary: ['vegetarian', 'vegan'],
      photoPaths: [expect.any(String)],
      match: { percent: 100 },
    });
  });
});

const porto = join(process.env.TEST_DATA_DIR ?? '', 'osm', 'porto.osm.pbf');

test('in imported Porto, an address is found and streets lie under its pin', async ({
  page,
  diner,
  openAs,
  server,
}) => {
  test.skip(!existsSync(porto), 'TEST_DATA_DIR has no Porto extract');
  await server.admin('import-osm', porto);
  const ana = await diner();
  await openAs(ana, '/add-place?name=Tasca%20Nova');
  await field(page, 'Location').fill('Santa Catarina 779');
  const rough = /Rua de Santa Catarina 779, Porto.*Rough pin/;
  await expect(page.getByRole('button', { name: rough })).toBeVisible();
  await field(page, 'Location').fill('Mouzinho da Silveira 249');
  const exact = /Rua de Mouzinho da Silveira 249, Porto.*Exact address/;
  const result = page.getByRole('button', { name: exact });
  await expect(result).toBeVisible({ timeout: 20_000 });
  await screenshot(page, 'add-venue-search');
  await result.click();
  const tile = page.waitForResponse(
    (response) => response.url().includes('/map/tiles/') && response.status() === 200,
  );
  await button(page, 'Add place').click();
  await tile;
  await expectMapDrawn(page, '© OpenStreetMap contributors');
  await expectAccessible(page);
  await screenshot(page, 'map-streets');
});
