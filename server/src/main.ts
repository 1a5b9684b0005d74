#!/usr/bin/env node
import { admin } from './cli/admin';
import { serve } from './cli/serve';
import { reasonOf } from './faults';
import { readSettings } from './settings';

try {
  const words = process.argv.slice(2);
  const settings = readSettings(process.env);
  if (words.length === 0) await serve(settings);
  else await admin(settings, words[0] === 'admin' ? words.slice(1) : words);
} catch (error) {
  console.error(reasonOf(error));
  process.exit(1);
}
