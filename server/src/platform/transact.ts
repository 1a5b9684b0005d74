import { sql } from 'drizzle-orm';
import type { Context, Services } from './services';
import { sqlFault } from './db/database';
import { lockAll, LocksBusy, type Locks } from './db/locks';
import { venueChanges } from './db/schema';

export interface Transaction extends Context {
  /** Venues whose ranking may differ now. Every process reloads them after the commit. */
  changedVenues: Set<string>;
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
const CHANGES_PER_INSERT = 5000;

async function recordChanges({ db, now, changedVenues }: Transaction): Promise<void> {
  const rows = [...changedVenues].map((venueId) => ({ venueId, createdAt: now }));
  for (let start = 0; start < rows.length; start += CHANGES_PER_INSERT) {
    await db.insert(venueChanges).values(rows.slice(start, start + CHANGES_PER_INSERT));
  }
}

type Work<Result> = (transaction: Transaction) => Promise<Result>;
type Pending = Omit<Transaction, keyof Context>;

/** The change is stored, so nothing here may turn its answer into a failure. */
async function finish(services: Services, pending: Pending): Promise<void> {
  const changed = [...pending.changedVenues];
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
    const pending: Pending = { changedVenues: new Set(), beforeCommit: [], afterCommit: [] };
    try {
      const result = await services.db.transaction(async (db) => {
        if (bounded) await db.execute(TIMEOUTS);
        await lockAll(db, first);
        const transaction = { services, db, now: services.clock(), ...pending };
        const outcome = await work(transaction);
        for (const step of pending.beforeCommit) await step();
        await recordChanges(transaction);
        return outcome;
      });
      await finish(services, pending);
      return result;
    } catch (error) {
      if (attempt === ATTEMPTS) throw error;
      if (error instanceof LocksBusy) first = error.wanted;
      // An import or a purge also touches rows that no lock covers.
      else if (sqlFault(error).code !== DEADLOCK) throw error;
    }
  }
}
