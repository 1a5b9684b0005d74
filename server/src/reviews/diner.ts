import { api } from '@food/core';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { visibleDiner } from '../auth/people';
import { statement } from '../db/database';
import { dishes, ratings, reviews, users, venues } from '../db/schema';
import { dishRefColumns, dishRefOf, venueRefs } from '../discovery/cards';
import { read } from '../http/endpoint';
import { cutPage, timeCursor, timeKeyOf } from '../http/paging';
import { reviewColumns, reviewOf } from './shape';

const given = sql.placeholder;

const venueColumns = { id: venues.id, name: venues.name };

/** The author's next rows, at the visible venues that they do not own. */
function nextOfAuthor(table: typeof ratings | typeof reviews): SQL | undefined {
  return and(
    eq(table.authorId, given('authorId')),
    sql`(${table.createdAt}, ${table.id}) < (${given('cursorTime')}, ${given('cursorId')})`,
    sql`${venues.status} = 'visible'`,
    sql`${venues.ownerId} is distinct from ${table.authorId}`,
  );
}

const reviewsOfAuthor = statement((db) =>
  db
    .select({ ...reviewColumns, venue: venueColumns })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.authorId))
    .innerJoin(venues, eq(venues.id, reviews.venueId))
    .leftJoin(dishes, eq(dishes.id, reviews.dishId))
    .where(and(nextOfAuthor(reviews), sql`(${reviews.status} = 'visible' or ${given('own')})`))
    .orderBy(desc(reviews.createdAt), desc(reviews.id))
    .limit(given('rows')),
);

export const dinerReviews = read(api.dinerReviews, async (reading, { params, query }) => {
  const { db, viewer } = reading;
  const author = await visibleDiner(db, viewer.id, params.handle);
  const rows = await reviewsOfAuthor(db).execute({
    ...timeCursor(query.cursor),
    authorId: author.id,
    own: author.id === viewer.id,
    rows: query.limit + 1,
  });
  const { items, nextCursor } = cutPage(rows, query.limit, timeKeyOf);
  const refOf = await venueRefs(
    reading,
    items.map((row) => row.venue.id),
  );
  return {
    items: items.map((row) => {
      const venue = refOf(row.venue);
      return { ...reviewOf(viewer, row, venue), venue };
    }),
    nextCursor,
  };
});

const ratingsOfAuthor = statement((db) =>
  db
    .select({
      id: ratings.id,
      stars: ratings.stars,
      createdAt: ratings.createdAt,
      venue: venueColumns,
      dish: dishRefColumns,
    })
    .from(ratings)
    .innerJoin(venues, eq(venues.id, ratings.venueId))
    .leftJoin(dishes, eq(dishes.id, ratings.dishId))
    .where(nextOfAuthor(ratings))
    .orderBy(desc(ratings.createdAt), desc(ratings.id))
    .limit(given('rows')),
);

export const ownRatings = read(api.ownRatings, async (reading, { query }) => {
  const { db, viewer } = reading;
  const rows = await ratingsOfAuthor(db).execute({
    ...timeCursor(query.cursor),
    authorId: viewer.id,
    rows: query.limit + 1,
  });
  const { items, nextCursor } = cutPage(rows, query.limit, timeKeyOf);
  const refOf = await venueRefs(
    reading,
    items.map((row) => row.venue.id),
  );
  return {
    items: items.map((row) => {
      const venue = refOf(row.venue);
      const dish = row.dish && dishRefOf(viewer, row.dish, venue);
      return { ...row, venue, dish, createdAt: row.createdAt.toISOString() };
    }),
    nextCursor,
  };
});
