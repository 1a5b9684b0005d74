import { distanceMeters, id, type Page, type Position } from '@food/core';
import { z } from 'zod';
import { cutPage, readCursor } from '../../http/paging';
import type { Filter } from './filters';
import { inScope, mayReach, type Scope } from './scope';
import type { DishScorer, VenueScorer } from './scorers';
import { Shortlist, type Rank } from './shortlist';
import type { IndexedVenue, VenueIndex } from './venue-index';

/** Further than any two places are apart, so that what has no pin loses every tie. */
export const NO_DISTANCE = 100_000_000;

/** The next `size` ranks after a cursor. */
export interface Window {
  after: Rank | null;
  size: number;
}

interface Selection {
  scope: Scope;
  filter: Filter;
}

export interface Ranking<Scorer> extends Selection, Window {
  /** Only these venues, such as a list's. Each once. */
  among?: Iterable<IndexedVenue> | null;
  scorer: Scorer;
}

function metersTo({ pin }: IndexedVenue, origin: Position | null): number {
  return origin && pin ? distanceMeters(origin, pin) : NO_DISTANCE;
}

function eachVenue(
  index: VenueIndex,
  { scope, among, filter }: Ranking<unknown>,
  visit: (venue: IndexedVenue) => void,
): void {
  const consider = (venue: IndexedVenue): void => {
    if (!venue.hidden && filter.venue?.(venue) !== false) visit(venue);
  };
  if (among) {
    for (const venue of among) consider(venue);
    return;
  }
  for (const city of index.cities.values()) {
    if (mayReach(scope, city)) city.venues.forEach(consider);
  }
}

function confirms({ scope, filter }: Selection, venue: IndexedVenue): boolean {
  return inScope(scope, venue) && filter.confirmVenue?.(venue) !== false;
}

/** Whether a ranking would hold this venue, or this dish of it: for lists in an order of their own. */
export function keeps(
  index: VenueIndex,
  selection: Selection,
  venueId: string,
  dishId: string | null = null,
): boolean {
  const { filter } = selection;
  const venue = index.get(venueId);
  if (!venue || venue.hidden || filter.venue?.(venue) === false) return false;
  if (!confirms(selection, venue)) return false;
  if (dishId === null) return true;
  const at = venue.menu.find(dishId);
  return (
    at >= 0 && filter.dish?.(venue.menu, at) !== false && filter.confirmDish?.(venue, at) !== false
  );
}

/** The exact best visible venues after a cursor. */
export function rankVenues(index: VenueIndex, ranking: Ranking<VenueScorer>): Rank[] {
  const { scope, scorer } = ranking;
  const list = new Shortlist(ranking.size, ranking.after);
  eachVenue(index, ranking, (venue) => {
    const score = scorer(venue, list.floor);
    if (!list.mayScore(score)) return;
    const meters = metersTo(venue, scope.origin);
    if (list.mayTake(score, meters) && confirms(ranking, venue)) {
      list.offer({ score, meters, id: venue.id });
    }
  });
  return list.entries;
}

/** The exact best dishes of the visible venues after a cursor. */
export function rankDishes(index: VenueIndex, ranking: Ranking<DishScorer>): Rank[] {
  const { scope, scorer, filter } = ranking;
  const list = new Shortlist(ranking.size, ranking.after);
  eachVenue(index, ranking, (venue) => {
    const { menu } = venue;
    let meters: number | undefined;
    let confirmed: boolean | undefined;
    for (let at = 0; at < menu.size; at += 1) {
      const score = scorer(menu, at, list.floor);
      if (!list.mayScore(score) || filter.dish?.(menu, at) === false) continue;
      meters ??= metersTo(venue, scope.origin);
      if (!list.mayTake(score, meters)) continue;
      confirmed ??= confirms(ranking, venue);
      if (!confirmed) return;
      if (filter.confirmDish?.(venue, at) !== false)
        list.offer({ score, meters, id: menu.dish(at).id });
    }
  });
  return list.entries;
}

const rankKey = z
  .tuple([z.number(), z.int(), id])
  .transform(([score, meters, rowId]): Rank => ({ score, meters, id: rowId }));

/** The ids of one page of a ranking. */
export function pageOfIds(
  { cursor, limit }: { cursor?: string; limit: number },
  rank: (window: Window) => Rank[],
): Page<string> {
  const ranks = rank({ after: readCursor<Rank | null>(cursor, rankKey, null), size: limit + 1 });
  const page = cutPage(ranks, limit, (last) => [last.score, last.meters, last.id]);
  return { items: page.items.map((item) => item.id), nextCursor: page.nextCursor };
}
