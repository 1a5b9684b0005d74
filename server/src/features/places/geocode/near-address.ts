import { distanceMeters, type Geocoded, type Position } from '@food/core';
import { sql } from 'drizzle-orm';
import { rowsOf, type Db } from '../../../platform/db/database';
import { NEAR_ADDRESS_METERS } from '../address';
import { cheapest } from '../collections';
import { degreesAround } from '../pin';
import { placeOf, type Address } from './place';

const DOORSTEP_METERS = 40;

/** The closest imported address, by default only if the position lies at its door. */
export async function addressAt(
  db: Db,
  position: Position,
  meters = DOORSTEP_METERS,
): Promise<Geocoded | null> {
  const { lat, lon } = position;
  const { north, east } = degreesAround(lat, meters);
  const rows = await rowsOf<Address>(
    db,
    sql`select streets.name as street, house.number, house.lat, house.lon,
        cities.id as "cityId", cities.name as city, cities.country
      from house_numbers house
      join streets on streets.id = house.street_id join cities on cities.id = streets.city_id
      where house.lat between ${lat - north} and ${lat + north}
        and house.lon between ${lon - east} and ${lon + east}`,
  );
  const nearest = cheapest(rows, (row) => distanceMeters(position, row));
  return nearest && placeOf(nearest, 'address');
}

/** What a venue without an address of its own is said to be near. */
export async function nearAddress(db: Db, pin: Position | null): Promise<string | null> {
  return (pin && (await addressAt(db, pin, NEAR_ADDRESS_METERS)))?.address ?? null;
}
