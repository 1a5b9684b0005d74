import { api } from '@food/core';
import { beforeAll, expect, test } from 'vitest';
import { allPages, sharedCommunity } from './support/community';
import { addDish, addVenue, PORTO } from './support/places';

const community = sharedCommunity();
let diner;
const names = async (query) =>
  (await allPages(diner, api.search, { query }, 1)).map(({ name }) => name);

beforeAll(async () => {
  diner = await community.diner({ handle: 'Ana_B' });
  for (const name of ["Ben's", '駅前ラーメン本店', 'Phở Đức', 'Łódź', 'Pizza Thai']) {
    await addVenue(diner, { name });
  }
  const { lat, lon, city } = PORTO;
  const porto = await addVenue(diner, { name: 'Pizza Norte', cuisines: ['pizza'], lat, lon, city });
  await addDish(diner, porto, 'Pizza');
});

test.each([
  ["Ben's", "Ben's"],
  ['Ben’s', "Ben's"],
  ['bens', "Ben's"],
  ['ラーメン', '駅前ラーメン本店'],
  ['pho duc', 'Phở Đức'],
  ['lodz', 'Łódź'],
  ['pizza nor', 'Pizza Norte'],
  ['pziza norte', 'Pizza Norte'],
])('%s finds %s', async (q, name) => {
  expect(await names({ q })).toEqual([name]);
});

test('the very name comes first, then the better match, and filters apply before paging', async () => {
  expect(await names({ q: 'pizza' })).toEqual(['Pizza', 'Pizza Thai', 'Pizza Norte']);
  expect(await names({ q: 'pizza', minMatch: 70 })).toEqual(['Pizza Thai']);
  expect(await names({ q: 'pizza', type: 'venue', cuisine: 'pizza' })).toEqual(['Pizza Norte']);
  expect(await names({ q: 'pizza', type: 'venue', cityId: PORTO.id })).toEqual(['Pizza Norte']);
});

test.each(['', '%', '_', `'"\\`, '🍕', 'a | b & !c:*', 'x'.repeat(5000)])(
  'odd query %# gives results or a message',
  async (q) => {
    expect([200, 422]).toContain((await diner.send(api.search, { query: { q } })).status);
  },
);

test('people are found by handle in any case', async () => {
  const { items } = await diner.call(api.searchPeople, { query: { q: '@ANA' } });
  expect(items.map(({ handle }) => handle)).toEqual(['Ana_B']);
});
