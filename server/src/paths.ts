import { fileURLToPath } from 'node:url';

/** A file of the package, by its path from the root. `server/src` and `dist/server` lie equally deep. */
export function packageFile(path: string): string {
  return fileURLToPath(new URL(`../../${path}`, import.meta.url));
}
