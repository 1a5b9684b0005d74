import { readFileSync } from 'node:fs';
import { api } from '@food/core';
import { wantToTry } from './lists';
import { PORTO } from './places';

export const brought = (name) => readFileSync(new URL(`../brought/${name}`, import.meta.url));

export function preview(diner, file, cityId = PORTO.id) {
  return diner.call(api.previewImport, { file, query: { cityId } });
}

/** Saves what a preview found, as the app does when nothing is changed. */
export async function importFile(diner, file, list = wantToTry) {
  const { entries } = await preview(diner, file);
  const body = {
    entries: entries.map((entry) => ({ ...entry, venueId: entry.venue?.id, lists: [null] })),
  };
  return diner.call(api.importPlaces, { params: { id: list.id }, body });
}

/** Each entry's venue, or else its own name in brackets, and its note. */
export function outline({ entries }) {
  return entries.map(({ name, note, venue }) =>
    [venue?.name ?? `(${name})`, note].filter(Boolean).join(': '),
  );
}

export function share(diner, { id }, cityId) {
  return diner.call(api.makeGuideLink, { params: { id }, body: { cityId } });
}

export const ofLink = ({ url }) => ({ params: { token: url.split('/').pop() } });
