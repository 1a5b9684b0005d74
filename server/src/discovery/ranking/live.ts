import { setTimeout as sleep } from 'node:timers/promises';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { subHours } from 'date-fns/subHours';
import { lt, sql } from 'drizzle-orm';
import { only, sqlStatement } from '../../db/database';
import { venueChanges } from '../../db/schema';
import { perServices, type Services } from '../../services';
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

/** Keeps the index equal to the database. Its loads run one at a time, so none undoes a later one. */
class Follower {
  private readonly services: Services;
  private readonly stale = new Set<string>();
  private loading: Promise<unknown> = Promise.resolve();
  private horizon = 0;
  private seen: number[] = [];
  private lastLook = 0;

  constructor(services: Services) {
    this.services = services;
  }

  async rebuild(): Promise<void> {
    const { db } = this.services;
    const startedAt = Date.now();
    const { horizon } = only(
      await changesSince(db, { horizon: Number.MAX_SAFE_INTEGER, seen: [] }),
    );
    await this.inTurn(() => loadAllVenues(db, rankingIndex(this.services)));
    this.horizon = horizon;
    this.lastLook = startedAt;
  }

  /** Writes that finish together share one load. After a failed load, the next makes up for it. */
  readonly reload = (venueIds: string[]): Promise<void> => {
    for (const id of venueIds) this.stale.add(id);
    return this.inTurn(async () => {
      const ids = [...this.stale];
      this.stale.clear();
      try {
        await loadVenues(this.services.db, rankingIndex(this.services), ids);
      } catch (error) {
        for (const id of ids) this.stale.add(id);
        throw error;
      }
    });
  };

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

  private async catchUp(): Promise<void> {
    const lookedAt = Date.now();
    const mayHaveMissed = lookedAt - this.lastLook > hoursToMilliseconds(CHANGES_KEPT_HOURS / 2);
    if (mayHaveMissed) return this.rebuild();
    const { horizon, seen } = this;
    const changes = only(await changesSince(this.services.db, { horizon, seen }));
    await this.reload(changes.venueIds);
    this.horizon = changes.horizon;
    this.seen = [...seen, ...changes.transactions].filter((id) => id >= changes.horizon);
    this.lastLook = lookedAt;
  }

  private inTurn(load: () => Promise<void>): Promise<void> {
    const turn = this.loading.then(load);
    this.loading = Promise.allSettled([turn]);
    return turn;
  }
}

/** Builds the index and keeps it current. Resolves to the function that stops. */
export async function openRanking(services: Services): Promise<() => Promise<void>> {
  const follower = new Follower(services);
  services.venueListeners.add(follower.reload);
  await follower.rebuild();
  const stop = new AbortController();
  // The embedded database admits one process, so there is nobody else to follow.
  const following = services.settings.databaseUrl ? follower.follow(stop.signal) : null;
  return async () => {
    services.venueListeners.delete(follower.reload);
    stop.abort();
    await following;
  };
}

export async function pruneVenueChanges({ db, clock }: Services): Promise<void> {
  const oldest = subHours(clock(), CHANGES_KEPT_HOURS);
  await db.delete(venueChanges).where(lt(venueChanges.createdAt, oldest));
}
