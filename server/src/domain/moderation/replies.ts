import { and, eq } from 'drizzle-orm';
import { notifications, reviews } from '../../platform/db/schema';
import type { Transaction } from '../../platform/transact';

/** Takes the owner's reply off a review, with the word that its author had of it. */
export async function eraseReply({ db }: Transaction, reviewId: string): Promise<void> {
  await db
    .update(reviews)
    .set({ ownerReply: null, repliedAt: null, replyStatus: 'visible' })
    .where(eq(reviews.id, reviewId));
  await db
    .delete(notifications)
    .where(and(eq(notifications.reviewId, reviewId), eq(notifications.type, 'reply')));
}
