import { fold, RADIANS_PER_DEGREE, type Geocoded, type Position } from '@food/core';
import { sql } from 'drizzle-orm';
import { rowsOf, type Db } from '../../../platform/db/database';
import { append } from '../collections';
import { findHouses, type FoundHouse, type House } from './houses';
import { matchName, type NameMatch } from './name-match';
import { placeOf } from './place';
import { streetQuery, withTypos, type StreetQuery } from './street-terms';
import { isDirection, isStreetType, streetKey, type Word } from './street-words';
import { partsOf, type StreetPlace, type TypedTowns } from './typed-town';

export interface Candidate extends Pick<NameMatch, 'cost' | 'whole'> {
  place: Geocoded;
}

export interface StreetCandidate extends Candidate {
  /** The typed words, by commas, if they may name another town than the street's. */
  elsewhere: string[][];
}

export interface StreetSearch {
  typed: Word[];
  near: Position | null;
  towns: TypedTowns;
  preferredCityIds: string[];
}

interface StreetRow extends StreetPlace {
  id: string;
  street: string;
}

/** A long street is several rows, of which the first is the nearest. */
interface MatchedStreet {
  rows: [StreetRow, ...StreetRow[]];
  match: NameMatch;
}

const CANDIDATES = 100;
const STREETS_WITH_HOUSES = 20;

function readStreets(
  db: Db,
  query: StreetQuery,
  { near, preferredCityIds }: StreetSearch,
): Promise<StreetRow[]> {
  const shrink = Math.cos((near?.lat ?? 0) * RADIANS_PER_DEGREE);
  const remoteness = near
    ? sql`(lat - ${near.lat}) ^ 2 + ((lon - ${near.lon}) * ${shrink}) ^ 2`
    : sql`length(name)`;
  const met = sql.join(
    query.each.map((word) => sql`(terms @@ ${word}::tsquery)::int`),
    sql` + `,
  );
  return rowsOf<StreetRow>(
    db,
    sql`select found.id, found.name as street, found.lat, found.lon,
        cities.id as "cityId", cities.name as city, cities.region, cities.country
      from (
        select id, city_id, name, lat, lon, ${remoteness} as remoteness
        from streets where terms @@ ${query.any}::tsquery
        order by ${met} desc, city_id = any(${sql.param(preferredCityIds)}) desc, remoteness, id
        limit ${CANDIDATES}
      ) found join cities on cities.id = found.city_id
      order by remoteness, found.id`,
  );
}

function mayHaveNumber({ match }: MatchedStreet): boolean {
  return match.before.length + match.after.length > 0;
}

function matchStreets(
  rows: StreetRow[],
  { typed, preferredCityIds }: StreetSearch,
): MatchedStreet[] {
  const byStreet = new Map<string, StreetRow[]>();
  for (const row of rows) append(byStreet, `${row.cityId} ${row.street}`, row);
  const doubt = ({ rows: [{ cityId }], match: { cost, before, after } }: MatchedStreet): number =>
    cost + before.length + after.length - Number(preferredCityIds.includes(cityId));
  return [...byStreet.values()]
    .flatMap(([first, ...rest]): MatchedStreet[] => {
      const match = first && matchName(first.street, typed);
      return match ? [{ rows: [first, ...rest], match }] : [];
    })
    .sort((one, other) => doubt(one) - doubt(other))
    .filter((street, rank) => rank < STREETS_WITH_HOUSES || !mayHaveNumber(street));
}

async function readHouses(db: Db, streets: MatchedStreet[]): Promise<Map<string, House[]>> {
  const ids = streets.filter(mayHaveNumber).flatMap(({ rows }) => rows.map(({ id }) => id));
  if (ids.length === 0) return new Map();
  const rows = await rowsOf<{ id: string; houses: House[] }>(
    db,
    sql`select street_id as id,
        json_agg(json_build_object('number', number, 'lat', lat, 'lon', lon) order by key) as houses
      from house_numbers where street_id = any(${sql.param(ids)}::uuid[]) group by street_id`,
  );
  return new Map(rows.map(({ id, houses }) => [id, houses]));
}

