import { BEEN, type ListEntriesQuery, type ListEntry, type Page } from '@food/core';
import { and, eq, sql } from 'drizzle-orm';
import { venueCards } from '../../domain/cards/cards';
import { arrange, measuredFrom, ownList, type Placed } from '../../domain/lists';
import type { Reading } from '../../http/endpoint';
import { sqlStatement, statement } from '../../platform/db/database';
import { listEntries, users } from '../../platform/db/schema';
import { personVisible } from '../../platform/db/visibility';
import { visitedVenues, visitsAt } from './been';

const { placeholder } = sql;

/** What an entry says by itself. */
type Saved = Omit<ListEntry, 'venue' | 'hidden' | 'visit'> & { venueId: string | null };

/** Without the notes, which for a long list are most of its weight. */
const placesOn = sqlStatement<Placed & { id: string }>(sql`
  select id, venue_id as "venueId", position::float8 from ${listEntries}
  where list_id = ${placeholder('listId')} and removed_at is null`);

const savedRows = statement((db) => {
  const { id, venueId, name, note, address, lat, lon, sourceId } = listEntries;
  const from = { id: users.id, handle: users.handle };
  return db
    .select({ id, venueId, name, note, address, lat, lon, from })
    .from(listEntries)
    .leftJoin(users, and(eq(users.id, sourceId), personVisible(placeholder('viewerId'), users.id)))
    .where(sql`${id} = any(${placeholder('ids')}::uuid[])`);
});

async function savedPage(
  reading: Reading,
  id: string,
  query: ListEntriesQuery,
): Promise<Page<Saved>> {
  const { db, viewer } = reading;
  const list = await ownList(reading, id);
  const page = await arrange(reading, await placesOn(db, { listId: list.id }), query);
  const ids = page.items.map((place) => place.id);
  const rows = await savedRows(db).execute({ ids, viewerId: viewer.id });
  return { ...page, items: ids.flatMap((wanted) => rows.find((row) => row.id === wanted) ?? []) };
}

async function visitedPage(reading: Reading, query: ListEntriesQuery): Promise<Page<Saved>> {
  const visited = await visitedVenues(reading.db, { authorId: reading.viewer.id });
  const page = await arrange(reading, visited, query);
  const unsaid = { name: '', note: '', address: '', lat: null, lon: null, from: null };
  return { ...page, items: page.items.map(({ venueId }) => ({ ...unsaid, id: venueId, venueId })) };
}

export async function readEntries(
  reading: Reading,
  id: string,
  query: ListEntriesQuery,
): Promise<Page<ListEntry>> {
  const page = await (id === BEEN ? visitedPage(reading, query) : savedPage(reading, id, query));
  const venueIds = page.items.flatMap(({ venueId }) => venueId ?? []);
  const [cards, visits] = await Promise.all([
    venueCards(reading, venueIds, measuredFrom(reading, query), { dietary: query.dietary }),
    visitsAt(reading, venueIds),
  ]);
  const items = page.items.map((entry): ListEntry => {
    const venue = cards.find((card) => card.id === entry.venueId) ?? null;
    return {
      ...entry,
      name: venue?.name ?? entry.name,
      venue,
      hidden: entry.venueId !== null && !venue,
      visit: (venue && visits.get(venue.id)) ?? null,
    };
  });
  return { ...page, items };
}
