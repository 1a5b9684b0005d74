import {
  DIETARY_CAP,
  dishPercent,
  distanceMeters,
  ratingFigures,
  venuePercent,
  type DishCard,
  type DishRef,
  type Position,
  type VenueCard,
  type VenueRef,
} from '@food/core';
import { and, eq, inArray } from 'drizzle-orm';
import type { Viewer } from '../auth/viewer';
import { cities, dishes, venues } from '../db/schema';
import { venueVisible } from '../db/visibility';
import type { Reading } from '../http/endpoint';

export const dishRefColumns = {
  id: dishes.id,
  name: dishes.name,
  tagCount: dishes.tagCount,
  tagSums: dishes.tagSums,
};

/** A dish with the viewer's match; `venue` supplies the dietary needs that are not confirmed. */
export function dishRefOf(
  { taste }: Viewer,
  dish: Pick<typeof dishes.$inferSelect, keyof typeof dishRefColumns>,
  venue: Pick<VenueRef, 'fit'>,
): DishRef {
  return {
    id: dish.id,
    name: dish.name,
    tagCount: dish.tagCount,
    match: { percent: taste && dishPercent(taste, dish.tagSums, dish.tagCount), estimate: false },
    fit: { capped: false, gap: null, unconfirmed: venue.fit.unconfirmed },
  };
}

/** The cards of the visible venues among `ids`, in that order. */
export async function venueCards(
  { db, viewer }: Reading,
  ids: string[],
  origin: Position | null = null,
): Promise<VenueCard[]> {
  const rows = await db
    .select({ venue: venues, city: cities.name })
    .from(venues)
    .innerJoin(cities, eq(cities.id, venues.cityId))
    .where(and(inArray(venues.id, ids), venueVisible(venues.id)));
  const menu = await db.select().from(dishes).where(inArray(dishes.venueId, ids));
  const { taste } = viewer;
  return rows
    .sort((one, other) => ids.indexOf(one.venue.id) - ids.indexOf(other.venue.id))
    .map(({ venue, city }) => {
      const unconfirmed = taste?.dietary.filter((flag) => !venue.dietary.includes(flag)) ?? [];
      const tasted = menu
        .filter((dish) => dish.venueId === venue.id)
        .map((dish) => dishRefOf(viewer, dish, { fit: { capped: false, gap: null, unconfirmed } }))
        .filter((dish) => dish.match.percent !== null)
        .sort((one, other) => (other.match.percent ?? 0) - (one.match.percent ?? 0));
      const sum = tasted.reduce((total, dish) => total + (dish.match.percent ?? 0), 0);
      const liked = venue.cuisines.some((cuisine) => taste?.cuisines.includes(cuisine));
      const lacks = unconfirmed.length > 0;
      const capped = lacks && venuePercent(sum, tasted.length, liked, false) > DIETARY_CAP;
      const percent = taste && venuePercent(sum, tasted.length, liked, lacks);
      const { lat, lon } = venue;
      return {
        ...venue,
        ...ratingFigures(venue.starCounts),
        city,
        match: { percent, estimate: tasted.length === 0 },
        fit: { capped, gap: null, unconfirmed },
        bestDish: tasted[0] ?? null,
        photoPath: venue.photoPaths[0] ?? null,
        distanceMeters:
          origin && lat !== null && lon !== null ? distanceMeters(origin, { lat, lon }) : null,
      };
    });
}

/** Resolves to a function that adds the viewer's match to any of these venues. */
export async function venueRefs(
  reading: Reading,
  ids: string[],
): Promise<(venue: { id: string; name: string }) => VenueRef> {
  const cards = await venueCards(reading, ids);
  return ({ id, name }) => {
    const {
      match = { percent: null, estimate: true },
      fit = { capped: false, gap: null, unconfirmed: [] },
    } = cards.find((card) => card.id === id) ?? {};
    return { id, name, match, fit };
  };
}

/** The cards of the visible dishes among `ids`, in that order. */
export async function dishCards(
  reading: Reading,
  ids: string[],
  origin: Position | null = null,
): Promise<DishCard[]> {
  const rows = await reading.db.select().from(dishes).where(inArray(dishes.id, ids));
  const places = await venueCards(
    reading,
    rows.map((dish) => dish.venueId),
    origin,
  );
  return rows
    .sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id))
    .flatMap((dish) => {
      const venue = places.find(({ id }) => id === dish.venueId);
      if (!venue) return [];
      return {
        ...dishRefOf(reading.viewer, dish, venue),
        ...ratingFigures(dish.starCounts),
        venue,
        reviewCount: dish.reviewCount,
        photoPath: dish.photoPath,
        distanceMeters: venue.distanceMeters,
      };
    });
}
