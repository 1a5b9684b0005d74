#!/usr/bin/env node
import { admin } from './cli/admin';
import { runProgram } from './cli/program';
import { serve } from './cli/serve';

const words = process.argv.slice(2);

await runProgram((settings) =>
  words.length === 0
    ? serve(settings)
    : admin(settings, words[0] === 'admin' ? words.slice(1) : words),
);
