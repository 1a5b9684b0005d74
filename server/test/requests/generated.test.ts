import { api, problem } from '@food/core';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { reasonOf } from '../../src/platform/faults';
import { sharedCommunity } from '../support/community';
import { BROKEN_BODIES, fitting, forgeries, spoilings } from './values';
import { knownValues, populate, storedIds } from './world';

const full = process.env.TEST_FULL === '1';
const SEED = Number(process.env.TEST_SEED ?? 1);
const FITTING_PER_CALLER = full ? 60 : 8;
const SPOILT_PER_ROUTE = full ? 3000 : 60;

/** Routes that end their caller's sign-in. */
const ENDS_SIGN_IN = /^\/(auth\/(sign-out|password)|me\/deletion)$/;

/** What makes things comes first, and what removes them last. */
const ORDER = ['POST', 'PUT', 'GET', 'PATCH', 'DELETE'];
/** After all the others, since these hide the callers and what they wrote. */
const HIDING = [api.decideReport, api.block, api.suspend];
const turnOf = (route) =>
  HIDING.includes(route) ? ORDER.length + HIDING.indexOf(route) : ORDER.indexOf(route.method);
const routes = Object.values(api).sort((a, b) => turnOf(a) - turnOf(b));

const community = sharedCommunity();
const succeeded = new Set();
let callers;
let lastFault;

beforeAll(async () => {
  callers = await populate(community);
  community.services.logFault = (error) => (lastFault = reasonOf(error));
});

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
/** A lone surrogate has no UTF-8 form, so it goes as the bytes that a careless client would send. */
const escape = (value) =>
  asText(value).isWellFormed() ? encodeURIComponent(asText(value)) : '%ED%A0%80';

/** What a menu and a list of places may both hold. */
const FILE = 'Curry house 12\nVenue - a note';

async function send({ method, path, file }, { token }, { params, query, body, raw, headers }) {
  const search = Object.entries(query ?? {}).flatMap(([name, value]) =>
    [value].flat().map((one) => `${name}=${escape(one)}`),
  );
  const response = await community.app.inject({
    method,
    url: `/v1${path.replace(/:(\w+)/g, (_, name) => escape(params?.[name] ?? 'x'))}?${search.join('&')}`,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    payload: raw ?? (file ? FILE : JSON.stringify(body)),
  });
  // `..` as a parameter leaves the API, for the page of the web app.
  return {
    status: response.statusCode,
    body: /json/.test(response.headers['content-type']) ? response.json() : null,
  };
}

/** Evenly spread, so that every field gets its share. */
function some(list, count) {
  const step = Math.max(1, list.length / count);
  return list.filter((_, index) => (index + SEED) % step < 1);
}

test.each(routes)('$method $path never answers 500', async (route) => {
  const faults = new Map();
  const accepted = [];
  async function attempt(caller, request) {
    const { status, body } = await send(route, caller, request);
    if (status >= 500) faults.set(lastFault, JSON.stringify(request).slice(0, 400));
    else if (status !== 200) expect(problem.safeParse(body).success || body).toBe(true);
    return status === 200 ? body : null;
  }

  const ids = await storedIds(community);
  const stranger = { known: callers[0].known };
  const acting = ENDS_SIGN_IN.test(route.path)
    ? [{ ...stranger, ...(await community.diner()) }]
    : callers;
  const tried = [];
  for (const caller of [...acting, stranger]) {
    const known = knownValues(route, caller, ids);
    const parts = ['params', 'query', 'body'].filter((part) => route[part]);
    const requests = fc.record(
      Object.fromEntries(parts.map((part) => [part, fitting(route[part], known)])),
    );
    for (const request of fc.sample(requests, { seed: SEED, numRuns: FITTING_PER_CALLER })) {
      tried.push({ caller, request });
      if (await attempt(caller, request)) accepted.push({ caller, request });
    }
  }
  if (accepted.length > 0) succeeded.add(route);

  // Spoiling the fullest request that was accepted reaches furthest into the route.
  const fieldCount = ({ request }) => Object.values(request).flatMap(Object.keys).length;
  const [{ caller, request }] = (accepted.length > 0 ? accepted : tried).toSorted(
    (a, b) => fieldCount(b) - fieldCount(a),
  );
  const spoilt = Object.entries(request).flatMap(([part, value]) =>
    spoilings(value)
      .filter((one) => part === 'body' || (typeof one === 'object' && !Array.isArray(one)))
      .map((one) => ({ ...request, [part]: one })),
  );
  for (const one of some(spoilt, SPOILT_PER_ROUTE)) await attempt(caller, one);

  if (route.method !== 'GET') {
    for (const raw of BROKEN_BODIES) await attempt(caller, { ...request, raw });
    await attempt(caller, { ...request, headers: { 'content-type': 'text/plain' } });
    for (const key of ['ÿ', 'k'.repeat(5000)])
      await attempt(caller, { ...request, headers: { 'idempotency-key': key } });
  }

  // Each order of a list has its own kind of cursor.
  const orders = new Set();
  for (const listing of accepted.filter(() => route.query?.shape?.cursor)) {
    const query = { ...listing.request.query, limit: 1 };
    if (orders.has(query.sort)) continue;
    const page = await attempt(listing.caller, { ...listing.request, query });
    if (!page?.nextCursor) continue;
    orders.add(query.sort);
    for (const cursor of some(forgeries(page.nextCursor), SPOILT_PER_ROUTE)) {
      await attempt(listing.caller, { ...listing.request, query: { ...query, cursor } });
    }
  }

  expect(Object.fromEntries(faults)).toEqual({});
});

test('the generated requests got past the checks of nearly every route', () => {
  const refused = routes
    .filter((route) => !succeeded.has(route))
    .map(({ method, path }) => `${method} ${path}`);
  expect(refused.length, refused.join('\n')).toBeLessThan(routes.length / 5);
});
