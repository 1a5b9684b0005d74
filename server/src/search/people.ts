import { api, handle } from '@food/core';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { statement } from '../db/database';
import { searchPeople as entries, users } from '../db/schema';
import { personVisible } from '../db/visibility';
import { read } from '../http/endpoint';
import { cutPage, readCursor } from '../http/paging';
import { listedColumns, listedPersonOf } from '../profiles/listed';
import { groupQueries, spellingKey } from './lexemes';
import { readingsOf } from './terms';

const { placeholder } = sql;
const personKey = z.tuple([z.int32(), handle]);

const named = statement((db) => {
  const group = sql<number>`wanted.place::int`;
  // Bytes compare quicker than a locale's letters, and alike on every database.
  const key = sql<string>`${entries.handle} collate "C"`;
  const page = db
    .select({ userId: entries.userId, group: group.as('place'), key: key.as('key') })
    .from(entries)
    .innerJoin(
      sql`unnest((select ${placeholder('queries')}::text[])::tsquery[]) with ordinality as wanted (query, place)`,
      sql`${entries.terms} @@ wanted.query`,
    )
    .where(
      sql`(${group}, ${key}) > (${placeholder('afterGroup')}, ${placeholder('afterKey')})
        and ${personVisible(placeholder('viewerId'), entries.userId)}`,
    )
    .orderBy(group, key)
    .limit(placeholder('limit'))
    .as('page');
  return db
    .select({ ...listedColumns, group: page.group, key: page.key })
    .from(page)
    .innerJoin(users, eq(users.id, page.userId))
    .orderBy(sql`${page.group}, ${page.key}`);
});

export const searchPeople = read(api.searchPeople, async ({ db, viewer }, { query }) => {
  const [afterGroup, afterKey] = readCursor(query.cursor, personKey, [0, '']);
  const rows = await named(db).execute({
    queries: groupQueries(query.q, (term) => readingsOf(term).map(spellingKey)),
    afterGroup,
    afterKey,
    viewerId: viewer.id,
    limit: query.limit + 1,
  });
  const page = cutPage(rows, query.limit, ({ group, key }) => [group, key]);
  return { ...page, items: page.items.map((row) => listedPersonOf(viewer, row)) };
});
