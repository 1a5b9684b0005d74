import type { Fit, Match, TasteGap } from './contract/cards';
import type { DishWhy, Likeness, VenueWhy } from './contract/discovery';
import {
  closeness,
  CUISINE_BONUS,
  DISH_WEIGHT_TENTHS,
  MAX_DISTANCE,
  MIN_TAGS,
  roundHalfUp,
  venuePercent,
} from './match';
import {
  DIETARY_FLAGS,
  DIMENSIONS,
  mapDimensions,
  toValues,
  type Cuisine,
  type DietaryFlag,
  type Dimension,
  type TasteProfile,
} from './taste';

// The reasons behind a match. The thresholds are in slider steps.

export const NOTICEABLE_GAP = 1.5;
export const WIDE_GAP = 3;
const CLOSE_GAP = 1;
const STRONG_FROM = 3;
const FAINT_UP_TO = 1.5;
const MOST_LIKENESSES = 3;
/** The standard deviation from which a dish's tasters count as split. */
export const SPLIT_DEVIATION = 1.25;

export interface Tags {
  tagSums: ArrayLike<number>;
  tagCount: number;
}

/** The mean of these dishes' means, to a millionth so that float dust never tips a threshold. */
export function meanTaste(dishes: readonly Tags[]): number[] {
  return DIMENSIONS.map((_, index) => {
    let total = 0;
    for (const { tagSums, tagCount } of dishes) total += (tagSums[index] ?? 0) / tagCount;
    return Math.round((total / dishes.length) * 1e6) / 1e6;
  });
}

function widest(values: readonly number[], means: readonly number[]): { at: number; by: number } {
  let found = { at: 0, by: 0 };
  means.forEach((mean, at) => {
    const by = Math.round((mean - (values[at] ?? 0)) * 1e6) / 1e6;
    if (Math.abs(by) > Math.abs(found.by)) found = { at, by };
  });
  return found;
}

/**
 * The widest gap between a diner's values and these dishes, if it is worth a word. Far too much of a
 * flavour spoils a meal, so that comes before any lack of one.
 */
export function widestGap(values: readonly number[], dishes: readonly Tags[]): TasteGap | null {
  if (dishes.length === 0) return null;
  const means = meanTaste(dishes);
  const excess = widest(
    values,
    means.map((mean, at) => Math.max(mean, values[at] ?? 0)),
  );
  const { at, by } = excess.by >= WIDE_GAP ? excess : widest(values, means);
  const dimension = DIMENSIONS[at];
  if (!dimension || Math.abs(by) < NOTICEABLE_GAP) return null;
  return { dimension, direction: by > 0 ? 'more' : 'less', wide: Math.abs(by) >= WIDE_GAP };
}

/** What is marked about these dishes and suits the diner, strong flavours first. */
function likenesses(values: readonly number[], dishes: readonly Tags[]): Likeness[] {
  if (dishes.length === 0) return [];
  const means = meanTaste(dishes);
  const close = DIMENSIONS.map((dimension, at) => ({ dimension, mean: means[at] ?? 0 })).filter(
    ({ mean }, at) => Math.abs(mean - (values[at] ?? 0)) <= CLOSE_GAP,
  );
  const strong = close.filter(({ mean }) => mean >= STRONG_FROM).sort((a, b) => b.mean - a.mean);
  const faint = close.filter(({ mean }) => mean <= FAINT_UP_TO);
  return [...strong, ...faint]
    .slice(0, MOST_LIKENESSES)
    .map(({ dimension, mean }) => ({ dimension, strong: mean >= STRONG_FROM }));
}

/** The dimensions on which a dish's tasters disagree. */
export function splitDimensions(dish: Tags & { tagSquares: ArrayLike<number> }): Dimension[] {
  const { tagSums, tagSquares, tagCount } = dish;
  if (tagCount < MIN_TAGS) return [];
  return DIMENSIONS.filter((_, at) => {
    const spread = tagCount * (tagSquares[at] ?? 0) - (tagSums[at] ?? 0) ** 2;
    return spread >= (SPLIT_DEVIATION * tagCount) ** 2;
  });
}

/**
 * The six costs in tenths of a point. Where what they leave of 100 would round to another match
 * than the exact one, those that were closest to rounding the other way do so.
 */
