import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eq, inArray } from 'drizzle-orm';
import { erase, withdraw } from '../account/deletion';
import { lockPerson } from '../auth/people';
import { posts, ratings, recommendations, reviews, users, venues } from '../db/schema';
import { transact } from '../db/transact';
import { recounting, type Scope } from '../figures/recount';
import { sweepMedia } from '../media/sweep';
import type { Services } from '../services';
import type { FastifyInstance } from 'fastify';
import { VENUE_NAMES } from './menus';

/** The story moves on this far with each venue, so that points gather under the daily cap. */
const STEP_MS = 10 * 3600 * 1000;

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

/** Loads the sample into a community that nobody has used yet, and prints its sign-ins. */
export async function offerSample(
  services: Services,
  buildApp: (services: Services) => Promise<FastifyInstance>,
): Promise<void> {
  const { db, settings } = services;
  if (settings.inMemory || !existsSync(recordPath(services))) {
    const unused =
      (await db.$count(users, eq(users.sample, false))) === 0 &&
      (await db.$count(venues, eq(venues.sample, false))) === 0;
    if (!unused) return;
    console.log('Writing the made-up sample community…');
    // An earlier start may have been stopped halfway.
    await removeSample(services);
    let time = services.clock().getTime() - STEP_MS * Object.values(VENUE_NAMES).flat().length;
    const past: Services = {
      ...services,
      settings: { ...settings, rateLimits: false },
      venueListeners: new Set(),
      clock: () => new Date(time),
    };
    const app = await buildApp(past);
    const { tellStory } = await import('./story');
    const signIns = await tellStory(app, past, () => {
      time += STEP_MS;
    }).finally(() => app.close());
    await recordSample(
      services,
      ['Sample sign-ins (made up, in Lisbon):', ...signIns].join('\n  '),
    );
  }
  const record = await readFile(recordPath(services), 'utf8');
  if (record) console.log(record);
}
