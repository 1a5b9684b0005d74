export interface Position {
  lat: number;
  lon: number;
}

/** How far from a position For You and Trending look. */
export const NEARBY_METERS = 25_000;

export const EARTH_RADIUS_METERS = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The great-circle distance in whole metres, which is what lists show and sort by. */
export function distanceMeters(from: Position, to: Position): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const shrink = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const halfChord = Math.sqrt(Math.min(1, north * north + shrink * east * east));
  return Math.round(2 * EARTH_RADIUS_METERS * Math.asin(halfChord));
}

/** Whether a place is known to be at most this far away. Latitude alone rules most out. */
export function isWithin(from: Position, to: Position | null, meters: number): boolean {
  if (!to) return false;
  const northward = Math.abs(to.lat - from.lat) * RADIANS_PER_DEGREE * EARTH_RADIUS_METERS;
  return northward < meters + 1 && distanceMeters(from, to) <= meters;
}

export function positionOf(place: { lat: number | null; lon: number | null }): Position | null {
  const { lat, lon } = place;
  return lat === null || lon === null ? null : { lat, lon };
}
