import { sql, type SQL } from 'drizzle-orm';
import { sqlStatement, type Db } from '../../platform/db/database';
import { dishDietFacts } from '../diet/facts';
import type { VenueIndex, VenueRecord } from './venue-index';

const BATCH = 1000;

function position(table: string): SQL {
  return sql.raw(`case when ${table}.lat is not null and ${table}.lon is not null
    then json_build_object('lat', ${table}.lat, 'lon', ${table}.lon) end`);
}

const anyDietFacts = sql`dishes.dietary <> '{}' or venues.dietary_only is not null
  or exists (select from diet_reports where dish_id = dishes.id)`;

const byIds = sqlStatement<VenueRecord>(sql`select venues.id, venues.kind, venues.cuisines,
    venues.name || venues.other_names as names, venues.dietary, venues.foods, venues.hours,
    venues.dietary_only as "dietaryOnly", venues.price_band as "priceBand",
    venues.cuisines_guessed as "cuisinesGuessed", venues.closed_down as "closedDown",
    venues.star_counts as "starCounts", venues.status = 'hidden' as hidden, ${position('venues')} as pin,
    json_build_object('id', cities.id, 'name', cities.name, 'country', cities.country,
      'timeZone', cities.time_zone, 'centre', ${position('cities')}) as city,
    (select coalesce(json_agg(json_build_object('id', dishes.id, 'name', dishes.name,
        'tagCount', dishes.tag_count, 'tagSums', dishes.tag_sums, 'starCounts', dishes.star_counts,
        'dietFacts', case when ${anyDietFacts} then ${dishDietFacts} end) order by dishes.id), '[]')
      from dishes where dishes.venue_id = venues.id and dishes.status = 'visible'
        and not dishes.off_menu) as dishes
  from venues join cities on cities.id = venues.city_id
  where venues.id = any(${sql.placeholder('ids')}::uuid[])`);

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
