import { api } from '@food/core';
import { eq } from 'drizzle-orm';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { venueViews } from '../../src/platform/db/schema';
import { sharedCommunity } from '../support/community';
import { claimVenue, decideClaim, ownedVenue } from '../support/owners';
import { addDish, addVenue } from '../support/places';
import { addPost, upload } from '../support/posts';
import { recommend } from '../support/profiles';
import { review } from '../support/reviews';
import { hideReview, withdraw } from '../support/vote-changes';

const community = sharedCommunity();
const NOW = '2027-01-10T12:00:00Z';
const TOKYO = { lat: 35.68, lon: 139.69, city: 'Tokyo', country: 'JP' };
let moderator;

beforeAll(async () => {
  community.setTime(NOW);
  moderator = await community.diner();
  await community.admin('grant-moderator', moderator.handle);
});
beforeEach(() => community.setTime(NOW));

const owned = (given) => ownedVenue(community, moderator, given);

describe('statistics', () => {
  test("count a visit once for each diner and day at the venue, and never the owner's", async () => {
    const [ana, owner] = [await community.diner(), await community.diner()];
    const venue = await addVenue(ana, TOKYO);
    const params = { id: venue.id };
    await owner.call(api.recordView, { params });
    await recommend(owner, venue);
    await decideClaim(moderator, await claimVenue(community, owner, venue));
    await moderator.call(api.getVenue, { params });
    for (const time of ['10T12:00', '10T14:59', '10T15:00']) {
      community.setTime(`2027-01-${time}Z`);
      for (const diner of [ana, owner]) await diner.call(api.recordView, { params });
    }
    await recommend(ana, venue);
    await review(ana, await addDish(ana, venue));

    const statistics = await owner.call(api.venueStatistics, { params });
    expect(statistics).toMatchObject({ views: 2, viewers: 1, saves: 1, reviews: 1 });
    expect(statistics.days).toHaveLength(30);
    expect(statistics.days.slice(-2)).toEqual([
      { day: '2027-01-10', views: 1, saves: 0, reviews: 0 },
      { day: '2027-01-11', views: 1, saves: 1, reviews: 1 },
    ]);
    await withdraw(community, ana);
    expect(await owner.call(api.venueStatistics, { params })).toMatchObject({
      views: 0,
      saves: 0,
      reviews: 0,
    });
  });

  test('reach back 30 days, after which a view is forgotten', async () => {
    const { owner, venue, params } = await owned();
    const ana = await community.diner();
    await ana.call(api.recordView, { params });
    await recommend(ana, venue);
    await review(ana, venue);
    for (const [time, count, kept] of [
      ['08T23:59', 1, 1],
      ['09T00:00', 0, 1],
      ['10T00:00', 0, 0],
    ]) {
      community.setTime(`2027-02-${time}Z`);
      await community.runJob('forget-old-views');
      const { views, saves, reviews } = await owner.call(api.venueStatistics, { params });
      expect([views, saves, reviews]).toEqual([count, count, count]);
      expect(await community.db.$count(venueViews, eq(venueViews.venueId, venue.id))).toBe(kept);
    }
  });

  test('give the average match from five viewers with a taste, each weighing the same', async () => {
    const { owner, params } = await owned();
    const visit = (diner) => diner.call(api.recordView, { params });
    const average = async () => (await owner.call(api.venueStatistics, { params })).averageMatch;
    const regular = await community.diner({ dietary: ['halal'] });
    for (const day of [11, 12, 13, 14, 15]) {
      community.setTime(`2027-01-${day}T12:00Z`);
      await visit(regular);
    }
    for (const given of [{}, {}, {}, { taste: null }]) await visit(await community.diner(given));
    expect(await average()).toBeNull();
    await visit(await community.diner({ cuisines: ['italian'] }));
    expect(await average()).toBe((50 + 3 * 100 + 40) / 5);
  });
});

describe('a reply', () => {
  async function reviewed() {
    const { owner, venue, params } = await owned();
    const ana = await community.diner();
    const written = await review(ana, await addDish(ana, venue));
    const at = { params: { id: written.id } };
    return {
      owner,
      ana,
      written,
      at,
      reply: (diner, text) => diner.send(api.replyToReview, { ...at, body: { text } }),
      shown: async () => (await ana.call(api.venueReviews, { params })).items[0].ownerReply,
      told: async () => (await ana.call(api.notifications)).items,
    };
  }

  test('is one for each review, editable and removable, and notified once', async () => {
    const { owner, at, reply, shown, told } = await reviewed();
    await reply(owner, 'Thnaks');
    await reply(owner, ' Thanks! ');
    expect(await shown()).toBe('Thanks!');
    expect(await told()).toMatchObject([{ type: 'reply', text: 'Thanks!' }]);
    expect((await reply(owner, ' ')).status).toBe(422);
    await owner.call(api.deleteReply, at);
    expect([await shown(), await told()]).toEqual([null, []]);
  });

  test("is the owner's alone, and needs a review that they can see", async () => {
    const { owner, ana, written, reply } = await reviewed();
    for (const other of [ana, moderator, (await owned()).owner]) {
      expect((await reply(other, 'Hello')).status).toBe(403);
    }
    await hideReview(community, written);
    expect((await reply(owner, 'Hello')).status).toBe(404);
  });

  test('is hidden while its writer is withdrawn', async () => {
    const { owner, reply, shown, told } = await reviewed();
    await reply(owner, 'Thanks');
    await withdraw(community, owner);
    expect([await shown(), await told()]).toEqual([null, []]);
    await withdraw(community, owner, false);
    expect(await shown()).toBe('Thanks');
  });
});

test("a dish tells its own photo from a post's", async () => {
  const { owner, venue } = await owned();
  const params = { id: (await addDish(owner, venue)).id };
  await addPost(community, moderator, venue.id, { dishId: params.id });
  expect(await owner.call(api.getDish, { params })).toMatchObject({
    photoPath: expect.any(String),
    ownPhotoPath: null,
  });
  const photoPath = await upload(community, owner);
  await owner.call(api.editDish, { params, body: { photoPath } });
  expect((await owner.call(api.getDish, { params })).ownPhotoPath).toBe(photoPath);
});
