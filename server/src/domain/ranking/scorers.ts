import { toValues, venuePercent, type PlaceOrder, type TasteProfile } from '@food/core';
import { NO_MATCH, type Menu } from './menu';
import type { IndexedVenue } from './venue-index';

/** Higher comes first. Once it is sure to stay below `floor`, it may return any number that is. */
export type VenueScorer = (venue: IndexedVenue, floor: number) => number;
export type DishScorer = (menu: Menu, at: number, floor: number) => number;

export interface Scorers {
  venue: VenueScorer;
  dish: DishScorer;
}

/** Equal scores go by distance. */
export const BY_DISTANCE: Scorers = { venue: () => 0, dish: () => 0 };

const BY_RATING: Scorers = { venue: ({ rating }) => rating, dish: (menu, at) => menu.rating(at) };

/** The score is the percentage. Without a taste, distance alone decides. */
export function byMatch(taste: TasteProfile | null): Scorers {
  if (!taste) return { venue: BY_DISTANCE.venue, dish: () => NO_MATCH };
  const values = toValues(taste);
  const likes = new Set(taste.cuisines);
  return {
    venue: ({ cuisines, dietary, menu }, floor) => {
      const liked = cuisines.some((cuisine) => likes.has(cuisine));
      const capped = taste.dietary.some((need) => !dietary.includes(need));
      // Dishes count as perfect until they are scored, so most venues drop out after one or two.
      const count = menu.tastedCount;
      let sum = 100 * count;
      let percent = venuePercent(sum, count, liked, capped);
      for (let at = 0; at < count && percent >= floor; at += 1) {
        sum -= 100 - menu.percent(at, values);
        percent = venuePercent(sum, count, liked, capped);
      }
      return percent;
    },
    dish: (menu, at, floor) =>
      at >= menu.tastedCount || menu.staysBelow(at, values, floor)
        ? NO_MATCH
        : menu.percent(at, values),
  };
}

export function scorersFor(order: PlaceOrder, taste: TasteProfile | null): Scorers {
  if (order === 'match') return byMatch(taste);
  return order === 'rating' ? BY_RATING : BY_DISTANCE;
}
