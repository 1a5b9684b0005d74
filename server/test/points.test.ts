import { api } from '@food/core';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { allPages, sharedCommunity } from './support/community';
import { addDish, addVenue } from './support/places';
import { addPost } from './support/posts';
import { deleteReview, rate, review, unrate } from './support/reviews';

const community = sharedCommunity();
const dishes = [];

beforeAll(async () => {
  const cooks = [await community.diner(), await community.diner()];
  const venue = await addVenue(cooks[0]);
  for (let count = 0; count < 30; count += 1)
    dishes.push(await addDish(cooks[count % 2], venue, `Dish ${count}`));
});

afterEach(() => community.setTime(null));

/** A diner who has rated nineteen dishes today. `next` gives a dish that they have not. */
async function dinerAt95(given) {
  const diner = await community.diner(given);
  const untried = [...dishes];
  for (const dish of untried.splice(0, 19)) await rate(diner, dish, 4);
  return { diner, next: () => untried.shift() };
}

const accountOf = (diner) => diner.call(api.getMe, {});

describe('the daily cap', () => {
  test('a review at 95 points credits 5, the next 0, and the history notes both', async () => {
    const { diner, next } = await dinerAt95();
    expect((await review(diner, next())).earned).toEqual({ points: 5, capped: true });
    expect((await rate(diner, next(), 3)).earned).toEqual({ points: 0, capped: true });
    const history = await allPages(diner, api.pointEvents, {}, 7);
    expect(history).toHaveLength(21);
    expect(history.slice(0, 3)).toMatchObject([
      { kind: 'rating', points: 0, capped: true },
      { kind: 'review', points: 5, capped: true },
      { kind: 'rating', points: 5, capped: false },
    ]);
    expect(await accountOf(diner)).toMatchObject({ points: 100, pointsToday: 100 });
  });

  test('reaching it exactly is not being capped', async () => {
    const { diner, next } = await dinerAt95();
    expect((await rate(diner, next(), 3)).earned).toEqual({ points: 5, capped: false });
  });

  test('parallel reviews at 95 points credit 5 in all', async () => {
    const { diner, next } = await dinerAt95();
    const published = await Promise.all(Array.from({ length: 8 }, () => review(diner, next())));
    expect(published.map(({ earned }) => earned.points).sort()).toEqual([0, 0, 0, 0, 0, 0, 0, 5]);
    expect((await accountOf(diner)).points).toBe(100);
  });

  test.each([
    ['an ordinary day', 'Asia/Kolkata', '2027-01-10T18:30:00Z', '2027-01-11T18:30:00Z'],
    ['a day of 23 hours', 'America/New_York', '2027-03-14T05:00:00Z', '2027-03-15T04:00:00Z'],
    ['a day of 25 hours', 'Europe/Lisbon', '2027-10-30T23:00:00Z', '2027-11-01T00:00:00Z'],
  ])("lasts %s in the account's zone", async (_, timeZone, start, end) => {
    community.setTime(start);
    const { diner, next } = await dinerAt95({ timeZone });
    community.setTime(Date.parse(end) - 1);
    expect((await review(diner, next())).earned).toEqual({ points: 5, capped: true });
    community.setTime(end);
    expect((await review(diner, next())).earned).toEqual({ points: 15, capped: false });
  });
});

describe('reversal', () => {
  test('takes back what was credited, not the full value', async () => {
    const { diner, next } = await dinerAt95();
    await deleteReview(diner, await review(diner, next()));
    expect((await diner.call(api.pointEvents, {})).items[0]).toMatchObject({
      kind: 'review',
      points: -5,
    });
    expect(await accountOf(diner)).toMatchObject({ points: 95, pointsToday: 95 });
  });

  test("counts against the day of the credit, so it makes no room under today's cap", async () => {
    community.setTime('2027-01-10T12:00:00Z');
    const { diner, next } = await dinerAt95();
    community.setTime('2027-01-11T12:00:00Z');
    await review(diner, next());
    await unrate(diner, dishes[0]);
    expect(await accountOf(diner)).toMatchObject({ points: 105, pointsToday: 15 });
  });

  test('a tier is reached at its points, and falls with them', async () => {
    const diner = await community.diner();
    const untried = [...dishes];
    let last;
    for (const day of [10, 11]) {
      community.setTime(`2027-01-${day}T12:00:00Z`);
      for (const dish of untried.splice(0, 7)) last = await review(diner, dish);
    }
    expect(await accountOf(diner)).toMatchObject({ points: 200, tier: 'silver' });
    await deleteReview(diner, last);
    expect(await accountOf(diner)).toMatchObject({ points: 190, tier: 'bronze' });
  });
});

test('the history names the place and the dish, also of what was deleted', async () => {
  const diner = await community.diner();
  const venue = await addVenue(diner, { name: 'Tasca Funda' });
  await deleteReview(diner, await review(diner, await addDish(diner, venue, 'Caldo verde')));
  const post = await addPost(community, diner, venue.id);
  await diner.call(api.addComment, { params: { id: post.id }, body: { text: 'Still good.' } });
  await diner.call(api.recommend, { params: { venueId: venue.id }, body: { note: '' } });
  const { items } = await diner.call(api.pointEvents, {});
  expect(items.map(({ points, venueName, dishName }) => [points, venueName, dishName])).toEqual([
    [5, 'Tasca Funda', null],
    [2, 'Tasca Funda', null],
    [10, 'Tasca Funda', null],
    [-15, 'Tasca Funda', 'Caldo verde'],
    [15, 'Tasca Funda', 'Caldo verde'],
  ]);
});
