import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { api } from '@food/core';
import { expect, test } from 'vitest';
import { localClient } from '../../../dev/src/local-client';
import { buildApp } from '../../src/app';
import { populate } from '../requests/world';
import { openCommunity, PASSWORD, sharedCommunity } from '../support/community';
import { addOffer, claimVenue } from '../support/owners';
import { addVenue, LISBON, PORTO } from '../support/places';
import { fetchMedia } from '../support/posts';
import { about } from '../support/profiles';

/**
 * A backup made with the first release's schema, which every later migration must carry forward.
 * REMAKE_FIXTURE=1 replaces it. Do that only while no release has the schema that it holds.
 */
const FIXTURE = fileURLToPath(new URL('stored-community.tar.gz', import.meta.url));

const community = sharedCommunity();

async function remake() {
  const original = await openCommunity();
  const [diner, owner, , newcomer] = await populate(original);
  const [owned] = (await owner.call(api.ownVenues)).items;
  await addOffer(owner, owned);
  await claimVenue(original, diner, await addVenue(owner, PORTO));
  await diner.call(api.recordView, { params: { id: owned.id } });
  await diner.call(api.block, about(newcomer));
  const body = { targetType: 'venue', targetId: owned.id, reason: 'It has moved.' };
  await diner.call(api.createReport, { body });
  await rm(FIXTURE, { force: true });
  await original.admin('backup', FIXTURE).finally(original.close);
}

test("the first release's data opens, with its sign-ins, matches, figures and photos", async () => {
  if (process.env.REMAKE_FIXTURE === '1') await remake();
  await community.admin('restore', FIXTURE);
  // A server reads its rankings when it starts.
  const app = await buildApp({ ...community.services });
  const body = { email: 'diner_1@example.com', password: PASSWORD };
  const { token } = await localClient(app).call(api.signIn, { body });
  const diner = localClient(app, token);
  const params = { handle: 'diner_1' };

  const feed = await diner.call(api.forYou, { query: { cityId: LISBON.id } });
  const profile = await diner.call(api.getProfile, { params });
  const posts = await diner.call(api.userPosts, { params });
  const venues = await Promise.all(
    feed.items.map(({ id }) => diner.call(api.getVenue, { params: { id } })),
  );
  const claims = await diner.call(api.ownClaims);
  const blocked = await diner.call(api.blockedPeople);
  const history = await diner.call(api.pointEvents);
  await community.admin('grant-moderator', params.handle);
  const queue = await diner.call(api.reportedItems);
  await app.close();

  expect(feed.items.map(({ match }) => match.percent)).toEqual([79, 79, 49]);
  expect(profile).toMatchObject({ followerCount: 2, followingCount: 2, points: 100 });
  expect(venues.flatMap(({ offers }) => offers)).toMatchObject([{ title: 'Free iced tea' }]);
  expect(claims.items).toMatchObject([{ status: 'pending' }]);
  expect(history.items.map(({ venueName }) => venueName)).not.toContain(null);
  expect(queue.items).toMatchObject([{ text: 'Rua Augusta 1', deleted: false, countedReports: 1 }]);
  expect(blocked.items).toHaveLength(1);
  expect(posts.items).toHaveLength(3);
  for (const { photoPaths } of posts.items) {
    expect((await fetchMedia(community, photoPaths[0])).statusCode).toBe(200);
  }
});
