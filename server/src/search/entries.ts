import { fold, nameKey } from '@food/core';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { dishes, venues } from '../db/schema';
import { lexeme, spellingsOf, termsOf } from './terms';

const VENUES_PER_BATCH = 1000;

/** Shorter words cannot be one typo away from a word that may have one. */
const MIN_WORD_LENGTH = 3;

async function indexBatch(db: Db, venueIds: string[]): Promise<void> {
  const inBatch = sql`${venues.id} = any(${sql.param(venueIds)})`;
  const place = { venueId: venues.id, cityId: venues.cityId };
  const named = await db
    .select({ ...place, name: venues.name, dishId: sql<string | null>`null::uuid` })
    .from(venues)
    .where(inBatch)
    .unionAll(
      db
        .select({ ...place, name: dishes.name, dishId: dishes.id })
        .from(dishes)
        .innerJoin(venues, eq(venues.id, dishes.venueId))
        .where(inBatch),
    );
  const words = new Set<string>();
  const entries = named.map(({ venueId, dishId, cityId, name }) => {
    // The name without its spaces lets "phoduc" and "blt" find "Phở Đức" and "B.L.T.".
    const terms = termsOf(`${name} ${nameKey(name)}`);
    for (const word of termsOf(name)) if (word.length >= MIN_WORD_LENGTH) words.add(word);
    const kind = dishId ? 'dish' : 'venue';
    const lexemes = terms.flatMap((term) => [lexeme(kind, null, term), lexeme(kind, cityId, term)]);
    return { venueId, dishId, folded: fold(name), terms: lexemes.join(' ') };
  });
  await db.execute(sql`insert into search_entries (id, venue_id, dish_id, folded, terms)
    select coalesce("dishId", "venueId"), "venueId", "dishId", folded, terms::tsvector
    from json_to_recordset(${JSON.stringify(entries)}::text::json)
      as given("venueId" uuid, "dishId" uuid, folded text, terms text)
    order by 1
    on conflict (id) do update set folded = excluded.folded, terms = excluded.terms
      where (search_entries.folded, search_entries.terms) <> (excluded.folded, excluded.terms)`);
  const vocabulary = [...words].sort().map((word) => ({ word, spellings: spellingsOf(word) }));
  await db.execute(sql`insert into search_words (word, spellings)
    select * from json_to_recordset(${JSON.stringify(vocabulary)}::text::json)
      as given(word text, spellings text[])
    on conflict do nothing`);
}

/** Files these venues and their dishes for search, after a name or a city was set. */
export async function indexNames(db: Db, venueIds: string[]): Promise<void> {
  for (let start = 0; start < venueIds.length; start += VENUES_PER_BATCH) {
    await indexBatch(db, venueIds.slice(start, start + VENUES_PER_BATCH));
  }
}
