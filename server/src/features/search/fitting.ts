import { nameKey, type Cuisine } from '@food/core';
import { sql } from 'drizzle-orm';
import { sqlStatement, type Db } from '../../platform/db/database';
import { venueVisible } from '../../platform/db/visibility';
import {
  cuisineKey,
  folderOf,
  groupQueries,
  lexeme,
  type PlaceKind,
} from '../../domain/name-index/lexemes';
import { marksOfQuery } from '../../domain/name-index/marks';
import { readingsOf, spellingsOf, termsOf } from '../../domain/name-index/terms';

// What the database knows: which names fit the words and the filters.

export interface Wanted {
  q: string;
  kinds: readonly PlaceKind[];
  cityId: string | null;
  cuisine?: Cuisine;
}

/** A dish, or with a null `dishId` the venue itself. */
export type Fitting = [venueId: string, dishId: string | null];

const { placeholder } = sql;

const wordsSpelled = sqlStatement<{ word: string }>(
  sql`select word from search_words where spellings && (select ${placeholder('readings')}::text[])`,
);

/** A function from each typed word to the known words one typo away, less those that it starts. */
async function corrections(db: Db, typed: string): Promise<(term: string) => string[]> {
  const readings = termsOf(typed).flatMap(readingsOf);
  const known = readings.length > 0 ? await wordsSpelled(db, { readings }) : [];
  return (term) => {
    const own = new Set(readingsOf(term));
    return known
      .map(({ word }) => word)
      .filter((word) => !word.startsWith(term) && spellingsOf(word).some((form) => own.has(form)));
  };
}

export interface Group {
  query: string;
  /** Every name that fits the query has these. */
  marks: number;
}

/** The `groupQueries` of a search for places, with its filters. */
export async function placeGroups(db: Db, wanted: Wanted): Promise<(Group | null)[]> {
  const { q, kinds, cityId, cuisine } = wanted;
  const corrected = await corrections(db, q);
  const [first = [], ...others] = kinds.map((kind) => {
    const folder = folderOf(kind, cityId);
    const filter = cuisine ? ` & ${lexeme(cuisineKey(cuisine), folder)}` : '';
    return groupQueries(q, corrected, folder).map((query) => query && query + filter);
  });
  const marks = [marksOfQuery(nameKey(q)), marksOfQuery(q), marksOfQuery(q, corrected)];
  return marks.map((each, group) =>
    first[group]
      ? { query: [first, ...others].map((queries) => queries[group]).join(' | '), marks: each }
      : null,
  );
}

// Planned apart from its limit, `fitting` reads the index. With it, a scan of the table looks cheap.
const fittingRows = sqlStatement<{ names: Fitting[] | null }>(sql`select (
    with fitting as materialized (select venue_id, dish_id from search_entries
      where terms @@ wanted.query and ${venueVisible(sql`venue_id`)})
    select case when count(*) > ${placeholder('most')}::int then null
      else coalesce(json_agg(json_build_array(venue_id, dish_id)), '[]') end
    from (select * from fitting limit ${placeholder('most')}::int + 1) few) as names
  from unnest((select ${placeholder('queries')}::text[])::tsquery[]) with ordinality as wanted (query, place)
  order by wanted.place`);

/** For each query the visible places that fit, or null where there are more than `most`. */
export async function fittingNames(
  db: Db,
  queries: (string | null)[],
  most: number | null,
): Promise<(Fitting[] | null)[]> {
  return (await fittingRows(db, { queries, most })).map(({ names }) => names);
}

// Written as a function, the match is tested row by row, and the text index stays unread.
const fittingIds = sqlStatement<{ id: string }>(sql`select id from search_entries
  where id = any((select ${placeholder('ids')}::uuid[])::uuid[])
    and ts_match_vq(terms, (select ${placeholder('query')}::text::tsquery))`);

/** Those of these venues and dishes that fit. */
export async function fittingAmong(db: Db, query: string, ids: string[]): Promise<Set<string>> {
  return new Set((await fittingIds(db, { query, ids })).map(({ id }) => id));
}
