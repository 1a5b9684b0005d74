import { api } from '@food/core';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { notifications, posts } from '../src/platform/db/schema';
import { transact } from '../src/platform/transact';
import { notify } from '../src/domain/notifications/notify';
import { allPages, sharedCommunity } from './support/community';
import { block } from './support/moderation';
import { addVenue } from './support/places';
import { addPost } from './support/posts';

const community = sharedCommunity();
let venue;
beforeAll(async () => {
  venue = await addVenue(await community.diner());
});

const tell = (diner, subject) =>
  transact(community.services, (transaction) => notify(transaction, [diner.id], subject));
const inbox = async (diner) => (await diner.call(api.notifications)).items;
const unread = async (diner) => (await diner.call(api.unreadNotifications)).count;
const claim = (detail = 'approved') => ({ type: 'claim', venueId: venue.id, detail });

async function commentedPost() {
  const [ana, bruno] = [await community.diner(), await community.diner()];
  const post = await addPost(community, ana, venue.id);
  const params = { id: post.id };
  const comment = await bruno.call(api.addComment, { params, body: { text: 'Looks good' } });
  return { ana, bruno, post, params, comment };
}

test('the unread count stops at 100, and is exact below that', async () => {
  const diner = await community.diner();
  const row = { ...claim(), userId: diner.id, createdAt: new Date() };
  await community.db.insert(notifications).values(Array(99).fill(row));
  expect(await unread(diner)).toBe(99);
  await community.db.insert(notifications).values([row, row]);
  expect(await unread(diner)).toBe(100);
});

describe('the list', () => {
  test('says who did what, and to which post', async () => {
    const { ana, bruno, post } = await commentedPost();
    expect(await inbox(ana)).toMatchObject([
      {
        type: 'comment',
        actor: { handle: bruno.handle },
        postId: post.id,
        venue: { id: venue.id, match: { percent: 100, estimate: true } },
        text: 'Looks good',
        read: false,
      },
    ]);
    expect(await inbox(bruno)).toEqual([]);
  });

  test('gives each of 25 with one timestamp once', async () => {
    const ana = await community.diner();
    community.setTime(new Date());
    for (let n = 0; n < 25; n++) await tell(ana, claim(String(n)));
    community.setTime(null);
    const items = await allPages(ana, api.notifications, {}, 10);
    expect(items).toHaveLength(25);
    expect(new Set(items.map(({ detail }) => detail)).size).toBe(25);
  });

  test('tells of a like or a follow once, however often it is repeated', async () => {
    const { ana, bruno, params } = await commentedPost();
    for (const route of [api.likePost, api.unlikePost, api.likePost]) {
      await bruno.call(route, { params });
      await tell(ana, { type: 'follow', actorId: bruno.id });
    }
    expect((await inbox(ana)).map(({ type }) => type).sort()).toEqual([
      'comment',
      'follow',
      'like',
    ]);
  });

  test('loses a deleted comment, as the count does', async () => {
    const { ana, bruno, comment } = await commentedPost();
    expect(await unread(ana)).toBe(1);
    await bruno.call(api.deleteComment, { params: { id: comment.id } });
    expect([await inbox(ana), await unread(ana)]).toEqual([[], 0]);
  });

  test('leaves out someone who was blocked since, as the count does', async () => {
    const { ana, bruno } = await commentedPost();
    await block(ana, bruno);
    expect([await inbox(ana), await unread(ana)]).toEqual([[], 0]);
  });

  test('tells an author of their hidden post, and drops what else pointed at it', async () => {
    const { ana, post } = await commentedPost();
    const setStatus = (status) =>
      community.db.update(posts).set({ status }).where(eq(posts.id, post.id));
    await setStatus('hidden');
    await tell(ana, { type: 'moderation', postId: post.id, detail: 'hidden' });
    expect(await inbox(ana)).toMatchObject([
      { type: 'moderation', subject: 'post', text: 'Lunch' },
    ]);
    expect(await unread(ana)).toBe(1);
    await setStatus('visible');
  });
});

test("marking as read spares newer ones, and other people's", async () => {
  const [ana, bruno] = [await community.diner(), await community.diner()];
  for (const second of [1, 2, 3]) {
    community.setTime(Date.now() + second * 1000);
    await tell(ana, claim());
    await tell(bruno, claim());
  }
  community.setTime(null);
  const body = { throughId: (await inbox(ana))[1].id };
  await ana.call(api.readNotifications, { body });
  await bruno.call(api.readNotifications, { body });
  expect((await inbox(ana)).map(({ read }) => read)).toEqual([false, true, true]);
  expect([await unread(ana), await unread(bruno)]).toEqual([1, 3]);
});

describe('switches', () => {
  test('start on, except offers, and decide what is raised', async () => {
    const ana = await community.diner();
    const offer = { type: 'offer', venueId: venue.id, detail: 'Free soup' };
    await tell(ana, offer);
    expect(await inbox(ana)).toEqual([]);

    await ana.call(api.switchNotifications, { body: { offer: true } });
    const switches = await ana.call(api.switchNotifications, { body: { claim: false } });
    expect(switches).toMatchObject({ offer: true, claim: false, follow: true });
    await tell(ana, offer);
    await tell(ana, claim());
    expect(await inbox(ana)).toMatchObject([{ type: 'offer', detail: 'Free soup' }]);
  });

  test.each([{ ads: true }, { like: 'no' }])('refuse %j', async (body) => {
    const ana = await community.diner();
    expect((await ana.send(api.switchNotifications, { body })).status).toBe(422);
  });
});
