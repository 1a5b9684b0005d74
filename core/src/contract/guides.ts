import * as z from 'zod';
import { VENUE_KINDS } from '../kinds';
import { venueCard } from './cards';
import { byId, cityId, cuisine, id, pageQuery, positionQuery } from './fields';
import { RECOMMENDATIONS } from './list-files';
import { listCity, listId } from './lists';
import { route } from './route';
import { done, pageOf, person } from './shapes';

/** The server's pages for strangers. Phones that have the app open them there. */
export const guidePagePath = (token: string): string => `/g/${token}`;
export const venuePagePath = (venueId: string): string => `/p/${venueId}`;

export const byShareable = z.object({
  id: z.union([z.literal(RECOMMENDATIONS), listId], 'That is not a list.'),
});
export const byToken = z.object({ token: z.string().regex(/^[\w-]{22}$/) });

const guideLink = z.object({
  id: z.string(),
  url: z.string(),
  cityId: z.string().nullable().describe('Null for every city'),
  city: z.string().nullable(),
});
export type GuideLink = z.output<typeof guideLink>;

const guideEntry = z.object({
  rank: z.number(),
  venue: venueCard,
  address: z.string(),
  note: z.string(),
  photoPath: z.string().nullable().describe("One of the author's own photos"),
});
export type GuideEntry = z.output<typeof guideEntry>;

const guidePage = pageOf(guideEntry).extend({
  title: z.string(),
  author: person,
  count: z.number(),
});
export type GuidePage = z.output<typeof guidePage>;

const publicVenue = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum(VENUE_KINDS),
  cuisines: z.array(cuisine),
  cuisinesGuessed: z.boolean(),
  address: z.string(),
  city: z.string(),
  closedDown: z.boolean(),
  sample: z.boolean(),
  avgRating: z.number().nullable(),
  ratingCount: z.number(),
});

export const guidesRoutes = {
  previewGuide: route({
    method: 'GET',
    path: '/me/lists/:id/link',
    summary: 'What the public page of a list or of `recommendations` would hold, and its links',
    params: byShareable,
    query: pageQuery.extend({ cityId: cityId.optional() }),
    response: guidePage.extend({
      links: z.array(guideLink),
      cities: z.array(listCity),
      unmatchedCount: z.number().describe('Names that no page shows'),
      hidden: z.boolean().describe('Its pages are hidden after reports'),
    }),
  }),
  makeGuideLink: route({
    method: 'PUT',
    path: '/me/lists/:id/link',
    summary: 'Get a link to a public page of a list or of `recommendations`, for one city or all',
    params: byShareable,
    body: z.object({ cityId: cityId.nullish() }),
    response: guideLink,
  }),
  withdrawGuideLink: route({
    method: 'DELETE',
    path: '/me/lists/:id/link',
    summary: "Withdraw one link, or all of a list's. A later link has another address",
    params: byShareable,
    query: z.object({ linkId: id.optional() }),
    response: done,
  }),
  readGuide: route({
    method: 'GET',
    path: '/guides/:token',
    summary: 'A shared list, with your own matches',
    params: byToken,
    query: pageQuery.extend(positionQuery.shape),
    response: guidePage.extend({ guideId: z.string().describe('To report it, as a `list`') }),
  }),
  copyGuide: route({
    method: 'POST',
    path: '/guides/:token/copy',
    summary: 'Copy a shared list to your own lists. Copying again adds only what is new',
    params: byToken,
    response: z.object({ id: z.string(), name: z.string(), added: z.number() }),
  }),
  publicVenue: route({
    method: 'GET',
    path: '/venues/:id/public',
    summary: "What a stranger may know of a venue: its facts and its average, and no diner's words",
    access: 'public',
    params: byId,
    response: publicVenue,
  }),
};
