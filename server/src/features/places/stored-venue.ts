import type { SavedVenue } from '@food/core';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { only, type Db } from '../../platform/db/database';
import { cities, venues } from '../../platform/db/schema';
import { venueVisible } from '../../platform/db/visibility';
import { beforeLocking } from '../../platform/db/locks';
import { venueCards } from '../../domain/cards/cards';
import { venuePhotos } from '../../domain/cards/covers';
import type { Writing } from '../../http/endpoint';
import { forbidden, found } from '../../http/refusal';
import type { CityRow } from './city-choice';

export type VenueRow = typeof venues.$inferSelect;

/** Changes to one venue and its dishes run one at a time. */
export async function lockVenue({ db }: Writing, id: string): Promise<VenueRow> {
  await beforeLocking(db, venues, [id]);
  const [venue] = await db
    .select()
    .from(venues)
    .where(and(eq(venues.id, id), venueVisible(venues.id)))
    .for('no key update');
  return found(venue, 'place');
}

export function assertMayEdit({ viewer }: Writing, venue: VenueRow): void {
  if (venue.ownerId !== viewer.id && viewer.role !== 'moderator') {
    throw forbidden("Only this place's owner or a moderator can change it.");
  }
}

export async function cityOfVenue(db: Db, { cityId }: VenueRow): Promise<CityRow> {
  return only(await db.select().from(cities).where(eq(cities.id, cityId)));
}

export async function shownPhotos(db: Db, id: string): Promise<string[]> {
  return only(await db.select({ paths: venuePhotos }).from(venues).where(eq(venues.id, id))).paths;
}

export async function savedVenue(writing: Writing, id: string): Promise<SavedVenue> {
  const columns = { ...getTableColumns(venues), photoPaths: venuePhotos };
  const venue = only(await writing.db.select(columns).from(venues).where(eq(venues.id, id)));
  const card = only(await venueCards(writing, [id]));
  return { ...venue, ...card, locationUnverified: venue.lat === null };
}
