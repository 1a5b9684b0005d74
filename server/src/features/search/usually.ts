import { fitsMood, toValues, type Mood, type SearchQuery, type TypicalDish } from '@food/core';
import { choicesFor, perList, reasonsToGo, typicalDishOf, type Served } from '../../domain/advice';
import { DOUBT, lookUpDish } from '../../domain/dish-guide';
import type { Filters, IndexedVenue } from '../../domain/ranking';
import type { Viewer } from '../../http/viewer';

/** What the dish guide adds to one search, where names and tags say nothing. */
export interface Usually {
  /** Set where the text names a dish of the guide: whether a venue probably serves it. */
  servesNamed?: (venue: IndexedVenue) => boolean;
  /** For a mood: what usually fits it, the surest first. Nothing tasted is among them. */
  moodFallbacks: Filters[];
  atVenue: (venue: IndexedVenue) => TypicalDish | null;
}

const suits = (mood: Mood, { taste, dish }: Pick<Served, 'taste' | 'dish'>): boolean =>
  dish.course !== 'drink' && fitsMood(mood, toValues(taste));

function usuallySuits(mood: Mood, name: string): boolean {
  const match = lookUpDish(name);
  return match !== null && suits(mood, match);
}

export function usuallyFor({ taste }: Viewer, { q, mood, dietary = [] }: SearchQuery): Usually {
  const needs = taste?.dietary ?? [];
  const named = q ? lookUpDish(q)?.dish : undefined;
  const namedAt = perList((served) => served.find(({ dish }) => dish === named));
  const forMoodAt = perList((served) => {
    const fitting = reasonsToGo(served, [...needs, ...dietary]).filter(
      (each) => mood && suits(mood, each),
    );
    const surest = fitting.filter(({ doubt }) => doubt === DOUBT.most);
    const dishes = surest.length > 0 ? surest : fitting;
    return taste ? choicesFor(taste, dishes)[0]?.served : dishes[0];
  });
  const inMoodAt = (venue: IndexedVenue): Served | undefined =>
    mood && venue.menu.tastedCount === 0 ? forMoodAt(venue) : undefined;
  const withDoubt = (doubt: number): Filters['venues'] => ({
    confirmVenue: (venue) => inMoodAt(venue)?.doubt === doubt,
  });
  return {
    servesNamed: named && ((venue) => !venue.closedDown && namedAt(venue) !== undefined),
    moodFallbacks: mood
      ? [
          {
            venues: withDoubt(DOUBT.most),
            dishes: {
              dish: (menu, at) => at >= menu.tastedCount,
              confirmDish: ({ menu }, at) => usuallySuits(mood, menu.dish(at).name),
            },
          },
          { venues: withDoubt(DOUBT.many), dishes: { venue: () => false } },
        ]
      : [],
    atVenue: (venue) => {
      const served = (named && namedAt(venue)) ?? inMoodAt(venue);
      return served ? typicalDishOf(served, needs) : null;
    },
  };
}
