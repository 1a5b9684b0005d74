import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { CasingCache } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { rowsOf, type Db } from '../../platform/db/database';
import {
  comments,
  dishes,
  follows,
  likes,
  ratings,
  reviews,
  venues,
} from '../../platform/db/schema';
import { beforeLocking, byLockOrder } from '../../platform/db/locks';
import type { Transaction } from '../../platform/transact';
import { perServices } from '../../platform/services';
import { settlePricesOf } from '../venues/prices';
import { tallies, type Figure, type Tally } from './definitions';

/** The rows that a change may touch: a table, and a condition on it. */
export type Scope = [PgTable, SQL | undefined][];

interface Share {
  tally: number;
  key: string;
  values: number[];
}

const casing = new CasingCache('snake_case');

/** For each target row, what the source rows that meet `condition` add to its figures. */
export function sharesOf({ source, counted, key, figures }: Tally, condition: SQL): SQL {
  const terms = figures.flatMap((figure) => figure.terms);
  return sql`select ${key} as key, array[${sql.join(terms, sql`, `)}]::int[] as values
    from ${source} where ${key} is not null and (${condition}) and ${counted} group by ${key}`;
}

/** A figure's stored numbers, one for each of its terms. */
export function storedCells({ column, terms }: Figure): SQL[] {
  if (column.dataType !== 'array') return [sql`${column}`];
  return terms.map((_, index) => sql`${column}[${sql.raw(String(index + 1))}]`);
}

/** The `set` list that gives each stored number, by its place in the tally, a new value. */
export function assignments(figures: Figure[], value: (cell: SQL, place: number) => SQL): SQL {
  let place = 0;
  const columns = figures.map((figure) => {
    const values = sql.join(
      storedCells(figure).map((cell) => value(cell, place++)),
      sql`, `,
    );
    const name = sql.identifier(casing.getColumnCasing(figure.column));
    return figure.column.dataType === 'array'
      ? sql`${name} = array[${values}]`
      : sql`${name} = ${values}`;
  });
  return sql.join(columns, sql`, `);
}

function measure(db: Db, scope: Scope): Promise<Share[]> {
  const parts = tallies.flatMap((tally, index) =>
    scope
      .filter(([table]) => table === tally.source)
      .map(([, condition]) => {
        const shares = sharesOf(tally, condition ?? sql`true`);
        return sql`select ${sql.raw(String(index))} as tally, * from (${shares}) shares`;
      }),
  );
  return rowsOf<Share>(db, sql.join(parts, sql` union all `));
}

/** The shares that a change moved, each by how much. */
function differences(before: Share[], after: Share[]): Share[] {
  const changes = new Map<string, Share>();
  const add = ({ tally, key, values }: Share, sign: number): void => {
    const sofar = changes.get(`${tally} ${key}`)?.values ?? [];
    const sums = values.map((value, place) => (sofar[place] ?? 0) + sign * value);
    changes.set(`${tally} ${key}`, { tally, key, values: sums });
  };
  for (const share of before) add(share, -1);
  for (const share of after) add(share, 1);
  return [...changes.values()].filter(({ values }) => values.some((value) => value !== 0));
}

/** Moves one tally's figures, on any number of rows, in one statement. */
async function move(
  { db, changedVenues }: Transaction,
  { source, target, figures }: Tally,
  shares: Share[],
): Promise<void> {
  const changes = assignments(
    figures,
    (cell, place) => sql`${cell} + moved.values[${sql.raw(String(place + 1))}]`,
  );
  // Matches follow a dish's tags, its diet follows its votes, and Trending follows every review.
  const venueId = target === dishes ? dishes.venueId : venues.id;
  const followed = target === dishes || (source === reviews && target === venues);
  const changed = await rowsOf<{ id: string }>(
    db,
    sql`update ${target} set ${changes}
      from json_to_recordset(${JSON.stringify(shares)}::text::json) moved(key uuid, "values" int[])
      where ${target.id} = moved.key
        and ${target.id} = any(${sql.param(shares.map(({ key }) => key))}::uuid[])
      ${followed ? sql`returning ${venueId} as id` : sql``}`,
  );
  for (const { id } of changed) changedVenues.add(id);
}

const targets = [...new Set(tallies.map(({ target }) => target))].sort(byLockOrder);

async function apply(transaction: Transaction, shares: Share[]): Promise<void> {
  for (const target of targets) {
    const its = shares.filter(({ tally }) => tallies[tally]?.target === target);
    const keys = its.map(({ key }) => key);
    await beforeLocking(transaction.db, target, keys);
    for (const [index, tally] of tallies.entries()) {
      const moved = its.filter((share) => share.tally === index);
      if (moved.length > 0) await move(transaction, tally, moved);
    }
  }
}

/** Counts this process's commits that may have changed who follows whom. */
export const followChanges = perServices(() => ({ count: 0 }));

function noteFollowChange({ services, afterCommit }: Transaction): void {
  afterCommit.push(() => {
    followChanges(services).count += 1;
    return Promise.resolve();
  });
}

/**
 * Runs a change and moves every stored figure by what it did to the rows in scope. Those rows must
 * be safe from other writers, which holding their author's lock ensures. Calls must not nest.
 */
export async function recounting<Result>(
  transaction: Transaction,
  scope: Scope,
  change: () => Promise<Result>,
): Promise<Result> {
  const before = await measure(transaction.db, scope);
  const result = await change();
  const after = await measure(transaction.db, scope);
  await apply(transaction, differences(before, after));
  if (scope.some(([table]) => table === follows)) noteFollowChange(transaction);
  return result;
}

/** One diner's vote and review on a target; with `dishId` left out, on the venue and all its dishes. */
export function verdictScope(authorId: string, venueId: string, dishId?: string | null): Scope {
  return [ratings, reviews].map((table) => {
    const onDish = dishId ? eq(table.dishId, dishId) : isNull(table.dishId);
    const onVenue = and(eq(table.authorId, authorId), eq(table.venueId, venueId));
    return [table, dishId === undefined ? onVenue : and(onVenue, onDish)];
  });
}

/** For a change that withdraws a person or brings them back. */
export async function recountingPerson<Result>(
  transaction: Transaction,
  userId: string,
  change: () => Promise<Result>,
): Promise<Result> {
  const tables = [ratings, reviews, likes, comments];
  const scope: Scope = tables.map((table) => [table, eq(table.authorId, userId)]);
  noteFollowChange(transaction);
  const result = await recounting(transaction, scope, change);
  await settlePricesOf(transaction, userId);
  return result;
}
