import * as z from 'zod';
import { dishCard, venueCard } from './cards';
import { pageQuery, queryFlag, scopeQuery } from './fields';
import { listedPerson } from './profiles';
import { route } from './route';
import { pageOf } from './shapes';

const trendingQuery = pageQuery.extend({
  ...scopeQuery.shape,
  matchMyTaste: queryFlag.default(false).describe('Only a match or similarity of 70 or more'),
  following: queryFlag.default(false).describe('Count only what the people you follow did'),
});
export type TrendingQuery = z.output<typeof trendingQuery>;

const recentReviewers = z.number().describe('Diners who reviewed it in the last 168 hours');

export const trendingRoutes = {
  trendingPlaces: route({
    method: 'GET',
    path: '/trending/places',
    summary: "Places in reach by the week's reviews, the newer weighing more",
    query: trendingQuery,
    response: pageOf(venueCard.extend({ recentReviewers })),
  }),
  trendingDishes: route({
    method: 'GET',
    path: '/trending/dishes',
    summary: "Dishes in reach by the week's reviews, the newer weighing more",
    query: trendingQuery,
    response: pageOf(dishCard.extend({ recentReviewers, viral: z.boolean() })),
  }),
  trendingPeople: route({
    method: 'GET',
    path: '/trending/people',
    summary: 'Diners by the followers gained this week, wherever they are',
    query: trendingQuery.extend({
      local: queryFlag.optional().describe('Only those who have reviewed or posted in reach'),
    }),
    response: pageOf(listedPerson.extend({ followersGained: z.number() })),
  }),
};
