import { tidyLine } from '@food/core';
import { LINK } from './links';
import {
  MAX_ENTRIES_READ,
  placeFrom,
  tooManyPlaces,
  type BroughtPlace,
  type Entries,
} from './place';

/** A bullet, a box or a number. "100 Montaditos" and "7-Eleven" keep theirs. */
const MARKER =
  /^(?:(?:[•◦▪●○‣·☐☑✅✓✔📍]\ufe0f?|[-–—*+>]\s|\[[ x]?\]|[(（]?\p{Nd}{1,4}(?:[)）、．]|[.:](?!\d)|\t|\s[-–—]\s))\s*)+/iu;
const NOTE_START = /\s[-–—|]\s|\s?[–—]\s|[:;]\s|[\t;：]|\s(?=\([^()]*\)$)/u;
const HEADING = /^#+\s|[:：]$/;
const EDGES = /^[\s,;:|–—-]{1,9}|[\s,;:|–—-]{1,9}$/g;

function bare(text: string): string {
  const trimmed = text.trim().replace(/^["“](.*)["”]$/, '$1');
  return trimmed.replace(/^\(([^()]*)\)$/, '$1');
}

function cutAt(text: string, mark: RegExp): { name: string; note: string } | null {
  const found = mark.exec(text);
  if (!found?.index) return null;
  const rest = text.slice(found.index + found[0].length);
  return { name: bare(text.slice(0, found.index)), note: bare(rest.replace(/\t+/g, ' ')) };
}

/** A dash is likelier to start a note and a comma to be part of a name, but either may be both. */
function placeOf(line: string): BroughtPlace | null {
  const link = LINK.exec(line)?.[0];
  const text = bare(line.replace(MARKER, '').replace(LINK, '').replace(EDGES, ''));
  if (!link && (HEADING.test(line) || !/[\p{L}\p{N}]/u.test(text))) return null;
  const noted = cutAt(text, NOTE_START);
  const place = placeFrom({ name: noted?.name ?? text, notes: [noted?.note ?? ''], link });
  if (!place || link) return place;
  const other = noted ? { name: text, note: '' } : cutAt(text, /[,，]/);
  return other ? { ...place, other: { ...other, name: tidyLine(other.name) } } : place;
}

/** One place to a line, as people keep them in notes and chats. */
export function readLines(text: string): Entries {
  const lines: string[] = [];
  for (const [written] of text.matchAll(/[^\r\n\u2028\u2029]+/g)) {
    const line = written.trim();
    if (/^[\s,;]*$/.test(line)) continue;
    // A maps app shares a place as its name, with its link on the next line.
    const above = lines.at(-1);
    const isItsLink =
      /^https?:\S+$/i.test(line) && above && !LINK.test(above) && !HEADING.test(above);
    if (isItsLink) lines[lines.length - 1] = `${above} ${line}`;
    else if (lines.push(line) > MAX_ENTRIES_READ) throw tooManyPlaces();
  }
  return lines.map(placeOf);
}
