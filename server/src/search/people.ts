import { api, handle } from '@food/core';
import { and, sql } from 'drizzle-orm';
import { z } from 'zod';
import { statement } from '../db/database';
import { users } from '../db/schema';
import { personVisible } from '../db/visibility';
import { read } from '../http/endpoint';
import { cutPage, readCursor } from '../http/paging';
import { listedColumns, listedPersonOf } from '../profiles/listed';

const { placeholder } = sql;
const handleKey = z.tuple([handle]);

const named = statement((db) =>
  db
    .select(listedColumns)
    .from(users)
    .where(
      and(
        sql`strpos(lower(${users.handle} || ' ' || ${users.displayName}), lower(${placeholder('words')})) > 0`,
        sql`lower(${users.handle}) > lower(${placeholder('after')})`,
        personVisible(placeholder('viewerId'), users.id),
      ),
    )
    .orderBy(sql`lower(${users.handle})`)
    .limit(placeholder('limit')),
);

export const searchPeople = read(api.searchPeople, async ({ db, viewer }, { query }) => {
  const [after] = readCursor(query.cursor, handleKey, ['']);
  const words = query.q.replace(/^@/, '');
  const rows = await named(db).execute({
    words,
    after,
    viewerId: viewer.id,
    limit: query.limit + 1,
  });
  const page = cutPage(rows, query.limit, (row) => [row.handle]);
  return { ...page, items: page.items.map((row) => listedPersonOf(viewer, row)) };
});