function costTenths(values: readonly number[], { tagSums, tagCount }: Tags): number[] {
  const unit = MAX_DISTANCE * tagCount;
  const costs = values.map((value, at) => {
    const exact = 1000 * Math.abs(value * tagCount - (tagSums[at] ?? 0));
    const tenths = roundHalfUp(exact, unit);
    return { tenths, lost: exact - tenths * unit };
  });
  const left = costs.reduce((rest, { tenths }) => rest - tenths, 1000);
  const match = 10 * closeness(values, tagSums, tagCount);
  const excess = left - Math.min(Math.max(left, match - 5), match + 4);
  const step = Math.sign(excess);
  const closest = [...costs].sort((one, other) => step * (other.lost - one.lost));
  for (const cost of closest.slice(0, Math.abs(excess))) cost.tenths += step;
  return costs.map(({ tenths }) => tenths);
}

export function explainDish(taste: TasteProfile, dish: Tags): DishWhy | null {
  if (dish.tagCount < MIN_TAGS) return null;
  const values = toValues(taste);
  const tenths = costTenths(values, dish);
  return {
    yours: mapDimensions((dimension) => taste[dimension]),
    costs: mapDimensions((_, at) => (tenths[at] ?? 0) / 10),
    likenesses: likenesses(values, [dish]),
  };
}

export function unconfirmedNeeds(
  taste: TasteProfile | null,
  flags: readonly DietaryFlag[],
): DietaryFlag[] {
  return DIETARY_FLAGS.filter((flag) => taste?.dietary.includes(flag) && !flags.includes(flag));
}

interface VenueTraits {
  cuisines: readonly Cuisine[];
  dietary: readonly DietaryFlag[];
}

/** A venue's percentage and what belongs beside it, as every card and page shows them. */
export function matchOfVenue(
  taste: TasteProfile | null,
  venue: VenueTraits,
  menu: readonly Tags[],
): { match: Match; fit: Fit } {
  const tasted = menu.filter(({ tagCount }) => tagCount >= MIN_TAGS);
  const estimate = tasted.length === 0;
  const unconfirmed = unconfirmedNeeds(taste, venue.dietary);
  if (!taste) {
    return { match: { percent: null, estimate }, fit: { capped: false, gap: null, unconfirmed } };
  }
  const values = toValues(taste);
  const sum = tasted.reduce(
    (total, dish) => total + closeness(values, dish.tagSums, dish.tagCount),
    0,
  );
  const liked = venue.cuisines.some((cuisine) => taste.cuisines.includes(cuisine));
  const percent = venuePercent(sum, tasted.length, liked, unconfirmed.length > 0);
  const capped = venuePercent(sum, tasted.length, liked, false) > percent;
  return {
    match: { percent, estimate },
    fit: { capped, gap: widestGap(values, tasted), unconfirmed },
  };
}

/** A venue's match, step by step. */
export function explainVenue(
  taste: TasteProfile,
  venue: VenueTraits,
  menu: readonly (Tags & { name: string })[],
): VenueWhy {
  const values = toValues(taste);
  const tasted = menu.filter(({ tagCount }) => tagCount >= MIN_TAGS);
  const dishPercents = tasted.map(({ tagSums, tagCount }) => closeness(values, tagSums, tagCount));
  const sum = dishPercents.reduce((total, percent) => total + percent, 0);
  const count = tasted.length;
  const likedCuisines = venue.cuisines.filter((cuisine) => taste.cuisines.includes(cuisine));
  const liked = likedCuisines.length > 0;
  const uncapped = venuePercent(sum, count, liked, false);
  const bonus = liked ? CUISINE_BONUS : 0;
  const [furthest] = tasted
    .map((dish) => ({ dish, by: Math.abs(widest(values, meanTaste([dish])).by) }))
    .sort((one, other) => other.by - one.by);
  const gap = furthest ? widestGap(values, [furthest.dish]) : null;
  return {
    percent: venuePercent(sum, count, liked, unconfirmedNeeds(taste, venue.dietary).length > 0),
    uncapped,
    dishPercents: dishPercents.sort((one, other) => other - one),
    // Cut rather than rounded, so that a part shown as .5 is always one that rounds up.
    dishPart: count === 0 ? 0 : Math.floor((DISH_WEIGHT_TENTHS * sum) / count) / 10,
    cuisinePart: count === 0 ? uncapped : bonus,
    likedCuisines,
    tagCount: tasted.reduce((total, { tagCount }) => total + tagCount, 0),
    likenesses: likenesses(values, tasted),
    furthestDish: furthest && gap ? { name: furthest.dish.name, gap } : null,
  };
}
