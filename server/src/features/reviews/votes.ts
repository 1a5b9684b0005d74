import { ratingStats, toValues, type Answer, type Api, type RatingBody } from '@food/core';
import { and, ne, or, sql } from 'drizzle-orm';
import { newId } from '../../platform/db/columns';
import { ratings, reviews, venues } from '../../platform/db/schema';
import { lockRows } from '../../platform/db/locks';
import { recounting, voteScope } from '../../domain/counters/recount';
import { tasteCode } from '../../domain/counters/taste-code';
import type { Writing } from '../../http/endpoint';
import { conflict, forbidden } from '../../http/refusal';
import { awardPoints, reversePoints } from '../../domain/points/ledger';
import { ownReview, ownVote } from './own';
import { findTarget, hasKey, voteKey, type Target, type TargetKind, type VoteKey } from './target';

/** The target, where the viewer may rate and review it. */
export async function openTarget(writing: Writing, kind: TargetKind, id: string): Promise<Target> {
  const target = await findTarget(writing.db, kind, id);
  if (target.venue.ownerId === writing.viewer.id) {
    throw forbidden('You own this place, so you cannot rate or review it or its dishes.');
  }
  return target;
}

/** Runs a change to one vote and review, and updates the counters with it. */
export async function changingVote<Result>(
  writing: Writing,
  { authorId, venueId, dishId }: VoteKey,
  change: () => Promise<Result>,
): Promise<Result> {
  await lockRows(writing.db, venues, [venueId]);
  return recounting(writing, voteScope(authorId, venueId, dishId), change);
}

/** The columns that a new vote and a new review share. */
export function newVote(
  { viewer, now }: Writing,
  key: VoteKey,
  stars: number,
): Omit<typeof ratings.$inferSelect, 'tasteTags' | 'keptAtStars'> {
  const code = viewer.taste && tasteCode(viewer.taste);
  return { ...key, id: newId(), stars, tasteCode: code, createdAt: now };
}

/** Casts the vote or changes it. Without `tasteTags` it keeps its own. Resolves to its id if it is new. */
export async function setVote(
  writing: Writing,
  key: VoteKey,
  stars: number,
  tasteTags: number[] | null | undefined,
): Promise<string | null> {
  const vote = { ...newVote(writing, key, stars), tasteTags };
  const [stored] = await writing.db
    .insert(ratings)
    .values(vote)
    .onConflictDoUpdate({
      target: [ratings.authorId, ratings.venueId, ratings.dishId],
      // New stars are a new judgement, so a low one leaves the place out of For You again.
      set: {
        stars,
        tasteTags,
        keptAtStars: sql`case ${ratings.stars} when ${stars} then ${ratings.keptAtStars} end`,
      },
    })
    .returning({ id: ratings.id });
  return stored?.id === vote.id ? vote.id : null;
}

export async function rate(
  writing: Writing,
  kind: TargetKind,
  id: string,
  { stars, tasteTags: tags }: RatingBody,
): Promise<Answer<Api['rateVenue']>> {
  const { db, viewer, now } = writing;
  const key = voteKey(viewer.id, await openTarget(writing, kind, id));
  const tasteTags = tags && toValues(tags);
  const retagged =
    tasteTags === undefined
      ? undefined
      : sql`${reviews.tasteTags} is distinct from ${sql.param(tasteTags)}::smallint[]`;
  const newVoteId = await changingVote(writing, key, async () => {
    await db
      .update(reviews)
      .set({ stars, tasteTags, editedAt: now })
      .where(and(hasKey(reviews, key), or(ne(reviews.stars, stars), retagged)));
    return setVote(writing, key, stars, tasteTags);
  });
  const earned = newVoteId ? await awardPoints(writing, 'rating', newVoteId) : null;
  return { ...ratingStats((await findTarget(db, kind, id)).starCounts), stars, earned };
}

export async function unrate(
  writing: Writing,
  kind: TargetKind,
  id: string,
): Promise<Answer<Api['unrateVenue']>> {
  const { db, viewer } = writing;
  const key = voteKey(viewer.id, await findTarget(db, kind, id));
  if (await ownReview(db, key)) {
    throw conflict('reviewed', 'These stars belong to your review. Delete the review first.');
  }
  const vote = await ownVote(db, key);
  if (vote) {
    await changingVote(writing, key, () => db.delete(ratings).where(hasKey(ratings, key)));
    await reversePoints(writing, viewer.id, vote.id);
  }
  return ratingStats((await findTarget(db, kind, id)).starCounts);
}
