import { sql } from 'drizzle-orm';
import { sqlStatement, type Db } from '../../platform/db/database';
import { keysOfName, lexeme, spellingKey } from './lexemes';
import { spellingsOf, termsOf } from './terms';

const IDS_PER_BATCH = 1000;

const ids = sql`any(${sql.placeholder('ids')}::uuid[])`;
const given = sql`json_to_recordset(${sql.placeholder('rows')}::text::json)`;

function* batchesOf(all: string[]): Generator<{ ids: string[] }> {
  for (let start = 0; start < all.length; start += IDS_PER_BATCH) {
    yield { ids: all.slice(start, start + IDS_PER_BATCH) };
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
