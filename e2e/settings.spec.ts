import { api } from '@food/core';
import { expect, expectAccessible, screenshot, test } from './support';

test('a follow rings the bell, opens the follower, and can be switched off', async ({
  page,
  diner,
  openAs,
}) => {
  const ana = await diner({ handle: 'ana' });
  const follow = async (details) =>
    (await diner(details)).call(api.follow, { params: { handle: 'ana' } });
  await follow({ handle: 'bruno', displayName: 'Bruno' });

  await openAs(ana);
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  const row = page.getByRole('button', { name: 'Bruno started following you' });
  await expect(row).toContainText('New');
  await expectAccessible(page);
  await row.click();
  await expect(page).toHaveURL(/diners\/bruno/);
  await page.goBack();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();

  await page.goto('/settings');
  await page.getByRole('switch', { name: 'New followers' }).click();
  await expect.poll(async () => (await ana.call(api.notificationSwitches)).follow).toBe(false);
  await follow({ handle: 'carla' });
  expect(await ana.call(api.unreadNotifications)).toEqual({ count: 0 });
});

test('Settings chooses a home city, shows the credits, and signs out', async ({
  page,
  diner,
  openAs,
}) => {
  const ana = await diner();
  await openAs(ana, '/settings');
  await page.getByRole('button', { name: /Home city/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('searchbox')
    .or(page.getByRole('dialog').getByRole('textbox'))
    .fill('porto');
  await page
    .getByRole('button', { name: /^Porto.*Portugal/ })
    .first()
    .click();
  await expect(page.getByRole('button', { name: /Home city.*Porto/ })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'settings');

  await page.getByRole('button', { name: 'Credits' }).click();
  await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();
  await screenshot(page, 'credits');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('Email')).toBeVisible();
  await expect.poll(async () => (await ana.send(api.getMe)).status).toBe(401);
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toMatch(/session|cache/);
});
