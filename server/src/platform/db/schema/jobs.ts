import { pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from '../columns';

/** When each scheduled job last began, on any server. */
export const jobRuns = pgTable('job_runs', {
  name: text().primaryKey(),
  startedAt: moment().notNull(),
});
