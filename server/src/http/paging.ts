import { id, type Page } from '@food/core';
import { z } from 'zod';
import { invalid } from './refusal';

/** The keyset in a cursor, or `start` on the first page, so that one statement serves every page. */
export function readCursor<Key>(
  cursor: string | undefined,
  shape: z.ZodType<Key>,
  start: Key,
): Key {
  if (!cursor) return start;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: 'That page marker is not valid. Reload the list.' });
  }
}

export function writeCursor(key: unknown[]): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

/** Makes a page of rows that were fetched with `limit + 1`. */
export function cutPage<Row>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: rows.length > limit && last ? writeCursor(keyOf(last)) : null };
}

/** A time inside a cursor, in the years that PostgreSQL reads. */
export const cursorTime = z.iso.datetime().regex(/^[1-9]/);

export const FIRST_ID = '00000000-0000-0000-0000-000000000000';
export const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
export const FIRST_TIME = '1970-01-01T00:00:00.000Z';
export const LAST_TIME = '9999-01-01T00:00:00.000Z';

const timeKey = z.tuple([cursorTime, id]);

/** For lists by `(createdAt, id)`: the pair that the page starts after. */
export function timeCursor(
  cursor: string | undefined,
  order: 'newest' | 'oldest' = 'newest',
): { cursorTime: string; cursorId: string } {
  const start: [string, string] =
    order === 'newest' ? [LAST_TIME, LAST_ID] : [FIRST_TIME, FIRST_ID];
  const [time, rowId] = readCursor(cursor, timeKey, start);
  return { cursorTime: time, cursorId: rowId };
}

export function timeKeyOf(row: { createdAt: Date; id: string }): unknown[] {
  return [row.createdAt, row.id];
}
