import { DIMENSIONS, MAX_DISTANCE, TASTE_MAX, toValues, type Taste } from '@food/core';
import { and, eq, getTableName, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../../platform/db/database';
import { ratings, reviews, users } from '../../platform/db/schema';

function bitsOf(value: number, index: number): number {
  return ((1 << value) - 1) << (TASTE_MAX * index);
}

/**
 * Six values in one integer: five bits for each, of which a value of n sets the lowest n. The
 * distance between two tastes is then the number of bits in which their codes differ.
 */
export function tasteCode(taste: Taste): number {
  return codeOfValues(toValues(taste));
}

export function codeOfValues(values: readonly number[]): number {
  return values.reduce((code, value, index) => code | bitsOf(value, index), 0);
}

/** The code of every taste that is at most `distance` from this one. */
export function codesNear(taste: Taste, distance: number): number[] {
  const values = toValues(taste);
  const codes: number[] = [];
  const extend = (code: number, index: number, slack: number): void => {
    const own = values[index];
    if (own === undefined) return void codes.push(code);
    for (
      let value = Math.max(0, own - slack);
      value <= Math.min(TASTE_MAX, own + slack);
      value += 1
    ) {
      extend(code | bitsOf(value, index), index + 1, slack - Math.abs(value - own));
    }
  };
  extend(0, 0, distance);
  return codes;
}

export function codeDistance(one: SQLWrapper, other: SQLWrapper): SQL {
  return sql`bit_count((${one} # ${other}::int)::bit(${sql.raw(String(MAX_DISTANCE))}))`;
}

const codeOfUser = sql.raw(
  DIMENSIONS.map(
    (_, index) => `(((1 << users.taste[${index + 1}]) - 1) << ${TASTE_MAX * index})`,
  ).join(' + '),
);

const verdictTables = [ratings, reviews];

function isStale(table: (typeof verdictTables)[number]): SQL {
  return sql`${table.authorId} = ${users.id} and ${table.tasteCode} is distinct from ${codeOfUser}`;
}

/** Copies a diner's saved taste, or everyone's, to their ratings and reviews. */
export async function copyTaste(db: Db, userId?: string): Promise<void> {
  for (const table of verdictTables) {
    await db
      .update(table)
      .set({ tasteCode: codeOfUser })
      .from(users)
      .where(and(isStale(table), userId ? eq(users.id, userId) : undefined));
  }
}

/** A line for each rating or review whose copy is not its author's taste. */
export async function staleTasteCodes(db: Db): Promise<string[]> {
  const lines: string[][] = [];
  for (const table of verdictTables) {
    const rows = await db.select({ id: table.id }).from(table).innerJoin(users, isStale(table));
    lines.push(rows.map(({ id }) => `${getTableName(table)} ${id}: not its author's taste`));
  }
  return lines.flat();
}
