import path from 'node:path';
import type { Readable } from 'node:stream';
import { diskStore } from './disk-store';

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** Files by key, such as `photos/ab/ab12-thumb.webp`. */
export interface MediaStore {
  /** Once this resolves the file survives a crash. No reader ever sees a part of it. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** `null` where there is no such file. */
  read(key: string): Promise<Readable | null>;
  /** Keys without a file are ignored. */
  remove(keys: readonly string[]): Promise<void>;
  /** Every key, in no stated order. */
  list(): AsyncIterable<string>;
}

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
