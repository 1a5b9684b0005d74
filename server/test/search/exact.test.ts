import { api, fromValues, nameKey } from '@food/core';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { cities, venues } from '../../src/platform/db/schema';
import { transact } from '../../src/platform/transact';
import { dishCards, venueCards } from '../../src/domain/cards/cards';
import { seededDice } from '../../../dev/src/sample/dice';
import { readingsOf, spellingsOf } from '../../src/domain/name-index/terms';
import { contextOf } from '../../src/platform/services';
import { allPages, sharedCommunity } from '../support/community';
import { addDish, addVenue, LISBON, metersNorth, PORTO } from '../support/places';
import { tagDish } from '../support/reviews';

/** One letter changed, dropped or added, or two neighbours swapped. */
function withinOneTypo(one, other) {
  if (one !== '' && one[0] === other[0]) return withinOneTypo(one.slice(1), other.slice(1));
  const swapped = one.length > 1 ? one[1] + one[0] + one.slice(2) : one;
  return (
    [one, one.slice(1), swapped].includes(other) || [one, one.slice(1)].includes(other.slice(1))
  );
}

test('a reading meets a spelling exactly when the words are within one typo', () => {
  const word = (minLength) =>
    fc.string({ unit: fc.constantFrom(...'abc'), minLength, maxLength: 5 });
  fc.assert(
    fc.property(word(4), word(1), (typed, meant) => {
      const met = readingsOf(typed).some((reading) => spellingsOf(meant).includes(reading));
      expect(met).toBe(withinOneTypo(typed, meant));
    }),
    { seed: 6, numRuns: 5000 },
  );
});

const community = sharedCommunity();
const WORDS = ['pizza', 'piazza', 'pita', 'pasta', 'pesto', 'taco'];
const CUISINES = ['korean', 'indian', 'greek'];
const listed = [];
let diner;

beforeAll(async () => {
  const dice = seededDice(6);
  const name = () =>
    [...new Set([dice.pick(WORDS), dice.pick(WORDS)])].slice(dice.below(2) - 2).join(' ');
  diner = await community.diner();
  for (let count = 0; count < 24; count += 1) {
    const city = count % 3 ? LISBON : PORTO;
    const pin = count === 0 ? { lat: null, lon: null } : metersNorth(city, count * 200);
    const cuisine = dice.pick(CUISINES);
    const venue = await addVenue(diner, {
      name: name(),
      cuisines: [cuisine],
      city: city.city,
      ...pin,
    });
    const place = { cuisine, city: city.city, cityId: city.id, hidden: count === 7 };
    const menu = [...new Set([name(), name(), name()])];
    listed.push({ ...place, id: venue.id, name: venue.name, kind: 'venue', context: menu });
    for (const dishName of menu) {
      const dish = await addDish(diner, venue, dishName);
      listed.push({ ...place, id: dish.id, name: dishName, kind: 'dish', context: [venue.name] });
      const tags = Array.from({ length: 6 }, () => dice.below(6));
      if (dice.below(3) > 0) await tagDish(community, dish, [tags, tags, tags]);
    }
    if (!place.hidden) continue;
    await transact(community.services, async ({ db }) => {
      await db.update(venues).set({ status: 'hidden' }).where(eq(venues.id, venue.id));
    });
  }
});

function groupOf(q, { name, context, city }) {
  if (nameKey(q) === nameKey(name)) return 0;
  const typed = q.split(' ');
  const wordsOf = (names) => names.flatMap((each) => each.toLowerCase().split(' '));
  const starts = (names) => (word) =>
    [...wordsOf(names), ...names.map(nameKey)].some((each) => each.startsWith(word));
  const nearly = (names) => (word) =>
    starts(names)(word) ||
    (word.length >= 4 && wordsOf(names).some((each) => withinOneTypo(word, each)));
  const fits = (way) => typed.some(way([name])) && typed.every(way([name, ...context, city]));
  if (typed.every(starts([name]))) return 1;
  if (fits(starts)) return 2;
  return fits(nearly) ? 3 : null;
}

