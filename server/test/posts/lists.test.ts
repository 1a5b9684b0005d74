import { api } from '@food/core';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { newId } from '../../src/platform/db/columns';
import { blocks, follows, posts, users, venues } from '../../src/platform/db/schema';
import { transact } from '../../src/platform/transact';
import { recounting } from '../../src/domain/counters/recount';
import { allPages, sharedCommunity } from '../support/community';
import { addVenue } from '../support/places';

const community = sharedCommunity();
let reader;
let authors;
let places;
beforeAll(async () => {
  reader = await community.diner();
  authors = [];
  for (let count = 0; count < 6; count++) authors.push(await community.diner());
  const open = await addVenue(reader, { name: 'Open' });
  const hidden = await addVenue(reader, { name: 'Hidden' });
  await community.db.update(venues).set({ status: 'hidden' }).where(eq(venues.id, hidden.id));
  places = { open, hidden };
});
beforeEach(async () => {
  await community.db.delete(blocks);
  await community.db.update(users).set({ deletionRequestedAt: null });
});

/** Replaces every post and follow. Gives the posts in the order that lists must have. */
async function arrange(followed, wanted) {
  const rows = wanted.map(({ author = 0, minute = 0, status = 'visible', place = 'open' }) => ({
    id: newId(),
    authorId: authors[author].id,
    venueId: places[place].id,
    caption: '',
    photoPaths: [],
    status,
    createdAt: new Date(Date.UTC(2026, 0, 1, 12, minute)),
  }));
  await transact(community.services, (transaction) => {
    const { db, now } = transaction;
    const everything = [posts, follows].map((table) => [table, sql`true`]);
    return recounting(transaction, everything, async () => {
      await db.delete(posts);
      await db.delete(follows);
      if (rows.length > 0) await db.insert(posts).values(rows);
      for (const index of followed) {
        await db
          .insert(follows)
          .values({ followerId: reader.id, followeeId: authors[index].id, createdAt: now });
      }
    });
  });
  return rows.sort((one, other) => other.createdAt - one.createdAt || (other.id < one.id ? -1 : 1));
}

const idsOf = (items) => items.map(({ id }) => id);
const following = async (limit) => idsOf(await allPages(reader, api.followingFeed, {}, limit));
const grid = async (limit, author = authors[0]) =>
  idsOf(await allPages(reader, api.userPosts, { params: author }, limit));

test('25 posts with one timestamp come exactly once in pages of 10', async () => {
  const expected = idsOf(await arrange([0], Array(25).fill({})));
  expect(await following(10)).toEqual(expected);
  expect(await grid(10)).toEqual(expected);
});

test('with the newest 20 of 30 posts hidden, the first page holds the other 10', async () => {
  const wanted = Array.from({ length: 30 }, (_, minute) => ({
    minute,
    status: minute < 10 ? 'visible' : 'hidden',
  }));
  const expected = idsOf((await arrange([0], wanted)).slice(20));
  for (const route of [api.followingFeed, api.userPosts]) {
    const { items, nextCursor } = await reader.call(route, {
      params: authors[0],
      query: { limit: 10 },
    });
    expect([idsOf(items), nextCursor]).toEqual([expected, null]);
  }
});

test('Following is the visible posts of the followed, newest first, at any page size', async () => {
  const post = fc.record({
    author: fc.nat(5),
    minute: fc.nat(12),
    status: fc.constantFrom('visible', 'visible', 'visible', 'hidden'),
    place: fc.constantFrom('open', 'open', 'open', 'hidden'),
  });
  const property = fc.asyncProperty(
    fc.subarray([0, 1, 2, 3, 4, 5]),
    fc.array(post, { maxLength: 80, size: 'max' }),
    fc.integer({ min: 1, max: 8 }),
    async (followed, wanted, limit) => {
      const expected = (await arrange(followed, wanted)).filter(
        ({ authorId, status, venueId }) =>
          followed.some((index) => authors[index].id === authorId) &&
          status === 'visible' &&
          venueId === places.open.id,
      );
      expect(await following(limit)).toEqual(idsOf(expected));
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 60 });
});

test("a hidden post stays within its author's reach, marked and counted, and nobody else's", async () => {
  const [author] = authors;
  const [hidden, shown] = await arrange([0], [{ status: 'hidden', minute: 1 }, {}]);
  const own = await allPages(author, api.userPosts, { params: author });
  expect(own.map(({ id, hidden }) => [id, hidden])).toEqual([
    [hidden.id, true],
    [shown.id, undefined],
  ]);
  expect((await author.call(api.getProfile, { params: author })).postCount).toBe(2);
  expect(await author.call(api.getPost, { params: hidden })).toMatchObject({ hidden: true });
  const edit = { params: hidden, body: { caption: 'Reworded' } };
  expect((await author.send(api.editCaption, edit)).status).toBe(403);

  expect(await grid(20)).toEqual([shown.id]);
  expect((await reader.call(api.getProfile, { params: author })).postCount).toBe(1);
  expect((await reader.send(api.getPost, { params: hidden })).status).toBe(404);
});

test('an empty Following says whether anyone is followed', async () => {
  const followsAnyone = async () => (await reader.call(api.followingFeed)).followsAnyone;
  await arrange([], []);
  expect(await followsAnyone()).toBe(false);
  await arrange([0], []);
  expect(await followsAnyone()).toBe(true);
  await community.db
    .update(users)
    .set({ deletionRequestedAt: new Date() })
    .where(eq(users.id, authors[0].id));
  expect(await followsAnyone()).toBe(false);
});

test('Following leaves out those who are blocked or being deleted', async () => {
  const [kept] = await arrange([0, 1, 2], [{ author: 0, minute: 9 }, { author: 1 }, { author: 2 }]);
  const createdAt = new Date();
  await community.db
    .insert(blocks)
    .values({ blockerId: authors[1].id, blockedId: reader.id, createdAt });
  await community.db
    .update(users)
    .set({ deletionRequestedAt: createdAt })
    .where(eq(users.id, authors[2].id));
  expect(await following(20)).toEqual([kept.id]);
});

test('a grid is found in any case, is empty without posts, and is 404 without a diner', async () => {
  await arrange([], [{}]);
  expect(await grid(20, { handle: authors[0].handle.toUpperCase() })).toHaveLength(1);
  expect(await grid(20, authors[1])).toEqual([]);
  expect((await reader.send(api.userPosts, { params: { handle: 'nobody' } })).status).toBe(404);
  expect((await reader.send(api.followingFeed, { query: { cursor: 'forged' } })).status).toBe(422);
});

test('a page of 50 takes as many statements as a page of 5', async () => {
  await arrange([0], Array(60).fill({}));
  const spy = vi.spyOn(community.db.$client, 'query');
  const statements = async (route, limit) => {
    spy.mockClear();
    await reader.call(route, { params: authors[0], query: { limit } });
    return spy.mock.calls.filter(([query]) => /"posts"|"likes"|"users"/.test(query.text ?? query))
      .length;
  };
  for (const route of [api.followingFeed, api.userPosts]) {
    expect([await statements(route, 5), await statements(route, 50)]).toEqual([2, 2]);
  }
  spy.mockRestore();
});
