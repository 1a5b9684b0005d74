import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect } from '../../src/platform/db/connect';
import { readSettings } from '../../src/platform/settings';
import { createDatabase, postgresUrl } from './database';

async function onPostgres() {
  const { name, url, drop } = await createDatabase();
  const connection = await connect(readSettings({ DATABASE_URL: url }));
  await connection.close();
  return { template: name, remove: drop };
}

async function embedded() {
  const folder = await mkdtemp(join(tmpdir(), 'food-template-'));
  const { db, close } = await connect({ ...readSettings({}), inMemory: {} });
  await db.execute('checkpoint');
  const dump = await db.$client.dumpDataDir('none');
  await close();
  const template = join(folder, 'database.tar');
  await writeFile(template, dump.stream());
  return { template, remove: () => rm(folder, { recursive: true }) };
}

/** Runs before all tests. Each community then starts from a copy of this migrated database. */
export default async function migrateOnce(project) {
  const { template, remove } = await (postgresUrl ? onPostgres() : embedded());
  project.provide('template', template);
  return remove;
}
