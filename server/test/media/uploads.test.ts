import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { api, maxUploadBytes } from '@food/core';
import { addHours } from 'date-fns/addHours';
import fc from 'fast-check';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { buildApp } from '../../src/app';
import { sharedCommunity } from '../support/community';
import { fetchMedia, plainJpeg, sendBytes, storedKeys, tus, upload } from '../support/posts';

const community = sharedCommunity();
let ana;
let ben;
beforeAll(async () => {
  ana = await community.diner();
  ben = await community.diner();
});
afterEach(() => community.setTime(null));

// A PDF is stored as it came, so it shows that the same bytes arrived.
const pdfOf = (length) => Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(length - 9)]);
const begin = (length) => sendBytes(community, ana, undefined, length);
const patch = (id, offset, bytes, on = community, as = ana) =>
  tus(on, as, 'PATCH', id, { 'upload-offset': offset }, bytes);
const offsetOf = async (id, on = community) =>
  Number((await tus(on, ana, 'HEAD', id)).headers['upload-offset']);
const finish = (uploadId, purpose = 'proof', as = ana) =>
  as.send(api.createMedia, { body: { uploadId, purpose } });
const arrived = async (id) =>
  (await fetchMedia(community, (await finish(id)).body.path, { as: ana })).rawPayload;
const partsOf = async (id) => (await storedKeys(community)).filter((key) => key.includes(id));

describe('resuming', () => {
  test('any way of cutting a file into chunks gives the same bytes', async () => {
    const chunkLengths = fc.array(fc.integer({ min: 10, max: 1_500_000 }), {
      minLength: 1,
      maxLength: 4,
    });
    const property = fc.asyncProperty(chunkLengths, async (lengths) => {
      const file = pdfOf(lengths.reduce((sum, length) => sum + length));
      const id = await begin(file.length);
      for (const length of lengths) {
        const offset = await offsetOf(id);
        await patch(id, offset, file.subarray(offset, offset + length));
      }
      expect((await arrived(id)).equals(file)).toBe(true);
      expect(await partsOf(id)).toEqual([]);
    });
    await fc.assert(property, { seed: 5, numRuns: 8 });
  });

  test.each(['drops', 'hangs'])('a connection that %s inside a chunk', async (fate) => {
    const app = await buildApp(community.services);
    const origin = await app.listen({ host: '127.0.0.1', port: 0 });
    const file = pdfOf(3_000_000);
    const id = await begin(file.length);
    const sending = request(`${origin}/v1/uploads/${id}`, {
      method: 'PATCH',
      headers: {
        authorization: `Bearer ${ana.token}`,
        'tus-resumable': '1.0.0',
        'upload-offset': 0,
        'content-type': 'application/offset+octet-stream',
        'content-length': file.length,
      },
    });
    const closed = once(sending, 'close').catch(() => undefined);
    sending.write(file.subarray(0, 1_500_000));
    await vi.waitFor(async () => expect(await partsOf(id)).not.toEqual([]), 20_000);
    if (fate === 'drops') sending.destroy();

    const offset = await offsetOf(id, { app });
    expect(offset).toBeGreaterThan(1_000_000);
    expect(offset).toBeLessThanOrEqual(1_500_000);
    expect((await patch(id, offset, file.subarray(offset), { app })).statusCode).toBe(204);
    expect((await arrived(id)).equals(file)).toBe(true);
    sending.destroy();
    await closed;
    await app.close();
  });

  test('two servers given the same chunk at once keep it once', async () => {
    const other = { app: await buildApp(community.services) };
    const file = pdfOf(2000);
    const id = await begin(file.length);
    const answers = await Promise.all(
      [community, other].map((server) => patch(id, 0, file.subarray(0, 1000), server)),
    );
    expect(answers.map(({ statusCode }) => statusCode).sort()).toEqual([204, 409]);
    await patch(id, await offsetOf(id, other), file.subarray(1000), other);
    expect((await arrived(id)).equals(file)).toBe(true);
    await other.app.close();
  });

  test('an upload becomes one photo, however often it is asked', async () => {
    const id = await sendBytes(community, ana, await plainJpeg());
    const answers = await Promise.all([1, 2, 3].map(() => finish(id, 'photo')));
    answers.push(await finish(id, 'photo'));
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    expect(new Set(answers.map(({ body }) => body.path)).size).toBe(1);
    expect((await finish(id, 'proof')).status).toBe(422);
  });
});

