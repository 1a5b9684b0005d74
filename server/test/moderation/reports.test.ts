import { api } from '@food/core';
import fc from 'fast-check';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { allPages, sharedCommunity } from '../support/community';
import { postgresUrl } from '../support/database';
import {
  addModerator,
  ageDecisions,
  block,
  decideReport,
  makeVeterans,
  report,
  reportByAll,
  reportOf,
  ruling,
} from '../support/moderation';
import { addDish, addVenue, LISBON } from '../support/places';
import { addPost, fetchMedia, upload } from '../support/posts';
import { about } from '../support/profiles';
import { deleteReview, rate, review, tagDish } from '../support/reviews';
import { makeOwner } from '../support/vote-changes';

const community = sharedCommunity();
let moderator, reporters, reader;

beforeAll(async () => {
  moderator = await addModerator(community);
  reporters = [await community.diner(), await community.diner(), await community.diner()];
  reader = await community.diner();
  await makeVeterans(community, reporters);
});

// Only so many of one reporter's open reports count.
beforeEach(async () => {
  for (const { id, own } of await queue())
    if (!own) await decideReport(moderator, { id }, 'reject');
});

const of = ({ id }) => ({ params: { id } });
const ids = (items) => items.map(({ id }) => id);
const statusOf = async (diner, route, input) => (await diner.send(route, input)).status;
const pointsOf = async (diner) => (await diner.call(api.getMe)).points;
const queue = (as = moderator, limit = 50) => allPages(as, api.reportedItems, {}, limit);
const entryOf = async ({ id }, as) => (await queue(as)).find(({ targetId }) => targetId === id);
const inLisbon = (route, query) =>
  allPages(reader, route, { query: { cityId: LISBON.id, ...query } }, 50).then(ids);

async function decisionsTold(diner) {
  const { items } = await diner.call(api.notifications);
  const told = items.filter(({ type }) => type === 'moderation');
  return told.map(({ subject, detail }) => `${subject} ${detail}`).reverse();
}

/** For each kind that can be hidden: an item by `author`, and whether a reader finds it. */
const ITEMS = {
  async post(author, venue) {
    const item = await addPost(community, author, venue.id);
    return [item, async () => (await statusOf(reader, api.getPost, of(item))) === 200];
  },
  async review(author, venue) {
    const item = await review(author, venue);
    return [item, async () => (await reader.call(api.venueReviews, of(venue))).items.length === 1];
  },
  async comment(author, venue) {
    const post = await addPost(community, reader, venue.id);
    const item = await author.call(api.addComment, { ...of(post), body: { text: 'Buy now' } });
    return [item, async () => (await reader.call(api.postComments, of(post))).items.length === 1];
  },
  async venue(author) {
    const item = await addVenue(author);
    return [item, async () => (await statusOf(reader, api.getVenue, of(item))) === 200];
  },
};

