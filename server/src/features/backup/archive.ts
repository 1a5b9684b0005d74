import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { extract, pack } from 'tar-stream';
import { z } from 'zod';

/**
 * A backup is a `.tar.gz` that no database's version shapes:
 *
 *     manifest.json                 first; the migrations that had run
 *     tables/<table>/<n>.jsonl      a row on each line
 *     media/<key>                   each file of the media store
 *     end                           last; without it, the backup was cut short
 */
export interface Entry {
  name: string;
  bytes: Buffer;
}

export const MANIFEST = 'manifest.json';
export const END = 'end';
export const FORMAT = 'food-discovery-backup/1';

export const manifestShape = z.object({
  format: z.literal(FORMAT),
  createdAt: z.string(),
  migrations: z.array(z.number()).describe("Each one's time in the migrations' journal"),
});
export type Manifest = z.output<typeof manifestShape>;

/** `file` appears only once all that `fill` added is on the disk. Only its owner can read it. */
export async function writeArchive(
  file: string,
  fill: (add: (entry: Entry) => Promise<void>) => Promise<void>,
): Promise<void> {
  const partial = `${file}.partial`;
  const tar = pack();
  const output = createWriteStream(partial, { mode: 0o600, flush: true });
  // Most of a backup is photos, which no effort shrinks.
  const written = pipeline(tar, createGzip({ level: 1 }), output);
  const add = ({ name, bytes }: Entry): Promise<void> =>
    new Promise((resolve, reject) => {
      tar
        .entry({ name, mode: 0o600 }, bytes, (error) => (error ? reject(error) : resolve()))
        .on('error', reject);
    });
  try {
    await Promise.all([written, fill(add).then(() => tar.finalize())]);
    await rename(partial, file);
  } catch (error) {
    tar.destroy();
    await Promise.allSettled([written]);
    await rm(partial, { force: true });
    throw error;
  }
}

export function damaged(file: string): Error {
  return new Error(`${file} is not a backup, or is damaged or cut short.`);
}

/** The entries in order. It ends without an error only after gzip's checksum has matched. */
export async function* readArchive(file: string): AsyncGenerator<Entry> {
  const tar = extract();
  const read = pipeline(createReadStream(file), createGunzip(), tar);
  // A failure also ends the loop below.
  read.catch(() => undefined);
  try {
    for await (const entry of tar) yield { name: entry.header.name, bytes: await buffer(entry) };
    await read;
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    throw syscall ? new Error(`Cannot read ${file}: ${message}`) : damaged(file);
  }
}
