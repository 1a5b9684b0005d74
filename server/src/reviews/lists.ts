import {
  id,
  MAX_DISTANCE,
  type Page,
  type Review,
  type ReviewOrder,
  type ReviewsQuery,
} from '@food/core';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { statement, type Db } from '../db/database';
import { dishes, follows, reviews, users } from '../db/schema';
import { personVisible } from '../db/visibility';
import { codeDistance, tasteCode } from '../figures/taste-code';
import type { Reading } from '../http/endpoint';
import { cursorTime, cutPage, LAST_ID, LAST_TIME, readCursor } from '../http/paging';
import { notFound } from '../http/refusal';
import { reviewColumns, reviewOf, venueRefOf, type ReviewRow } from './shape';
import { findTarget, type TargetKind } from './target';
import { wordPatterns } from './words';

const given = sql.placeholder;

/** Further than any taste, for an author who has none. */
const NO_TASTE = MAX_DISTANCE + 1;
const ABOVE_EVERY_RANK = 6;

/** Every list runs down `(rank, createdAt, id)`. Each rank but the first has an index. */
const RANKS: Record<ReviewOrder, SQL | null> = {
  similar: sql`-coalesce(${codeDistance(reviews.tasteCode, given('tasteCode'))}::int,
    ${sql.raw(String(NO_TASTE))})`,
  highest: sql`${reviews.stars}`,
  lowest: sql`(-${reviews.stars})`,
  newest: null,
};

const FILTERS = {
  stars: eq(reviews.stars, given('stars')),
  following: sql`${reviews.authorId} in (select ${follows.followeeId} from ${follows}
    where ${follows.followerId} = ${given('viewerId')})`,
  words: sql`${reviews.words} like all(${given('patterns')})`,
};
type Filter = keyof typeof FILTERS;

interface Listing {
  kind: TargetKind;
  order: ReviewOrder;
  filters: Filter[];
}

type RankedRow = ReviewRow & { rank: number };
type PageStatement = (db: Db) => {
  execute: (values: Record<string, unknown>) => Promise<RankedRow[]>;
};

/** The page's ids are chosen first, so that authors and dishes are joined for those rows alone. */
function pageStatement({ kind, order, filters }: Listing): PageStatement {
  const rank = RANKS[order];
  const keys = [...(rank ? [rank] : []), reviews.createdAt, reviews.id];
  const cursor = [...(rank ? [given('cursorRank')] : []), given('cursorTime'), given('cursorId')];
  return statement((db) => {
    const page = db
      .select({ id: reviews.id, rank: sql<number>`${rank ?? sql`0`}`.as('rank') })
      .from(reviews)
      .where(
        and(
          eq(kind === 'dish' ? reviews.dishId : reviews.venueId, given('id')),
          sql`(${sql.join(keys, sql`, `)}) < (${sql.join(cursor, sql`, `)})`,
          sql`${reviews.status} = 'visible'`,
          sql`${reviews.authorId} is distinct from ${given('ownerId')}`,
          personVisible(given('viewerId'), reviews.authorId),
          ...filters.map((filter) => FILTERS[filter]),
        ),
      )
      .orderBy(...keys.map(desc))
      .limit(given('rows'))
      .as('page');
    return db
      .select({ ...reviewColumns, rank: page.rank })
      .from(page)
      .innerJoin(reviews, eq(reviews.id, page.id))
      .innerJoin(users, eq(users.id, reviews.authorId))
      .leftJoin(dishes, eq(dishes.id, reviews.dishId))
      .orderBy(desc(page.rank), desc(reviews.createdAt), desc(reviews.id));
  });
}

const statements = new Map<string, PageStatement>();

function statementFor(listing: Listing): PageStatement {
  const name = JSON.stringify(listing);
  const known = statements.get(name) ?? pageStatement(listing);
  statements.set(name, known);
  return known;
}

/** Where the order cannot tell reviews apart, it is the newest first. */
function orderOf({ viewer }: Reading, { sort, stars }: ReviewsQuery): ReviewOrder {
  const allTied = sort === 'similar' ? viewer.taste === null : stars !== undefined;
  return allTied ? 'newest' : sort;
}

const pageKey = z.tuple([z.int().min(-NO_TASTE).max(ABOVE_EVERY_RANK), cursorTime, id]);

export async function listReviews(
  reading: Reading,
  kind: TargetKind,
  targetId: string,
  query: ReviewsQuery,
): Promise<Page<Review>> {
  const { db, viewer } = reading;
  const { dishId, stars, following, limit } = query;
  const listed = dishId ? { kind: 'dish' as const, id: dishId } : { kind, id: targetId };
  const target = await findTarget(db, listed.kind, listed.id);
  if (dishId && target.venue.id !== targetId) throw notFound('dish');

  const patterns = wordPatterns(query.q);
  const filters = [stars && 'stars', following && 'following', patterns.length > 0 && 'words'];
  const page = statementFor({
    kind: listed.kind,
    order: orderOf(reading, query),
    filters: filters.filter((filter): filter is Filter => Boolean(filter)),
  });
  const start = readCursor(query.cursor, pageKey, [ABOVE_EVERY_RANK, LAST_TIME, LAST_ID]);
  const rows = await page(db).execute({
    id: listed.id,
    ownerId: target.venue.ownerId,
    viewerId: viewer.id,
    tasteCode: viewer.taste && tasteCode(viewer.taste),
    stars,
    patterns,
    cursorRank: start[0],
    cursorTime: start[1],
    cursorId: start[2],
    rows: limit + 1,
  });
  const { items, nextCursor } = cutPage(rows, limit, (row) => [row.rank, row.createdAt, row.id]);
  const venue = await venueRefOf(reading, target);
  return { items: items.map((row) => reviewOf(viewer, row, venue)), nextCursor };
}
