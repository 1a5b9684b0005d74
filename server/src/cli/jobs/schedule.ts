import { Cron } from 'croner';
import { eq } from 'drizzle-orm';
import { jobRuns } from '../../platform/db/schema';
import type { Job } from '../../http/feature';
import type { Services } from '../../platform/services';

/** Of the servers that find a job due, only the first to replace its last start may run it. */
async function claim({ db, clock }: Services, { name, cron }: Job): Promise<boolean> {
  const now = clock();
  const [last] = await db.select().from(jobRuns).where(eq(jobRuns.name, name));
  const insert = db.insert(jobRuns).values({ name, startedAt: now });
  if (!last) return (await insert.onConflictDoNothing().returning()).length > 0;

  const due = new Cron(cron, { utcOffset: 0 }).nextRun(last.startedAt);
  if (!due || due > now) return false;
  const replaced = await insert
    .onConflictDoUpdate({
      target: jobRuns.name,
      set: { startedAt: now },
      setWhere: eq(jobRuns.startedAt, last.startedAt),
    })
    .returning();
  return replaced.length > 0;
}

/** A job whose time passed while no server was up runs now, once. One that fails waits its turn. */
export async function runDueJobs(services: Services, jobs: Job[]): Promise<void> {
  for (const job of jobs) {
    try {
      if (await claim(services, job)) await job.run(services);
    } catch (error) {
      services.logFault(error);
    }
  }
}

/** Looks for due jobs every minute. The returned function stops that, once a running job ends. */
export function scheduleJobs(services: Services, jobs: Job[]): () => Promise<void> {
  let running = Promise.resolve();
  const ticker = new Cron('* * * * *', { protect: true }, () => {
    running = runDueJobs(services, jobs);
    return running;
  });
  return () => {
    ticker.stop();
    return running;
  };
}
