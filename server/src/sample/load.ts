import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { millisecondsInDay } from 'date-fns/constants';
import { eq, inArray, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { erase, withdraw } from '../account/deletion';
import { lockPerson } from '../auth/people';
import { posts, ratings, recommendations, reviews, users, venues } from '../db/schema';
import { transact } from '../db/transact';
import { recounting, type Scope } from '../figures/recount';
import { sweepMedia } from '../media/sweep';
import type { Services } from '../services';

/** Holds the sign-ins. That it exists means that the sample is not to be loaded again. */
function recordPath({ settings }: Services): string {
  return join(settings.dataDir, 'sample-sign-ins.txt');
}

export async function recordSample(services: Services, text: string): Promise<void> {
  await mkdir(services.settings.dataDir, { recursive: true });
  await writeFile(recordPath(services), text, { mode: 0o600 });
}

/** Removes the made-up diners and venues, with whatever anyone wrote about those venues. */
export async function removeSample(services: Services): Promise<void> {
  await transact(services, async (transaction) => {
    const { db } = transaction;
    const members = await db.select({ id: users.id }).from(users).where(eq(users.sample, true));
    for (const { id } of members) {
      await lockPerson(db, id);
      await withdraw(transaction, id);
      await erase(transaction, id);
    }
    const places = await db.select({ id: venues.id }).from(venues).where(eq(venues.sample, true));
    const ids = places.map(({ id }) => id);
    const tables = [ratings, reviews, posts, recommendations];
    const scope: Scope = tables.map((table) => [table, inArray(table.venueId, ids)]);
    await recounting(transaction, scope, () => db.delete(venues).where(inArray(venues.id, ids)));
    for (const id of ids) transaction.changedVenues.add(id);
  });
  await sweepMedia(services);
}

type BuildApp = (services: Services) => Promise<FastifyInstance>;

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
async function writeSample(services: Services, buildApp: BuildApp): Promise<string[]> {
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
export async function offerSample(services: Services, buildApp: BuildApp): Promise<void> {
  const { db, settings } = services;
  if (settings.inMemory || !existsSync(recordPath(services))) {
    const unused =
      (await db.$count(users, eq(users.sample, false))) === 0 &&
      (await db.$count(venues, eq(venues.sample, false))) === 0;
    if (!unused) return;
    console.log('Writing the made-up sample community…');
    // An earlier start may have been stopped halfway.
    await removeSample(services);
    const signIns = await unsynced(services, () => writeSample(services, buildApp));
    await recordSample(
      services,
      ['Sample sign-ins (made up, in Lisbon):', ...signIns].join('\n  '),
    );
  }
  const record = await readFile(recordPath(services), 'utf8');
  if (record) console.log(record);
}