describe.each([
  ['post', 10],
  ['review', 15],
  ['comment', 2],
  ['venue', 0],
])('a %s', (type, points) => {
  async function arrange() {
    const author = await community.diner();
    return [author, ...(await ITEMS[type](author, await addVenue(reader)))];
  }

  test('is hidden by its third reporter, and restored by a rejection', async () => {
    const [author, item, shown] = await arrange();
    await reportByAll(reporters.slice(0, 2), type, item);
    expect(await shown()).toBe(true);
    const third = await report(reporters[2], type, item, 'Rude');
    expect(await shown()).toBe(false);
    expect(await entryOf(item)).toMatchObject({
      targetType: type,
      hidden: true,
      author: { handle: author.handle },
      reportCount: 3,
      reasons: ['Spam', 'Spam', 'Rude'],
    });
    expect(await statusOf(reader, api.createReport, reportOf(type, item))).toBe(404);
    await community.admin('verify');

    expect(await decideReport(moderator, third, 'reject')).toEqual({ status: 'dismissed' });
    expect(await shown()).toBe(true);
    expect(await entryOf(item)).toBeUndefined();
    expect(await pointsOf(author)).toBe(points);
    expect(await decisionsTold(author)).toEqual([`${type} hidden`, `${type} restored`]);
  });

  test('is removed by one upheld report, and its points go back once', async () => {
    const [author, item, shown] = await arrange();
    const sent = await report(reporters[0], type, item);
    await decideReport(moderator, await entryOf(item), 'approve');
    expect(await decideReport(moderator, sent, 'approve')).toEqual({ status: 'upheld' });
    expect(await statusOf(moderator, api.decideReport, ruling(sent, 'reject'))).toBe(409);
    expect(await shown()).toBe(false);
    expect(await decisionsTold(author)).toEqual([`${type} removed`]);
    expect(await pointsOf(author)).toBe(0);

    const deletion = { post: api.deletePost, review: api.deleteReview, comment: api.deleteComment };
    if (type !== 'venue') await author.call(deletion[type], of(item));
    expect(await pointsOf(author)).toBe(0);
  });

  test.runIf(postgresUrl)('is hidden once and decided once, in a race', async () => {
    const [author, item, shown] = await arrange();
    const second = await addModerator(community);
    const [sent] = await Promise.all(reporters.map((diner) => report(diner, type, item)));
    expect(await entryOf(item)).toMatchObject({ hidden: true, reportCount: 3 });
    const [approval, rejection] = await Promise.all([
      statusOf(moderator, api.decideReport, ruling(sent, 'approve')),
      statusOf(second, api.decideReport, ruling(sent, 'reject')),
    ]);
    expect([approval, rejection].sort()).toEqual([200, 409]);
    expect(await shown()).toBe(rejection === 200);
    expect(await decisionsTold(author)).toHaveLength(2);
  });
});

test('one diner who reports an item three times counts once', async () => {
  const post = await addPost(community, reader, (await addVenue(reader)).id);
  const sent = await Promise.all([1, 2, 3].map(() => report(reporters[0], 'post', post)));
  expect(new Set(ids(sent)).size).toBe(1);
  expect(await entryOf(post)).toMatchObject({ hidden: false, reportCount: 1 });
});

test('after a rejection, the same diners hide an item again only once its author has changed it', async () => {
  const post = await addPost(community, reader, (await addVenue(reader)).id);
  await decideReport(moderator, await reportByAll(reporters, 'post', post), 'reject');
  const again = await reportByAll(reporters, 'post', post);
  expect(await entryOf(post)).toMatchObject({ hidden: false, reportCount: 3, countedReports: 0 });
  await decideReport(moderator, again, 'reject');

  await reader.call(api.editCaption, { ...of(post), body: { caption: 'Now with a link' } });
  await reportByAll(reporters, 'post', post);
  expect(await entryOf(post)).toMatchObject({ hidden: true, text: 'Now with a link' });
});

test('a rejection binds for 30 days, whatever others add to the venue or correct in it', async () => {
  const venue = await addVenue(reader);
  await decideReport(moderator, await reportByAll(reporters, 'venue', venue), 'reject');
  await addDish(reporters[0], venue, 'A rude word');
  await moderator.call(api.editVenue, { ...of(venue), body: { address: 'Rua Nova 2' } });
  const again = await reportByAll(reporters, 'venue', venue);
  expect(await entryOf(venue)).toMatchObject({ hidden: false, reportCount: 3 });

  await decideReport(moderator, again, 'reject');
  await ageDecisions(community, 30);
  await reportByAll(reporters, 'venue', venue);
  expect(await entryOf(venue)).toMatchObject({ hidden: true });
});

test('a hidden review gives no stars, tags or place in Trending, even when edited', async () => {
  const venue = await addVenue(reader);
  const dish = await addDish(reader, venue);
  const threes = [3, 3, 3, 3, 3, 3];
  await tagDish(community, dish, [threes, threes]);
  const author = await community.diner();
  const verdict = await review(author, dish, { stars: 1, tags: threes });
  const figures = async () => {
    const { avgRating, tagCount, match } = await reader.call(api.getDish, of(dish));
    const chart = await allPages(reader, api.trendingDishes, { query: { cityId: LISBON.id } });
    const { estimate } = (await reader.call(api.getVenue, of(venue))).match;
    const { recentReviewers } = chart.find(({ id }) => id === dish.id);
    return [avgRating, tagCount, match.percent, estimate, recentReviewers];
  };
  expect(await figures()).toEqual([3, 3, 100, false, 3]);

  const sent = await reportByAll(reporters, 'review', verdict);
  await review(author, dish, { stars: 1, tags: threes, text: 'Reworded to slip past them.' });
  expect(await figures()).toEqual([4, 2, null, true, 2]);
  await decideReport(moderator, sent, 'reject');
  expect(await figures()).toEqual([3, 3, 100, false, 3]);
});

