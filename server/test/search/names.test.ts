import { api, TEXT_LIMITS } from '@food/core';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { allTables } from '../../src/features/backup/tables';
import { rowsOf } from '../../src/platform/db/database';
import { allPages, sharedCommunity } from '../support/community';
import { addDish, addVenue, LISBON, metersNorth, PORTO } from '../support/places';

const community = sharedCommunity();
let diner;
const places = (query) => allPages(diner, api.search, { query }, 1);
const names = async (query) => (await places(query)).map(({ name }) => name);
const people = (q, viewer = diner) => allPages(viewer, api.searchPeople, { query: { q } }, 1);
const handles = async (q, viewer) => (await people(q, viewer)).map(({ handle }) => handle);

const NAMES = [
  "Ben's",
  '駅前ラーメン本店',
  'Phở Đức',
  'Łódź',
  'ร้านผัดไทยป้าแดง',
  'B.L.T. Norte',
  '🌮',
  '!?',
];

beforeAll(async () => {
  diner = await community.diner({ handle: 'Ana_B', displayName: 'Ana' });
  for (const name of NAMES) {
    await addVenue(diner, { name, cuisines: [] });
    await community.diner({ displayName: name });
  }
});

describe.each([
  ['places', (q) => names({ q })],
  ['people', async (q) => (await people(q)).map(({ displayName }) => displayName)],
])('among %s', (_, search) => {
  test.each([
    ["Ben's", "Ben's"],
    ['Ben’s', "Ben's"],
    ['bens', "Ben's"],
    ['ＢＥＮ', "Ben's"],
    ['ラーメン', '駅前ラーメン本店'],
    ['ﾗｰﾒﾝ', '駅前ラーメン本店'],
    ['本', '駅前ラーメン本店'],
    ['ผัดไทย', 'ร้านผัดไทยป้าแดง'],
    ['pho duc', 'Phở Đức'],
    ['  duc   ph ', 'Phở Đức'],
    ['phoduc', 'Phở Đức'],
    ['lodz', 'Łódź'],
    ['blt', 'B.L.T. Norte'],
    ['🌮', '🌮'],
    ['!?', '!?'],
    ['nrote', 'B.L.T. Norte'],
    ['nore', 'B.L.T. Norte'],
    ['nortte', 'B.L.T. Norte'],
    ['morte', 'B.L.T. Norte'],
  ])('%s finds %s', async (q, name) => {
    expect(await search(q)).toEqual([name]);
  });

  test.each(['mrote', 'orte lodz', 'pha', 'ラメーン', '%', '_', `'"\\`, '🍕', 'a | b & !c:*'])(
    '%s finds nothing',
    async (q) => {
      expect(await search(q)).toEqual([]);
    },
  );

  test('the heaviest text that fits the limit is answered', async () => {
    const mark = (at) => String.fromCodePoint(0x941 + (at % 8));
    const letter = (at) => String.fromCodePoint(0x915 + (at % 30));
    const word = (at) =>
      letter(at) + Array.from({ length: 12 }, (_, n) => mark(n * at + n)).join('');
    expect(await search(Array.from({ length: 50 }, (_, at) => word(at)).join(' '))).toEqual([]);
  });
});

async function refusalOf(route, q) {
  const { status, body } = await diner.send(route, { query: { q } });
  return [status, body.error.fields.q];
}

test.each([api.search, api.searchPeople])('$path says why it refuses a query', async (route) => {
  const refusal = (q) => refusalOf(route, q);
  const tooLong = [422, expect.stringContaining(String(TEXT_LIMITS.query.max))];
  expect(await refusal('x'.repeat(TEXT_LIMITS.query.max + 1))).toEqual(tooLong);
  expect(await refusal('x'.repeat(5000))).toEqual(tooLong);
});

test.each(['', '  '])('people are not listed without a name', async (q) => {
  expect(await refusalOf(api.searchPeople, q)).toEqual([422, 'Fill this in.']);
});

describe('places', () => {
  test('the very name comes first and typos last, and filters apply before paging', async () => {
    const { lat, lon, city } = PORTO;
    await addVenue(diner, { name: 'Piazza' });
    const porto = await addVenue(diner, { name: 'Pizza Sul', cuisines: ['pizza'], lat, lon, city });
    await addVenue(diner, { name: 'Pizza Thai' });
    await addDish(diner, porto, 'Pizza');

    expect(await names({ q: 'pizza' })).toEqual(['Pizza', 'Pizza Thai', 'Pizza Sul', 'Piazza']);
    expect(await names({ q: 'pizza', minMatch: 70 })).toEqual(['Pizza Thai', 'Piazza']);
    expect(await names({ q: 'pizza', cuisine: 'pizza' })).toEqual(['Pizza', 'Pizza Sul']);
    expect(await names({ q: 'pizza', type: 'venue', cityId: PORTO.id })).toEqual(['Pizza Sul']);
  });

  test('of two branches the nearer comes first', async () => {
    const far = await addVenue(diner, { name: 'Chain', ...metersNorth(LISBON, 3000) });
    const near = await addVenue(diner, { name: 'Chain', ...metersNorth(LISBON, 500) });
    const found = await places({ q: 'chain', lat: LISBON.lat, lon: LISBON.lon });
    expect(found.map(({ id }) => id)).toEqual([near.id, far.id]);
  });

  test('a cuisine that a diner fills in filters the venue and its dishes', async () => {
    const venue = await addVenue(diner, { name: 'Gyros Um', cuisines: [] });
    await addDish(diner, venue, 'Gyros');
    await diner.call(api.fillVenueGaps, {
      params: { id: venue.id },
      body: { cuisines: ['greek'] },
    });
    expect(await names({ q: 'gyros', cuisine: 'greek' })).toEqual(['Gyros', 'Gyros Um']);
  });
});

describe('people', () => {
  test('the very handle or name comes first and typos last, each group by handle', async () => {
    for (const handle of ['marla', 'Marta_2', 'marta_1', 'MARTA'])
      await community.diner({ handle });
    await community.diner({ handle: 'zed', displayName: 'Márta' });
    expect(await handles('@marta')).toEqual(['MARTA', 'zed', 'marta_1', 'Marta_2', 'marla']);
  });

  test('a changed handle or name is found, and the old one no longer', async () => {
    const person = await community.diner({ handle: 'quince', displayName: 'Yolanda' });
    await person.call(api.changeProfile, { body: { displayName: 'Xochitl' } });
    expect([await handles('xochitl'), await handles('yolanda')]).toEqual([['quince'], []]);
    await person.call(api.changeProfile, { body: { handle: 'medlar' } });
    expect([await handles('medlar'), await handles('quince')]).toEqual([['medlar'], []]);
  });

  test('whoever asks for deletion is not found, and the purge leaves their name in no table', async () => {
    const person = await community.diner({ handle: 'wvutsr', displayName: 'Zyxqjk' });
    const tablesNaming = async () => {
      const naming = [];
      for (const { name } of await allTables(community.db)) {
        const query = sql`select from ${sql.identifier(name)} t where t::text ~* 'wvutsr|zyxqjk'`;
        if ((await rowsOf(community.db, query)).length > 0) naming.push(name);
      }
      return naming;
    };
    expect(await tablesNaming()).toContain('search_people');
    await person.call(api.requestDeletion, { body: { confirm: 'DELETE' } });
    expect(await handles('wvutsr')).toEqual([]);
    await community.admin('purge-account', 'wvutsr');
    expect(await tablesNaming()).toEqual([]);
  });
});
