import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './project';

const NOT_SOURCE = /^(\..*|node_modules|dist|test|ios|android|.*\.tsbuildinfo)$/;

function filesUnder(path: string): string[] {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  return readdirSync(join(ROOT, path))
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

function fingerprint(sources: string[]): string {
  const hash = createHash('sha1');
  for (const file of sources.flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(join(ROOT, file)));
  }
  return hash.digest('hex');
}

interface Target {
  /** From the project's root, like the sources. */
  output: string;
  sources: string[];
  /** Options that change the output. */
  variant?: string;
}

/** Runs `build` into an empty output folder, unless that folder was built from the same sources. */
export async function buildIfStale(
  { output, sources, variant = '' }: Target,
  build: (folder: string) => Promise<void>,
): Promise<void> {
  const folder = join(ROOT, output);
  const stamp = join(folder, '.built-from');
  const wanted = fingerprint([...sources, 'package-lock.json']) + variant;
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  rmSync(folder, { recursive: true, force: true });
  await build(folder);
  writeFileSync(stamp, wanted);
}
