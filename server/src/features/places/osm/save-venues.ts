import { isDeepStrictEqual } from 'node:util';
import { distanceMeters } from '@food/core';
import { and, eq, isNull, not, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../../platform/db/database';
import { venues } from '../../../platform/db/schema';
import type { Transaction } from '../../../platform/transact';
import { indexNames } from '../../../domain/name-index/entries';
import { append, batches, cheapest } from '../collections';
import { pinOf } from '../pin';
import type { VenueRow } from '../stored-venue';
import { boundsOf } from './shapes';
import { SAME_ENTRY_METERS, type VenueEntry } from './venue-entries';

export interface VenueCounts {
  added: number;
  updated: number;
  unchanged: number;
  /** A diner added it, or its owner or a moderator keeps it. */
  kept: number;
}

/** How far mappers may move a venue that keeps its id and its name. */
const MOVED_METERS = 2000;
const MARGIN_DEGREES = 0.1;
const ROWS_PER_INSERT = 500;

function venuesAround(db: Db, entries: VenueEntry[]): Promise<VenueRow[]> {
  const [west, south, east, north] = boundsOf(entries.map(({ lat, lon }) => [lon, lat]));
  const within = (axis: 'lat' | 'lon', from: number, to: number): SQL =>
    sql`coalesce((${venues.imported} ->> ${axis}::text)::float8, ${venues[axis]})
      between ${from - MARGIN_DEGREES} and ${to + MARGIN_DEGREES}`;
  return db
    .select()
    .from(venues)
    .where(and(not(venues.sample), within('lat', south, north), within('lon', west, east)));
}

function metersFrom(entry: VenueEntry, venue: VenueRow): number {
  const position = venue.imported ?? pinOf(venue);
  return position ? distanceMeters(entry, position) : Infinity;
}

/** An id alone proves nothing, since some tools number each extract from 1. */
function recogniser(stored: VenueRow[]): (entry: VenueEntry) => VenueRow | null {
  const byKey = new Map<string, VenueRow[]>();
  for (const venue of stored) {
    append(byKey, `id ${venue.geoSourceId ?? ''}`, venue);
    for (const key of new Set([venue.nameKey, venue.imported?.nameKey ?? venue.nameKey])) {
      append(byKey, `name ${key}`, venue);
    }
  }
  return (entry) => {
    const sameId = byKey.get(`id ${entry.geoSourceId}`)?.find((venue) => {
      const sameName = venue.imported?.nameKey === entry.nameKey;
      return metersFrom(entry, venue) <= (sameName ? MOVED_METERS : SAME_ENTRY_METERS);
    });
    const namesakes = byKey.get(`name ${entry.nameKey}`) ?? [];
    const nearest = sameId ?? cheapest(namesakes, (venue) => metersFrom(entry, venue));
    return nearest && (sameId || metersFrom(entry, nearest) <= SAME_ENTRY_METERS) ? nearest : null;
  };
}

function rowOf(entry: VenueEntry): VenueEntry & Pick<VenueRow, 'imported' | 'dietarySource'> {
  const { nameKey, lat, lon } = entry;
  return { ...entry, imported: { nameKey, lat, lon }, dietarySource: 'osm' };
}

async function refresh(
  { db, changedVenues }: Transaction,
  venue: VenueRow,
  entry: VenueEntry,
): Promise<keyof VenueCounts> {
  if (!venue.imported || venue.ownerId || venue.editedAt) return 'kept';
  // Where the extract has no cuisine, a diner may have supplied one.
  const { cuisines, ...details } = rowOf(entry);
  const changes = cuisines.length > 0 ? { ...details, cuisines } : details;
  if (isDeepStrictEqual({ ...venue, ...changes }, { ...venue })) return 'unchanged';
  await db
    .update(venues)
    .set(changes)
    .where(and(eq(venues.id, venue.id), isNull(venues.ownerId), isNull(venues.editedAt)));
  changedVenues.add(venue.id);
  return 'updated';
}

export async function saveVenues(
  transaction: Transaction,
  entries: VenueEntry[],
): Promise<VenueCounts> {
  const { db, now, changedVenues } = transaction;
  const counts = { added: 0, updated: 0, unchanged: 0, kept: 0 };
  if (entries.length === 0) return counts;
  const recognise = recogniser(await venuesAround(db, entries));
  const fresh: VenueEntry[] = [];
  for (const entry of entries) {
    const venue = recognise(entry);
    if (venue) counts[await refresh(transaction, venue, entry)] += 1;
    else fresh.push(entry);
  }
  for (const batch of batches(fresh, ROWS_PER_INSERT)) {
    const rows = batch.map((entry) => ({ ...rowOf(entry), createdAt: now }));
    const added = await db.insert(venues).values(rows).returning({ id: venues.id });
    for (const { id } of added) changedVenues.add(id);
  }
  await indexNames(db, [...changedVenues]);
  return { ...counts, added: fresh.length };
}
