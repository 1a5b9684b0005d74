import {
  ALIKE_SIMILARITY,
  fromValues,
  MAX_DISTANCE,
  MIN_ALIKE_VOTES,
  ratingStats,
  type ReviewSummary,
} from '@food/core';
import { and, desc, eq, gt, isNull, ne, sql, type SQL } from 'drizzle-orm';
import { only, sqlStatement, statement } from '../../platform/db/database';
import { dishes, ratings, venues } from '../../platform/db/schema';
import { dishRefColumns, dishRefOf } from '../../domain/cards/cards';
import { shownReviewCount } from '../../domain/counters/shown-reviews';
import { codeDistance, tasteCode } from '../../domain/counters/taste-code';
import type { Reading } from '../../http/endpoint';
import { ownReview, ownVote } from './own';
import { reviewOf, venueRefOf } from './shape';
import { findTarget, voteKey, type Target, type TargetKind } from './target';
import { shownToViewer } from './visibility';

const given = sql.placeholder;

const ALIKE_DISTANCE = (MAX_DISTANCE * (100 - ALIKE_SIMILARITY)) / 100;
const MAX_FILTER_DISHES = 30;

function alikeVotes(onTarget: SQL): SQL {
  const counted = and(
    eq(ratings.venueId, given('venueId')),
    onTarget,
    sql`${codeDistance(ratings.tasteCode, given('tasteCode'))} <= ${ALIKE_DISTANCE}`,
    ne(ratings.authorId, given('viewerId')),
    shownToViewer(ratings, { venueId: given('venueId') }),
  );
  return sql`select count(*)::int as count, avg(${ratings.stars})::float8 as mean
    from ${ratings} where ${counted}`;
}

interface Votes {
  count: number;
  mean: number | null;
}

const alikeOnVenue = sqlStatement<Votes>(alikeVotes(isNull(ratings.dishId)));
const alikeOnDish = sqlStatement<Votes>(alikeVotes(eq(ratings.dishId, given('dishId'))));

/** The votes of the others whose taste is near the viewer's. */
async function alikeAverage(
  { db, viewer }: Reading,
  target: Target,
): Promise<ReviewSummary['alike']> {
  const rows = await (target.dish ? alikeOnDish : alikeOnVenue)(db, {
    ...voteKey(viewer.id, target),
    viewerId: viewer.id,
    tasteCode: viewer.taste && tasteCode(viewer.taste),
  });
  const { count, mean } = only(rows);
  return { ratingCount: count, avgRating: count < MIN_ALIKE_VOTES ? null : mean };
}

const mostReviewedDishes = statement((db) =>
  db
    .select({ ...dishRefColumns, reviewCount: shownReviewCount('dishes') })
    .from(dishes)
    .where(
      and(eq(dishes.venueId, given('id')), eq(dishes.status, 'visible'), gt(dishes.reviewCount, 0)),
    )
    .orderBy(desc(dishes.reviewCount), dishes.nameKey)
    .limit(MAX_FILTER_DISHES),
);

const shownReviews = {
  venue: sqlStatement<{ count: number }>(
    sql`select ${shownReviewCount('venues')} as count from ${venues} where id = ${given('id')}`,
  ),
  dish: sqlStatement<{ count: number }>(
    sql`select ${shownReviewCount('dishes')} as count from ${dishes} where id = ${given('id')}`,
  ),
};

const dishVotes = statement((db) =>
  db
    .select({ starCounts: dishes.starCounts })
    .from(dishes)
    .where(and(eq(dishes.venueId, given('id')), eq(dishes.status, 'visible'))),
);

async function dishesAverage(
  { db }: Reading,
  { venue, dish }: Target,
): Promise<ReviewSummary['dishes']> {
  const menu = dish ? [] : await dishVotes(db).execute({ id: venue.id });
  const totals = menu.reduce<number[]>(
    (sums, { starCounts }) => starCounts.map((count, index) => count + (sums[index] ?? 0)),
    [],
  );
  return ratingStats(totals);
}

export async function summarize(
  reading: Reading,
  kind: TargetKind,
  id: string,
): Promise<ReviewSummary> {
  const { db, viewer } = reading;
  const target = await findTarget(db, kind, id);
  const key = voteKey(viewer.id, target);
  const ownVenue = target.venue.ownerId === viewer.id;
  const [venue, alike, ofDishes, vote, menu, [shown]] = await Promise.all([
    venueRefOf(reading, target),
    alikeAverage(reading, target),
    dishesAverage(reading, target),
    // What an owner said before their claim was approved no longer counts.
    ownVenue ? undefined : ownVote(db, key),
    kind === 'venue' ? mostReviewedDishes(db).execute({ id, viewerId: viewer.id }) : [],
    shownReviews[kind](db, { id, viewerId: viewer.id }),
  ]);
  const review = vote && (await ownReview(db, key));
  return {
    ...ratingStats(target.starCounts),
    venue,
    dish: target.dish && dishRefOf(viewer, target.dish),
    starCounts: target.starCounts,
    reviewCount: shown?.count ?? 0,
    alike,
    dishes: ofDishes,
    reviewedDishes: menu
      .filter(({ reviewCount }) => reviewCount > 0)
      .map((dish) => ({ ...dish, ...dishRefOf(viewer, dish) })),
    myRating: vote?.stars ?? null,
    myTags: vote?.tasteTags ? fromValues(vote.tasteTags) : null,
    myReview: review ? reviewOf(viewer, review, venue) : null,
    ownVenue,
  };
}
