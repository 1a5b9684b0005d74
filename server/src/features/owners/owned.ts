import { api } from '@food/core';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { statement } from '../../platform/db/database';
import { cities, venues } from '../../platform/db/schema';
import { venueCards } from '../../domain/cards/cards';
import { read, type Reading } from '../../http/endpoint';
import { cutPage, timeCursor, timeKeyOf } from '../../http/paging';
import { forbidden, found } from '../../http/refusal';

export interface ZonedVenue {
  id: string;
  ownerId: string | null;
  timeZone: string;
  status: 'visible' | 'hidden';
}

const venueById = statement((db) =>
  db
    .select({
      id: venues.id,
      ownerId: venues.ownerId,
      timeZone: cities.timeZone,
      status: venues.status,
    })
    .from(venues)
    .innerJoin(cities, eq(cities.id, venues.cityId))
    .where(and(eq(venues.id, sql.placeholder('id')), isNull(venues.mergedInto))),
);

/** A hidden one is there for its owner alone. */
export async function zonedVenue({ db, viewer }: Reading, id: string): Promise<ZonedVenue> {
  const [venue] = await venueById(db).execute({ id });
  const shown = venue?.status === 'visible' || venue?.ownerId === viewer.id;
  return found(shown ? venue : null, 'place');
}

/**
 * The viewer's own venue; being a moderator gives no such right. Only one person passes, and their
 * writes run one at a time, so what follows needs no lock on the venue.
 */
export async function ownedVenue(reading: Reading, id: string): Promise<ZonedVenue> {
  const venue = await zonedVenue(reading, id);
  if (venue.ownerId !== reading.viewer.id) throw forbidden("Only this place's owner can do this.");
  return venue;
}

export const ownVenues = read(api.ownVenues, async (reading, { query }) => {
  const { cursorTime, cursorId } = timeCursor(query.cursor, 'oldest');
  const rows = await reading.db
    .select({ id: venues.id, createdAt: venues.createdAt, status: venues.status })
    .from(venues)
    .where(
      and(
        eq(venues.ownerId, reading.viewer.id),
        isNull(venues.mergedInto),
        gt(sql`(${venues.createdAt}, ${venues.id})`, sql`(${cursorTime}, ${cursorId})`),
      ),
    )
    .orderBy(venues.createdAt, venues.id)
    .limit(query.limit + 1);
  const page = cutPage(rows, query.limit, timeKeyOf);
  const ids = page.items.map(({ id }) => id);
  const hidden = page.items.flatMap(({ id, status }) => (status === 'hidden' ? id : []));
  const cards = await venueCards(reading, ids, null, { hiddenToo: true });
  return { ...page, items: cards.map((card) => ({ ...card, hidden: hidden.includes(card.id) })) };
});
