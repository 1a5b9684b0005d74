import { api } from '@food/core';
import { and, eq } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import {
  blocks,
  follows,
  notifications,
  posts,
  userCounters,
  users,
  venues,
} from '../src/platform/db/schema';
import { transact } from '../src/platform/transact';
import { recounting } from '../src/domain/counters/recount';
import { endFollowsBetween } from '../src/features/profiles/follows';
import { allPages, sharedCommunity } from './support/community';
import { addVenue } from './support/places';
import { addPost, fetchMedia, upload } from './support/posts';
import { about, follow, recommend } from './support/profiles';

const community = sharedCommunity();
afterEach(() => community.setTime(null));

const diners = (count) => Promise.all(Array.from({ length: count }, () => community.diner()));
const change = (diner, body) => diner.send(api.changeProfile, { body });

async function countsAndLengths(viewer, diner) {
  const profile = await viewer.call(api.getProfile, about(diner));
  const lists = {
    followerCount: api.userFollowers,
    followingCount: api.userFollowing,
    postCount: api.userPosts,
    recommendationCount: api.userRecommendations,
  };
  for (const [count, route] of Object.entries(lists)) {
    expect(await allPages(viewer, route, about(diner)), count).toHaveLength(profile[count]);
  }
  return profile;
}

describe('a profile', () => {
  test('gives the similarity and the public taste, whatever the case of the handle', async () => {
    const viewer = await community.diner({ taste: [5, 5, 5, 5, 5, 5] });
    await community.diner({ handle: 'Ana_Lima', cuisines: ['thai', 'greek'] });
    const profile = await viewer.call(api.getProfile, { params: { handle: '@ana_LIMA' } });
    expect(profile).toMatchObject({ handle: 'Ana_Lima', similarity: 60, tier: 'bronze' });
    expect(profile.taste).toMatchObject({ spicy: 3, cuisines: ['thai', 'greek'] });
  });

  test('has no similarity while either lacks a taste', async () => {
    const [tasted, fresh] = [await community.diner(), await community.diner({ taste: null })];
    expect(await tasted.call(api.getProfile, about(fresh))).toMatchObject({
      similarity: null,
      taste: null,
    });
    expect((await fresh.call(api.getProfile, about(tasted))).similarity).toBeNull();
  });

  test("nothing that another reads changes with a diner's dietary needs", async () => {
    const [viewer, diner] = await diners(2);
    await recommend(diner, await addVenue(diner));
    await follow(diner, viewer);
    const everything = () =>
      Promise.all([
        viewer.call(api.getProfile, about(diner)),
        viewer.call(api.userRecommendations, about(diner)),
        viewer.call(api.userFollowers, about(viewer)),
      ]);
    const before = await everything();
    const { taste } = await diner.call(api.getMe);
    await diner.call(api.saveTaste, { body: { ...taste, dietary: ['halal', 'nut-free'] } });
    expect(await everything()).toEqual(before);
    expect(JSON.stringify(before)).not.toMatch(/dietary|@example/);
  });

  test('counts of hundreds leave out the same, and each unseen person once', async () => {
    const [viewer, diner] = await diners(2);
    const [kept, hidden] = [await addVenue(diner), await addVenue(diner)];
    const createdAt = new Date();
    const crowd = Array.from({ length: 250 }, (_, number) => ({
      handle: `crowd_${number}`,
      displayName: 'Crowd',
      timeZone: 'UTC',
      suspendedAt: number < 3 ? createdAt : null,
      createdAt,
    }));
    await transact(community.services, async (transaction) => {
      const { db } = transaction;
      const people = await db.insert(users).values(crowd).returning();
      await db.insert(userCounters).values(people.map(({ id }) => ({ id })));
      const scope = [
        [follows, eq(follows.followeeId, diner.id)],
        [posts, eq(posts.authorId, diner.id)],
      ];
      const post = { authorId: diner.id, caption: '', photoPaths: [], createdAt };
      await recounting(transaction, scope, async () => {
        await db
          .insert(follows)
          .values(people.map(({ id }) => ({ followerId: id, followeeId: diner.id, createdAt })));
        await db
          .insert(posts)
          .values(people.map((_, at) => ({ ...post, venueId: at < 7 ? hidden.id : kept.id })));
      });
      await db
        .insert(blocks)
        .values(
          people.slice(2, 4).map(({ id }) => ({ blockerId: viewer.id, blockedId: id, createdAt })),
        );
      await db.update(venues).set({ status: 'hidden' }).where(eq(venues.id, hidden.id));
    });
    expect(await countsAndLengths(viewer, diner)).toMatchObject({
      followerCount: 246,
      postCount: 243,
    });
  });

  test('counts leave out hidden posts and hidden venues, as the lists do', async () => {
    const [viewer, diner] = await diners(2);
    const [kept, hidden] = [await addVenue(diner), await addVenue(diner)];
    const reported = await addPost(community, diner, hidden.id);
    for (const venue of [kept, hidden]) {
      await addPost(community, diner, venue.id);
      await recommend(diner, venue);
    }
    await transact(community.services, async (transaction) => {
      const which = eq(posts.id, reported.id);
      await recounting(transaction, [[posts, which]], () =>
        transaction.db.update(posts).set({ status: 'hidden' }).where(which),
      );
      await transaction.db.update(venues).set({ status: 'hidden' }).where(eq(venues.id, hidden.id));
    });
    expect(await countsAndLengths(viewer, diner)).toMatchObject({
      postCount: 1,
      recommendationCount: 1,
    });
  });
});

