import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { packageFile } from '../../src/paths';

const BUILT = [process.execPath, packageFile('dist/server/main.js')];
/** What `npm start` runs, which offers the sample. */
export const WITH_SAMPLE = [process.execPath, packageFile('dist/dev/main.js')];

/** The tester's own settings, such as a DATABASE_URL, must never reach a server under test. */
const { PATH, HOME, TMPDIR, SystemRoot } = process.env;

type Settings = Record<string, string>;

function launch(settings: Settings, words: string[], [program = '', ...parameters]: string[]) {
  const child = spawn(program, [...parameters, ...words], {
    env: { PATH, HOME, TMPDIR, SystemRoot, ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  child.stdout.on('data', (text) => (output += text));
  child.stderr.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => code);
  return { child, ended, output: () => output };
}

/** Runs the built executable to its end. */
export async function runExecutable(settings: Settings, words: string[] = [], executable = BUILT) {
  const { ended, output } = launch(settings, words, executable);
  return { code: await ended, output: output() };
}

/** Runs an admin command, and resolves to what it printed. A failure is thrown. */
export async function runAdmin(settings: Settings, words: string[], executable = BUILT) {
  const { code, output } = await runExecutable(settings, words, executable);
  if (code !== 0) throw new Error(`admin ${words.join(' ')} failed:\n${output}`);
  return output;
}

/** Starts the built server, on a free port unless PORT is given, and waits until it answers. */
export async function startServer(settings: Settings, executable = BUILT) {
  const { child, ended, output } = launch({ PORT: '0', ...settings }, [], executable);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /Food Discovery is at (https?:\/\/[^\s"]+)/.exec(output())?.[1];
      if (address) resolve(address);
    });
    ended.then(() => reject(new Error(`The server did not start:\n${output()}`)), reject);
  });
  return {
    url,
    port: new URL(url).port,
    pid: child.pid,
    output,
    /** Resolves to the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
