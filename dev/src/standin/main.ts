import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApp } from '../../../server/src/app';
import { serve } from '../../../server/src/cli/serve';
import { readSettings } from '../../../server/src/platform/settings';
import { offerSample } from '../sample/load';
import { addFaults, FAULTS_PATH } from './faults';

const dataDir = mkdtempSync(join(tmpdir(), 'food-stand-in-'));
process.on('exit', () => {
  rmSync(dataDir, { recursive: true, force: true });
});

// Anyone who reaches the switches can use them, so it stays on loopback and away from real data.
const settings = readSettings({ PORT: process.env.PORT, DATA_DIR: dataDir, RATE_LIMITS: 'off' });
await serve({ ...settings, inMemory: {} }, async (services) => {
  await offerSample(services, process.env);
  const app = await buildApp(services);
  addFaults(app);
  return app;
});
console.log(`This stand-in forgets everything when it stops. Its switches are at ${FAULTS_PATH}.`);
