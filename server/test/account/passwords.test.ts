import { spawnSync } from 'node:child_process';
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

describe('an address', () => {
  const request = (diner, email, password?) =>
    diner.send(api.requestEmailCode, { body: { email, password } });
  const confirm = (diner, code) => diner.send(api.confirmEmail, { body: { code } });

  test('is confirmed by its code, which survives a lost answer and no more than five tries', async () => {
    const diner = await community.diner();
    expect((await diner.call(api.getMe)).emailConfirmed).toBe(false);
    await request(diner, diner.email);
    for (let tries = 0; tries < 5; tries++) await confirm(diner, '00000000');
    expect((await confirm(diner, mail.codesFor(diner.email)[0])).status).toBe(422);
    await request(diner, diner.email);
    const code = mail.codesFor(diner.email)[1];
    expect((await confirm(await community.diner(), code)).status).toBe(422);
    expect((await confirm(diner, code)).body.emailConfirmed).toBe(true);
    expect((await confirm(diner, code)).status).toBe(200);
  });

  test('is changed with the password and a code, and the old one is told and opens nothing', async () => {
    const [diner, other] = [await community.diner(), await community.diner()];
    const next = `new.${diner.email}`;
    const resetCode = await mailedCode(diner.email);
    expect((await request(diner, next)).body.error.fields).toHaveProperty('password');
    expect((await request(diner, other.email, PASSWORD)).body.error.code).toBe('email_taken');
    await request(diner, next, PASSWORD);
    await request(other, next, PASSWORD);
    expect((await signIn(next, PASSWORD)).status).toBe(401);

    const [mine, theirs] = mail.codesFor(next);
    expect((await confirm(diner, mine)).body).toMatchObject({ email: next, emailConfirmed: true });
    expect(mail.mails.at(-1)).toMatchObject({
      to: diner.email,
      text: expect.stringContaining('changed'),
    });
    expect((await confirm(other, theirs)).body.error.code).toBe('email_taken');
    expect((await signIn(next, PASSWORD)).status).toBe(200);
    expect((await signIn(diner.email, PASSWORD)).status).toBe(401);
    expect((await redeem(next, resetCode)).status).toBe(422);
  });

  test('stays when the password changes before the code is used', async () => {
    const diner = await community.diner();
    await request(diner, `new.${diner.email}`, PASSWORD);
    await change(diner, PASSWORD);
    expect((await confirm(diner, mail.codesFor(`new.${diner.email}`)[0])).status).toBe(422);
  });

  test.each([
    ['mira@xn--bcher-kva.example', 'mira@bücher.example'],
    ['noor@Bücher.example', 'noor@xn--bcher-kva.example'],
  ])('%s is also %s', async (email, other) => {
    const { id } = await community.diner({ email });
    expect((await signIn(other, PASSWORD)).body.user.id).toBe(id);
    await expect(community.diner({ email: other })).rejects.toThrow('has an account');
  });

  test('that was stored in its ASCII spelling is found by the other', async () => {
    const { id } = await community.diner();
    await community.db.execute(
      `update users set email = 'old@xn--bcher-kva.example' where id = '${id}'`,
    );
    expect((await signIn('old@bücher.example', PASSWORD)).body.user.id).toBe(id);
    await expect(community.diner({ email: 'old@bücher.example' })).rejects.toThrow(
      'has an account',
    );
  });

  const { stdout: pem } = spawnSync('openssl', [
    ...'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -keyout -'.split(' '),
    ...['-subj', '/CN=test', '-addext', 'subjectAltName=IP:127.0.0.1'],
  ]);
  test.runIf(pem?.length).each(['smtp', 'smtps'])(
    'gets its code by %s over TLS, and only from a server that is trusted',
    async (scheme) => {
      const secure = await startMailServer({ key: pem, cert: pem, secure: scheme === 'smtps' });
      onTestFinished(secure.stop);
      const smtpUrl = `${secure.settings.SMTP_URL.replace('smtp', scheme)}?requireTLS=true`;
      const settings = { from: 'food@example.com', smtpUrl };
      useMailSettings(settings);
      community.services.logFault = () => undefined;
      const diner = await community.diner();
      expect((await request(diner, diner.email)).body.error.code).toBe('mail_failed');
      settings.smtpUrl += `&tls.ca=${encodeURIComponent(pem.toString())}`;
      expect((await request(diner, diner.email)).status).toBe(200);
      expect(secure.mails).toMatchObject([{ to: diner.email, secure: true }]);
    },
  );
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
