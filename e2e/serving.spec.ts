import { api } from '@food/core';
import { expect, test } from './support';

test.use({ sharesServer: true });

test('the server opens the app at any address, and keeps /v1 for the API', async ({
  page,
  request,
  openAs,
}) => {
  await openAs(null, '/no/such/screen');
  await expect(page).toHaveTitle(/./);
  await expect(page.locator('#root > *').first()).toBeAttached();

  const missing = await request.get('/v1/no-such-route');
  expect(missing.status()).toBe(404);
  expect((await missing.json()).error.code).toBe('not_found');
});

test('an admin command takes effect on the running community', async ({ moderator }) => {
  const account = await moderator();
  expect((await account.call(api.getMe)).role).toBe('moderator');
});
