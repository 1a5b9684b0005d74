import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { api } from '@food/core';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { restore } from '../../src/features/backup/restore';
import { lastingTables } from '../../src/features/backup/tables';
import { rowsOf } from '../../src/platform/db/database';
import { MIGRATIONS } from '../../src/platform/db/migrations';
import { openCommunity, sharedCommunity } from '../support/community';
import { postgresUrl } from '../support/database';
import { addList, saveTo, wantToTry } from '../support/lists';
import { addDish, addVenue } from '../support/places';
import { addPost, sendBytes, storedKeys } from '../support/posts';
import { review } from '../support/reviews';

const folder = mkdtempSync(join(tmpdir(), 'food-backup-'));
const file = join(folder, 'backup.tar.gz');
afterAll(() => rmSync(folder, { recursive: true }));

const source = sharedCommunity();
const target = sharedCommunity();
let ana;
let venue;
let sourceKeys;

/** Every row in the database's own text form, which the backup does not use. */
async function contentsOf({ db }) {
  const contents = {};
  for (const { name } of await lastingTables(db)) {
    const rows = await rowsOf(db, sql`select t::text as row from ${sql.identifier(name)} t`);
    contents[name] = rows.map(({ row }) => row).sort();
  }
  return contents;
}

function constraintsOf({ db }) {
  return rowsOf(
    db,
    sql`select conname, pg_get_constraintdef(oid) from pg_constraint where contype = 'f' order by 1, 2`,
  );
}

async function emptyCommunity() {
  const community = await openCommunity();
  onTestFinished(() => community.close());
  return community;
}

beforeAll(async () => {
  ana = await source.diner();
  venue = await addVenue(ana, { name: '駅前ラーメン "Ben\'s" \\ Phở' });
  const text = 'Line one\nline two\u2028👨‍👩‍👧‍👦 \\n {"a": null} \'; --';
  await review(ana, await addDish(ana, venue), { text, tags: [0, 1, 2, 3, 4, 5] });
  await addPost(source, ana, venue.id);
  for (const list of [wantToTry, await addList(ana)]) {
    await saveTo(ana, list, venue, { note: text });
  }
  sourceKeys = await storedKeys(source);
  await sendBytes(source, ana, Buffer.from('half'), 8);
  await source.admin('backup', file);
});

describe('backup', () => {
  test('is private, and never replaces a file', async () => {
    expect(statSync(file).mode & 0o077).toBe(0);
    await expect(source.admin('backup', file)).rejects.toThrow('exists already');
    await expect(source.admin('backup', join(folder, 'no/such'))).rejects.toThrow('no such file');
  });

  test.runIf(postgresUrl)('keeps the photos of a post that is deleted meanwhile', async () => {
    const community = await emptyCommunity();
    const diner = await community.diner();
    const post = await addPost(community, diner, (await addVenue(diner)).id);
    const keys = await storedKeys(community);
    const { media } = community.services;
    const list = media.list;
    media.list = async function* () {
      media.list = list;
      await diner.call(api.deletePost, { params: { id: post.id } });
      yield* list();
    };
    await community.admin('backup', join(folder, 'busy.tar.gz'));

    const restored = await emptyCommunity();
    await restored.admin('restore', join(folder, 'busy.tar.gz'));
    expect(await storedKeys(restored)).toEqual(keys);
    await community.runJob('sweep-media');
    expect(await storedKeys(community)).toEqual([]);
  });
});

describe('restore', () => {
  const flipped = (bytes) => bytes.map((byte, at) => (at === bytes.length - 6 ? ~byte : byte));

  test.each([
    ['cut short', (bytes) => bytes.subarray(0, bytes.length - 40)],
    ['failing its checksum', flipped],
    ['empty', () => ''],
    ['not an archive', () => 'hello'],
    ['some other archive', () => gzipSync(Buffer.alloc(1024))],
  ])('refuses a file that is %s, and changes nothing', async (_, spoil) => {
    const spoilt = join(folder, 'spoilt');
    writeFileSync(spoilt, spoil(readFileSync(file)));
    await expect(target.admin('restore', spoilt)).rejects.toThrow('is damaged or cut short');
    expect(Object.values(await contentsOf(target)).flat()).toEqual([]);
    expect(await storedKeys(target)).toEqual([]);
  });

  test('names a missing file, a newer version and a media store in use', async () => {
    await expect(target.admin('restore', join(folder, 'none'))).rejects.toThrow('Cannot read');
    await expect(restore(target.services, file, [])).rejects.toThrow('newer version');
    await target.services.media.put('photos/other', Buffer.from('x'));
    await expect(target.admin('restore', file)).rejects.toThrow('media store is not empty');
    expect(await storedKeys(target)).toEqual(['photos/other']);
    await target.services.media.remove(['photos/other']);
  });

  test('gives the same rows, keys and files, and then refuses a second time', async () => {
    await target.admin('restore', file);
    expect(await contentsOf(target)).toEqual(await contentsOf(source));
    expect(await constraintsOf(target)).toEqual(await constraintsOf(source));
    expect(await storedKeys(target)).toEqual(sourceKeys);
    await expect(target.admin('restore', file)).rejects.toThrow('database is not empty');
    expect(await storedKeys(target)).toEqual(sourceKeys);
  });

  test('runs the migrations that came after the backup over its rows', async () => {
    const later = {
      folderMillis: Number.MAX_SAFE_INTEGER,
      sql: ['alter table venues rename name to title', 'update venues set title = title || 2'],
    };
    const { db, services } = await emptyCommunity();
    for (const statement of later.sql) await db.execute(sql.raw(statement));
    await restore(services, file, [...readMigrationFiles(MIGRATIONS), later]);
    expect(await rowsOf(db, sql`select title from venues`)).toEqual([{ title: `${venue.name}2` }]);
  });
});
