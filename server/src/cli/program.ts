import { reasonOf } from '../platform/faults';
import { readSettings, type Settings } from '../platform/settings';

/** Runs with the environment's settings. A failure ends the process with its reason alone. */
export async function runProgram(work: (settings: Settings) => Promise<unknown>): Promise<void> {
  try {
    await work(readSettings(process.env));
  } catch (error) {
    console.error(reasonOf(error));
    process.exit(1);
  }
}
