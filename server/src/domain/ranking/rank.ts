import { distanceMeters, id, type Page, type Position } from '@food/core';
import { z } from 'zod';
import { cutPage, readCursor } from '../../http/paging';
import type { Filter } from './filters';
import type { IndexedDish } from './menu';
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
  /** Only these venues, such as a list's. Each id once. */
  among?: Iterable<string> | null;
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
  const consider = (venue: IndexedVenue | undefined): void => {
    if (venue && !venue.hidden && filter.venue?.(venue) !== false) visit(venue);
  };
  if (among) {
    for (const venueId of among) consider(index.get(venueId));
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
  const keepsDish = (dish: IndexedDish, at: number): boolean =>
    dish.id === dishId &&
    filter.dish?.(venue.menu, at) !== false &&
    filter.confirmDish?.(dish, venue, at) !== false;
  return dishId === null || venue.menu.dishes().some(keepsDish);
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
    let dishes: IndexedDish[] | undefined;
    for (let at = 0; at < menu.size; at += 1) {
      const score = scorer(menu, at);
      if (!list.mayScore(score) || filter.dish?.(menu, at) === false) continue;
      meters ??= metersTo(venue, scope.origin);
      if (!list.mayTake(score, meters)) continue;
      if (!dishes && !confirms(ranking, venue)) return;
      dishes ??= menu.dishes();
      const dish = dishes[at];
      if (dish && filter.confirmDish?.(dish, venue, at) !== false) {
        list.offer({ score, meters, id: dish.id });
      }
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
