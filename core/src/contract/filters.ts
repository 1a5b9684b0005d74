import * as z from 'zod';
import { VENUE_KINDS } from '../kinds';
import { MAX_PRICE_BAND } from '../venue-facts';
import { cuisine, dietaryQuery, instant, queryFlag, queryNumber } from './fields';

export const PLACE_ORDERS = ['match', 'distance', 'rating'] as const;
export type PlaceOrder = (typeof PLACE_ORDERS)[number];

function anyOf<Value>(value: z.ZodType<Value, string>): z.ZodType<Value[], string> {
  return z
    .string()
    .transform((text) => text.split(',').filter(Boolean))
    .pipe(z.array(value));
}

const PRICE_RULE = `Choose a price band from 1 to ${MAX_PRICE_BAND}.`;
const DISTANCE_RULE = 'Give a distance in metres.';

/** The filters and orders of every list of places. A route extends its query with this shape. */
export const placeFilters = z.object({
  cuisine: anyOf(cuisine).optional().describe('Any of these cuisines, separated by commas'),
  kind: anyOf(z.enum(VENUE_KINDS, 'Choose restaurant or cafe.'))
    .optional()
    .describe('`restaurant` or `cafe`'),
  dietary: dietaryQuery
    .optional()
    .describe('Places that list all of these needs, and dishes confirmed for them, with commas'),
  priceBand: queryNumber(z.int(PRICE_RULE).min(1, PRICE_RULE).max(MAX_PRICE_BAND, PRICE_RULE))
    .optional()
    .describe('Only places known to cost this much at most'),
  withinMeters: queryNumber(z.number(DISTANCE_RULE).min(0, DISTANCE_RULE))
    .optional()
    .describe("Only places pinned this near the position, or without one the city's centre"),
  newToMe: queryFlag
    .optional()
    .describe('Only places that you have not rated, reviewed or posted about'),
  openAt: z
    .union([instant, z.literal('now')], 'Give an ISO instant, or "now".')
    .optional()
    .describe('Only places known to be open at this instant, or `now`'),
  hoursUnknown: queryFlag
    .optional()
    .describe('With `openAt`: the places that may or may not be open then, instead'),
  sort: z.enum(PLACE_ORDERS, 'Sort by match, distance or rating.').optional(),
});
export type PlaceFilters = z.output<typeof placeFilters>;
export type PlaceFiltersInput = z.input<typeof placeFilters>;
