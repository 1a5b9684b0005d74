import * as z from 'zod';
import { POINT_KINDS } from '../points';
import { pageQuery } from './fields';
import { route } from './route';
import { pageOf } from './shapes';

export const pointEvent = z.object({
  id: z.string(),
  kind: z.enum(POINT_KINDS),
  venueName: z.string().nullable().describe('Null once the place is no longer listed'),
  dishName: z.string().nullable(),
  points: z.number().describe('What was credited; negative for a reversal'),
  capped: z.boolean().describe("The day's cap held some of it back"),
  createdAt: z.string(),
});
export type PointEvent = z.output<typeof pointEvent>;

export const pointsRoutes = {
  pointEvents: route({
    method: 'GET',
    path: '/me/points',
    summary: 'Your history of points, newest first',
    query: pageQuery,
    response: pageOf(pointEvent),
  }),
};
