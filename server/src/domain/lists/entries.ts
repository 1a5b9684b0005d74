import { MAX_LIST_ENTRIES } from '@food/core';
import { and, asc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { conflict } from '../../http/refusal';
import { rowsOf, type Db } from '../../platform/db/database';
import { listEntries } from '../../platform/db/schema';
import type { Sequence } from './order';

export type Entry = typeof listEntries.$inferSelect;

/** The entries that are on a list, and not those that wait to be restored. */
export function liveEntriesOn(listId: string): SQL | undefined {
  return and(eq(listEntries.listId, listId), isNull(listEntries.removedAt));
}

export function sequenceOf(listId: string): Sequence {
  return { tables: [listEntries], where: sql`list_id = ${listId}` };
}

/** All of a list, in its owner's order. An entry's venue may be hidden. */
export function entriesOf(db: Db, listId: string): Promise<Entry[]> {
  return db
    .select()
    .from(listEntries)
    .where(liveEntriesOn(listId))
    .orderBy(asc(listEntries.position));
}

export function checkRoom(existing: number, added: number): void {
  if (added === 0 || existing + added <= MAX_LIST_ENTRIES) return;
  const most = `A list holds ${MAX_LIST_ENTRIES.toLocaleString('en')} places`;
  const room = (MAX_LIST_ENTRIES - existing).toLocaleString('en');
  const left = added === 1 ? 'is full' : `has room for ${room} more`;
  throw conflict('list_full', `${most}, and this one ${left}. Use another list.`);
}

export interface ListedVenue {
  id: string;
  name: string;
  visible: boolean;
}

/** The venue that each of these ids leads to today, which after a merger is another. */
export async function venuesNow(db: Db, ids: string[]): Promise<Map<string, ListedVenue>> {
  const rows = await rowsOf<ListedVenue & { asked: string }>(
    db,
    sql`select asked.id as asked, venues.id, venues.name, venues.status = 'visible' as visible
      from venues asked join venues on venues.id = coalesce(asked.merged_into, asked.id)
      where asked.id = any(${sql.param(ids)}::uuid[])`,
  );
  return new Map(rows.map(({ asked, ...venue }) => [asked, venue]));
}

/** For two entries that turn out to be one place. */
export function joinNotes(first: string, second: string): string {
  return first.includes(second) ? first : [first, second].filter(Boolean).join('\n');
}
