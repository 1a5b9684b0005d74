import { sql, type SQL } from 'drizzle-orm';
import { rowsOf, type Db } from './database';
import { diningTables, dishes, posts, userCounters, users, venues } from './schema';

/**
 * The one order of row locks, and within a table by id. A transaction waits only for a table later
 * than all that it holds, so no two can wait for each other. docs/architecture.md says which lock
 * covers which rows.
 */
const LOCK_ORDER = [users, diningTables, venues, dishes, posts, userCounters] as const;

export type Lockable = (typeof LOCK_ORDER)[number];
export type Locks = Map<Lockable, Set<string>>;

/** A row that was asked for out of order is busy. `transact` starts again, and takes these first. */
export class LocksBusy extends Error {
  readonly code = '55P03';
  readonly wanted: Locks;

  constructor(wanted: Locks) {
    super('Other writes kept the rows that this one needs.');
    this.wanted = wanted;
  }
}

const heldBy = new WeakMap<Db, Locks>();

/** Notes the rows as held. Gives those that were not, and whether they come in order. */
function claim(
  db: Db,
  table: Lockable,
  ids: Iterable<string>,
): { held: Locks; fresh: string[]; inOrder: boolean } {
  const held: Locks = heldBy.get(db) ?? new Map<Lockable, Set<string>>();
  heldBy.set(db, held);
  const inOrder = LOCK_ORDER.slice(LOCK_ORDER.indexOf(table)).every((later) => !held.has(later));
  const before = held.get(table) ?? new Set();
  const fresh = [...new Set(ids)].filter((id) => !before.has(id));
  if (fresh.length > 0) held.set(table, new Set([...before, ...fresh]));
  return { held, fresh, inOrder };
}

function rowsWith(table: Lockable, ids: string[]): SQL {
  return sql`select id from ${table} where id = any(${sql.param(ids)}::uuid[])`;
}

async function take(
  db: Db,
  table: Lockable,
  { held, fresh, inOrder }: ReturnType<typeof claim>,
): Promise<void> {
  if (fresh.length === 0) return;
  const rows = rowsWith(table, fresh);
  if (inOrder) {
    await db.execute(sql`select count(*) from (${rows} order by id for no key update) locked`);
    return;
  }
  const free = sql`select id from (${rows} for no key update skip locked) free`;
  const busy = await rowsOf(db, sql`${rows} except ${free} limit 1`);
  if (busy.length > 0) throw new LocksBusy(held);
}

/**
 * Locks rows until the transaction ends. It is safe at any point and in any order: out of order it
 * never waits, and at worst the transaction starts again. Read what you rely on after it.
 */
export function lockRows(db: Db, table: Lockable, ids: Iterable<string>): Promise<void> {
  return take(db, table, claim(db, table, ids));
}

/** The same before a statement that locks these rows itself. For one row, it often costs nothing. */
export async function beforeLocking(db: Db, table: Lockable, ids: Iterable<string>): Promise<void> {
  const claimed = claim(db, table, ids);
  if (!claimed.inOrder || claimed.fresh.length > 1) await take(db, table, claimed);
}

export async function lockAll(db: Db, locks: Locks): Promise<void> {
  for (const table of LOCK_ORDER) await lockRows(db, table, locks.get(table) ?? []);
}

export function byLockOrder(one: Lockable, other: Lockable): number {
  return LOCK_ORDER.indexOf(one) - LOCK_ORDER.indexOf(other);
}
