import { api, fromValues } from '@food/core';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { media } from '../src/platform/db/schema';
import { sharedCommunity } from './support/community';
import { addModerator, block, decideReport, report } from './support/moderation';
import { addDish, addVenue } from './support/places';
import { fetchMedia, upload } from './support/posts';
import { deleteReview, rate, review, REVIEW_TEXT, summaryOf, tagDish } from './support/reviews';
import { hideReview, makeOwner, withdraw } from './support/vote-changes';

const community = sharedCommunity();
const VALUES = [5, 1, 4, 2, 3, 0];
const TAGS = fromValues(VALUES);
const OTHER_TAGS = fromValues([0, 0, 0, 1, 1, 1]);

const byId = ({ id }) => ({ params: { id } });
const dishNow = (diner, dish) => diner.call(api.getDish, byId(dish));
const venueNow = (diner, venue) => diner.call(api.getVenue, byId(venue));
const pointsOf = async (diner) => (await diner.call(api.getMe, {})).points;
const statusOf = async (path) => (await fetchMedia(community, path)).statusCode;
const tag = (diner, dish, tasteTags) =>
  diner.call(api.rateDish, { ...byId(dish), body: { stars: 4, tasteTags } });
const log = (diner, venue, more) =>
  diner.call(api.logMeal, { body: { venueId: venue.id, ...more } });

async function refusalOf(diner, venue, more) {
  const response = await community.app.inject({
    method: 'POST',
    url: '/v1/meals',
    headers: { authorization: `Bearer ${diner.token}` },
    payload: { venueId: venue.id, ...more },
  });
  return { status: response.statusCode, ...response.json().error };
}

async function setting() {
  const [diner, reader] = [await community.diner(), await community.diner()];
  const venue = await addVenue(reader);
  return { diner, reader, venue, dish: await addDish(reader, venue, 'Mapo tofu') };
}

describe('tags with stars alone', () => {
  test('earn a rating, count once, and stay through a rating or review without tags', async () => {
    const { diner, dish } = await setting();
    expect((await tag(diner, dish, OTHER_TAGS)).earned).toEqual({ points: 5, capped: false });
    await tag(diner, dish, TAGS);
    await rate(diner, dish, 2);
    const tagged = { tagCount: 1, tasteAvg: TAGS, taggedByMe: true };
    expect(await dishNow(diner, dish)).toMatchObject({ ...tagged, reviewCount: 0 });
    const written = await review(diner, dish);
    expect(written.tasteTags).toBeNull();
    await deleteReview(diner, written);
    expect(await dishNow(diner, dish)).toMatchObject(tagged);
    await tag(diner, dish, null);
    expect((await dishNow(diner, dish)).tagCount).toBe(0);
  });

  test("do not count while their author's review is hidden, and go with it", async () => {
    const { diner, dish } = await setting();
    await rate(diner, dish, 3);
    const written = await review(diner, dish, { tags: VALUES });
    await hideReview(community, written);
    await tag(diner, dish, OTHER_TAGS);
    expect((await dishNow(diner, dish)).tagCount).toBe(0);
    await hideReview(community, written, 'visible');
    expect(await dishNow(diner, dish)).toMatchObject({ tagCount: 1, tasteAvg: OTHER_TAGS });
    expect((await summaryOf(diner, dish)).myReview.tasteTags).toEqual(OTHER_TAGS);
    await deleteReview(diner, written);
    expect(await dishNow(diner, dish)).toMatchObject({ tagCount: 0, ratingCount: 1 });
  });
});

