import { api } from '@food/core';
import { and, eq } from 'drizzle-orm';
import { reviews, venues } from '../../platform/db/schema';
import { notByOwner, reviewVisible } from '../../platform/db/visibility';
import { lockRows } from '../../platform/db/locks';
import { write, type Writing } from '../../http/endpoint';
import { found } from '../../http/refusal';
import { eraseReply } from '../../domain/moderation/replies';
import { screenText } from '../../domain/moderation/screening';
import { notify } from '../../domain/notifications/notify';
import { ownedVenue } from './owned';

/** Holding the venue keeps its author from deleting it meanwhile. */
async function reviewOfOwnVenue(
  writing: Writing,
  id: string,
): Promise<typeof reviews.$inferSelect> {
  const { db, viewer } = writing;
  const shown = and(eq(reviews.id, id), reviewVisible(viewer.id), notByOwner(reviews));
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
    const replyHidden = await screenText(writing, { targetType: 'reply', targetId: id }, [text]);
    if (ownerReply === null) {
      await notify(writing, [authorId], {
        type: 'reply',
        actorId: viewer.id,
        reviewId: id,
        venueId,
      });
    }
    return { ownerReply: text, replyHidden };
  }),

  write(api.deleteReply, async (writing, { params: { id } }) => {
    await reviewOfOwnVenue(writing, id);
    await eraseReply(writing, id);
    return { ownerReply: null, replyHidden: false };
  }),
];
