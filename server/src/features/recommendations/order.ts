import { sql, type SQL } from 'drizzle-orm';
import { only, rowsOf, type Db } from '../../platform/db/database';

// Positions leave gaps, so a move writes one row and the cursors of people who are reading the
// list stay true. Removed entries keep theirs, which is how Undo finds the same place.
const GAP = 2 ** 20;

function heldPlaces(authorId: string): SQL {
  return sql`(select id, venue_id, position from recommendations where author_id = ${authorId}
    union all
    select id, venue_id, position from removed_recommendations where author_id = ${authorId})`;
}

async function positionFrom(db: Db, query: SQL): Promise<number | null> {
  const rows = await rowsOf<{ position: number | null }>(
    db,
    sql`select (${query})::float8 as position`,
  );
  return only(rows).position;
}

async function respace(db: Db, authorId: string): Promise<void> {
  await db.execute(sql`with spaced as (
      select id, ${GAP} * row_number() over (order by position) as position
      from ${heldPlaces(authorId)} held
    ), removed as (
      update removed_recommendations entry set position = spaced.position
      from spaced where spaced.id = entry.id
    )
    update recommendations entry set position = spaced.position
    from spaced where spaced.id = entry.id`);
}

export async function lastPosition(db: Db, authorId: string): Promise<number> {
  const last = await positionFrom(db, sql`select max(position) from ${heldPlaces(authorId)} held`);
  return (last ?? 0) + GAP;
}

export async function firstPosition(db: Db, authorId: string): Promise<number> {
  const first = await positionFrom(db, sql`select min(position) from ${heldPlaces(authorId)} held`);
  return (first ?? 0) - GAP;
}

/**
 * A free position just after a venue's entry, or `null` if it has none. An entry that another
 * device has just removed still serves as the mark.
 */
export async function positionAfter(
  db: Db,
  authorId: string,
  venueId: string,
): Promise<number | null> {
  const held = heldPlaces(authorId);
  const low = await positionFrom(
    db,
    sql`select position from ${held} held where venue_id = ${venueId}`,
  );
  if (low === null) return null;
  const high = await positionFrom(
    db,
    sql`select min(position) from ${held} held where position > ${low}`,
  );
  if (high === null) return low + GAP;
  if (high - low > 1) return Math.floor((low + high) / 2);
  await respace(db, authorId);
  return positionAfter(db, authorId, venueId);
}
