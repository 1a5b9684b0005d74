import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { api, TIERS, tierFor } from '@food/core';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { buildApp } from '../../server/src/app';
import { rowsOf } from '../../server/src/platform/db/database';
import { users } from '../../server/src/platform/db/schema';
import { localClient } from '../src/local-client';
import { offerSample } from '../src/sample/load';
import { allPages, sharedCommunity } from '../../server/test/support/community';

const community = sharedCommunity();
let app, diner, owner, moderator;
const list = (client, route, input) => allPages(client, route, input, 50);
const distinct = (items) => [...new Set(items)].sort();

beforeAll(async () => {
  const { services } = community;
  vi.spyOn(console, 'log').mockImplementation(() => undefined);
  await offerSample(services, { SAMPLE_DATA: '0' });
  expect(await services.db.$count(users)).toBe(0);
  await offerSample(services, {});
  // As at a real start, the ranking is built after the sample.
  app = await buildApp({ ...services, venueListeners: new Set() });
  const record = await readFile(join(services.settings.dataDir, 'sample-sign-ins.txt'), 'utf8');
  const signIn = async (line) => {
    const [email, password] = line.trim().split(/ +/);
    const { token, user } = await localClient(app).call(api.signIn, { body: { email, password } });
    return { ...localClient(app, token), handle: user.handle };
  };
  [diner, owner, moderator] = await Promise.all(record.split('\n').slice(1).map(signIn));
}, 300_000);
afterAll(() => app.close());

test('the diner sees every state of a match, every tier and every list filled', async () => {
  const places = await list(diner, api.forYou);
  expect(places).toHaveLength(60);
  expect(places.every(({ sample }) => sample)).toBe(true);
  expect(distinct(places.map(({ match }) => match.estimate))).toEqual([false, true]);
  const { id } = places.find(({ name }) => name === 'Red Paper Lantern');
  const { dishes } = await diner.call(api.getVenue, { params: { id } });
  expect(distinct(dishes.map(({ tagCount }) => tagCount))).toEqual([0, 2, 3, 4]);
  const people = await community.db.select().from(users);
  expect(distinct(people.map(({ points }) => tierFor(points)))).toEqual([...TIERS].sort());

  const params = { handle: diner.handle };
  for (const route of [api.userPosts, api.dinerReviews, api.userRecommendations]) {
    expect((await list(diner, route, { params })).length, route.path).toBeGreaterThan(3);
  }
  for (const route of [api.trendingPlaces, api.trendingDishes, api.trendingPeople]) {
    expect((await list(diner, route)).length, route.path).toBeGreaterThan(5);
  }
  const feed = await list(diner, api.followingFeed);
  expect(feed.filter((post) => post.likeCount > 0 && post.commentCount > 0)).not.toEqual([]);
  const heard = await list(diner, api.notifications);
  expect(distinct(heard.map(({ type }) => type))).toEqual([
    'comment',
    'follow',
    'like',
    'offer',
    'reply',
  ]);
});

test('the owner has a venue with statistics, offers and replies', async () => {
  const [{ id }] = await list(owner, api.ownVenues);
  const params = { id };
  const statistics = await owner.call(api.venueStatistics, { params });
  expect(statistics.days.filter(({ views }) => views > 0).length).toBeGreaterThan(15);
  expect(Math.min(statistics.saves, statistics.reviews, statistics.averageMatch)).toBeGreaterThan(
    0,
  );
  const offers = await list(owner, api.venueOffers, { params });
  expect(distinct(offers.map(({ status }) => status))).toEqual(['draft', 'live']);
  expect((await diner.call(api.getVenue, { params })).offers).toHaveLength(1);
  const reviews = await list(owner, api.venueReviews, { params });
  expect(distinct(reviews.map(({ ownerReply }) => ownerReply !== null))).toEqual([false, true]);
});

test('the moderator has a claim and three reported items to decide', async () => {
  expect(await list(moderator, api.pendingClaims)).toHaveLength(1);
  const items = await list(moderator, api.reportedItems);
  expect(items.map(({ targetType, hidden, own }) => [targetType, hidden, own]).sort()).toEqual([
    ['comment', true, false],
    ['review', false, false],
    ['venue', false, false],
  ]);
});

test('its figures are right, it syncs again afterwards, and removing it is for good', async () => {
  const { db, services } = community;
  await community.admin('verify');
  const changed = sql`select from pg_settings where name = 'synchronous_commit' and setting <> reset_val`;
  expect(await rowsOf(db, changed)).toEqual([]);
  await community.admin('remove-sample');
  console.log.mockClear();
  await offerSample(services, {});
  expect(console.log).not.toHaveBeenCalled();
  for (const table of [
    'users',
    'venues',
    'reports',
    'claims',
    'offers',
    'media',
    'search_people',
  ]) {
    expect(await rowsOf(db, sql`select from ${sql.identifier(table)}`), table).toEqual([]);
  }
  for await (const key of services.media.list()) expect.fail(`${key} is left`);
});