describe('a meal', () => {
  test('makes ratings, reviews, new dishes, a post and a recommendation, with their points', async () => {
    const { diner, reader, venue, dish } = await setting();
    await tagDish(community, dish, [VALUES, VALUES]);
    const [tofu, pork] = [await upload(community, diner), await upload(community, diner)];
    const meal = await log(diner, venue, {
      stars: 2,
      priceBand: 3,
      dishes: [
        { name: '  MAPO  tofu', stars: 5, tasteTags: TAGS, text: ' ', photoPaths: [tofu] },
        { name: 'Braised pork', stars: 4, text: REVIEW_TEXT, photoPaths: [pork] },
      ],
      post: { caption: 'Lunch', photoPaths: [pork], showStars: true },
      recommend: { note: 'Go early' },
    });
    expect(meal).toMatchObject({
      earned: { points: 5 + 5 + 15 + 10 + 5, capped: false },
      recommended: true,
      dishes: [
        { id: dish.id, unlocked: true, matchBefore: null, tagCount: 3, reviewId: null },
        { name: 'Braised pork', unlocked: false, taggedByMe: false },
      ],
    });
    expect(meal.dishes[0].match).toEqual((await dishNow(diner, dish)).match);
    expect(await reader.call(api.getPost, byId({ id: meal.postId }))).toMatchObject({
      stars: 2,
      dish: null,
      photoPaths: [pork, tofu],
    });
    const seen = await venueNow(reader, venue);
    expect(seen).toMatchObject({ avgRating: 2, reviewCount: 3, priceBand: 3 });
    expect(seen.dishes.map(({ photoPath }) => photoPath)).toEqual([tofu, pork]);
    expect((await diner.call(api.ownVotes, byId(venue))).votes).toMatchObject([
      { dishId: null, stars: 2, review: null },
      { dishId: dish.id, tasteTags: TAGS, review: null },
      { review: { text: REVIEW_TEXT, photoPaths: [pork] } },
    ]);
    await diner.call(api.deletePost, byId({ id: meal.postId }));
    expect([await statusOf(tofu), await statusOf(pork)]).toEqual([404, 200]);
    expect((await dishNow(reader, dish)).photoPath).toBeNull();
  });

  test("shows stars on its post only by choice, and not once they are the owner's", async () => {
    const { diner, reader, venue } = await setting();
    const starsShown = async ({ postId }) =>
      (await reader.call(api.getPost, byId({ id: postId }))).stars;
    const photoPaths = [await upload(community, diner)];
    const quiet = await log(diner, venue, { stars: 1, post: { photoPaths } });
    const open = await log(diner, venue, { stars: 5, post: { photoPaths, showStars: true } });
    expect([await starsShown(quiet), await starsShown(open)]).toEqual([undefined, 5]);
    await makeOwner(community, diner, venue);
    expect(await starsShown(open)).toBeUndefined();
  });

  test('saves nothing when one part is refused, and names that part', async () => {
    const { diner, reader, venue, dish } = await setting();
    const elsewhere = await addDish(reader, await addVenue(reader));
    const [own, theirs] = [await upload(community, diner), await upload(community, reader)];
    const listed = { dishId: dish.id, stars: 3 };
    const cases = [
      [{ dishId: elsewhere.id, stars: 3 }, 'dishes.1', /not on this place's menu/],
      [{ name: 'soup', stars: 3 }, 'dishes.1', /Soup is in this meal twice/],
      [{ ...listed, text: REVIEW_TEXT, photoPaths: [theirs] }, 'photoPaths', /not among/],
      [{ ...listed, text: 'Too salty' }, 'dishes', /at least 20 characters/],
      [{ ...listed, photoPaths: [own] }, 'dishes', /needs a review or the meal's post/],
      [{ ...listed, tasteTags: { spicy: 3 } }, 'dishes', /all six/],
      [{ stars: 3 }, 'dishes', /its id or its name/],
    ];
    for (const [second, field, message] of cases) {
      const dishes = [{ name: 'Soup', stars: 4, tasteTags: TAGS }, second];
      expect(await refusalOf(diner, venue, { stars: 5, dishes, recommend: {} })).toMatchObject({
        status: 422,
        fields: { [field]: expect.stringMatching(message) },
      });
    }
    expect(await refusalOf(diner, venue, {})).toMatchObject({ status: 422 });
    expect(await venueNow(diner, venue)).toMatchObject({
      ratingCount: 0,
      dishes: [{ id: dish.id }],
    });
    expect(await pointsOf(diner)).toBe(0);
  });

  test('has one effect however often it is sent', async () => {
    const { diner, venue } = await setting();
    const payload = {
      venueId: venue.id,
      stars: 4,
      post: { photoPaths: [await upload(community, diner)] },
    };
    const headers = { authorization: `Bearer ${diner.token}`, 'idempotency-key': 'meal' };
    const send = () => community.app.inject({ method: 'POST', url: '/v1/meals', headers, payload });
    const [first, second] = await Promise.all([send(), send()]);
    expect(second.body).toBe(first.body);
    expect(await pointsOf(diner)).toBe(15);
  });

  test('replaces an earlier review only when it was shown', async () => {
    const { diner, venue, dish } = await setting();
    await review(diner, dish, { tags: VALUES });
    const said = { name: 'mapo tofu', stars: 2, text: 'Not what it was last year, sadly.' };
    expect(await refusalOf(diner, venue, { dishes: [said] })).toMatchObject({
      status: 409,
      code: 'review_changed',
      fields: { 'dishes.0': 'You have already reviewed this.' },
    });
    await log(diner, venue, { dishes: [{ dishId: dish.id, stars: 3 }] });
    const replaces = { text: REVIEW_TEXT, tasteTags: TAGS };
    expect((await summaryOf(diner, dish)).myReview).toMatchObject({ stars: 3, ...replaces });
    expect((await log(diner, venue, { dishes: [{ ...said, replaces }] })).earned).toBeNull();
    expect((await summaryOf(diner, dish)).myReview).toMatchObject({
      text: said.text,
      tasteTags: TAGS,
    });
    expect((await dishNow(diner, dish)).tagCount).toBe(1);
  });

  test("its post's photos picture their dishes, through a merge, and not across a block", async () => {
    const { diner, reader, venue, dish } = await setting();
    const twin = await addVenue(reader);
    const paths = [await upload(community, diner), await upload(community, diner)];
    const dishes = [dish.name, 'Rice'].map((name, at) => ({
      name,
      stars: 4,
      photoPaths: [paths[at]],
    }));
    await log(diner, twin, { dishes, post: {} });
    const moderator = await addModerator(community);
    await moderator.call(api.mergeVenue, { ...byId(twin), body: { intoId: venue.id } });
    const pictures = async () =>
      Object.fromEntries(
        (await venueNow(reader, venue)).dishes.map(({ name, photoPath }) => [name, photoPath]),
      );
    expect(await pictures()).toEqual({ [dish.name]: paths[0], Rice: paths[1] });
    await block(diner, reader);
    expect(await pictures()).toEqual({ [dish.name]: null, Rice: null });
  });

  test("stops at the day's cap", async () => {
    const { diner, venue } = await setting();
    const dishes = [...'ABCDEFG'].map((name) => ({ name, stars: 4, text: REVIEW_TEXT }));
    expect((await log(diner, venue, { dishes })).earned).toEqual({ points: 100, capped: true });
  });
});

describe("a review's photos", () => {
  const write = (diner, dish, photoPaths) =>
    diner.call(api.reviewDish, {
      ...byId(dish),
      body: { stars: 4, text: REVIEW_TEXT, photoPaths },
    });

  async function pictured() {
    const made = await setting();
    const { diner, reader, venue, dish } = made;
    const paths = [await upload(community, diner), await upload(community, diner)];
    const written = await write(diner, dish, paths);
    const shown = async () => [
      (await dishNow(reader, dish)).photoPath,
      (await venueNow(reader, venue)).gallery,
      await statusOf(paths[0]),
    ];
    return { ...made, paths, written, shown };
  }

  test('picture the dish and the venue while the review is there', async () => {
    const { diner, paths, written, shown } = await pictured();
    const [there, gone] = [
      [paths[0], paths, 200],
      [null, [], 404],
    ];
    expect(await shown()).toEqual(there);
    await hideReview(community, written);
    expect(await shown()).toEqual(gone);
    await hideReview(community, written, 'visible');
    await withdraw(community, diner);
    expect(await shown()).toEqual(gone);
    await withdraw(community, diner, false);
    expect(await shown()).toEqual(there);
    await deleteReview(diner, written);
    expect(await shown()).toEqual(gone);
    expect(await community.db.$count(media, eq(media.ownerId, diner.id))).toBe(0);
  });

  test('are not shown across a block, and go with a purge', async () => {
    const { diner, reader, paths, shown } = await pictured();
    await block(reader, diner);
    expect(await shown()).toEqual([null, [], 200]);
    await diner.call(api.requestDeletion, { body: { confirm: 'DELETE' } });
    await community.admin('purge-account', diner.handle);
    expect(await community.db.$count(media, eq(media.path, paths[0]))).toBe(0);
  });

  test('go as soon as their author asks for deletion', async () => {
    const { diner, shown } = await pictured();
    await diner.call(api.requestDeletion, { body: { confirm: 'DELETE' } });
    expect(await shown()).toEqual([null, [], 404]);
  });

  test('stay through an edit that does not name them, and are at most four', async () => {
    const { diner, dish, paths } = await pictured();
    expect((await review(diner, dish, { stars: 1 })).photoPaths).toEqual(paths);
    await expect(write(diner, dish, [...'abcde'])).rejects.toThrow(/at most 4 photos/);
    expect((await write(diner, dish, [paths[1]])).photoPaths).toEqual([paths[1]]);
    expect([await statusOf(paths[0]), await statusOf(paths[1])]).toEqual([404, 200]);
  });

  test('reach the moderator with a report, and go when it is upheld', async () => {
    const { reader, paths, written, shown } = await pictured();
    const moderator = await addModerator(community);
    const reported = await report(reader, 'review', written);
    const { items } = await moderator.call(api.reportedItems, {});
    expect(items).toMatchObject([{ photoPaths: paths }]);
    await decideReport(moderator, reported, 'approve');
    expect(await shown()).toEqual([null, [], 404]);
    await community.admin('verify');
  });
});
