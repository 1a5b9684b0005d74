import { distanceMeters } from '@food/core';

// The match rules written plainly in exact fractions. It shares no arithmetic with the server.

function rounded(numerator, denominator) {
  const whole = numerator / denominator;
  return Number(2n * (numerator % denominator) >= denominator ? whole + 1n : whole);
}

/** `tags` is a list of six values for each review. */
export function dishMatch(values, tags) {
  if (tags.length < 3) return null;
  const count = BigInt(tags.length);
  const distance = values.reduce((total, value, at) => {
    const gap = tags.reduce((sum, tag) => sum + value - tag[at], 0);
    return total + BigInt(Math.abs(gap));
  }, 0n);
  return rounded(100n * (30n * count - distance), 30n * count);
}

export function venueMatch(taste, venue) {
  const matches = venue.dishes
    .map((dish) => dishMatch(taste.values, dish.tags))
    .filter((percent) => percent !== null);
  const liked = venue.cuisines.some((cuisine) => taste.cuisines.includes(cuisine));
  const count = BigInt(matches.length);
  const sum = BigInt(matches.reduce((total, percent) => total + percent, 0));
  const estimate = count === 0n;
  const guess = liked ? 100 : 40;
  const percent = estimate ? guess : rounded(7n * sum + (liked ? 300n : 0n) * count, 10n * count);
  const suits = taste.dietary.every((flag) => venue.dietary.includes(flag));
  return { percent: suits ? percent : Math.min(percent, 50), estimate };
}

function inReach(venues, { scope: { cityId, origin }, kind, dietary = [] }) {
  return venues
    .filter((venue) => dietary.every((flag) => venue.dietary.includes(flag)))
    .filter((venue) => !venue.hidden && (!kind || venue.kind === kind))
    .filter((venue) => {
      const place = venue.pin ?? venue.cityCentre;
      return cityId ? venue.cityId === cityId : place && distanceMeters(origin, place) <= 25_000;
    })
    .map((venue) => ({ venue, meters: origin && venue.pin && distanceMeters(origin, venue.pin) }));
}

function inOrder(rows) {
  const far = ({ meters }) => meters ?? Number.MAX_SAFE_INTEGER;
  return rows.sort((a, b) => b.percent - a.percent || far(a) - far(b) || (a.id < b.id ? -1 : 1));
}

export function venueRanking(taste, venues, { tastedOnly, ...filters }) {
  return inOrder(
    inReach(venues, filters)
      .filter(({ venue }) => !(tastedOnly && venueMatch(taste, venue).estimate))
      .map(({ venue, meters }) => ({
        id: venue.id,
        percent: venueMatch(taste, venue).percent,
        meters,
      })),
  );
}

export function dishRanking(taste, venues, filters) {
  return inOrder(
    inReach(venues, filters)
      .flatMap(({ venue, meters }) =>
        venue.dishes.map(({ id, tags }) => ({
          id,
          percent: dishMatch(taste.values, tags),
          meters,
        })),
      )
      .filter(({ percent }) => percent !== null),
  );
}
