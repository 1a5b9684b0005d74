import { api, fromValues, REVIEW_ORDERS, similarity } from '@food/core';
import { eq, sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { blocks, venues } from '../src/platform/db/schema';
import { allPages, sharedCommunity } from './support/community';
import { addDish, addVenue } from './support/places';
import { rate, review, routesOf, summaryOf } from './support/reviews';
import { hideReview, makeOwner, withdraw } from './support/vote-changes';

const community = sharedCommunity();
const FIVES = [5, 5, 5, 5, 5, 5];

let viewer;
beforeAll(async () => {
  viewer = await community.diner({ taste: FIVES });
});

function listed(target, query = {}, { as = viewer, limit = 20 } = {}) {
  return allPages(as, routesOf(target).list, { params: { id: target.id }, query }, limit);
}

async function texts(target, query) {
  return (await listed(target, query)).map(({ text }) => text);
}

const ids = (items) => items.map(({ id }) => id);

describe('orders', () => {
  const RANKS = {
    newest: () => 0,
    helpful: ({ helpfulCount }) => helpfulCount,
    highest: ({ stars }) => stars,
    lowest: ({ stars }) => -stars,
    similar: ({ likeness }) => likeness ?? -1,
  };
  const written = [];
  const targets = {};

  // Three instants, three star values and a few tastes, so that every order is full of ties.
  beforeAll(async () => {
    targets.venue = await addVenue(viewer);
    targets.dish = await addDish(viewer, targets.venue);
    const start = Date.now();
    for (let count = 0; count < 14; count += 1) {
      const taste = count % 7 === 6 ? null : [count % 3, 5, 0, count % 2, 5, 4];
      const author = await community.diner({ taste });
      const likeness = taste && similarity(fromValues(FIVES), fromValues(taste));
      community.setTime(start - (count % 3) * 1000);
      for (const target of Object.values(targets)) {
        written.push({
          ...(await review(author, target, { stars: 1 + (count % 5 > 2) + 2 * (count % 2) })),
          likeness,
        });
      }
    }
    community.setTime(null);
  });

  function expected(sort, kept = () => true) {
    const key = (item) => `${RANKS[sort](item) + 200} ${item.createdAt} ${item.id}`;
    return written.filter(kept).toSorted((one, other) => (key(one) < key(other) ? 1 : -1));
  }

  test.each(REVIEW_ORDERS)(
    '%s pages through ties with nothing skipped or repeated',
    async (sort) => {
      for (const limit of [1, 4, 28]) {
        expect(ids(await listed(targets.venue, { sort }, { limit }))).toEqual(ids(expected(sort)));
      }
      const ofDish = ids(expected(sort, ({ dish }) => dish !== null));
      expect(ids(await listed(targets.dish, { sort }, { limit: 3 }))).toEqual(ofDish);
      expect(ids(await listed(targets.venue, { sort, dishId: targets.dish.id }))).toEqual(ofDish);
    },
  );

  test.each(REVIEW_ORDERS)('%s keeps its order under a filter of stars', async (sort) => {
    expect(ids(await listed(targets.venue, { sort, stars: 3 }, { limit: 2 }))).toEqual(
      ids(expected(sort, ({ stars }) => stars === 3)),
    );
  });

  test("each review carries its author's similarity, and none without a taste", async () => {
    const items = await listed(targets.venue, { sort: 'similar' });
    expect(items.map((item) => item.similarity)).toEqual(
      expected('similar').map((item) => item.likeness),
    );
  });

  test('without a taste of one’s own, "similar" is the newest first', async () => {
    const as = await community.diner({ taste: null });
    expect(ids(await listed(targets.venue, { sort: 'similar' }, { as, limit: 5 }))).toEqual(
      ids(expected('newest')),
    );
  });

  test('a crowded venue, where the nearest tastes are tried first, has the same order', async () => {
    const as = await community.diner({ taste: [4, 5, 0, 1, 5, 4] });
    const pad = (count) =>
      community.db
        .update(venues)
        .set({ reviewCount: sql`review_count + ${count}` })
        .where(eq(venues.id, targets.venue.id));
    const plain = await listed(targets.venue, { sort: 'similar' }, { as });
    await pad(5000);
    const crowded = await listed(targets.venue, { sort: 'similar' }, { as, limit: 3 });
    await pad(-5000);
    expect([plain[0].similarity, plain.at(-5).similarity]).toEqual([93, 83]);
    expect(crowded).toEqual(plain);
  });

  test('a new taste moves its author’s reviews at once', async () => {
    const venue = await addVenue(viewer);
    const changing = await community.diner({ taste: [0, 0, 0, 0, 0, 0] });
    await review(changing, venue);
    await review(await community.diner(), venue);
    await changing.call(api.saveTaste, { body: { ...fromValues(FIVES), cuisines: ['thai'] } });
    expect((await listed(venue, { sort: 'similar' })).map((item) => item.similarity)).toEqual([
      100, 60,
    ]);
  });

  test.each([
    { sort: 'best' },
    { stars: 6 },
    { cursor: 'nonsense' },
    { q: 'a'.repeat(101) },
    { q: 'a\0' },
  ])('%j is refused on its field', async (query) => {
    const refusal = await viewer.send(api.venueReviews, {
      params: { id: targets.venue.id },
      query,
    });
    expect(refusal.status).toBe(422);
    expect(Object.keys(refusal.body.error.fields)).toEqual(Object.keys(query));
  });

  test("another venue's dish is no filter", async () => {
    const { id } = await addVenue(viewer);
    const refusal = await viewer.send(api.venueReviews, {
      params: { id },
      query: { dishId: targets.dish.id },
    });
    expect(refusal.status).toBe(404);
  });
});

describe('words', () => {
  const RICE = 'Ask for extra RICE with the Phở Đức special.';
  const PRICE = "Ben’s price is 100% fair, and it's quick 🌶️";
  const RAMEN = '駅前のラーメンはとても美味しかったです。また行きたい。';
  let venue;

  beforeAll(async () => {
    venue = await addVenue(viewer);
    for (const text of [RICE, PRICE, RAMEN]) await review(await community.diner(), venue, { text });
  });

  test.each([
    ['rice', [RICE]],
    ['  duc   PHO ', [RICE]],
    ['spec', [RICE]],
    ["ben's", [PRICE]],
    ['100%', [PRICE]],
    ['🌶', [PRICE]],
    ['ラーメン', [RAMEN]],
    ['rice fair', []],
    ['r_ce', []],
    ['"\\', [RAMEN, PRICE, RICE]],
  ])('%j finds what it should', async (q, found) => {
    expect(await texts(venue, { q })).toEqual(found);
  });

  test('an edit changes what is found', async () => {
    const [author, place] = [await community.diner(), await addVenue(viewer)];
    await review(author, place, { text: RICE });
    await review(author, place, { text: PRICE });
    expect([await texts(place, { q: 'rice' }), await texts(place, { q: 'fair' })]).toEqual([
      [],
      [PRICE],
    ]);
  });
});

describe('who is listed', () => {
  test("a hidden venue's lists and summaries answer 404, and an unreviewed one's are empty", async () => {
    const venue = await addVenue(viewer);
    const dish = await addDish(viewer, venue);
    expect(await listed(dish)).toEqual([]);
    await review(viewer, dish);
    await community.db.update(venues).set({ status: 'hidden' }).where(eq(venues.id, venue.id));
    for (const target of [venue, dish]) {
      await expect(listed(target)).rejects.toThrow(/not available/);
      await expect(summaryOf(viewer, target)).rejects.toThrow(/not available/);
    }
  });

  test('"following" keeps the reviews of people whom the viewer follows', async () => {
    const [venue, friend] = [await addVenue(viewer), await community.diner()];
    await viewer.call(api.follow, { params: { handle: friend.handle } });
    const wanted = await review(friend, venue);
    await review(await community.diner(), venue);
    expect(ids(await listed(venue, { following: true }))).toEqual([wanted.id]);
  });

  test('hidden reviews and those of the withdrawn, the blocked and the owner leave list and average', async () => {
    const venue = await addVenue(viewer);
    const authors = [];
    const published = [];
    for (const stars of [5, 4, 4, 1, 1, 1, 1]) {
      authors.push(await community.diner({ taste: FIVES }));
      published.push(await review(authors.at(-1), venue, { stars }));
    }
    await hideReview(community, published[3]);
    await withdraw(community, authors[4]);
    await makeOwner(community, authors[5], venue);
    await community.db
      .insert(blocks)
      .values({ blockerId: authors[6].id, blockedId: viewer.id, createdAt: new Date() });

    for (const sort of REVIEW_ORDERS) {
      expect(ids(await listed(venue, { sort }, { limit: 1 })).sort()).toEqual(
        ids(published.slice(0, 3)),
      );
    }
    expect(await summaryOf(viewer, venue)).toMatchObject({
      starCounts: [1, 0, 0, 2, 1],
      alike: { ratingCount: 3, avgRating: 13 / 3 },
    });
    expect((await summaryOf(authors[3], venue)).myReview).toMatchObject({ hidden: true });
    expect(await summaryOf(authors[5], venue)).toMatchObject({ myReview: null, myRating: null });
  });
});

test('people who taste like you are the others from 80 up, and show from three votes', async () => {
  const dish = await addDish(viewer, await addVenue(viewer));
  const vote = async (taste, stars) => rate(await community.diner({ taste }), dish, stars);
  await rate(viewer, dish, 1);
  await vote([4, 4, 4, 4, 4, 3], 1);
  await vote(null, 1);
  await vote([4, 4, 4, 4, 4, 4], 5);
  await vote([0, 4, 5, 5, 5, 5], 5);
  expect((await summaryOf(viewer, dish)).alike).toEqual({ ratingCount: 2, avgRating: null });
  await vote(FIVES, 2);
  expect((await summaryOf(viewer, dish)).alike).toEqual({ ratingCount: 3, avgRating: 4 });
  const tasteless = await community.diner({ taste: null });
  expect((await summaryOf(tasteless, dish)).alike).toEqual({ ratingCount: 0, avgRating: null });
});

describe("a diner's own lists", () => {
  test('reviews come newest first with their places, and a hidden one only for its author', async () => {
    const author = await community.diner();
    const venue = await addVenue(author);
    const dish = await addDish(author, venue);
    const published = [
      await review(author, venue),
      await review(author, dish),
      await review(author, await addVenue(author)),
    ];
    await hideReview(community, published[2]);
    const input = { params: { handle: author.handle.toUpperCase() } };
    expect(await allPages(viewer, api.dinerReviews, input, 1)).toMatchObject([
      {
        id: published[1].id,
        venue: { name: venue.name, match: { percent: 100 } },
        dish: { name: dish.name },
      },
      { id: published[0].id, dish: null },
    ]);
    expect(await allPages(author, api.dinerReviews, input, 1)).toHaveLength(3);
    await withdraw(community, author);
    expect((await viewer.send(api.dinerReviews, input)).status).toBe(404);
  });

  test('are searched by the names of places and dishes, and by the text', async () => {
    const author = await community.diner();
    const venue = await addVenue(author, { name: 'Phở Đức' });
    const ramen = await addDish(author, venue, '駅前ラーメン');
    await review(author, venue, { stars: 1, text: 'The price was fair, and the broth deep.' });
    await review(author, ramen, { stars: 2, text: 'Ask for a bowl of rice on the side.' });
    await review(author, await addVenue(author), { stars: 3 });
    const found = async (route, q) => {
      const input = { params: { handle: author.handle }, query: { q } };
      return (await allPages(author, route, input, 1)).map(({ stars }) => stars);
    };

    expect(await found(api.dinerReviews, 'PHO  duc')).toEqual([2, 1]);
    expect(await found(api.dinerReviews, 'duc broth')).toEqual([1]);
    expect(await found(api.dinerReviews, 'rice')).toEqual([2]);
    expect(await found(api.dinerReviews, 'pho walk')).toEqual([]);
    expect(await found(api.ownRatings, 'ラーメン')).toEqual([2]);
    expect(await found(api.ownRatings, 'broth')).toEqual([]);
  });

  test('ratings come newest first, those of reviews too', async () => {
    const author = await community.diner();
    const venue = await addVenue(author);
    const [soup, tart] = [
      await addDish(author, venue, 'Soup'),
      await addDish(author, venue, 'Tart'),
    ];
    await rate(author, venue, 2);
    await rate(author, soup, 3);
    await review(author, tart);
    expect(await allPages(author, api.ownRatings, {}, 1)).toMatchObject([
      { stars: 4, dish: { name: 'Tart' } },
      { stars: 3, dish: { name: 'Soup' } },
      { stars: 2, dish: null, venue: { id: venue.id } },
    ]);
  });
});

describe("a venue's list", () => {
  let venue, own, ofPlace, ofDish;
  beforeAll(async () => {
    venue = await addVenue(viewer);
    const dish = await addDish(viewer, venue, 'Bacalhau com natas');
    ofDish = await review(await community.diner({ taste: FIVES }), dish);
    ofPlace = await review(await community.diner({ taste: null }), venue);
    own = await review(viewer, venue);
  });

  test("is searched by its dishes' names too", async () => {
    expect(ids(await listed(venue, { q: 'BACALHAU walk' }))).toEqual([ofDish.id]);
  });

  test("can leave out its dishes' reviews", async () => {
    expect(ids(await listed(venue, { placeOnly: true }))).toEqual([own.id, ofPlace.id]);
  });

  test("has one's own reviews last by taste", async () => {
    const byTaste = await listed(venue, { sort: 'similar' }, { limit: 1 });
    expect(ids(byTaste)).toEqual(ids([ofDish, ofPlace, own]));
  });
});
