import { inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { newId } from '../../../platform/db/columns';
import type { Db } from '../../../platform/db/database';
import { lockRows } from '../../../platform/db/locks';
import { venues } from '../../../platform/db/schema';
import type { Transaction } from '../../../platform/transact';
import { batches } from '../collections';
import type { VenueRow } from '../stored-venue';
import { recognise, type Recognised } from './recognise';
import { changedRow, IMPORTED_COLUMNS, isKept, newRow, type ImportedRow } from './venue-changes';
import type { VenueCollector } from './venue-entries';

export interface VenueCounts {
  added: number;
  updated: number;
  unchanged: number;
  /** A diner added it, or its owner or a moderator keeps it. */
  kept: number;
  closedDown: number;
}

const ROWS_PER_WRITE = 400;
const COLUMNS = ['id', ...IMPORTED_COLUMNS] as const;
const STORED_NAMES = COLUMNS.map(toSnakeCase);
const columns = sql.raw(STORED_NAMES.join(', '));

/** Rows travel as one JSON value, which costs a fraction of a parameter for each column. */
function given(rows: (ImportedRow & { id: string })[]): ReturnType<typeof sql> {
  const records = rows.map((row) => {
    const record: Record<string, unknown> = {};
    // A key that is left out reads as null.
    COLUMNS.forEach((key, at) => (record[STORED_NAMES[at] ?? key] = row[key] ?? undefined));
    return record;
  });
  return sql`json_populate_recordset(null::venues, ${JSON.stringify(records)}::text::json) given`;
}

function readVenues(db: Db, ids: string[]): Promise<VenueRow[]> {
  return db.select().from(venues).where(inArray(venues.id, ids));
}

/** Brings stored venues up to date. */
async function refresh(
  db: Db,
  ids: string[],
  { known }: Recognised,
  counts: VenueCounts,
): Promise<void> {
  const change = (venue: VenueRow): VenueRow | null =>
    changedRow(venue, known.get(venue.id) ?? null);
  const changing: string[] = [];
  for (const venue of await readVenues(db, ids)) {
    const changes = change(venue) !== null;
    if (changes) changing.push(venue.id);
    if (!known.get(venue.id)) counts.closedDown += Number(changes);
    else if (!venue.imported || isKept(venue)) counts.kept += 1;
    else counts[changes ? 'updated' : 'unchanged'] += 1;
  }
  if (changing.length === 0) return;
  // Only these are locked, and read again, since a running server may have changed them.
  await lockRows(db, venues, changing);
  const rows = (await readVenues(db, changing)).flatMap((venue) => change(venue) ?? []);
  const values = sql.raw(
    STORED_NAMES.slice(1)
      .map((name) => `${name} = given.${name}`)
      .join(', '),
  );
  await db.execute(sql`update venues set ${values} from ${given(rows)} where venues.id = given.id`);
}

export async function saveVenues(
  { db, now }: Transaction,
  { entries, former }: VenueCollector,
  onProgress: (share: number) => void,
): Promise<VenueCounts> {
  const recognised = await recognise(db, entries, former);
  const { fresh, known } = recognised;
  const counts = { added: fresh.length, updated: 0, unchanged: 0, kept: 0, closedDown: 0 };
  let done = 0;
  const advance = (handled: number): void => {
    onProgress((done += handled) / (fresh.length + known.size));
  };
  for (const batch of batches(fresh, ROWS_PER_WRITE)) {
    const rows = batch.map((entry) => Object.assign(newRow(entry), { id: newId() }));
    await db.execute(sql`insert into venues (${columns}, created_at)
      select ${columns}, ${now.toISOString()}::timestamptz from ${given(rows)}`);
    advance(batch.length);
  }
  for (const ids of batches([...known.keys()].sort(), ROWS_PER_WRITE)) {
    await refresh(db, ids, recognised, counts);
    advance(ids.length);
  }
  return counts;
}
