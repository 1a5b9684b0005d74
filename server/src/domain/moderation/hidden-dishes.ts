import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { lockRows } from '../../platform/db/locks';
import { dishes, reportCases, venues } from '../../platform/db/schema';
import { personVisible } from '../../platform/db/visibility';
import type { Transaction } from '../../platform/transact';
import { removeDishes } from './remove-dishes';

/** For a select from `dishes`: reports or the filter hide it until a moderator decides. */
export const dishAwaitsModerator = sql<boolean>`exists (select from report_cases waiting
  where waiting.target_id = dishes.id and waiting.status = 'open' and waiting.urgent)`;

function usedBy(person: (column: SQL) => SQL): SQL {
  const uses = ['ratings', 'posts'].map(
    (table) => sql`exists (select from ${sql.identifier(table)} used
      where used.dish_id = dishes.id and ${person(sql`used.author_id`)})`,
  );
  return sql`(${sql.join(uses, sql` or `)})`;
}

const bySuspended = sql`${dishes.createdBy} in (select id from users where suspended_at is not null)`;
const inUse = usedBy((author) => personVisible(null, author));

/** A suspended account's dish stays only where someone else has rated it or posted about it. */
const dueStatus = sql<'hidden' | 'visible'>`case
  when ${dishAwaitsModerator} or (${bySuspended} and not ${inUse}) then 'hidden' else 'visible' end`;

/** Hides those of these dishes that should be hidden, and shows the others. */
export async function settleDishes(transaction: Transaction, which: SQL): Promise<void> {
  const { db } = transaction;
  const stale = and(which, sql`${dishes.status} <> ${dueStatus}`);
  const rows = await db
    .select({ id: dishes.id, venueId: dishes.venueId })
    .from(dishes)
    .where(stale);
  if (rows.length === 0) return;
  const [ids, venueIds] = [rows.map(({ id }) => id), rows.map(({ venueId }) => venueId)];
  await lockRows(db, venues, venueIds);
  await lockRows(db, dishes, ids);
  await db
    .update(dishes)
    .set({ status: dueStatus })
    .where(sql`${dishes.id} = any(${sql.param(ids)}::uuid[])`);
}

/** After a suspension or its end: the person's dishes, and those that only they kept in use. */
export function settleDishesOf(transaction: Transaction, userId: string): Promise<void> {
  const used = usedBy((author) => sql`${author} = ${userId}`);
  return settleDishes(
    transaction,
    sql`(${dishes.createdBy} = ${userId} or (${bySuspended} and ${used}))`,
  );
}

/** Before a purge. What a suspension hid goes; a dish that stays keeps its open case. */
export async function releaseDishesOf(transaction: Transaction, userId: string): Promise<void> {
  const { db } = transaction;
  const theirs = eq(dishes.createdBy, userId);
  const hidden = await db
    .select({ id: dishes.id })
    .from(dishes)
    .where(and(theirs, eq(dishes.status, 'hidden'), sql`not ${inUse}`));
  const ids = hidden.map(({ id }) => id);
  if (ids.length > 0) await removeDishes(transaction, ids);
  const kept = db.select({ id: dishes.id }).from(dishes).where(theirs);
  await db.update(reportCases).set({ authorId: null }).where(inArray(reportCases.targetId, kept));
}
