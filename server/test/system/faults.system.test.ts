import { api } from '@food/core';
import { expect, onTestFinished, test } from 'vitest';
import { signUpAt } from '../support/http-client';
import { gatherCrowd, storedFacts } from './crowd';
import { postgresBin, startCluster } from './postgres-cluster';
import { dataForTest, expectSound, full, inspect, serverForTest } from './running';

const DINERS = full ? 200 : 30;

async function expectNothingLostOrDoubled(crowd, settings) {
  expect(await inspect(settings, storedFacts)).toEqual(crowd.facts());
  expect(await expectSound(settings)).toBeGreaterThan(0);
  expect(crowd.tally.retried).toBeGreaterThan(0);
  console.info(`${DINERS} diners:`, crowd.tally);
}

async function clusterForTest() {
  const cluster = await startCluster();
  onTestFinished(() => cluster.remove());
  return { cluster, settings: await dataForTest(false, { DATABASE_URL: cluster.url }) };
}

test.runIf(postgresBin)(
  'two servers lose nothing while one is killed and PostgreSQL restarts',
  async () => {
    const { cluster, settings } = await clusterForTest();
    const servers = await Promise.all([serverForTest(settings), serverForTest(settings)]);
    const addresses = servers.map(({ url }) => url);
    const crowd = await gatherCrowd(addresses, DINERS);

    await crowd.workThrough(async (moreWrites) => {
      for (const mode of full ? ['immediate', 'fast', 'immediate', 'fast'] : ['immediate']) {
        await moreWrites(DINERS * 3);
        await servers[1].stop('SIGKILL');
        await moreWrites(DINERS);
        servers[1] = await serverForTest(settings);
        addresses[1] = servers[1].url;
        await moreWrites(DINERS * 3);
        await cluster.stop(mode);
        await cluster.start();
      }
      await moreWrites(DINERS * 3);
    });

    // Both are the processes that saw the last restart.
    expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0]);
    await expectNothingLostOrDoubled(crowd, settings);
  },
);

test.runIf(postgresBin)(
  'a server answers 503 while PostgreSQL is away, and then carries on',
  async () => {
    const { cluster, settings } = await clusterForTest();
    const server = await serverForTest(settings);
    const diner = await signUpAt(server.url);

    await cluster.stop('fast');
    expect((await fetch(`${server.url}/health`)).status).toBe(503);
    expect(await diner.send(api.getMe)).toMatchObject({
      status: 503,
      body: { error: { code: 'unavailable' } },
    });
    await cluster.start();
    expect((await diner.call(api.getMe)).id).toBe(diner.id);
  },
);

test('the embedded database loses nothing when its server is killed again and again', async () => {
  const settings = await dataForTest(false);
  let server = await serverForTest(settings);
  const addresses = [server.url];
  const crowd = await gatherCrowd(addresses, DINERS);

  await crowd.workThrough(async (moreWrites) => {
    for (let kill = 0; kill < (full ? 20 : 3); kill += 1) {
      await moreWrites(DINERS + 7 * kill);
      await server.stop('SIGKILL');
      server = await serverForTest(settings);
      addresses[0] = server.url;
    }
    await moreWrites(DINERS);
  });

  expect(await server.stop()).toBe(0);
  await expectNothingLostOrDoubled(crowd, settings);
});
