import { sql, type SQL } from 'drizzle-orm';
import { reviewReader } from '../../platform/db/visibility';
import { reviewCounted } from './definitions';

const viewerId = sql.placeholder('viewerId');

const acrossBlocks = sql`select blocked_id from blocks where blocker_id = ${viewerId}
  union all select blocker_id from blocks where blocked_id = ${viewerId}`;

/** For a select from this table: the length of the list of reviews that `viewerId` would open. */
export function shownReviewCount(table: 'venues' | 'dishes'): SQL<number> {
  const column = (name: string): SQL => sql.raw(`${table}.${name}`);
  const venueId = column(table === 'venues' ? 'id' : 'venue_id');
  const onDish = table === 'dishes' ? sql`and reviews.dish_id = dishes.id` : sql``;
  return sql<number>`${column('review_count')} - case when exists (${acrossBlocks})
    then (select count(*)::int from reviews
      where reviews.author_id = any(array(${acrossBlocks})) and reviews.venue_id = ${venueId} ${onDish}
        and ${reviewCounted} and ${reviewReader(viewerId, sql`reviews.venue_id`)} is not null)
    else 0 end`;
}
