import { DECISION_DAYS } from '@food/core';
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { and, desc, eq, gt, isNull, or } from 'drizzle-orm';
import { conflict } from '../../http/refusal';
import { reportCases } from '../../platform/db/schema';
import type { Transaction } from '../../platform/transact';
import { bindingSince, isOpen } from './cases';

interface NewReview {
  id: string;
  authorId: string;
  venueId: string;
  dishId: string | null;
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
        or(
          isOpen,
          and(eq(reportCases.status, 'upheld'), gt(reportCases.decidedAt, bindingSince(now))),
        ),
      ),
    )
    .orderBy(desc(reportCases.status));
  if (!earlier) return;
  if (earlier.decidedAt) {
    const day = format(addHours(earlier.decidedAt, (DECISION_DAYS + 1) * 24), 'd MMMM');
    const message = `A moderator removed your last review of this. You can write another from ${day}.`;
    throw conflict('review_removed', message);
  }
  await db.update(reportCases).set({ targetId: review.id }).where(eq(reportCases.id, earlier.id));
}
