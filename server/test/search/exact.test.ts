import { api, fromValues, nameKey } from '@food/core';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { venues } from '../../src/platform/db/schema';
import { transact } from '../../src/platform/transact';
import { dishCards, venueCards } from '../../src/domain/cards/cards';
import { seededDice } from '../../../dev/src/sample/dice';
import { bestResults } from '../../src/features/search/best';
import { Standings } from '../../src/features/search/standings';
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
const CUISINES = ['thai', 'pizza', 'greek'];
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
    const place = { cuisine, cityId: city.id, hidden: count === 7 };
    listed.push({ ...place, id: venue.id, name: venue.name, kind: 'venue' });
    for (const dishName of new Set([name(), name(), name()])) {
      const dish = await addDish(diner, venue, dishName);
      listed.push({ ...place, id: dish.id, name: dishName, kind: 'dish' });
      const tags = Array.from({ length: 6 }, () => dice.below(6));
      if (dice.below(3) > 0) await tagDish(community, dish, [tags, tags, tags]);
    }
    if (!place.hidden) continue;
    await transact(community.services, async ({ db, changedVenues }) => {
      await db.update(venues).set({ status: 'hidden' }).where(eq(venues.id, venue.id));
      changedVenues.add(venue.id);
    });
  }
});

function groupOf(q, name) {
  if (nameKey(q) === nameKey(name)) return 0;
  const words = name.split(' ');
  const starts = (typed) => [...words, nameKey(name)].some((word) => word.startsWith(typed));
  const near = (typed) => typed.length >= 4 && words.some((word) => withinOneTypo(typed, word));
  if (q.split(' ').every(starts)) return 1;
  return q.split(' ').every((typed) => starts(typed) || near(typed)) ? 2 : null;
}

/** Every place is scored, by its card, and then sorted. */
async function plainAnswer(reading, { q, kinds, cityId, cuisine }, origin, minMatch) {
  const ids = listed
    .filter(
      (place) => !place.hidden && kinds.includes(place.kind) && groupOf(q, place.name) !== null,
    )
    .filter((place) => (cityId ?? place.cityId) === place.cityId)
    .filter((place) => (cuisine ?? place.cuisine) === place.cuisine)
    .map(({ id }) => id);
  const cards = [
    ...(await venueCards(reading, ids, origin)),
    ...(await dishCards(reading, ids, origin)),
  ];
  return cards
    .filter(({ match }) => (match.percent ?? 0) >= minMatch)
    .sort(
      (one, other) =>
        groupOf(q, one.name) - groupOf(q, other.name) ||
        (other.match.percent ?? -1) - (one.match.percent ?? -1) ||
        (one.distanceMeters ?? 1e9) - (other.distanceMeters ?? 1e9) ||
        (one.id < other.id ? -1 : 1),
    )
    .map(({ id }) => id);
}

const sometimes = (values, nil) => fc.option(fc.constantFrom(...values), { nil, freq: 2 });
const searches = fc.record({
  wanted: fc.record({
    q: fc.constantFrom(
      'p',
      'pi',
      't',
      'piz',
      'pizza',
      'pista',
      'pasta p',
      'pziza taco',
      'pitapesto',
    ),
    kinds: fc.constantFrom(['venue'], ['dish'], ['venue', 'dish']),
    cityId: sometimes([LISBON.id, PORTO.id], null),
    cuisine: sometimes(CUISINES, undefined),
  }),
  taste: fc.array(fc.integer({ min: 0, max: 5 }), { minLength: 6, maxLength: 6 }),
  origin: sometimes([{ lat: LISBON.lat, lon: LISBON.lon }], null),
  minMatch: fc.constantFrom(0, 0, 50, 70),
  size: fc.integer({ min: 2, max: 9 }),
  effort: fc.record({
    fewNames: fc.constantFrom(0, 3, 500),
    firstSteps: fc.constantFrom(1, 5, 200),
    mostSteps: fc.constantFrom(10, 3000),
  }),
});

test('fetching and walking both give every fitting place once, in order', async () => {
  await fc.assert(
    fc.asyncProperty(searches, async ({ wanted, taste, origin, minMatch, size, effort }) => {
      const viewer = {
        id: diner.id,
        taste: { ...fromValues(taste), cuisines: ['thai'], dietary: [] },
      };
      const reading = { ...contextOf(community.services), viewer };
      const standings = new Standings(community.services, viewer.taste, wanted, origin, minMatch);
      const found = [];
      for (let page = null; page === null || page.length === size; found.push(...page)) {
        const stretch = { after: found.at(-1) ?? null, size };
        page = await bestResults(community.db, wanted, standings, stretch, effort);
      }
      expect(found.map(({ id }) => id)).toEqual(
        await plainAnswer(reading, wanted, origin, minMatch),
      );
    }),
    { seed: 6, numRuns: 200 },
  );
});

test('a diner who has no taste yet finds everything, without matches', async () => {
  const newcomer = await community.diner({ taste: null });
  const found = await allPages(newcomer, api.search, { query: { q: 'p' } }, 7);
  const fitting = listed.filter(({ name, hidden }) => !hidden && groupOf('p', name) !== null);
  expect(found.map(({ id }) => id).sort()).toEqual(fitting.map(({ id }) => id).sort());
  expect(found.filter(({ match }) => match.percent !== null)).toEqual([]);
});
