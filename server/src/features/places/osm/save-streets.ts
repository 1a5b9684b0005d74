import { hash } from 'node:crypto';
import { distanceMeters, line, nameKey, TEXT_LIMITS, type Position } from '@food/core';
import { sql } from 'drizzle-orm';
import type { Db } from '../../../platform/db/database';
import type { houseNumbers, streets } from '../../../platform/db/schema';
import { append, batches, cheapest } from '../collections';
import { streetTerms } from '../geocode/street-terms';
import type { StreetPoint } from './extract';
import { middleOf } from './shapes';
import type { CityAt } from './venue-entries';

export interface StreetRows {
  streets: (typeof streets.$inferInsert)[];
  houses: (typeof houseNumbers.$inferInsert)[];
}

/** Streets of one name are told apart by districts of about 5 km. */
const DISTRICTS_PER_DEGREE = 20;
/** Addresses within about 100 m share one look-up of their city. */
const BLOCKS_PER_DEGREE = 1000;
const ROWS_PER_INSERT = 5000;
const NUMBER = /^[^\p{C}]{1,20}$/u;

const nameRule = line(TEXT_LIMITS.name);

function cellOf({ lat, lon }: Position, perDegree: number): string {
  return `${Math.floor(lat * perDegree)} ${Math.floor(lon * perDegree)}`;
}

function remembered<Value>(cache: Map<string, Value>, key: string, make: () => Value): Value {
  if (!cache.has(key)) cache.set(key, make());
  return cache.get(key) as Value;
}

/** "10;12" is two houses, and "10-12" is found by either end. */
function housesOf(streetId: string, points: StreetPoint[]): StreetRows['houses'] {
  const houses = new Map<string, StreetRows['houses'][number]>();
  for (const { number: tag, lat, lon } of points) {
    for (const number of tag.split(/[;,]/).map((part) => part.trim())) {
      if (!NUMBER.test(number)) continue;
      const key = nameKey(number);
      houses.set(key, { streetId, key, number, lat, lon });
      for (const digits of number.match(/\d+/g) ?? []) {
        if (!houses.has(digits)) houses.set(digits, { streetId, key: digits, number, lat, lon });
      }
    }
  }
  return [...houses.values()];
}

export function streetRows(points: StreetPoint[], cityAt: CityAt): StreetRows {
  const blocks = new Map<string, ReturnType<CityAt>>();
  const cityOf = (point: Position): ReturnType<CityAt> =>
    remembered(blocks, cellOf(point, BLOCKS_PER_DEGREE), () => cityAt(point));
  const keys = new Map<string, string>();
  const groups = new Map<string, StreetPoint[]>();
  for (const point of points) {
    const key = remembered(keys, point.street, () => nameKey(point.street));
    append(groups, `${cityOf(point).id} ${cellOf(point, DISTRICTS_PER_DEGREE)} ${key}`, point);
  }
  const rows: StreetRows = { streets: [], houses: [] };
  for (const [key, group] of groups) {
    const onRoad = group.filter(({ number }) => number === '');
    const centre = middleOf(group.map(({ lat, lon }) => [lon, lat]));
    const middle = cheapest(onRoad.length > 0 ? onRoad : group, (point) =>
      distanceMeters(centre, point),
    );
    const name = nameRule.safeParse(middle?.street).data;
    if (!middle || !name) continue;
    // The id follows from the street itself, so importing again finds the same row.
    const id = hash('sha256', key).slice(0, 32);
    const city = cityOf(middle);
    const { lat, lon } = middle;
    rows.streets.push({ id, cityId: city.id, name, terms: streetTerms(name, city.name), lat, lon });
    rows.houses.push(...housesOf(id, group));
  }
  return rows;
}

export async function saveStreets(db: Db, rows: StreetRows): Promise<void> {
  for (const batch of batches(rows.streets, ROWS_PER_INSERT)) {
    await db.execute(sql`insert into streets (id, city_id, name, terms, lat, lon)
      select id, "cityId", name, terms::tsvector, lat, lon
      from json_to_recordset(${JSON.stringify(batch)}::text::json)
        as given(id uuid, "cityId" text, name text, terms text, lat float8, lon float8)
      on conflict (id) do update set name = excluded.name, lat = excluded.lat, lon = excluded.lon`);
  }
  for (const batch of batches(rows.houses, ROWS_PER_INSERT)) {
    await db.execute(sql`insert into house_numbers (street_id, key, number, lat, lon)
      select * from json_to_recordset(${JSON.stringify(batch)}::text::json)
        as given("streetId" uuid, key text, number text, lat float8, lon float8)
      on conflict (street_id, key) do update
        set number = excluded.number, lat = excluded.lat, lon = excluded.lon`);
  }
}
