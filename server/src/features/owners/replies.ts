import { api } from '@food/core';
import { and, eq } from 'drizzle-orm';
import { notifications, reviews, venues } from '../../platform/db/schema';
import { itemVisible, notByOwner } from '../../platform/db/visibility';
import { lockRows } from '../../platform/db/locks';
import { write, type Writing } from '../../http/endpoint';
import { found } from '../../http/refusal';
import { notify } from '../../domain/notifications/notify';
import { ownedVenue } from './owned';

/** Holding the venue keeps its author from deleting it meanwhile. */
async function reviewOfOwnVenue(
  writing: Writing,
  id: string,
): Promise<typeof reviews.$inferSelect> {
  const { db, viewer } = writing;
  const shown = and(eq(reviews.id, id), itemVisible(viewer.id, reviews), notByOwner(reviews));
  const current = async (): Promise<typeof reviews.$inferSelect> =>
    found((await db.select().from(reviews).where(shown))[0], 'review');
  await lockRows(db, venues, [(await current()).venueId]);
  const review = await current();
  await ownedVenue(writing, review.venueId);
  return review;
}

export const replyEndpoints = [
  write(api.replyToReview, async (writing, { params: { id }, body: { text } }) => {
    const { db, viewer, now } = writing;
    const { authorId, venueId, ownerReply } = await reviewOfOwnVenue(writing, id);
    await db.update(reviews).set({ ownerReply: text, repliedAt: now }).where(eq(reviews.id, id));
    if (ownerReply === null) {
      await notify(writing, [authorId], {
        type: 'reply',
        actorId: viewer.id,
        reviewId: id,
        venueId,
      });
    }
    return { ownerReply: text };
  }),

  write(api.deleteReply, async (writing, { params: { id } }) => {
    const { db } = writing;
    await reviewOfOwnVenue(writing, id);
    await db.update(reviews).set({ ownerReply: null, repliedAt: null }).where(eq(reviews.id, id));
    await db
      .delete(notifications)
      .where(and(eq(notifications.reviewId, id), eq(notifications.type, 'reply')));
    return { ownerReply: null };
  }),
];
