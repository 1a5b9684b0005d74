import { creditFor, dayIn, type Earned, type PointKind } from '@food/core';
import { and, eq, sql, sum } from 'drizzle-orm';
import { newId } from '../../platform/db/columns';
import { only, statement } from '../../platform/db/database';
import { pointEvents, users } from '../../platform/db/schema';
import { lockRows } from '../../platform/db/locks';
import type { Transaction } from '../../platform/transact';
import type { Writing } from '../../http/write';
import type { Context } from '../../platform/services';
import { subjectColumns } from './subject';

const daySum = statement((db) =>
  db
    .select({ points: sql<number>`coalesce(sum(${pointEvents.points}), 0)` })
    .from(pointEvents)
    .where(
      and(
        eq(pointEvents.userId, sql.placeholder('id')),
        eq(pointEvents.day, sql.placeholder('day')),
      ),
    ),
);

export async function pointsEarnedToday(
  { db, now }: Context,
  { id, timeZone }: { id: string; timeZone: string },
): Promise<number> {
  return only(await daySum(db).execute({ id, day: dayIn(timeZone, now) })).points;
}

/** Adds an event and moves the balance with it. The caller holds the diner's lock. */
export async function recordPoints(
  { db, now }: Transaction,
  event: Omit<typeof pointEvents.$inferInsert, 'createdAt'>,
): Promise<void> {
  await db
    .insert(pointEvents)
    .values({ ...event, ...subjectColumns(event.kind, event.refId), createdAt: now });
  await db
    .update(users)
    .set({ points: sql`${users.points} + ${event.points}` })
    .where(eq(users.id, event.userId));
}

/** Credits the viewer for the item `refId`, as far as today's cap allows. */
export async function awardPoints(
  writing: Writing,
  kind: PointKind,
  refId: string,
): Promise<Earned> {
  const { viewer, now } = writing;
  const earned = creditFor(kind, await pointsEarnedToday(writing, viewer));
  const day = dayIn(viewer.timeZone, now);
  await recordPoints(writing, { userId: viewer.id, kind, refId, day, ...earned });
  return earned;
}

/** Takes back what these items still hold of their authors' points, against the days that earned them. */
export async function reversePointsOf(
  { db, now }: Transaction,
  items: { id: string; authorId: string }[],
): Promise<void> {
  const people = items.map(({ authorId }) => authorId);
  await lockRows(db, users, people);
  const { userId, refId, kind, day, points } = pointEvents;
  const held = await db
    .select({ userId, refId, kind, day, points: sum(points).mapWith(Number) })
    .from(pointEvents)
    .where(sql`${refId} = any(${sql.param(items.map(({ id }) => id))}::uuid[])`)
    .groupBy(userId, refId, kind, day)
    .having(sql`${sum(points)} > 0`);
  if (held.length === 0) return;
  const credits = JSON.stringify(held.map((credit) => ({ ...credit, id: newId() })));
  await db.execute(sql`with added as (
      insert into point_events (id, user_id, kind, ref_id, points, capped, day, created_at)
      select id, "userId", kind, "refId", -points, false, day, ${now.toISOString()}::timestamptz
      from json_to_recordset(${credits}::text::json)
        credit(id uuid, "userId" uuid, kind text, "refId" uuid, points int, day date)
      returning user_id, points)
    update users set points = users.points + lost.points
    from (select user_id, sum(points) as points from added group by user_id) lost
    where users.id = lost.user_id and users.id = any(${sql.param(people)}::uuid[])`);
}

export function reversePoints(
  transaction: Transaction,
  authorId: string,
  id: string,
): Promise<void> {
  return reversePointsOf(transaction, [{ id, authorId }]);
}
