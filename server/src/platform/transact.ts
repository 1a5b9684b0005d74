import { sql } from 'drizzle-orm';
import type { Context, Services } from './services';
import { sqlFault, sqlStatement } from './db/database';
import { lockAll, LocksBusy, type Locks } from './db/locks';

export interface Transaction extends Context {
  /** Work that must come last, such as hiding what the answer describes. */
  beforeCommit: (() => Promise<void>)[];
  /** Work that must wait for the commit, such as removing files. */
  afterCommit: (() => Promise<void>)[];
}

const DEADLOCK = '40P01';
const ATTEMPTS = 12;
/** Past these a request answers 503, and the app sends it again. */
const TIMEOUTS = sql`select set_config('lock_timeout', '5s', true),
  set_config('statement_timeout', '20s', true)`;

/** Triggers note every change to a venue or its dishes, so no feature has to. */
const venuesChanged = sqlStatement<{ id: string }>(sql`select distinct venue_id as id
  from venue_changes where transaction_id = pg_current_xact_id_if_assigned()::text::bigint`);

type Work<Result> = (transaction: Transaction) => Promise<Result>;
type Pending = Omit<Transaction, keyof Context>;

/** The change is stored, so nothing here may turn its answer into a failure. */
async function finish(services: Services, pending: Pending, changed: string[]): Promise<void> {
  const listeners = changed.length > 0 ? [...services.venueListeners] : [];
  await Promise.all(
    [...listeners.map((listener) => () => listener(changed)), ...pending.afterCommit].map((step) =>
      step().catch(services.logFault),
    ),
  );
}

/**
 * The transaction behind every change. `work` runs again from the start when a lock that it asked
 * for out of order was busy, so it must change nothing outside the database. `patient` lifts the
 * timeouts, for imports and purges.
 */
export async function transact<Result>(
  services: Services,
  work: Work<Result>,
  { patient = false } = {},
): Promise<Result> {
  // The embedded database runs one transaction at a time, and cannot interrupt a statement.
  const bounded = !patient && services.settings.databaseUrl !== null;
  let first: Locks = new Map();
  for (let attempt = 1; ; attempt += 1) {
    const pending: Pending = { beforeCommit: [], afterCommit: [] };
    try {
      const { result, changed } = await services.db.transaction(async (db) => {
        if (bounded) await db.execute(TIMEOUTS);
        await lockAll(db, first);
        const transaction = { services, db, now: services.clock(), ...pending };
        const outcome = await work(transaction);
        for (const step of pending.beforeCommit) await step();
        return { result: outcome, changed: (await venuesChanged(db)).map(({ id }) => id) };
      });
      await finish(services, pending, changed);
      return result;
    } catch (error) {
      if (attempt === ATTEMPTS) throw error;
      if (error instanceof LocksBusy) first = error.wanted;
      // An import or a purge also touches rows that no lock covers.
      else if (sqlFault(error).code !== DEADLOCK) throw error;
    }
  }
}
