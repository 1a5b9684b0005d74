import { api, fromValues } from '@food/core';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { ratings, venues } from '../src/platform/db/schema';
import { sharedCommunity } from './support/community';
import { addModerator, decideReport, report } from './support/moderation';
import { addDish, addVenue } from './support/places';
import { addPost } from './support/posts';
import {
  deleteReview,
  rate,
  review,
  REVIEW_TEXT,
  summaryOf,
  tagDish,
  unrate,
} from './support/reviews';

const community = sharedCommunity();
const FAMILY = '👨‍👩‍👧‍👦';
const THREES = [3, 3, 3, 3, 3, 3];
const NOWHERE = '00000000-0000-4000-8000-000000000000';

async function table(given) {
  const diner = await community.diner(given);
  const venue = await addVenue(diner);
  return { diner, venue, dish: await addDish(diner, venue) };
}

async function balanceOf(diner) {
  return (await diner.call(api.getMe, {})).points;
}

describe('ratings', () => {
  test('re-rating replaces the stars and earns nothing', async () => {
    const { diner, venue } = await table();
    expect(await rate(diner, venue, 3)).toMatchObject({ avgRating: 3, earned: { points: 5 } });
    expect(await rate(diner, venue, 5)).toEqual({
      stars: 5,
      avgRating: 5,
      ratingCount: 1,
      earned: null,
    });
    expect(await community.db.$count(ratings, eq(ratings.venueId, venue.id))).toBe(1);
    expect(await balanceOf(diner)).toBe(5);
  });

  test('removing a rating reverses its points, and may be repeated', async () => {
    const { diner, dish } = await table();
    await rate(diner, dish, 2);
    await unrate(diner, dish);
    expect(await unrate(diner, dish)).toEqual({ avgRating: null, ratingCount: 0 });
    expect(await balanceOf(diner)).toBe(0);
  });

  test("a dish's votes stay out of its venue's average, and its reviews count there", async () => {
    const { diner, venue, dish } = await table();
    await review(diner, dish, { stars: 1 });
    expect(await summaryOf(diner, venue)).toMatchObject({
      avgRating: null,
      reviewCount: 1,
      myRating: null,
      reviewedDishes: [{ id: dish.id, reviewCount: 1 }],
    });
    expect(await summaryOf(diner, dish)).toMatchObject({
      starCounts: [1, 0, 0, 0, 0],
      myRating: 1,
    });
  });

  test('an owner can neither rate nor review the venue or its dishes', async () => {
    const { diner, venue, dish } = await table();
    await community.db.update(venues).set({ ownerId: diner.id }).where(eq(venues.id, venue.id));
    for (const target of [venue, dish]) {
      await expect(rate(diner, target, 5)).rejects.toThrow(/You own this place/);
      await expect(review(diner, target)).rejects.toThrow(/You own this place/);
      expect(await summaryOf(diner, target)).toMatchObject({ ownVenue: true, ratingCount: 0 });
    }
  });
});

describe('a review and its vote', () => {
  test('a review earns 15 and sets the vote; a later rating changes its stars for nothing', async () => {
    const { diner, venue } = await table();
    expect(await review(diner, venue, { stars: 2 })).toMatchObject({
      earned: { points: 15, capped: false },
      edited: false,
    });
    expect(await rate(diner, venue, 4)).toMatchObject({ ratingCount: 1, earned: null });
    expect((await summaryOf(diner, venue)).myReview).toMatchObject({ stars: 4, edited: true });
    expect(await balanceOf(diner)).toBe(15);
  });

  test('an edit keeps the id and the date, is marked and earns nothing', async () => {
    const { diner, dish } = await table();
    const first = await review(diner, dish, { tags: THREES });
    expect(await review(diner, dish, { tags: THREES })).toMatchObject({ edited: false });
    expect(await review(diner, dish, { text: 'Second visit, and even better.' })).toMatchObject({
      id: first.id,
      createdAt: first.createdAt,
      edited: true,
      earned: null,
      tasteTags: null,
      dish: { tagCount: 0 },
    });
  });

  test('deleting a review takes its vote and its points', async () => {
    const { diner, venue } = await table();
    const published = await review(diner, venue);
    await rate(diner, venue, 5);
    await deleteReview(diner, published);
    expect(await summaryOf(diner, venue)).toMatchObject({ ratingCount: 0, reviewCount: 0 });
    expect(await balanceOf(diner)).toBe(0);
  });

  test('a rating that came first outlives the review and its edits, with its 5 points', async () => {
    const { diner, venue } = await table();
    await rate(diner, venue, 2);
    await review(diner, venue, { stars: 3 });
    expect(await balanceOf(diner)).toBe(20);
    await deleteReview(diner, await review(diner, venue, { stars: 4 }));
    expect(await summaryOf(diner, venue)).toMatchObject({ myRating: 4, myReview: null });
    expect(await balanceOf(diner)).toBe(5);
  });

  test('the stars of a review cannot be removed from under it', async () => {
    const { diner, venue } = await table();
    await review(diner, venue);
    const refusal = await diner.send(api.unrateVenue, { params: { id: venue.id } });
    expect(refusal).toMatchObject({ status: 409, body: { error: { code: 'reviewed' } } });
  });

  test('only its author deletes a review', async () => {
    const { diner, venue } = await table();
    const { id } = await review(diner, venue);
    const other = await community.diner();
    expect((await other.send(api.deleteReview, { params: { id } })).status).toBe(403);
  });

  test('the answer says how the match stood before', async () => {
    const { diner, dish } = await table({ taste: [5, 5, 5, 5, 5, 5] });
    await tagDish(community, dish, [THREES, THREES]);
    expect(await review(diner, dish, { tags: THREES })).toMatchObject({
      matchBefore: null,
      dish: { tagCount: 3, match: { percent: 60 } },
    });
    expect(await review(diner, dish, { tags: [0, 0, 0, 0, 0, 0] })).toMatchObject({
      matchBefore: 60,
      dish: { match: { percent: 40 } },
    });
  });
});

