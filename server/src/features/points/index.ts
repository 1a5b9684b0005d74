import { api } from '@food/core';
import { and, desc, eq, sql } from 'drizzle-orm';
import { pageLimit, statement } from '../../platform/db/database';
import { pointEvents } from '../../platform/db/schema';
import type { Feature } from '../../http/feature';
import { read } from '../../http/endpoint';
import { cutPage, timeCursor, timeKeyOf } from '../../http/paging';

const history = statement((db) =>
  db
    .select()
    .from(pointEvents)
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
