import { hash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { Agent, createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { api } from '@food/core';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { localClient } from '../../../dev/src/local-client';
import { buildApp } from '../../src/app';
import { heavyLane } from '../../src/features/media/turns';
import { openServices } from '../../src/platform/services';
import { s3Store } from '../../src/platform/storage/s3-store';
import { sharedCommunity } from '../support/community';
import { postgresUrl } from '../support/database';
import { addVenue } from '../support/places';
import { plainJpeg, sendBytes, upload } from '../support/posts';
import { startProxy } from '../support/proxy';

const community = sharedCommunity();

test.each([1000, 5_000_000])(
  'a full disk under %i bytes is a logged 507, and the same connection goes on',
  async (length) => {
    const { services } = community;
    const diner = await community.diner();
    const id = await sendBytes(community, diner, undefined, length);
    const app = await buildApp(services);
    const origin = await app.listen({ host: '127.0.0.1', port: 0 });
    const agent = new Agent({ keepAlive: true, maxSockets: 1 });
    const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    const put = vi.spyOn(services.media, 'put').mockRejectedValueOnce(full);
    const logged = vi.spyOn(services, 'logFault').mockReturnValue();
    onTestFinished(async () => {
      put.mockRestore();
      logged.mockRestore();
      agent.destroy();
      await app.close();
    });
    const headers = {
      authorization: `Bearer ${diner.token}`,
      'tus-resumable': '1.0.0',
      'upload-offset': 0,
      'content-type': 'application/offset+octet-stream',
    };
    const send = async () => {
      const sending = request(`${origin}/v1/uploads/${id}`, { method: 'PATCH', headers, agent });
      const [response] = await once(sending.end(randomBytes(length)), 'response');
      return [response.statusCode, await text(response)];
    };
    expect(await send()).toEqual([507, expect.stringContaining('storage_full')]);
    expect(logged).toHaveBeenCalledWith(full);
    expect(await send()).toEqual([204, '']);
  },
);

test("one account's heavy photos hold up no light one, and take turns with another's", async () => {
  const [ana, ben] = [await community.diner(), await community.diner()];
  const create = { width: 3000, height: 2400, channels: 3, background: 'red' };
  const heavy = await sharp({ create }).png({ progressive: true, compressionLevel: 1 }).toBuffer();
  let open;
  const blocked = heavyLane(() => new Promise((resolve) => (open = resolve)));
  onTestFinished(() => open());
  const order = [];
  const finish = async (diner, name) => {
    const body = { uploadId: await sendBytes(community, diner, heavy), purpose: 'photo' };
    return { done: diner.call(api.createMedia, { body }).then(() => order.push(name)) };
  };
  const jobs = [await finish(ana, 'ana'), await finish(ana, 'ana')];
  await upload(community, ben, { bytes: await plainJpeg(2048, 1536) });
  jobs.push(await finish(ben, 'ben'));
  await expect.poll(() => heavyLane.pendingCount, { timeout: 20_000 }).toBe(2);
  open();
  await Promise.all([blocked, ...jobs.map(({ done }) => done)]);
  expect(order).toEqual(['ana', 'ben', 'ana']);
});

test('a deletion from S3 carries the signed MD5 of its body', async () => {
  let seen;
  const store = createServer(async (incoming, response) => {
    seen = { headers: incoming.headers, body: await text(incoming) };
    response.writeHead(200, { connection: 'close' }).end('<DeleteResult/>');
  });
  await once(store.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void store.close());
  await s3Store({
    endpoint: `http://127.0.0.1:${store.address().port}`,
    region: 'us-east-1',
    bucket: 'media',
    accessKeyId: 'test',
    secretAccessKey: 'test',
  }).remove(['photos/ab/one']);
  expect(seen.body).toContain('photos/ab/one');
  expect(seen.headers['content-md5']).toBe(hash('md5', seen.body, 'base64'));
  expect(seen.headers.authorization).toContain('content-md5');
});

test.runIf(postgresUrl)(
  'a silent database is a 503, and the ranking follows again after',
  async () => {
    const { settings } = community.services;
    const proxy = await startProxy(settings.databaseUrl);
    const services = await openServices({ ...settings, databaseUrl: proxy.url });
    services.logFault = () => undefined;
    const app = await buildApp(services);
    onTestFinished(() => app.close().then(services.close).finally(proxy.stop));
    const diner = await community.diner();
    const there = localClient(app, diner.token);
    const shown = await services.db.execute(
      sql`select current_setting('jit') as jit, current_setting('TimeZone') as zone`,
    );
    expect(shown.rows).toEqual([{ jit: 'off', zone: 'UTC' }]);
    await Promise.all([1, 2, 3, 4].map(() => there.call(api.getMe)));

    services.limitSilence(1000);
    proxy.goSilent();
    const [health, me] = [app.inject('/health'), there.send(api.getMe)];
    expect([(await health).statusCode, (await me).status]).toEqual([503, 503]);

    proxy.comeBack();
    const position = { lat: 41.15, lon: -8.61 };
    const { id } = await addVenue(diner, { name: 'After the silence', ...position });
    const listed = async () => (await there.send(api.forYou, { query: position })).body.items;
    await expect.poll(listed, { timeout: 25_000 }).toMatchObject([{ id }]);
  },
);
