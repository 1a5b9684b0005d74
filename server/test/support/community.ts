import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api, fromValues } from '@food/core';
import { afterAll, beforeAll } from 'vitest';
import { buildApp } from '../../src/app';
import { features } from '../../src/features';
import { localClient } from '../../src/http/local-client';
import { openServices } from '../../src/services';
import { readSettings } from '../../src/settings';
import { createDatabase, postgresUrl } from './database';

export const PASSWORD = 'correct horse battery';

/** The real server on an empty database, with a clock that tests can set. */
export async function openCommunity(variables = {}) {
  const database = postgresUrl ? await createDatabase() : null;
  const dataDir = await mkdtemp(join(tmpdir(), 'community-'));
  const settings = readSettings({
    DATA_DIR: dataDir,
    DATABASE_URL: database?.url,
    RATE_LIMITS: 'off',
    ...variables,
  });
  let setTime = null;
  const services = await openServices({ ...settings, inMemory: true }, () => setTime ?? new Date());
  const app = await buildApp(services);
  const stranger = localClient(app);
  let dinerCount = 0;

  return {
    app,
    services,
    db: services.db,
    stranger,
    /** Stops the clock at a time; `null` lets it run again. */
    setTime(time) {
      setTime = time === null ? null : new Date(time);
    },
    /** A signed-in diner. `taste` is six values, or `null` for one who has not set it. */
    async diner({ taste = [3, 3, 3, 3, 3, 3], cuisines = ['thai'], dietary = [], ...given } = {}) {
      dinerCount += 1;
      const handle = given.handle ?? `diner_${dinerCount}`;
      const body = {
        handle,
        email: `${handle}@example.com`,
        password: PASSWORD,
        displayName: `Diner ${dinerCount}`,
        timeZone: 'UTC',
        ...given,
      };
      const { token, user } = await stranger.call(api.signUp, { body });
      const client = localClient(app, token);
      if (taste) {
        await client.call(api.saveTaste, { body: { ...fromValues(taste), cuisines, dietary } });
      }
      return { ...client, id: user.id, handle: user.handle, email: user.email };
    },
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
