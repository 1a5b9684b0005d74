export const TASTE = {
  spicy: 0,
  sweet: 1,
  savory: 4,
  sour: 2,
  richness: 3,
  adventurous: 2,
  cuisines: ['thai'],
  dietary: [],
};

export const NO_FIT = { capped: false, gap: null, unconfirmed: [] };

export function venueCard(given = {}) {
  return {
    id: '00000000-0000-7000-8000-000000000001',
    name: 'Red Lantern',
    match: { percent: 90, estimate: false },
    fit: NO_FIT,
    photoPath: null,
    distanceMeters: 400,
    avgRating: null,
    ratingCount: 0,
    reviewCount: 0,
    kind: 'restaurant',
    cuisines: ['thai'],
    city: 'Lisbon',
    cityId: '2267057',
    country: 'PT',
    open: 'unknown',
    openChange: null,
    cuisinesGuessed: false,
    priceBand: null,
    closedDown: false,
    wanted: false,
    dietOptions: { flags: [], source: 'diner' },
    bestDish: null,
    myRating: null,
    recommendedByMe: false,
    sample: false,
    ...given,
  };
}

export const NO_NEEDS = { diet: {}, dietSources: {}, conflicts: [] };

export function dishCard(given = {}) {
  return { ...venueCard(), tagCount: 3, venue: venueCard(), ...NO_NEEDS, ...given };
}

export const pageOf = (...items) => ({ items, nextCursor: null });
