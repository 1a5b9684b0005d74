import { CUISINES, DIETARY_FLAGS, fromValues } from '@food/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rankDishes, rankVenues } from '../src/domain/ranking/rank';
import { NO_DISTANCE } from '../src/domain/ranking/sphere';
import { palateOf, traitsOf } from '../src/domain/ranking/traits';
import { VenueIndex } from '../src/domain/ranking/venue-index';
import { dishRanking, venueRanking } from './support/match-reference';

// Neighbours, a city across the date line, and a town without a centre.
const CITIES = {
  lisbon: { lat: 38.72, lon: -9.14 },
  almada: { lat: 38.6, lon: -9.16 },
  taveuni: { lat: -16.8, lon: 179.99 },
  hamlet: null,
};

const idOf = (number) => `ffffffff-0000-7000-8000-${number.toString(16).padStart(12, '0')}`;

const values = fc.array(fc.nat(5), { minLength: 6, maxLength: 6 });
const cuisines = fc.subarray([CUISINES[0], CUISINES[31], CUISINES[32], CUISINES.at(-1)], {
  maxLength: 2,
});
const cityId = fc.constantFrom(...Object.keys(CITIES));
const offset = fc.integer({ min: -4, max: 4 }).map((steps) => steps * 0.07);
const spot = fc.tuple(cityId, offset, offset).map(([id, north, east]) => {
  const { lat, lon } = CITIES[id] ?? CITIES.lisbon;
  return { cityId: id, pin: { lat: lat + north, lon: ((lon + east + 540) % 360) - 180 } };
});
const rarely = fc.nat(7).map((number) => number === 7);

const venue = fc.record({
  spot,
  unpinned: rarely,
  hidden: rarely,
  kind: fc.constantFrom('restaurant', 'cafe'),
  cuisines,
  dietary: fc.subarray([...DIETARY_FLAGS]),
  menu: fc.array(fc.array(values, { minLength: 3, maxLength: 8 }), { maxLength: 5 }),
});
const changes = fc.array(fc.tuple(fc.nat(80), fc.option(venue, { freq: 8 })), {
  maxLength: 200,
  size: 'max',
});
const taste = fc.record({
  values,
  cuisines,
  dietary: fc.subarray([...DIETARY_FLAGS], { maxLength: 1 }),
});
const ranking = fc.record({
  scope: fc.oneof(
    spot.map(({ pin }) => ({ cityId: null, origin: pin })),
    cityId.map((id) => ({ cityId: id, origin: CITIES[id] })),
  ),
  kind: fc.constantFrom(undefined, undefined, 'cafe', 'restaurant'),
  dietary: fc.subarray([...DIETARY_FLAGS], { maxLength: 1 }),
  tastedOnly: fc.boolean(),
  size: fc.integer({ min: 1, max: 6 }),
});

function venueOf(number, { spot: { cityId: city, pin }, unpinned, menu, ...traits }) {
  const dishes = menu.map((tags, place) => ({
    id: idOf(number * 10 + place),
    name: 'Soup',
    tags,
    tagCount: tags.length,
    tagSums: tags[0].map((_, at) => tags.reduce((sum, tag) => sum + tag[at], 0)),
  }));
  const place = { cityId: city, cityCentre: CITIES[city], pin: unpinned ? null : pin };
  return { id: idOf(number), name: 'Tasca', ...traits, ...place, dishes };
}

function everyPage(pageAfter) {
  const ranks = [];
  for (let page = pageAfter(null); page.length > 0; page = pageAfter(page.at(-1))) {
    ranks.push(...page);
  }
  return ranks.map((rank) => ({
    ...rank,
    meters: rank.meters === NO_DISTANCE ? null : rank.meters,
  }));
}

test('after any changes, every page of the index equals a plain exact sort', () => {
  const reads = fc.array(fc.tuple(taste, ranking), { minLength: 5, maxLength: 5 });
  fc.assert(
    fc.property(changes, reads, (steps, asked) => {
      const index = new VenueIndex();
      const known = new Map();
      for (const [number, facts] of steps) {
        if (facts) {
          known.set(number, venueOf(number, facts));
          index.put(known.get(number));
        } else {
          known.delete(number);
          index.remove(idOf(number));
        }
      }
      const venues = [...known.values()];
      for (const [diner, wanted] of asked) {
        const palate = palateOf({ ...fromValues(diner.values), ...diner });
        expect(everyPage((after) => rankVenues(index, palate, { ...wanted, after }))).toEqual(
          venueRanking(diner, venues, wanted),
        );
        expect(everyPage((after) => rankDishes(index, diner.values, { ...wanted, after }))).toEqual(
          dishRanking(diner, venues, wanted),
        );
      }
    }),
    { seed: 3, numRuns: 150 },
  );
});

test('every cuisine and dietary flag has a bit of its own', () => {
  const holders = [
    ...CUISINES.map((cuisine) => ({ cuisines: [cuisine], dietary: [] })),
    ...DIETARY_FLAGS.map((flag) => ({ cuisines: [], dietary: [flag] })),
    { cuisines: [], dietary: [] },
  ];
  expect(new Set(holders.map((holder) => JSON.stringify(traitsOf(holder)))).size).toBe(
    holders.length,
  );
});
