/** Lengths of text, in graphemes. */
export const TEXT_LIMITS = {
  handle: { min: 3, max: 20 },
  displayName: { min: 1, max: 50 },
  password: { min: 8, max: 128 },
  bio: { min: 0, max: 160 },
  name: { min: 1, max: 100 },
  address: { min: 0, max: 200 },
  city: { min: 1, max: 100 },
  query: { min: 0, max: 100 },
  caption: { min: 0, max: 500 },
  review: { min: 20, max: 1000 },
  reply: { min: 1, max: 1000 },
  comment: { min: 1, max: 300 },
  note: { min: 0, max: 200 },
  offerTitle: { min: 1, max: 60 },
  offerText: { min: 0, max: 300 },
  reason: { min: 1, max: 500 },
} as const;

export interface TextLimit {
  min: number;
  max: number;
}

/** One grapheme may take this many UTF-16 units on average; the longest emoji takes 15. */
export const UNITS_PER_GRAPHEME = 20;

export const MAX_CUISINES = 10;
export const MAX_PHOTOS = 6;
export const MAX_REVIEW_PHOTOS = 4;
export const MAX_MEAL_DISHES = 20;
export const PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 50;
