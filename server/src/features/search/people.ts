import { api, handle } from '@food/core';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { pageLimit, statement } from '../../platform/db/database';
import { searchPeople as entries, users } from '../../platform/db/schema';
import { personVisible } from '../../platform/db/visibility';
import { read } from '../../http/endpoint';
import { cutPage, readCursor } from '../../http/paging';
import { listedColumns, listedPersonOf } from '../../domain/people/listed';
import { groupQueries, spellingKey } from '../../domain/name-index/lexemes';
import { readingsOf } from '../../domain/name-index/terms';

const { placeholder } = sql;
const personKey = z.tuple([z.int32(), handle]);

/** Skimming this many people costs about as much as sorting as many who fit. */
const SKIMMED = 1000;

/** Bytes compare quicker than a locale's letters, and alike on every database. */
const key = sql`handle collate "C"`;
const afterCursor = sql`${key} > case when wanted.place = ${placeholder('afterGroup')}
  then ${placeholder('afterKey')} else '' end`;
const shown = personVisible(placeholder('viewerId'), sql`user_id`);

/**
 * The next of one group. Where a great many fit, a page of them is among the next handles, so the
 * second group skims those first. (As a function, the match leaves the text index unread.)
 */
const nextOfGroup = sql`with skimmed as materialized (
    select user_id, handle from (select * from ${entries} where wanted.place = 2 and ${afterCursor}
      order by ${key} limit ${sql.raw(String(SKIMMED))}) next
    where ts_match_vq(terms, wanted.query) and ${shown} limit ${pageLimit}
  ), fitting as materialized (
    select user_id, handle from ${entries} where terms @@ wanted.query
  )
  select * from skimmed where (select count(*) from skimmed) = ${pageLimit}
  union all (select * from fitting
    where (select count(*) from skimmed) < ${pageLimit} and ${afterCursor} and ${shown}
    order by ${key} limit ${pageLimit})`;

/** The groups come one after another, so the limit spares those that a full page has no room for. */
const named = statement((db) =>
  db
    .select({
      ...listedColumns,
      group: sql<number>`page.place::int`,
      key: sql<string>`page.handle`,
    })
    .from(
      sql`(select wanted.place, found.*
        from unnest((select ${placeholder('queries')}::text[])::tsquery[]) with ordinality as wanted (query, place),
          lateral (${nextOfGroup}) found
        where wanted.place >= ${placeholder('afterGroup')}
        limit ${pageLimit}) page`,
    )
    .innerJoin(users, sql`${users.id} = page.user_id`)
    .orderBy(sql`page.place, page.${key}`),
);

export const searchPeople = read(api.searchPeople, async ({ db, viewer }, { query }) => {
  const [afterGroup, afterKey] = readCursor(query.cursor, personKey, [0, '']);
  const rows = await named(db).execute({
    queries: groupQueries(query.q, (term) => readingsOf(term).map(spellingKey)),
    afterGroup,
    afterKey,
    viewerId: viewer.id,
    rows: query.limit + 1,
  });
  const page = cutPage(rows, query.limit, ({ group, key }) => [group, key]);
  return { ...page, items: page.items.map((row) => listedPersonOf(viewer, row)) };
});
