import { api, WANT_TO_TRY, type ListEntry } from '@food/core';
import { useFilteredPages, type FilteredPages } from '@/components/filters/FilteredList';
import type { ListChoice } from '@/components/filters/ListFilters';
import type { Place } from '@/lib/lists';
import { useWaitingEntries, type WaitingEntry } from '@/lib/outbox/listChanges';
import type { ShownEntry } from './EntryRow';

/** An entry is known by its venue where it has one, as the bookmarks know it. */
export function placeOf({ id, name, venue }: ListEntry): Place {
  return { id: venue?.id ?? id, name };
}

function unsentEntry({ mark, name, note = '' }: WaitingEntry): ShownEntry {
  const unknown = { venue: null, address: '', lat: null, lon: null, from: null, visit: null };
  return { ...unknown, id: mark, name, note, hidden: false, waiting: true };
}

/** A list's entries as they will be once the queue is sent. */
export function useEntries(id: string, choice: ListChoice): FilteredPages<ShownEntry> {
  const input = { params: { id }, query: choice.query };
  const pages = useFilteredPages(api.listEntries, input, { keepPrevious: true });
  const waiting = useWaitingEntries(id);

  const current = (entries: ListEntry[]): ShownEntry[] =>
    entries.flatMap((entry) => {
      const change = waiting.get(placeOf(entry).id);
      const stored = id !== WANT_TO_TRY || entry.venue?.wanted !== false;
      return (change?.saved ?? stored) ? { ...entry, note: change?.note ?? entry.note } : [];
    });
  const known = new Set(pages.items.map((entry) => placeOf(entry).id));
  // First, since their place at the end may be pages away. No filter can judge them.
  const unsent = [...waiting.values()]
    .filter(({ mark, saved }) => saved && !known.has(mark) && !choice.arranged)
    .map(unsentEntry);
  const items = [...unsent, ...current(pages.items)];
  const { unknownFrom } = pages;
  return {
    ...pages,
    items,
    data: pages.data || (pages.error && unsent.length > 0) ? items : undefined,
    unknownFrom: unknownFrom && current(pages.items.slice(0, unknownFrom)).length,
  };
}
