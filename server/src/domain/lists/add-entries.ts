import { hash } from 'node:crypto';
import { nameKey } from '@food/core';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Writing } from '../../http/endpoint';
import { newId } from '../../platform/db/columns';
import type { Db } from '../../platform/db/database';
import { listEntries } from '../../platform/db/schema';
import { checkRoom, entriesOf, joinNotes, sequenceOf, venuesNow, type Entry } from './entries';
import { screenIfShared, type List } from './lists';
import { GAP, lastPosition } from './order';

export interface NewEntry {
  /** Without one, or with one that is gone or hidden, the entry is only a name. */
  venueId?: string | null;
  name: string;
  address?: string | null;
  lat?: number | null;
  lon?: number | null;
  note?: string | null;
  /** The diner whose list it is copied from, with their note. */
  sourceId?: string | null;
  /** What else tells two places of one name apart, such as the link in a file. */
  identity?: string | null;
}

/** About ten metres, so that a spreadsheet's rounding changes nothing. */
const POSITION_DIGITS = 4;

function importKeyOf({ name, address, lat, lon, identity }: NewEntry): string {
  const position = [lat, lon].map((degrees) => degrees?.toFixed(POSITION_DIGITS) ?? '');
  const said = [nameKey(name) || name, nameKey(address ?? ''), ...position, identity ?? ''];
  return hash('sha256', JSON.stringify(said), 'base64url');
}

/** One statement with one parameter, however many rows. */
async function storeAll(db: Db, entries: Entry[]): Promise<void> {
  await db.execute(sql`insert into ${listEntries} (id, list_id, author_id, venue_id, name, address,
      lat, lon, import_key, note, note_copied, position, source_id, created_at)
    select * from json_to_recordset(${JSON.stringify(entries)}::text::json) as given (id uuid,
      "listId" uuid, "authorId" uuid, "venueId" uuid, name text, address text, lat float8, lon float8,
      "importKey" text, note text, "noteCopied" boolean, position bigint, "sourceId" uuid,
      "createdAt" timestamptz)
    on conflict (id) do update
      set venue_id = excluded.venue_id, note = excluded.note, note_copied = excluded.note_copied,
        import_key = excluded.import_key`);
}

/**
 * Puts these last on a stored list, all or none, and skips what is there. A name that is there
 * becomes the venue that it now matches. A note fills an empty one and never replaces one.
 */
export async function addEntries(
  writing: Writing,
  list: List,
  given: readonly NewEntry[],
): Promise<{ added: number; skipped: number }> {
  const { db, now } = writing;
  const existing = await entriesOf(db, list.id);
  const venues = await venuesNow(
    db,
    given.flatMap(({ venueId }) => venueId ?? []),
  );
  const last = await lastPosition(db, sequenceOf(list.id));
  const byVenue = new Map(existing.map((entry) => [entry.venueId, entry]));
  const byKey = new Map(existing.map((entry) => [entry.importKey, entry]));
  const noted = new Set(existing.filter(({ note }) => note !== ''));
  const changed = new Set<Entry>();
  let added = 0;

  for (const item of given) {
    const venue = venues.get(item.venueId ?? '');
    const venueId = venue?.visible ? venue.id : null;
    const importKey = importKeyOf(item);
    const sourceId = item.sourceId === list.authorId ? null : (item.sourceId ?? null);
    const named = byKey.get(importKey);
    // Two branches of a chain may share all that a file says of them.
    const isNamed = venueId === null || named?.venueId === null;
    let entry = (venue && byVenue.get(venue.id)) ?? (isNamed ? named : undefined);
    if (!entry) {
      entry = {
        id: newId(),
        listId: list.id,
        authorId: list.authorId,
        venueId,
        name: item.name,
        address: item.address ?? '',
        lat: item.lat ?? null,
        lon: item.lon ?? null,
        importKey,
        note: '',
        noteCopied: false,
        position: last + GAP * added++,
        sourceId,
        createdAt: now,
        removedAt: null,
      };
    }
    entry.venueId ??= venueId;
    entry.importKey ??= importKey;
    if (item.note && !noted.has(entry)) {
      entry.note = joinNotes(entry.note, item.note);
      entry.noteCopied = sourceId !== null;
    }
    byVenue.set(entry.venueId, entry);
    byKey.set(importKey, entry);
    changed.add(entry);
  }

  checkRoom(existing.length, added);
  const shown = [...changed].filter(({ venueId }) => venueId !== null);
  await screenIfShared(db, list, { note: shown.map(({ note }) => note).join('\n') });
  const venueIds = sql.param(shown.map(({ venueId }) => venueId));
  await db
    .delete(listEntries)
    .where(
      and(
        eq(listEntries.listId, list.id),
        isNotNull(listEntries.removedAt),
        sql`${listEntries.venueId} = any(${venueIds}::uuid[])`,
      ),
    );
  await storeAll(db, [...changed]);
  return { added, skipped: given.length - added };
}
