import { api, fromValues, venueDietary } from '@food/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allPages, sharedCommunity } from './support/community';
import { dishMatch, dishRanking, venueMatch, venueRanking } from './support/match-reference';
import { addDish, addVenue, metersNorth } from './support/places';
import { addPost } from './support/posts';
import { deleteReview, review } from './support/reviews';

const community = sharedCommunity();

const VENUES = 3;
const DISHES = 2;
const TASTERS = 4;

const values = fc.array(fc.nat(5), { minLength: 6, maxLength: 6 });
const cuisines = fc.subarray(['thai', 'greek', 'bakery'], { minLength: 1, maxLength: 2 });
const dietary = fc.subarray(['vegetarian', 'vegan', 'halal'], { maxLength: 2 });
const verdict = {
  venue: fc.nat(VENUES - 1),
  dish: fc.nat(DISHES - 1),
  taster: fc.nat(TASTERS - 1),
};
const step = fc.oneof(
  {
    weight: 14,
    arbitrary: fc.record({
      does: fc.constant('review'),
      ...verdict,
      tags: fc.option(values, { freq: 12 }),
    }),
  },
  { weight: 2, arbitrary: fc.record({ does: fc.constant('delete'), ...verdict }) },
  {
    weight: 2,
    arbitrary: fc.record({ does: fc.constant('edit'), venue: verdict.venue, cuisines, dietary }),
  },
  { weight: 2, arbitrary: fc.record({ does: fc.constant('taste'), values, cuisines, dietary }) },
);

async function openWorld() {
  const viewer = await community.diner();
  await community.admin('grant-moderator', viewer.handle);
  const tasters = await Promise.all(Array.from({ length: TASTERS }, () => community.diner()));
  const origin = { lat: 38.7223, lon: -9.1393 };
  const venues = [];
  for (let number = 0; number < VENUES; number += 1) {
    const pin = metersNorth(origin, 300 * (number % 2));
    const made = await addVenue(viewer, { ...pin, name: `Kitchen ${number}` });
    const dishes = [];
    for (let place = 0; place < DISHES; place += 1) {
      const dish = await addDish(viewer, made, `Plate ${place}`);
      dishes.push({ ...dish, reviews: new Map(), tags: [] });
    }
    await addPost(community, viewer, made.id, { dishId: dishes[0].id });
    await viewer.call(api.recommend, { params: { venueId: made.id }, body: { note: '' } });
    venues.push({ id: made.id, pin, cuisines: made.cuisines, dietary: [], dishes });
  }
  const taste = { values: Array(6).fill(3), cuisines: ['thai'], dietary: [] };
  return { viewer, tasters, origin, venues, taste };
}

async function take(world, { does, ...given }) {
  const venue = world.venues[given.venue];
  if (does === 'taste') {
    world.taste = given;
    const body = { ...fromValues(given.values), cuisines: given.cuisines, dietary: given.dietary };
    await world.viewer.call(api.saveTaste, { body });
  } else if (does === 'edit') {
    const body = { cuisines: given.cuisines, dietary: given.dietary };
    Object.assign(venue, { cuisines: given.cuisines, dietary: venueDietary(given.dietary) });
    const answer = await world.viewer.call(api.editVenue, { params: { id: venue.id }, body });
    expect(answer.match).toEqual(venueMatch(world.taste, venue));
  } else {
    const dish = venue.dishes[given.dish];
    const taster = world.tasters[given.taster];
    if (does === 'review') {
      const { id } = await review(taster, dish, { tags: given.tags });
      dish.reviews.set(taster, { id, tags: given.tags });
    } else if (dish.reviews.has(taster)) {
      await deleteReview(taster, dish.reviews.get(taster));
      dish.reviews.delete(taster);
    }
    dish.tags = [...dish.reviews.values()].map(({ tags }) => tags).filter(Boolean);
  }
}

function* matchedIn(value) {
  if (typeof value !== 'object' || value === null) return;
  if (value.match && value.id) yield value;
  for (const part of Object.values(value)) yield* matchedIn(part);
}

async function check({ viewer, tasters, origin, venues, taste }) {
  const ranks = async (route, query) =>
    (await allPages(viewer, route, { query: { ...origin, ...query } }, 2)).map((item) => ({
      id: item.id,
      percent: item.match.percent,
      meters: item.distanceMeters,
    }));
  const scope = { reach: { around: origin }, origin };
  expect(await ranks(api.forYou)).toEqual(venueRanking(taste, venues, { scope }));
  expect(await ranks(api.forYou, { tastedOnly: true })).toEqual(
    venueRanking(taste, venues, { scope, tastedOnly: true }),
  );
  expect(await ranks(api.dishesForYou)).toEqual(dishRanking(taste, venues, { scope }));

  const dishes = venues.flatMap((venue) => venue.dishes);
  const own = { params: { handle: viewer.handle } };
  const answers = await Promise.all([
    ...venues.map(({ id }) => viewer.call(api.getVenue, { params: { id } })),
    ...dishes.map(({ id }) => viewer.call(api.getDish, { params: { id } })),
    ...[api.forYou, api.dishesForYou, api.trendingPlaces, api.trendingDishes].map((route) =>
      viewer.call(route, { query: origin }),
    ),
    viewer.call(api.search, { query: { q: 'kitchen', type: 'venue' } }),
    viewer.call(api.search, { query: { q: 'plate', type: 'dish' } }),
    viewer.call(api.userPosts, own),
    viewer.call(api.userRecommendations, own),
    viewer.call(api.dinerReviews, { params: { handle: tasters[0].handle } }),
  ]);
  const expected = new Map([
    ...venues.map((venue) => [venue.id, venueMatch(taste, venue)]),
    ...dishes.map(({ id, tags }) => [
      id,
      { percent: dishMatch(taste.values, tags), estimate: false },
    ]),
  ]);
  const first = new Map();
  for (const { id, match, fit, bestDish } of matchedIn(answers)) {
    expect(match).toEqual(expected.get(id));
    // The venue's and the dish's own answers come first, and every list must agree with them.
    if (!first.has(id)) first.set(id, { fit, bestDish });
    expect(fit).toEqual(first.get(id).fit);
    if (bestDish !== undefined) expect(bestDish).toEqual(first.get(id).bestDish);
  }
  expect(first.size).toBe(expected.size);
}

test('through random reviews, edits, deletions and tastes, every answer has the exact match', async () => {
  const world = await openWorld();
  const estimates = new Set();
  for (const [number, next] of fc.sample(step, { seed: 3, numRuns: 160 }).entries()) {
    await take(world, next);
    if (number % 4 === 0) await check(world);
    for (const venue of world.venues) estimates.add(venueMatch(world.taste, venue).estimate);
  }
  expect(estimates).toEqual(new Set([true, false]));
}, 120_000);
