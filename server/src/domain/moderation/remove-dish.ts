import { eq } from 'drizzle-orm';
import { only } from '../../platform/db/database';
import { lockRows } from '../../platform/db/locks';
import { dishes, posts, ratings, reviews, venues } from '../../platform/db/schema';
import type { Transaction } from '../../platform/transact';
import { recounting, type Scope } from '../counters/recount';
import { detachMedia } from '../media/attach';
import { notify } from '../notifications/notify';
import { reversePointsOf } from '../points/ledger';

/** Deletes a dish with its votes, reviews and their points, and tells all who lose one but `byId`. */
export async function removeDish(
  transaction: Transaction,
  id: string,
  byId?: string,
): Promise<void> {
  const { db, changedVenues } = transaction;
  const { venueId, name } = only(await db.select().from(dishes).where(eq(dishes.id, id)));
  await lockRows(db, venues, [venueId]);
  await lockRows(db, dishes, [id]);
  const on = (
    table: typeof ratings | typeof reviews | typeof posts,
  ): Promise<{ id: string; authorId: string }[]> =>
    db.select({ id: table.id, authorId: table.authorId }).from(table).where(eq(table.dishId, id));
  const verdicts = [...(await on(ratings)), ...(await on(reviews))];
  const postIds = (await on(posts)).map((post) => post.id);
  await lockRows(db, posts, postIds);
  await reversePointsOf(transaction, verdicts);
  await detachMedia(transaction, { dishId: id });
  const scope: Scope = [ratings, reviews].map((table) => [table, eq(table.dishId, id)]);
  await recounting(transaction, scope, () => db.delete(dishes).where(eq(dishes.id, id)));
  changedVenues.add(venueId);
  const losers = verdicts.map(({ authorId }) => authorId).filter((authorId) => authorId !== byId);
  const about = { subject: 'dish', venueId, quote: name } as const;
  await notify(transaction, losers, { ...about, type: 'moderation', detail: 'dish_removed' });
}
