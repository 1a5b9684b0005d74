import type { ListCity } from '@food/core';
import { asc, count, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/db/database';
import { cities, venues } from '../../platform/db/schema';

/** The cities of the visible venues among those that a query selects, fullest first. */
export function citiesOf(db: Db, venueIds: SQL): Promise<ListCity[]> {
  return db
    .select({ id: cities.id, name: cities.name, country: cities.country, count: count() })
    .from(venues)
    .innerJoin(cities, eq(cities.id, venues.cityId))
    .where(sql`${venues.id} in (${venueIds}) and ${venues.status} = 'visible'`)
    .groupBy(cities.id)
    .orderBy(desc(count()), asc(cities.name), asc(cities.id));
}
