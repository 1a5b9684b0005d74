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

/** `opening` is the hours at which a venue opens and closes each day, in UTC. */
function isOpenAsWanted({ opening }, { openAt, hoursUnknown }) {
  if (!openAt) return true;
  if (hoursUnknown || !opening) return hoursUnknown && !opening;
  const hour = new Date(openAt).getUTCHours();
  return opening[0] <= hour && hour < opening[1];
}

function inReach(venues, wanted) {
  const { scope, kind, cuisine = [], priceBand, withinMeters, newToMe } = wanted;
  const { reach, origin } = scope;
  return venues
    .filter((venue) => !venue.hidden && !venue.closedDown && !(newToMe && venue.visited))
    .filter((venue) => (!kind || kind.includes(venue.kind)) && isOpenAsWanted(venue, wanted))
    .filter((venue) => cuisine.length === 0 || cuisine.some((one) => venue.cuisines.includes(one)))
    .filter((venue) => !priceBand || (venue.priceBand !== null && venue.priceBand <= priceBand))
    .filter(({ pin, city }) => {
      const place = pin ?? city.centre;
      if (reach.cityId) return city.id === reach.cityId;
      return place && distanceMeters(origin, place) <= 25_000;
    })
    .map((venue) => ({ venue, meters: origin && venue.pin && distanceMeters(origin, venue.pin) }))
    .filter(({ meters }) => withinMeters === undefined || (meters ?? Infinity) <= withinMeters);
}

function inOrder(rows, sort = 'match') {
  const votes = ({ starCounts }) => starCounts.reduce((sum, count) => sum + count);
  const stars = (row) =>
    row.starCounts.reduce((sum, count, at) => sum + count * (at + 1), 0) / (votes(row) || 1);
  const first = {
    match: (a, b) => b.percent - a.percent,
    distance: () => 0,
    rating: (a, b) => stars(b) - stars(a) || votes(b) - votes(a),
  }[sort];
  const far = ({ meters }) => meters ?? Number.MAX_SAFE_INTEGER;
  return rows
    .sort((a, b) => first(a, b) || far(a) - far(b) || (a.id < b.id ? -1 : 1))
    .map(({ id, percent, meters }) => ({ id, meters, ...(sort === 'match' && { percent }) }));
}

export function venueRanking(taste, venues, wanted) {
  const { dietary = [], tastedOnly, sort } = wanted;
  const rows = inReach(venues, wanted)
    .filter(({ venue }) => dietary.every((flag) => venue.dietary.includes(flag)))
    .map(({ venue, meters }) => ({ ...venue, ...venueMatch(taste, venue), meters }))
    .filter(({ estimate }) => !(tastedOnly && estimate));
  return inOrder(rows, sort);
}

export function dishRanking(taste, venues, wanted) {
  const { dietary = [], sort } = wanted;
  const states = ({ dietFacts }, need) =>
    dietFacts?.flags.some((flag) => flag === need || (flag === 'vegan' && need === 'vegetarian'));
  const rows = inReach(venues, wanted)
    .flatMap(({ venue, meters }) =>
      venue.dishes.map((dish) => ({
        ...dish,
        percent: dishMatch(taste.values, dish.tags),
        meters,
      })),
    )
    .filter((dish) => dish.percent !== null && dietary.every((need) => states(dish, need)));
  return inOrder(rows, sort);
}
