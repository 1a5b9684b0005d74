import { api, fromValues } from '@food/core';
import { addDays } from 'date-fns';
import { afterEach, expect, test } from 'vitest';
import { sessions, users } from '../src/platform/db/schema';
import { PASSWORD, sharedCommunity } from './support/community';

const community = sharedCommunity();
afterEach(() => community.setTime(null));

const signIn = (email, password = PASSWORD) =>
  community.stranger.send(api.signIn, { body: { email, password } });

const signUp = (fields) =>
  community.stranger.send(api.signUp, {
    body: {
      email: 'new@example.com',
      password: PASSWORD,
      handle: 'newcomer',
      displayName: 'New',
      timeZone: 'UTC',
      ...fields,
    },
  });

const taste = (spicy) => ({
  ...fromValues([spicy, 1, 2, 3, 4, 5]),
  cuisines: ['thai'],
  dietary: [],
});

test('a new account has no taste until it saves one', async () => {
  const diner = await community.diner({ taste: null });
  expect(await diner.call(api.getMe)).toMatchObject({ taste: null, points: 0, tier: 'bronze' });
  await diner.call(api.saveTaste, { body: taste(0) });
  expect((await diner.call(api.getMe)).taste).toEqual(taste(0));
});

test('emails and handles are the same in any case', async () => {
  await community.diner({ handle: 'Ana_B', email: ' Ana@Example.com ' });
  expect((await signIn('ANA@example.com')).body.user.handle).toBe('Ana_B');
  expect((await signUp({ handle: 'ana_b' })).body.error.code).toBe('handle_taken');
  expect((await signUp({ email: 'ana@EXAMPLE.com' })).body.error.code).toBe('email_taken');
});

test('a wrong password and an unknown email get the same answer', async () => {
  const { email } = await community.diner();
  const wrong = await signIn(email, 'not the password');
  expect(wrong.status).toBe(401);
  expect(await signIn('nobody@example.com')).toEqual(wrong);
});

test('each bad field gets its own message', async () => {
  const bad = { email: 'x', password: 'short', handle: 'é', displayName: ' ' };
  const { status, body } = await signUp(bad);
  expect(status).toBe(422);
  expect(Object.keys(body.error.fields).sort()).toEqual(Object.keys(bad).sort());
});

test.each([
  ['+05:30', '+05:30', 'March 31'],
  ['GMT+05:30', '+05:30', 'March 31'],
  ['UTC-8', '-08:00', 'March 30'],
  ['Asia/Tokyo', 'Asia/Tokyo', 'March 31'],
  ['Etc/Unknown', 'UTC', 'March 30'],
  ['', 'UTC', 'March 30'],
  [undefined, 'UTC', 'March 30'],
])('a device whose zone is %j signs up, and lives in %s', async (timeZone, kept, purgeDay) => {
  community.setTime('2027-03-01T20:00:00Z');
  const diner = await community.diner({ timeZone });
  expect(await diner.call(api.getMe)).toMatchObject({ timeZone: kept, pointsToday: 0 });
  await diner.call(api.requestDeletion, { body: { confirm: 'DELETE' } });
  expect((await signIn(diner.email)).body.error.message).toContain(`${purgeDay}, 2027`);
});

test('neither tokens nor passwords are stored', async () => {
  const { token } = await community.diner();
  const { db } = community;
  const stored = JSON.stringify([await db.select().from(sessions), await db.select().from(users)]);
  expect(stored).toContain('$argon2id$');
  expect(stored).not.toContain(token);
  expect(stored).not.toContain(PASSWORD);
});

test('a sign-in lasts while it is used, and ends after 90 idle days or at sign-out', async () => {
  const [active, idle] = [await community.diner(), await community.diner()];
  community.setTime(addDays(new Date(), 60));
  await active.call(api.getMe);
  community.setTime(addDays(new Date(), 91));
  expect((await idle.send(api.getMe)).status).toBe(401);
  await active.call(api.signOut);
  expect((await active.send(api.getMe)).status).toBe(401);
});

test('a repeated key has one effect and the first answer', async () => {
  const diner = await community.diner();
  const save = (spicy, key) =>
    diner.send(api.saveTaste, { body: taste(spicy) }, { 'idempotency-key': key });
  const first = await save(1, 'a');
  await save(2, 'b');
  expect(await save(1, 'a')).toEqual(first);
  expect((await diner.call(api.getMe)).taste.spicy).toBe(2);
  expect((await save(3, 'a')).status).toBe(422);
});

test('OpenAPI describes every declared route', async () => {
  const { paths } = (await community.app.inject('/v1/openapi.json')).json();
  for (const { path, method, summary } of Object.values(api)) {
    const described = paths[`/v1${path.replace(/:(\w+)/g, '{$1}')}`]?.[method.toLowerCase()];
    expect(described?.summary, `${method} ${path}`).toBe(summary);
  }
});

test('verify reports a figure that is off', async () => {
  await community.diner();
  await community.db.update(users).set({ points: 7 });
  await expect(community.admin('verify')).rejects.toThrow('stored 7, counted 0');
  await community.db.update(users).set({ points: 0 });
});
