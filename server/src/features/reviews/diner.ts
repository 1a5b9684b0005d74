import { api, type Page, type VenueRef } from '@food/core';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { overseeing } from '../../domain/moderation/oversight';
import { visibleDiner } from '../../domain/people/people';
import { pageLimit, statement } from '../../platform/db/database';
import { dishes, ratings, reviews, users, venues } from '../../platform/db/schema';
import { dishRefColumns, dishRefOf, venueRefs } from '../../domain/cards/cards';
import { read, type Reading } from '../../http/endpoint';
import { cutPage, timeCursor, timeKeyOf } from '../../http/paging';
import { reviewColumns, reviewOf } from './shape';
import { shownToViewer } from './visibility';
import { holdsWords, wordPatterns } from './words';

const given = sql.placeholder;

const venueColumns = { id: venues.id, name: venues.name };

const names = sql`concat(${venues.nameKey}, ' ', ${dishes.nameKey})`;

/** The author's next rows that hold the words. */
function nextOfAuthor(table: typeof ratings | typeof reviews): SQL | undefined {
  return and(
    eq(table.authorId, given('authorId')),
    sql`(${table.createdAt}, ${table.id}) < (${given('cursorTime')}, ${given('cursorId')})`,
    shownToViewer(table, { withOwnHidden: true }),
    holdsWords(names, 'words' in table ? table.words : undefined),
  );
}

interface PlacedRow {
  id: string;
  createdAt: Date;
  venue: { id: string; name: string };
}

/** A page of rows, each shaped with the viewer's match for its venue. */
async function placedPage<Row extends PlacedRow, Item>(
  reading: Reading,
  rows: Row[],
  limit: number,
  shape: (row: Row, venue: VenueRef) => Item,
): Promise<Page<Item>> {
  const { items, nextCursor } = cutPage(rows, limit, timeKeyOf);
  const refOf = await venueRefs(
    reading,
    items.map((row) => row.venue.id),
  );
  return { items: items.map((row) => shape(row, refOf(row.venue))), nextCursor };
}

const reviewsOfAuthor = statement((db) =>
  db
    .select({ ...reviewColumns, venue: venueColumns })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.authorId))
    .innerJoin(venues, eq(venues.id, reviews.venueId))
    .leftJoin(dishes, eq(dishes.id, reviews.dishId))
    .where(nextOfAuthor(reviews))
    .orderBy(desc(reviews.createdAt), desc(reviews.id))
    .limit(pageLimit),
);

export const dinerReviews = read(api.dinerReviews, async (asked, { params, query }) => {
  const reading = await overseeing(asked, params.handle);
  const { db, viewer } = reading;
  const author = await visibleDiner(db, viewer.id, params.handle);
  const rows = await reviewsOfAuthor(db).execute({
    rows: query.limit + 1,
    ...timeCursor(query.cursor),
    authorId: author.id,
    patterns: wordPatterns(query.q),
    viewerId: viewer.id,
  });
  return placedPage(reading, rows, query.limit, (row, venue) => ({
    ...reviewOf(viewer, row, venue),
    venue,
  }));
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
    .limit(pageLimit),
);

export const ownRatings = read(api.ownRatings, async (reading, { query }) => {
  const { db, viewer } = reading;
  const rows = await ratingsOfAuthor(db).execute({
    rows: query.limit + 1,
    ...timeCursor(query.cursor),
    authorId: viewer.id,
    viewerId: viewer.id,
    patterns: wordPatterns(query.q),
  });
  return placedPage(reading, rows, query.limit, (row, venue) => ({
    ...row,
    venue,
    dish: row.dish && dishRefOf(viewer, row.dish),
    createdAt: row.createdAt.toISOString(),
  }));
});
