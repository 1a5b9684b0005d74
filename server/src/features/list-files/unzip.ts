import { buffer } from 'node:stream/consumers';
import { MAX_IMPORT_BYTES } from '@food/core';
import { fromBufferPromise, type Entry } from 'yauzl';
import { unreadable } from '../../domain/brought-files';
import { Refusal } from '../../http/refusal';

const MAX_FILES = 5000;
const READ = /\.(csv|json|geojson)$/i;
/** What macOS adds beside each file. */
const SHADOW = /(^|\/)\._/;

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);
}

function tooLarge(what: string): Refusal {
  const message = `This zip ${what}. Unpack it and bring one file at a time.`;
  return new Refusal(413, { code: 'too_large', message });
}

function checkKind(entry: Entry): void {
  if (/^(xl\/|content\.xml$|Index\/Document\.iwa$)/.test(entry.fileName)) {
    throw unreadable('This is a spreadsheet’s own format. Save it as “CSV UTF-8” and bring that.');
  }
  if (entry.isEncrypted()) throw unreadable('This zip has a password. Unpack it first.');
}

/** The sizes are added up before anything is unpacked, and yauzl stops a file that outgrows its own. */
async function unpack(bytes: Uint8Array): Promise<{ path: string; bytes: Buffer }[]> {
  const zip = await fromBufferPromise(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
  if (zip.entryCount > MAX_FILES) {
    throw tooLarge(`has more than ${MAX_FILES.toLocaleString('en')} files`);
  }
  const wanted: Entry[] = [];
  for await (const entry of zip.eachEntry()) {
    checkKind(entry);
    if (READ.test(entry.fileName) && !SHADOW.test(entry.fileName)) wanted.push(entry);
  }
  if (wanted.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > MAX_IMPORT_BYTES) {
    throw tooLarge(`unpacks to more than ${MAX_IMPORT_BYTES / 2 ** 20} MB`);
  }
  const files = [];
  for (const entry of wanted) {
    files.push({
      path: entry.fileName,
      bytes: await buffer(await zip.openReadStreamPromise(entry)),
    });
  }
  return files;
}

/** The files of a zip that may hold places. Nothing touches the disk. */
export function unzip(bytes: Uint8Array): ReturnType<typeof unpack> {
  return unpack(bytes).catch((error: unknown) => {
    if (error instanceof Refusal) throw error;
    throw unreadable('This zip is damaged or cut short. Download it again.');
  });
}
