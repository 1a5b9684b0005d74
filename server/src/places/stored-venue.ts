import type { SavedVenue } from '@food/core';
import { and, eq } from 'drizzle-orm';
import { only } from '../db/database';
import { cities, venues } from '../db/schema';
import { venueVisible } from '../db/visibility';
import { venueCards } from '../discovery/cards';
import type { Writing } from '../http/endpoint';
import { found } from '../http/refusal';
import { indexNames } from '../search/entries';

export type VenueRow = typeof venues.$inferSelect;

/** Changes to one venue and its dishes run one at a time. */
export async function lockVenue({ db }: Writing, id: string): Promise<VenueRow> {
  const [venue] = await db
    .select()
    .from(venues)
    .where(and(eq(venues.id, id), venueVisible(venues.id)))
    .for('no key update');
  return found(venue, 'place');
}

/** Tells search and the ranking that a venue or its menu changed. */
export async function announce(writing: Writing, venueId: string): Promise<void> {
  await indexNames(writing.db, [venueId]);
  writing.changedVenues.add(venueId);
}

export async function savedVenue(writing: Writing, venue: VenueRow): Promise<SavedVenue> {
  const { country } = only(
    await writing.db.select().from(cities).where(eq(cities.id, venue.cityId)),
  );
  const card = only(await venueCards(writing, [venue.id]));
  return { ...venue, ...card, country, locationUnverified: venue.lat === null };
}
