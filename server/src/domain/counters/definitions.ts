import { DIMENSIONS } from '@food/core';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import {
  comments,
  dishes,
  follows,
  likes,
  posts,
  ratings,
  recommendations,
  reviews,
  userCounters,
  venues,
} from '../../platform/db/schema';
import { commentOnPost, notByOwner, personVisible } from '../../platform/db/visibility';
import type { Lockable } from '../../platform/db/locks';

/** A stored column, with the aggregate that it equals: one for each element of an array column. */
export interface CounterColumn {
  column: PgColumn;
  terms: SQL[];
}

/** Columns of `target`. A row's values are counted from the `source` rows whose `key` is its id. */
export interface Counter {
  source: PgTable;
  counted: SQL;
  key: PgColumn;
  target: Lockable;
  columns: CounterColumn[];
}

const everyRow = sql`true`;

function count(column: PgColumn): CounterColumn {
  return { column, terms: [sql`count(*)`] };
}

function histogram(column: PgColumn): CounterColumn {
  const terms = [1, 2, 3, 4, 5].map((stars) => sql.raw(`count(*) filter (where stars = ${stars})`));
  return { column, terms };
}

function tagPowers(column: PgColumn, term: (tag: string) => string): CounterColumn {
  const tags = DIMENSIONS.map((_, index) => `taste_tags[${index + 1}]`);
  return { column, terms: tags.map((tag) => sql.raw(`coalesce(sum(${term(tag)}), 0)`)) };
}

/** The reviews that are counted. A hidden venue keeps its own for when it returns. */
export const reviewCounted = sql`(${reviews.status} = 'visible'
  and ${personVisible(null, reviews.authorId)} and ${notByOwner(reviews)})`;

/** False for the vote of a hidden review. */
export const voteShown = sql`not exists (select from reviews hidden where hidden.status = 'hidden'
  and hidden.author_id = ${ratings.authorId} and hidden.venue_id = ${ratings.venueId}
  and hidden.dish_id is not distinct from ${ratings.dishId})`;

export const voteCounted = sql`(${personVisible(null, ratings.authorId)} and ${notByOwner(ratings)}
  and ${voteShown})`;

function ofPerson(source: PgTable, key: PgColumn, column: PgColumn, counted = everyRow): Counter {
  return { source, counted, key, target: userCounters, columns: [count(column)] };
}

/** Every stored count and sum, defined once. */
export const counters: Counter[] = [
  {
    source: ratings,
    counted: sql`${ratings.dishId} is null and ${voteCounted}`,
    key: ratings.venueId,
    target: venues,
    columns: [histogram(venues.starCounts)],
  },
  {
    source: reviews,
    counted: reviewCounted,
    key: reviews.venueId,
    target: venues,
    columns: [count(venues.reviewCount)],
  },
  {
    source: ratings,
    counted: voteCounted,
    key: ratings.dishId,
    target: dishes,
    columns: [
      histogram(dishes.starCounts),
      { column: dishes.tagCount, terms: [sql`count(${ratings.tasteTags})`] },
      tagPowers(dishes.tagSums, (tag) => tag),
      tagPowers(dishes.tagSquares, (tag) => `${tag} * ${tag}`),
    ],
  },
  {
    source: reviews,
    counted: reviewCounted,
    key: reviews.dishId,
    target: dishes,
    columns: [count(dishes.reviewCount)],
  },
  {
    source: likes,
    counted: personVisible(null, likes.authorId),
    key: likes.postId,
    target: posts,
    columns: [count(posts.likeCount)],
  },
  {
    source: comments,
    counted: sql`${comments.status} = 'visible' and ${personVisible(null, comments.authorId)}
      and ${commentOnPost}`,
    key: comments.postId,
    target: posts,
    columns: [count(posts.commentCount)],
  },
  ofPerson(reviews, reviews.authorId, userCounters.reviewCount, reviewCounted),
  ofPerson(posts, posts.authorId, userCounters.postCount, sql`${posts.status} = 'visible'`),
  ofPerson(recommendations, recommendations.authorId, userCounters.recommendationCount),
  // Every follow is counted; a profile subtracts those that its viewer may not see.
  ofPerson(follows, follows.followeeId, userCounters.followerCount),
  ofPerson(follows, follows.followerId, userCounters.followingCount),
];