test('an upheld review keeps the points of the rating that came before it', async () => {
  const [author, venue] = [await community.diner(), await addVenue(reader)];
  await rate(author, venue, 2);
  await decideReport(
    moderator,
    await report(reader, 'review', await review(author, venue)),
    'approve',
  );
  expect(await pointsOf(author)).toBe(5);
  expect((await reader.call(api.getVenue, of(venue))).avgRating).toBeNull();
});

test('a hidden venue leaves every list, and only moderators read its photos', async () => {
  const author = await community.diner();
  const photo = await upload(community, author);
  const venue = await addVenue(author, { name: 'Quixotic Grill', photoPaths: [photo] });
  const post = await addPost(community, author, venue.id);
  await review(author, venue);
  const seen = async () => [
    (await inLisbon(api.forYou)).includes(venue.id),
    (await inLisbon(api.trendingPlaces)).includes(venue.id),
    (await inLisbon(api.search, { q: 'quixotic' })).includes(venue.id),
    (await reader.call(api.userPosts, about(author))).items.length === 1,
    (await reader.call(api.getProfile, about(author))).reviewCount === 1,
    (await fetchMedia(community, photo)).statusCode === 200,
    (await fetchMedia(community, post.photoPaths[0], { as: reader })).statusCode === 200,
  ];
  expect(await seen()).toEqual(Array(7).fill(true));

  const sent = await reportByAll(reporters, 'venue', venue);
  expect(await seen()).toEqual(Array(7).fill(false));
  expect((await entryOf(venue)).photoPaths).toEqual([photo]);
  expect((await fetchMedia(community, photo, { as: moderator })).statusCode).toBe(200);
  await decideReport(moderator, sent, 'reject');
  expect(await seen()).toEqual(Array(7).fill(true));
});

test('a profile is never hidden; an upheld report clears its name, photo and bio', async () => {
  const diner = await community.diner();
  const avatarPath = await upload(community, diner);
  await diner.call(api.changeProfile, {
    body: { displayName: 'Slur', bio: 'Something vile', avatarPath },
  });
  const found = () => allPages(reader, api.searchPeople, { query: { q: 'slur' } }).then(ids);
  expect(await found()).toEqual([diner.id]);
  const sent = await reportByAll(reporters, 'profile', diner);
  expect((await reader.call(api.getProfile, about(diner))).bio).toBe('Something vile');
  expect(await entryOf(diner)).toMatchObject({
    hidden: false,
    text: 'Something vile',
    photoPaths: [avatarPath],
  });
  expect(await decisionsTold(diner)).toEqual([]);

  await decideReport(moderator, sent, 'approve');
  expect(await reader.call(api.getProfile, about(diner))).toMatchObject({
    displayName: diner.handle,
    bio: '',
    avatarPath: null,
  });
  expect((await fetchMedia(community, avatarPath)).statusCode).toBe(404);
  expect(await found()).toEqual([]);
  expect(await decisionsTold(diner)).toEqual(['profile removed']);
});

test('nobody reports what is their own, missing, or of another kind', async () => {
  const venue = await addVenue(reader);
  const post = await addPost(community, reader, venue.id);
  const tried = (...given) => statusOf(reader, api.createReport, reportOf(...given));
  expect(await tried('post', post)).toBe(403);
  expect(await tried('profile', reader)).toBe(403);
  expect(await tried('review', post)).toBe(404);
  expect(await tried('venue', venue, ' ')).toBe(422);
  expect(await tried('venue', venue, 'x'.repeat(501))).toBe(422);
  expect(await tried('venue', venue, 'I added it twice')).toBe(200);
});

