import { join } from 'node:path';
import { api } from '@food/core';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { rowsOf } from '../../src/platform/db/database';
import { MIGRATIONS } from '../../src/platform/db/migrations';
import { postgresUrl } from '../support/database';
import { runAdmin, runExecutable } from '../support/executable';
import { httpClient, signUpAt } from '../support/http-client';
import { addDish, addVenue, LISBON } from '../support/places';
import { plainJpeg } from '../support/posts';
import { review } from '../support/reviews';
import { gatherCrowd, storedFacts } from './crowd';
import { dataForTest, expectSound, inspect, serverForTest } from './running';
import { startSeaweed, weed } from './seaweed';

const twoServers = (settings) => Promise.all([serverForTest(settings), serverForTest(settings)]);

describe.runIf(postgresUrl)('two servers on one PostgreSQL', () => {
  test('migrate it once when they start together, and rank alike', async () => {
    const settings = await dataForTest(true);
    const [first, second] = await twoServers(settings);
    const applied = await inspect(settings, ({ db }) =>
      rowsOf(db, sql`select hash from drizzle.__drizzle_migrations`),
    );
    expect(applied).toHaveLength(readMigrationFiles(MIGRATIONS).length);

    const diner = await signUpAt(first.url, { taste: [5, 5, 5, 5, 5, 5] });
    const ranking = async ({ url }) => {
      const query = { cityId: LISBON.id };
      const { items } = await httpClient(url, diner.token).call(api.forYou, { query });
      return items.map(({ name, match }) => `${name} ${match.percent}`);
    };
    const dish = await addDish(diner, await addVenue(diner, { name: 'Tasted' }));
    await addVenue(diner, { name: 'Pizzeria', cuisines: ['italian'] });
    for (const server of [first, second, first]) {
      await review(await signUpAt(server.url), dish, { tags: [3, 3, 3, 3, 3, 3] });
    }
    for (const server of [first, second]) {
      await expect
        .poll(() => ranking(server), { timeout: 20_000 })
        .toEqual(['Tasted 72', 'Pizzeria 40']);
    }
  });
});

describe.runIf(postgresUrl).each(['a shared folder', ...(weed ? ['S3'] : [])])(
  'with media in %s',
  (store) => {
    let seaweed;
    beforeAll(async () => {
      if (store === 'S3') seaweed = await startSeaweed();
    }, 300_000);
    afterAll(() => seaweed?.stop());
    const emptyData = async () => dataForTest(true, await seaweed?.createBucket());

    test('an upload begun on a server that dies resumes on another', async () => {
      const [first, second] = await twoServers(await emptyData());
      const { token } = await signUpAt(first.url);
      const [before, after] = [httpClient(first.url, token), httpClient(second.url, token)];
      const bytes = await plainJpeg(900, 600);
      const half = bytes.length >> 1;

      const uploadId = await before.beginUpload(bytes.length);
      await before.sendChunk(uploadId, 0, bytes.subarray(0, half));
      await first.stop('SIGKILL');
      expect(await after.uploadOffset(uploadId)).toBe(half);
      await after.sendChunk(uploadId, half, bytes.subarray(half));

      const { path } = await after.call(api.createMedia, { body: { uploadId, purpose: 'photo' } });
      const served = await fetch(`${second.url}/v1/media/${path}?size=full`);
      expect(await sharp(await served.arrayBuffer()).metadata()).toMatchObject({
        width: 900,
        height: 600,
      });
    });

    test('a backup of the stopped embedded database restores into PostgreSQL', async () => {
      const source = await dataForTest(false);
      const file = join(source.DATA_DIR, 'backup.tar.gz');
      const server = await serverForTest(source);
      const crowd = await gatherCrowd([server.url], 10);
      await crowd.workThrough((moreWrites) => moreWrites(100));
      expect(await runExecutable(source, ['backup', file])).toEqual({
        code: 1,
        output: expect.stringContaining('Stop the server first'),
      });
      await server.stop();
      await runAdmin(source, ['backup', file]);

      const target = await emptyData();
      await runAdmin(target, ['restore', file]);
      expect(await inspect(target, storedFacts)).toEqual(crowd.facts());
      expect(await expectSound(target)).toBeGreaterThan(0);
    });

    test('a backup of PostgreSQL under writes restores whole', async () => {
      const source = await emptyData();
      const file = join(source.DATA_DIR, 'backup.tar.gz');
      const crowd = await gatherCrowd([(await serverForTest(source)).url], 10);
      let comments;
      await crowd.workThrough(async (moreWrites) => {
        await moreWrites(100);
        comments = crowd.facts().filter((fact) => fact.includes(' comment '));
        await runAdmin(source, ['backup', file]);
      });

      const target = await emptyData();
      await runAdmin(target, ['restore', file]);
      expect(await inspect(target, storedFacts)).toEqual(expect.arrayContaining(comments));
      expect(await expectSound(target)).toBeGreaterThan(0);
    });
  },
);
