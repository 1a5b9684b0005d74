import * as z from 'zod';
import { TEXT_LIMITS } from '../limits';
import { venueCard } from './cards';
import { byId, id, pageQuery, prose } from './fields';
import { route } from './route';
import { done, pageOf, person } from './shapes';
import { PIN_RULE, priceBandValue, suggestedChanges, wholePin } from './venue-changes';
import { venueFacts } from './venue-facts';

const suggestion = z.object({
  id: z.string(),
  venue: venueCard.extend({ address: z.string(), ownerId: z.string().nullable() }),
  author: person,
  changes: z.custom<z.output<typeof suggestedChanges>>().meta({ type: 'object' }),
  week: venueFacts.week.describe('The suggested hours, day by day'),
  note: z.string(),
  createdAt: z.string(),
});
export type Suggestion = z.output<typeof suggestion>;

const priced = z.object({ priceBand: z.number().nullable() });

export const venueUpkeepRoutes = {
  givePrice: route({
    method: 'PUT',
    path: '/venues/:id/price',
    summary: "Say what a venue costs. Unless its owner says, its band is the diners' median",
    params: byId,
    body: z.object({ priceBand: priceBandValue }),
    response: priced,
  }),
  withdrawPrice: route({
    method: 'DELETE',
    path: '/venues/:id/price',
    summary: 'Take back what you said that a venue costs',
    params: byId,
    response: priced,
  }),
  clearAddedDishes: route({
    method: 'DELETE',
    path: '/venues/:id/added-dishes',
    summary: 'As its owner or a moderator, remove the dishes that diners added and nobody uses',
    params: byId,
    response: z.object({ removed: z.number() }),
  }),
  suggestChange: route({
    method: 'POST',
    path: '/venues/:id/suggestions',
    summary: 'Suggest a change to the moderators, such as that a venue has closed down',
    params: byId,
    body: suggestedChanges
      .extend({ note: prose({ min: 0, max: TEXT_LIMITS.reason.max }).optional() })
      .refine(wholePin, PIN_RULE)
      .refine(
        ({ note, ...changes }) =>
          note || Object.values<unknown>(changes).some((value) => value !== undefined),
        'Change something, or write a note.',
      ),
    response: z.object({ id: z.string() }),
  }),
  openSuggestions: route({
    method: 'GET',
    path: '/moderation/suggestions',
    access: 'moderator',
    summary: 'The suggested changes that wait, oldest first',
    query: pageQuery,
    response: pageOf(suggestion),
  }),
  decideSuggestion: route({
    method: 'POST',
    path: '/moderation/suggestions/:id',
    access: 'moderator',
    summary: 'Make a suggested change, or reject it',
    params: byId,
    body: z.object({ decision: z.enum(['approve', 'reject']) }),
    response: done,
  }),
  mergeVenue: route({
    method: 'POST',
    path: '/moderation/venues/:id/merge',
    access: 'moderator',
    summary: "Move a twin's dishes, reviews and posts to the venue that stays",
    params: byId,
    body: z.object({ intoId: id }),
    response: z.object({ id: z.string() }),
  }),
};
