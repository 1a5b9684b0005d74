import { Cron } from 'croner';
import { describe, expect, test, vi } from 'vitest';
import { features } from '../../src/features';
import { runDueJobs } from '../../src/cli/jobs/schedule';
import { embeddedUpkeep } from '../../src/cli/jobs/upkeep';
import { sharedCommunity } from '../support/community';

const community = sharedCommunity();
const hourly = (name) => ({ name, cron: '20 * * * *', run: vi.fn() });

describe('scheduled jobs', () => {
  test('run once for each turn, however many servers look, and once after a long stop', async () => {
    const job = hourly('counted');
    async function runsBy(time) {
      community.setTime(time);
      await Promise.all([1, 2, 3, 4].map(() => runDueJobs(community.services, [job])));
      return job.run.mock.calls.length;
    }
    expect(await runsBy('2030-01-01T10:00Z')).toBe(1);
    expect(await runsBy('2030-01-01T10:19Z')).toBe(1);
    expect(await runsBy('2030-01-01T10:20Z')).toBe(2);
    expect(await runsBy('2030-01-01T10:21Z')).toBe(2);
    expect(await runsBy('2030-01-09T10:21Z')).toBe(3);
    expect(await runsBy('2030-01-09T10:22Z')).toBe(3);
  });

  test('one that fails is logged, and the next still runs', async () => {
    const [failing, next] = [hourly('failing'), hourly('next')];
    failing.run.mockRejectedValue(new Error('broken'));
    const logFault = vi.fn();
    await runDueJobs({ ...community.services, logFault }, [failing, next]);
    expect(logFault).toHaveBeenCalledExactlyOnceWith(new Error('broken'));
    expect(next.run).toHaveBeenCalledOnce();
  });

  test("the server's own have distinct names and valid times, and all run", async () => {
    const jobs = [...features.flatMap((feature) => feature.jobs ?? []), ...embeddedUpkeep];
    expect(new Set(jobs.map(({ name }) => name)).size).toBe(jobs.length);
    for (const { cron } of jobs) expect(new Cron(cron).nextRun()).not.toBeNull();
    for (const { run } of jobs) await run(community.services);
  });
});
