import { REPORT_STATUSES, REPORT_TARGETS } from '@food/core';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { CASCADE, moment, primaryId } from '../columns';
import { users } from './accounts';
import { venues } from './places';
import { comments, posts } from './posts';
import { reviews } from './reviews';
import { personReference } from './references';

export const blocks = pgTable(
  'blocks',
  {
    blockerId: personReference(),
    blockedId: personReference(),
    createdAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId),
  ],
);

/**
 * The reports of one item that one decision settles. A case goes when its item does, and outlives
 * its reporters, so that a hidden item still waits in the queue after they are purged.
 */
export const reportCases = pgTable(
  'report_cases',
  {
    id: primaryId(),
    targetType: text({ enum: REPORT_TARGETS }).notNull(),
    postId: uuid().references(() => posts.id, CASCADE),
    reviewId: uuid().references(() => reviews.id, CASCADE),
    commentId: uuid().references(() => comments.id, CASCADE),
    venueId: uuid().references(() => venues.id, CASCADE),
    profileId: uuid().references(() => users.id, CASCADE),
    status: text({ enum: REPORT_STATUSES }).notNull().default('open'),
    /** It reached three reporters. */
    urgent: boolean().notNull().default(false),
    /** A hash of the item as a moderator let it stand. */
    dismissedContent: text(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index('report_cases_queue')
      .on(sql`(not ${table.urgent})`, table.createdAt, table.id)
      .where(sql`${table.status} = 'open'`),
    ...[table.postId, table.reviewId, table.commentId, table.venueId, table.profileId].map(
      (target) =>
        index()
          .on(target)
          .where(sql`${target} is not null`),
    ),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    caseId: uuid()
      .notNull()
      .references(() => reportCases.id, CASCADE),
    reporterId: personReference(),
    reason: text().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [unique().on(table.caseId, table.reporterId), index().on(table.reporterId)],
);
