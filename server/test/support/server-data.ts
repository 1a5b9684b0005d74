import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase, postgresUrl } from './database';

/** Settings for a server on empty data: on the tests' PostgreSQL if there is one, or embedded. */
export async function createData(onPostgres = Boolean(postgresUrl)) {
  const folder = await mkdtemp(join(tmpdir(), 'food-data-'));
  const database = onPostgres ? await createDatabase() : null;
  return {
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
