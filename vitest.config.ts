import { defineConfig } from 'vitest/config';
import { workers } from './scripts/workers.ts';

const TESTS = '{core,server,dev}/test/**';

/** They walk every route, or many random histories, and are the slowest by far. */
const LONG = [
  'dev/test/sample.test.ts',
  'server/test/{counters,match-everywhere,statements}.test.ts',
  'server/test/moderation/abuse.test.ts',
  'server/test/operations/embedded.test.ts',
  'server/test/{permissions,requests}/*.test.ts',
];

/** `*.data.test.ts` need the files in TEST_DATA_DIR; `*.system.test.ts` start built servers. */
export default defineConfig({
  test: {
    maxWorkers: workers,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    globalSetup: ['scripts/build-towns.ts', 'server/test/support/migrate-once.ts'],
    // A worker loads the server and the towns once, for all of its files.
    isolate: false,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: [`${TESTS}/*.test.ts`],
          exclude: ['**/*.{data,system}.test.ts', ...LONG],
        },
      },
      { extends: true, test: { name: 'long', include: LONG } },
      { extends: true, test: { name: 'data', include: [`${TESTS}/*.data.test.ts`] } },
      {
        extends: true,
        test: { name: 'system', include: [`${TESTS}/*.system.test.ts`], testTimeout: 600_000 },
      },
    ],
  },
});
