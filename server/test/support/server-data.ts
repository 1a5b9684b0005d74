import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase, postgresUrl } from './database';

/** Settings for a server on empty data or a copy of `template`, on the tests' PostgreSQL or embedded. */
export async function createData(onPostgres = Boolean(postgresUrl), template = undefined) {
  const folder = await mkdtemp(join(tmpdir(), 'food-data-'));
  const database = onPostgres ? await createDatabase(template?.databaseName) : null;
  if (template) await cp(template.settings.DATA_DIR, folder, { recursive: true });
  return {
    databaseName: database?.name,
    settings: {
      DATA_DIR: folder,
      DATABASE_URL: database?.url,
      RATE_LIMITS: 'off',
    },
    async remove() {
      await database?.drop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