describe('refusals', () => {
  test('an upload belongs to one account', async () => {
    const id = await sendBytes(community, ana, pdfOf(50), 100);
    expect((await tus(community, ben, 'HEAD', id)).statusCode).toBe(404);
    expect((await patch(id, 50, pdfOf(50), community, ben)).statusCode).toBe(404);
    expect((await tus(community, ben, 'DELETE', id)).statusCode).toBe(404);
    expect((await finish(id, 'proof', ben)).status).toBe(404);
    expect((await tus(community, { token: 'none' }, 'HEAD', id)).statusCode).toBe(401);
    expect((await finish(id)).body.error.message).toBe('That upload is not finished.');
    expect((await tus(community, ana, 'DELETE', id)).statusCode).toBe(204);
    expect(await partsOf(id)).toEqual([]);
  });

  test.each([
    [{ 'upload-length': maxUploadBytes('photo') + 1 }, 413],
    [{ 'upload-length': '9'.repeat(30) }, 400],
    [{ 'upload-length': -1 }, 400],
    [{ 'upload-length': 'ten' }, 400],
    [{ 'upload-defer-length': 1 }, 400],
    [{ 'upload-length': 10, 'upload-concat': 'partial' }, 400],
    [{}, 400],
  ])('beginning with %o answers %i', async (headers, status) => {
    const response = await tus(community, ana, 'POST', null, headers);
    expect(response.statusCode).toBe(status);
    expect(response.json().error.message).toEqual(expect.any(String));
  });

  test('a chunk cannot skip ahead or run past the announced length', async () => {
    const id = await begin(100);
    expect((await patch(id, 10, pdfOf(20))).statusCode).toBe(409);
    expect((await patch(id, 0, pdfOf(101))).statusCode).toBe(413);
    expect(await offsetOf(id)).toBe(0);
  });

  test.each([
    ['photo', Buffer.from('My shopping list'), /not a photo/],
    ['photo', Buffer.alloc(0), /not a photo/],
    ['photo', pdfOf(100), /not a photo/],
    ['proof', Buffer.from('<html></html>'), /PDF or a photo/],
  ])('the bytes decide whether a file is a %s', async (purpose, bytes, message) => {
    const { status, body } = await finish(await sendBytes(community, ana, bytes), purpose);
    expect(status).toBe(422);
    expect(body.error.message).toMatch(message);
  });

  test('a proof over 20 MB is refused', async () => {
    const { status, body } = await finish(await begin(maxUploadBytes('proof') + 1));
    expect([status, body.error.message]).toEqual([413, 'A proof can be 20 MB at most.']);
  });

  test('an account can leave 100 uploads unfinished', async () => {
    const diner = await community.diner();
    for (let count = 0; count < 100; count++) await sendBytes(community, diner, undefined, 10);
    expect((await tus(community, diner, 'POST', null, { 'upload-length': 10 })).statusCode).toBe(
      429,
    );
  });
});

test('unfinished uploads expire after a day, and unattached photos after a week', async () => {
  const id = await sendBytes(community, ana, pdfOf(50), 100);
  const path = await upload(community, ana);

  community.setTime(addHours(new Date(), 25));
  expect((await tus(community, ana, 'HEAD', id)).statusCode).toBe(404);
  await community.runJob('sweep-media');
  expect(await partsOf(id)).toEqual([]);
  expect((await fetchMedia(community, path)).statusCode).toBe(200);

  community.setTime(addHours(new Date(), 7 * 24 + 1));
  expect((await fetchMedia(community, path)).statusCode).toBe(404);
  await community.runJob('sweep-media');
  expect(await storedKeys(community)).toEqual([]);
});
