import { fold, type Cuisine, type Position, type Taste } from '@food/core';
import { openState } from '../hours';
import {
  allOf,
  compareRanks,
  IN_BUSINESS,
  rankVenues,
  type Filter,
  type IndexedVenue,
  type Rank,
  type Scope,
  type VenueIndex,
  type VenueScorer,
} from '../ranking';
import { choicesFor, isClose, leaning, reasonsToGo, type Diners } from './choose';
import { perList, type Served } from './served';

export interface TryRequest extends Diners {
  scope: Scope;
  filter: Filter;
  /** Cuisines that win a close call. */
  liked: readonly Cuisine[];
  /** When the diners would go. */
  at: Date;
}

export interface Advice {
  /** One or two dishes. */
  askFor: Served[];
  /** Whether every diner has a dish there that is close to their sliders. */
  close: boolean;
}

export type Suggestion = Rank & Advice;

/** Only the nearest candidates are weighed, which bounds the work in a large city. */
const NEAREST = 250;
const MOST_DISHES = 2;
/** A second dish is named only if it costs at most this much more than the first. */
const SECOND_WITHIN = 4;

// What else counts against a place, in the slider steps that its dishes cost.
const COSTS = {
  /** Where no other dish comes near the best. */
  onlyDish: 2,
  /** For each step by which its dishes as a whole lean away from the diner. */
  leaning: 2.5,
  /** For each doubling of the walk beyond a few minutes. */
  distance: 1,
  closed: 4,
  notLiked: 0.5,
  guessedCuisine: 1.5,
  /** For a café, which seldom cooks all the meals of the cuisine that it lists. */
  cafeMeal: 2.5,
  /** For each need that it lists no options for. */
  unlistedNeed: 2,
  /** Times the share of its dishes that conflict with a need: a kitchen full of nuts, or of meat. */
  conflicting: 8,
  /** For each better place with the same first dish. Repeats of a cuisine add up faster. */
  repeat: 1,
};
const CAFE_CUISINES: Cuisine[] = ['bakery', 'breakfast', 'coffee', 'dessert', 'sandwich', 'tea'];
const SHORT_WALK_METERS = 400;
const UNPINNED_METERS = 5000;

interface MenuFit {
  best: Served;
  second?: Served;
  close: boolean;
  cost: number;
}

/** "Schnitzel" adds nothing to "Wiener schnitzel". */
function overlap({ name: one }: Served, { name: other }: Served): boolean {
  return fold(one).includes(fold(other)) || fold(other).includes(fold(one));
}

function menuFitFor(taste: Taste, dishes: readonly Served[]): MenuFit | null {
  const [best, ...others] = choicesFor(taste, dishes);
  if (!best) return null;
  const second = others.find(({ served }) => !overlap(served, best.served));
  const behind = (second?.cost ?? Infinity) - best.cost;
  // The place may not have the best dish, so the next one and the rest of its menu count too.
  const fallback = Math.min(COSTS.onlyDish, behind / 3) - COSTS.leaning * leaning(taste, dishes);
  return {
    best: best.served,
    second: behind <= SECOND_WITHIN ? second?.served : undefined,
    close: isClose(taste, best.served.taste),
    cost: best.cost + fallback,
  };
}

/** Judged by the diner who is served worst, whose dish also comes first. */
function adviceOn(served: readonly Served[], diners: Diners): (Advice & { cost: number }) | null {
  const dishes = reasonsToGo(served, diners.needs);
  const menuFits = diners.tastes
    .flatMap((taste) => menuFitFor(taste, dishes) ?? [])
    .sort((one, other) => other.cost - one.cost);
  const [worst] = menuFits;
  if (!worst) return null;
  const named = [...menuFits.map(({ best }) => best), ...(worst.second ? [worst.second] : [])];
  const conflicting = 1 - dishes.length / reasonsToGo(served, []).length;
  return {
    cost: worst.cost + COSTS.conflicting * conflicting,
    askFor: [...new Set(named)].slice(0, MOST_DISHES),
    close: menuFits.every(({ close }) => close),
  };
}

/** Nearer is higher. On a flat map, which spares the true distance of all but the nearest. */
function nearness(origin: Position | null): VenueScorer {
  if (!origin) return () => 0;
  const shrink = Math.cos((origin.lat * Math.PI) / 180);
  return ({ pin }) =>
    pin ? -((pin.lat - origin.lat) ** 2) - ((pin.lon - origin.lon) * shrink) ** 2 : -Infinity;
}

const needsKitchen = ({ dish }: Served): boolean =>
  !dish.cuisines.some((cuisine) => CAFE_CUISINES.includes(cuisine));

function placeCost(
  venue: IndexedVenue,
  meters: number,
  { askFor }: Advice,
  request: TryRequest,
): number {
  const { hours, city, cuisines, dietary, pin } = venue;
  const walk = pin && request.scope.origin ? meters : UNPINNED_METERS;
  const open = openState({ hours, timeZone: city.timeZone, country: city.country }, request.at);
  return (
    COSTS.distance * Math.log2(1 + walk / SHORT_WALK_METERS) +
    (open === 'closed' ? COSTS.closed : 0) +
    (cuisines.some((cuisine) => request.liked.includes(cuisine)) ? 0 : COSTS.notLiked) +
    (venue.cuisinesGuessed ? COSTS.guessedCuisine : 0) +
    (venue.kind === 'cafe' && askFor.some(needsKitchen) ? COSTS.cafeMeal : 0) +
    COSTS.unlistedNeed * request.needs.filter((need) => !dietary.includes(need)).length
  );
}

/** Lowers each repeat of a cuisine or a dish, and keeps one branch of a name. */
function varied(ranked: (Suggestion & { venue: IndexedVenue })[]): Suggestion[] {
  const seen = new Map<unknown, number>();
  const before = (key: unknown): number => {
    const count = seen.get(key) ?? 0;
    seen.set(key, count + 1);
    return count;
  };
  return ranked
    .sort(compareRanks)
    .filter(({ venue }) => before(venue.words) === 0)
    .map(({ venue, ...suggestion }) => {
      const repeats = before(venue.cuisines[0]) ** 2 / 2 + before(suggestion.askFor[0]?.dish);
      return { ...suggestion, score: suggestion.score - COSTS.repeat * repeats };
    })
    .sort(compareRanks);
}

/** The untasted places nearby whose typical dishes are closest to these diners, the best first. */
export function worthATry(index: VenueIndex, request: TryRequest): Suggestion[] {
  const { scope } = request;
  const adviceAt = perList((served) => adviceOn(served, request));
  const candidates: Filter = {
    venue: ({ menu, cuisines, dietaryOnly }) =>
      menu.tastedCount === 0 && (cuisines.length > 0 || dietaryOnly !== null),
  };
  const nearest = rankVenues(index, {
    scope,
    scorer: nearness(scope.origin),
    filter: allOf(candidates, IN_BUSINESS, request.filter),
    after: null,
    size: NEAREST,
  });
  return varied(
    nearest.flatMap(({ id, meters }) => {
      const venue = index.get(id);
      const advice = venue && adviceAt(venue);
      if (!advice) return [];
      const score = -advice.cost - placeCost(venue, meters, advice, request);
      return { id, meters, score, venue, askFor: advice.askFor, close: advice.close };
    }),
  );
}
