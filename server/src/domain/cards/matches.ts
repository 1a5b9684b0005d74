import {
  dishPercent,
  distanceMeters,
  matchOfVenue,
  MIN_TAGS,
  toValues,
  widestGap,
  type DishRef,
  type Position,
  type Tags,
  type TasteProfile,
  type VenueRef,
  isConfirmed,
  type DietaryFlag,
} from '@food/core';
import type { Reading } from '../../http/endpoint';
import type { Viewer } from '../../http/viewer';
import {
  byMatch,
  indexedVenues,
  rankingIndex,
  withoutConflicts,
  type IndexedDish,
  type IndexedVenue,
} from '../ranking';
import { dishDiet, type NamedFacts } from '../diet/state';

/** What a venue's card says that depends on the viewer. */
export interface VenueMatch extends Pick<VenueRef, 'match' | 'fit'> {
  bestDishId: string | null;
  distanceMeters: number | null;
}

const GONE: VenueMatch = {
  ...matchOfVenue(null, { cuisines: [], dietary: [] }, []),
  bestDishId: null,
  distanceMeters: null,
};

/** The dish with the best match, by id among equals, of those that conflict with no need. */
export function bestDishFor(taste: TasteProfile, venue: IndexedVenue): IndexedDish | undefined {
  const { menu } = venue;
  const values = toValues(taste);
  const { confirmDish } = withoutConflicts(taste.dietary);
  const best = menu
    .tasted()
    .sort((one, other) => menu.percent(other, values) - menu.percent(one, values))
    .find((at) => confirmDish?.(venue, at) !== false);
  return best === undefined ? undefined : menu.dish(best);
}

/** Resolves to the viewer's match with any of these venues. The best dish heeds a filter's needs too. */
export async function venueMatches(
  reading: Reading,
  venueIds: readonly string[],
  origin: Position | null = null,
  filteredBy: readonly DietaryFlag[] = [],
): Promise<(venueId: string) => VenueMatch> {
  const { taste } = reading.viewer;
  const ordering = taste && { ...taste, dietary: [...taste.dietary, ...filteredBy] };
  const venueOf = await indexedVenues(reading, venueIds);
  return (venueId) => {
    const venue = venueOf(venueId);
    if (!venue) return GONE;
    return {
      ...matchOfVenue(
        taste,
        venue,
        venue.menu.tasted().map((at) => venue.menu.tags(at)),
      ),
      bestDishId: (ordering && bestDishFor(ordering, venue)?.id) ?? null,
      distanceMeters: origin && venue.pin && distanceMeters(origin, venue.pin),
    };
  };
}

/** The viewer's percentage alone, quick enough for many thousands of venues. It runs no SQL. */
export function venueMatcher({ services, viewer }: Reading): (venueId: string) => number | null {
  const index = rankingIndex(services);
  const scorer = viewer.taste && byMatch(viewer.taste).venue;
  return (venueId) => {
    const venue = index.get(venueId);
    return scorer && venue ? scorer(venue, 0) : null;
  };
}

export type DishFacts = Tags & NamedFacts & { id: string };

/** A dish with the viewer's match, and its state for each of their needs. */
export function dishRefOf({ taste }: Pick<Viewer, 'taste'>, dish: DishFacts): DishRef {
  const gap = taste && dish.tagCount >= MIN_TAGS ? widestGap(toValues(taste), [dish]) : null;
  const needs = taste?.dietary ?? [];
  const states = dishDiet(needs, dish);
  const unconfirmed = needs.filter((need) => !isConfirmed(states.diet[need]));
  return {
    id: dish.id,
    name: dish.name,
    tagCount: dish.tagCount,
    match: { percent: taste && dishPercent(taste, dish.tagSums, dish.tagCount), estimate: false },
    fit: { capped: false, gap, unconfirmed },
    ...states,
  };
}
