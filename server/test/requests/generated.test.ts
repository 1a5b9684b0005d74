import { api, problem } from '@food/core';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { reasonOf } from '../../src/platform/faults';
import { assemble, ROLES } from '../permissions/cast';
import { JSON_ROWS } from '../permissions/table';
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

/** These need a mail server or an identity provider, with which `account/` tests them. */
const NEVER_SUCCEED = [
  'requestPasswordReset',
  'resetPassword',
  'requestEmailCode',
  'confirmEmail',
  'startSocialSignIn',
  'finishSocialSignIn',
];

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

async function send(
  { app },
  { method, path, file },
  { token },
  { params, query, body, raw, headers },
) {
  const search = Object.entries(query ?? {}).flatMap(([name, value]) =>
    [value].flat().map((one) => `${name}=${escape(one)}`),
  );
  const response = await app.inject({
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

function spoiltForms(request) {
  const spoilt = Object.entries(request).flatMap(([part, value]) =>
    spoilings(value)
      .filter((one) => part === 'body' || (typeof one === 'object' && !Array.isArray(one)))
      .map((one) => ({ ...request, [part]: one })),
  );
  return some(spoilt, SPOILT_PER_ROUTE);
}

function attemptsOn(server, route) {
  const faults = new Map();
  async function attempt(caller, request) {
    const { status, body } = await send(server, route, caller, request);
    if (status >= 500) faults.set(lastFault, JSON.stringify(request).slice(0, 400));
    else if (status !== 200) expect(problem.safeParse(body).success || body).toBe(true);
    return status === 200 ? body : null;
  }
  return { attempt, faults };
}

test.each(routes)('$method $path never answers 500', async (route) => {
  const { attempt, faults } = attemptsOn(community, route);
  const accepted = [];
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
  for (const one of spoiltForms(request)) await attempt(caller, one);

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

describe("where no generated request got past a route's checks", () => {
  const staged = sharedCommunity();

  test("the permission table's request is spoilt instead, but for the listed routes", async () => {
    const cast = await assemble(staged);
    staged.services.logFault = community.services.logFault;
    const refused = [];
    for (const [name, route] of Object.entries(api).filter(([, one]) => !succeeded.has(one))) {
      const [statuses, prepare] = JSON_ROWS[name];
      const caller = cast[ROLES[statuses.lastIndexOf(200)]];
      if (!caller) {
        refused.push(name);
        continue;
      }
      const { attempt, faults } = attemptsOn(staged, route);
      const example = async () => JSON.parse(JSON.stringify((await prepare?.(cast, caller)) ?? {}));
      if (!(await attempt(caller, await example()))) refused.push(name);
      for (const one of spoiltForms(await example())) await attempt(caller, one);
      expect(Object.fromEntries(faults), name).toEqual({});
    }
    expect(refused.sort()).toEqual(NEVER_SUCCEED.toSorted());
  });
});
