import { hash } from 'node:crypto';
import { api } from '@food/core';
import { OAuth2Server } from 'oauth2-mock-server';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openCommunity } from './support/community';

const provider = new OAuth2Server();
const mails = [];
const smtp = new SMTPServer({
  authOptional: true,
  disableReverseLookup: true,
  disabledCommands: ['STARTTLS'],
  onData: (stream, _, done) => {
    stream.toArray().then((chunks) => {
      mails.push(Buffer.concat(chunks).toString());
      done();
    }, done);
  },
});
let community;

beforeAll(async () => {
  await provider.issuer.keys.generate('RS256');
  await provider.start(0, '127.0.0.1');
  provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  community = await openCommunity({
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'food@example.com',
    PUBLIC_URL: 'http://127.0.0.1:4000',
    OIDC_PROVIDERS: 'local',
    OIDC_LOCAL_ISSUER: provider.issuer.url,
    OIDC_LOCAL_CLIENT_ID: 'food',
    OIDC_LOCAL_CLIENT_SECRET: 'secret',
  });
});

afterAll(async () => {
  await community.close();
  await provider.stop();
  smtp.close();
});

test('a first social sign-in picks a handle, and its code works once, for its own app', async () => {
  const { stranger, app } = community;
  const verifier = 'v'.repeat(43);
  const { url } = await stranger.call(api.startSocialSignIn, {
    body: { provider: 'local', client: 'phone', challenge: hash('sha256', verifier) },
  });
  const callback = new URL((await fetch(url, { redirect: 'manual' })).headers.get('location'));
  const back = (await app.inject(callback.pathname + callback.search)).headers.location;
  expect(back).toMatch(/^fooddiscovery:\/\/signed-in\?code=/);

  const code = new URL(back).searchParams.get('code');
  const finish = (more) =>
    stranger.send(api.finishSocialSignIn, { body: { code, verifier, ...more } });
  const newcomer = { handle: 'social', displayName: 'Social', timeZone: 'UTC' };
  expect((await finish({ ...newcomer, verifier: 'w'.repeat(43) })).status).toBe(422);
  expect((await finish({})).body.error.code).toBe('handle_needed');
  expect((await finish(newcomer)).body.user.handle).toBe('social');
  expect((await finish({})).status).toBe(422);
});

test('a mailed code sets a password once, and ends the sign-ins', async () => {
  const { stranger } = community;
  const { email, send } = await community.diner();
  const ask = (address) => stranger.send(api.requestPasswordReset, { body: { email: address } });
  expect(await ask('nobody@example.com')).toEqual(await ask(email));
  await expect.poll(() => mails.length, { timeout: 60_000 }).toBe(1);

  const code = /password is (\w{8})/.exec(mails[0])[1].toLowerCase();
  const body = { email, code, newPassword: 'a new secret' };
  await stranger.call(api.resetPassword, { body });
  expect((await stranger.send(api.resetPassword, { body })).status).toBe(422);
  expect((await send(api.getMe)).status).toBe(401);
  await stranger.call(api.signIn, { body: { email, password: 'a new secret' } });
});
