import { api } from '@food/core';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { Week } from '../src/features/trending/week';
import { allPages, sharedCommunity } from './support/community';
import { addDish, addVenue, LISBON, metersNorth, PORTO } from './support/places';
import { addPost } from './support/posts';
import { deleteReview, review, tagDish } from './support/reviews';
import { hideReview, withdraw } from './support/vote-changes';

const community = sharedCommunity();
const HOUR = 3_600_000;
const IN_LISBON = { cityId: LISBON.id };

let viewer;
let crowd;
let now = Date.now();

beforeAll(async () => {
  viewer = await community.diner({ taste: [5, 5, 5, 5, 5, 5] });
  crowd = [];
  for (let count = 0; count < 5; count += 1) crowd.push(await community.diner());
});

// Each test has a week of its own.
beforeEach(async () => {
  now += 400 * HOUR;
  community.setTime(now);
  for (const diner of [viewer, ...crowd]) await diner.call(api.getMe, {});
});

async function hoursAgo(hours, action) {
  community.setTime(now - hours * HOUR);
  const result = await action();
  community.setTime(now);
  return result;
}

async function names(route, query = IN_LISBON, diner = viewer) {
  return (await allPages(diner, route, { query }, 2)).map((item) => item.name ?? item.handle);
}

async function reviewedBy(count, target, hours = 0) {
  for (const diner of crowd.slice(0, count)) await hoursAgo(hours, () => review(diner, target));
  return target;
}

const place = (name, given) => addVenue(viewer, { name, ...given });
const follow = (diner, { handle }) => diner.call(api.follow, { params: { handle } });
const unfollow = (diner, { handle }) => diner.call(api.unfollow, { params: { handle } });

describe('places', () => {
  test('a review weighs 1 − age/168 h', async () => {
    await reviewedBy(1, await place('One, fresh'));
    await reviewedBy(2, await place('Two, just under half'), 85);
    await reviewedBy(2, await place('Two, just over half'), 83);
    expect(await names(api.trendingPlaces)).toEqual([
      'Two, just over half',
      'One, fresh',
      'Two, just under half',
    ]);
    community.setTime(now + 2 * HOUR);
    expect((await names(api.trendingPlaces))[0]).toBe('One, fresh');
  });

  test('the window ends at 168 hours', async () => {
    await reviewedBy(1, await place('Fading'));
    community.setTime(now + 168 * HOUR - 1);
    expect(await names(api.trendingPlaces)).toEqual(['Fading']);
    community.setTime(now + 168 * HOUR);
    expect(await names(api.trendingPlaces)).toEqual([]);
  });

  test('an author counts once, by their newest review, and an edit does not count again', async () => {
    const busy = await place('One regular');
    await reviewedBy(1, busy, 100);
    await reviewedBy(1, await addDish(viewer, busy, 'Soup'), 20);
    await reviewedBy(1, await place('Newer'), 10);
    await reviewedBy(1, await place('Older'), 30);
    await review(crowd[0], busy, { stars: 1 });
    const { items } = await viewer.call(api.trendingPlaces, { query: IN_LISBON });
    expect(items.map(({ name, recentReviewers }) => [name, recentReviewers])).toEqual([
      ['Newer', 1],
      ['One regular', 1],
      ['Older', 1],
    ]);
  });

  test('deleted and hidden reviews, and those of withdrawn diners, leave at once', async () => {
    const venue = await place('Short-lived');
    const leaver = await community.diner();
    const [deleted, hidden] = [await review(crowd[0], venue), await review(crowd[1], venue)];
    await review(leaver, venue);
    await deleteReview(crowd[0], deleted);
    await hideReview(community, hidden);
    expect(await names(api.trendingPlaces)).toEqual(['Short-lived']);
    await withdraw(community, leaver);
    expect(await names(api.trendingPlaces)).toEqual([]);
  });

  test('the scope is the city, or 25 km around the position', async () => {
    await reviewedBy(2, await place('Centre'));
    await reviewedBy(1, await place('Outskirts', metersNorth(LISBON, 20_000)));
    await reviewedBy(1, await place('Up north', { lat: PORTO.lat, lon: PORTO.lon, city: 'Porto' }));
    expect(await names(api.trendingPlaces, metersNorth(LISBON, -4000))).toEqual([
      'Centre',
      'Outskirts',
    ]);
    expect(await names(api.trendingPlaces, metersNorth(LISBON, -6000))).toEqual(['Centre']);
    expect(await names(api.trendingPlaces, { cityId: PORTO.id })).toEqual(['Up north']);
    expect(await names(api.trendingPlaces, {})).toEqual([]);
  });

  test('"People I follow" counts only their reviews', async () => {
    const fan = await community.diner();
    await follow(fan, crowd[4]);
    await reviewedBy(4, await place('With strangers'));
    await reviewedBy(5, await place('With a friend'));
    const { items } = await fan.call(api.trendingPlaces, {
      query: { ...IN_LISBON, following: true },
    });
    expect(items).toMatchObject([{ name: 'With a friend', recentReviewers: 1 }]);
  });

  test('ties page with nothing skipped or repeated, while the weights fade', async () => {
    for (const name of 'ABCDE') await reviewedBy(1, await place(`Tied ${name}`));
    const first = await viewer.call(api.trendingPlaces, { query: { ...IN_LISBON, limit: 2 } });
    community.setTime(now + HOUR);
    const rest = await viewer.call(api.trendingPlaces, {
      query: { ...IN_LISBON, cursor: first.nextCursor },
    });
    expect([...first.items, ...rest.items].map(({ name }) => name.at(-1)).join('')).toBe('ABCDE');
  });

  test('a process that starts later finds the same week', async () => {
    const venue = await reviewedBy(2, await place('Known at start'), 5);
    const week = new Week(community.services);
    await week.loadAll();
    expect(week.inCity(LISBON.id, 'places')).toMatchObject([
      { id: venue.id, times: [now - 5 * HOUR, now - 5 * HOUR] },
    ]);
  });
});

