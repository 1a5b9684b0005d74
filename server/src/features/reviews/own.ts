import { and, eq, sql, type SQL } from 'drizzle-orm';
import { statement, type Db } from '../../platform/db/database';
import { dishes, ratings, reviews, users } from '../../platform/db/schema';
import { reviewColumns, type ReviewRow } from './shape';
import type { VoteKey } from './target';

function hasGivenKey(table: typeof ratings | typeof reviews): SQL | undefined {
  return and(
    eq(table.authorId, sql.placeholder('authorId')),
    eq(table.venueId, sql.placeholder('venueId')),
    sql`${table.dishId} is not distinct from ${sql.placeholder('dishId')}`,
  );
}

const voteByKey = statement((db) =>
  db
    .select({ id: ratings.id, stars: ratings.stars, tasteTags: ratings.tasteTags })
    .from(ratings)
    .where(hasGivenKey(ratings)),
);

const reviewByKey = statement((db) =>
  db
    .select(reviewColumns)
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.authorId))
    .leftJoin(dishes, eq(dishes.id, reviews.dishId))
    .where(hasGivenKey(reviews)),
);

export async function ownVote(
  db: Db,
  key: VoteKey,
): Promise<{ id: string; stars: number; tasteTags: number[] | null } | undefined> {
  return (await voteByKey(db).execute({ ...key }))[0];
}

/** Also while it is hidden, which its author is told. */
export async function ownReview(db: Db, key: VoteKey): Promise<ReviewRow | undefined> {
  return (await reviewByKey(db).execute({ ...key, viewerId: key.authorId }))[0];
}
