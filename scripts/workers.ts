import { availableParallelism } from 'node:os';

/** How many tests may run at once: TEST_WORKERS, or one for each core. */
export const workers = Number(process.env.TEST_WORKERS ?? availableParallelism());