describe('following', () => {
  test('a list says who follows the viewer, as their profile does', async () => {
    const [ana, ben, cat] = await diners(3);
    await follow(ben, ana);
    expect(await allPages(ana, api.userFollowers, about(ana))).toMatchObject([
      { followsViewer: true },
    ]);
    expect(await allPages(cat, api.userFollowers, about(ana))).toMatchObject([
      { followsViewer: false },
    ]);
  });

  test('shows on both sides, once however often it is asked', async () => {
    const [ana, ben] = await diners(2);
    await Promise.all([follow(ana, ben), follow(ana, ben), follow(ana, ben)]);
    expect(await countsAndLengths(ana, ben)).toMatchObject({ following: true, followerCount: 1 });
    expect(await countsAndLengths(ben, ana)).toMatchObject({
      following: false,
      followsViewer: true,
      followingCount: 1,
    });
    await ana.call(api.unfollow, about(ben));
    await ana.call(api.unfollow, about(ben));
    expect(await countsAndLengths(ana, ben)).toMatchObject({ following: false, followerCount: 0 });
  });

  test('oneself is refused', async () => {
    const ana = await community.diner();
    const { status, body } = await ana.send(api.follow, about(ana));
    expect([status, body.error.message]).toEqual([422, 'You cannot follow yourself.']);
  });

  test('again keeps the first time and notifies nobody', async () => {
    const [ana, ben] = await diners(2);
    const first = new Date(Date.now() - 10 * 24 * 3_600_000);
    community.setTime(first);
    await follow(ana, ben);
    community.setTime(null);
    for (let round = 0; round < 3; round += 1) {
      await ana.call(api.unfollow, about(ben));
      await follow(ana, ben);
    }
    const rows = await community.db.select().from(follows).where(eq(follows.followeeId, ben.id));
    expect(rows.map((row) => row.createdAt)).toEqual([first]);
    const told = and(eq(notifications.userId, ben.id), eq(notifications.type, 'follow'));
    expect(await community.db.$count(notifications, told)).toBe(1);
  });

  test('two diners, one of whom asks for deletion: the count and the list both say 1', async () => {
    const [ana, stays, leaves] = await diners(3);
    for (const other of [stays, leaves])
      await Promise.all([follow(ana, other), follow(other, ana)]);
    await community.db
      .update(users)
      .set({ deletionRequestedAt: new Date() })
      .where(eq(users.id, leaves.id));
    expect(await countsAndLengths(ana, ana)).toMatchObject({ followingCount: 1, followerCount: 1 });
    expect((await ana.send(api.getProfile, about(leaves))).status).toBe(404);
  });

  test("a block ends both follows, and takes each out of the other's counts", async () => {
    const [ana, ben, friend] = await diners(3);
    await Promise.all([follow(ana, ben), follow(ben, ana), follow(ben, friend)]);
    await transact(community.services, async (transaction) => {
      await transaction.db.insert(blocks).values([
        { blockerId: ana.id, blockedId: ben.id, createdAt: transaction.now },
        { blockerId: ben.id, blockedId: ana.id, createdAt: transaction.now },
      ]);
      await endFollowsBetween(transaction, ana.id, ben.id);
    });
    expect(await countsAndLengths(friend, ana)).toMatchObject({
      followerCount: 0,
      followingCount: 0,
    });
    expect((await countsAndLengths(ana, friend)).followerCount).toBe(0);
    expect((await countsAndLengths(friend, friend)).followerCount).toBe(1);
    for (const route of [api.follow, api.getProfile, api.userFollowers, api.userRecommendations]) {
      expect((await ben.send(route, about(ana))).status).toBe(404);
    }
  });

  test('followers of one instant each come once, with whether the viewer follows them', async () => {
    const [star, ...fans] = await diners(8);
    community.setTime(new Date());
    await Promise.all(fans.map((fan) => follow(fan, star)));
    await follow(star, fans[2]);
    const listed = await allPages(star, api.userFollowers, about(star), 3);
    expect(listed.map(({ id }) => id).sort()).toEqual(fans.map(({ id }) => id).sort());
    expect(listed.filter((fan) => fan.following).map(({ id }) => id)).toEqual([fans[2].id]);
  });
});

