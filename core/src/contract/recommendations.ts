import * as z from 'zod';
import { TEXT_LIMITS } from '../limits';
import { dishRef, venueCard } from './cards';
import { byHandle, cityId, id, pageQuery, positionQuery, prose, queryFlag } from './fields';
import { PLACE_ORDERS, placeFilters } from './filters';
import { listCity } from './lists';
import { route } from './route';
import { done, earned, pageOf } from './shapes';

/** Every match in it is the viewer's; the stars and the dish are the author's. */
export const recommendation = z.object({
  id: z.string(),
  rank: z.number().describe("Its number in the author's order, whatever the sort or filter"),
  venue: venueCard,
  note: z.string(),
  stars: z.number().nullable().describe("The author's vote on the venue"),
  topDish: dishRef
    .extend({ stars: z.number() })
    .nullable()
    .describe('The dish that the author rated highest there, from three stars up'),
  saved: z.boolean().describe('The viewer recommends this venue too'),
});
export type Recommendation = z.output<typeof recommendation>;

export const RECOMMENDATION_SORTS = ['order', 'match'] as const;
export type RecommendationSort = (typeof RECOMMENDATION_SORTS)[number];

export const recommendationsQuery = pageQuery.extend({
  ...positionQuery.shape,
  ...placeFilters.shape,
  sort: z
    .enum(['order', ...PLACE_ORDERS], 'Sort by order, match, distance or rating.')
    .default('order'),
  cityId: cityId.optional(),
  shared: queryFlag.default(false).describe('Only venues that the viewer recommends too'),
});
export type RecommendationsQuery = z.output<typeof recommendationsQuery>;

const byVenue = z.object({ venueId: id });
const keptRecommendation = z.object({ venueId: z.string(), note: z.string(), earned });

export const recommendationsRoutes = {
  userRecommendations: route({
    method: 'GET',
    path: '/users/:handle/recommendations',
    summary: "A diner's recommendations, in their order or by the viewer's match",
    params: byHandle,
    query: recommendationsQuery,
    response: pageOf(recommendation),
  }),
  recommendedCities: route({
    method: 'GET',
    path: '/users/:handle/recommendations/cities',
    summary: "The cities of a diner's recommendations, fullest first",
    params: byHandle,
    response: z.object({
      cities: z.array(listCity),
    }),
  }),
  ownRecommendation: route({
    method: 'GET',
    path: '/me/recommendations/:venueId',
    summary: 'Whether you recommend a venue, and your note',
    params: byVenue,
    response: z.object({ saved: z.boolean(), note: z.string() }),
  }),
  recommend: route({
    method: 'PUT',
    path: '/me/recommendations/:venueId',
    summary: 'Recommend a venue, last in your list, or change its note',
    params: byVenue,
    body: z.object({ note: prose(TEXT_LIMITS.note).optional() }),
    response: keptRecommendation,
  }),
  removeRecommendation: route({
    method: 'DELETE',
    path: '/me/recommendations/:venueId',
    summary: 'Remove a recommendation and reverse its points',
    params: byVenue,
    response: done,
  }),
  restoreRecommendation: route({
    method: 'POST',
    path: '/me/recommendations/:venueId/restore',
    summary: 'Undo a removal of the last day: the same note, place and points',
    params: byVenue,
    response: done,
  }),
  moveRecommendation: route({
    method: 'POST',
    path: '/me/recommendations/:venueId/move',
    summary: 'Move a recommendation to just after another, or first',
    params: byVenue,
    body: z.object({ afterVenueId: id.nullable() }),
    response: done,
  }),
};
