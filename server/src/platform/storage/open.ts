import path from 'node:path';
import { diskStore } from './disk-store';
import type { MediaStore, S3Settings } from './store';

/** The S3 library is large, so only a server that uses it loads it. */
function lazyS3Store(settings: S3Settings): MediaStore {
  const store = import('./s3-store').then(({ s3Store }) => s3Store(settings));
  return {
    put: async (key, bytes) => (await store).put(key, bytes),
    read: async (key) => (await store).read(key),
    remove: async (keys) => (await store).remove(keys),
    async *list() {
      yield* (await store).list();
    },
  };
}

export function openMediaStore(settings: { dataDir: string; s3: S3Settings | null }): MediaStore {
  return settings.s3
    ? lazyS3Store(settings.s3)
    : diskStore(path.resolve(settings.dataDir, 'media'));
}
