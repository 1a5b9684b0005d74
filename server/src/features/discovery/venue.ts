import {
  api,
  distanceMeters,
  explainVenue,
  matchOfVenue,
  positionOf,
  ratingStats,
  type VenueDetail,
  hasConflict,
} from '@food/core';
import { sql } from 'drizzle-orm';
import { sqlStatement } from '../../platform/db/database';
import { posts } from '../../platform/db/schema';
import { itemVisible, personVisible } from '../../platform/db/visibility';
import { read } from '../../http/endpoint';
import { found } from '../../http/refusal';
import { nearOffers, offersShown, type OfferJson } from '../owners/shown-offers';
import { ownVenueColumns, goingOutColumns } from '../../domain/cards/cards';
import { shownReviewCount } from '../../domain/counters/shown-reviews';
import { comingWeek, openFacts } from '../../domain/hours';
import { wantedColumn } from '../../domain/lists/saves';
import { currencyOf } from '../../domain/venues/currency';
import { creatorMayCorrect } from '../../domain/venues/rights';
import { reviewPhotos, venuePhotos } from '../../domain/cards/covers';
import { viralDishes } from '../trending/viral';
import { inOrderOfMatch, menuColumns, menuDishOf, ownershipColumns, type MenuRow } from './menu';
import { leftOutBy, originOf } from '../../domain/ranking';
import { dietOptionsColumn } from '../../domain/diet/facts';

const GALLERY_POSTS = 6;
const GALLERY_REVIEWS = 6;
const viewerId = sql.placeholder('viewerId');

// prettier-ignore
type VenueRow = Pick<VenueDetail,
  | 'id' | 'name' | 'kind' | 'lat' | 'lon' | 'address' | 'cityId' | 'city' | 'country' | 'timeZone'
  | 'geoSourceId' | 'cuisines' | 'photoPaths' | 'ownerId' | 'createdBy' | 'starCounts'
  | 'reviewCount' | 'myRating' | 'ownedByMe' | 'dietary' | 'dietarySource' | 'dietaryOnly' | 'dietOptions'
  | 'leftOut' | 'recommendedByMe'
  | 'sample' | 'myRecommendation' | 'createdAt' | 'claimed' | 'claimPending' | 'hidden'
  | 'hours' | 'phone' | 'website' | 'wheelchair' | 'outdoorSeating' | 'nearAddress' | 'pinRough'
  | 'cuisinesGuessed' | 'priceBand' | 'closedDown' | 'factSources' | 'myPriceBand' | 'mayEdit' | 'wanted'
> & { postPhotos: string[]; reviewPhotos: string[]; menu: MenuRow[]; nearOffers: OfferJson[] | null };

const venueRow =
  sqlStatement<VenueRow>(sql`select venues.id, venues.name, venues.kind, venues.lat, venues.lon, venues.address,
    venues.city_id as "cityId", c.name as city, c.country, c.time_zone as "timeZone",
    venues.geo_source_id as "geoSourceId", venues.cuisines, ${venuePhotos} as "photoPaths",
    case when ${personVisible(null, sql`venues.owner_id`)} then venues.owner_id end as "ownerId",
    case when ${personVisible(viewerId, sql`venues.created_by`)} then venues.created_by end as "createdBy",
    venues.owner_id is not null as claimed, to_json(venues.created_at) as "createdAt",
    venues.star_counts as "starCounts", ${shownReviewCount('venues')} as "reviewCount",
    ${ownershipColumns}, ${ownVenueColumns},
    venues.id in (select venue_id from (${leftOutBy(viewerId)}) left_out) as "leftOut",
    ${dietOptionsColumn}, venues.dietary,
    venues.dietary_source as "dietarySource", venues.dietary_only as "dietaryOnly",
    (select json_build_object('note', note) from recommendations
      where author_id = ${viewerId} and venue_id = venues.id) as "myRecommendation",
    exists (select from claims where venue_id = venues.id and user_id = ${viewerId}
      and claims.status = 'pending') as "claimPending",
    ${wantedColumn(viewerId)},
    ${goingOutColumns}, venues.phone, venues.website, venues.wheelchair,
    venues.outdoor_seating as "outdoorSeating", venues.near_address as "nearAddress",
    venues.pin_rough as "pinRough", venues.fact_sources as "factSources",
    (select band from venue_prices where venue_id = venues.id and author_id = ${viewerId}) as "myPriceBand",
    ${creatorMayCorrect(viewerId, sql.placeholder('now'))} as "mayEdit",
    venues.status = 'hidden' as hidden, ${nearOffers} as "nearOffers",
    array(select photo_paths[1] from posts
      where posts.venue_id = venues.id and ${itemVisible(viewerId, posts)}
      order by posts.created_at desc limit ${sql.raw(String(GALLERY_POSTS))}) as "postPhotos",
    array(select unnest(photo_paths) from (${reviewPhotos(viewerId, sql`reviews.venue_id = venues.id`)}
      limit ${sql.raw(String(GALLERY_REVIEWS))}) latest) as "reviewPhotos",
    (select coalesce(json_agg(dish order by dish.id), '[]')
      from (select ${menuColumns} from dishes
        where dishes.venue_id = venues.id and dishes.status = 'visible') dish) as menu
  from venues join cities c on c.id = venues.city_id
  where venues.id = (select coalesce(merged_into, id) from venues where id = ${sql.placeholder('id')})
    and (venues.status = 'visible' or coalesce(venues.owner_id, venues.created_by) = ${viewerId})`);

/** One statement reads the venue and its dishes, so its match always agrees with its menu. */
export const getVenue = read(api.getVenue, async (reading, { params, query }) => {
  const { db, viewer, now } = reading;
  const { taste } = viewer;
  const origin = originOf(query);
  const [row] = await venueRow(db, { id: params.id, viewerId: viewer.id, now: now.toISOString() });
  const venue = found(row, 'place');
  const served = venue.menu.filter(({ offMenu }) => !offMenu);
  const why = taste && explainVenue(taste, venue, served);
  const { match, fit } = matchOfVenue(taste, venue, served);
  const viral = viralDishes(reading, venue.id);
  const dishes = served
    .map((dish) => menuDishOf(viewer, dish, viral.has(dish.id)))
    .sort(inOrderOfMatch);
  const bestDish = dishes.find((dish) => dish.match.percent !== null && !hasConflict(dish)) ?? null;
  const photos = [...new Set([...venue.photoPaths, ...venue.postPhotos, ...venue.reviewPhotos])];
  const gallery = photos.length === 0 && bestDish?.photoPath ? [bestDish.photoPath] : photos;
  const pin = positionOf(venue);
  return {
    ...venue,
    ...ratingStats(venue.starCounts),
    ...openFacts(venue, now),
    week: comingWeek(venue, now),
    mayEdit: venue.mayEdit || venue.ownedByMe || viewer.role === 'moderator',
    match,
    fit,
    why,
    dishes,
    offMenuDishes: venue.menu
      .filter(({ offMenu }) => offMenu)
      .map((dish) => menuDishOf(viewer, dish, false)),
    currency: currencyOf(venue.country),
    bestDish,
    gallery,
    offers: offersShown(reading, venue, match.percent),
    photoPath: gallery[0] ?? null,
    distanceMeters: origin && pin && distanceMeters(origin, pin),
    locationUnverified: pin === null,
    fromOpenStreetMap: venue.geoSourceId !== null,
    createdAt: new Date(venue.createdAt).toISOString(),
  };
});
