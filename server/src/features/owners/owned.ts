import { api } from '@food/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import { statement, type Db } from '../../platform/db/database';
import { cities, venues } from '../../platform/db/schema';
import { venueVisible } from '../../platform/db/visibility';
import { venueCards } from '../../domain/cards/cards';
import { read, type Reading } from '../../http/endpoint';
import { cutPage, timeCursor, timeKeyOf } from '../../http/paging';
import { forbidden, found } from '../../http/refusal';

export interface ZonedVenue {
  id: string;
  ownerId: string | null;
  timeZone: string;
}

const venueById = statement((db) =>
  db
    .select({ id: venues.id, ownerId: venues.ownerId, timeZone: cities.timeZone })
    .from(venues)
    .innerJoin(cities, eq(cities.id, venues.cityId))
    .where(and(eq(venues.id, sql.placeholder('id')), venueVisible(venues.id))),
);

export async function zonedVenue(db: Db, id: string): Promise<ZonedVenue> {
  return found((await venueById(db).execute({ id }))[0], 'place');
}

/**
 * The viewer's own venue; being a moderator gives no such right. Only one person passes, and their
 * writes run one at a time, so what follows needs no lock on the venue.
 */
export async function ownedVenue({ db, viewer }: Reading, id: string): Promise<ZonedVenue> {
  const venue = await zonedVenue(db, id);
  if (venue.ownerId !== viewer.id) throw forbidden("Only this place's owner can do this.");
  return venue;
}

export const ownVenues = read(api.ownVenues, async (reading, { query }) => {
  const { cursorTime, cursorId } = timeCursor(query.cursor, 'oldest');
  const rows = await reading.db
    .select({ id: venues.id, createdAt: venues.createdAt })
    .from(venues)
    .where(
      and(
        eq(venues.ownerId, reading.viewer.id),
        venueVisible(venues.id),
        gt(sql`(${venues.createdAt}, ${venues.id})`, sql`(${cursorTime}, ${cursorId})`),
      ),
    )
    .orderBy(venues.createdAt, venues.id)
    .limit(query.limit + 1);
  const page = cutPage(rows, query.limit, timeKeyOf);
  const ids = page.items.map(({ id }) => id);
  return { ...page, items: await venueCards(reading, ids) };
});
