import {
  distanceMeters,
  placeFilters,
  type ListEntriesQuery,
  type Page,
  type PlaceOrder,
  type Position,
} from '@food/core';
import { z } from 'zod';
import type { Reading } from '../../http/endpoint';
import { cutPage, readCursor } from '../../http/paging';
import {
  chosenFilters,
  keeps,
  originOf,
  rankingIndex,
  scopeOf,
  scorersFor,
  type IndexedVenue,
} from '../ranking';

/** What `arrange` needs of an entry. Positions are distinct. */
export interface Placed {
  venueId: string | null;
  position: number;
}

/** Below every match, rating and distance. */
const LAST = -1e9;
const FILTERS = [
  ...placeFilters.keyof().exclude(['sort', 'hoursUnknown']).options,
  'cityId' as const,
];
const cursorKey = z.tuple([z.number(), z.number()]);

type Choice = Omit<ListEntriesQuery, 'cursor' | 'limit' | 'sort'> & { sort?: PlaceOrder | 'order' };

/** Whether a query leaves something out. */
export function isFiltered(query: Choice): boolean {
  return FILTERS.some((name) => {
    const value = query[name];
    return Array.isArray(value) ? value.length > 0 : value !== undefined && value !== false;
  });
}

/** The diner's position. Where distance decides and there is none, the city's centre stands in. */
export function measuredFrom(reading: Reading, query: Choice): Position | null {
  const decides = query.sort === 'distance' || query.withinMeters !== undefined;
  return decides ? (scopeOf(reading, query)?.origin ?? null) : originOf(query);
}

function scorerOf(
  reading: Reading,
  query: ListEntriesQuery,
): (venue: IndexedVenue | undefined) => number {
  const origin = measuredFrom(reading, query);
  if (!query.sort) return () => 0;
  if (query.sort === 'distance') {
    return (venue) => (origin && venue?.pin ? -distanceMeters(origin, venue.pin) : LAST);
  }
  const score = scorersFor(query.sort, reading.viewer.taste).venue;
  return (venue) => (venue ? score(venue, 0) : LAST);
}

/**
 * One page of a whole list under the shared filters and orders. Equals keep their owner's order. An
 * entry without a venue to show meets no filter, and comes last in any other order.
 */
export async function arrange<Row extends Placed>(
  reading: Reading,
  rows: Row[],
  query: ListEntriesQuery,
): Promise<Page<Row>> {
  const { cityId, cursor, limit } = query;
  const index = rankingIndex(reading.services);
  const origin = measuredFrom(reading, query);
  const selection = isFiltered(query) && {
    scope: { reach: cityId ? { cityId } : null, origin },
    filter: (await chosenFilters(reading, query, origin)).venues,
  };
  const scoreOf = scorerOf(reading, query);
  const [below, after] = readCursor(cursor, cursorKey, [Infinity, 0]);
  const ranked = rows
    .map((row) => {
      const venue = row.venueId === null ? undefined : index.get(row.venueId);
      return { row, score: scoreOf(venue?.hidden ? undefined : venue) };
    })
    .filter(({ row, score }) => score < below || (score === below && row.position > after))
    .sort((one, other) => other.score - one.score || one.row.position - other.row.position);

  // Opening hours are dear to judge, so only as many entries are asked as fill the page.
  const kept: typeof ranked = [];
  for (const candidate of ranked) {
    const { venueId } = candidate.row;
    if (selection && (venueId === null || !keeps(index, selection, venueId))) continue;
    if (kept.push(candidate) > limit) break;
  }
  const page = cutPage(kept, limit, ({ score, row }) => [score, row.position]);
  return { ...page, items: page.items.map(({ row }) => row) };
}
