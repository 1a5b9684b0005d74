import type { Mood, TasteProfile } from '@food/core';
import type { Menu } from './menu';
import { byMatch } from './scorers';
import type { IndexedVenue } from './venue-index';

/**
 * What a ranking keeps. `venue` and `dish` are asked of all, so they must be quick. The other two
 * are asked only of those that would place. A ranking of dishes asks all four.
 */
export interface Filter {
  venue?: (venue: IndexedVenue) => boolean;
  dish?: (menu: Menu, at: number) => boolean;
  confirmVenue?: (venue: IndexedVenue) => boolean;
  confirmDish?: (venue: IndexedVenue, at: number) => boolean;
}

/** A condition as it applies to a ranking of venues, and to one of dishes. */
export interface Filters {
  venues: Filter;
  dishes: Filter;
}

type Test<Subject extends unknown[]> = ((...subject: Subject) => boolean) | undefined;

function both<Subject extends unknown[]>(one: Test<Subject>, other: Test<Subject>): Test<Subject> {
  return one && other ? (...subject) => one(...subject) && other(...subject) : (one ?? other);
}

/** Keeps what all of these keep. A condition that is off may be passed as it is. */
export function allOf(...filters: (Filter | false | null | undefined)[]): Filter {
  const all: Filter = {};
  for (const filter of filters) {
    if (!filter) continue;
    all.venue = both(all.venue, filter.venue);
    all.dish = both(all.dish, filter.dish);
    all.confirmVenue = both(all.confirmVenue, filter.confirmVenue);
    all.confirmDish = both(all.confirmDish, filter.confirmDish);
  }
  return all;
}

export const TASTED: Filter = {
  venue: ({ menu }) => menu.tastedCount > 0,
  dish: (menu, at) => at < menu.tastedCount,
};

export const IN_BUSINESS: Filter = { venue: ({ closedDown }) => !closedDown };

export function matchAtLeast(taste: TasteProfile | null, least: number): Filters {
  const scorers = byMatch(taste);
  return {
    venues: { venue: (venue) => scorers.venue(venue, least) >= least },
    dishes: { dish: (menu, at) => scorers.dish(menu, at, least) >= least },
  };
}

/** The dishes whose tags fit the mood, and the places that serve one that `dishes` also keeps. */
export function inMood(mood: Mood, dishes: Filter): Filters {
  const servesOne = (venue: IndexedVenue): boolean =>
    venue.menu
      .tasted()
      .some((at) => venue.menu.fitsMood(at, mood) && dishes.confirmDish?.(venue, at) !== false);
  return {
    venues: { confirmVenue: servesOne },
    dishes: { dish: (menu, at) => menu.fitsMood(at, mood) },
  };
}
