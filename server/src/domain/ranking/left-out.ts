import { LOW_STARS } from '@food/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Reading } from '../../http/endpoint';
import { sqlStatement } from '../../platform/db/database';
import { suggestable } from './chosen-filters';
import { allOf, type Filter } from './filters';

/** A diner's "Not for me" marks and low-rated places, as `venue_id, created_at, marked`. */
export function leftOutBy(dinerId: SQLWrapper | string): SQL {
  return sql`select venue_id, created_at, true as marked from unwanted_venues where author_id = ${dinerId}
    union all
    select venue_id, created_at, false from ratings
    where author_id = ${dinerId} and dish_id is null
      and stars <= ${sql.raw(String(LOW_STARS))} and kept_at_stars is distinct from stars`;
}

const leftOut = sqlStatement<{ id: string }>(
  sql`select venue_id as id from (${leftOutBy(sql.placeholder('id'))}) left_out`,
);

/** What For You and its rails may hold. Search and Trending still show what the diner left out. */
export async function suggestableAtHome({ db, viewer }: Reading): Promise<Filter> {
  const ids = new Set((await leftOut(db, { id: viewer.id })).map(({ id }) => id));
  return allOf(suggestable(viewer), ids.size > 0 && { confirmVenue: ({ id }) => !ids.has(id) });
}
