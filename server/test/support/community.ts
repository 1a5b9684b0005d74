import { openAsBlob } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, inject } from 'vitest';
import { buildApp } from '../../src/app';
import { features } from '../../src/features';
import { localClient } from '../../../dev/src/local-client';
import { openServices } from '../../src/platform/services';
import { readSettings } from '../../src/platform/settings';
import { createDatabase, postgresUrl } from './database';
import { signUp } from './sign-up';

export { PASSWORD } from './sign-up';

/** The real server on an empty database, with a clock that tests can set. */
export async function openCommunity(variables = {}) {
  const template = inject('template');
  const database = postgresUrl ? await createDatabase(template) : null;
  const inMemory = database ? null : { dump: await openAsBlob(template) };
  const dataDir = await mkdtemp(join(tmpdir(), 'community-'));
  const settings = readSettings({
    DATA_DIR: dataDir,
    DATABASE_URL: database?.url,
    RATE_LIMITS: 'off',
    ...variables,
  });
  let setTime = null;
  const services = await openServices({ ...settings, inMemory }, () => setTime ?? new Date());
  const app = await buildApp(services);
  const stranger = localClient(app);

  return {
    app,
    services,
    db: services.db,
    stranger,
    /** Stops the clock at a time; `null` lets it run again. */
    setTime(time) {
      setTime = time === null ? null : new Date(time);
    },
    diner: (details) => signUp((token) => localClient(app, token), details),
    /** Runs an admin command, and resolves to the lines that it printed. */
    async admin(name, argument = '') {
      const lines = [];
      const commands = features.flatMap((feature) => feature.commands ?? []);
      const command = commands.find((candidate) => candidate.name === name);
      await command
        .run(services, argument, (line) => lines.push(line))
        .catch((error) => {
          throw new Error([error.message, ...lines].join('\n'), { cause: error });
        });
      return lines;
    },
    runJob(name) {
      const jobs = features.flatMap((feature) => feature.jobs ?? []);
      return jobs.find((job) => job.name === name).run(services);
    },
    async close() {
      await app.close();
      await services.close();
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

/** One community for a test file. Its stored figures are verified when the file ends. */
export function sharedCommunity(variables = {}) {
  const community = {};
  beforeAll(async () => {
    Object.assign(community, await openCommunity(variables));
  });
  afterAll(() => community.admin('verify').finally(community.close));
  return community;
}

/** Every item of a list, page by page. */
export async function allPages(client, route, input = {}, limit = 20) {
  const items = [];
  let cursor;
  do {
    const page = await client.call(route, { ...input, query: { ...input.query, limit, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
