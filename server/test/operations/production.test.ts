import { api } from '@food/core';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { RATE_RULES } from '../../src/http/rate-rules';
import { openCommunity, PASSWORD } from '../support/community';

const PROXY = '10.0.0.1';
let community;
let logged;

beforeAll(async () => {
  community = await openCommunity({ TRUST_PROXY: PROXY, RATE_LIMITS: 'on' });
  await community.app.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(() => community.close());
beforeEach(() => {
  logged = [];
  vi.spyOn(console, 'log').mockImplementation((line) => logged.push(line));
});
afterEach(() => vi.restoreAllMocks());

/** Requests as the proxy passes them on for a client. */
function from(client, token?) {
  return ({ method, path }, payload?, more = {}) =>
    community.app.inject({
      method,
      url: `/v1${path}`,
      payload,
      remoteAddress: PROXY,
      headers: {
        'x-forwarded-for': client,
        'x-forwarded-proto': 'https',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      ...more,
    });
}

async function signUp(client, handle) {
  const email = `${handle}@example.com`;
  const body = { handle, email, password: PASSWORD, displayName: handle, timeZone: 'UTC' };
  return { email, token: (await from(client)(api.signUp, body)).json().token };
}

async function statuses(times, send) {
  const seen = new Set();
  for (let time = 0; time < times; time += 1) seen.add((await send(time)).statusCode);
  return [...seen];
}

describe('behind a proxy', () => {
  test('only HTTPS that the declared proxy vouches for is served, besides /health', async () => {
    const plain = await from('192.0.2.1')(api.getMe, undefined, { headers: {} });
    const aroundIt = await from('192.0.2.1')(api.getMe, undefined, { remoteAddress: '192.0.2.1' });
    expect([plain, aroundIt].map((reply) => reply.json().error.code)).toEqual([
      'https_required',
      'https_required',
    ]);
    expect((await community.app.inject('/health')).statusCode).toBe(200);
  });

  test('answers carry the security headers, refusals too', async () => {
    const { headers, statusCode } = await from('192.0.2.1')(api.getMe);
    expect(statusCode).toBe(401);
    expect(headers).toMatchObject({
      'strict-transport-security': 'max-age=31536000',
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
      'referrer-policy': 'no-referrer',
    });
    expect(headers['access-control-allow-origin']).toBeUndefined();
  });
});

describe('rate limits', () => {
  test('every rule covers a route that exists', () => {
    const routes = Object.entries(community.app.swagger().paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    );
    // The OpenAPI page leaves out the public pages.
    if (community.app.hasRoute({ method: 'GET', url: '/g/:token' })) routes.push('GET /g/:token');
    expect(RATE_RULES.filter((rule) => !routes.some((route) => rule.routes.test(route)))).toEqual(
      [],
    );
  });

  test('guessing a password stops the guesser, and neither the café nor the diner elsewhere', async () => {
    const cafe = '198.51.100.1';
    const [ana, rui] = [await signUp(cafe, 'ana'), await signUp(cafe, 'rui')];
    const guess = (email) => from(cafe)(api.signIn, { email, password: 'wrong guess' });
    expect(await statuses(10, () => guess(ana.email))).toEqual([401]);

    const refused = await guess(` ${ana.email.toUpperCase()}`);
    expect(refused.statusCode).toBe(429);
    expect(refused.json().error.message).toBe('Too many requests. Try again in 15 minutes.');
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(800);
    // Refused tries do not count against the account either.
    expect(await statuses(100, () => guess(ana.email))).toEqual([429]);

    const signIn = (client, { email }) => from(client)(api.signIn, { email, password: PASSWORD });
    expect(await statuses(12, () => signIn(cafe, rui))).toEqual([200]);
    expect((await signIn('198.51.100.2', ana)).statusCode).toBe(200);
  });

  test('a new password ends the wait that wrong ones brought', async () => {
    const { email } = await signUp('198.51.100.5', 'forgetful');
    const signIn = (password) => from('198.51.100.5')(api.signIn, { email, password });
    expect(await statuses(11, () => signIn('wrong guess'))).toEqual([401, 429]);
    const [line] = await community.admin('reset-password', 'forgetful');
    expect((await signIn(line.split(' ').at(-1))).statusCode).toBe(200);
  });

  test('asking again for a code too soon is told how long to wait', async () => {
    const ask = () => from('198.51.100.6')(api.requestPasswordReset, { email: 'soon@example.com' });
    await ask();
    expect((await ask()).json().error.message).toMatch(/Try again in (1 minute|\d+ seconds)/);
  });

  test('made-up tokens count against their address, and new sign-ins against their account', async () => {
    const client = '198.51.100.7';
    const { email } = await signUp(client, 'returning');
    expect(await statuses(11, (time) => from(client, `made-up-${time}`)(api.exportMyData))).toEqual(
      [401, 429],
    );
    const anew = async () => {
      const { token } = (await from(client)(api.signIn, { email, password: PASSWORD })).json();
      return from(client, token)(api.exportMyData);
    };
    expect(await statuses(11, anew)).toEqual([200, 429]);
  });

  test('a client cannot pick its address by sending its own X-Forwarded-For', async () => {
    const body = { email: 'nobody@example.com', password: 'wrong guess' };
    const guess = (time) => from(`192.0.2.${time}, 198.51.100.3`)(api.signIn, body);
    expect(await statuses(11, guess)).toEqual([401, 429]);
  });

  test('a diner who floods is stopped, and the next table is not', async () => {
    const cafe = '198.51.100.4';
    const [flooder, neighbour] = [await signUp(cafe, 'flooder'), await signUp(cafe, 'neighbour')];
    expect(await statuses(301, () => from(cafe, flooder.token)(api.saveTaste, {}))).toEqual([
      422, 429,
    ]);
    expect((await from(cafe, flooder.token)(api.getMe)).statusCode).toBe(200);
    expect((await from(cafe, neighbour.token)(api.saveTaste, {})).statusCode).toBe(422);
  });
});

describe('logs', () => {
  test("name a request's route, and nothing that its client sent", async () => {
    const { token } = await signUp('203.0.113.1', 'secretive');
    await from('203.0.113.1', token)({ method: 'GET', path: '/users/secretive?q=secret' });
    await vi.waitFor(() => expect(logged.join()).toContain('/v1/users/:handle'));
    expect(logged.join()).not.toMatch(/secret|203\.0\.113|horse/);
    expect(logged.join()).not.toContain(token);
  });

  test("place a fault, without the statement's values or the database's quotation of them", async () => {
    const text = 'secret caption\n    at secret line';
    await community.db.execute(sql`select ${text}::uuid`).catch(community.services.logFault);
    const { event, causes } = JSON.parse(logged[0]);
    expect(event).toBe('fault');
    expect(causes.map(({ code }) => code)).toContain('22P02');
    expect(causes[0].frames.join()).toContain('drizzle-orm');
    expect(logged[0]).not.toContain('secret');
  });
});
