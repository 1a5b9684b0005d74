import { expect, expectAccessible, screenshot, test } from './support';

test.use({
  sample: true,
  geolocation: { latitude: 38.72, longitude: -9.14 },
  permissions: ['geolocation'],
});

test('a newcomer sees the sample ranked, searches it, and the operator removes it', async ({
  page,
  diner,
  openAs,
  server,
}) => {
  test.slow();
  const ana = await diner({ taste: [4, 1, 4, 2, 3, 4], cuisines: ['chinese'] });
  await openAs(ana, '/');
  await expect(page.getByText('Dishes for you')).toBeVisible();
  await expect(page.getByText('Mapo tofu').first()).toBeVisible();
  await screenshot(page, 'sample-home');

  await openAs(ana, '/search');
  await expect(page.getByText(/^\d+ places$/).first()).toBeVisible();
  await screenshot(page, 'search-browse');
  await page.getByLabel('Search by name').fill('pho duc');
  await expect(page.getByText('Phở Đức Nhỏ')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'search');

  await server.admin('remove-sample');
  await server.admin('verify');
  await page.getByLabel('Search by name').fill('lantern');
  await expect(page.getByText('Nothing found')).toBeVisible();
});
