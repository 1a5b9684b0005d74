import { inArray } from 'drizzle-orm';
import { lockRows } from '../../platform/db/locks';
import { dishes, posts, ratings, reviews, venues } from '../../platform/db/schema';
import type { Transaction } from '../../platform/transact';
import { recounting, type Scope } from '../counters/recount';
import { detachMedia } from '../media/attach';
import { notify } from '../notifications/notify';
import { reversePointsOf } from '../points/ledger';

/** Deletes dishes with their votes, reviews and points, and tells all who lose one but `byId`. */
export async function removeDishes(
  transaction: Transaction,
  ids: string[],
  byId?: string,
): Promise<void> {
  const { db } = transaction;
  const which = inArray(dishes.id, ids);
  const removed = await db.select().from(dishes).where(which);
  const venueIds = removed.map(({ venueId }) => venueId);
  await lockRows(db, venues, venueIds);
  await lockRows(db, dishes, ids);
  const onThem = (
    table: typeof ratings | typeof reviews | typeof posts,
  ): Promise<{ id: string; authorId: string; dishId: string | null }[]> =>
    db
      .select({ id: table.id, authorId: table.authorId, dishId: table.dishId })
      .from(table)
      .where(inArray(table.dishId, ids));
  const postIds = (await onThem(posts)).map(({ id }) => id);
  await lockRows(db, posts, postIds);
  const votes = await onThem(ratings);
  await reversePointsOf(transaction, [...votes, ...(await onThem(reviews))]);
  for (const { id, venueId, name, photoPath } of removed) {
    if (photoPath) await detachMedia(transaction, { dishId: id });
    const losers = votes.flatMap(({ dishId, authorId }) =>
      dishId === id && authorId !== byId ? authorId : [],
    );
    if (losers.length === 0) continue;
    const about = { subject: 'dish', venueId, quote: name } as const;
    await notify(transaction, losers, { ...about, type: 'moderation', detail: 'dish_removed' });
  }
  const scope: Scope = [ratings, reviews].map((table) => [table, inArray(table.dishId, ids)]);
  await recounting(transaction, scope, () => db.delete(dishes).where(which));
}
