import { creditFor, dayIn, type Earned, type PointKind } from '@food/core';
import { and, eq, sql, sum } from 'drizzle-orm';
import { lockPerson } from '../people/people';
import { only, statement } from '../../platform/db/database';
import { pointEvents, users } from '../../platform/db/schema';
import type { Transaction } from '../../platform/transact';
import type { Writing } from '../../http/write';
import type { Context } from '../../platform/services';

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
  await db.insert(pointEvents).values({ ...event, createdAt: now });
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

/** Takes back what an item still holds of its author's points, against the day it earned them. */
export async function reversePoints(
  transaction: Transaction,
  userId: string,
  refId: string,
): Promise<void> {
  await lockPerson(transaction.db, userId);
  const credits = await transaction.db
    .select({
      kind: pointEvents.kind,
      day: pointEvents.day,
      points: sum(pointEvents.points).mapWith(Number),
    })
    .from(pointEvents)
    .where(and(eq(pointEvents.refId, refId), eq(pointEvents.userId, userId)))
    .groupBy(pointEvents.kind, pointEvents.day);
  for (const { kind, day, points } of credits.filter((credit) => credit.points > 0)) {
    await recordPoints(transaction, { userId, kind, refId, day, points: -points, capped: false });
  }
}
