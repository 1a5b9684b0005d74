import { subHours } from 'date-fns/subHours';
import { and, eq, gt, inArray, isNotNull, lte, sql } from 'drizzle-orm';
import { notify } from '../../domain/notifications/notify';
import { lockRows } from '../../platform/db/locks';
import { diningTables, notifications, tableSeats } from '../../platform/db/schema';
import { personVisible } from '../../platform/db/visibility';
import type { Services } from '../../platform/services';
import { transact, type Transaction } from '../../platform/transact';
import type { TableRow } from './access';

type News = 'asked' | 'invited' | 'admitted' | 'joined' | 'hosting' | 'moved' | 'chosen' | 'meal';

/** How long after a table's time, or after a later choice, people have eaten. */
const MEAL_HOURS = 2;

export function tell(
  transaction: Transaction,
  table: TableRow,
  news: News,
  actorId: string | null,
  recipientIds: string[],
): Promise<void> {
  return notify(transaction, recipientIds, {
    type: 'table',
    tableId: table.id,
    detail: news,
    quote: table.name,
    actorId,
    venueId: news === 'chosen' || news === 'meal' ? table.venueId : null,
  });
}

/** Withdraws news that no longer holds. */
export async function retract({ db }: Transaction, tableId: string, news: News[]): Promise<void> {
  await db
    .delete(notifications)
    .where(and(eq(notifications.tableId, tableId), inArray(notifications.detail, news)));
}

/** It replaces the earlier news of its kind. */
export async function tellEveryone(
  transaction: Transaction,
  table: TableRow,
  news: News,
  actorId: string | null,
): Promise<void> {
  const seated = await transaction.db
    .select({ id: tableSeats.userId })
    .from(tableSeats)
    .where(and(eq(tableSeats.tableId, table.id), eq(tableSeats.state, 'seated')));
  await retract(transaction, table.id, [news]);
  await tell(
    transaction,
    table,
    news,
    actorId,
    seated.map(({ id }) => id),
  );
}

/** Offers Log a meal, once, at each table that has eaten. */
export async function offerMeals(services: Services): Promise<void> {
  const now = services.clock();
  const { at, chosenAt, venueId, mealOffered, endsAt, hostId } = diningTables;
  const due = and(
    isNotNull(venueId),
    eq(mealOffered, false),
    gt(endsAt, now),
    personVisible(null, hostId),
    lte(sql`greatest(${at}, ${chosenAt})`, subHours(now, MEAL_HOURS).toISOString()),
  );
  for (const { id } of await services.db
    .select({ id: diningTables.id })
    .from(diningTables)
    .where(due)) {
    await transact(services, async (transaction) => {
      await lockRows(transaction.db, diningTables, [id]);
      const [table] = await transaction.db
        .update(diningTables)
        .set({ mealOffered: true })
        .where(and(eq(diningTables.id, id), due))
        .returning();
      if (table) await tellEveryone(transaction, table, 'meal', null);
    });
  }
}
