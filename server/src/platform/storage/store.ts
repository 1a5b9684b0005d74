import type { Readable } from 'node:stream';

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
