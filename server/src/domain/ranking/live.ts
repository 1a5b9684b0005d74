import { setTimeout as sleep } from 'node:timers/promises';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { subHours } from 'date-fns/subHours';
import { lt, sql } from 'drizzle-orm';
import { only, sqlStatement } from '../../platform/db/database';
import { Reloads } from '../../platform/db/reloads';
import { venueChanges } from '../../platform/db/schema';
import { perServices, type Services } from '../../platform/services';
import { loadAllVenues, loadVenues } from './load';
import { VenueIndex } from './venue-index';

const POLL_MS = 250;
const RETRY_MS = 2000;
const CHANGES_KEPT_HOURS = 24;

/** This process's index. It is empty in a process that does not serve. */
export const rankingIndex = perServices(() => new VenueIndex());

interface Changes {
  /** Every transaction below this one has ended. */
  horizon: number;
  transactions: number[];
  venueIds: string[];
}

// Transactions commit out of order, so a running number would skip some. Reading from the oldest
// transaction that was still open at the last look skips none.
const changesSince = sqlStatement<Changes>(sql`select
    pg_snapshot_xmin(pg_current_snapshot())::text::float8 as horizon,
    coalesce(json_agg(distinct transaction_id), '[]') as transactions,
    coalesce(json_agg(distinct venue_id), '[]') as "venueIds"
  from venue_changes
  where transaction_id >= ${sql.placeholder('horizon')}::bigint
    and transaction_id <> all(${sql.placeholder('seen')}::bigint[])`);

/** Keeps the index equal to the database. */
class Follower {
  readonly loads: Reloads;
  private readonly services: Services;
  private horizon = 0;
  private seen: number[] = [];
  private lastLook = 0;

  constructor(services: Services) {
    this.services = services;
    this.loads = new Reloads((ids) => loadVenues(services.db, rankingIndex(services), ids));
  }

  async rebuild(): Promise<void> {
    const { db } = this.services;
    const startedAt = Date.now();
    const { horizon } = only(
      await changesSince(db, { horizon: Number.MAX_SAFE_INTEGER, seen: [] }),
    );
    await this.loads.inTurn(() => loadAllVenues(db, rankingIndex(this.services)));
    this.horizon = horizon;
    this.lastLook = startedAt;
  }

  /** Takes in other processes' changes until the signal is aborted. */
  async follow(signal: AbortSignal): Promise<void> {
    let pause = POLL_MS;
    while (await sleep(pause, true, { signal, ref: false }).catch(() => false)) {
      try {
        await this.catchUp();
        pause = POLL_MS;
      } catch (error) {
        this.services.logFault(error);
        pause = RETRY_MS;
      }
    }
  }

  private async announce(venueIds: string[]): Promise<void> {
    await Promise.all([...this.services.venueListeners].map((listener) => listener(venueIds)));
  }

  private async catchUp(): Promise<void> {
    const lookedAt = Date.now();
    const mayHaveMissed = lookedAt - this.lastLook > hoursToMilliseconds(CHANGES_KEPT_HOURS / 2);
    if (mayHaveMissed) {
      await this.rebuild();
      return this.announce([...rankingIndex(this.services).venueIds()]);
    }
    const { horizon, seen } = this;
    const changes = only(await changesSince(this.services.db, { horizon, seen }));
    await this.announce(changes.venueIds);
    this.horizon = changes.horizon;
    this.seen = [...seen, ...changes.transactions].filter((id) => id >= changes.horizon);
    this.lastLook = lookedAt;
  }
}

/** Builds the index and keeps it current. Resolves to the function that stops. */
export async function openRanking(services: Services): Promise<() => Promise<void>> {
  const follower = new Follower(services);
  services.venueListeners.add(follower.loads.reload);
  await follower.rebuild();
  const stop = new AbortController();
  // The embedded database admits one process, so there is nobody else to follow.
  const following = services.settings.databaseUrl ? follower.follow(stop.signal) : null;
  return async () => {
    services.venueListeners.delete(follower.loads.reload);
    stop.abort();
    await following;
  };
}

export async function pruneVenueChanges({ db, clock }: Services): Promise<void> {
  const oldest = subHours(clock(), CHANGES_KEPT_HOURS);
  await db.delete(venueChanges).where(lt(venueChanges.createdAt, oldest));
}
