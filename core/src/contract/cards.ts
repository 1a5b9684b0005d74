import * as z from 'zod';
import { VENUE_KINDS } from '../kinds';
import { DIMENSIONS } from '../taste';
import { cuisine, dietaryFlag } from './fields';
import { goingOut } from './venue-facts';
import { dietOptions, dishDietFields } from './diet';

export const match = z.object({
  percent: z
    .number()
    .nullable()
    .describe('Null with too few tags, or before the viewer has a taste'),
  estimate: z.boolean(),
});
export type Match = z.output<typeof match>;

/** The dimension on which a dish, or a venue's average dish, is noticeably far from the viewer. */
export const tasteGap = z.object({
  dimension: z.enum(DIMENSIONS),
  direction: z.enum(['more', 'less']),
  wide: z.boolean(),
});
export type TasteGap = z.output<typeof tasteGap>;

/** What belongs beside the percentage. */
export const fit = z.object({
  capped: z.boolean(),
  gap: tasteGap.nullable(),
  unconfirmed: z.array(dietaryFlag).describe("The viewer's dietary needs that are not confirmed"),
});
export type Fit = z.output<typeof fit>;

/** The least that a venue or a dish carries, wherever it appears. */
export const venueRef = z.object({ id: z.string(), name: z.string(), match, fit });
export type VenueRef = z.output<typeof venueRef>;

export const dishRef = venueRef.extend({ tagCount: z.number(), ...dishDietFields });
export type DishRef = z.output<typeof dishRef>;

const cardFacts = {
  photoPath: z.string().nullable(),
  distanceMeters: z.number().nullable(),
  avgRating: z.number().nullable(),
  ratingCount: z.number(),
  reviewCount: z.number(),
  myRating: z.number().nullable().describe("The viewer's own stars"),
};

export const venueCard = venueRef.extend({
  ...cardFacts,
  ...goingOut,
  dietOptions,
  kind: z.enum(VENUE_KINDS),
  cuisines: z.array(cuisine),
  city: z.string(),
  cityId: z.string(),
  bestDish: dishRef.nullable(),
  recommendedByMe: z.boolean(),
  wanted: z.boolean().describe("It is on the viewer's Want to try"),
  sample: z.boolean(),
});
export type VenueCard = z.output<typeof venueCard>;

export const dishCard = dishRef.extend({ ...cardFacts, venue: venueRef, sample: z.boolean() });
export type DishCard = z.output<typeof dishCard>;
