import * as z from 'zod';
import { REPORT_TARGETS } from '../kinds';
import { TEXT_LIMITS } from '../limits';
import { byHandle, byId, id, pageQuery, prose } from './fields';
import { decisionBody } from './owners';
import { route } from './route';
import { pageOf, person } from './shapes';

/** This many different diners hide an item until a moderator decides. */
export const REPORTERS_TO_HIDE = 3;
/** A reporter's open reports past these do not count toward hiding. */
export const COUNTED_REPORTS = { newAccount: 3, other: 10 };
export const NEW_ACCOUNT_DAYS = 7;
/** How long a rejection binds its reporters, and a removal a review's author. */
export const DECISION_DAYS = 30;
export const REASONS_SHOWN = 20;

export const REPORT_STATUSES = ['open', 'upheld', 'dismissed'] as const;
const reportStatus = z.enum(REPORT_STATUSES);

const targetType = z.enum(REPORT_TARGETS, `Report one of: ${REPORT_TARGETS.join(', ')}.`);

export const report = z.object({
  id: z.string(),
  targetType,
  targetId: z.string(),
  reason: z.string(),
  status: reportStatus,
});
export type Report = z.output<typeof report>;

/** One item with all of its open reports. Reporters are never named. */
export const reportedItem = z.object({
  id: z.string().describe('For the decision'),
  targetType,
  targetId: z.string(),
  hidden: z.boolean(),
  held: z.boolean().describe('The filter found a slur in it'),
  deleted: z.boolean().describe('Since it was reported'),
  own: z.boolean().describe('It concerns the viewer, so another moderator must decide'),
  author: person
    .extend({ suspended: z.boolean(), moderator: z.boolean() })
    .nullable()
    .describe("For a venue, its owner or else whoever added it; for a profile, the profile's"),
  venueName: z.string().nullable(),
  dishName: z.string().nullable(),
  stars: z.number().nullable(),
  text: z.string().describe("Its words, or a venue's address, as last reported"),
  earlierTexts: z.array(z.string()).describe('As others reported it before'),
  currentText: z.string().nullable().describe('Where it has changed since'),
  context: z.string().nullable().describe("A review's reply, or a reply's review"),
  photoPaths: z.array(z.string()),
  reportCount: z.number(),
  countedReports: z.number().describe('Those that count toward hiding'),
  reasons: z.array(z.string()).describe(`The first ${REASONS_SHOWN}`),
  reports: z
    .array(z.object({ id: z.string(), reason: z.string(), openByReporter: z.number() }))
    .describe('The same ones, with how many open reports each reporter has in all'),
  createdAt: z.string().describe('Of the first report'),
});
export type ReportedItem = z.output<typeof reportedItem>;

const blockState = z.object({ blocked: z.boolean() });
const suspensionState = z.object({ suspended: z.boolean() });

export const moderationRoutes = {
  createReport: route({
    method: 'POST',
    path: '/reports',
    summary: 'Report an item; reporting it again gives your first report',
    body: z.object({
      targetType,
      targetId: id.describe("For a profile, the diner's id; for a reply, the review's"),
      reason: prose(TEXT_LIMITS.reason),
    }),
    response: report,
  }),
  reportedItems: route({
    method: 'GET',
    path: '/moderation/reports',
    summary: 'Items with open reports: hidden ones first, then the oldest',
    access: 'moderator',
    query: pageQuery,
    response: pageOf(reportedItem),
  }),
  decideReport: route({
    method: 'POST',
    path: '/moderation/reports/:id',
    summary:
      "Uphold or dismiss all of an item's open reports, by the id of one or of the queue's entry",
    access: 'moderator',
    params: byId,
    body: decisionBody,
    response: z.object({ status: reportStatus }),
  }),
  dismissReporter: route({
    method: 'POST',
    path: '/moderation/reports/:id/dismiss-reporter',
    summary: 'Dismiss all open reports of whoever made this one, who stays unnamed',
    access: 'moderator',
    params: byId,
    response: z.object({ dismissed: z.number() }),
  }),
  suspendedPeople: route({
    method: 'GET',
    path: '/moderation/suspensions',
    summary: 'Suspended accounts, latest first',
    access: 'moderator',
    query: pageQuery,
    response: pageOf(person),
  }),
  suspend: route({
    method: 'PUT',
    path: '/moderation/suspensions/:handle',
    summary: 'Suspend an account: sign it out, and hide it with all that it wrote',
    access: 'moderator',
    params: byHandle,
    response: suspensionState,
  }),
  reinstate: route({
    method: 'DELETE',
    path: '/moderation/suspensions/:handle',
    summary: 'End a suspension',
    access: 'moderator',
    params: byHandle,
    response: suspensionState,
  }),
  blockedPeople: route({
    method: 'GET',
    path: '/me/blocks',
    summary: 'The diners you have blocked, latest first',
    query: pageQuery,
    response: pageOf(person),
  }),
  block: route({
    method: 'PUT',
    path: '/users/:handle/block',
    summary: 'Hide a diner and yourself from each other, and end your follows',
    params: byHandle,
    response: blockState,
  }),
  unblock: route({
    method: 'DELETE',
    path: '/users/:handle/block',
    summary: 'End your block of a diner',
    params: byHandle,
    response: blockState,
  }),
};
