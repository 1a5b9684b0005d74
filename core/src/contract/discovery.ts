import * as z from 'zod';
import { DIMENSIONS, mapDimensions, TASTE_MAX } from '../taste';
import { dishCard, tasteGap, venueCard, venueRef } from './cards';
import {
  byId,
  cuisine,
  dietaryQuery,
  pageQuery,
  positionQuery,
  queryFlag,
  queryNumber,
  scopeQuery,
} from './fields';
import { placeFilters } from './filters';
import { currency, menuFacts } from './menus';
import { offer } from './owners';
import { route } from './route';
import { pageOf } from './shapes';
import { venueFacts } from './venue-facts';
import { dishFlagFields, venueFlagFields } from './diet';

const sixNumbers = z.object(mapDimensions(() => z.number()));

/** A dimension that is marked, as strong or as faint, and close to the viewer's own value. */
const likeness = z.object({ dimension: z.enum(DIMENSIONS), strong: z.boolean() });
export type Likeness = z.output<typeof likeness>;

const dishWhy = z.object({
  yours: sixNumbers,
  costs: sixNumbers.describe('The points that each dimension takes from 100, to one decimal'),
  likenesses: z.array(likeness),
});
export type DishWhy = z.output<typeof dishWhy>;

const venueWhy = z.object({
  percent: z.number(),
  uncapped: z.number().describe('The match before the dietary cap'),
  dishPercents: z.array(z.number()).describe('Of the dishes with enough tags, best first'),
  dishPart: z.number().describe('0.7 times their mean, cut to one decimal'),
  cuisinePart: z.number(),
  likedCuisines: z.array(cuisine),
  tagCount: z.number().describe('The tags behind those dishes'),
  likenesses: z.array(likeness),
  furthestDish: z.object({ name: z.string(), gap: tasteGap }).nullable(),
});
export type VenueWhy = z.output<typeof venueWhy>;

const ratingFacts = {
  starCounts: z.array(z.number()).describe('The votes for one to five stars'),
  ownedByMe: z.boolean(),
};

export const menuDish = dishCard.omit({ venue: true, distanceMeters: true, sample: true }).extend({
  ...menuFacts,
  position: z.number().nullable().describe("In the owner's menu"),
  offMenu: z.boolean(),
  viral: z.boolean(),
  taggedByMe: z.boolean(),
});
export type MenuDish = z.output<typeof menuDish>;

export const venueDetail = venueCard.extend({
  ...venueFlagFields,
  ...ratingFacts,
  ...venueFacts,
  address: z.string(),
  timeZone: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  hidden: z.boolean().describe('After reports. Only its owner, or else its creator, still gets it'),
  locationUnverified: z.boolean(),
  geoSourceId: z.string().nullable(),
  fromOpenStreetMap: z.boolean(),
  photoPaths: z.array(z.string()).describe("The venue's own photos"),
  gallery: z.array(z.string()).describe('Those, then photos from recent posts'),
  claimed: z.boolean(),
  claimPending: z.boolean().describe("The viewer's own claim waits for a decision"),
  offers: z.array(offer).describe('The live offers whose audience includes the viewer'),
  ownerId: z.string().nullable(),
  createdBy: z.string().nullable().describe('Null once the creator is no longer visible'),
  createdAt: z.string(),
  leftOut: z.boolean().describe("Of the viewer's For You, by a mark or by low stars"),
  myRecommendation: z.object({ note: z.string() }).nullable(),
  dishes: z
    .array(menuDish)
    .describe("By the viewer's match, then by their tags; conflicts come last"),
  offMenuDishes: z.array(menuDish).describe('No longer served, and no part of the match'),
  currency,
  why: venueWhy.nullable(),
});
export type VenueDetail = z.output<typeof venueDetail>;

export const dishDetail = dishCard.extend({
  ...menuDish.shape,
  ...ratingFacts,
  ...dishFlagFields,
  currency,
  venueId: z.string(),
  venue: venueRef,
  mayRemove: z.boolean().describe('The viewer added it, and nobody else has used it'),
  ownPhotoPath: z.string().nullable().describe('`photoPath`, unless that is from a post'),
  tasteAvg: sixNumbers.nullable().describe('Null without any tag'),
  splitOn: z.array(z.enum(DIMENSIONS)).describe('Where the tasters disagree'),
  why: dishWhy.nullable(),
});
export type DishDetail = z.output<typeof dishDetail>;

const feedQuery = scopeQuery.extend({ ...pageQuery.shape, ...placeFilters.shape });

export const discoveryRoutes = {
  forYou: route({
    method: 'GET',
    path: '/feed/for-you',
    summary: 'The venues in reach, by match, then distance',
    query: feedQuery.extend({ tastedOnly: queryFlag.default(false) }),
    response: pageOf(venueCard),
  }),
  dishesForYou: route({
    method: 'GET',
    path: '/feed/dishes',
    summary: 'The dishes in reach that have enough tags, by match, then distance',
    query: feedQuery,
    response: pageOf(dishCard),
  }),
  previewTaste: route({
    method: 'GET',
    path: '/taste/preview',
    summary: 'The best dish for a taste that is not saved: in reach, or else anywhere',
    query: scopeQuery.extend({
      ...mapDimensions(() => queryNumber(z.int().min(0).max(TASTE_MAX))),
      dietary: dietaryQuery
        .optional()
        .describe('Needs, with commas. Places that list them come first'),
    }),
    response: z.object({ dish: dishCard.nullable(), inReach: z.boolean() }),
  }),
  getVenue: route({
    method: 'GET',
    path: '/venues/:id',
    summary: 'A venue with its dishes and the reasons for its match',
    params: byId,
    query: positionQuery,
    response: venueDetail,
  }),
  getDish: route({
    method: 'GET',
    path: '/dishes/:id',
    summary: 'A dish with its taste and the reasons for its match',
    params: byId,
    query: positionQuery,
    response: dishDetail,
  }),
};
