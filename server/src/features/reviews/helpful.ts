import { and, eq, sql } from 'drizzle-orm';
import type { Writing } from '../../http/endpoint';
import { forbidden, found } from '../../http/refusal';
import { only, statement } from '../../platform/db/database';
import { lockRows } from '../../platform/db/locks';
import { helpfulMarks, reviews, venues } from '../../platform/db/schema';
import { personVisible } from '../../platform/db/visibility';
import { shownToViewer } from './visibility';

/** For a select from `reviews`, with the placeholder `viewerId`. */
export const helpfulColumns = {
  helpfulCount: sql<number>`(select count(*)::int from helpful_marks mark
    where mark.review_id = reviews.id and ${personVisible(null, sql`mark.author_id`)})`,
  foundHelpful: sql<boolean>`exists (select from helpful_marks mark
    where mark.review_id = reviews.id and mark.author_id = ${sql.placeholder('viewerId')})`,
};

const shownReview = statement((db) =>
  db
    .select({ authorId: reviews.authorId, venueId: reviews.venueId, ...helpfulColumns })
    .from(reviews)
    .where(and(eq(reviews.id, sql.placeholder('id')), shownToViewer(reviews, {}))),
);

export async function setHelpful(
  { db, viewer, now }: Writing,
  reviewId: string,
  helpful: boolean,
): Promise<{ helpfulCount: number; foundHelpful: boolean }> {
  const read = (): ReturnType<ReturnType<typeof shownReview>['execute']> =>
    shownReview(db).execute({ id: reviewId, viewerId: viewer.id });
  const { authorId, venueId } = found((await read())[0], 'review');
  if (authorId === viewer.id) throw forbidden('You cannot mark your own review.');
  await lockRows(db, venues, [venueId]);
  found((await read())[0], 'review');
  const mark = { reviewId, authorId: viewer.id, createdAt: now };
  const own = and(eq(helpfulMarks.reviewId, reviewId), eq(helpfulMarks.authorId, viewer.id));
  await (helpful
    ? db.insert(helpfulMarks).values(mark).onConflictDoNothing()
    : db.delete(helpfulMarks).where(own));
  return only(await read());
}
