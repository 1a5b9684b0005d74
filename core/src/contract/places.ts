import { z } from 'zod';
import { VENUE_KINDS } from '../kinds';
import { MAX_PHOTOS, TEXT_LIMITS } from '../limits';
import { me } from './auth';
import { dishCard, venueCard } from './cards';
import {
  byId,
  cityId,
  cuisines,
  dietary,
  latitude,
  line,
  longitude,
  mediaPath,
  pageQuery,
  positionQuery,
} from './fields';
import { route } from './route';
import { pageOf } from './shapes';

/** Two venues of one name this close, inclusive, are taken for the same. */
export const DUPLICATE_METERS = 150;

export const city = z.object({
  id: z.string(),
  name: z.string(),
  region: z.string().nullable().describe('A state or province, where it has a code in letters'),
  country: z.string().describe('ISO 3166, two letters'),
  countryName: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  venueCount: z.number(),
});
export type City = z.output<typeof city>;

const pin = { lat: latitude.nullish(), lon: longitude.nullish() };

function wholePin({ lat, lon }: { lat?: number | null; lon?: number | null }): boolean {
  return typeof lat === typeof lon;
}
const PIN_RULE = { path: ['lat'], message: 'Give both a latitude and a longitude, or neither.' };

const venueDetails = z.object({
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

const newVenue = venueDetails
  .partial({ address: true, cuisines: true, dietary: true, photoPaths: true })
  .extend({
    differentPlace: z.boolean().optional().describe('Add it even though it seems already listed'),
  })
  .refine(wholePin, PIN_RULE);
export type NewVenue = z.output<typeof newVenue>;

/** A venue as a write leaves it. */
const savedVenue = venueCard.extend({
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  address: z.string(),
  country: z.string(),
  dietary,
  photoPaths: z.array(z.string()),
  locationUnverified: z.boolean().describe('It has no pin'),
});
export type SavedVenue = z.output<typeof savedVenue>;

const dishName = z.object({ name: line(TEXT_LIMITS.name) });

export const placesRoutes = {
  createVenue: route({
    method: 'POST',
    path: '/venues',
    summary: 'Add a venue; 409 `already_listed` names the one that it seems to repeat',
    body: newVenue,
    response: savedVenue,
  }),
  addDish: route({
    method: 'POST',
    path: '/venues/:id/dishes',
    summary: 'Add a dish, or get the one that has this name',
    params: byId,
    body: dishName,
    response: dishCard,
  }),
  listCities: route({
    method: 'GET',
    path: '/cities',
    summary: "The world's cities by the start of a name; without `q`, those that have venues",
    query: pageQuery.extend({ ...positionQuery.shape, q: line(TEXT_LIMITS.query).optional() }),
    response: pageOf(city),
  }),
  saveHomeCity: route({
    method: 'PUT',
    path: '/me/home-city',
    summary: 'Choose the city to rank by when there is no position',
    body: z.object({ cityId: cityId.nullable() }),
    response: me,
  }),
};
