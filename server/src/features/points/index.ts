import { api } from '@food/core';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { pageLimit, statement } from '../../platform/db/database';
import { dishes, pointEvents, venues } from '../../platform/db/schema';
import type { Feature } from '../../http/feature';
import { read } from '../../http/endpoint';
import { cutPage, timeCursor, timeKeyOf } from '../../http/paging';

const history = statement((db) =>
  db
    .select({ ...getTableColumns(pointEvents), venueName: venues.name, dishName: dishes.name })
    .from(pointEvents)
    // A reversal is named by the credit that it takes back.
    .leftJoinLateral(
      sql`(select venue_id, dish_id from point_events credit
        where credit.ref_id = ${pointEvents.refId} and credit.venue_id is not null limit 1) subject`,
      sql`true`,
    )
    .leftJoin(venues, and(sql`${venues.id} = subject.venue_id`, eq(venues.status, 'visible')))
    .leftJoin(
      dishes,
      and(
        sql`${dishes.id} = subject.dish_id`,
        eq(dishes.venueId, venues.id),
        eq(dishes.status, 'visible'),
      ),
    )
    .where(
      and(
        eq(pointEvents.userId, sql.placeholder('viewerId')),
        sql`(${pointEvents.createdAt}, ${pointEvents.id})
          < (${sql.placeholder('cursorTime')}, ${sql.placeholder('cursorId')})`,
      ),
    )
    .orderBy(desc(pointEvents.createdAt), desc(pointEvents.id))
    .limit(pageLimit),
);

const listPointEvents = read(api.pointEvents, async ({ db, viewer }, { query }) => {
  const rows = await history(db).execute({
    rows: query.limit + 1,
    ...timeCursor(query.cursor),
    viewerId: viewer.id,
  });
  const { items, nextCursor } = cutPage(rows, query.limit, timeKeyOf);
  return {
    items: items.map((event) => ({ ...event, createdAt: event.createdAt.toISOString() })),
    nextCursor,
  };
});

export const pointsFeature: Feature = { endpoints: [listPointEvents] };
