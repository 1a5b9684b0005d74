import { api } from '@food/core';
import { and, eq } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { blocks, notifications } from '../../src/platform/db/schema';
import { allPages, sharedCommunity } from '../support/community';
import { addDish, addVenue, metersNorth, PORTO } from '../support/places';
import { addPost, fetchMedia, plainJpeg, storedKeys, upload } from '../support/posts';

const FAMILY = '👨‍👩‍👧‍👦';

const community = sharedCommunity();
let venue;
let dish;
beforeAll(async () => {
  const founder = await community.diner();
  venue = await addVenue(founder);
  dish = await addDish(founder, venue);
});

const pointsOf = async (diner) => (await diner.call(api.getMe)).points;
const at = ({ id }, body) => ({ params: { id }, body });
const told = (diner, type) =>
  community.db.$count(
    notifications,
    and(eq(notifications.userId, diner.id), eq(notifications.type, type)),
  );

async function scene() {
  const [ana, ben] = [await community.diner(), await community.diner()];
  return { ana, ben, post: await addPost(community, ana, venue.id) };
}

describe('publishing', () => {
  test('a post keeps its photos in order, and carries its venue and dish', async () => {
    const ana = await community.diner();
    const photoPaths = [
      await upload(community, ana, { bytes: await plainJpeg(30, 40) }),
      await upload(community, ana, { bytes: await plainJpeg(60, 20) }),
    ].reverse();
    const more = { photoPaths, dishId: dish.id, caption: '  Crisp <b>&\r\nhot ' };
    const { earned, ...post } = await addPost(community, ana, venue.id, more);
    expect(earned).toEqual({ points: 10, capped: false });
    expect(post).toMatchObject({
      caption: 'Crisp <b>&\nhot',
      photoPaths,
      photos: [
        { path: photoPaths[0], width: 60, height: 20, blurhash: expect.stringMatching(/^.{28}$/) },
        { path: photoPaths[1], width: 30, height: 40 },
      ],
      venue: { id: venue.id, name: venue.name, match: { estimate: true } },
      dish: { id: dish.id, name: dish.name, match: { percent: null } },
    });
    expect(await ana.call(api.getPost, at(post))).toEqual(post);
  });

  test('deleting takes back its points and removes its photos', async () => {
    const { ana, ben, post } = await scene();
    await ben.call(api.addComment, at(post, { text: 'Looks good' }));
    expect([await pointsOf(ana), await pointsOf(ben)]).toEqual([10, 2]);
    expect((await ben.send(api.deletePost, at(post))).status).toBe(403);

    await ana.call(api.deletePost, at(post));
    expect([await pointsOf(ana), await pointsOf(ben)]).toEqual([0, 0]);
    expect((await ana.send(api.getPost, at(post))).status).toBe(404);
    expect((await fetchMedia(community, post.photoPaths[0])).statusCode).toBe(404);
    expect((await storedKeys(community)).join()).not.toContain(post.photoPaths[0].split('/')[1]);
  });

  test('one key publishes once, at the same moment or later', async () => {
    const ana = await community.diner();
    const body = { venueId: venue.id, caption: '', photoPaths: [await upload(community, ana)] };
    const publish = () => ana.send(api.createPost, { body }, { 'idempotency-key': 'once' });
    const [first, second] = await Promise.all([publish(), publish()]);
    expect([second, await publish()]).toEqual([first, first]);
    expect(await allPages(ana, api.userPosts, { params: ana })).toHaveLength(1);
    expect(await pointsOf(ana)).toBe(10);
  });

  test('a caption takes 500 family emoji, and not 501', async () => {
    const { ana, post } = await scene();
    const body = { venueId: venue.id, photoPaths: post.photoPaths };
    const publish = (count) =>
      ana.send(api.createPost, { body: { ...body, caption: FAMILY.repeat(count) } });
    expect((await publish(500)).body.caption).toBe(FAMILY.repeat(500));
    expect((await publish(501)).body.error.fields).toEqual({
      caption: 'Use at most 500 characters.',
    });
  });

  test('a bad post is refused at its field, and earns nothing', async () => {
    const { ana, ben, post } = await scene();
    const elsewhere = await addVenue(ana, { name: 'Somewhere Else' });
    const own = await upload(community, ben);
    const seven = await Promise.all(Array.from({ length: 7 }, () => upload(community, ben)));
    const cases = [
      ['photoPaths', { photoPaths: [] }],
      ['photoPaths', { photoPaths: seven }],
      ['photoPaths', { photoPaths: [own, own] }],
      ['photoPaths', { photoPaths: post.photoPaths }],
      ['photoPaths', { photoPaths: [await upload(community, ben, { purpose: 'proof' })] }],
      ['venueId', { venueId: undefined }],
      ['venueId', { venueId: dish.id }],
      ['dishId', { venueId: elsewhere.id, dishId: dish.id }],
    ];
    for (const [field, wrong] of cases) {
      const body = { venueId: venue.id, photoPaths: [own], ...wrong };
      const answer = await ben.send(api.createPost, { body });
      expect([answer.status, Object.keys(answer.body.error.fields)]).toEqual([422, [field]]);
    }
    expect(await pointsOf(ben)).toBe(0);
  });

  test('only its author edits a caption, which is marked and earns nothing', async () => {
    const { ana, ben, post } = await scene();
    expect((await ben.send(api.editCaption, at(post, { caption: 'Mine' }))).status).toBe(403);
    expect((await ana.call(api.editCaption, at(post, { caption: post.caption }))).edited).toBe(
      false,
    );
    await ana.call(api.editCaption, at(post, { caption: 'Dinner' }));
    expect(await ben.call(api.getPost, at(post))).toMatchObject({
      caption: 'Dinner',
      edited: true,
    });
    expect(await pointsOf(ana)).toBe(10);
  });
});

