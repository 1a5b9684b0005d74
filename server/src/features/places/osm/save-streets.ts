import { distanceMeters, line, nameKey, TEXT_LIMITS } from '@food/core';
import { sql } from 'drizzle-orm';
import type { Db } from '../../../platform/db/database';
import type { houseNumbers, streets } from '../../../platform/db/schema';
import { cheapest } from '../collections';
import { streetTerms } from '../geocode/street-terms';
import { middleOf } from './shapes';
import type { Street, StreetCollector, StreetPoint } from './streets';

interface Rows {
  streets: (typeof streets.$inferInsert)[];
  houses: (typeof houseNumbers.$inferInsert)[];
}

const ROWS_PER_INSERT = 2000;
const NUMBER = /^[^\p{C}]{1,20}$/u;

const nameRule = line(TEXT_LIMITS.name);

/** "10;12" is two houses. */
function housesOf(streetId: string, points: StreetPoint[]): Rows['houses'] {
  const houses = new Map<string, Rows['houses'][number]>();
  for (const { number: tag, lat, lon } of points) {
    const numbers = tag.split(/[;,]/).map((part) => part.trim());
    for (const number of numbers.filter((part) => NUMBER.test(part))) {
      const key = nameKey(number);
      // A door with the number to itself is a better pin than a building with several.
      if (numbers.length === 1 || !houses.has(key))
        houses.set(key, { streetId, key, number, lat, lon });
    }
  }
  return [...houses.values()];
}

function addRows(rows: Rows, { id, city, points }: Street): void {
  const onRoad = points.filter(({ number }) => number === '');
  const centre = middleOf(points.map(({ lat, lon }) => [lon, lat]));
  const middle = cheapest(onRoad.length > 0 ? onRoad : points, (point) =>
    distanceMeters(centre, point),
  );
  const name = nameRule.safeParse(middle?.street).data;
  if (!middle || !name) return;
  const { lat, lon } = middle;
  rows.streets.push({ id, cityId: city.id, name, terms: streetTerms(name, city.name), lat, lon });
  for (const house of housesOf(id, points)) rows.houses.push(house);
}

async function insert(db: Db, rows: Rows): Promise<void> {
  await db.execute(sql`insert into streets (id, city_id, name, terms, lat, lon)
    select id, "cityId", name, terms::tsvector, lat, lon
    from json_to_recordset(${JSON.stringify(rows.streets)}::text::json)
      as given(id uuid, "cityId" text, name text, terms text, lat float8, lon float8)
    on conflict (id) do update
      set name = excluded.name, terms = excluded.terms, lat = excluded.lat, lon = excluded.lon
      where streets is distinct from excluded`);
  await db.execute(sql`insert into house_numbers (street_id, key, number, lat, lon)
    select * from json_to_recordset(${JSON.stringify(rows.houses)}::text::json)
      as given("streetId" uuid, key text, number text, lat float8, lon float8)
    on conflict (street_id, key) do update
      set number = excluded.number, lat = excluded.lat, lon = excluded.lon
      where house_numbers is distinct from excluded`);
}

export async function saveStreets(
  db: Db,
  all: StreetCollector,
  onProgress: (share: number) => void,
): Promise<{ streets: number; houses: number }> {
  const saved = { streets: 0, houses: 0 };
  let rows: Rows = { streets: [], houses: [] };
  let done = 0;
  for (const street of all) {
    addRows(rows, street);
    if (++done < all.size && rows.streets.length + rows.houses.length < ROWS_PER_INSERT) continue;
    await insert(db, rows);
    saved.streets += rows.streets.length;
    saved.houses += rows.houses.length;
    rows = { streets: [], houses: [] };
    onProgress(done / all.size);
  }
  return saved;
}
