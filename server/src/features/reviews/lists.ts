import { id, type Page, type Review, type ReviewOrder, type ReviewsQuery } from '@food/core';
import { z } from 'zod';
import { venueMatches } from '../../domain/cards/matches';
import { codesNear, tasteCode } from '../../domain/counters/taste-code';
import type { Reading } from '../../http/endpoint';
import { cursorTime, cutPage, LAST_ID, LAST_TIME, readCursor } from '../../http/paging';
import { notFound } from '../../http/refusal';
import { ABOVE_EVERY_RANK, LOWEST_RANK, pageRows, type Filter, type RankedRow } from './page';
import { reviewOf } from './shape';
import { findTarget, type TargetKind } from './target';
import { wordPatterns } from './words';

/** Among this many reviews, the tastes within `NEAR_DISTANCE` are likely to fill a page. */
const CROWD = 3000;
const NEAR_DISTANCE = 3;

type PageKey = [rank: number, createdAt: string, id: string];

const keyUpTo = (top: number): { top: number; shape: z.ZodType<PageKey> } => ({
  top,
  shape: z.tuple([z.int().min(LOWEST_RANK).max(top), cursorTime, id]),
});
const [SMALL, LARGE] = [keyUpTo(ABOVE_EVERY_RANK), keyUpTo(2 ** 31 - 1)];

/** Stars are compared as small integers, so only a count's rank may be large. */
function startOfPage(order: ReviewOrder, cursor: string | undefined): PageKey {
  const { top, shape } = order === 'helpful' ? LARGE : SMALL;
  return readCursor(cursor, shape, [top, LAST_TIME, LAST_ID]);
}

/** Where the order cannot tell reviews apart, it is the newest first. */
function orderOf({ viewer }: Reading, { sort, stars }: ReviewsQuery): ReviewOrder {
  if (sort === 'helpful') return sort;
  const allTied = sort === 'similar' ? viewer.taste === null : stars !== undefined;
  return allTied ? 'newest' : sort;
}

async function rowsOfPage(
  reading: Reading,
  kind: TargetKind,
  targetId: string,
  query: ReviewsQuery,
): Promise<RankedRow[]> {
  const { db, viewer } = reading;
  const { stars, following, withPhotos, placeOnly, limit } = query;
  const patterns = wordPatterns(query.q);
  const asked = [
    stars && 'stars',
    following && 'following',
    withPhotos && 'withPhotos',
    placeOnly && 'placeOnly',
    patterns.length > 0 && 'words',
  ];
  const filters = asked.filter((filter): filter is Filter => Boolean(filter));
  const order = orderOf(reading, query);
  const start = startOfPage(order, query.cursor);
  const values = {
    id: targetId,
    viewerId: viewer.id,
    tasteCode: viewer.taste && tasteCode(viewer.taste),
    stars,
    patterns,
    cursorRank: start[0],
    cursorTime: start[1],
    cursorId: start[2],
    rows: limit + 1,
  };

  // The nearest tastes give the exact page whenever they fill it, and spare reading the rest.
  const byTaste = order === 'similar' && filters.length === 0 ? viewer.taste : null;
  if (byTaste && (await findTarget(db, kind, targetId)).reviewCount >= CROWD) {
    const codes = codesNear(byTaste, NEAR_DISTANCE);
    const near = await pageRows(db, { kind, order, filters, near: true }, { ...values, codes });
    if (near.length > limit) return near;
  }
  return pageRows(db, { kind, order, filters, near: false }, values);
}

export async function listReviews(
  reading: Reading,
  kind: TargetKind,
  targetId: string,
  { dishId, ...query }: ReviewsQuery,
): Promise<Page<Review>> {
  const { db, viewer } = reading;
  if (dishId) {
    if ((await findTarget(db, 'dish', dishId)).venue.id !== targetId) throw notFound('dish');
    return listReviews(reading, 'dish', dishId, query);
  }
  const rows = await rowsOfPage(reading, kind, targetId, query);
  // Rows prove that the target is there, so only an empty page has to ask.
  const venueId = rows[0]?.venueId ?? (await findTarget(db, kind, targetId)).venue.id;
  const { fit } = (await venueMatches(reading, [venueId]))(venueId);
  const { items, nextCursor } = cutPage(rows, query.limit, (row) => [
    row.rank,
    row.createdAt,
    row.id,
  ]);
  return { items: items.map((row) => reviewOf(viewer, row, { id: venueId, fit })), nextCursor };
}
