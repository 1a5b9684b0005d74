import type { ListEntry } from '@food/core';
import { eq, sql, type SQL } from 'drizzle-orm';
import { dishRefColumns, dishRefOf } from '../../domain/cards/cards';
import type { Reading } from '../../http/endpoint';
import { sqlStatement, statement } from '../../platform/db/database';
import { dishes } from '../../platform/db/schema';
import { venueVisible } from '../../platform/db/visibility';

const authorId = sql.placeholder('authorId');

/** A diner's votes and posts at visible venues. Every review has a vote. */
function tracesOf(author: string | typeof authorId): SQL {
  return sql`(select * from (
      select venue_id, dish_id, stars, created_at from ratings where author_id = ${author}
      union all
      select venue_id, dish_id, null, created_at from posts where author_id = ${author}
    ) every_trace where ${venueVisible(sql`venue_id`)}) traces`;
}

/** The ids of the venues that a diner has been to. */
export function visitedBy(author: string): SQL {
  return sql`select distinct venue_id from ${tracesOf(author)}`;
}

/**
 * Latest first. The position is a time, so a new visit moves no other entry under a reader's cursor;
 * its fraction parts the visits of one millisecond.
 */
export const visitedVenues = sqlStatement<{ venueId: string; position: number }>(sql`
  select venue_id as "venueId",
    (1.0 / (1 + row_number() over (partition by max(created_at) order by venue_id))
      - extract(epoch from max(created_at)) * 1000)::float8 as position
  from ${tracesOf(authorId)} group by venue_id`);

/** One row for the venue itself and one for each dish, best first. */
const visitRows = statement((db) =>
  db
    .select({
      venueId: sql<string>`visit.venue_id`,
      stars: sql<number | null>`visit.stars`,
      at: sql<number>`(extract(epoch from visit.at) * 1000)::float8`,
      dish: dishRefColumns,
    })
    .from(
      sql`(select venue_id, dish_id, max(stars) as stars, max(created_at) as at
        from ${tracesOf(authorId)} where venue_id = any(${sql.placeholder('venueIds')}::uuid[])
        group by venue_id, dish_id) visit`,
    )
    .leftJoin(dishes, eq(dishes.id, sql`visit.dish_id`))
    .orderBy(sql`visit.stars desc nulls last, visit.at desc, visit.dish_id`),
);

type Visit = NonNullable<ListEntry['visit']>;

/** The viewer's stars and dishes at those of these venues that they have been to. */
export async function visitsAt(
  { db, viewer }: Reading,
  venueIds: string[],
): Promise<Map<string, Visit>> {
  const rows = await visitRows(db).execute({ authorId: viewer.id, venueIds });
  const visits = new Map<string, Visit>();
  for (const { venueId, stars, dish, at: time } of rows) {
    const at = new Date(time).toISOString();
    const visit = visits.get(venueId) ?? { at, stars: null, dishes: [] };
    if (at > visit.at) visit.at = at;
    if (dish) visit.dishes.push({ ...dishRefOf(viewer, dish), stars });
    else visit.stars = stars;
    visits.set(venueId, visit);
  }
  return visits;
}