/** Every place is scored, by its card, and then sorted. */
async function plainAnswer(reading, { q, type, cityId, cuisine, minMatch, lat, lon, sort }) {
  const fitting = listed
    .filter((place) => !place.hidden && (type ?? place.kind) === place.kind)
    .filter((place) => q === '' || groupOf(q, place) !== null)
    .filter((place) => (cityId ?? (q === '' && lat ? LISBON.id : place.cityId)) === place.cityId)
    .filter((place) => (cuisine ?? place.cuisine) === place.cuisine);
  const ids = fitting.map(({ id }) => id);
  const [centre] = await community.db
    .select()
    .from(cities)
    .where(eq(cities.id, cityId ?? ''));
  const origin = lat ? { lat, lon } : (centre ?? null);
  const cards = [
    ...(await venueCards(reading, ids, origin)),
    ...(await dishCards(reading, ids, origin)),
  ];
  const keyOf = (card) => {
    const place = fitting.find(({ id }) => id === card.id);
    return [
      lat && !cityId && place.cityId !== LISBON.id ? 1 : 0,
      q === '' || sort ? 0 : groupOf(q, place),
      sort === 'distance' ? 0 : -(card.match.percent ?? -1),
      card.distanceMeters ?? 1e9,
    ];
  };
  return cards
    .filter(({ match }) => (match.percent ?? 0) >= minMatch)
    .map((card) => ({ id: card.id, key: keyOf(card) }))
    .sort(
      (one, other) =>
        one.key.map((part, at) => part - other.key[at]).find((by) => by !== 0) ??
        (one.id < other.id ? -1 : 1),
    )
    .map(({ id }) => id);
}

const sometimes = (values, nil) => fc.option(fc.constantFrom(...values), { nil, freq: 2 });
const searches = fc.record({
  query: fc.record({
    // prettier-ignore
    q: fc.constantFrom(
      '', 'p', 'pi', 't', 'piz', 'pizza', 'pista', 'pasta p', 'pziza taco', 'pitapesto', 'taco porto',
    ),
    type: sometimes(['venue', 'dish'], undefined),
    cityId: sometimes([LISBON.id, PORTO.id], undefined),
    cuisine: sometimes(CUISINES, undefined),
    sort: sometimes(['match', 'distance'], undefined),
    minMatch: fc.constantFrom(0, 0, 50, 70),
  }),
  position: sometimes([{ lat: LISBON.lat, lon: LISBON.lon }], {}),
  taste: fc.array(fc.integer({ min: 0, max: 5 }), { minLength: 6, maxLength: 6 }),
  size: fc.integer({ min: 4, max: 30 }),
});

test('paging gives every fitting place once, in the order of a plain sort', async () => {
  await fc.assert(
    fc.asyncProperty(searches, async ({ query, position, taste, size }) => {
      const body = { ...fromValues(taste), cuisines: ['korean'], dietary: [] };
      await diner.call(api.saveTaste, { body });
      const reading = { ...contextOf(community.services), viewer: { id: diner.id, taste: body } };
      const asked = { ...query, ...position };
      const found = await allPages(diner, api.search, { query: asked }, size);
      expect(found.map(({ id }) => id)).toEqual(await plainAnswer(reading, asked));
    }),
    { seed: 6, numRuns: 120 },
  );
});

test('a diner who has no taste yet finds everything, without matches', async () => {
  const newcomer = await community.diner({ taste: null });
  const found = await allPages(newcomer, api.search, { query: { q: 'p' } }, 7);
  const fitting = listed.filter((place) => !place.hidden && groupOf('p', place) !== null);
  expect(found.map(({ id }) => id).sort()).toEqual(fitting.map(({ id }) => id).sort());
  expect(found.filter(({ match }) => match.percent !== null)).toEqual([]);
});
