import { ALIKE_SIMILARITY, api, PAGE_SIZE } from '@food/core';
import { subDays } from 'date-fns/subDays';
import { and, ne, sql } from 'drizzle-orm';
import { listedColumns, listedPersonOf } from '../../domain/people/listed';
import { citiesIn, scopeOf } from '../../domain/ranking';
import { read } from '../../http/endpoint';
import { statement } from '../../platform/db/database';
import { posts, recommendations, reviews, users } from '../../platform/db/schema';
import { itemVisible } from '../../platform/db/visibility';

const ACTIVE_DAYS = 180;
/** Of each kind. It bounds the work in a busy city. */
const LATEST_ITEMS = 500;

const viewerId = sql.placeholder('viewerId');

// Stars without a review are private, so they never show that somebody goes out in a city.
const activeAuthors = [reviews, posts, recommendations].map(
  (table) => sql`(select ${table.authorId} from ${table} join venues on venues.id = ${table.venueId}
    where venues.city_id = any(${sql.placeholder('cityIds')}::text[])
      and ${table.createdAt} > ${sql.placeholder('since')}::timestamptz
      and ${itemVisible(viewerId, table)}
    order by ${table.createdAt} desc limit ${sql.raw(String(LATEST_ITEMS))})`,
);

const activeStrangers = statement((db) =>
  db
    .select(listedColumns)
    .from(users)
    .where(
      and(
        sql`${users.id} in (${sql.join(activeAuthors, sql` union all `)})`,
        ne(users.id, viewerId),
        sql`not ${listedColumns.following}`,
      ),
    ),
);

export const suggestedPeople = read(api.suggestedPeople, async (reading, { query }) => {
  const { db, viewer, now } = reading;
  const scope = scopeOf(reading, query);
  if (!scope) return { items: [], nextCursor: null };
  const rows = await activeStrangers(db).execute({
    viewerId: viewer.id,
    cityIds: citiesIn(reading, scope).map(({ id }) => id),
    since: subDays(now, ACTIVE_DAYS).toISOString(),
  });
  const items = rows
    .map((row) => listedPersonOf(viewer, row))
    .filter(({ similarity }) => (similarity ?? 0) >= ALIKE_SIMILARITY)
    .sort((a, b) => (b.similarity ?? 0) - (a.similarity ?? 0) || a.id.localeCompare(b.id));
  return { items: items.slice(0, PAGE_SIZE), nextCursor: null };
});
