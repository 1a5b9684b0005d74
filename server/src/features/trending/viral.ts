import { VIRAL_AUTHORS, VIRAL_RANK } from '@food/core';
import type { Context } from '../../platform/services';
import { chartOf, standingOf } from './chart';
import { weekOf, type Contender } from './week';

/** The viral dishes of these venues: in their city's top ten, with enough authors. It runs no SQL. */
export function viralDishes({ services, now: time }: Context, ...venueIds: string[]): Set<string> {
  const now = time.getTime();
  const hasAuthors = (dish: Contender): boolean =>
    standingOf(dish, { now }).reviewers >= VIRAL_AUTHORS;
  const around = venueIds.map((id) => weekOf(services).dishesAround(id));
  const cities = new Set(
    around.filter(({ own }) => own.some(hasAuthors)).map(({ rivals }) => rivals),
  );
  const viral = [...cities]
    .flatMap((dishes) => chartOf(dishes, { now, size: VIRAL_RANK }))
    .filter(({ reviewers, venueId }) => reviewers >= VIRAL_AUTHORS && venueIds.includes(venueId));
  return new Set(viral.map(({ id }) => id));
}
