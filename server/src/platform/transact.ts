import type { Context, Services } from './services';
import { sqlFault } from './db/database';
import { venueChanges } from './db/schema';

export interface Transaction extends Context {
  /** Venues whose ranking may differ now. Every process reloads them after the commit. */
  changedVenues: Set<string>;
  /** Work that must wait for the commit, such as removing files. */
  afterCommit: (() => Promise<void>)[];
}

const DEADLOCK = '40P01';
const ATTEMPTS = 4;
const CHANGES_PER_INSERT = 5000;

async function recordChanges({ db, now, changedVenues }: Transaction): Promise<void> {
  const rows = [...changedVenues].map((venueId) => ({ venueId, createdAt: now }));
  for (let start = 0; start < rows.length; start += CHANGES_PER_INSERT) {
    await db.insert(venueChanges).values(rows.slice(start, start + CHANGES_PER_INSERT));
  }
}

/**
 * The transaction behind every change. Everyday writes take their locks in one order; the rare
 * ones that touch many people can deadlock, and then `work` runs again from the start.
 */
export async function transact<Result>(
  services: Services,
  work: (transaction: Transaction) => Promise<Result>,
  attemptsLeft: number = ATTEMPTS,
): Promise<Result> {
  const pending: Omit<Transaction, keyof Context> = { changedVenues: new Set(), afterCommit: [] };
  let result: Result;
  try {
    result = await services.db.transaction(async (db) => {
      const transaction = { services, db, now: services.clock(), ...pending };
      const outcome = await work(transaction);
      await recordChanges(transaction);
      return outcome;
    });
  } catch (error) {
    if (sqlFault(error).code !== DEADLOCK || attemptsLeft === 1) throw error;
    return transact(services, work, attemptsLeft - 1);
  }
  // The change is stored, so nothing from here on may turn its answer into a failure.
  const changed = [...pending.changedVenues];
  const listeners = changed.length > 0 ? [...services.venueListeners] : [];
  await Promise.all(
    [...listeners.map((listener) => () => listener(changed)), ...pending.afterCommit].map((step) =>
      step().catch(services.logFault),
    ),
  );
  return result;
}
