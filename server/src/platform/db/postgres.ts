import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { reasonOf } from '../faults';
import { CASING, type Connection, type Db } from './database';
import { MIGRATIONS } from './migrations';
import { watchSilence } from './silence';

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 10_000;
const SESSION_SETTINGS = {
  text: "set time zone 'UTC'; set jit = off",
  query_timeout: CONNECT_TIMEOUT_MS,
};

pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

function openPool(connectionString: string): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    // Not as startup options, which PgBouncer refuses.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits it.
    onConnect: (client) => client.query({ ...SESSION_SETTINGS }),
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // A lost connection fails its query and leaves the pool. Unheard, it would end the process too.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

/** Servers that start together take turns, and only the first finds anything to do. */
async function migrateOnce(pool: pg.Pool): Promise<void> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new Error(`Cannot reach the PostgreSQL of DATABASE_URL: ${reasonOf(error)}`);
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    // Ending the connection releases the lock. So does a pooler, which resets the session.
    client.release(true);
  }
}

/**
 * Drizzle never returns a connection to the pool when `begin` fails, so a few restarts of the
 * database would use the pool up. We lend it the connection ourselves.
 */
function transactionsOn(pool: pg.Pool): Db['transaction'] {
  const handles = new WeakMap<pg.PoolClient, Db>();
  return async (work, config) => {
    const client = await pool.connect();
    const handle = handles.get(client) ?? drizzle(client, CASING);
    handles.set(client, handle);
    return handle.transaction(work, config).finally(() => client.release());
  };
}

export async function connectPostgres(connectionString: string): Promise<Connection> {
  const pool = openPool(connectionString);
  const limitSilence = watchSilence(pool);
  await migrateOnce(pool);
  const db: Db = drizzle(pool, CASING);
  db.transaction = transactionsOn(pool);
  return { db, limitSilence, close: () => pool.end() };
}
