import { and, eq, inArray, sql } from 'drizzle-orm';
import { lockRows } from '../../platform/db/locks';
import { diningTables, notifications, tableSeats, tableVotes } from '../../platform/db/schema';
import type { Transaction } from '../../platform/transact';

/** Takes people off a locked table, with their votes and the news from and for them. */
export async function unseat(
  { db }: Transaction,
  tableId: string,
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) return;
  await db
    .delete(tableSeats)
    .where(and(eq(tableSeats.tableId, tableId), inArray(tableSeats.userId, userIds)));
  await db
    .delete(tableVotes)
    .where(and(eq(tableVotes.tableId, tableId), inArray(tableVotes.authorId, userIds)));
  const { userId, actorId, detail } = notifications;
  await db
    .delete(notifications)
    .where(
      and(
        eq(notifications.tableId, tableId),
        sql`(${inArray(userId, userIds)} or ${inArray(actorId, userIds)} and ${detail} <> 'chosen')`,
      ),
    );
}

/**
 * After a block between two locked people: where one is seated, the other goes if they only wait
 * or came later. Nobody is told.
 */
export async function partAtTables(
  transaction: Transaction,
  oneId: string,
  otherId: string,
): Promise<void> {
  const { db } = transaction;
  const pair = inArray(tableSeats.userId, [oneId, otherId]);
  const shared = await db
    .select({ id: tableSeats.tableId })
    .from(tableSeats)
    .where(pair)
    .groupBy(tableSeats.tableId)
    .having(sql`count(*) = 2`);
  await lockRows(
    db,
    diningTables,
    shared.map(({ id }) => id),
  );
  for (const { id } of shared) {
    const [first, second] = await db
      .select()
      .from(tableSeats)
      .where(and(eq(tableSeats.tableId, id), pair))
      .orderBy(sql`${tableSeats.state} <> 'seated'`, tableSeats.turn);
    if (first?.state === 'seated' && second) await unseat(transaction, id, [second.userId]);
  }
}
