import { api } from '@food/core';
import { addMinutes, addSeconds } from 'date-fns';
import { afterAll, afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { readAccountSettings } from '../../src/platform/account-settings';
import { PASSWORD, sharedCommunity } from '../support/community';
import { postgresUrl } from '../support/database';
import { queueOnDiner } from '../support/lock-queue';
import { startMailServer } from '../support/mail-server';

const NEW = 'a new secret';
const PATIENCE = { timeout: 60_000 };

const mail = await startMailServer();
const community = sharedCommunity(mail.settings);
afterAll(mail.stop);
afterEach(() => community.setTime(null));

const signIn = (email, password) =>
  community.stranger.send(api.signIn, { body: { email, password } });
const ask = (email) => community.stranger.send(api.requestPasswordReset, { body: { email } });
const redeem = (email, code, newPassword = NEW) =>
  community.stranger.send(api.resetPassword, { body: { email, code, newPassword } });
const change = (diner, currentPassword, newPassword = NEW) =>
  diner.send(api.changePassword, { body: { currentPassword, newPassword } });

async function mailedCode(email) {
  const before = mail.codesFor(email).length;
  await ask(email);
  await expect.poll(() => mail.codesFor(email), PATIENCE).toHaveLength(before + 1);
  return mail.codesFor(email).at(-1);
}

function useMailSettings(settings) {
  const { account } = community.services.settings;
  const before = account.mail;
  account.mail = settings;
  onTestFinished(() => void (account.mail = before));
}

describe('changing', () => {
  test('needs the current password, keeps this sign-in, and ends the others and a code', async () => {
    const diner = await community.diner();
    const other = { authorization: `Bearer ${(await signIn(diner.email, PASSWORD)).body.token}` };
    const code = await mailedCode(diner.email);
    expect((await change(diner, 'a guess')).body.error.fields).toHaveProperty('currentPassword');
    expect((await diner.send(api.getMe, {}, other)).status).toBe(200);

    expect((await change(diner, PASSWORD)).status).toBe(200);
    expect((await diner.send(api.getMe)).status).toBe(200);
    expect((await diner.send(api.getMe, {}, other)).status).toBe(401);
    expect((await signIn(diner.email, PASSWORD)).status).toBe(401);
    expect((await signIn(diner.email, NEW)).status).toBe(200);
    expect((await redeem(diner.email, code)).status).toBe(422);
  });

  test('the operator gives a random one, which ends the sign-ins', async () => {
    const diner = await community.diner();
    const [line] = await community.admin('reset-password', diner.handle);
    expect((await diner.send(api.getMe)).status).toBe(401);
    expect((await signIn(diner.email, line.split(' ').at(-1))).status).toBe(200);
  });
});

describe('a mailed code', () => {
  test('works once, however it is typed, and ends every sign-in', async () => {
    const { email, send } = await community.diner();
    const code = await mailedCode(email);
    const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
    expect((await redeem(email.toUpperCase(), typed)).status).toBe(200);
    expect((await redeem(email, code, 'yet another')).status).toBe(422);
    expect((await send(api.getMe)).status).toBe(401);
    expect((await signIn(email, NEW)).status).toBe(200);
  });

  test('is answered alike for an email with and without an account', async () => {
    const { email } = await community.diner();
    expect(await ask('nobody@example.com')).toEqual(await ask(email));
    await expect.poll(() => mail.codesFor(email), PATIENCE).toHaveLength(1);
    expect(await redeem('nobody@example.com', '00000000')).toEqual(await redeem(email, '00000000'));
    expect(mail.codesFor('nobody@example.com')).toEqual([]);
  });

  test("does not open another person's account", async () => {
    const [ana, rui] = [await community.diner(), await community.diner()];
    const [code] = [await mailedCode(ana.email), await mailedCode(rui.email)];
    expect((await redeem(rui.email, code)).status).toBe(422);
  });

  test.each([
    [4, 200],
    [5, 422],
  ])('after %d wrong tries at once answers %d', async (length, status) => {
    const { email } = await community.diner();
    const code = await mailedCode(email);
    await Promise.all(Array.from({ length }, () => redeem(email, '00000000')));
    expect((await redeem(email, code)).status).toBe(status);
  });

  test('lasts 15 minutes', async () => {
    const { email } = await community.diner();
    const start = new Date();
    community.setTime(start);
    const code = await mailedCode(email);
    community.setTime(addMinutes(start, 15));
    expect((await redeem(email, code)).status).toBe(422);
    community.setTime(addSeconds(start, 15 * 60 - 1));
    expect((await redeem(email, code)).status).toBe(200);
  });

  test('is replaced by the next one', async () => {
    const { email } = await community.diner();
    const first = await mailedCode(email);
    community.setTime(addMinutes(new Date(), 1));
    const second = await mailedCode(email);
    expect((await redeem(email, first)).status).toBe(422);
    expect((await redeem(email, second)).status).toBe(200);
  });

  test('is refused to everyone alike where the server sends no mail', async () => {
    const { email } = await community.diner();
    useMailSettings(null);
    expect((await ask(email)).body.error.code).toBe('no_mail');
    expect(await ask('nobody@example.com')).toEqual(await ask(email));
    expect((await community.stranger.call(api.getService)).sendsMail).toBe(false);
  });

  test('goes to another machine only over TLS, and a failure is logged and not shown', async () => {
    const remote = readAccountSettings({ SMTP_URL: 'smtp://mail.example.com', MAIL_FROM: 'a@b.c' });
    // The options that a remote server gets, tried on the local one.
    const smtpUrl = mail.settings.SMTP_URL + new URL(remote.mail.smtpUrl).search;
    useMailSettings({ ...remote.mail, smtpUrl });
    const fault = new Promise((resolve) => (community.services.logFault = resolve));
    const { email } = await community.diner();
    expect((await ask(email)).status).toBe(200);
    expect((await fault).code).toBe('ETLS');
    expect(mail.codesFor(email)).toEqual([]);
  });
});

describe.runIf(postgresUrl)('at the same moment', () => {
  test('one code sets one password', async () => {
    const diner = await community.diner();
    const code = await mailedCode(diner.email);
    const answers = await queueOnDiner(community, diner, [
      () => redeem(diner.email, code),
      () => redeem(diner.email, code, 'yet another'),
    ]);
    expect(answers.map(({ status }) => status)).toEqual([200, 422]);
  });

  test.each([
    ['change it', (diner) => change(diner, PASSWORD, 'yet another'), 422],
    ['sign in', (diner) => signIn(diner.email, PASSWORD), 401],
  ])('the old password cannot %s behind a reset', async (_, useOld, status) => {
    const diner = await community.diner();
    const code = await mailedCode(diner.email);
    const [, late] = await queueOnDiner(community, diner, [
      () => redeem(diner.email, code),
      () => useOld(diner),
    ]);
    expect(late.status).toBe(status);
    expect((await signIn(diner.email, NEW)).status).toBe(200);
  });
});
