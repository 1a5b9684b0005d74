import { readFile } from 'node:fs/promises';
import { api } from '@food/core';
import { strFromU8, unzipSync } from 'fflate';
import { freePorts } from '../server/test/support/free-port';
import { startIdentityProvider } from '../server/test/support/identity-provider';
import { startMailServer } from '../server/test/support/mail-server';
import { addVenue } from '../server/test/support/places';
import { plainJpeg } from '../server/test/support/posts';
import { expect, expectAccessible, PASSWORD, screenshot, test } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

/** The notification switches arrive late, and push the account's rows down. */
async function expectSettings(page) {
  await expect(page.getByRole('switch', { name: 'New followers' })).toBeVisible();
}

/** A server whose operator has set up mail, a provider, terms and a contact. */
const configured = test.extend({
  mail: async ({}, provide) => {
    const mail = await startMailServer();
    await provide(mail);
    await mail.stop();
  },
  provider: async ({}, provide) => {
    const provider = await startIdentityProvider();
    await provide(provider);
    await provider.stop();
  },
  serverSettings: async ({ mail, provider }, provide) => {
    const [port] = await freePorts();
    await provide({
      ...mail.settings,
      ...provider.settings,
      OIDC_PROVIDERS: 'local',
      PORT: port,
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      TERMS_URL: `${provider.url}/terms`,
      PRIVACY_URL: `${provider.url}/privacy`,
      CONTACT_EMAIL: 'help@example.com',
    });
  },
});

test('check 12: typing DELETE signs out, and the posts leave the feeds of others', async ({
  page,
  diner,
  openAs,
  server,
}) => {
  const [ana, rui] = [await diner({ handle: 'ana' }), await diner({ handle: 'rui' })];
  const venue = await addVenue(ana);
  const photoPaths = [await ana.upload(await plainJpeg())];
  await ana.call(api.createPost, {
    body: { venueId: venue.id, caption: 'Last lunch', photoPaths },
  });
  await rui.call(api.follow, { params: { handle: 'ana' } });
  const openFeed = async () => {
    await openAs(rui);
    await page.getByRole('tab', { name: 'Following' }).click();
  };
  await openFeed();
  await expect(page.getByText('Last lunch')).toBeVisible();

  await openAs(ana, '/settings');
  await expectSettings(page);
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^food-discovery-ana-[\d-]{10}\.zip$/);
  const archive = unzipSync(await readFile(await download.path()));
  expect(Object.keys(archive)).toEqual(['data.json', expect.stringMatching(/^photos.+webp$/)]);
  expect(JSON.parse(strFromU8(archive['data.json']))).toMatchObject({
    posts: [{ caption: 'Last lunch', venue: venue.name }],
  });

  await button(page, 'Delete my account and data').click();
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await expectAccessible(page);
  await screenshot(page, 'delete-dialog');
  await button(page, 'Delete my account').click();
  await expect(heading(page, 'Welcome back')).toBeVisible();
  await expect(page.getByText(/^Your account is being deleted/)).toBeVisible();
  await screenshot(page, 'deleted');
  expect((await rui.call(api.followingFeed)).items).toEqual([]);

  await page.getByLabel('Email').fill(ana.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Keep your account?')).toBeVisible();
  await screenshot(page, 'keep-account');
  await button(page, 'Go on with the deletion').click();
  await button(page, 'Forgot your password?').click();
  await expect(page.getByText(/^Ask whoever runs 127\.0\.0\.1/)).toBeVisible();
  await expect(page.getByText(/^Continue with/)).toHaveCount(0);
  await screenshot(page, 'reset-no-mail');

  await server.admin('purge-account', 'ana');
  await openFeed();
  await expect(page.getByText('Follow people to fill your feed')).toBeVisible();
  await expect(page.getByText('Last lunch')).toHaveCount(0);
});