describe('"Match my taste"', () => {
  test('keeps places and dishes from 70 up', async () => {
    const liked = await place('Liked cuisine');
    await reviewedBy(1, await place('Other cuisine', { cuisines: ['french'] }));
    const at70 = [4, 4, 4, 3, 3, 3];
    await tagDish(community, await addDish(viewer, liked, 'At 70'), [at70, at70, at70]);
    await tagDish(community, await addDish(viewer, liked, 'At 69'), [
      at70,
      at70,
      [4, 4, 3, 3, 3, 3],
    ]);
    await reviewedBy(1, await addDish(viewer, liked, 'Untagged'));
    const query = { ...IN_LISBON, matchMyTaste: true };
    expect(await names(api.trendingPlaces, query)).toEqual(['Liked cuisine']);
    expect(await names(api.trendingDishes, query)).toEqual(['At 70']);
    expect(await names(api.trendingDishes, query, await community.diner({ taste: null }))).toEqual(
      [],
    );
  });
});

describe('viral dishes', () => {
  async function viralNames(query = IN_LISBON) {
    const dishes = await allPages(viewer, api.trendingDishes, { query });
    return dishes.filter((dish) => dish.viral).map((dish) => dish.name);
  }

  test('need three authors', async () => {
    const venue = await place('Stall');
    await reviewedBy(2, await addDish(viewer, venue, 'Two fans'));
    await reviewedBy(3, await addDish(viewer, venue, 'Three fans'), 160);
    expect(await viralNames()).toEqual(['Three fans']);
  });

  test("are among their own city's top ten", async () => {
    const market = await place('Market');
    for (let rank = 1; rank <= 11; rank += 1) {
      await reviewedBy(3, await addDish(viewer, market, `Dish ${rank}`), rank);
    }
    const north = await place('Quiet', { lat: PORTO.lat, lon: PORTO.lon, city: 'Porto' });
    await reviewedBy(3, await addDish(viewer, north, 'Francesinha'), 100);
    expect(await viralNames()).toEqual(
      Array.from({ length: 10 }, (_, index) => `Dish ${index + 1}`),
    );
    expect(await viralNames({ cityId: PORTO.id })).toEqual(['Francesinha']);
  });
});

describe('people', () => {
  test('rank by the follows made this week that still stand, each pair once', async () => {
    const [rising, steady, faded] = [
      await community.diner(),
      await community.diner(),
      await community.diner(),
    ];
    await hoursAgo(168, () => follow(crowd[0], faded));
    await unfollow(crowd[0], faded);
    await follow(crowd[0], faded);
    await hoursAgo(167, () => follow(crowd[0], steady));
    await follow(crowd[1], steady);
    for (const diner of crowd.slice(0, 3)) await follow(diner, rising);
    expect(await names(api.trendingPeople)).toEqual([rising.handle, steady.handle]);

    await unfollow(crowd[1], steady);
    await unfollow(crowd[2], rising);
    await follow(crowd[2], rising);
    const { items } = await viewer.call(api.trendingPeople, {});
    expect(items.map((person) => person.followersGained)).toEqual([3, 1]);
  });

  test('can keep to those who reviewed or posted in the scope', async () => {
    const [reviewer, poster, away] = await Promise.all([1, 2, 3].map(() => community.diner()));
    const here = await place('Here');
    await review(reviewer, here);
    await addPost(community, poster, here.id);
    await review(away, await place('Away', PORTO));
    for (const diner of [reviewer, poster, away]) await follow(crowd[0], diner);
    await follow(crowd[1], reviewer);
    const locals = (scope) => names(api.trendingPeople, { local: true, ...scope });
    expect(await locals(IN_LISBON)).toEqual([reviewer.handle, poster.handle]);
    expect(await locals({ lat: PORTO.lat, lon: PORTO.lon })).toEqual([away.handle]);
  });

  test('filter by similarity and by who followed them, and leave out the withdrawn', async () => {
    const at70 = await community.diner({ taste: [4, 4, 4, 3, 3, 3] });
    const at67 = await community.diner({ taste: [4, 4, 3, 3, 3, 3] });
    const friend = await community.diner();
    await hoursAgo(200, () => follow(viewer, friend));
    await follow(crowd[0], at70);
    await follow(friend, at67);
    expect(await names(api.trendingPeople, { matchMyTaste: true })).toEqual([at70.handle]);
    expect(await names(api.trendingPeople, { following: true })).toEqual([at67.handle]);
    await withdraw(community, friend);
    await withdraw(community, at70);
    expect(await names(api.trendingPeople)).toEqual([]);
  });
});
