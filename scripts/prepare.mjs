// npm runs `prepare` when it packs the project or installs it from git, and these need the build.
// It also runs it after an install in a checkout, which does not.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';

const startedIn = realpathSync(process.env.INIT_CWD ?? '.') + sep;
const inCheckout = startedIn.startsWith(realpathSync('.') + sep);

if (process.env.npm_command === 'pack' || !inCheckout) {
  execSync('npm run -s build', {
    env: { ...process.env, FAST_BUILD: '' },
    stdio: ['ignore', process.stderr, process.stderr],
  });
}
