import { and, eq, or, type SQL } from 'drizzle-orm';
import { lockRows } from '../../platform/db/locks';
import { endedFollows, follows, users } from '../../platform/db/schema';
import type { Transaction } from '../../platform/transact';
import { recounting } from '../../domain/counters/recount';
import { notify } from '../../domain/notifications/notify';

function pair(
  table: typeof follows | typeof endedFollows,
  followerId: string,
  followeeId: string,
): SQL | undefined {
  return and(eq(table.followerId, followerId), eq(table.followeeId, followeeId));
}

/** Only a pair's first follow is news: a later one takes up the first one's time, in silence. */
export async function startFollow(
  transaction: Transaction,
  followerId: string,
  followeeId: string,
): Promise<void> {
  const { db, now } = transaction;
  const [earlier] = await db
    .delete(endedFollows)
    .where(pair(endedFollows, followerId, followeeId))
    .returning();
  const added = await recounting(
    transaction,
    [[follows, pair(follows, followerId, followeeId)]],
    () =>
      db
        .insert(follows)
        .values(earlier ?? { followerId, followeeId, createdAt: now })
        .onConflictDoNothing()
        .returning(),
  );
  if (added.length > 0 && !earlier) {
    await notify(transaction, [followeeId], { type: 'follow', actorId: followerId });
  }
}

async function endFollows(transaction: Transaction, which: SQL | undefined): Promise<void> {
  const { db } = transaction;
  const ended = await recounting(transaction, [[follows, which]], () =>
    db.delete(follows).where(which).returning(),
  );
  if (ended.length > 0) await db.insert(endedFollows).values(ended);
}

export function endFollow(
  transaction: Transaction,
  followerId: string,
  followeeId: string,
): Promise<void> {
  return endFollows(transaction, pair(follows, followerId, followeeId));
}

/** For a block. Holding both locks, it cannot miss a follow that is being made just now. */
export async function endFollowsBetween(
  transaction: Transaction,
  oneId: string,
  otherId: string,
): Promise<void> {
  await lockRows(transaction.db, users, [oneId, otherId]);
  await endFollows(transaction, or(pair(follows, oneId, otherId), pair(follows, otherId, oneId)));
}
