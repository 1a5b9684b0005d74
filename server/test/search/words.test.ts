import { api } from '@food/core';
import { eq, sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { finishUpgrades } from '../../src/features/upgrade';
import {
  cities,
  dishes,
  pendingUpgrades,
  reviews,
  searchPeople,
  venues,
} from '../../src/platform/db/schema';
import { transact } from '../../src/platform/transact';
import { allPages, sharedCommunity } from '../support/community';
import { addDish, addVenue, LISBON, metersNorth, PORTO } from '../support/places';
import { rate, review, tagDish } from '../support/reviews';

const community = sharedCommunity();
const IN_PORTO = { lat: PORTO.lat, lon: PORTO.lon };
let diner;
const found = (query, viewer = diner) => allPages(viewer, api.search, { query }, 2);
const names = async (query, viewer) => (await found(query, viewer)).map(({ name }) => name);
const set = (venue, facts) =>
  transact(community.services, ({ db }) =>
    db.update(venues).set(facts).where(eq(venues.id, venue.id)),
  );
const thrice = (tags) => [tags, tags, tags];

let added = 0;
async function place(name, facts = {}, city = PORTO) {
  added += 1;
  const pin = metersNorth(city, 200 * added);
  const venue = await addVenue(diner, { name, ...pin, city: city.city, cuisines: [] });
  await set(venue, { address: '', ...facts });
  return venue;
}

beforeAll(async () => {
  diner = await community.diner();
  await place('Café Majestic', { kind: 'cafe', priceBand: 4, hours: '09:00-23:00' });
  const santiago = await place('Café Santiago', { priceBand: 2, hours: '12:00-15:00' });
  await tagDish(
    community,
    await addDish(diner, santiago, 'Francesinha'),
    thrice([4, 0, 5, 1, 5, 2]),
  );
  await addDish(diner, santiago, 'Cheeseburger');
  const bakery = await place('Manteigaria', { cuisines: ['bakery', 'breakfast'] });
  await tagDish(
    community,
    await addDish(diner, bakery, 'Pastéis de Nata'),
    thrice([0, 5, 0, 0, 1, 0]),
  );
  await rate(diner, bakery, 5);
  await place('Ichiban', { cuisines: ['japanese'], foods: ['sushi'] });
  await place('Da Terra', { dietary: ['vegetarian', 'vegan'], cuisines: ['italian'] });
  await place('Gone Fishing', { closedDown: true, cuisines: ['japanese'] });
  await place('月兎食堂', { otherNames: ['Moon Hare', 'Tsukiusagi'] }, LISBON);
  for (const name of ['Sushi', 'Thistle & Crumb', 'مشاوي ٧٧', 'کباب یاس']) {
    await place(name, {}, LISBON);
  }
});

test.each([
  ['italian', ['Da Terra']],
  ['brunch', ['Manteigaria']],
  ['vegan', ['Da Terra']],
  ['majestic porto', ['Café Majestic']],
  ['majestic lisbon', []],
  ['restaurante majestic', ['Café Majestic']],
  ['majestic kahvila', ['Café Majestic']],
  ['best vegan nearby', ['Da Terra']],
  ['francesinha santiago', ['Café Santiago', 'Francesinha']],
  ['pastel de nata', ['Café Majestic', 'Manteigaria', 'Pastéis de Nata']],
  ['burger', ['Cheeseburger']],
  ['gone fishing', ['Gone Fishing']],
  ['Moon Hare', ['月兎食堂']],
  ['Tsukiusagi', ['月兎食堂']],
  ['thistle and crumb', ['Thistle & Crumb']],
  ['مشاوي 77', ['مشاوي ٧٧']],
  ['كباب ياس', ['کباب یاس']],
])('%s finds %j', async (q, expected) => {
  expect((await names({ q })).sort()).toEqual(expected);
});

test('what is in reach comes before a better name far away, which says so', async () => {
  const both = [
    { name: 'Ichiban', far: false },
    { name: 'Sushi', far: true, city: LISBON.city },
  ];
  expect(await found({ q: 'sushi', ...IN_PORTO })).toMatchObject(both);
  expect(await found({ q: 'sushi', cityId: PORTO.id, everywhere: true })).toMatchObject(both);
  expect(await names({ q: 'sushi', cityId: PORTO.id })).toEqual(['Ichiban']);
});

describe.each([
  ['Search', (query) => names({ type: 'venue', ...IN_PORTO, ...query })],
  [
    'For You',
    async (query) =>
      (await allPages(diner, api.forYou, { query: { ...IN_PORTO, ...query } }, 2)).map(
        ({ name }) => name,
      ),
  ],
])('%s, without text,', (_, list) => {
  const evening = '2027-01-12T20:00:00Z';
  test.each([
    [{ cuisine: 'japanese' }, ['Ichiban']],
    [{ cuisine: 'japanese,bakery' }, ['Manteigaria', 'Ichiban']],
    [{ kind: 'cafe' }, ['Café Majestic']],
    [{ dietary: 'vegan' }, ['Da Terra']],
    [{ priceBand: 3 }, ['Café Santiago']],
    [{ withinMeters: 400 }, ['Café Majestic', 'Café Santiago']],
    [{ withinMeters: 800, newToMe: true }, ['Café Majestic', 'Café Santiago', 'Ichiban']],
    [{ openAt: evening }, ['Café Majestic']],
    [{ openAt: evening, hoursUnknown: true }, ['Manteigaria', 'Ichiban', 'Da Terra']],
    [{ withinMeters: 600, sort: 'rating' }, ['Manteigaria', 'Café Majestic', 'Café Santiago']],
  ])('keeps for %j', async (query, expected) => {
    expect(await list({ sort: 'distance', ...query })).toEqual(expected);
  });
});

test('"now" is the time of the request', async () => {
  await place('Night Owl', { hours: '24/7' }, LISBON);
  expect(await names({ cityId: LISBON.id, openAt: 'now' })).toEqual(['Night Owl']);
});

test('a mood keeps the dishes that taste so and their places, but none that conflicts', async () => {
  const inMood = async (mood, viewer) => (await names({ mood, ...IN_PORTO }, viewer)).sort();
  expect(await inMood('hot')).toEqual(['Café Santiago', 'Francesinha']);
  expect(await names({ mood: 'light', ...IN_PORTO })).toEqual([
    'Pastéis de Nata',
    'Manteigaria',
    // By the dish guide, since nobody has tasted them.
    'Ichiban',
    'Da Terra',
  ]);
  expect(await inMood('sharp')).toEqual([]);
  expect(await inMood('hot', await community.diner({ dietary: ['vegetarian'] }))).toEqual([]);
});

test('each cuisine in reach counts the places that it opens', async () => {
  const { cuisines } = await diner.call(api.nearbyCuisines, { query: IN_PORTO });
  expect(cuisines).toEqual(
    ['bakery', 'breakfast', 'italian', 'japanese'].map((cuisine) => ({ cuisine, venueCount: 1 })),
  );
});

test('with a city and a position, the list is the city and distances are from the diner', async () => {
  const query = { cityId: PORTO.id, lat: LISBON.lat, lon: LISBON.lon };
  const [card] = (await diner.call(api.forYou, { query })).items;
  const page = await diner.call(api.getVenue, { params: { id: card.id }, query });
  expect(card).toMatchObject({ city: PORTO.city, distanceMeters: page.distanceMeters });
  expect(card.distanceMeters).toBeGreaterThan(270_000);
});

test('keys stored by the earlier folding are renewed, and names that now meet both stay', async () => {
  const { db, services } = community;
  const venue = await place('Salt & Vinegar', { nameKey: 'saltvinegar' }, LISBON);
  const stored = { venueId: venue.id, createdAt: new Date() };
  await db.insert(dishes).values([
    { ...stored, name: 'Fish & Chips', nameKey: 'fishchips' },
    { ...stored, name: 'Fish and Chips', nameKey: 'fishandchips' },
    { ...stored, name: 'Mac & Cheese', nameKey: 'maccheese' },
  ]);
  const { id } = await review(diner, venue, { text: 'Their pie & mash is the best in town.' });
  await db.update(reviews).set({ words: ' ^pie ^mash' }).where(eq(reviews.id, id));
  const pair = await community.diner({ displayName: 'Ana & Rui' });
  const terms = sql`''::tsvector`;
  await db.update(searchPeople).set({ terms }).where(eq(searchPeople.handle, pair.handle));
  const hamlet = { id: 'PT-0123456789abcdef', name: 'Xisto & Xara', country: 'PT' };
  await db.insert(cities).values({ ...hamlet, timeZone: 'Europe/Lisbon' });
  await db.insert(pendingUpgrades).values({ name: 'folding' });
  await finishUpgrades(services);

  expect(await addDish(diner, venue, 'mac and cheese')).toMatchObject({ name: 'Mac & Cheese' });
  const page = await diner.call(api.getVenue, { params: { id: venue.id } });
  expect(page.dishes).toHaveLength(3);
  const twin = addVenue(diner, { name: 'Salt and Vinegar', lat: page.lat, lon: page.lon });
  await expect(twin).rejects.toThrow(/already.listed/i);
  const query = { q: 'pie & mash' };
  const { items } = await diner.call(api.venueReviews, { params: { id: venue.id }, query });
  expect(items).toHaveLength(1);
  const people = await diner.call(api.searchPeople, { query: { q: 'ana and rui' } });
  expect(people.items).toMatchObject([{ handle: pair.handle }]);
  const inHamlet = await addVenue(diner, { city: hamlet.name, lat: undefined, lon: undefined });
  expect(inHamlet.cityId).toBe(hamlet.id);

  await community.admin('grant-moderator', pair.handle);
  const rename = (from, name) =>
    pair.call(api.editDish, {
      params: { id: page.dishes.find((dish) => dish.name === from).id },
      body: { name },
    });
  for (const name of ['Fish & Chips', 'Fish & chips']) {
    expect(await rename('Fish & Chips', name)).toMatchObject({ name });
  }
  await expect(rename('Mac & Cheese', 'Fish & Chips')).rejects.toThrow('Another dish here');
  expect(await db.$count(pendingUpgrades)).toBe(0);
});
