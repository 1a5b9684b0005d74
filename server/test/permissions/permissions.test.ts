import { api } from '@food/core';
import { beforeAll, expect, test } from 'vitest';
import { sharedCommunity } from '../support/community';
import { assemble, ROLES } from './cast';
import { JSON_ROWS, OTHER_ROWS } from './table';
import { SHOWS_NEEDS } from './tables';

const community = sharedCommunity();
let cast;

beforeAll(async () => {
  cast = await assemble(community);
});

const ENDS_SIGN_IN = ['signOut', 'requestDeletion'];
const SHOWS_PROOFS = ['pendingClaims', 'decideClaim'];

const sitsAtTable = (person) => person === cast.owner || person === cast.diner;

/** What an answer to `caller` holds of other people's emails, dietary flags and proofs. */
function leaksIn(text, caller, name) {
  const entitled = ({ of, kind }) =>
    of === caller ||
    (kind === 'diet' && SHOWS_NEEDS.includes(name) && [of, caller].every(sitsAtTable)) ||
    (kind === 'proof' && caller === cast.moderator && SHOWS_PROOFS.includes(name)) ||
    (kind === 'diet' && name === 'GET /v1/openapi.json');
  const secrets = [...cast.secrets, { of: {}, kind: 'password hash', text: '$argon2' }];
  return secrets
    .filter((secret) => text.includes(secret.text) && !entitled(secret))
    .map(({ of, kind }) => `${caller.handle ?? 'a stranger'} got the ${kind} of ${of.handle}`);
}

async function checkRow(name, [expected, prepare], send) {
  const [statuses, leaks] = [[], []];
  for (const role of ROLES) {
    const caller = cast[role];
    const { status, text } = await send(
      caller,
      await prepare?.(cast, caller.id ? caller : cast.diner),
    );
    statuses.push(status);
    leaks.push(...leaksIn(text, caller, name));
    if (status === 200 && ENDS_SIGN_IN.includes(name)) await cast.signInAgain(caller);
  }
  const byRole = (values) => Object.fromEntries(ROLES.map((role, index) => [role, values[index]]));
  expect(byRole(statuses)).toEqual(byRole(expected));
  expect(leaks).toEqual([]);
}

test('every route that the server has is in the table', () => {
  const served = Object.entries(community.app.swagger().paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  const listed = Object.keys(JSON_ROWS).map(
    (name) => `${api[name].method} /v1${api[name].path.replace(/:(\w+)/g, '{$1}')}`,
  );
  expect([...listed, ...Object.keys(OTHER_ROWS)].sort()).toEqual(served.sort());
});

test('the search for leaks finds each kind of secret', async () => {
  const { owner, diner } = cast;
  const text = JSON.stringify([await owner.call(api.getMe), await owner.call(api.ownClaims)]);
  expect([...new Set(leaksIn(text, diner))]).toEqual(
    ['email', 'diet', 'proof'].map((kind) => `the_diner got the ${kind} of the_owner`),
  );
});

test.each(Object.entries(JSON_ROWS))('%s', (name, row) =>
  checkRow(name, row, async (caller, input) => {
    const { status, body } = await caller.send(api[name], input);
    return { status, text: JSON.stringify(body) };
  }),
);

test.each(Object.entries(OTHER_ROWS))('%s', (name, row) =>
  checkRow(name, row, async ({ token }, options) => {
    const [method, url] = name.split(' ');
    const headers = { ...options?.headers, ...(token && { authorization: `Bearer ${token}` }) };
    const { statusCode, body } = await community.app.inject({ method, url, ...options, headers });
    return { status: statusCode, text: body };
  }),
);
