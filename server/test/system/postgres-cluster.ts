import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePorts } from '../support/free-port';

const run = promisify(execFile);

/** The folder of `initdb` and `pg_ctl`. */
export const postgresBin = process.env.TEST_POSTGRES_BIN;

/** PostgreSQL does not run as root. */
async function account() {
  if (process.getuid?.() !== 0) return null;
  const id = async (flag) => Number((await run('id', [flag, 'postgres'])).stdout);
  return { uid: await id('-u'), gid: await id('-g') };
}

/** A PostgreSQL for one test alone, so that the test may crash it. */
export async function startCluster() {
  const folder = await mkdtemp(join(tmpdir(), 'food-postgres-'));
  const user = await account();
  if (user) await chown(folder, user.uid, user.gid);
  const tool = (name, ...words) =>
    run(join(postgresBin, name), ['-D', folder, ...words], { ...user, cwd: folder });

  const [port] = await freePorts();
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=''`;
  const start = () =>
    tool('pg_ctl', 'start', '-t', '300', '-l', join(folder, 'log'), '-o', options);
  await tool('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    /** `immediate` is a crash; `fast` is an operator's restart. */
    stop: (mode) => tool('pg_ctl', 'stop', '-t', '300', '-m', mode),
    async remove() {
      await Promise.allSettled([tool('pg_ctl', 'stop', '-m', 'immediate')]);
      await rm(folder, { recursive: true, force: true });
    },
  };
}
