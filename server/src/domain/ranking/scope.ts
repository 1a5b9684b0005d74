import type { Position, ScopeQuery } from '@food/core';
import type { Reading } from '../../http/endpoint';
import { invalid } from '../../http/refusal';
import type { Context } from '../../platform/services';
import { reaches, type Area, type Reach, type Scope } from './areas';
import { rankingIndex } from './live';
import { pointOf } from './sphere';
import { HIDDEN } from './traits';

export type { Scope };

export function originOf({ lat, lon }: Pick<ScopeQuery, 'lat' | 'lon'>): Position | null {
  if (lat !== undefined && lon !== undefined) return { lat, lon };
  if (lat === undefined && lon === undefined) return null;
  throw invalid({ [lat === undefined ? 'lat' : 'lon']: 'Give both a latitude and a longitude.' });
}

/** Around the position, else in the city, else in the viewer's home city; null with none of them. */
export function scopeOf({ services, viewer }: Reading, query: ScopeQuery): Scope | null {
  const origin = originOf(query);
  if (origin) return { cityId: null, origin };
  const cityId = query.cityId ?? viewer.homeCityId;
  if (cityId === null) return null;
  return { cityId, origin: rankingIndex(services).areas.get(cityId)?.centre ?? null };
}

function areasIn({ services }: Context, scope: Scope): Map<Area, Reach> {
  const from = pointOf(scope.origin);
  const areas = new Map<Area, Reach>();
  for (const area of rankingIndex(services).areas.values()) {
    const reach = area.reach(scope, from);
    if (reach) areas.set(area, reach);
  }
  return areas;
}

/** The cities that may have venues in scope, for narrowing a query before `inScope` decides. */
export function cityIdsIn(context: Context, scope: Scope): string[] {
  return [...areasIn(context, scope).keys()].map(({ cityId }) => cityId);
}

/** A test for whether a venue is visible and in scope. It runs no SQL. */
export function inScope(context: Context, scope: Scope): (venueId: string) => boolean {
  const index = rankingIndex(context.services);
  const from = pointOf(scope.origin);
  const areas = areasIn(context, scope);
  return (venueId) => {
    const slot = index.slotOf(venueId);
    if (slot === undefined || (index.flags(slot) & HIDDEN) !== 0) return false;
    const area = index.areaAt(slot);
    const reach = area && areas.get(area);
    return reach !== undefined && reaches(reach, index.meters(slot, from));
  };
}
