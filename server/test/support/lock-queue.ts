import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { lockPerson } from '../../src/domain/people/people';
import { rowsOf } from '../../src/platform/db/database';

/**
 * On PostgreSQL, makes a race certain: each step starts while a diner's row is locked, and gets as
 * far as that lock before the next one starts. Resolves to their results.
 */
export async function queueOnDiner({ db }, diner, steps) {
  const waiting = () =>
    rowsOf(
      db,
      sql`select pid from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`,
    );
  const running = [];
  await db.transaction(async (transaction) => {
    await lockPerson(transaction, diner.id);
    for (const step of steps) {
      running.push(step());
      await expect.poll(waiting, { timeout: 60_000 }).toHaveLength(running.length);
    }
  });
  return Promise.all(running);
}
