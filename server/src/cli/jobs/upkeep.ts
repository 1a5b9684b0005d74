import { sql } from 'drizzle-orm';
import type { Job } from '../../http/feature';

function statementJob(name: string, cron: string): Job {
  return {
    name,
    cron,
    run: async ({ db }) => {
      await db.execute(sql.raw(name));
    },
  };
}

/** What PostgreSQL's background processes do, which the embedded database lacks. */
export const embeddedUpkeep = [
  statementJob('vacuum analyze', '45 * * * *'),
  statementJob('checkpoint', '*/5 * * * *'),
];
