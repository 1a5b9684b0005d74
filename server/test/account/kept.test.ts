import { api } from '@food/core';
import { addDays } from 'date-fns/addDays';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { afterEach, describe, expect, test } from 'vitest';
import * as schema from '../../src/platform/db/schema';
import { sharedCommunity } from '../support/community';
import { addDish, addVenue } from '../support/places';
import { addPost, fetchMedia } from '../support/posts';

const community = sharedCommunity();
afterEach(() => community.setTime(null));

test("the archive holds the data and each photo, and nobody else's", async () => {
  const [ana, rui] = [await community.diner(), await community.diner()];
  const { id } = await addVenue(ana, { name: 'Archive Café' });
  const [{ path }] = (await addPost(community, ana, id, { caption: 'Phở' })).photos;
  await addPost(community, rui, id);
  await addDish(ana, { id }, 'Bún chả');
  const { rawPayload } = await community.app.inject({
    url: '/v1/me/export/archive',
    headers: { authorization: `Bearer ${ana.token}` },
  });
  const files = unzipSync(rawPayload);
  expect(Object.keys(files)).toEqual(['data.json', `${path}.webp`]);
  expect(JSON.parse(strFromU8(files['data.json']))).toMatchObject({
    posts: [{ caption: 'Phở' }],
    dishesAdded: [{ name: 'Bún chả' }],
  });
  expect((await fetchMedia(community, path)).rawPayload.equals(files[`${path}.webp`])).toBe(true);
});

test('the text of an answer goes after three days, and a later repeat does nothing', async () => {
  const diner = await community.diner();
  const params = { id: (await addVenue(diner, { name: 'Repeat Café' })).id };
  const body = { stars: 4, text: 'Words that I came to regret later.' };
  const send = () => diner.send(api.reviewVenue, { params, body }, { 'idempotency-key': 'late' });
  const first = await send();
  await diner.call(api.deleteReview, { params: { id: first.body.id } });
  const after = async (days) => {
    community.setTime(addDays(new Date(), days));
    await community.runJob('forget-old-answers');
    return send();
  };
  expect(await after(2)).toEqual(first);
  expect((await after(3)).body.error.code).toBe('already_done');
  expect(JSON.stringify(await community.db.select().from(schema.idempotencyKeys))).not.toContain(
    'regret',
  );
  expect((await diner.call(api.getVenue, { params })).reviewCount).toBe(0);
});

test('notifications go after 90 days', async () => {
  const [ana, rui] = [await community.diner(), await community.diner()];
  await rui.call(api.follow, { params: { handle: ana.handle } });
  const after = async (days) => {
    community.setTime(addDays(new Date(), days));
    await community.runJob('prune-notifications');
    return (await ana.call(api.notifications)).items.length;
  };
  expect([await after(89), await after(90)]).toEqual([1, 0]);
});

describe('a released handle', () => {
  const rename = (diner, handle) => diner.send(api.changeProfile, { body: { handle } });
  const holderOf = async (viewer, handle) =>
    (await viewer.send(api.getProfile, { params: { handle } })).body.id;
  const isFree = async (query) =>
    (await community.stranger.call(api.checkHandle, { query })).available;

  test('leads to its last holder, and is theirs alone, for 90 days', async () => {
    const [first, other] = [await community.diner({ handle: 'Olde' }), await community.diner()];
    await rename(first, 'newer');
    expect([await holderOf(other, 'olde'), await holderOf(other, first.id)]).toEqual([
      first.id,
      first.id,
    ]);
    expect((await rename(other, 'OLDE')).body.error.code).toBe('handle_taken');
    await expect(community.diner({ handle: 'olde', email: 'x@example.com' })).rejects.toThrow(
      'handle is taken',
    );
    expect(await isFree({ handle: 'olde' })).toBe(false);
    expect(await isFree({ handle: 'olde', userId: first.id })).toBe(true);
    expect((await rename(first, 'olde')).status).toBe(200);

    for (const [days, holder] of [
      [89, first.id],
      [90, undefined],
    ]) {
      community.setTime(addDays(new Date(), days));
      await community.runJob('free-old-handles');
      expect(await holderOf(other, 'newer')).toBe(holder);
    }
    expect((await rename(other, 'newer')).status).toBe(200);
  });

  test('is kept for ten changes at most', async () => {
    const diner = await community.diner();
    for (let count = 0; count < 10; count++) await rename(diner, `hoard_${count}`);
    expect((await rename(diner, 'hoard_more')).status).toBe(422);
    expect((await rename(diner, diner.handle)).status).toBe(200);
  });
});

test('a dish name heavy with marks is saved or refused', async () => {
  const diner = await community.diner();
  const params = { id: (await addVenue(diner, { name: 'Marked Café' })).id };
  const statuses = [];
  for (const [first, range, marks] of [
    [0x300, 70, 19],
    [0x1dc0, 60, 19],
    [0x1dc0, 60, 6],
    [0x20d0, 12, 5],
  ]) {
    const mark = fc
      .integer({ min: first, max: first + range })
      .map((code) => String.fromCharCode(code));
    const letter = fc
      .string({ unit: mark, minLength: marks, maxLength: marks })
      .map((some) => `a${some}`);
    const name = fc.sample(letter, { numRuns: 100, seed: 1, unbiased: true }).join('');
    statuses.push((await diner.send(api.addDish, { params, body: { name } })).status);
  }
  expect(statuses).toEqual([200, 422, 200, 200]);
});
