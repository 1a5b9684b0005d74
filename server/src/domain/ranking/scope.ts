import { isWithin, NEARBY_METERS, type Position, type ScopeQuery } from '@food/core';
import type { Reading } from '../../http/endpoint';
import { invalid } from '../../http/refusal';
import type { Context } from '../../platform/services';
import { rankingIndex } from './live';
import type { IndexedCity, IndexedVenue } from './venue-index';

/** The places in reach, and where their distances are measured from. */
export interface Scope {
  /** One city, the 25 km around a position, or with null every place. */
  reach: { cityId: string } | { around: Position } | null;
  origin: Position | null;
}

export function everywhere(origin: Position | null = null): Scope {
  return { reach: null, origin };
}

export function originOf({ lat, lon }: Pick<ScopeQuery, 'lat' | 'lon'>): Position | null {
  if (lat !== undefined && lon !== undefined) return { lat, lon };
  if (lat === undefined && lon === undefined) return null;
  throw invalid({ [lat === undefined ? 'lat' : 'lon']: 'Give both a latitude and a longitude.' });
}

/**
 * The city, else around the position, else the viewer's home city; null with none of them.
 * Distances are from the position, and without one from the city's centre.
 */
export function scopeOf({ services, viewer }: Reading, query: ScopeQuery): Scope | null {
  const origin = originOf(query);
  if (origin && !query.cityId) return { reach: { around: origin }, origin };
  const cityId = query.cityId ?? viewer.homeCityId;
  if (cityId === null) return null;
  const centre = rankingIndex(services).cities.get(cityId)?.centre ?? null;
  return { reach: { cityId }, origin: origin ?? centre };
}

/** A venue without a pin is wherever its city's centre is. */
export function inScope({ reach }: Scope, { pin, city }: IndexedVenue): boolean {
  if (!reach) return true;
  if ('cityId' in reach) return city.id === reach.cityId;
  return isWithin(reach.around, pin ?? city.centre, NEARBY_METERS);
}

export function mayReach({ reach }: Scope, { id, extent }: IndexedCity): boolean {
  if (!reach) return true;
  if ('cityId' in reach) return id === reach.cityId;
  return extent !== null && isWithin(reach.around, extent.middle, extent.meters + NEARBY_METERS);
}

/** The cities that may have venues in scope, for narrowing a query before `inScope` decides. */
export function citiesIn({ services }: Context, scope: Scope): IndexedCity[] {
  return [...rankingIndex(services).cities.values()].filter((city) => mayReach(scope, city));
}
