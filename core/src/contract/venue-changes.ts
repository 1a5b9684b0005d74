import * as z from 'zod';
import { VENUE_KINDS } from '../kinds';
import { MAX_PHOTOS, TEXT_LIMITS } from '../limits';
import { dialable, MAX_PRICE_BAND, webAddress, WHEELCHAIR_ACCESS } from '../venue-facts';
import { cityId, cuisines, dietary, latitude, line, longitude, mediaPath } from './fields';

export const pin = {
  lat: latitude.nullish(),
  lon: longitude.nullish(),
  pinRough: z.boolean().optional().describe('The pin marks the street, and not the door'),
};

export function wholePin({ lat, lon }: { lat?: number | null; lon?: number | null }): boolean {
  return typeof lat === typeof lon;
}
export const PIN_RULE = {
  path: ['lat'],
  message: 'Give both a latitude and a longitude, or neither.',
};

export const venueDetails = z.object({
  name: line(TEXT_LIMITS.name),
  kind: z.enum(VENUE_KINDS, 'Choose restaurant or café.'),
  ...pin,
  address: line(TEXT_LIMITS.address),
  city: line(TEXT_LIMITS.city),
  cityId: cityId.optional().describe('Tells apart the towns that share the name in `city`'),
  country: line(TEXT_LIMITS.city).describe('ISO 3166 two letters, or the name in English'),
  cuisines,
  dietary,
  photoPaths: z.array(mediaPath).max(MAX_PHOTOS, `Choose at most ${MAX_PHOTOS} photos.`),
});

export const hoursText = line({ min: 1, max: 500 }).describe("In OpenStreetMap's syntax");

const PRICE_RULE = `Choose a price from 1 to ${MAX_PRICE_BAND}.`;
export const priceBandValue = z.int(PRICE_RULE).min(1, PRICE_RULE).max(MAX_PRICE_BAND, PRICE_RULE);

const phone = line({ min: 0, max: 40 }).refine(
  (text) => text === '' || dialable(text) !== null,
  'Give one phone number, in digits.',
);
const website = line({ min: 0, max: 500 }).refine(
  (text) => text === '' || webAddress(text) !== null,
  'Give a web address, such as example.com.',
);

/** What is left out stays as it is; null, or an empty text, clears a fact. */
export const venueChanges = venueDetails
  .extend({
    hours: hoursText.nullable(),
    phone: phone.nullable(),
    website: website.nullable(),
    wheelchair: z.enum(WHEELCHAIR_ACCESS).nullable(),
    outdoorSeating: z.boolean().nullable(),
    priceBand: priceBandValue.nullable(),
    closedDown: z.boolean(),
  })
  .partial();
export type VenueChanges = z.output<typeof venueChanges>;

export const suggestedChanges = venueChanges.omit({
  dietary: true,
  photoPaths: true,
  priceBand: true,
});
export type SuggestedChanges = z.output<typeof suggestedChanges>;
