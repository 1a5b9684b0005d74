import {
  LIST_NOTE,
  shortened,
  type Answer,
  type api,
  type ImportedEntry,
  type ImportVenue,
  type PreviewEntry,
  type Sent,
} from '@food/core';
import { t } from '@/lib/i18n';

export type Preview = Answer<typeof api.previewImport>;

/** What becomes of an entry: a venue, a name (`null`), or nothing. */
export type Outcome = ImportVenue | null | 'skip';

export interface PlannedEntry {
  at: number;
  entry: PreviewEntry;
  outcome: Outcome;
}

export interface ImportOptions {
  keepLists: boolean;
  useStars: boolean;
}

export function venueOf({ outcome }: PlannedEntry): ImportVenue | null {
  return outcome === 'skip' ? null : outcome;
}

export function ratingsIn(planned: PlannedEntry[]): { venueId: string; stars: number }[] {
  return planned.flatMap((one) => {
    const [venue, { stars }] = [venueOf(one), one.entry];
    return venue && stars !== null ? { venueId: venue.id, stars } : [];
  });
}

/** A review is no wish to go, so it is kept on a list of its own, with its stars and words. */
function entriesFor(planned: PlannedEntry, keepLists: boolean): ImportedEntry[] {
  const { name, note, address, lat, lon, identity, wanted, lists, stars, review } = planned.entry;
  const place = { name, address, lat, lon, identity, venueId: venueOf(planned)?.id };
  const entries: ImportedEntry[] = [];
  if (wanted)
    entries.push({ ...place, note, lists: keepLists && lists.length > 0 ? lists : [null] });
  if (!wanted || stars !== null || review !== '') {
    const words = [
      stars !== null && t('lists.sharing.import.starsNote', { stars }),
      review,
      !wanted && note,
    ];
    entries.push({
      ...place,
      note: shortened(words.filter(Boolean).join('\n'), LIST_NOTE.max),
      lists: [t('lists.sharing.import.reviewedList')],
    });
  }
  return entries;
}

export function importBody(
  planned: PlannedEntry[],
  { keepLists, useStars }: ImportOptions,
): Sent<typeof api.importPlaces>['body'] {
  const kept = planned.filter(({ outcome }) => outcome !== 'skip');
  return {
    entries: kept.flatMap((one) => entriesFor(one, keepLists)),
    ratings: useStars ? ratingsIn(kept) : [],
  };
}
