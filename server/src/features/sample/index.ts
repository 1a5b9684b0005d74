import { eq, inArray } from 'drizzle-orm';
import { erase, withdraw } from '../account/deletion';
import { lockPerson } from '../../domain/people/people';
import {
  posts,
  ratings,
  recommendations,
  reviews,
  streetTiles,
  users,
  venues,
} from '../../platform/db/schema';
import { transact } from '../../platform/transact';
import type { Feature } from '../../http/feature';
import { recounting, type Scope } from '../../domain/counters/recount';
import { sweepMedia } from '../../domain/media/sweep';
import type { Services } from '../../platform/services';

/** Removes the diners and venues that are marked as made up, with all that is about those venues. */
export async function removeSample(services: Services): Promise<void> {
  await transact(
    services,
    async (transaction) => {
      const { db } = transaction;
      const members = await db.select({ id: users.id }).from(users).where(eq(users.sample, true));
      for (const { id } of members) {
        await lockPerson(db, id);
        await withdraw(transaction, id);
        await erase(transaction, id);
      }
      await db.delete(streetTiles).where(eq(streetTiles.sample, true));
      const places = await db.select({ id: venues.id }).from(venues).where(eq(venues.sample, true));
      const ids = places.map(({ id }) => id);
      const tables = [ratings, reviews, posts, recommendations];
      const scope: Scope = tables.map((table) => [table, inArray(table.venueId, ids)]);
      await recounting(transaction, scope, () => db.delete(venues).where(inArray(venues.id, ids)));
    },
    { patient: true },
  );
  await sweepMedia(services);
}

export const sampleFeature: Feature = {
  commands: [
    {
      name: 'remove-sample',
      summary: 'Remove the made-up diners and venues, and all that was written about those venues',
      run: async (services, _, print) => {
        await removeSample(services);
        print('The sample community is removed.');
      },
    },
  ],
};
