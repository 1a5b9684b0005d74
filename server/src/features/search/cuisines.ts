import { api, type Cuisine } from '@food/core';
import {
  citiesIn,
  everywhere,
  keeps,
  rankingIndex,
  scopeOf,
  suggestable,
} from '../../domain/ranking';
import { read } from '../../http/endpoint';

/** Each count is the length of the list that browsing by that cuisine opens. */
export const nearbyCuisines = read(api.nearbyCuisines, (reading, { query }) => {
  const scope = scopeOf(reading, query) ?? everywhere();
  const index = rankingIndex(reading.services);
  const selection = { scope, filter: suggestable(reading.viewer) };
  const counts = new Map<Cuisine, number>();
  for (const city of citiesIn(reading, scope)) {
    for (const venue of city.venues.values()) {
      if (!keeps(index, selection, venue.id)) continue;
      for (const cuisine of venue.cuisines) counts.set(cuisine, (counts.get(cuisine) ?? 0) + 1);
    }
  }
  const cuisines = [...counts]
    .map(([cuisine, venueCount]) => ({ cuisine, venueCount }))
    .sort(
      (one, other) => other.venueCount - one.venueCount || (one.cuisine < other.cuisine ? -1 : 1),
    );
  return Promise.resolve({ cuisines });
});
