import {
  ratingStats,
  type DishCard,
  type Position,
  type VenueCard,
  type VenueRef,
  type DietaryFlag,
} from '@food/core';
import { sql } from 'drizzle-orm';
import { sqlStatement } from '../../platform/db/database';
import { dishes } from '../../platform/db/schema';
import { venueVisible } from '../../platform/db/visibility';
import type { Reading } from '../../http/endpoint';
import { openFacts, type Hours } from '../hours';
import { wantedColumn } from '../lists/saves';
import { shownReviewCount } from '../counters/shown-reviews';
import { dishCover, venueCover } from './covers';
import { dishRefOf, venueMatches, type DishFacts } from './matches';
import { dishDietFacts, dietOptionsColumn } from '../diet/facts';

export { dishRefOf, type DishFacts };

export const dishRefColumns = {
  id: dishes.id,
  // What was written about a hidden dish stays, without the name.
  name: sql<string>`case when dishes.status = 'hidden' then 'A hidden dish' else dishes.name end`,
  tagCount: dishes.tagCount,
  tagSums: dishes.tagSums,
  dietFacts: dishDietFacts,
};

type RatingFacts = Pick<VenueCard, 'photoPath' | 'reviewCount' | 'myRating'> & {
  starCounts: number[];
};
type VenueRow = RatingFacts &
  Hours &
  Pick<VenueCard, 'cuisinesGuessed' | 'priceBand' | 'closedDown'> &
  Pick<VenueCard, 'recommendedByMe' | 'dietOptions' | 'wanted'> &
  Pick<VenueCard, 'id' | 'name' | 'kind' | 'cuisines' | 'city' | 'cityId' | 'sample'> & {
    best: DishFacts | null;
  };
type DishRow = RatingFacts & DishFacts & { venueId: string; venueName: string; sample: boolean };

const viewerId = sql.placeholder('viewerId');

// The subselects hide the arrays' length from the planner, so that it keeps one plan for all calls.
const ids = sql`(select ${sql.placeholder('ids')}::uuid[])`;
const bestIds = sql`(select ${sql.placeholder('bestIds')}::uuid[])`;

/** For a select from `venues`. */
export const goingOutColumns = sql`venues.hours, venues.cuisines_guessed as "cuisinesGuessed",
  venues.price_band as "priceBand", venues.closed_down as "closedDown"`;

const ownVote = sql`from ratings mine where mine.author_id = ${viewerId}`;

/** The viewer's own stars, for a select from `dishes`. */
export const ownDishColumns = sql`(select stars ${ownVote}
  and mine.venue_id = dishes.venue_id and mine.dish_id = dishes.id) as "myRating"`;

/** What the viewer made of a place, for a select from `venues`. */
export const ownVenueColumns = sql`(select stars ${ownVote}
    and mine.venue_id = venues.id and mine.dish_id is null) as "myRating",
  exists (select from recommendations mine
    where mine.author_id = ${viewerId} and mine.venue_id = venues.id) as "recommendedByMe"`;

const venueRows =
  sqlStatement<VenueRow>(sql`select venues.id, venues.name, venues.kind, venues.sample,
    to_json(venues.cuisines) as cuisines, to_json(venues.star_counts) as "starCounts",
    ${shownReviewCount('venues')} as "reviewCount", venues.city_id as "cityId",
    cities.name as city, cities.country, cities.time_zone as "timeZone", ${goingOutColumns},
    ${dietOptionsColumn}, ${ownVenueColumns}, ${wantedColumn(viewerId)},
    coalesce(${venueCover(viewerId)}, case when dishes.photo_path is not null
      then ${dishCover(viewerId)} end) as "photoPath",
    case when dishes.id is not null then json_build_object(
      'id', dishes.id, 'name', dishes.name, 'tagCount', dishes.tag_count, 'tagSums', dishes.tag_sums,
      'dietFacts', ${dishDietFacts}) end as best
  from unnest(${ids}, ${bestIds}) with ordinality as wanted (id, best_id, place)
  join venues on venues.id = wanted.id
  join cities on cities.id = venues.city_id
  left join dishes on dishes.id = wanted.best_id
  where ${venueVisible(sql`venues.id`)} or ${sql.placeholder('hiddenToo')}
  order by wanted.place`);

const dishRows =
  sqlStatement<DishRow>(sql`select dishes.id, dishes.name, dishes.tag_count as "tagCount",
    to_json(dishes.tag_sums) as "tagSums", to_json(dishes.star_counts) as "starCounts",
    ${shownReviewCount('dishes')} as "reviewCount", ${dishCover(viewerId)} as "photoPath",
    venues.id as "venueId", venues.name as "venueName", venues.sample,
    ${dishDietFacts} as "dietFacts", ${ownDishColumns}
  from unnest(${ids}) with ordinality as wanted (id, place)
  join dishes on dishes.id = wanted.id
  join venues on venues.id = dishes.venue_id
  where dishes.status = 'visible' and ${venueVisible(sql`venues.id`)}
  order by wanted.place`);

/** The cards of the visible venues among `venueIds`, in that order. */
export async function venueCards(
  reading: Reading,
  venueIds: string[],
  origin: Position | null = null,
  { hiddenToo = false, dietary }: { hiddenToo?: boolean; dietary?: DietaryFlag[] } = {},
): Promise<VenueCard[]> {
  if (venueIds.length === 0) return [];
  const { db, viewer } = reading;
  const distinct = [...new Set(venueIds)];
  const matchOf = await venueMatches(reading, distinct, origin, dietary);
  const matches = new Map(distinct.map((id) => [id, matchOf(id)]));
  const rows = await venueRows(db, {
    ids: distinct,
    hiddenToo,
    bestIds: [...matches.values()].map(({ bestDishId }) => bestDishId),
    viewerId: viewer.id,
  });
  return rows.map((row) => {
    const { match, fit, distanceMeters } = matches.get(row.id) ?? matchOf(row.id);
    const bestDish = row.best && dishRefOf(viewer, row.best);
    return Object.assign(row, ratingStats(row.starCounts), openFacts(row, reading.now), {
      match,
      fit,
      distanceMeters,
      bestDish,
    });
  });
}

/** Resolves to a function that adds the viewer's match to any of these venues. */
export async function venueRefs(
  reading: Reading,
  venueIds: string[],
): Promise<(venue: { id: string; name: string }) => VenueRef> {
  const matchOf = await venueMatches(reading, venueIds);
  return ({ id, name }) => {
    const { match, fit } = matchOf(id);
    return { id, name, match, fit };
  };
}

/** The cards of the visible dishes among `dishIds`, in that order. */
export async function dishCards(
  reading: Reading,
  dishIds: string[],
  origin: Position | null = null,
): Promise<DishCard[]> {
  if (dishIds.length === 0) return [];
  const { db, viewer } = reading;
  const rows = await dishRows(db, { ids: [...new Set(dishIds)], viewerId: viewer.id });
  const venueIds = rows.map(({ venueId }) => venueId);
  const matchOf = await venueMatches(reading, venueIds, origin);
  return rows.map((row) => {
    const { match, fit, distanceMeters } = matchOf(row.venueId);
    return {
      ...dishRefOf(viewer, row),
      ...ratingStats(row.starCounts),
      venue: { id: row.venueId, name: row.venueName, match, fit },
      reviewCount: row.reviewCount,
      myRating: row.myRating,
      photoPath: row.photoPath,
      sample: row.sample,
      distanceMeters,
    };
  });
}
