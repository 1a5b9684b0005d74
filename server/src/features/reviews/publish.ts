import { isDeepStrictEqual } from 'node:util';
import {
  dishPercent,
  fromValues,
  sameContent,
  toValues,
  type PublishedReview,
  type ReviewBody,
} from '@food/core';
import { eq } from 'drizzle-orm';
import { ratings, reviews } from '../../platform/db/schema';
import type { Writing } from '../../http/endpoint';
import { addDishNamed } from '../../domain/dishes/add-dish';
import { conflict, forbidden, found } from '../../http/refusal';
import { attachMedia, detachMedia } from '../../domain/media/attach';
import { inheritCase } from '../../domain/moderation/republishing';
import { screenText } from '../../domain/moderation/screening';
import { awardPoints, reversePoints } from '../../domain/points/ledger';
import { ownReview } from './own';
import { reviewOf, venueRefOf, type ReviewRow } from './shape';
import { hasKey, voteKey, type TargetKind } from './target';
import { changingVote, newVote, openTarget, setVote } from './votes';
import { searchWords } from './words';

/** Refuses to write over a review that was removed, or that is not the one the client showed. */
function checkReplaceable(earlier: ReviewRow, { replaces }: ReviewBody): void {
  if (earlier.removed) throw forbidden('A moderator removed this review, so it cannot be edited.');
  const stored = {
    text: earlier.text,
    tasteTags: earlier.tasteTags && fromValues(earlier.tasteTags),
  };
  if (replaces === undefined || sameContent(replaces, stored)) return;
  const message = replaces
    ? 'Your review has changed since you opened it.'
    : 'You have already reviewed this.';
  throw conflict('review_changed', message);
}

/** Writes the viewer's one review of the target, or edits it. */
export async function publishReview(
  writing: Writing,
  kind: TargetKind,
  id: string,
  { dishName, ...body }: ReviewBody,
): Promise<PublishedReview> {
  if (dishName !== undefined) {
    return publishReview(writing, 'dish', (await addDishNamed(writing, id, dishName)).id, body);
  }
  const { db, viewer, now } = writing;
  const { stars, text, tasteTags: tags } = body;
  const target = await openTarget(writing, kind, id);
  const key = voteKey(viewer.id, target);
  const earlier = await ownReview(db, key);
  const tasteTags = tags ? toValues(tags) : null;
  // Tags that came with stars alone are not the review's, so saying nothing leaves them.
  const voteTags = tags === undefined && !earlier?.tasteTags ? undefined : tasteTags;
  const photoPaths = body.photoPaths ?? earlier?.photoPaths ?? [];
  const content = { stars, text, tasteTags, photoPaths, words: searchWords(text) };
  const unchanged =
    earlier?.stars === stars &&
    earlier.text === text &&
    isDeepStrictEqual(earlier.tasteTags, tasteTags) &&
    isDeepStrictEqual(earlier.photoPaths, photoPaths);

  if (earlier && (!unchanged || earlier.removed)) checkReplaceable(earlier, body);
  if (!unchanged) {
    const fresh = newVote(writing, key, stars);
    await changingVote(writing, key, async () => {
      if (!earlier) await inheritCase(writing, fresh);
      const ratedFirst = (await setVote(writing, key, stars, voteTags)) === null;
      await db
        .insert(reviews)
        .values({ ...fresh, ...content, ratedFirst })
        .onConflictDoUpdate({
          target: [reviews.authorId, reviews.venueId, reviews.dishId],
          set: { ...content, editedAt: now },
        });
    });
    const reviewId = earlier?.id ?? fresh.id;
    if (!isDeepStrictEqual(earlier?.photoPaths ?? [], photoPaths)) {
      await attachMedia(writing, { reviewId }, photoPaths, 'photoPaths');
    }
    await screenText(writing, { targetType: 'review', targetId: reviewId }, [text]);
  } else if (tags === null) {
    await changingVote(writing, key, () => setVote(writing, key, stars, null));
  }

  const row = found(await ownReview(db, key), 'review');
  const { dish } = target;
  return {
    ...reviewOf(viewer, row, await venueRefOf(writing, target)),
    earned: earlier ? null : await awardPoints(writing, 'review', row.id),
    matchBefore: viewer.taste && dish && dishPercent(viewer.taste, dish.tagSums, dish.tagCount),
  };
}

export async function deleteReview(writing: Writing, id: string): Promise<void> {
  const { db, viewer } = writing;
  const review = found((await db.select().from(reviews).where(eq(reviews.id, id)))[0], 'review');
  if (review.authorId !== viewer.id) throw forbidden('Only its author can delete a review.');
  await changingVote(writing, review, async () => {
    if (review.photoPaths.length > 0) await detachMedia(writing, { reviewId: id });
    await db.delete(reviews).where(eq(reviews.id, id));
    const itsVote = hasKey(ratings, review);
    if (!review.ratedFirst) await db.delete(ratings).where(itsVote);
    else if (review.tasteTags) await db.update(ratings).set({ tasteTags: null }).where(itsVote);
  });
  await reversePoints(writing, viewer.id, id);
}
