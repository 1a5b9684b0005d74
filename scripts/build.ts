// Builds those of the named parts that are out of date.
import { buildServer } from './build-server';
import { buildWeb } from './build-web';

const named = process.argv.slice(2);
try {
  if (named.includes('server')) await buildServer('server');
  if (named.includes('dev')) await buildServer('dev');
  if (named.includes('web')) await buildWeb();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
