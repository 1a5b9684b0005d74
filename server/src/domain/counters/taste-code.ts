import { MAX_DISTANCE, TASTE_MAX, toValues, type Taste } from '@food/core';
import { eq, getTableName, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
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

const TABLES = [ratings, reviews];

/** A table `authors (id, code)`, of one diner or of everyone. */
async function authorCodes(db: Db, userId?: string): Promise<SQL> {
  const wanted = userId ? eq(users.id, userId) : sql`true`;
  const tastes = await db.selectDistinct({ taste: users.taste }).from(users).where(wanted);
  const codes = tastes.map(({ taste }) => ({ taste, code: taste && codeOfValues(taste) }));
  return sql`(select ${users.id}, known.code from ${users}
    left join json_to_recordset(${JSON.stringify(codes)}::text::json) known(taste smallint[], code int)
      on known.taste = ${users.taste}
    where ${wanted}) authors`;
}

function isStale(table: (typeof TABLES)[number]): SQL {
  return sql`${table.authorId} = authors.id and ${table.tasteCode} is distinct from authors.code`;
}

/** Copies a diner's saved taste, or everyone's, to their ratings and reviews. */
export async function copyTaste(db: Db, userId?: string): Promise<void> {
  const authors = await authorCodes(db, userId);
  for (const table of TABLES) {
    await db.execute(
      sql`update ${table} set taste_code = authors.code from ${authors} where ${isStale(table)}`,
    );
  }
}

/** A line for each rating or review whose copy is not its author's taste. */
export async function staleTasteCodes(db: Db): Promise<string[]> {
  const authors = await authorCodes(db);
  const lines: string[][] = [];
  for (const table of TABLES) {
    const rows = await db.select({ id: table.id }).from(table).innerJoin(authors, isStale(table));
    lines.push(rows.map(({ id }) => `${getTableName(table)} ${id}: not its author's taste`));
  }
  return lines.flat();
}
