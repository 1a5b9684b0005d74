import {
  IMPORTED_ADDRESS,
  IMPORTED_NAME,
  LIST_NOTE,
  MAX_IMPORT_PLACES,
  shortened,
  textLength,
  tidyLine,
  tidyProse,
  UNITS_PER_GRAPHEME,
  type Position,
} from '@food/core';
import { unreadable } from '../../domain/brought-files';
import type { Refusal } from '../../http/refusal';
import { readLink } from './links';

/** A place as a file tells of it. */
export interface BroughtPlace {
  name: string;
  note: string;
  address: string;
  city: string;
  position: Position | null;
  identity: string | null;
  /** For a place that the file reviews. */
  review: { stars: number | null; text: string } | null;
  /** The list of a zip that it is on. */
  list: string | null;
  /** Another way to cut a pasted line into a name and a note. */
  other?: { name: string; note: string };
}

/** Each entry of a file; null for one without a name. */
export type Entries = (BroughtPlace | null)[];

/** A place may be on several lists of one zip, so reading goes further than the limit on places. */
export const MAX_ENTRIES_READ = MAX_IMPORT_PLACES * 4;

export function tooManyPlaces(): Refusal {
  const most = MAX_IMPORT_PLACES.toLocaleString('en');
  return unreadable(`This file has more than ${most} places. Bring it in smaller parts.`);
}

/** Spreadsheets of many countries write a decimal comma. */
export function numberOf(value: unknown): number {
  if (typeof value === 'number') return value;
  if (typeof value !== 'string' || value.trim() === '') return NaN;
  return Number(value.replace(',', '.').replace('−', '-'));
}

/** Takeout writes 0, 0 where it knows no position. */
export function positionFrom(latitude: unknown, longitude: unknown): Position | null {
  const [lat, lon] = [numberOf(latitude), numberOf(longitude)];
  const possible = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return possible && (lat !== 0 || lon !== 0) ? { lat, lon } : null;
}

export function starsFrom(value: unknown): number | null {
  const stars = numberOf(value);
  return Number.isInteger(stars) && stars >= 1 && stars <= 5 ? stars : null;
}

/** JSON and links can spell what PostgreSQL cannot store. */
function storable(text: string): string {
  return text.replace(/\0|\p{Cs}/gu, '');
}

function noteFrom(name: string, parts: (string | undefined)[]): string {
  const note = tidyProse(storable([...new Set(parts)].filter(Boolean).join('\n')));
  const { max } = LIST_NOTE;
  if (note.length <= max) return note;
  if (note.length <= max * UNITS_PER_GRAPHEME && textLength(note) <= max) return note;
  const most = max.toLocaleString('en');
  throw unreadable(
    `The note on “${shortened(name, 40)}” has more than ${most} characters. Shorten it.`,
  );
}

interface Said extends Partial<Pick<BroughtPlace, 'address' | 'city' | 'position' | 'review'>> {
  name: string;
  notes?: string[];
  link?: string;
}

/** A link stands in for a missing name or position. What does not fit a field joins the note. */
export function placeFrom(said: Said): BroughtPlace | null {
  const link = readLink(said.link ?? '');
  const [fullName, fullAddress, city] = [said.name || link?.name, said.address, said.city].map(
    (text = '') => tidyLine(storable(text)),
  ) as [string, string, string];
  if (fullName === '') return null;
  const name = shortened(fullName, IMPORTED_NAME.max);
  const address = shortened(fullAddress, IMPORTED_ADDRESS.max);
  const overflow = [name !== fullName && fullName, address !== fullAddress && fullAddress];
  return {
    name,
    note: noteFrom(name, [
      ...overflow.map((text) => text || undefined),
      ...(said.notes ?? []),
      link ? undefined : said.link,
    ]),
    address,
    city: shortened(city, IMPORTED_NAME.max),
    position: said.position ?? positionFrom(link?.lat, link?.lon),
    identity: link?.identity ?? null,
    review: said.review ? { ...said.review, text: noteFrom(name, [said.review.text]) } : null,
    list: null,
  };
}
