#!/usr/bin/env node
import { admin } from './cli/admin';
import { serve } from './cli/serve';
import { readSettings } from './settings';

try {
  const words = process.argv.slice(2);
  const settings = readSettings(process.env);
  await (words.length === 0
    ? serve(settings)
    : admin(settings, words[0] === 'admin' ? words.slice(1) : words));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
