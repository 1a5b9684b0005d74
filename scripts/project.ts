import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { packageFile } from '../server/src/paths';

export const ROOT = packageFile('');
export const EXPO_CLI = createRequire(join(ROOT, 'mobile/')).resolve('expo/bin/cli');

/** Expo's commands need no account and report to nobody. Expo Go on an iPhone needs `EXPO_OFFLINE=0`. */
export const EXPO_SETTINGS = {
  EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Runs Node to its end, and resolves to whether it succeeded. */
export async function runNode(parameters: string[], options: SpawnOptions = {}): Promise<boolean> {
  const child = spawn(process.execPath, parameters, { cwd: ROOT, stdio: 'inherit', ...options });
  const [code] = (await once(child, 'exit')) as [number | null];
  return code === 0;
}