describe('bad input', () => {
  const good = { stars: 4, text: REVIEW_TEXT };
  const fiveTags = { ...fromValues(THREES), sour: undefined };

  test.each([
    ['no stars', { stars: 0 }, 'stars'],
    ['six stars', { stars: 6 }, 'stars'],
    ['half a star', { stars: 3.5 }, 'stars'],
    ['five tags of six', { tasteTags: fiveTags }, 'tasteTags'],
    ['a tag of 6', { tasteTags: { ...fiveTags, sour: 6 } }, 'tasteTags'],
    ['a NUL', { text: `${REVIEW_TEXT}\0` }, 'text'],
    ['only spaces', { text: ' '.repeat(30) }, 'text'],
    ['two family emoji', { text: FAMILY.repeat(2) }, 'text'],
    ['1,001 characters', { text: 'a'.repeat(1001) }, 'text'],
  ])('%s is refused on its field', async (_, change, field) => {
    const { diner, dish } = await table();
    const body = { ...good, ...change };
    const refusal = await diner.send(api.reviewDish, { params: { id: dish.id }, body });
    expect(refusal.status).toBe(422);
    expect(Object.keys(refusal.body.error.fields)).toEqual([field]);
  });

  test('tags on a venue are refused', async () => {
    const { diner, venue } = await table();
    const body = { ...good, tasteTags: fromValues(THREES) };
    const refusal = await diner.send(api.reviewVenue, { params: { id: venue.id }, body });
    expect(refusal.body.error.fields.tasteTags).toMatch(/describe a dish/);
  });

  test('a dish that is gone is named', async () => {
    const diner = await community.diner();
    const refusal = await diner.send(api.reviewDish, { params: { id: NOWHERE }, body: good });
    expect(refusal).toMatchObject({
      status: 404,
      body: { error: { fields: { dishId: 'This dish is not available.' } } },
    });
  });

  test('1,000 family emoji are accepted', async () => {
    const { diner, venue } = await table();
    const text = FAMILY.repeat(1000);
    expect((await review(diner, venue, { text })).text).toBe(text);
  });
});

describe('replacing a review', () => {
  const NEWER = 'Other words, from another phone.';
  const put = (diner, dish, body) =>
    diner.send(api.reviewDish, {
      params: { id: dish.id },
      body: { stars: 2, text: NEWER, ...body },
    });

  test('needs the review that the client showed, whatever its stars are now', async () => {
    const { diner, dish } = await table();
    const { text, tasteTags } = await review(diner, dish, { tags: THREES });
    await rate(diner, dish, 5);
    for (const replaces of [null, { text }, { text: NEWER, tasteTags }]) {
      expect(await put(diner, dish, { replaces })).toMatchObject({
        status: 409,
        body: { error: { code: 'review_changed' } },
      });
    }
    expect((await summaryOf(diner, dish)).myReview).toMatchObject({ stars: 5, text, tasteTags });
    expect((await put(diner, dish, { replaces: { text, tasteTags } })).body.text).toBe(NEWER);
  });

  test('is not refused where nothing would be lost', async () => {
    const { diner, dish } = await table();
    expect((await put(diner, dish, { replaces: { text: 'Deleted since' } })).status).toBe(200);
    expect((await put(diner, dish, { replaces: null })).status).toBe(200);
  });

  test('is refused once a moderator has removed it, which its author is shown', async () => {
    const { diner, dish } = await table();
    const reported = await report(await community.diner(), 'review', await review(diner, dish));
    await decideReport(await addModerator(community), reported, 'approve');
    expect((await summaryOf(diner, dish)).myReview).toMatchObject({ hidden: true, removed: true });
    expect((await put(diner, dish, {})).status).toBe(403);
  });
});

describe('a dish by its name', () => {
  const menuOf = async (diner, { id }) =>
    (await diner.call(api.getVenue, { params: { id } })).dishes.map(({ name }) => name).sort();

  test('is added with its review or post, once, and not by a write that fails', async () => {
    const diner = await community.diner();
    const venue = await addVenue(diner);
    const send = (body) =>
      diner.send(api.reviewVenue, {
        params: { id: venue.id },
        body: { stars: 4, text: REVIEW_TEXT, tasteTags: fromValues(THREES), ...body },
      });
    const { dish } = (await send({ dishName: 'Pad Thai' })).body;
    expect(dish).toMatchObject({ name: 'Pad Thai', tagCount: 1 });
    expect((await send({ dishName: 'PAD-THAI!', stars: 1, replaces: null })).status).toBe(409);
    expect((await addPost(community, diner, venue.id, { dishName: 'pad thai' })).dish.id).toBe(
      dish.id,
    );
    await addPost(community, diner, venue.id, { dishName: 'Larb' });
    const failing = addPost(community, diner, venue.id, { dishName: 'Baca', photoPaths: ['none'] });
    await expect(failing).rejects.toThrow();
    expect(await menuOf(diner, venue)).toEqual(['Larb', 'Pad Thai']);
    expect(await summaryOf(diner, venue)).toMatchObject({
      myReview: null,
      dishes: { avgRating: 4, ratingCount: 1 },
    });
  });
});
