import { VIRAL_AUTHORS, VIRAL_RANK } from '@food/core';
import { rankingIndex } from '../../domain/ranking';
import type { Context } from '../../platform/services';
import { chartOf, scored } from './chart';
import { weekOf } from './week';

/** The viral dishes of these venues: in their city's top ten, with enough authors. It runs no SQL. */
export function viralDishes({ services, now: time }: Context, ...venueIds: string[]): Set<string> {
  const now = time.getTime();
  const week = weekOf(services);
  // Most venues have no dish with enough authors, and need no chart.
  const cityIds = venueIds.flatMap((id) => {
    const cityId = rankingIndex(services).get(id)?.city.id ?? '';
    const dishes = week.dishesAt(cityId, id).map((dish) => scored(dish, { now }));
    return dishes.some(({ reviewers }) => reviewers >= VIRAL_AUTHORS) ? [cityId] : [];
  });
  const viral = [...new Set(cityIds)]
    .flatMap((cityId) => chartOf(week.inCity(cityId, 'dishes'), { now, size: VIRAL_RANK }))
    .filter(({ reviewers, venueId }) => reviewers >= VIRAL_AUTHORS && venueIds.includes(venueId));
  return new Set(viral.map(({ id }) => id));
}
