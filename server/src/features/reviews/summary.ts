import {
  ALIKE_SIMILARITY,
  MAX_DISTANCE,
  MIN_ALIKE_VOTES,
  ratingFigures,
  type ReviewSummary,
} from '@food/core';
import { and, desc, eq, gt, isNull, ne, sql, type SQL } from 'drizzle-orm';
import { only, sqlStatement, statement } from '../../platform/db/database';
import { dishes, ratings } from '../../platform/db/schema';
import { personVisible } from '../../platform/db/visibility';
import { dishRefColumns, dishRefOf } from '../../domain/cards/cards';
import { voteShown } from '../../domain/counters/definitions';
import { codeDistance, tasteCode } from '../../domain/counters/taste-code';
import type { Reading } from '../../http/endpoint';
import { ownReview, ownVote } from './own';
import { reviewOf, venueRefOf } from './shape';
import { findTarget, verdictKey, type Target, type TargetKind } from './target';

const given = sql.placeholder;

const ALIKE_DISTANCE = (MAX_DISTANCE * (100 - ALIKE_SIMILARITY)) / 100;
const MAX_FILTER_DISHES = 30;

function alikeVotes(onTarget: SQL): SQL {
  const counted = and(
    eq(ratings.venueId, given('venueId')),
    onTarget,
    sql`${codeDistance(ratings.tasteCode, given('tasteCode'))} <= ${ALIKE_DISTANCE}`,
    ne(ratings.authorId, given('authorId')),
    sql`${ratings.authorId} is distinct from ${given('ownerId')}`,
    personVisible(given('authorId'), ratings.authorId),
    voteShown,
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
    ...verdictKey(viewer.id, target),
    ownerId: target.venue.ownerId,
    tasteCode: viewer.taste && tasteCode(viewer.taste),
  });
  const { count, mean } = only(rows);
  return { ratingCount: count, avgRating: count < MIN_ALIKE_VOTES ? null : mean };
}

const mostReviewedDishes = statement((db) =>
  db
    .select({ ...dishRefColumns, reviewCount: dishes.reviewCount })
    .from(dishes)
    .where(and(eq(dishes.venueId, given('id')), gt(dishes.reviewCount, 0)))
    .orderBy(desc(dishes.reviewCount), dishes.nameKey)
    .limit(MAX_FILTER_DISHES),
);

export async function summarize(
  reading: Reading,
  kind: TargetKind,
  id: string,
): Promise<ReviewSummary> {
  const { db, viewer } = reading;
  const target = await findTarget(db, kind, id);
  const key = verdictKey(viewer.id, target);
  const ownVenue = target.venue.ownerId === viewer.id;
  const [venue, alike, vote, menu] = await Promise.all([
    venueRefOf(reading, target),
    alikeAverage(reading, target),
    // What an owner said before their claim was approved no longer counts.
    ownVenue ? undefined : ownVote(db, key),
    kind === 'venue' ? mostReviewedDishes(db).execute({ id }) : [],
  ]);
  const review = vote && (await ownReview(db, key));
  return {
    ...ratingFigures(target.starCounts),
    venue,
    dish: target.dish && dishRefOf(viewer, target.dish, venue),
    starCounts: target.starCounts,
    reviewCount: target.reviewCount,
    alike,
    reviewedDishes: menu.map((dish) => ({ ...dish, ...dishRefOf(viewer, dish, venue) })),
    myRating: vote?.stars ?? null,
    myReview: review ? reviewOf(viewer, review, venue) : null,
    ownVenue,
  };
}
