import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { openInMemory, openOnDisk } from '../../src/platform/db/embedded';

const folder = fs.mkdtempSync(join(tmpdir(), 'food-embedded-'));
afterAll(() => fs.rmSync(folder, { recursive: true, force: true }));

describe('the embedded database', () => {
  test('recovers from a first start that was cut short', async () => {
    fs.mkdirSync(join(folder, 'postgres'));
    fs.writeFileSync(join(folder, 'postgres', 'PG_VERSION'), '19\n');
    fs.writeFileSync(join(folder, 'unfinished'), '');

    const { client, close } = await openOnDisk(folder);
    const { rows } = await client.query(
      `select 7::int8 as big, 2.5::numeric as exact, current_setting('timezone') as zone`,
    );
    await close();
    expect(rows).toEqual([{ big: 7, exact: 2.5, zone: 'UTC' }]);
  });

  test('syncs its log to the disk before a commit returns', async () => {
    const { client, close } = await openOnDisk(folder);
    await client.exec('create table notes (text text)');
    const fsync = vi.spyOn(fs, 'fsyncSync');
    await client.query(`insert into notes values ('synced')`);
    const synced = fsync.mock.calls.map(([descriptor]) => fs.fstatSync(descriptor).ino);
    fsync.mockRestore();
    const log = join(folder, 'postgres', 'pg_wal');
    const segments = fs.readdirSync(log).map((name) => fs.statSync(join(log, name)).ino);
    await close();
    expect(synced.filter((file) => segments.includes(file))).not.toEqual([]);
  });

  test('plans a repeated query once, and carries on after one that fails', async () => {
    const { client, close } = await openInMemory();
    const share = (among, on = client) => on.query('select 12 / $1::int as share', [among]);
    const answers = await Promise.all([share(2), share(0).catch(({ code }) => code), share(null)]);
    const failing = client.transaction(async (open) => {
      answers.push(await share(3, open), await share(0, open).catch(({ code }) => code));
      await share(1, open);
    });
    await expect(failing).rejects.toMatchObject({ code: '25P02' });
    await expect(client.query('selec')).rejects.toMatchObject({ code: '42601' });
    answers.push(await share(4));
    const kept = await client.query(
      `select count(*) from pg_prepared_statements where statement like 'select 12%'`,
    );
    await close();
    const shares = answers.map((answer) => (answer.rows ? answer.rows[0].share : answer));
    expect(shares).toEqual([6, '22012', null, 4, '22012', 3]);
    expect(kept.rows).toEqual([{ count: 1 }]);
  });

  test('keeps a query out of a transaction that is open', async () => {
    const { client, close } = await openInMemory();
    await client.exec('create table notes (text text)');
    let outside;
    const undone = client.transaction(async (open) => {
      await open.query(`insert into notes values ('inside')`);
      outside = client.query(`insert into notes values ('outside')`);
      await open.query('select 1');
      throw new Error('undo');
    });
    await expect(undone).rejects.toThrow('undo');
    await outside;
    const { rows } = await client.query('select text from notes');
    await close();
    expect(rows).toEqual([{ text: 'outside' }]);
  });

  test('refuses a second process, and opens with every commit once the first is killed', async () => {
    const source = new URL('../../src/platform/db/embedded.ts', import.meta.url).href;
    const program = `
      const { openOnDisk } = await import(${JSON.stringify(source)});
      const { client } = await openOnDisk(process.argv[1]);
      await client.exec('create table kept as select 42 as answer');
      console.log('committed');
      setInterval(() => {}, 1000);`;
    const first = spawn(
      process.execPath,
      ['--import', 'tsx', '--input-type=module', '-e', program, folder],
      { stdio: ['ignore', 'pipe', 'inherit'] },
    );
    try {
      await once(first.stdout, 'data');
      await expect(openOnDisk(folder)).rejects.toThrow(/Stop the server first/);
    } finally {
      first.kill('SIGKILL');
      await once(first, 'exit');
    }

    const { client, close } = await openOnDisk(folder);
    const { rows } = await client.query('select answer from kept');
    await close();
    expect(rows).toEqual([{ answer: 42 }]);
  });
});
