import { api, LOW_STARS } from '@food/core';
import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import { venueCards } from '../../domain/cards/cards';
import { leftOutBy } from '../../domain/ranking';
import { read, write } from '../../http/endpoint';
import { cutPage, timeCursor } from '../../http/paging';
import { found } from '../../http/refusal';
import { sqlStatement } from '../../platform/db/database';
import { lockRows } from '../../platform/db/locks';
import { ratings, unwantedVenues, venues } from '../../platform/db/schema';
import { venueVisible } from '../../platform/db/visibility';

const leftOutPage = sqlStatement<{ id: string; since: string; marked: boolean }>(
  sql`select venue_id as id, to_json(max(created_at)) as since, bool_or(marked) as marked
    from (${leftOutBy(sql.placeholder('viewerId'))}) left_out
    where ${venueVisible(sql`left_out.venue_id`)}
    group by venue_id
    having (max(created_at), venue_id)
      < (${sql.placeholder('cursorTime')}::timestamptz, ${sql.placeholder('cursorId')}::uuid)
    order by max(created_at) desc, venue_id desc limit ${sql.placeholder('limit')}`,
);

export const leftOutVenues = read(api.leftOutVenues, async (reading, { query }) => {
  const rows = await leftOutPage(reading.db, {
    ...timeCursor(query.cursor),
    viewerId: reading.viewer.id,
    limit: query.limit + 1,
  });
  const page = cutPage(rows, query.limit, ({ since, id }) => [new Date(since), id]);
  const marks = new Map(page.items.map(({ id, marked }) => [id, marked]));
  const cards = await venueCards(reading, [...marks.keys()]);
  return {
    ...page,
    items: cards.map((venue) => ({ venue, marked: marks.get(venue.id) === true })),
  };
});

export const leaveOut = write(api.leaveOut, async ({ db, viewer, now }, { params }) => {
  await lockRows(db, venues, [params.venueId]);
  const [place] = await db
    .select({ venueId: venues.id })
    .from(venues)
    .where(and(eq(venues.id, params.venueId), venueVisible(venues.id)));
  await db
    .insert(unwantedVenues)
    .values({ ...found(place, 'place'), authorId: viewer.id, createdAt: now })
    .onConflictDoNothing();
  return {};
});

export const bringBack = write(api.bringBack, async ({ db, viewer }, { params: { venueId } }) => {
  await lockRows(db, venues, [venueId]);
  await db
    .delete(unwantedVenues)
    .where(and(eq(unwantedVenues.authorId, viewer.id), eq(unwantedVenues.venueId, venueId)));
  await db
    .update(ratings)
    .set({ keptAtStars: sql`${ratings.stars}` })
    .where(
      and(
        eq(ratings.authorId, viewer.id),
        eq(ratings.venueId, venueId),
        isNull(ratings.dishId),
        lte(ratings.stars, LOW_STARS),
      ),
    );
  return {};
});
