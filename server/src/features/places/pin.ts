import { EARTH_RADIUS_METERS, RADIANS_PER_DEGREE, type Position } from '@food/core';

export interface MaybePinned {
  lat?: number | null;
  lon?: number | null;
}

export function pinOf({ lat, lon }: MaybePinned): Position | null {
  return typeof lat === 'number' && typeof lon === 'number' ? { lat, lon } : null;
}

/** How many degrees of latitude and of longitude a distance spans at a latitude. */
export function degreesAround(lat: number, meters: number): { north: number; east: number } {
  const north = meters / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE;
  return { north, east: Math.min(179, north / Math.cos(lat * RADIANS_PER_DEGREE)) };
}
