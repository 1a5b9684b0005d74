import * as z from 'zod';
import { TEXT_LIMITS } from '../limits';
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
  queryNumber,
} from './fields';
import { menuFactsBody } from './menus';
import { route } from './route';
import { done, pageOf } from './shapes';
import { hoursText, pin, PIN_RULE, venueChanges, venueDetails, wholePin } from './venue-changes';
import { venueUpkeepRoutes } from './venue-upkeep';

export type { SuggestedChanges, VenueChanges } from './venue-changes';
export type { Suggestion } from './venue-upkeep';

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
  otherName: z.string().optional().describe('The other name of it that the search found'),
  district: z.string().optional().describe('The part of it that the search found'),
});
export type City = z.output<typeof city>;

const newVenue = venueDetails
  .partial({ address: true, cuisines: true, dietary: true, photoPaths: true })
  .extend({
    differentPlace: z.boolean().optional().describe('Add it even though it seems already listed'),
  })
  .refine(wholePin, PIN_RULE);

/** A venue as a write leaves it. */
const savedVenue = venueCard.extend({
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  address: z.string(),
  dietary,
  photoPaths: z.array(z.string()),
  pinRough: z.boolean(),
  locationUnverified: z.boolean().describe('It has no pin'),
});
export type SavedVenue = z.output<typeof savedVenue>;

const dishName = z.object({ name: line(TEXT_LIMITS.name) });

export const geocoded = z.object({
  label: z.string(),
  precision: z
    .enum(['address', 'estimated', 'street', 'town'])
    .describe(
      "Only `address` is exact. `estimated` is a number placed by its neighbours. A town's centre is no pin for a venue",
    ),
  lat: z.number(),
  lon: z.number(),
  address: z.string(),
  city: z.string(),
  cityId: z.string(),
  country: z.string(),
  countryName: z.string(),
});
export type Geocoded = z.output<typeof geocoded>;

const searchQuery = pageQuery.extend({
  ...positionQuery.shape,
  q: line(TEXT_LIMITS.query).optional(),
});
const exactPosition = z.object({ lat: queryNumber(latitude), lon: queryNumber(longitude) });

export const placesRoutes = {
  ...venueUpkeepRoutes,
  createVenue: route({
    method: 'POST',
    path: '/venues',
    summary: 'Add a venue; 409 `already_listed` names the one that it seems to repeat',
    body: newVenue,
    response: savedVenue,
  }),
  editVenue: route({
    method: 'PATCH',
    path: '/venues/:id',
    summary: "Change a venue's details or photos, as its owner, a moderator or its recent creator",
    params: byId,
    body: venueChanges.refine(wholePin, PIN_RULE),
    response: savedVenue,
  }),
  fillVenueGaps: route({
    method: 'POST',
    path: '/venues/:id/gaps',
    summary:
      'Supply the cuisines, pin or hours that an unclaimed venue lacks, or that were guessed',
    params: byId,
    body: z
      .object({
        ...pin,
        hours: hoursText.optional(),
        cuisines: cuisines.min(1, 'Choose at least one cuisine.').optional(),
      })
      .refine(wholePin, PIN_RULE)
      .refine(
        ({ lat, cuisines, hours }) => typeof lat === 'number' || cuisines || hours,
        'Give cuisines, a pin or hours.',
      ),
    response: savedVenue,
  }),
  addDish: route({
    method: 'POST',
    path: '/venues/:id/dishes',
    summary: 'Add a dish, or get the one that has this name',
    params: byId,
    body: dishName,
    response: dishCard.extend({ added: z.boolean().describe('False if it was there already') }),
  }),
  editDish: route({
    method: 'PATCH',
    path: '/dishes/:id',
    summary:
      'Change a dish or take it off the menu, as the owner or a moderator. A new name clears its flags',
    params: byId,
    body: dishName
      .extend({
        ...menuFactsBody.shape,
        photoPath: mediaPath.nullable(),
        dietary,
        offMenu: z.boolean(),
      })
      .partial(),
    response: dishCard,
  }),
  deleteDish: route({
    method: 'DELETE',
    path: '/dishes/:id',
    summary:
      'Remove a dish: its creator until others use it, the owner until it has a vote, or a moderator',
    params: byId,
    response: done,
  }),
  geocode: route({
    method: 'GET',
    path: '/geocode',
    summary: 'Addresses, streets and towns by name; those near `lat` and `lon` come first',
    query: searchQuery,
    response: pageOf(geocoded),
  }),
  reverseGeocode: route({
    method: 'GET',
    path: '/geocode/reverse',
    summary: 'The city at a position, and the address if one is known there',
    query: exactPosition,
    response: geocoded,
  }),
  mapCoverage: route({
    method: 'GET',
    path: '/map/coverage',
    summary: 'Whether the street tiles show anything at a position',
    query: exactPosition,
    response: z.object({
      streets: z.boolean(),
      madeUp: z.boolean().describe("They are the sample's"),
    }),
  }),
  listCities: route({
    method: 'GET',
    path: '/cities',
    summary: "The world's cities by the start of a name; without `q`, those that have venues",
    query: searchQuery,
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
