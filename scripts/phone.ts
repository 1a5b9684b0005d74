// Serves the API on the local network, and starts Expo's development server pointed at it.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type * as LanNetwork from 'lan-network';
import { EXPO_CLI, EXPO_SETTINGS, ROOT } from './project';

// Expo finds its own address with this library, which is CommonJS only.
const { lanNetwork } = createRequire(import.meta.url)('lan-network') as typeof LanNetwork;
const { address } = await lanNetwork();
const apiUrl = process.env.API_URL ?? `http://${address}:${process.env.PORT ?? '4000'}`;
console.log(`The app will use ${apiUrl}, unencrypted. Stay on a network that you trust.`);

const server = spawn(process.execPath, [join(ROOT, 'dist/dev/main.js')], {
  env: { HOST: '0.0.0.0', ...process.env, MODE: 'phone' },
  stdio: ['ignore', 'inherit', 'inherit'],
});
const expo = spawn(process.execPath, [EXPO_CLI, 'start', ...process.argv.slice(2)], {
  cwd: join(ROOT, 'mobile'),
  env: { ...process.env, ...EXPO_SETTINGS, PORT: undefined, API_URL: apiUrl },
  stdio: 'inherit',
});

function stop(code: number | null): void {
  process.exitCode ??= code ?? 0;
  server.kill();
  expo.kill();
}

server.on('exit', stop);
expo.on('exit', stop);
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => {
    stop(0);
  });
}
