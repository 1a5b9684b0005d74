import { pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from '../columns';

/** When each scheduled job last began, on any server. */
export const jobRuns = pgTable('job_runs', {
  name: text().primaryKey(),
  startedAt: moment().notNull(),
});

/** Work on stored data that SQL cannot do. A migration names it here, and the next start does it. */
export const pendingUpgrades = pgTable('pending_upgrades', { name: text().primaryKey() });
