import * as z from 'zod';
import { TEXT_LIMITS } from '../limits';
import { CLAIM_STATUSES, OFFER_STATUSES } from '../owners';
import { venueCard, venueRef } from './cards';
import { byId, instant, line, mediaPath, pageQuery, prose } from './fields';
import { route } from './route';
import { done, pageOf, person } from './shapes';

export const claim = z.object({
  id: z.string(),
  venueId: z.string(),
  venue: venueRef.extend({ address: z.string(), city: z.string() }),
  claimant: person,
  proofPath: z.string().describe('Read with a token at `/media/<path>`; a PDF ends in `.pdf`'),
  status: z.enum(CLAIM_STATUSES),
  createdAt: z.string(),
  decidedAt: z.string().nullable(),
});
export type Claim = z.output<typeof claim>;

export const decisionBody = z.object({
  decision: z.enum(['approve', 'reject'], 'Choose approve or reject.'),
});

export const offer = z.object({
  id: z.string(),
  venueId: z.string(),
  title: z.string(),
  text: z.string(),
  startsAt: z.string(),
  endsAt: z.string().describe('The first instant at which it no longer runs'),
  firstDay: z.string().describe("In the venue's time zone"),
  lastDay: z.string(),
  minMatch: z.number(),
  status: z.enum(OFFER_STATUSES),
  upcoming: z.boolean().describe('It is live and has yet to start'),
});
export type Offer = z.output<typeof offer>;

const DAY_RULE = 'Choose a day between the years 2000 and 2999.';
const offerBound = z
  .union([instant, z.iso.date()], DAY_RULE)
  .refine((bound) => bound.startsWith('2'), DAY_RULE);

const MATCH_RULE = 'Give a whole match from 0 to 100.';
const offerBody = z.object({
  title: line(TEXT_LIMITS.offerTitle),
  text: prose(TEXT_LIMITS.offerText).default(''),
  startsAt: offerBound.describe("An instant, or the first day in the venue's time zone"),
  endsAt: offerBound.describe("An instant, or the last day in the venue's time zone"),
  minMatch: z.int(MATCH_RULE).min(0, MATCH_RULE).max(100, MATCH_RULE).default(0),
  status: z.enum(['draft', 'live'], 'Choose draft or live.').default('draft'),
});
export type OfferBody = z.output<typeof offerBody>;

const activity = z.object({ views: z.number(), saves: z.number(), reviews: z.number() });
export type Activity = z.output<typeof activity>;

export const venueStatistics = activity.extend({
  viewers: z.number().describe('The different diners behind the views'),
  averageMatch: z.number().nullable().describe('Null under five viewers'),
  days: z.array(activity.extend({ day: z.string() })).describe('Oldest first, through today'),
});
export type VenueStatistics = z.output<typeof venueStatistics>;

const replied = z.object({
  ownerReply: z.string().nullable(),
  replyHidden: z.boolean().describe('From others, until a moderator decides'),
});

export const ownersRoutes = {
  claimVenue: route({
    method: 'POST',
    path: '/venues/:id/claims',
    summary: "Ask to become a venue's owner",
    params: byId,
    body: z.object({ proofPath: mediaPath }),
    response: claim,
  }),
  ownClaims: route({
    method: 'GET',
    path: '/me/claims',
    summary: 'Your claims, newest first',
    query: pageQuery,
    response: pageOf(claim),
  }),
  pendingClaims: route({
    method: 'GET',
    path: '/moderation/claims',
    summary: 'The claims that wait for a decision, oldest first',
    access: 'moderator',
    query: pageQuery,
    response: pageOf(claim),
  }),
  decideClaim: route({
    method: 'POST',
    path: '/moderation/claims/:id',
    summary: 'Approve a claim, which rejects its rivals, or reject it',
    access: 'moderator',
    params: byId,
    body: decisionBody,
    response: claim,
  }),
  ownVenues: route({
    method: 'GET',
    path: '/me/venues',
    summary: 'The venues that you own',
    query: pageQuery,
    response: pageOf(venueCard.extend({ hidden: z.boolean() })),
  }),
  recordView: route({
    method: 'PUT',
    path: '/venues/:id/view',
    summary: 'Say that you opened a venue; it counts once a day',
    params: byId,
    response: done,
  }),
  venueStatistics: route({
    method: 'GET',
    path: '/venues/:id/statistics',
    summary: "The last 30 days' views, saves and reviews, for the owner",
    params: byId,
    response: venueStatistics,
  }),
  venueOffers: route({
    method: 'GET',
    path: '/venues/:id/offers',
    summary: "A venue's offers for its owner: the open ones, then the ended, each newest first",
    params: byId,
    query: pageQuery,
    response: pageOf(offer),
  }),
  createOffer: route({
    method: 'POST',
    path: '/venues/:id/offers',
    summary: 'Draft or publish an offer; 409 `too_many_offers` where a third would run',
    params: byId,
    body: offerBody,
    response: offer,
  }),
  getOffer: route({
    method: 'GET',
    path: '/offers/:id',
    summary: "An offer, for the venue's owner",
    params: byId,
    response: offer,
  }),
  editOffer: route({
    method: 'PUT',
    path: '/offers/:id',
    summary: 'Change or publish an offer that has not ended',
    params: byId,
    body: offerBody,
    response: offer,
  }),
  endOffer: route({
    method: 'POST',
    path: '/offers/:id/end',
    summary: 'End an offer now',
    params: byId,
    response: offer,
  }),
  deleteOffer: route({
    method: 'DELETE',
    path: '/offers/:id',
    summary: 'Delete an offer, with its notifications',
    params: byId,
    response: done,
  }),
  replyToReview: route({
    method: 'PUT',
    path: '/reviews/:id/reply',
    summary: "Write or edit the owner's reply to a review",
    params: byId,
    body: z.object({ text: prose(TEXT_LIMITS.reply) }),
    response: replied,
  }),
  deleteReply: route({
    method: 'DELETE',
    path: '/reviews/:id/reply',
    summary: "Remove the owner's reply",
    params: byId,
    response: replied,
  }),
};