test('a moderator decides neither their own item nor what is said of their venue', async () => {
  const partial = await addModerator(community);
  const venue = await addVenue(reader);
  await makeOwner(community, partial, venue);
  for (const [type, item] of [
    ['post', await addPost(community, partial, (await addVenue(reader)).id)],
    ['profile', partial],
    ['venue', venue],
    ['review', await review(reader, venue)],
  ]) {
    const sent = await report(reporters[0], type, item);
    expect((await entryOf(item, partial)).own).toBe(true);
    expect(await statusOf(partial, api.decideReport, ruling(sent, 'reject'))).toBe(403);
    await decideReport(moderator, sent, 'reject');
  }
});

test('blocking the moderator keeps nothing from the queue', async () => {
  const author = await community.diner();
  const verdict = await review(author, await addVenue(author));
  await block(author, moderator);
  await report(reader, 'review', verdict);
  await decideReport(moderator, await entryOf(verdict), 'approve');
  expect(await pointsOf(author)).toBe(0);
});

test('a deleted item stays in the queue as it was reported', async () => {
  const verdict = await review(reader, await addVenue(reader));
  const sent = await reportByAll(reporters, 'review', verdict);
  await deleteReview(reader, verdict);
  expect(await entryOf(verdict)).toMatchObject({ deleted: true, text: verdict.text, stars: 4 });
  expect(await decideReport(moderator, sent, 'approve')).toEqual({ status: 'upheld' });
  expect(await entryOf(verdict)).toBeUndefined();
});

test('reporters who have left count for nothing, but what they hid still waits', async () => {
  const leavers = [await community.diner(), await community.diner(), await community.diner()];
  const [hidden, doubted] = [await addVenue(reader), await addVenue(reader)];
  await reportByAll(leavers, 'venue', hidden);
  await reportByAll(leavers.slice(0, 2), 'venue', doubted);
  for (const leaver of leavers)
    await leaver.call(api.requestDeletion, { body: { confirm: 'DELETE' } });
  expect(await entryOf(doubted)).toBeUndefined();
  await report(reporters[0], 'venue', doubted);
  expect(await entryOf(doubted)).toMatchObject({ hidden: false, reportCount: 1 });

  for (const { handle } of leavers) await community.admin('purge-account', handle);
  expect(await entryOf(hidden)).toMatchObject({ hidden: true, reasons: [] });
  await decideReport(moderator, await entryOf(hidden), 'reject');
  expect(await statusOf(reader, api.getVenue, of(hidden))).toBe(200);
});

test('hidden items head the queue, then the oldest, each once across pages', async () => {
  community.setTime(Date.now());
  const venues = [];
  for (const count of [1, 3, 2, 3, 1]) {
    venues.push(await addVenue(reader));
    await reportByAll(reporters.slice(0, count), 'venue', venues.at(-1));
  }
  community.setTime(null);
  const order = (await queue(moderator, 2)).map(({ targetId }) => ids(venues).indexOf(targetId));
  expect(order.filter((place) => place >= 0)).toEqual([1, 3, 0, 2, 4]);
});

test('whatever the order of reports, edits and decisions, the item follows the rule', async () => {
  const steps = fc.constantFrom(0, 1, 2, 0, 1, 2, 'edit', 'reject');
  const property = fc.asyncProperty(fc.array(steps, { minLength: 6 }), async (script) => {
    const venue = await addVenue(reader);
    const verdict = await review(reader, venue);
    let [open, counted, barred] = [new Set(), new Set(), new Set()];
    for (const [index, step] of script.entries()) {
      if (step === 'edit') {
        await review(reader, venue, { text: `Said another way, take ${index}.` });
        barred = new Set();
      } else if (step !== 'reject') {
        await report(reporters[step], 'review', verdict);
        if (!open.has(step) && !barred.has(step)) counted.add(step);
        open.add(step);
      } else if (open.size > 0) {
        await decideReport(moderator, await entryOf(verdict), 'reject');
        [open, counted, barred] = [new Set(), new Set(), new Set([...barred, ...open])];
      }
      const { reviewCount, ratingCount } = await reader.call(api.getVenue, of(venue));
      expect([reviewCount, ratingCount]).toEqual(counted.size === 3 ? [0, 0] : [1, 1]);
    }
    if (open.size > 0) await decideReport(moderator, await entryOf(verdict), 'reject');
  });
  await fc.assert(property, { seed: 7, numRuns: 12 });
});
