import { api } from '@food/core';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { addFaults, FAULTS_PATH } from '../src/standin/faults';
import { openCommunity } from '../../server/test/support/community';

let community, address, ana;
beforeAll(async () => {
  community = await openCommunity();
  addFaults(community.app);
  address = await community.app.listen({ host: '127.0.0.1', port: 0 });
  ana = await community.diner();
});
afterEach(() => send('DELETE', FAULTS_PATH));
afterAll(() => community.close());

function send(method, path, body) {
  const headers = { authorization: `Bearer ${ana.token}`, 'content-type': 'application/json' };
  return fetch(address + path, { method, headers, body: JSON.stringify(body) });
}

const switchOn = (fault) => send('POST', FAULTS_PATH, fault);
const SWITCHES = '/me/notification-switches';

test('a refusal strikes its route alone, as often as asked', async () => {
  await switchOn({ route: 'GET /me', effect: 'refuse', status: 429, retryAfter: 7, times: 1 });
  expect((await send('GET', `/v1${SWITCHES}`)).status).toBe(200);
  const refused = await send('GET', '/v1/me?x=1');
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '7']);
  expect((await send('GET', '/v1/me')).status).toBe(200);
});

test.each([
  ['drop', 'like', true],
  ['lose-answer', 'reply', false],
])('%s breaks the connection; the switch for %s is then %s', async (effect, type, value) => {
  await switchOn({ route: `PATCH ${SWITCHES}`, effect });
  await expect(send('PATCH', `/v1${SWITCHES}`, { [type]: false })).rejects.toThrow();
  expect((await ana.call(api.notificationSwitches))[type]).toBe(value);
});

test('a delayed answer comes after one that was asked for later', async () => {
  await switchOn({ route: 'GET /me', effect: 'delay', ms: 1500 });
  const order = [];
  const paths = ['/me', SWITCHES];
  await Promise.all(paths.map((path) => send('GET', `/v1${path}`).then(() => order.push(path))));
  expect(order).toEqual([SWITCHES, '/me']);
});

test('a switch that makes no sense is refused with the reason', async () => {
  const answer = await switchOn({ route: 'posts(', effect: 'drop' });
  expect((await answer.json()).error.fields.route).toMatch(/POST \/posts/);
});

test('the ordinary server has no switches', async () => {
  const ordinary = await openCommunity();
  const payload = { route: '*', effect: 'refuse', status: 500 };
  const answer = await ordinary.app.inject({ method: 'POST', url: FAULTS_PATH, payload });
  const next = await ordinary.stranger.send(api.getMe);
  await ordinary.close();
  expect([answer.statusCode, next.status]).toEqual([404, 401]);
});
