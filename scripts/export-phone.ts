// Bundles the app's JavaScript for iOS and Android, which finds imports that only the web accepts.
import { join } from 'node:path';
import { EXPO_CLI, EXPO_SETTINGS, ROOT, runNode } from './project';

// Hermes's compiler is not built for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const options = [
  '--platform=ios',
  '--platform=android',
  `--output-dir=${join(ROOT, 'dist/phone')}`,
];

const exported = await runNode([EXPO_CLI, 'export', ...options, ...bytecode], {
  cwd: join(ROOT, 'mobile'),
  // A release must name a server, though the address is not part of these bundles.
  env: { API_URL: 'https://food.example.com', ...process.env, ...EXPO_SETTINGS },
});
process.exitCode = exported ? 0 : 1;
