import { NOTIFICATION_TYPES, REPORT_TARGETS } from '@food/core';
import { isNotNull, isNull } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { CASCADE, moment, primaryId } from '../columns';
import { users } from './accounts';
import { offers } from './owners';
import { venues } from './places';
import { comments, posts } from './posts';
import { reviews } from './reviews';
import { personReference } from './references';
import { diningTables } from './tables';

/** A notification goes when its subject does. */
export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    userId: personReference(),
    type: text({ enum: NOTIFICATION_TYPES }).notNull(),
    actorId: uuid().references(() => users.id, CASCADE),
    venueId: uuid().references(() => venues.id, CASCADE),
    postId: uuid().references(() => posts.id, CASCADE),
    commentId: uuid().references(() => comments.id, CASCADE),
    reviewId: uuid().references(() => reviews.id, CASCADE),
    offerId: uuid().references(() => offers.id, CASCADE),
    tableId: uuid().references(() => diningTables.id, CASCADE),
    /** An offer's title, the decision on a claim or a reported item, or what happened at a table. */
    detail: text(),
    /** What a moderator judged, and its words, where the columns above do not lead to them. */
    subject: text({ enum: REPORT_TARGETS }),
    quote: text(),
    readAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index('notifications_unread').on(table.userId).where(isNull(table.readAt)),
    index().on(table.actorId, table.userId),
    index().on(table.venueId),
    index().on(table.postId),
    index().on(table.commentId),
    index().on(table.reviewId),
    index().on(table.tableId).where(isNotNull(table.tableId)),
    index().on(table.offerId, table.userId).where(isNotNull(table.offerId)),
  ],
);
