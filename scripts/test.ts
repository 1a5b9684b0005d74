// Runs the server's and the app's tests side by side, each on half of the cores.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { ROOT } from './project';
import { workers } from './workers';

const env = { ...process.env, TEST_WORKERS: String(Math.ceil(workers / 2)) };

/** Prints a suite's output in one piece, so that the two do not mix. */
async function passes(command: string): Promise<boolean> {
  const child = spawn(`${command} 2>&1`, { cwd: ROOT, env, shell: true });
  const [output] = await Promise.all([text(child.stdout), once(child, 'close')]);
  console.log(output);
  return child.exitCode === 0;
}

console.log('Testing the rules, the server and the app. This takes a few minutes.');
const results = await Promise.all(['vitest run --project unit', 'npm test -w mobile'].map(passes));
process.exitCode = results.every(Boolean) ? 0 : 1;
