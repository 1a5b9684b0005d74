import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { millisecondsInDay } from 'date-fns/constants';
import { eq, sql } from 'drizzle-orm';
import { buildApp } from '../../../server/src/app';
import { users, venues } from '../../../server/src/platform/db/schema';
import { removeSample } from '../../../server/src/features/sample';
import type { Services } from '../../../server/src/platform/services';
import { readVariables, toggle } from '../../../server/src/platform/settings';

/** The embedded database syncs to disk once at the end, since half a sample is of no use. */
async function unsynced<Result>(
  { db, settings }: Services,
  work: () => Promise<Result>,
): Promise<Result> {
  if (settings.databaseUrl) return work();
  await db.execute(sql`set synchronous_commit = off`);
  const result = await work().finally(() => db.execute(sql`reset synchronous_commit`));
  await db.execute(sql`checkpoint`);
  return result;
}

/** Tells the story to a server of its own, whose clock is set back. */
async function writeSample(services: Services): Promise<string[]> {
  const now = services.clock().getTime();
  let time = now;
  const past: Services = {
    ...services,
    settings: { ...services.settings, rateLimits: false },
    venueListeners: new Set(),
    clock: () => new Date(time),
  };
  const app = await buildApp(past);
  // Nobody reads this server's ranking, so it need not follow each write.
  past.venueListeners.clear();
  const { tellStory } = await import('./story');
  return tellStory(app, past, (days) => {
    time = now - days * millisecondsInDay;
  }).finally(() => app.close());
}

/** Loads the sample into a community that nobody has used yet, and prints its sign-ins. */
export async function offerSample(services: Services, variables: NodeJS.ProcessEnv): Promise<void> {
  const { db, settings } = services;
  const wanted = readVariables({ SAMPLE_DATA: toggle }, variables).SAMPLE_DATA;
  if (!wanted || settings.mode === 'production') return;

  // That this file exists means that the sample is not to be loaded again.
  const record = join(settings.dataDir, 'sample-sign-ins.txt');
  if (!existsSync(record)) {
    const unused =
      (await db.$count(users, eq(users.sample, false))) === 0 &&
      (await db.$count(venues, eq(venues.sample, false))) === 0;
    if (!unused) return;
    console.log('Writing the made-up sample community…');
    // An earlier start may have been stopped halfway.
    await removeSample(services);
    const signIns = await unsynced(services, () => writeSample(services));
    const text = ['Sample sign-ins (made up, in Lisbon):', ...signIns].join('\n  ');
    await mkdir(settings.dataDir, { recursive: true });
    await writeFile(record, text, { mode: 0o600 });
  }
  if (await db.$count(users, eq(users.sample, true))) console.log(await readFile(record, 'utf8'));
}
