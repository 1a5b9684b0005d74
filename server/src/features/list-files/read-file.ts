import { posix } from 'node:path';
import { LIST_NAME, shortened, tidyLine } from '@food/core';
import { hasHeader, textOf, unreadable } from '../../domain/brought-files';
import { Refusal } from '../../http/refusal';
import { lacksNames } from './columns';
import { MAX_ENTRIES_READ, tooManyPlaces, type Entries } from './place';
import { readCsv } from './read-csv';
import { readGeoJson } from './read-geojson';
import { readLines } from './read-lines';
import { isZip, unzip } from './unzip';

const JSON_START = /^\s*(\{|\[\s*(\{|\]\s*$))/;
const MARKUP_START = /^\s*(<[?!a-z]|%PDF)/i;

interface Content {
  entries: Entries;
  /** Each file's name, and why it could not be read. */
  unreadFiles: string[];
}

/** What a chat puts around a pasted file. */
const FENCE = /^```\w*\r?$/gm;

function readText(given: string): Entries {
  const text = given.replace(FENCE, '');
  if (JSON_START.test(text) || text.includes('"FeatureCollection"')) return readGeoJson(text);
  if (MARKUP_START.test(text)) {
    throw unreadable('This kind of file cannot be read. Bring a zip, JSON or CSV, or paste names.');
  }
  const table = readCsv(text);
  if (!table && hasHeader(text, lacksNames)) {
    throw unreadable('This table has no column of names. Head that column “Name”.');
  }
  return table?.entries ?? readLines(text);
}

/** Takeout names its folders in the diner's language, so only a file's content says what it is. */
function readPacked(text: string): Entries {
  if (JSON_START.test(text)) {
    const entries = readGeoJson(text);
    return entries.some((place) => place?.position ?? place?.identity) ? entries : [];
  }
  const table = readCsv(text);
  return table?.located ? table.entries : [];
}

async function readZip(bytes: Uint8Array): Promise<Content> {
  const files = await unzip(bytes);
  const content: Content = { entries: [], unreadFiles: [] };
  for (const file of files) {
    const { name, base } = posix.parse(file.path);
    const list = shortened(tidyLine(name.replaceAll('\0', '')), LIST_NAME.max) || null;
    try {
      const entries = (files.length === 1 ? readText : readPacked)(textOf(file.bytes));
      for (const place of entries) content.entries.push(place && { ...place, list });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      content.unreadFiles.push(`${base}: ${error.message}`);
    }
    if (content.entries.length > MAX_ENTRIES_READ) throw tooManyPlaces();
  }
  return content;
}

/** The entries of whatever was brought, in the order of its files. */
export async function readFile(bytes: Uint8Array): Promise<Content> {
  if (bytes[0] === 0x1f && bytes[1] === 0x8b) {
    throw unreadable('This is a .tgz archive. Unpack it, or choose .zip when you export.');
  }
  const content = isZip(bytes)
    ? await readZip(bytes)
    : { entries: readText(textOf(bytes)), unreadFiles: [] };
  if (content.entries.length > MAX_ENTRIES_READ) throw tooManyPlaces();
  if (content.entries.length > 0) return content;
  throw unreadable(
    content.unreadFiles[0] ??
      'No saved places are in this file. In Takeout, tick “Saved” and “Maps (your places)”.',
  );
}
