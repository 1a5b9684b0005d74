import { api } from '@food/core';
import { eq } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { dishes, posts, users, venues } from '../../src/platform/db/schema';
import { transact } from '../../src/platform/transact';
import { recounting } from '../../src/domain/counters/recount';
import { forgetMediaOf } from '../../src/domain/media/attach';
import { dishCover, venueCover } from '../../src/domain/cards/covers';
import { sharedCommunity } from '../support/community';
import { addDish, addVenue } from '../support/places';
import { addPost, fetchMedia, sendBytes, storedKeys, upload } from '../support/posts';

const community = sharedCommunity();
let moderator;
beforeAll(async () => {
  moderator = await community.diner();
  await community.db.update(users).set({ role: 'moderator' }).where(eq(users.id, moderator.id));
});

const statusOf = async (path, as) => (await fetchMedia(community, path, { as })).statusCode;
const change = (table, { id }, values) =>
  transact(community.services, (transaction) =>
    recounting(transaction, [[posts, eq(posts.id, id)]], () =>
      transaction.db.update(table).set(values).where(eq(table.id, id)),
    ),
  );
const coverOf = async (table, cover, { id }) =>
  (
    await community.db
      .select({ path: cover(moderator.id) })
      .from(table)
      .where(eq(table.id, id))
  )[0].path;

async function scene() {
  const ana = await community.diner();
  const venue = await addVenue(ana);
  const dish = await addDish(ana, venue);
  const post = await addPost(community, ana, venue.id, { dishId: dish.id });
  return { ana, venue, dish, post, path: post.photoPaths[0] };
}

test('a photo needs no token, has an unguessable path and is cached privately', async () => {
  const { path } = await scene();
  expect(path).toMatch(/^photos\/[0-9a-f]{32}$/);
  const { statusCode, headers } = await fetchMedia(community, path, { size: 'thumb' });
  expect([statusCode, headers['content-type']]).toEqual([200, 'image/webp']);
  expect(headers['cache-control']).toMatch(/^private, max-age=\d+/);
  expect((await fetchMedia(community, path, { size: 'huge' })).statusCode).toBe(422);
  for (const other of ['photos/unknown', `${path}-full.webp`, 'photos/%00', '']) {
    expect(await statusOf(other)).toBe(404);
  }
});

test.each([
  ['post is hidden', ({ post }) => change(posts, post, { status: 'hidden' })],
  ['venue is hidden', ({ venue }) => change(venues, venue, { status: 'hidden' })],
  ['author is being deleted', ({ ana }) => change(users, ana, { deletionRequestedAt: new Date() })],
])('a photo whose %s is for moderators alone', async (_, withdraw) => {
  const arranged = await scene();
  await withdraw(arranged);
  expect(await statusOf(arranged.path)).toBe(404);
  expect(await statusOf(arranged.path, await community.diner())).toBe(404);
  const seen = await fetchMedia(community, arranged.path, { as: moderator });
  expect([seen.statusCode, seen.headers['cache-control']]).toEqual([200, 'no-store']);
});

test('a proof is for its claimant and moderators alone, and a PDF only downloads', async () => {
  const [ana, ben] = [await community.diner(), await community.diner()];
  const pdf = await upload(community, ana, { bytes: Buffer.from('%PDF-1.7'), purpose: 'proof' });
  for (const path of [pdf, await upload(community, ana, { purpose: 'proof' })]) {
    const statuses = await Promise.all(
      [undefined, ben, ana, moderator].map((as) => statusOf(path, as)),
    );
    expect(statuses).toEqual([401, 404, 200, 200]);
  }
  expect((await fetchMedia(community, pdf, { as: ana })).headers['content-disposition']).toMatch(
    /^attachment/,
  );
});

test('a photo on two posts lasts until both are deleted, and past the week of an unattached one', async () => {
  const { ana, venue, post, path } = await scene();
  const second = await addPost(community, ana, venue.id, { photoPaths: [path] });
  await ana.call(api.deletePost, { params: post });
  community.setTime(Date.now() + 30 * 24 * 3_600_000);
  await community.runJob('sweep-media');
  community.setTime(null);
  expect(await statusOf(path)).toBe(200);
  await ana.call(api.deletePost, { params: second });
  expect(await statusOf(path, moderator)).toBe(404);
});

test('a venue or dish without a photo shows one from its latest visible post', async () => {
  const { ana, venue, dish, post, path } = await scene();
  const later = await addPost(community, ana, venue.id);
  const covers = async () => [
    await coverOf(venues, venueCover, venue),
    await coverOf(dishes, dishCover, dish),
  ];
  expect(await covers()).toEqual([later.photoPaths[0], path]);
  await change(posts, later, { status: 'hidden' });
  expect(await covers()).toEqual([path, path]);
  await ana.call(api.deletePost, { params: post });
  expect(await covers()).toEqual([null, null]);
});

test('forgetting a person removes every file of theirs, also from a venue that stays', async () => {
  const before = await storedKeys(community);
  const { ana, path } = await scene();
  const venuePhoto = await upload(community, ana);
  const venue = await addVenue(ana, { photoPaths: [venuePhoto] });
  await upload(community, ana, { purpose: 'proof' });
  await sendBytes(community, ana, Buffer.from('half'), 8);
  expect(await coverOf(venues, venueCover, venue)).toBe(venuePhoto);

  await change(users, ana, { deletionRequestedAt: new Date() });
  expect(await coverOf(venues, venueCover, venue)).toBeNull();

  await transact(community.services, (transaction) => forgetMediaOf(transaction, ana.id));
  expect(await storedKeys(community)).toEqual(before);
  expect([await statusOf(path, moderator), await statusOf(venuePhoto, moderator)]).toEqual([
    404, 404,
  ]);
  const [kept] = await community.db.select().from(venues).where(eq(venues.id, venue.id));
  expect(kept.photoPaths).toEqual([]);
});
