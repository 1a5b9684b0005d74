import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStore } from './store';

// No part starts with a dot, so a key can neither leave the folder nor name a half-written file.
const KEY = /^\w[\w.-]*(\/\w[\w.-]*)*$/;

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

/** A new name is durable only once its folder is synced. Windows cannot sync a folder. */
async function syncFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

async function makeFolder(folder: string): Promise<void> {
  const firstMade = await mkdir(folder, { recursive: true, mode: 0o700 });
  if (!firstMade) return;
  for (let made = folder; made.length >= firstMade.length; made = path.dirname(made)) {
    await syncFolder(path.dirname(made));
  }
}

async function* keysIn(root: string, prefix: string): AsyncGenerator<string> {
  const entries = await readdir(path.join(root, prefix), { withFileTypes: true }).catch(
    nullIfMissing,
  );
  for (const entry of entries ?? []) {
    if (entry.isDirectory()) yield* keysIn(root, `${prefix}${entry.name}/`);
    else if (KEY.test(entry.name)) yield `${prefix}${entry.name}`;
  }
}

export function diskStore(root: string): MediaStore {
  function fileOf(key: string): string {
    if (!KEY.test(key)) throw new Error(`Not a media key: ${JSON.stringify(key)}`);
    return path.join(root, key);
  }

  // Named after its file, so that removing a key also removes what a crash left half-written.
  function partialOf(key: string): string {
    const file = fileOf(key);
    return path.join(path.dirname(file), `.${path.basename(file)}`);
  }

  return {
    async put(key, bytes) {
      const file = fileOf(key);
      await makeFolder(path.dirname(file));
      try {
        await writeFile(partialOf(key), bytes, { flush: true, mode: 0o600 });
      } catch (error) {
        await rm(partialOf(key), { force: true });
        throw error;
      }
      await rename(partialOf(key), file);
      await syncFolder(path.dirname(file));
    },
    async read(key) {
      const handle = await open(fileOf(key), 'r').catch(nullIfMissing);
      return handle?.createReadStream() ?? null;
    },
    async remove(keys) {
      const files = keys.flatMap((key) => [fileOf(key), partialOf(key)]);
      await Promise.all(files.map((file) => rm(file, { force: true })));
    },
    list: () => keysIn(root, ''),
  };
}
