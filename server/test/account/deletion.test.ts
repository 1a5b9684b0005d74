import { api } from '@food/core';
import { addHours, addSeconds } from 'date-fns';
import { and, isNotNull, eq } from 'drizzle-orm';
import { afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { purgeDueAccounts } from '../../src/features/account/deletion';
import { idempotencyKeys, offers, users, venues } from '../../src/platform/db/schema';
import { openServices } from '../../src/platform/services';
import { PASSWORD, sharedCommunity } from '../support/community';
import { postgresUrl } from '../support/database';
import { queueOnDiner } from '../support/lock-queue';
import { addOffer, claimVenue, decideClaim } from '../support/owners';
import { addVenue } from '../support/places';
import { addPost, fetchMedia, storedKeys } from '../support/posts';
import { rate, review, REVIEW_TEXT } from '../support/reviews';
import { withdraw } from '../support/vote-changes';

const community = sharedCommunity({ CONTACT_EMAIL: 'help@example.com' });
afterEach(() => community.setTime(null));

const DAYS_29 = 29 * 24;
const signIn = ({ email }, more) =>
  community.stranger.send(api.signIn, { body: { email, password: PASSWORD, ...more } });
const leave = (diner) => diner.call(api.requestDeletion, { body: { confirm: 'DELETE' } });
const exists = async ({ id }) => (await community.db.$count(users, eq(users.id, id))) === 1;

let venueCount = 0;
const newVenue = (diner) => addVenue(diner, { name: `Place ${++venueCount}` });

test('a request hides everything at once, and signing in can bring it all back', async () => {
  const [leaver, stayer, friend] = await Promise.all([1, 2, 3].map(() => community.diner()));
  const venue = await newVenue(leaver);
  await rate(leaver, venue, 5);
  await rate(stayer, venue, 2);
  const post = await addPost(community, leaver, venue.id);
  for (const { handle } of [leaver, stayer]) await friend.call(api.follow, { params: { handle } });
  const own = { params: { handle: friend.handle } };
  const seen = async () => ({
    feed: (await friend.call(api.followingFeed)).items.length,
    average: (await friend.call(api.getVenue, { params: { id: venue.id } })).avgRating,
    following: (await friend.call(api.getProfile, own)).followingCount,
    listed: (await friend.call(api.userFollowing, own)).items.length,
    photo: (await fetchMedia(community, post.photos[0].path)).statusCode,
  });
  const whole = { feed: 1, average: 3.5, following: 2, listed: 2, photo: 200 };

  const unconfirmed = await leaver.send(api.requestDeletion, { body: { confirm: 'yes' } });
  expect(unconfirmed.status).toBe(422);
  expect(await seen()).toEqual(whole);
  await leave(leaver);
  expect(await seen()).toEqual({ feed: 0, average: 2, following: 1, listed: 1, photo: 404 });

  expect((await signIn(leaver, { password: 'a guess', cancelDeletion: true })).status).toBe(401);
  expect((await signIn(leaver)).body.error.code).toBe('deletion_pending');
  expect((await signIn(leaver, { cancelDeletion: true })).status).toBe(200);
  expect(await seen()).toEqual(whole);
  expect((await leaver.send(api.getMe)).status).toBe(401);

  community.setTime(addHours(new Date(), DAYS_29 + 1));
  await community.runJob('purge-accounts');
  expect(await exists(leaver)).toBe(true);
});

test('the purge comes after 29 days, on the day that the question names', async () => {
  const asked = new Date('2027-03-01T20:00:00Z');
  community.setTime(asked);
  const leaver = await community.diner({ timeZone: 'Asia/Tokyo' });
  const keysBefore = await storedKeys(community);
  const venue = await newVenue(leaver);
  const post = await addPost(community, leaver, venue.id);
  await leave(leaver);

  community.setTime(addSeconds(addHours(asked, DAYS_29), -1));
  await community.runJob('purge-accounts');
  expect((await signIn(leaver)).body.error.message).toContain('March 31, 2027');
  community.setTime(addHours(asked, DAYS_29));
  await community.runJob('purge-accounts');
  expect((await signIn(leaver, { cancelDeletion: true })).status).toBe(401);
  expect(await storedKeys(community)).toEqual(keysBefore);
  expect((await fetchMedia(community, post.photos[0].path)).statusCode).toBe(404);
  const [kept] = await community.db.select().from(venues).where(eq(venues.id, venue.id));
  expect(kept).toMatchObject({ name: venue.name, createdBy: null });
  expect((await community.diner({ handle: leaver.handle })).email).toBe(leaver.email);
});

test("an owner's venue is released, without their offers, replies and proof", async () => {
  const [owner, guest, moderator] = await Promise.all([1, 2, 3].map(() => community.diner()));
  await community.admin('grant-moderator', moderator.handle);
  const keysBefore = await storedKeys(community);
  const venue = await newVenue(guest);
  const params = { id: venue.id };
  await decideClaim(moderator, await claimVenue(community, owner, venue));
  await addOffer(owner, venue);
  const { id } = await review(guest, venue);
  await owner.call(api.replyToReview, { params: { id }, body: { text: 'Thanks, from Rui' } });
  const edit = { params, body: { stars: 5, text: REVIEW_TEXT } };
  const edited = await guest.send(api.reviewVenue, edit, { 'idempotency-key': 'edit' });
  expect(JSON.stringify(edited)).toContain('from Rui');

  await leave(owner);
  await community.admin('purge-account', owner.handle);
  expect(await guest.call(api.getVenue, { params })).toMatchObject({ claimed: false, offers: [] });
  expect(await community.db.$count(offers)).toBe(0);
  expect(await storedKeys(community)).toEqual(keysBefore);
  const left = [
    await guest.call(api.venueReviews, { params }),
    await community.db.select().from(idempotencyKeys),
  ];
  expect(JSON.stringify(left)).not.toContain('from Rui');
  await decideClaim(moderator, await claimVenue(community, guest, venue));
});

test("no answer that is kept for someone else's repeat names a leaver's photo", async () => {
  const [leaver, moderator] = [await community.diner(), await community.diner()];
  await community.admin('grant-moderator', moderator.handle);
  const [shown, other] = [await newVenue(leaver), await newVenue(leaver)];
  const { photos } = await addPost(community, leaver, shown.id);
  const edit = ({ id }) =>
    moderator.send(
      api.editVenue,
      { params: { id }, body: { kind: 'cafe' } },
      { 'idempotency-key': id },
    );
  expect(JSON.stringify(await edit(shown))).toContain(photos[0].path);
  await edit(other);

  await leave(leaver);
  await community.admin('purge-account', leaver.handle);
  expect((await edit(shown)).body.error.code).toBe('already_done');
  const kept = and(eq(idempotencyKeys.userId, moderator.id), isNotNull(idempotencyKeys.answer));
  expect(await community.db.select().from(idempotencyKeys).where(kept)).toMatchObject([
    { key: other.id },
  ]);
});

test('the operator purges no ordinary account, but one that cannot sign in to ask', async () => {
  const diner = await community.diner();
  await rate(diner, await newVenue(diner), 4);
  await expect(community.admin('purge-account', diner.handle)).rejects.toThrow(/has not asked/);
  await withdraw(community, diner);
  expect((await signIn(diner)).body.error.message).toContain('help@example.com');
  await community.admin('purge-account', diner.handle);
  expect(await exists(diner)).toBe(false);
});

describe.runIf(postgresUrl)('with a second server', () => {
  /** A diner whose purge is due, the venue that they rated, and each server's purge. */
  async function arrange() {
    const { services } = community;
    const second = await openServices(services.settings, services.clock);
    onTestFinished(second.close);
    const faults = [];
    for (const server of [services, second]) server.logFault = (fault) => void faults.push(fault);
    const [leaver, friend] = [await community.diner(), await community.diner()];
    const venue = await newVenue(friend);
    await rate(leaver, venue, 5);
    await friend.call(api.follow, { params: { handle: leaver.handle } });
    await leave(leaver);
    community.setTime(addHours(new Date(), DAYS_29));
    return {
      leaver,
      steps: {
        keep: async () => (await signIn(leaver, { cancelDeletion: true })).status,
        purge: () => purgeDueAccounts(second),
        purgeHere: () => purgeDueAccounts(services),
      },
      outcome: async () => ({
        faults,
        exists: await exists(leaver),
        votes: (await friend.call(api.getVenue, { params: { id: venue.id } })).ratingCount,
      }),
    };
  }

  test.each([
    [['keep', 'purge'], [200], true],
    [['purge', 'keep'], [401], false],
    [['purge', 'purgeHere'], [], false],
    [['keep', 'keep'], [200, 200], true],
  ])('%j at once keep the account or purge it, never both', async (order, statuses, kept) => {
    const { leaver, steps, outcome } = await arrange();
    const results = await queueOnDiner(
      community,
      leaver,
      order.map((name) => steps[name]),
    );
    expect(results.filter(Boolean)).toEqual(statuses);
    expect(await outcome()).toEqual({ faults: [], exists: kept, votes: kept ? 1 : 0 });
    await community.admin('verify');
  });
});