describe('editing', () => {
  test('changes only what is given, and counts the bio as a person does', async () => {
    const ana = await community.diner({ displayName: 'Ana' });
    const bio = '👨‍👩‍👧‍👦'.repeat(160);
    expect((await change(ana, { bio })).body).toMatchObject({ bio, displayName: 'Ana' });
    expect((await change(ana, {})).body).toMatchObject({ bio, handle: ana.handle });
    const refused = await change(ana, { bio: `${bio}!`, displayName: ' ', handle: 'a b' });
    expect(Object.keys(refused.body.error.fields).sort()).toEqual(['bio', 'displayName', 'handle']);
    expect((await change(ana, { role: 'moderator', points: 9000 })).body).toMatchObject({
      role: 'diner',
      points: 0,
    });
  });

  test('one of two diners gets a handle, which a stranger can check', async () => {
    const check = (handle) => community.stranger.send(api.checkHandle, { query: { handle } });
    expect((await check('wanted')).body).toEqual({ available: true });
    const [ana, ben] = await diners(2);
    const answers = await Promise.all([
      change(ana, { handle: 'Wanted' }),
      change(ben, { handle: 'wanted' }),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(answers.find(({ status }) => status === 409).body.error.fields).toEqual({
      handle: 'That handle is taken.',
    });
    expect((await check(' @WANTED ')).body).toEqual({ available: false });
    expect((await check('no')).status).toBe(422);
    const winner = answers[0].status === 200 ? ana : ben;
    expect((await change(winner, { handle: 'WANTED' })).body.handle).toBe('WANTED');
  });

  test("an avatar is one's own upload, and its file goes when it is replaced", async () => {
    const [ana, ben] = await diners(2);
    const [first, second] = [await upload(community, ana), await upload(community, ana)];
    expect((await change(ben, { avatarPath: first })).status).toBe(422);
    await change(ana, { avatarPath: first });
    await change(ana, { avatarPath: second, handle: ben.handle });
    expect((await ben.call(api.getProfile, about(ana))).avatarPath).toBe(first);
    expect((await fetchMedia(community, first)).statusCode).toBe(200);
    await change(ana, { avatarPath: second });
    expect((await fetchMedia(community, first)).statusCode).toBe(404);
    expect((await change(ana, { avatarPath: null })).body.avatarPath).toBeNull();
    expect((await fetchMedia(community, second)).statusCode).toBe(404);
  });
});
