import { fromValues, type OwnVote } from '@food/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Reading } from '../../http/endpoint';
import { ratings, reviews } from '../../platform/db/schema';
import { findTarget } from '../reviews/target';

export async function ownVotes({ db, viewer }: Reading, venueId: string): Promise<OwnVote[]> {
  const { venue } = await findTarget(db, 'venue', venueId);
  if (venue.ownerId === viewer.id) return [];
  const rows = await db
    .select()
    .from(ratings)
    .leftJoin(
      reviews,
      and(
        eq(reviews.authorId, ratings.authorId),
        eq(reviews.venueId, ratings.venueId),
        sql`${reviews.dishId} is not distinct from ${ratings.dishId}`,
      ),
    )
    .where(and(eq(ratings.authorId, viewer.id), eq(ratings.venueId, venueId)))
    .orderBy(ratings.id);
  return rows.map(({ ratings: vote, reviews: review }) => ({
    ...vote,
    tasteTags: vote.tasteTags && fromValues(vote.tasteTags),
    review: review && {
      ...review,
      tasteTags: review.tasteTags && fromValues(review.tasteTags),
      hidden: review.status === 'hidden',
    },
  }));
}
