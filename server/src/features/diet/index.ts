import { api } from '@food/core';
import { and, eq } from 'drizzle-orm';
import { confirmedFlags } from '../../domain/diet/venue-flags';
import { write, type Writing } from '../../http/endpoint';
import type { Feature } from '../../http/feature';
import { forbidden, found } from '../../http/refusal';
import { dietReports, dishes, ratings, venues } from '../../platform/db/schema';
import { lockVenue, type VenueRow } from '../places/stored-venue';

const confirmVenueDiet = write(api.confirmVenueDiet, async (writing, { params, body }) => {
  const venue = await lockVenue(writing, params.id);
  if (venue.ownerId !== writing.viewer.id) {
    throw forbidden("Only this place's owner can confirm its dietary options.");
  }
  const flags = confirmedFlags(body.dietary, body.dietaryOnly);
  await writing.db.update(venues).set(flags).where(eq(venues.id, venue.id));
  return flags;
});

/** Holding the venue keeps the dish from being renamed or removed meanwhile. */
async function lockVenueOfDish(writing: Writing, dishId: string): Promise<VenueRow> {
  const [dish] = await writing.db
    .select({ venueId: dishes.venueId })
    .from(dishes)
    .where(and(eq(dishes.id, dishId), eq(dishes.status, 'visible')));
  return lockVenue(writing, found(dish, 'dish').venueId);
}

const reportDishDiet = write(api.reportDishDiet, async (writing, { params, body: { diet } }) => {
  const { db, viewer } = writing;
  const venue = await lockVenueOfDish(writing, params.id);
  if (venue.ownerId === viewer.id) throw forbidden("As the owner, set the dish's own flags.");
  const [vote] = await db
    .select({ id: ratings.id })
    .from(ratings)
    .where(and(eq(ratings.authorId, viewer.id), eq(ratings.dishId, params.id)));
  if (!vote) throw forbidden('Rate this dish first. Only diners who have had it can report.');
  await db
    .insert(dietReports)
    .values({ ratingId: vote.id, authorId: viewer.id, dishId: params.id, diet })
    .onConflictDoUpdate({ target: dietReports.ratingId, set: { diet } });
  return {};
});

const withdrawDietReport = write(api.withdrawDietReport, async (writing, { params }) => {
  await lockVenueOfDish(writing, params.id);
  await writing.db
    .delete(dietReports)
    .where(and(eq(dietReports.authorId, writing.viewer.id), eq(dietReports.dishId, params.id)));
  return {};
});

export const dietFeature: Feature = {
  endpoints: [confirmVenueDiet, reportDishDiet, withdrawDietReport],
};
