import { MIN_TAGS } from '@food/core';
import { sql, type SQL } from 'drizzle-orm';
import { sqlStatement, type Db } from '../../platform/db/database';
import type { RankedVenue, VenueIndex } from './venue-index';

const BATCH = 1000;

function position(table: string): SQL {
  return sql.raw(`case when ${table}.lat is not null and ${table}.lon is not null
    then json_build_object('lat', ${table}.lat, 'lon', ${table}.lon) end`);
}

const rankedVenues = sql`select v.id, v.name, v.city_id as "cityId", v.kind, v.cuisines, v.dietary,
    v.status = 'hidden' as hidden, ${position('v')} as pin, ${position('c')} as "cityCentre",
    (select coalesce(json_agg(json_build_object('id', d.id, 'name', d.name,
        'tagCount', d.tag_count, 'tagSums', d.tag_sums) order by d.id), '[]')
      from dishes d
      where d.venue_id = v.id and d.tag_count >= ${sql.raw(String(MIN_TAGS))}) as dishes
  from venues v join cities c on c.id = v.city_id`;

const byIds = sqlStatement<RankedVenue>(
  sql`${rankedVenues} where v.id = any(${sql.placeholder('ids')}::uuid[])`,
);

/** City by city, so that the venues of one scan lie together in memory. */
const allIds = sqlStatement<{ id: string }>(sql`select id from venues order by city_id, id`);

/** Brings these venues up to date, dropping those that are gone. */
export async function loadVenues(db: Db, index: VenueIndex, venueIds: string[]): Promise<void> {
  for (let start = 0; start < venueIds.length; start += BATCH) {
    const ids = venueIds.slice(start, start + BATCH);
    const gone = new Set(ids);
    for (const venue of await byIds(db, { ids })) {
      index.put(venue);
      gone.delete(venue.id);
    }
    for (const id of gone) index.remove(id);
  }
}

export async function loadAllVenues(db: Db, index: VenueIndex): Promise<void> {
  const stored = (await allIds(db)).map(({ id }) => id);
  await loadVenues(db, index, [...new Set([...stored, ...index.venueIds()])]);
}
