import { api } from '@food/core';
import { describe, expect, test } from 'vitest';
import { allPages, PASSWORD, sharedCommunity } from '../support/community';
import { postgresUrl } from '../support/database';
import { addModerator, block } from '../support/moderation';
import { addVenue } from '../support/places';
import { addPost, fetchMedia } from '../support/posts';
import { about, follow } from '../support/profiles';
import { review } from '../support/reviews';

const community = sharedCommunity();
const of = ({ id }) => ({ params: { id } });
const pair = async () => [await community.diner(), await community.diner()];
const statusOf = async (diner, route, input) => (await diner.send(route, input)).status;
const handlesIn = async (diner, route, input) =>
  (await allPages(diner, route, input, 1)).map((item) => (item.author ?? item).handle);

describe('blocks', () => {
  test('a block hides two diners from each other and ends their follows', async () => {
    const [[ana, ben], host] = [await pair(), await community.diner()];
    const venue = await addVenue(host);
    const thread = await addPost(community, host, venue.id);
    for (const [diner, other] of [
      [ana, ben],
      [ben, ana],
    ]) {
      await follow(diner, other);
      await follow(diner, host);
      await review(diner, venue);
      await addPost(community, diner, venue.id);
      await diner.call(api.addComment, { ...of(thread), body: { text: 'Yes' } });
    }
    await block(ana, ben);

    for (const [diner, other] of [
      [ana, ben],
      [ben, ana],
    ]) {
      const alone = [diner.handle];
      expect(await statusOf(diner, api.getProfile, about(other))).toBe(404);
      expect(await statusOf(diner, api.follow, about(other))).toBe(404);
      expect(await handlesIn(diner, api.followingFeed)).toEqual([host.handle]);
      expect(await handlesIn(diner, api.venueReviews, of(venue))).toEqual(alone);
      expect(await handlesIn(diner, api.postComments, of(thread))).toEqual(alone);
      expect(await handlesIn(diner, api.userFollowers, about(host))).toEqual(alone);
      expect((await diner.call(api.getProfile, about(host))).followerCount).toBe(1);
      const found = await handlesIn(diner, api.searchPeople, { query: { q: other.handle } });
      expect(found).not.toContain(other.handle);
      expect((await diner.call(api.notifications)).items).toEqual([]);
    }
    expect(await handlesIn(ana, api.blockedPeople)).toEqual([ben.handle]);
    expect(await handlesIn(ben, api.blockedPeople)).toEqual([]);

    await ben.call(api.unblock, about(ana));
    expect(await statusOf(ben, api.getProfile, about(ana))).toBe(404);
    await ana.call(api.unblock, about(ben));
    expect(await ben.call(api.getProfile, about(ana))).toMatchObject({
      following: false,
      followsViewer: false,
    });
  });

  test("a blocked diner's like or comment is refused, and notifies nobody", async () => {
    const [ana, ben] = await pair();
    const post = await addPost(community, ana, (await addVenue(ana)).id);
    await block(ana, ben);
    expect(await statusOf(ben, api.likePost, of(post))).toBe(404);
    expect(await statusOf(ben, api.addComment, { ...of(post), body: { text: 'Hi' } })).toBe(404);
    await ana.call(api.unblock, about(ben));
    expect((await ana.call(api.notifications)).items).toEqual([]);
    expect(await ana.call(api.getPost, of(post))).toMatchObject({ likeCount: 0, commentCount: 0 });
  });

  test('blocking back outlasts the first block, and shows only the handle', async () => {
    const [ana, ben] = await pair();
    await block(ana, ben);
    await block(ben, ana);
    const [listed] = (await ben.call(api.blockedPeople)).items;
    expect(listed).toMatchObject({ displayName: ana.handle, avatarPath: null });
    await ana.call(api.unblock, about(ben));
    expect(await statusOf(ana, api.getProfile, about(ben))).toBe(404);
  });

  test('the list has each diner once, latest first, and never oneself', async () => {
    const [[ana, ben], cy] = [await pair(), await community.diner()];
    for (const other of [ben, cy, ben]) await block(ana, other);
    expect(await statusOf(ana, api.block, about(ana))).toBe(422);
    expect(await handlesIn(ana, api.blockedPeople)).toEqual([cy.handle, ben.handle]);
  });

  test.runIf(postgresUrl)('no follow survives a block made at the same moment', async () => {
    for (let round = 0; round < 5; round += 1) {
      const [ana, ben] = await pair();
      await Promise.all([ben.send(api.follow, about(ana)), block(ana, ben)]);
      await ana.call(api.unblock, about(ben));
      expect((await ana.call(api.getProfile, about(ana))).followerCount).toBe(0);
    }
  });
});

test('following two diners, one of whom asks for deletion, the count and the list say 1', async () => {
  const [[stays, leaves], ana] = [await pair(), await community.diner()];
  await follow(ana, stays);
  await follow(ana, leaves);
  await leaves.call(api.requestDeletion, { body: { confirm: 'DELETE' } });
  expect((await ana.call(api.getProfile, about(ana))).followingCount).toBe(1);
  expect(await handlesIn(ana, api.userFollowing, about(ana))).toEqual([stays.handle]);
});

describe('suspension', () => {
  test('it signs a diner out and hides what they wrote, until they are reinstated', async () => {
    const [[ana, ben], moderator] = [await pair(), await addModerator(community)];
    const venue = await addVenue(ana);
    const post = await addPost(community, ana, venue.id);
    await review(ana, venue, { stars: 1 });
    const credentials = { body: { email: ana.email, password: PASSWORD } };
    const standing = async () => ({
      signIn: await statusOf(community.stranger, api.signIn, credentials),
      profile: await statusOf(ben, api.getProfile, about(ana)),
      photo: (await fetchMedia(community, post.photoPaths[0])).statusCode,
      average: (await ben.call(api.getVenue, of(venue))).avgRating,
      listed: await handlesIn(moderator, api.suspendedPeople),
    });
    const before = await standing();

    await moderator.call(api.suspend, about(ana));
    await moderator.call(api.suspend, about(ana));
    expect(await standing()).toEqual({
      signIn: 403,
      profile: 404,
      photo: 404,
      average: null,
      listed: [ana.handle],
    });
    await community.admin('verify');

    await moderator.call(api.reinstate, about(ana));
    expect(await standing()).toEqual(before);
    expect(await statusOf(ana, api.getMe)).toBe(401);
  });

  test('a moderator cannot be suspended', async () => {
    const [one, other] = [await addModerator(community), await addModerator(community)];
    expect(await statusOf(one, api.suspend, about(one))).toBe(403);
    expect(await statusOf(one, api.suspend, about(other))).toBe(403);
  });
});
