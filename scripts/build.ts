// Builds what is out of date: `server`, `web`, or both when neither is named.
import { buildServer } from './build-server';
import { buildWeb } from './build-web';

const named = process.argv[2];
try {
  if (named !== 'web') await buildServer();
  if (named !== 'server') await buildWeb();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
