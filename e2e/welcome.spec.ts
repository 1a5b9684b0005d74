import { expect, expectAccessible, PASSWORD, screenshot, test } from './support';

test('a link opens after sign-in, and signing out returns to Welcome', async ({
  page,
  diner,
  openAs,
}) => {
  const ana = await diner({ handle: 'ana' });
  const password = page.getByLabel('Password', { exact: true });
  await openAs(null, '/settings');
  await page.getByLabel('Email').fill(` ${ana.email.toUpperCase()} `);
  await password.fill('not the password');
  await password.press('Enter');
  await expect(page.getByText('The email or password is wrong.')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'welcome-refused');

  await password.fill(PASSWORD);
  await password.press('Enter');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');

  await page.getByRole('button', { name: 'Menu' }).click();
  await expect(page.getByRole('dialog', { name: 'Menu' })).toContainText('@ana');
  await expectAccessible(page);
  await screenshot(page, 'side-menu');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
});

test('sign-up names a taken handle, then leads on', async ({ page, diner, openAs }) => {
  await diner({ handle: 'ana' });
  await openAs(null);
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByLabel('Name').fill('Ana Costa');
  await page.getByLabel('Handle').fill('ANA');
  await expect(page.getByLabel('Handle')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await screenshot(page, 'welcome-sign-up');

  await page.getByLabel('Handle').fill('ana_costa');
  await page.getByLabel('Email').fill('costa@example.com');
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByRole('heading', { name: 'Your taste' })).toBeVisible();
});
