import { connect } from './db/connect';
import type { Connection, Db } from './db/database';
import { faultLogger } from './faults';
import { openMediaStore } from './storage/open';
import type { MediaStore } from './storage/store';
import type { Settings } from './settings';

export type Clock = () => Date;

/** What one process holds open. */
export interface Services extends Connection {
  settings: Settings;
  media: MediaStore;
  clock: Clock;
  /** Told of this process's changes to venues, after the commit and before the answer. */
  venueListeners: Set<(venueIds: string[]) => Promise<void>>;
  logFault: (error: unknown) => void;
}

/** One piece of work. Inside a transaction, `db` is that transaction and the only handle to use. */
export interface Context {
  services: Services;
  db: Db;
  now: Date;
}

export function contextOf(services: Services): Context {
  return { services, db: services.db, now: services.clock() };
}

/** State that a feature keeps for the life of a process's services, made on first use. */
export function perServices<State>(
  create: (services: Services) => State,
): (services: Services) => State {
  const states = new WeakMap<Services, State>();
  return (services) => {
    const state = states.get(services) ?? create(services);
    states.set(services, state);
    return state;
  };
}

export async function openServices(
  settings: Settings,
  clock: Clock = () => new Date(),
): Promise<Services> {
  return {
    ...(await connect(settings)),
    settings,
    media: openMediaStore(settings),
    clock,
    venueListeners: new Set(),
    logFault: faultLogger(settings.mode),
  };
}
