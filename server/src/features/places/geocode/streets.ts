import {
  distanceMeters,
  nameKey,
  RADIANS_PER_DEGREE,
  type Geocoded,
  type Position,
} from '@food/core';
import { sql } from 'drizzle-orm';
import { rowsOf, type Db } from '../../../platform/db/database';
import { termsOf } from '../../../domain/name-index/terms';
import { streetAddress } from '../address';
import { append, cheapest } from '../collections';
import { countryName } from '../gazetteer/countries';
import { degreesAround } from '../pin';
import type { StreetQuery } from './street-terms';

export interface Candidate {
  place: Geocoded;
  /** Every typed word is a whole word of it. */
  whole: boolean;
}

interface Address extends Position {
  street: string;
  number: string | null;
  city: string;
  cityId: string;
  country: string;
}

interface StreetRow extends Omit<Address, 'number'> {
  whole: boolean;
  numbered: boolean;
  houses: ({ key: string; number: string } & Position)[] | null;
}

const CANDIDATES = 100;
const DOORSTEP_METERS = 40;

function placeOf({ street, number, ...place }: Address): Geocoded {
  const address = streetAddress(street, number ?? '', place.country);
  return {
    ...place,
    address,
    label: `${address}, ${place.city}`,
    precision: number ? 'address' : 'street',
    countryName: countryName(place.country),
  };
}

/**
 * The typed house on a street, where a number in the street's own name is not a house. `miss` is 0
 * for the likeliest number as typed, and grows for the next and for "21 A" found by "21".
 */
function houseOn(row: StreetRow, typed: string[]): { address: Address; miss: number } {
  const inName = new Set(termsOf(row.street));
  for (const [rank, key] of typed.filter((number) => !inName.delete(number)).entries()) {
    const house = row.houses?.find((candidate) => candidate.key === key);
    if (!house) continue;
    return {
      address: { ...row, ...house },
      miss: rank + (nameKey(house.number) === key ? 0 : 0.5),
    };
  }
  return { address: { ...row, number: null }, miss: typed.length };
}

/** Imported streets by name, each at the typed house number where it has one. */
export async function findStreets(
  db: Db,
  query: StreetQuery,
  near: Position | null,
  preferredCityIds: string[],
): Promise<Candidate[]> {
  const shrink = Math.cos((near?.lat ?? 0) * RADIANS_PER_DEGREE);
  const remoteness = near
    ? sql`(lat - ${near.lat}) ^ 2 + ((lon - ${near.lon}) * ${shrink}) ^ 2`
    : sql`length(name)`;
  const rows = await rowsOf<StreetRow>(
    db,
    sql`select found.name as street, found.lat, found.lon, whole, numbered,
        cities.id as "cityId", cities.name as city, cities.country,
        (select json_agg(house) from house_numbers house
          where street_id = found.id and key = any(${sql.param(query.numbers)})) as houses
      from (
        select id, city_id, name, lat, lon, ${remoteness} as remoteness,
          terms @@ ${query.whole}::tsquery as whole, terms @@ ${query.numbered}::tsquery as numbered
        from streets where terms @@ ${query.prefixes}::tsquery
        order by city_id = any(${sql.param(preferredCityIds)}) desc,
          numbered desc, whole desc, remoteness, id
        limit ${CANDIDATES}
      ) found join cities on cities.id = found.city_id
      order by remoteness, found.id`,
  );
  const anyNumbered = rows.some(({ numbered }) => numbered);
  // A long street is several rows, of which the nearest with the best house stands for it.
  const byStreet = new Map<string, (Candidate & { miss: number })[]>();
  for (const row of rows) {
    const { address, miss } = houseOn(row, query.numbers);
    const whole = row.whole && (row.numbered || !anyNumbered);
    append(byStreet, `${row.cityId} ${row.street}`, { place: placeOf(address), whole, miss });
  }
  return [...byStreet.values()].flatMap((parts) => cheapest(parts, ({ miss }) => miss) ?? []);
}

/** The imported address at whose door a position lies. */
export async function addressAt(db: Db, position: Position): Promise<Geocoded | null> {
  const { lat, lon } = position;
  const { north, east } = degreesAround(lat, DOORSTEP_METERS);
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
  return nearest && placeOf(nearest);
}
