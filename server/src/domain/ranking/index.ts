// The ranking's interface. A feature picks a scope, a scorer and a filter, and gets a page of ids.

export { chosenFilters, suggestable, withoutConflicts } from './chosen-filters';
export {
  allOf,
  IN_BUSINESS,
  inMood,
  matchAtLeast,
  TASTED,
  type Filter,
  type Filters,
} from './filters';
export { leftOutBy, suggestableAtHome } from './left-out';
export { openRanking, pruneVenueChanges, rankingIndex } from './live';
export { indexedVenues } from './lookup';
export type { IndexedDish } from './menu';
export { keeps, pageOfIds, rankDishes, rankVenues, type Window } from './rank';
export { citiesIn, everywhere, inScope, originOf, scopeOf, type Scope } from './scope';
export { BY_DISTANCE, byMatch, scorersFor, type VenueScorer } from './scorers';
export { compareRanks, type Rank } from './shortlist';
export type { IndexedVenue, VenueIndex } from './venue-index';