/** What the typed text says besides street and house, if not the street's town; null if another street. */
function strayWords(
  { rows: [row], match }: MatchedStreet,
  house: FoundHouse,
  { typed, towns }: StreetSearch,
): string[][] | null {
  const rest = [...match.before, ...match.after].filter(
    ({ chunk }) => !house.chunks.includes(chunk),
  );
  const [last, next] = [match.before.at(-1), match.after[0]];
  const ends = [typed[match.before.length], typed.at(-1 - match.after.length)];
  // Words that touch the name are part of the name that was meant, unless they are its town.
  if (last && last.chunk.part === ends[0]?.chunk.part) {
    if (rest.includes(last) || (isDirection(last.text) && !house.exact)) return null;
  }
  const isPlace = (words: string[]): boolean =>
    towns.isTownOf(words, row) || towns.isRegionOf(words, row);
  const parts = partsOf([...new Set(rest.map(({ chunk }) => chunk))]);
  if (next && rest.includes(next) && next.chunk.part === ends[1]?.chunk.part) {
    const words = parts.find(([word]) => word === next.chunk.text);
    if (!/\d/.test(next.text) && (!words || !isPlace(words))) return null;
    // "W 41st" is not a part of "West 4th".
    if (match.cost >= 1 && /^\d{1,3}$/.test(next.text)) return null;
  }
  const stray = parts.filter((words) => !isPlace(words));
  if (stray.flat().some((word) => isStreetType(fold(word)) && fold(word) !== 'st')) return null;
  return parts.some((words) => towns.isTownOf(words, row)) ? [] : stray;
}

async function candidatesFor(
  db: Db,
  query: StreetQuery,
  search: StreetSearch,
): Promise<StreetCandidate[]> {
  const streets = matchStreets(await readStreets(db, query, search), search);
  const housesById = await readHouses(db, streets);
  const housesOf = ({ rows }: MatchedStreet): House[] =>
    rows.flatMap(({ id }) => housesById.get(id) ?? []);
  // Mappers spell one street in several ways, and one spelling may have a single house to go by.
  const keyOf = ({ rows: [row] }: MatchedStreet): string =>
    `${row.cityId} ${streetKey(row.street)}`;
  const spellings = new Map<string, MatchedStreet[]>();
  for (const street of streets) append(spellings, keyOf(street), street);
  const candidates = streets.flatMap((street) => {
    const { rows, match } = street;
    const among = (some: MatchedStreet[] = []): FoundHouse[] =>
      findHouses(match, some.flatMap(housesOf), rows[0].country);
    const own = among([street]);
    // A house that is mapped under another spelling is offered under that one.
    const found = own.some(({ exact }) => exact)
      ? own
      : among(spellings.get(keyOf(street))).filter(({ exact }) => !exact);
    return found.flatMap((house): StreetCandidate[] => {
      const elsewhere = strayWords(street, house, search);
      if (!elsewhere) return [];
      const { lat, lon } = house.position ?? rows[0];
      const rough = house.position ? 'estimated' : 'street';
      const place = placeOf(
        { ...rows[0], number: house.number, lat, lon },
        house.exact ? 'address' : rough,
      );
      return [{ place, cost: match.cost, whole: match.whole, elsewhere }];
    });
  });
  // One house may be stored under several keys.
  const spot = ({ label, lat, lon }: Geocoded): string =>
    `${label} ${lat.toFixed(3)} ${lon.toFixed(3)}`;
  return [...new Map(candidates.map((candidate) => [spot(candidate.place), candidate])).values()];
}

/** Imported streets by name, each at the typed house number or where that would be. */
export async function findStreets(db: Db, search: StreetSearch): Promise<StreetCandidate[]> {
  const query = streetQuery(search.typed);
  if (!query) return [];
  const found = await candidatesFor(db, query, search);
  const forgiving = found.length === 0 && withTypos(query, search.typed);
  return forgiving ? candidatesFor(db, forgiving, search) : found;
}
