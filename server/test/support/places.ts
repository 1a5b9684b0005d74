import { api, EARTH_RADIUS_METERS, RADIANS_PER_DEGREE } from '@food/core';

export const LISBON = { id: '2267057', lat: 38.7223, lon: -9.1393, city: 'Lisbon', country: 'PT' };
export const PORTO = { id: '2735943', lat: 41.1496, lon: -8.611, city: 'Porto', country: 'PT' };

export function metersNorth({ lat, lon }, meters) {
  return { lat: lat + meters / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE, lon };
}

let venueCount = 0;

/** The body of `POST /venues` for a Thai restaurant in Lisbon with a name of its own. */
export function venueBody(given = {}) {
  venueCount += 1;
  const { lat, lon, city, country } = LISBON;
  const place = { lat, lon, address: 'Rua Augusta 1', city, country };
  const name = `Venue ${venueCount}`;
  return { name, kind: 'restaurant', ...place, cuisines: ['thai'], dietary: [], ...given };
}

/** For a venue without a pin, give `lat: null, lon: null`. */
export function addVenue(diner, given = {}) {
  return diner.call(api.createVenue, { body: venueBody(given) });
}

export function addDish(diner, venue, name = 'Green curry') {
  return diner.call(api.addDish, { params: { id: venue.id }, body: { name } });
}
