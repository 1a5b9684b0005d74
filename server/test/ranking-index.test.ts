import { CUISINES, DIETARY_FLAGS, fromValues, NOTHING_SAID } from '@food/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  allOf,
  IN_BUSINESS,
  rankDishes,
  rankVenues,
  scorersFor,
  TASTED,
} from '../src/domain/ranking';
import { filtersOf } from '../src/domain/ranking/chosen-filters';
import { NO_DISTANCE } from '../src/domain/ranking/rank';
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

const sometimes = (values) => fc.option(values, { nil: undefined, freq: 2 });
const seldom = (values) => fc.oneof(fc.constant(undefined), sometimes(values));
const starCounts = fc.array(fc.nat(2), { minLength: 5, maxLength: 5 });
const needs = fc.subarray([...DIETARY_FLAGS], { maxLength: 1 });

const venue = fc.record({
  spot,
  unpinned: rarely,
  hidden: rarely,
  closedDown: rarely,
  visited: rarely,
  kind: fc.constantFrom('restaurant', 'cafe'),
  cuisines,
  dietary: fc.subarray([...DIETARY_FLAGS]),
  priceBand: fc.constantFrom(null, 1, 2, 3, 4),
  opening: fc.constantFrom(null, [8, 15], [12, 23]),
  starCounts,
  menu: fc.array(
    fc.record({ tags: fc.array(values, { minLength: 2, maxLength: 8 }), starCounts, flags: needs }),
    { maxLength: 5 },
  ),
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
    spot.map(({ pin }) => ({ reach: { around: pin }, origin: pin })),
    cityId.map((id) => ({ reach: { cityId: id }, origin: CITIES[id] })),
    spot.map(({ cityId: id, pin }) => ({ reach: { cityId: id }, origin: pin })),
  ),
  kind: seldom(fc.constantFrom(['cafe'], ['restaurant'])),
  cuisine: seldom(cuisines),
  dietary: seldom(needs),
  priceBand: seldom(fc.integer({ min: 1, max: 4 })),
  withinMeters: seldom(fc.constantFrom(0, 10_000, 20_000)),
  newToMe: fc.boolean(),
  openAt: seldom(fc.constantFrom(...['05', '09', '13', '20'].map((h) => `2027-01-12T${h}:00:00Z`))),
  hoursUnknown: rarely,
  sort: fc.constantFrom('match', 'match', 'distance', 'rating'),
  tastedOnly: fc.boolean(),
  size: fc.integer({ min: 1, max: 6 }),
});

function venueOf(number, { spot: { cityId: id, pin }, unpinned, menu, opening, ...facts }) {
  const dishes = menu.map(({ tags, flags, ...votes }, place) => ({
    ...votes,
    id: idOf(number * 10 + place),
    name: 'Soup',
    tags,
    tagCount: tags.length,
    tagSums: tags[0].map((_, at) => tags.reduce((sum, tag) => sum + tag[at], 0)),
    dietFacts: flags.length > 0 ? { ...NOTHING_SAID, flags } : null,
  }));
  return {
    ...facts,
    id: idOf(number),
    names: ['Tasca'],
    foods: [],
    opening,
    hours: opening && opening.map((hour) => `${String(hour).padStart(2, '0')}:00`).join('-'),
    city: { id, name: id, country: 'PT', timeZone: 'UTC', centre: CITIES[id] },
    pin: unpinned ? null : pin,
    dishes,
  };
}

function everyPage(sort, pageAfter) {
  const ranks = [];
  for (let page = pageAfter(null); page.length > 0; page = pageAfter(page.at(-1))) {
    ranks.push(...page);
  }
  return ranks.map(({ id, score, meters }) => ({
    id,
    meters: meters === NO_DISTANCE ? null : meters,
    ...(sort === 'match' && { percent: score }),
  }));
}

test('after any changes, every page in any order and under any filters equals a plain exact sort', () => {
  const reads = fc.array(fc.tuple(taste, ranking), { minLength: 10, maxLength: 10 });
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
      for (const [diner, drawn] of asked) {
        const { scope, size, sort, tastedOnly } = drawn;
        const wanted = scope.origin ? drawn : { ...drawn, withinMeters: undefined };
        const visited = venues.filter((each) => wanted.newToMe && each.visited);
        const chosen = filtersOf(wanted, scope.origin, new Set(visited.map(({ id }) => id)));
        const scorers = scorersFor(sort, { ...fromValues(diner.values), ...diner });
        const pages = (rank, scorer, ...filters) => {
          const filter = allOf(IN_BUSINESS, ...filters);
          return everyPage(sort, (after) => rank(index, { scope, scorer, filter, size, after }));
        };
        expect(pages(rankVenues, scorers.venue, chosen.venues, tastedOnly && TASTED)).toEqual(
          venueRanking(diner, venues, wanted),
        );
        expect(pages(rankDishes, scorers.dish, chosen.dishes, TASTED)).toEqual(
          dishRanking(diner, venues, wanted),
        );
      }
    }),
    { seed: 3, numRuns: 150 },
  );
});
