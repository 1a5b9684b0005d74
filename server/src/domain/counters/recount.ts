import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { CasingCache } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { rowsOf, type Db } from '../../platform/db/database';
import { comments, follows, likes, ratings, reviews } from '../../platform/db/schema';
import { beforeLocking, byLockOrder } from '../../platform/db/locks';
import type { Transaction } from '../../platform/transact';
import { perServices } from '../../platform/services';
import { settlePricesOf } from '../venues/prices';
import { counters, type CounterColumn, type Counter } from './definitions';

/** The rows that a change may touch: a table, and a condition on it. */
export type Scope = [PgTable, SQL | undefined][];

/** What some source rows add to one target row. `counter` is an index into `counters`. */
interface RowCounts {
  counter: number;
  key: string;
  values: number[];
}

const casing = new CasingCache('snake_case');

/** For each target row, what the source rows that meet `condition` add to its columns. */
export function countsQuery({ source, counted, key, columns }: Counter, condition: SQL): SQL {
  const terms = columns.flatMap((stored) => stored.terms);
  return sql`select ${key} as key, array[${sql.join(terms, sql`, `)}]::int[] as values
    from ${source} where ${key} is not null and (${condition}) and ${counted} group by ${key}`;
}

/** A column's stored numbers, one for each of its terms. */
export function storedValues({ column, terms }: CounterColumn): SQL[] {
  if (column.dataType !== 'array') return [sql`${column}`];
  return terms.map((_, index) => sql`${column}[${sql.raw(String(index + 1))}]`);
}

/** The `set` list that gives each stored number, by its index in the counter, a new value. */
export function assignments(
  columns: CounterColumn[],
  value: (current: SQL, index: number) => SQL,
): SQL {
  let index = 0;
  const sets = columns.map((stored) => {
    const values = sql.join(
      storedValues(stored).map((current) => value(current, index++)),
      sql`, `,
    );
    const name = sql.identifier(casing.getColumnCasing(stored.column));
    return stored.column.dataType === 'array'
      ? sql`${name} = array[${values}]`
      : sql`${name} = ${values}`;
  });
  return sql.join(sets, sql`, `);
}

function measure(db: Db, scope: Scope): Promise<RowCounts[]> {
  const parts = counters.flatMap((counter, index) =>
    scope
      .filter(([table]) => table === counter.source)
      .map(([, condition]) => {
        const counts = countsQuery(counter, condition ?? sql`true`);
        return sql`select ${sql.raw(String(index))} as counter, * from (${counts}) counts`;
      }),
  );
  return rowsOf<RowCounts>(db, sql.join(parts, sql` union all `));
}

/** The rows whose counts changed, each with the difference. */
function differences(before: RowCounts[], after: RowCounts[]): RowCounts[] {
  const changes = new Map<string, RowCounts>();
  const add = ({ counter, key, values }: RowCounts, sign: number): void => {
    const soFar = changes.get(`${counter} ${key}`)?.values ?? [];
    const sums = values.map((value, index) => (soFar[index] ?? 0) + sign * value);
    changes.set(`${counter} ${key}`, { counter, key, values: sums });
  };
  for (const row of before) add(row, -1);
  for (const row of after) add(row, 1);
  return [...changes.values()].filter(({ values }) => values.some((value) => value !== 0));
}

/** Adds differences to one counter's columns, on any number of rows, in one statement. */
async function move(
  { db }: Transaction,
  { target, columns }: Counter,
  counts: RowCounts[],
): Promise<void> {
  const changes = assignments(
    columns,
    (current, index) => sql`${current} + moved.values[${sql.raw(String(index + 1))}]`,
  );
  await db.execute(sql`update ${target} set ${changes}
    from json_to_recordset(${JSON.stringify(counts)}::text::json) moved(key uuid, "values" int[])
    where ${target.id} = moved.key
      and ${target.id} = any(${sql.param(counts.map(({ key }) => key))}::uuid[])`);
}

const targets = [...new Set(counters.map(({ target }) => target))].sort(byLockOrder);

async function apply(transaction: Transaction, counts: RowCounts[]): Promise<void> {
  for (const target of targets) {
    const its = counts.filter(({ counter }) => counters[counter]?.target === target);
    const keys = its.map(({ key }) => key);
    await beforeLocking(transaction.db, target, keys);
    for (const [index, counter] of counters.entries()) {
      const moved = its.filter((row) => row.counter === index);
      if (moved.length > 0) await move(transaction, counter, moved);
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
 * Runs a change and updates every counter by what it did to the rows in scope. Those rows must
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
export function voteScope(authorId: string, venueId: string, dishId?: string | null): Scope {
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