test('the venues offered for a post are those in reach, nearest first', async () => {
  const ana = await community.diner();
  const { lat, lon, city, country } = PORTO;
  for (const meters of [900, 30_000, -40, 300]) {
    await addVenue(ana, {
      name: `At ${Math.abs(meters)}`,
      city,
      country,
      ...metersNorth(PORTO, meters),
    });
  }
  const namesFor = async (query) =>
    (await ana.call(api.nearbyVenues, { query })).venues.map(({ name }) => name);
  expect(await namesFor({ lat, lon })).toEqual(['At 40', 'At 300', 'At 900']);
  expect(await namesFor({ cityId: PORTO.id })).toContain('At 900');
  expect(await namesFor({})).toEqual([]);
});

describe('likes and comments', () => {
  test('the count and the notifications equal the likes that stand', async () => {
    const { ana, ben } = await scene();
    const fans = [ben, await community.diner(), await community.diner()];
    const taps = fc.array(fc.tuple(fc.nat(2), fc.boolean()), { maxLength: 10 });
    const property = fc.asyncProperty(taps, async (sequence) => {
      const post = await addPost(community, ana, venue.id);
      await Promise.all(
        sequence.map(([fan, liked]) =>
          fans[fan].call(liked ? api.likePost : api.unlikePost, at(post)),
        ),
      );
      const views = await Promise.all(fans.map((fan) => fan.call(api.getPost, at(post))));
      const standing = views.filter(({ liked }) => liked).length;
      expect([views[0].likeCount, await told(ana, 'like')]).toEqual([standing, standing]);
      await ana.call(api.deletePost, at(post));
    });
    await fc.assert(property, { seed: 6, numRuns: 10 });
  });

  test('liking twice counts once, and unliking takes it back', async () => {
    const { ben, post } = await scene();
    await ben.call(api.likePost, at(post));
    expect(await ben.call(api.likePost, at(post))).toEqual({ liked: true, likeCount: 1 });
    expect(await ben.call(api.unlikePost, at(post))).toEqual({ liked: false, likeCount: 0 });
  });

  test('comments list newest first, earn 2 and tell the author', async () => {
    const { ana, ben, post } = await scene();
    for (const text of ['One', 'Two', FAMILY.repeat(300)])
      await ben.call(api.addComment, at(post, { text }));
    for (const text of ['  ', FAMILY.repeat(301)]) {
      expect((await ben.send(api.addComment, at(post, { text }))).status).toBe(422);
    }
    const thread = await allPages(ana, api.postComments, at(post), 2);
    expect(thread.map(({ text }) => text)).toEqual([FAMILY.repeat(300), 'Two', 'One']);
    expect((await ana.call(api.getPost, at(post))).commentCount).toBe(3);
    expect([await pointsOf(ben), await told(ana, 'comment')]).toEqual([6, 3]);
  });

  test("a comment is deleted by its author or the post's, with its points", async () => {
    const { ana, ben, post } = await scene();
    const passerBy = await community.diner();
    for (const remover of [ben, ana]) {
      const comment = await ben.call(api.addComment, at(post, { text: 'Hello' }));
      expect((await passerBy.send(api.deleteComment, at(comment))).status).toBe(403);
      await remover.call(api.deleteComment, at(comment));
    }
    expect((await ana.call(api.getPost, at(post))).commentCount).toBe(0);
    expect([await pointsOf(ben), await told(ana, 'comment')]).toEqual([0, 0]);
  });

  test('a blocked diner can neither see, like nor comment, and no one is told', async () => {
    const { ana, ben, post } = await scene();
    await community.db
      .insert(blocks)
      .values({ blockerId: ana.id, blockedId: ben.id, createdAt: new Date() });
    const answers = [
      await ben.send(api.getPost, at(post)),
      await ben.send(api.likePost, at(post)),
      await ben.send(api.postComments, at(post)),
      await ben.send(api.addComment, at(post, { text: 'Hello' })),
      await ben.send(api.userPosts, { params: ana }),
    ];
    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
    expect([await told(ana, 'like'), await told(ana, 'comment')]).toEqual([0, 0]);
  });
});