configured(
  'a provider signs a newcomer up, and later brings the account back from deletion',
  async ({ page, openAs, provider, otherOrigins }) => {
    otherOrigins.add(provider.url);
    provider.claims = { sub: 'ana', name: 'Ana Costa' };
    await openAs(null, '/settings');
    provider.refuseNext('server_error');
    await button(page, 'Continue with Local ID').click();
    await expect(page.getByText('That sign-in did not go through.')).toBeVisible();
    await expect(button(page, 'Continue with Local ID')).toBeVisible();
    await screenshot(page, 'welcome-providers');

    await button(page, 'Continue with Local ID').click();
    await expect(page.getByLabel('Name')).toHaveValue('Ana Costa');
    await expect(page).toHaveURL('/settings');
    await expect(page.getByRole('link', { name: 'Terms of use' })).toBeVisible();
    await page.getByLabel('Handle').fill('ana');
    await expectAccessible(page);
    await screenshot(page, 'choose-handle');
    await page.getByLabel('Handle').press('Enter');
    await page.getByRole('checkbox', { name: 'Thai' }).click();
    await page.getByRole('button', { name: /^Save/ }).click();

    await expectSettings(page);
    await expect(page.getByRole('button', { name: /Contact us.*help@example.com/ })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Change password' })).toHaveCount(0);
    const opening = page
      .context()
      .waitForEvent('request', (request) => /privacy$/.test(request.url()));
    await button(page, 'Privacy policy').click();
    expect((await opening).url()).toBe(`${provider.url}/privacy`);

    await button(page, 'Delete my account and data').click();
    await page.getByLabel('Type DELETE to confirm').fill('DELETE');
    await button(page, 'Delete my account').click();
    await button(page, 'Continue with Local ID').click();
    await button(page, 'Keep my account').click();
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  },
);

configured(
  'a mailed code sets a new password, and Settings changes it and the address',
  async ({ page, diner, openAs, mail, stranger }) => {
    const ana = await diner({ handle: 'ana' });
    await openAs(null, '/settings');
    await expect(button(page, 'Continue with Local ID')).toBeVisible();
    await page.getByLabel('Email').fill(ana.email);
    await button(page, 'Forgot your password?').click();
    await expect(button(page, 'Send code')).toBeVisible();
    await screenshot(page, 'reset-ask');
    await button(page, 'Send code').click();
    await expect.poll(() => mail.codesFor(ana.email)).toHaveLength(1);

    const newPassword = page.getByLabel('New password');
    await page.getByLabel('Code', { exact: true }).fill('00000000');
    await newPassword.fill('a new secret');
    await newPassword.press('Enter');
    await expect(page.getByText(/^That code is wrong/)).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'reset-code');
    await page.getByLabel('Code', { exact: true }).fill(mail.codesFor(ana.email)[0].toLowerCase());
    await newPassword.press('Enter');
    await expectSettings(page);
    expect((await ana.send(api.getMe)).status).toBe(401);

    await page.getByRole('button', { name: 'Change password' }).click();
    await page.getByLabel('Current password').fill(PASSWORD);
    await newPassword.fill('yet another one');
    await newPassword.press('Enter');
    await expect(page.getByText('That is not your current password.')).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'change-password');
    await page.getByLabel('Current password').fill('a new secret');
    await newPassword.press('Enter');
    await expectSettings(page);

    const email = 'ana.costa@example.com';
    await page.getByRole('button', { name: /^Email address.*Not confirmed/ }).click();
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await page.getByLabel('Current password').fill('yet another one');
    await screenshot(page, 'email-ask');
    await button(page, 'Send code').click();
    await expect(page.getByText(/^We sent a code/)).toBeVisible();
    await page.getByLabel('Code', { exact: true }).fill(mail.codesFor(email)[0]);
    await expectAccessible(page);
    await screenshot(page, 'email-code');
    await button(page, 'Confirm address').click();
    await expect(page.getByText(`${email} · Confirmed`)).toBeVisible();

    const { token } = await stranger.call(api.signIn, {
      body: { email, password: 'yet another one' },
    });
    const body = { currentPassword: 'yet another one', newPassword: PASSWORD };
    await stranger.call(api.changePassword, { body }, { authorization: `Bearer ${token}` });
    await page.reload();
    await expect(page.getByText(/^You were signed out, perhaps/)).toBeVisible();
    await screenshot(page, 'signed-out');
  },
);
