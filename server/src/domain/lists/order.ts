import { sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { conflict } from '../../http/refusal';
import { only, rowsOf, type Db } from '../../platform/db/database';

// Positions leave gaps, so a move writes one row and the cursors of people who are reading the
// list stay true. Removed entries keep theirs, which is how Undo finds the same place.
export const GAP = 2 ** 20;

/** For how long a removal can be undone. */
export const RESTORABLE_HOURS = 24;

/** The rows that share one order: those of these tables that meet the condition. */
export interface Sequence {
  tables: PgTable[];
  where: SQL;
}

function heldPlaces({ tables, where }: Sequence): SQL {
  const selects = tables.map(
    (table) => sql`select id, venue_id, position from ${table} where ${where}`,
  );
  return sql`(${sql.join(selects, sql` union all `)}) held`;
}

async function positionFrom(db: Db, query: SQL): Promise<number | null> {
  const rows = await rowsOf<{ position: number | null }>(
    db,
    sql`select (${query})::float8 as position`,
  );
  return only(rows).position;
}

async function respace(db: Db, sequence: Sequence): Promise<void> {
  const updates = sequence.tables.map(
    (table, index) => sql`${sql.identifier(`moved_${index}`)} as (update ${table} entry
      set position = spaced.position from spaced where spaced.id = entry.id)`,
  );
  await db.execute(sql`with spaced as (
      select id, ${GAP} * row_number() over (order by position) as position
      from ${heldPlaces(sequence)}
    ), ${sql.join(updates, sql`, `)} select`);
}

export async function lastPosition(db: Db, sequence: Sequence): Promise<number> {
  const last = await positionFrom(db, sql`select max(position) from ${heldPlaces(sequence)}`);
  return (last ?? 0) + GAP;
}

/**
 * A free position just after the entry that has this id or venue, or with `null` before all. An
 * entry that another device has just removed still serves as the mark.
 */
export async function positionAfter(
  db: Db,
  sequence: Sequence,
  mark: string | null,
): Promise<number> {
  const held = heldPlaces(sequence);
  if (mark === null) {
    return ((await positionFrom(db, sql`select min(position) from ${held}`)) ?? 0) - GAP;
  }
  const low = await positionFrom(
    db,
    sql`select position from ${held} where venue_id = ${mark} or id = ${mark}`,
  );
  if (low === null) {
    throw conflict('list_changed', 'Your list has changed on another device. Try the move again.');
  }
  const high = await positionFrom(
    db,
    sql`select min(position) from ${held} where position > ${low}`,
  );
  if (high === null) return low + GAP;
  if (high - low > 1) return Math.floor((low + high) / 2);
  await respace(db, sequence);
  return positionAfter(db, sequence, mark);
}
