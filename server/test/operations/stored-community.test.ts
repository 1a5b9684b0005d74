import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { api } from '@food/core';
import { expect, onTestFinished, test } from 'vitest';
import { localClient } from '../../../dev/src/local-client';
import { buildApp } from '../../src/app';
import { readArchive, writeArchive } from '../../src/features/backup/archive';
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

/** The same backup, with the rows of some tables changed. */
async function variantOf(changes) {
  const folder = await mkdtemp(join(tmpdir(), 'backup-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = join(folder, 'variant.tar.gz');
  await writeArchive(file, async (add) => {
    for await (const { name, bytes } of readArchive(FIXTURE)) {
      const change = changes[name.split('/')[1]];
      const rows = change?.(
        bytes
          .toString()
          .trim()
          .split('\n')
          .map((line) => JSON.parse(line)),
      );
      const lines = rows?.map((row) => JSON.stringify(row)).join('\n');
      await add({ name, bytes: lines ? Buffer.from(lines) : bytes });
    }
  });
  return file;
}

test("the first release's dietary flags keep their sources, and its blocks take comments off", async () => {
  const [diner1, diner3, diner4, diner6] = [
    '01a2eac8-481a-701c-899d-1f78c76c7ebd',
    '01a2eac8-499a-75ea-87fe-7f487569d2d2',
    '01a2eac8-49f2-773d-9882-ac08bffa43be',
    '01a2eac8-5dcf-76b8-8811-bd64a272d930',
  ];
  const flags = {
    'Venue 1': { dietary: ['halal'], dietary_source: 'owner', created_by: diner6 },
    'Venue 2': { dietary: ['vegetarian'], created_by: diner4 },
    'Venue 3': { dietary: ['vegetarian'], created_by: diner6 },
  };
  const file = await variantOf({
    venues: (rows) => rows.map((row) => ({ ...row, ...flags[row.name] })),
    users: (rows) =>
      rows.map((row) => (row.id === diner6 ? { ...row, suspended_at: row.created_at } : row)),
    blocks: ([row]) => [{ ...row, blocker_id: diner1, blocked_id: diner3 }],
  });
  const restored = await openCommunity();
  onTestFinished(() => restored.close());
  await restored.admin('restore', file);
  await restored.admin('verify');
  const app = await buildApp({ ...restored.services });
  onTestFinished(() => app.close());
  const body = { email: 'diner_5@example.com', password: PASSWORD };
  const moderator = localClient(app, (await localClient(app).call(api.signIn, { body })).token);
  const options = async () => {
    const { items } = await moderator.call(api.forYou, { query: { cityId: LISBON.id } });
    const venues = items.map(({ id }) => moderator.call(api.getVenue, { params: { id } }));
    return (await Promise.all(venues))
      .map(({ name, dietary, dietarySource }) => `${name}: ${dietary} (${dietarySource})`)
      .sort();
  };

  expect(await options()).toEqual([
    'Venue 1: halal (owner)',
    'Venue 2: vegetarian (diner)',
    'Venue 3:  (diner)',
  ]);
  await moderator.call(api.reinstate, about({ handle: 'diner_6' }));
  await moderator.call(api.suspend, about({ handle: 'diner_4' }));
  expect((await options()).slice(1)).toEqual(['Venue 2:  (diner)', 'Venue 3: vegetarian (diner)']);
  const { items } = await moderator.call(api.userPosts, about({ handle: 'diner_1' }));
  expect(items.map(({ commentCount }) => commentCount)).toEqual([2, 2, 2]);
});
