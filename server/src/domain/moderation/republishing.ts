import { DECISION_DAYS, nameKey } from '@food/core';
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { and, desc, eq, gt, isNull, or, sql, type SQL } from 'drizzle-orm';
import { conflict } from '../../http/refusal';
import type { Writing } from '../../http/write';
import { reportCases } from '../../platform/db/schema';
import type { Transaction } from '../../platform/transact';
import { bindingSince, isOpen } from './cases';

interface NewReview {
  id: string;
  authorId: string;
  venueId: string;
  dishId: string | null;
}

function stillBinds(now: Date): SQL | undefined {
  const upheld = eq(reportCases.status, 'upheld');
  return or(isOpen, and(upheld, gt(reportCases.decidedAt, bindingSince(now))));
}

function firstFreeDay(decidedAt: Date): string {
  return format(addHours(decidedAt, (DECISION_DAYS + 1) * 24), 'd MMMM');
}

/** Refuses a new review where the last was removed, and hands it the case of one that was deleted. */
export async function inheritCase({ db, now }: Transaction, review: NewReview): Promise<void> {
  const [earlier] = await db
    .select()
    .from(reportCases)
    .where(
      and(
        eq(reportCases.authorId, review.authorId),
        eq(reportCases.venueId, review.venueId),
        review.dishId ? eq(reportCases.dishId, review.dishId) : isNull(reportCases.dishId),
        eq(reportCases.targetType, 'review'),
        stillBinds(now),
      ),
    )
    .orderBy(desc(reportCases.status));
  if (!earlier) return;
  if (earlier.decidedAt) {
    const day = firstFreeDay(earlier.decidedAt);
    const message = `A moderator removed your last review of this. You can write another from ${day}.`;
    throw conflict('review_removed', message);
  }
  await db.update(reportCases).set({ targetId: review.id }).where(eq(reportCases.id, earlier.id));
}

/**
 * Refuses a dish the name of one that was removed here after a report, and hands it the case of a
 * namesake that was deleted. A moderator may, and so may the owner where the words were another's.
 */
export async function inheritDishCase(
  { db, now, viewer }: Writing,
  venue: { id: string; ownerId: string | null },
  dish: { id: string; name: string },
): Promise<void> {
  const cases = await db
    .select()
    .from(reportCases)
    .where(
      and(
        eq(reportCases.venueId, venue.id),
        eq(reportCases.targetType, 'dish'),
        stillBinds(now),
        sql`not exists (select from dishes where dishes.id = ${reportCases.targetId})`,
      ),
    )
    .orderBy(desc(reportCases.status));
  const earlier = cases.find(({ wordings }) =>
    wordings.some(({ name }) => nameKey(name ?? '') === nameKey(dish.name)),
  );
  if (!earlier || viewer.role === 'moderator') return;
  if (venue.ownerId === viewer.id && earlier.authorId !== viewer.id) return;
  if (earlier.decidedAt) {
    const day = firstFreeDay(earlier.decidedAt);
    const message = `A moderator removed a dish called ${dish.name}. It can be added again from ${day}.`;
    throw conflict('dish_removed', message);
  }
  // A dish has one open case.
  if (await db.$count(reportCases, and(eq(reportCases.targetId, dish.id), isOpen))) return;
  await db
    .update(reportCases)
    .set({ targetId: dish.id, dishId: dish.id, authorId: viewer.id })
    .where(eq(reportCases.id, earlier.id));
}
