import type { Cuisine } from '@food/core';
import { sql } from 'drizzle-orm';
import { sqlStatement, type Db } from '../../platform/db/database';
import { cuisineKey, folderOf, keysOfName, lexeme, spellingKey } from './lexemes';
import { spellingsOf, termsOf } from './terms';

const IDS_PER_BATCH = 1000;

const ids = sql`any(${sql.placeholder('ids')}::uuid[])`;
const given = sql`json_to_recordset(${sql.placeholder('rows')}::text::json)`;

function* batchesOf(all: string[]): Generator<{ ids: string[] }> {
  for (let start = 0; start < all.length; start += IDS_PER_BATCH) {
    yield { ids: all.slice(start, start + IDS_PER_BATCH) };
  }
}

interface NamedPlace {
  venueId: string;
  dishId: string | null;
  cityId: string;
  cuisines: Cuisine[];
  name: string;
}

const placeNames = sqlStatement<NamedPlace>(sql`select venues.id as "venueId", named.id as "dishId",
    venues.city_id as "cityId", to_json(venues.cuisines) as cuisines, named.name
  from venues, lateral (select null::uuid as id, venues.name
    union all select id, name from dishes where venue_id = venues.id) named
  where venues.id = ${ids}`);

const saveEntries = sqlStatement(sql`insert into search_entries (id, venue_id, dish_id, terms)
  select coalesce("dishId", "venueId"), "venueId", "dishId", terms::tsvector
  from ${given} as given("venueId" uuid, "dishId" uuid, terms text)
  order by 1
  on conflict (id) do update set terms = excluded.terms where search_entries.terms <> excluded.terms`);

const saveWords = sqlStatement(sql`insert into search_words (word, spellings)
  select * from ${given} as given(word text, spellings text[])
  on conflict do nothing`);

function entryOf({ venueId, dishId, cityId, cuisines, name }: NamedPlace): object {
  const keys = [...keysOfName(name), ...cuisines.map(cuisineKey)];
  const folders = [null, cityId].map((city) => folderOf(dishId ? 'dish' : 'venue', city));
  const terms = folders.flatMap((folder) => keys.map((key) => lexeme(key, folder)));
  return { venueId, dishId, terms: terms.join(' ') };
}

/** Files these venues and their dishes for search, after a name, a city or a cuisine was set. */
export async function indexNames(db: Db, venueIds: string[]): Promise<void> {
  for (const batch of batchesOf(venueIds)) {
    const named = await placeNames(db, batch);
    await saveEntries(db, { rows: JSON.stringify(named.map(entryOf)) });
    // In one order, so that two writers of the same new words cannot deadlock.
    const vocabulary = [...new Set(named.flatMap(({ name }) => termsOf(name)))]
      .sort()
      .map((word) => ({ word, spellings: spellingsOf(word) }))
      .filter(({ spellings }) => spellings.length > 0);
    await saveWords(db, { rows: JSON.stringify(vocabulary) });
  }
}

const personNames = sqlStatement<{ id: string; handle: string; name: string }>(
  sql`select id, handle, display_name as name from users where id = ${ids}`,
);

const savePeople = sqlStatement(sql`insert into search_people (user_id, handle, terms)
  select id, lower(handle), terms::tsvector from ${given} as given(id uuid, handle text, terms text)
  on conflict (user_id) do update set handle = excluded.handle, terms = excluded.terms`);

/** Files these diners for search, after a handle or a name was set. */
export async function indexPeople(db: Db, userIds: string[]): Promise<void> {
  for (const batch of batchesOf(userIds)) {
    const entries = (await personNames(db, batch)).map(({ id, handle, name }) => {
      const spellings = termsOf(`${handle} ${name}`).flatMap(spellingsOf);
      const keys = [...keysOfName(handle), ...keysOfName(name), ...spellings.map(spellingKey)];
      return { id, handle, terms: keys.map((key) => lexeme(key)).join(' ') };
    });
    await savePeople(db, { rows: JSON.stringify(entries) });
  }
}
